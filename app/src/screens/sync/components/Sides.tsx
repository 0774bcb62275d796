import {formatDateTime, formatRupiah, type InboxItem} from '@pos/core';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useLanguage, useText} from '../../../i18n/useText';
import {staffName} from '../flagWording';

export type Opened =
  {sheet: 'receipt' | 'shift'; id: string} | {sheet: 'refund'; id: string; flag: InboxItem};

/** The sales or shifts that a flag is about, side by side. Each opens its receipt or report. */
export function Sides({flag, onOpen}: {flag: InboxItem; onOpen: (opened: Opened) => void}) {
  const t = useText();
  const language = useLanguage();
  const {store} = useDevice();
  const zone = store.get('outlet', flag.outletId)?.timeZone ?? 'WIB';
  const ordinal = (index: number, count: number, alone: string) =>
    count === 1 ? alone : t(index === 0 ? 'inbox.first' : 'inbox.second');
  const sides = [
    ...flag.sales.map((sale, index, {length}) => ({
      ...sale,
      sheet: 'receipt' as const,
      caption: ordinal(index, length, t('work.sale.complete')),
      headline: formatRupiah(sale.total),
      label: sale.receiptNo,
    })),
    ...flag.shifts.map((shift, index, {length}) => ({
      ...shift,
      sheet: 'shift' as const,
      caption: ordinal(index, length, t('work.shift')),
      headline: t(shift.closing ? 'inbox.shiftClosed' : 'inbox.shiftOpen'),
      label: null,
      at: shift.openedAt,
    })),
  ];
  if (sides.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {sides.map(({id, sheet, caption, headline, label, cashierId, terminalId, at}) => (
        <Tappable
          key={id}
          onPress={() => onOpen({sheet, id})}
          className="min-w-[240px] flex-1 flex-row items-center rounded-xl border border-line bg-page p-3">
          <View className="flex-1 gap-0.5">
            <Txt look="caption" tone="brandInk">
              {caption}
            </Txt>
            <Txt look="money">{headline}</Txt>
            <Txt look="small" tone="muted">
              {[label, staffName(store, cashierId), store.get('terminal', terminalId)?.name]
                .filter(Boolean)
                .join(' · ')}
            </Txt>
            <Txt look="small" tone="muted">
              {formatDateTime(at, zone, language)}
            </Txt>
          </View>
          <Icon name="chevron-right" tone="muted" />
        </Tappable>
      ))}
    </View>
  );
}

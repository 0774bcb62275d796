import {formatRupiah, formatTime, type SaleEntry} from '@pos/core';
import {View} from 'react-native';
import {Badge, CARD, IconTile, type Accent} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useText} from '../../../i18n/useText';

const MARKS: Record<SaleEntry['state'], [IconName, Accent]> = {
  paid: ['receipt-text-outline', 'brand'],
  refunded: ['receipt-text-outline', 'neutral'],
  voided: ['cancel', 'danger'],
  refund: ['cash-refund', 'danger'],
};

interface SaleRowProps {
  entry: SaleEntry;
  /** The server has not got all of it yet. */
  pending: boolean;
  onPress: () => void;
}

export function SaleRow({entry, pending, onPress}: SaleRowProps) {
  const t = useText();
  const {timeZone} = useTill().outlet;
  const {state, conflict, total} = entry;
  const [icon, accent] = MARKS[state];
  return (
    <Tappable onPress={onPress} className={`${CARD} flex-row items-center gap-3 px-4 py-3`}>
      <IconTile icon={icon} accent={accent} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline justify-between gap-3">
          <Txt look="strong">{formatTime(entry.at, timeZone)}</Txt>
          <Txt
            look="money"
            tone={accent === 'danger' ? 'dangerInk' : 'ink'}
            className={state === 'voided' ? 'line-through' : ''}>
            {formatRupiah(state === 'refund' ? -total : total)}
          </Txt>
        </View>
        <Txt look="small" numberOfLines={1}>
          {entry.items.join(', ')}
        </Txt>
        <Txt look="small" tone="muted">
          {entry.receiptNo}
        </Txt>
        {(state !== 'paid' || conflict || pending) && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {state !== 'paid' && <Badge accent={accent} label={t(`sales.${state}`)} />}
            {conflict && <Badge accent="danger" label={t('sales.conflict')} />}
            {pending && <Badge accent="warning" label={t('sales.pending')} />}
          </View>
        )}
      </View>
    </Tappable>
  );
}

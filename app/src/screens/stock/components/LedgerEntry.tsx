import {
  formatDateTime,
  formatQuantity,
  formatRupiah,
  type LedgerPage,
  type MovementType,
  type TimeZone,
} from '@pos/core';
import {View} from 'react-native';
import {RowCard} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Txt} from '../../../components/Txt';
import {useRecord} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';

export const MOVEMENT_ICONS: Record<MovementType, IconName> = {
  purchase: 'truck-outline',
  sale: 'cart-outline',
  take: 'clipboard-check-outline',
  transfer_out: 'export',
  transfer_in: 'import',
  adjust: 'plus-minus-variant',
  void: 'undo',
};

export function LedgerEntry({
  entry,
  timeZone,
}: {
  entry: LedgerPage['entries'][number];
  timeZone: TimeZone;
}) {
  const t = useText();
  const language = useLanguage();
  const author = useRecord('staff', entry.by);
  const other = useRecord('outlet', entry.otherOutletId);
  const {type, qtyMilli, countedMilli, unitCost} = entry;
  const details = [
    other && t(type === 'transfer_out' ? 'stock.to' : 'stock.from', {outlet: other.name}),
    countedMilli !== undefined && t('stock.counted', {quantity: formatQuantity(countedMilli)}),
    entry.imported && t('stock.imported'),
    (type === 'purchase' || type === 'transfer_in') &&
      unitCost !== null &&
      t('stock.each', {cost: formatRupiah(unitCost)}),
    entry.reason,
  ];
  const lines = [details, [formatDateTime(entry.at, timeZone, language), author?.name]];
  return (
    <RowCard
      icon={MOVEMENT_ICONS[type]}
      title={t(`movement.${type}`)}
      subtitle={lines
        .map(parts => parts.filter(Boolean).join(' · '))
        .filter(Boolean)
        .join('\n')}>
      <View className="items-end">
        <Txt look="money" tone={qtyMilli > 0 ? 'successInk' : qtyMilli < 0 ? 'dangerInk' : 'muted'}>
          {`${qtyMilli > 0 ? '+' : ''}${formatQuantity(qtyMilli)}`}
        </Txt>
        <Txt look="small" tone="muted">
          {t('stock.balance', {quantity: formatQuantity(entry.balanceMilli)})}
        </Txt>
      </View>
    </RowCard>
  );
}

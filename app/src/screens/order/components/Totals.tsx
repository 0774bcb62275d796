import {formatPercent, formatRupiah, paidSoFar} from '@pos/core';
import {View} from 'react-native';
import {FigureRow} from '../../../components/Card';
import type {CartOrder} from '../../../hooks/useCart';
import {useText} from '../../../i18n/useText';

export function Totals({cart: {terms, priced, saved}}: {cart: CartOrder}) {
  const t = useText();
  const paid = paidSoFar(saved?.payments ?? []);
  const taxLabel = `${terms.taxLabel || t('money.tax')} ${formatPercent(terms.taxBps)}`;
  const steps = [
    {label: terms.promotion?.name ?? '', amount: -priced.promotionDiscount},
    {label: terms.voucher?.name ?? '', amount: -priced.voucherDiscount},
    ...terms.fees.map((fee, index) => ({label: fee.name, amount: priced.feeAmounts[index] ?? 0})),
    {label: taxLabel, amount: priced.tax},
  ].filter(step => step.amount !== 0);
  return (
    <View>
      {steps.length > 0 && (
        <FigureRow label={t('money.subtotal')} value={formatRupiah(priced.subtotal)} />
      )}
      {steps.map(({label, amount}, index) => (
        <FigureRow
          key={index}
          label={label}
          value={formatRupiah(amount)}
          tone={amount < 0 ? 'successInk' : 'ink'}
        />
      ))}
      <FigureRow strong label={t('money.total')} value={formatRupiah(priced.total)} />
      {paid > 0 && <FigureRow label={t('order.paid')} value={formatRupiah(paid)} />}
    </View>
  );
}

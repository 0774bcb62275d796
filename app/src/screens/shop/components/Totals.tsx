import {formatRupiah, type GuestOrder} from '@pos/core';
import {FigureRow} from '../../../components/Card';
import {useText} from '../../../i18n/useText';

export function Totals({
  priced,
  taxLabel,
}: {
  priced: Pick<GuestOrder, 'subtotal' | 'discount' | 'fees' | 'tax' | 'total'>;
  taxLabel: string;
}) {
  const t = useText();
  const {subtotal, discount, fees, tax, total} = priced;
  return (
    <>
      {subtotal !== total && (
        <FigureRow label={t('money.subtotal')} value={formatRupiah(subtotal)} />
      )}
      {discount > 0 && <FigureRow label={t('money.discount')} value={formatRupiah(-discount)} />}
      {fees > 0 && <FigureRow label={t('money.fees')} value={formatRupiah(fees)} />}
      {tax > 0 && <FigureRow label={taxLabel || t('money.tax')} value={formatRupiah(tax)} />}
      <FigureRow strong label={t('money.total')} value={formatRupiah(total)} />
    </>
  );
}

import {changeGiven, formatQuantity, formatRupiah, lineTitle} from '@pos/core';
import {FigureRow} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {useFiledRecord} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';

export function ReceiptSheet({saleId, onClose}: {saleId: string; onClose: () => void}) {
  const t = useText();
  const sale = useFiledRecord('sale', saleId);
  if (!sale) return null;
  return (
    <Sheet
      title={t('receipt.title')}
      subtitle={sale.receiptNo}
      icon="receipt-text-outline"
      onClose={onClose}>
      {sale.lines.map(line => (
        <FigureRow
          key={line.id}
          label={`${formatQuantity(line.qtyMilli)} × ${lineTitle(line)}`}
          value={formatRupiah(line.amount)}
        />
      ))}
      <FigureRow strong label={t('money.total')} value={formatRupiah(sale.total)} />
      <FigureRow label={t('money.change')} value={formatRupiah(changeGiven(sale.payments))} />
    </Sheet>
  );
}

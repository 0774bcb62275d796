import {
  billsOf,
  can,
  formatRupiah,
  isCorrectable,
  linesLeft,
  refundSlip,
  saleSlip,
  standingPayments,
  whyNotVoidable,
  type SaleFile,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {Chips, type Option} from '../../../components/Chips';
import {Sheet} from '../../../components/Sheet';
import {Fetched} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {usePress} from '../../../hooks/usePress';
import {kitchenJobOf, usePrint} from '../../../hooks/usePrint';
import {useSaleFile} from '../../../hooks/useSaleFiles';
import {useText} from '../../../i18n/useText';
import {CorrectTenderSheet} from './CorrectTenderSheet';
import {Paper} from './Paper';
import {RefundSheet} from './RefundSheet';
import {SlipAction} from './SlipAction';
import {SlipButtons} from './SlipButtons';
import {VoidSheet} from './VoidSheet';

type Remedy = 'refund' | 'void' | 'correct';

interface RemediesProps {
  file: SaleFile & {held: boolean};
  onChoose: (remedy: Remedy) => void;
}

/** What can still be done about the sale, for someone who may do it. */
function Remedies({file, onChoose}: RemediesProps) {
  const t = useText();
  const {staff, outlet} = useTill();
  const {store} = usePress();
  const {sale, held} = file;
  if (!linesLeft(file).some(line => line.qtyMilli > 0)) return null;
  const allowed = can(staff, ['refund'], outlet.id);
  if (!allowed || sale.outletId !== outlet.id) {
    return (
      <Txt look="small" tone="muted">
        {t(allowed ? 'sales.otherOutlet' : 'sales.askOwner')}
      </Txt>
    );
  }
  return (
    <View className="flex-row gap-2">
      <SlipAction icon="cash-refund" label={t('refund.title')} onPress={() => onChoose('refund')} />
      {held && !whyNotVoidable(sale, store.today()) && (
        <SlipAction icon="cancel" label={t('void.title')} onPress={() => onChoose('void')} />
      )}
      {held && standingPayments(sale.payments).some(({tender}) => isCorrectable(tender)) && (
        <SlipAction
          icon="swap-horizontal"
          label={t('correct.title')}
          onPress={() => onChoose('correct')}
        />
      )}
    </View>
  );
}

interface ReceiptSheetProps {
  saleId: string;
  /** Opens on one of the sale's refunds. */
  refundId?: string;
  /** Its first print is the original. */
  justSold?: boolean;
  onClose: () => void;
}

/** A sale's receipt and those of its refunds. One that the device lacks is fetched online. */
export function ReceiptSheet({saleId, refundId, justSold, onClose}: ReceiptSheetProps) {
  const t = useText();
  const {contextFor} = usePress();
  const {print, newReceipt, newRefund} = usePrint();
  const query = useSaleFile(saleId);
  // The sale's id, a refund's id, or the index of one of the sale's bills.
  const [shown, setShown] = useState<string | number>(refundId ?? saleId);
  const [justMadeId, setJustMadeId] = useState(justSold ? saleId : null);
  const [remedy, setRemedy] = useState<Remedy | null>(null);
  const file = query.currentData;
  const refund = file?.refunds.find(({id}) => id === shown);
  const bill = typeof shown === 'number' ? shown : undefined;
  const copy = (refund?.id ?? saleId) !== justMadeId;
  const endRemedy = () => setRemedy(null);

  function slipOf(file: SaleFile, copy: boolean) {
    const context = contextFor(file.sale.outletId);
    return refund
      ? refundSlip(refund, file, context, {copy})
      : saleSlip(file, context, {copy, bill});
  }

  function printShown({sale}: SaleFile) {
    if (!copy) return refund ? newRefund(saleId, refund.id) : newReceipt(sale, bill);
    print(
      refund
        ? {kind: 'refund', saleId, refundId: refund.id, copy}
        : {kind: 'sale', saleId, copy, bill},
    );
  }

  const receiptsOf = ({sale, refunds}: SaleFile): Option<string | number>[] => [
    {value: saleId, label: t('sales.sale')},
    ...(sale.split ? billsOf(sale) : []).map(({index}) => ({
      value: index,
      label: t('receipt.billNumber', {number: index + 1}),
    })),
    ...refunds.map(({id, total}) => ({
      value: id,
      label: `${t('receipt.refunded')} ${formatRupiah(total)}`,
    })),
  ];

  function showNewRefund(id: string) {
    setShown(id);
    setJustMadeId(id);
    query.refetch();
  }

  const footer = file && (
    <SlipButtons slip={slipOf(file, copy)} reprint={copy} onPrint={() => printShown(file)} />
  );
  return (
    <Sheet
      title={t('receipt.title')}
      subtitle={(refund ?? file?.sale)?.receiptNo}
      icon="receipt-text-outline"
      footer={footer}
      onClose={onClose}>
      <Fetched query={query}>
        {file => (
          <>
            {file.sale.conflict && <Banner accent="warning" message={t('sales.conflictHelp')} />}
            <Remedies file={file} onChoose={setRemedy} />
            {receiptsOf(file).length > 1 && (
              <Chips
                label={t('receipt.title')}
                value={shown}
                onChange={setShown}
                options={receiptsOf(file)}
              />
            )}
            <Paper slip={slipOf(file, false)} />
            {!refund && !file.sale.voided && (
              <Button
                kind="quiet"
                icon="chef-hat"
                label={t('print.kitchenSlip')}
                onPress={() => print({...kitchenJobOf(file.sale), kind: 'kitchen'})}
              />
            )}
            {remedy === 'refund' && (
              <RefundSheet saleId={saleId} onDone={showNewRefund} onClose={endRemedy} />
            )}
            {remedy === 'void' && <VoidSheet history={file} onClose={endRemedy} />}
            {remedy === 'correct' && <CorrectTenderSheet sale={file.sale} onClose={endRemedy} />}
          </>
        )}
      </Fetched>
    </Sheet>
  );
}

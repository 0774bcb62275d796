import {
  formatQuantity,
  formatRupiah,
  linesLeft,
  planRefund,
  reversalFields,
  type OperationData,
  type SaleFile,
  type SaleLine,
  type Shift,
} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {TextField, ToggleField} from '../../../components/Fields';
import {showFailure, showSuccess, showWarning} from '../../../components/notices';
import {FormSheet, Sheet} from '../../../components/Sheet';
import {Fetched} from '../../../components/States';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useOpenShift} from '../../../hooks/useOpenShift';
import {useSaleFile} from '../../../hooks/useSaleFiles';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {useRefundOnlineMutation} from '../../../services/sales';
import {newId} from '../../../utils/newId';
import {Payout, ShiftFirstSheet} from './Payout';
import {quantityToRefund, RefundLine} from './RefundLine';

const schema = reversalFields.pick({reason: true}).extend({restock: z.boolean()});

interface RefundSheetProps {
  saleId: string;
  /** Lines to choose in full at the start. */
  lineIds?: readonly string[];
  onDone?: (refundId: string) => void;
  onClose: () => void;
}

/** Resolves true once the refund is stored: here, or on the server for a sale that is only there. */
function useStoreRefund(held: boolean) {
  const submit = useSubmit();
  const {loop} = useDevice();
  const [refundOnline] = useRefundOnlineMutation();
  return async (id: string, data: Omit<OperationData<'sale.refund'>, 'receiptNo'>) => {
    if (held)
      return submit(next => [{id, kind: 'sale.refund', data: {...data, receiptNo: next()}}]);
    // The server has to know the shift first.
    await loop.sync();
    const {error} = await refundOnline({id, ...data});
    if (error) showFailure(error);
    else await loop.sync();
    return !error;
  };
}

const inFull = (lines: SaleLine[]) =>
  Object.fromEntries(lines.map(line => [line.id, formatQuantity(line.qtyMilli)]));

type RefundFormProps = RefundSheetProps & {file: SaleFile & {held: boolean}; shift: Shift};

function RefundForm({saleId, file, shift, lineIds, onDone, onClose}: RefundFormProps) {
  const t = useText();
  const storeRefund = useStoreRefund(file.held);
  const left = linesLeft(file).filter(line => line.qtyMilli > 0);
  const [id] = useState(newId);
  const [inCash, setInCash] = useState(false);
  const [start] = useState(() => inFull(left.filter(line => lineIds?.includes(line.id))));
  const [typed, setTyped] = useState(start);
  const {control, handleSubmit, formState} = useTypedForm(schema, {reason: '', restock: true});

  const quantities = left.map(line => quantityToRefund(typed[line.id] ?? '', line));
  const lines = left.flatMap((line, index) => {
    const qtyMilli = quantities[index];
    return qtyMilli ? [{lineId: line.id, qtyMilli}] : [];
  });
  const plan = planRefund(file, lines, inCash);

  const save = handleSubmit(async fields => {
    if (lines.length === 0 || quantities.includes(null)) return showWarning(t('refund.choose'));
    const {id: shiftId, terminalId} = shift;
    const data = {...fields, saleId, shiftId, terminalId, lines, inCash, paidOut: plan.tenders};
    if (!(await storeRefund(id, data))) return;
    onDone?.(id);
    onClose();
    showSuccess(t('refund.done', {amount: formatRupiah(plan.total)}));
  });
  return (
    <FormSheet
      title={t('refund.title')}
      subtitle={file.sale.receiptNo}
      icon="cash-refund"
      formState={{
        isDirty: formState.isDirty || typed !== start,
        isSubmitting: formState.isSubmitting,
      }}
      saveLabel={t('refund.confirm', {amount: formatRupiah(plan.total)})}
      onSave={save}
      onClose={onClose}>
      {left.length === 0 && <Banner accent="brand" message={t('refund.nothingLeft')} />}
      {left.map(line => (
        <RefundLine
          key={line.id}
          line={line}
          typed={typed[line.id] ?? '0'}
          onChange={text => setTyped({...typed, [line.id]: text})}
        />
      ))}
      <Button kind="tinted" label={t('refund.all')} onPress={() => setTyped(inFull(left))} />
      <TextField control={control} name="reason" label={t('receipt.reason')} />
      {left.some(line => line.tracked) && (
        <ToggleField
          control={control}
          name="restock"
          label={t('refund.restock')}
          hint={t('refund.restockHint')}
        />
      )}
      <Payout sale={file.sale} plan={plan} inCash={inCash} onInCash={setInCash} />
    </FormSheet>
  );
}

export function RefundSheet(props: RefundSheetProps) {
  const t = useText();
  const {outlet} = useTill();
  const shift = useOpenShift();
  const query = useSaleFile(props.saleId);
  const file = query.currentData;
  const sheet = {title: t('refund.title'), onClose: props.onClose};
  if (file?.sale.outletId !== outlet.id) {
    return (
      <Sheet {...sheet}>
        <Fetched query={query}>
          {() => <Banner accent="brand" message={t('sales.otherOutlet')} />}
        </Fetched>
      </Sheet>
    );
  }
  return shift ? (
    <RefundForm {...props} file={file} shift={shift} />
  ) : (
    <ShiftFirstSheet {...sheet} />
  );
}

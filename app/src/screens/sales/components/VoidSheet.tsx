import {everyLineOf, planRefund, reversalFields, type SaleHistory} from '@pos/core';
import {useState} from 'react';
import {TextField} from '../../../components/Fields';
import {showSuccess} from '../../../components/notices';
import {FormSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useOpenShift} from '../../../hooks/useOpenShift';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {Payout, ShiftFirstSheet} from './Payout';

const schema = reversalFields.pick({reason: true});

export function VoidSheet({history, onClose}: {history: SaleHistory; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const shift = useOpenShift();
  const [id] = useState(newId);
  const [inCash, setInCash] = useState(false);
  const {control, handleSubmit, formState} = useTypedForm(schema, {reason: ''});
  const {sale} = history;
  const plan = planRefund(history, everyLineOf(sale), inCash);
  if (!shift) return <ShiftFirstSheet title={t('void.title')} onClose={onClose} />;

  const save = handleSubmit(async ({reason}) => {
    const {id: shiftId, terminalId} = shift;
    const data = {saleId: sale.id, shiftId, terminalId, reason, inCash, paidOut: plan.tenders};
    if (!(await submit([{id, kind: 'sale.void', data}]))) return;
    onClose();
    showSuccess(t('void.done'));
  });
  return (
    <FormSheet
      title={t('void.title')}
      subtitle={sale.receiptNo}
      icon="cancel"
      formState={formState}
      saveLabel={t('void.confirm')}
      onSave={save}
      onClose={onClose}>
      <Txt tone="muted">{t('void.help')}</Txt>
      <TextField control={control} name="reason" label={t('receipt.reason')} autoFocus />
      <Payout sale={sale} plan={plan} inCash={inCash} onInCash={setInCash} />
    </FormSheet>
  );
}

import {
  CORRECTABLE_TENDERS,
  formatRupiah,
  isCorrectable,
  standingPayments,
  type Sale,
} from '@pos/core';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as z from 'zod';
import {SegmentedField, SelectField} from '../../../components/Fields';
import {showSuccess} from '../../../components/notices';
import {FormSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = z.object({paymentId: z.string(), tender: z.enum(CORRECTABLE_TENDERS)});

export function CorrectTenderSheet({sale, onClose}: {sale: Sale; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const payments = standingPayments(sale.payments).filter(({tender}) => isCorrectable(tender));
  const {control, handleSubmit, formState} = useTypedForm(schema, {
    paymentId: payments[0]?.id,
    tender: payments[0]?.tender === 'cash' ? 'card' : 'cash',
  });
  const paymentId = useWatch({control, name: 'paymentId'});
  const keyedAs = payments.find(payment => payment.id === paymentId)?.tender;

  const save = handleSubmit(async fields => {
    const data = {...fields, saleId: sale.id};
    if (!(await submit([{id, kind: 'sale.correctTender', data}]))) return;
    onClose();
    showSuccess(t('correct.done'));
  });
  return (
    <FormSheet
      title={t('correct.title')}
      subtitle={sale.receiptNo}
      icon="swap-horizontal"
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <Txt tone="muted">{t('correct.help')}</Txt>
      <SelectField
        control={control}
        name="paymentId"
        label={t('correct.keyedAs')}
        options={payments.map(({id, tender, amount}) => ({
          value: id,
          label: `${t(`tender.${tender}`)} ${formatRupiah(amount)}`,
        }))}
      />
      <SegmentedField
        control={control}
        name="tender"
        label={t('correct.paidBy')}
        options={CORRECTABLE_TENDERS.filter(tender => tender !== keyedAs).map(tender => ({
          value: tender,
          label: t(`tender.${tender}`),
        }))}
      />
    </FormSheet>
  );
}

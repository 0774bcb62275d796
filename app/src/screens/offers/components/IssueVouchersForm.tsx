import {
  field,
  MOST_VOUCHERS_PER_BATCH,
  promotionState,
  sortedByName,
  VOUCHER_CODE_LENGTH,
  voucherCodeFrom,
  type Promotion,
} from '@pos/core';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as z from 'zod';
import {DayField, SelectField, TextField} from '../../../components/Fields';
import {FormSheet, Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {useDevice} from '../../../context/DeviceContext';
import {useRecords} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {describeOffer} from '../describe';
import {typedCount} from '../formFields';

const schema = z.object({
  promotionId: field.id,
  expiresOn: field.day,
  count: typedCount(z.int().min(1).max(MOST_VOUCHERS_PER_BATCH)),
});

const newCode = () => voucherCodeFrom(crypto.getRandomValues(new Uint8Array(VOUCHER_CODE_LENGTH)));

interface IssueProps {
  memberId?: string;
  onIssued: (batchId: string) => void;
  onClose: () => void;
}

function Form({memberId, onIssued, onClose, promotions}: IssueProps & {promotions: Promotion[]}) {
  const t = useText();
  const submit = useSubmit();
  const {store} = useDevice();
  const [id] = useState(newId);
  const {control, formState, handleSubmit, setValue, setError} = useTypedForm(schema, {
    promotionId: promotions[0]?.id,
    expiresOn: promotions[0]?.endsOn,
    count: memberId ? '1' : '',
  });
  const promotionId = useWatch({control, name: 'promotionId'});
  const lastDay = promotions.find(promotion => promotion.id === promotionId)?.endsOn ?? '';
  useEffect(() => setValue('expiresOn', lastDay), [lastDay, setValue]);

  const save = handleSubmit(async ({count, ...terms}) => {
    if (terms.expiresOn < store.today() || terms.expiresOn > lastDay)
      return setError('expiresOn', {message: t('offers.invalidExpiry')});
    const data = {...terms, memberId, codes: Array.from({length: count}, newCode)};
    if (await submit([{id, kind: 'vouchers.issue', data}])) onIssued(id);
  });

  return (
    <FormSheet
      icon="ticket-outline"
      title={t('offers.issue')}
      saveLabel={t('offers.issueNow')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <SelectField
        control={control}
        name="promotionId"
        label={t('order.promotion')}
        options={promotions.map(offer => ({
          value: offer.id,
          label: `${offer.name} · ${describeOffer(offer)}`,
        }))}
      />
      <TextField
        control={control}
        name="count"
        inputMode="numeric"
        label={t('offers.howMany')}
        hint={t('offers.howManyHint', {limit: MOST_VOUCHERS_PER_BATCH})}
      />
      <DayField control={control} name="expiresOn" label={t('offers.lastDay')} />
    </FormSheet>
  );
}

export function IssueVouchersForm(props: IssueProps) {
  const t = useText();
  const today = useDevice().store.today();
  const promotions = sortedByName(useRecords('promotion')).filter(
    offer =>
      offer.needsVoucher && ['running', 'not_started'].includes(promotionState(offer, today)),
  );
  if (promotions.length > 0) return <Form {...props} promotions={promotions} />;
  return (
    <Sheet title={t('offers.issue')} onClose={props.onClose}>
      <Empty icon="ticket-outline" message={t('offers.noVoucherPromotion')} />
    </Sheet>
  );
}

import {changedFields, feeFields, ORDER_TYPES, type Fee} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {ChecksField, TextField, ToggleField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {rateAsTyped, typedRate, wholeRate} from '../formFields';
import {RateFields} from './RateFields';

const schema = feeFields
  .pick({name: true, orderTypes: true})
  .extend({rate: typedRate, charged: z.boolean()});

export function FeeForm({fee, onClose}: {fee?: Fee; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, formState, handleSubmit} = useTypedForm(schema, {
    name: fee?.name ?? '',
    rate: rateAsTyped(fee),
    orderTypes: fee?.orderTypes ?? [...ORDER_TYPES],
    charged: !fee?.hidden,
  });
  const save = handleSubmit(async ({rate, charged, ...rest}) => {
    const changes = wholeRate(changedFields(fee, {...rest, ...rate, hidden: !charged}), rate);
    if (await submit([{id, kind: 'fee.save', data: {id: fee?.id ?? id, changes}}])) onClose();
  });
  return (
    <FormSheet
      icon="cash-plus"
      title={t(fee ? 'offers.editFee' : 'offers.addFee')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('offers.feeExample')}
      />
      <RateFields control={control} />
      <ChecksField
        control={control}
        name="orderTypes"
        label={t('offers.chargedOn')}
        options={ORDER_TYPES.map(value => ({value, label: t(`orderType.${value}`)}))}
      />
      {fee && (
        <ToggleField
          control={control}
          name="charged"
          label={t('offers.active')}
          hint={t('offers.feeActiveHint')}
        />
      )}
    </FormSheet>
  );
}

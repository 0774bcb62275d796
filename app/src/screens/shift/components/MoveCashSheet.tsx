import {cashMovementFields, type CashMovement} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useSubmit} from '../../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const {amount, reason} = cashMovementFields.shape;
const schema = z.object({amount: typedMoney(amount), reason});

export const CASH_ICONS = {in: 'cash-plus', out: 'cash-minus'} as const;

type MoveCashProps = Pick<CashMovement, 'shiftId' | 'direction'> & {onClose: () => void};

export function MoveCashSheet({shiftId, direction, onClose}: MoveCashProps) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, handleSubmit, formState} = useTypedForm(schema, {amount: '', reason: ''});
  const save = handleSubmit(async fields => {
    const data = {...fields, shiftId, direction};
    if (await submit([{id, kind: 'shift.moveCash', data}])) onClose();
  });
  return (
    <FormSheet
      title={t(`shift.${direction}`)}
      icon={CASH_ICONS[direction]}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField control={control} name="amount" label={t('shift.amount')} money autoFocus />
      <TextField
        control={control}
        name="reason"
        label={t('receipt.reason')}
        hint={t(`shift.${direction}Hint`)}
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}

import {adjustmentFields, groupThousands, type Member} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {SegmentedField, TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {typedCount} from '../../offers/formFields';

const {delta, reason} = adjustmentFields.shape;
const schema = z.object({
  sign: z.literal([1, -1]),
  points: typedCount(z.int().min(1).pipe(delta)),
  reason,
});

export function AdjustPointsForm({member, onClose}: {member: Member; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, formState, handleSubmit} = useTypedForm(schema, {
    sign: 1,
    points: '',
    reason: '',
  });
  const save = handleSubmit(async values => {
    const data = {memberId: member.id, delta: values.sign * values.points, reason: values.reason};
    if (await submit([{id, kind: 'points.adjust', data}])) onClose();
  });
  return (
    <FormSheet
      icon="plus-minus-variant"
      title={t('members.adjust')}
      subtitle={`${member.name} · ${t('members.points', {points: groupThousands(member.points)})}`}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <SegmentedField
        control={control}
        name="sign"
        label={t('members.direction')}
        options={[
          {value: 1, label: t('members.give')},
          {value: -1, label: t('members.take')},
        ]}
      />
      <TextField control={control} name="points" label={t('tender.points')} inputMode="numeric" />
      <TextField control={control} name="reason" label={t('members.reason')} />
    </FormSheet>
  );
}

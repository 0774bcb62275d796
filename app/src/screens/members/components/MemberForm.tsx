import {changedFields, formatPhone, memberFields, normalizePhone, type Member} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {translate, useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = memberFields.extend({
  phone: z
    .string()
    .refine(typed => normalizePhone(typed) !== null, {
      error: () => translate('members.invalidPhone'),
    })
    .pipe(memberFields.shape.phone),
});

interface MemberFormProps {
  /** Left out to enrol someone. */
  member?: Member;
  /** A search that found nobody, which starts the name or the number. */
  typed?: string;
  onSaved: (memberId: string) => void;
  onClose: () => void;
}

export function MemberForm({member, typed = '', onSaved, onClose}: MemberFormProps) {
  const t = useText();
  const submit = useSubmit();
  const {store} = useDevice();
  const [id] = useState(newId);
  const searched = /\d/.test(typed) ? {name: '', phone: typed} : {name: typed, phone: ''};
  const {control, formState, handleSubmit, setError} = useTypedForm(
    schema,
    member ? {name: member.name, phone: formatPhone(member.phone)} : searched,
  );

  const save = handleSubmit(async values => {
    const memberId = member?.id ?? id;
    const holder = store.list('member').find(({phone}) => phone === values.phone);
    if (holder && holder.id !== memberId)
      return setError('phone', {message: t('members.phoneOf', {name: holder.name})});
    const stored = await submit([
      member
        ? {id, kind: 'member.save', data: {id: memberId, changes: changedFields(member, values)}}
        : {id, kind: 'member.enrol', data: {id, ...values}},
    ]);
    if (stored) onSaved(memberId);
  });

  return (
    <FormSheet
      icon={member ? 'account-edit-outline' : 'account-plus-outline'}
      title={t(member ? 'members.edit' : 'members.enrol')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void save()}
      />
      <TextField
        control={control}
        name="phone"
        label={t('members.phone')}
        inputMode="tel"
        placeholder="0812-3456-7890"
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}

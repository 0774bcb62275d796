import {useState} from 'react';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {ReferenceSheet} from './ReferenceSheet';
import {RequestFields, useRequestForm, type Customer} from './RequestFields';

/** Takes a customer's request at the till, also offline. */
export function NewRequestSheet({customer, onClose}: {customer?: Customer; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const [saved, setSaved] = useState(false);
  const {control, handleSubmit, formState} = useRequestForm(customer);
  if (saved) return <ReferenceSheet id={id} stage="received" onClose={onClose} />;
  return (
    <FormSheet
      title={t('privacy.newRequest')}
      subtitle={t('privacy.newRequestHint')}
      icon="account-remove-outline"
      formState={formState}
      onSave={handleSubmit(async data =>
        setSaved(await submit([{id, kind: 'erasure.request', data}])),
      )}
      onClose={onClose}>
      <RequestFields control={control} />
      <TextField
        control={control}
        name="address"
        label={t('privacy.address')}
        hint={t('privacy.addressHint')}
      />
    </FormSheet>
  );
}

import {passwordChangeSchema} from '@pos/core';
import {useState} from 'react';
import {Banner, RowCard} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {showSuccess} from '../../components/notices';
import {Page, Screen} from '../../components/Screen';
import {FormSheet} from '../../components/Sheet';
import {useAppSelector} from '../../features/hooks';
import {selectPersonAtTill} from '../../features/session';
import {useTypedForm} from '../../hooks/useTypedForm';
import {explain, useText} from '../../i18n/useText';
import {useChangePasswordMutation} from '../../services/account';
import {pins} from '../../services/clients';
import {NewPinSheet} from '../auth/components/NewPinSheet';

function PasswordForm({onClose}: {onClose: () => void}) {
  const t = useText();
  const [changePassword] = useChangePasswordMutation();
  const {control, handleSubmit, setError, formState} = useTypedForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const save = handleSubmit(async passwords => {
    const {error} = await changePassword(passwords);
    if (error) return setError('root', {message: explain(error)});
    showSuccess(t('password.changed'));
    onClose();
  });
  return (
    <FormSheet
      icon="key-outline"
      title={t('password.change')}
      subtitle={t('password.changeHint')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        secureTextEntry
        autoComplete="current-password"
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('password.new')}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={() => void save()}
      />
      {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
    </FormSheet>
  );
}

export default function AccountScreen() {
  const t = useText();
  const person = useAppSelector(selectPersonAtTill);
  const [open, setOpen] = useState<'password' | 'firstPin' | 'otherPin' | null>(null);
  if (!person) return null;

  const close = () => setOpen(null);
  return (
    <Screen back title={t('view.Account')}>
      <Page>
        <RowCard
          icon="key-outline"
          title={t('password.change')}
          subtitle={t('password.changeHint')}
          onPress={() => setOpen('password')}
        />
        <RowCard
          icon="dialpad"
          title={t('pin.set')}
          subtitle={t('pin.purpose')}
          onPress={() =>
            void pins.has(person.sessionId).then(has => setOpen(has ? 'otherPin' : 'firstPin'))
          }
        />
      </Page>
      {open === 'password' && <PasswordForm onClose={close} />}
      {(open === 'firstPin' || open === 'otherPin') && (
        <NewPinSheet
          person={person}
          replacing={open === 'otherPin'}
          onSet={() => {
            showSuccess(t('common.saved'));
            close();
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

import {passwordConfirmation} from '@pos/core';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/Fields';
import {Sheet} from '../../../components/Sheet';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {explain, useText} from '../../../i18n/useText';

interface Props {
  title: string;
  confirmLabel: string;
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Asks for the person's password before a deletion, and closes once that has worked. */
export function PasswordSheet({title, confirmLabel, onConfirm, onClose, children}: Props) {
  const t = useText();
  const {control, handleSubmit, setError, formState} = useTypedForm(passwordConfirmation, {
    password: '',
  });
  const submit = handleSubmit(({password}) =>
    onConfirm(password).then(onClose, error => setError('password', {message: explain(error)})),
  );
  const footer = (
    <>
      <Button kind="outline" className="flex-1" label={t('common.cancel')} onPress={onClose} />
      <Button
        kind="danger"
        className="flex-[2]"
        label={confirmLabel}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <TextField
        control={control}
        name="password"
        label={t('privacy.password')}
        secureTextEntry
        autoComplete="current-password"
      />
    </Sheet>
  );
}

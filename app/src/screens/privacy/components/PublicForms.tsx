import {accountCredentials} from '@pos/core';
import {useState} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner, Card} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {ConfirmSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {explain, useLanguage, useText} from '../../../i18n/useText';
import {RequestFailure, type Request} from '../../../sync/serverClient';
import {Reference} from './Reference';
import {RequestFields, useRequestForm} from './RequestFields';

export type Ask = <Reply>(request: Request) => Promise<Reply>;

export function CustomerRequestForm({ask, outletId}: {ask: Ask; outletId: string}) {
  const t = useText();
  const [reference, setReference] = useState<string | null>(null);
  const {control, handleSubmit, setError, formState} = useRequestForm();
  const submit = handleSubmit(body =>
    ask<{reference: string}>({
      method: 'POST',
      path: `/privacy/outlets/${outletId}/requests`,
      body,
    }).then(
      reply => setReference(reply.reference),
      error => setError('root', {message: explain(error)}),
    ),
  );
  if (reference) return <Reference reference={reference} message={t('privacy.publicReceived')} />;
  return (
    <Card className="gap-4">
      <Txt tone="muted">{t('privacy.publicRequestBody')}</Txt>
      <RequestFields control={control} />
      {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
      <Button label={t('privacy.send')} busy={formState.isSubmitting} onPress={submit} />
    </Card>
  );
}

export function AccountDeletionForm({ask, appUrl}: {ask: Ask; appUrl: string}) {
  const t = useText();
  const language = useLanguage();
  const [stage, setStage] = useState<'typing' | 'confirming' | 'deleted' | 'owner'>('typing');
  const {control, handleSubmit, setError, formState} = useTypedForm(accountCredentials, {
    email: '',
    password: '',
  });

  const confirm = handleSubmit(async credentials => {
    setStage('typing');
    const body = {...credentials, language};
    try {
      await ask({method: 'POST', path: '/privacy/account-deletion', body});
      setStage('deleted');
    } catch (error) {
      if (error instanceof RequestFailure && error.code === 'owner_account') setStage('owner');
      else setError('root', {message: explain(error)});
    }
  });

  if (stage === 'deleted') return <Banner accent="success" message={t('privacy.accountDeleted')} />;
  if (stage === 'owner') {
    return (
      <Card>
        <Banner accent="brand" message={t('error.owner_account')} />
        <Button label={t('privacy.openApp')} onPress={() => Linking.openURL(appUrl)} />
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <Txt tone="muted">{`${t('privacy.accountGoes')} ${t('privacy.accountStays')}`}</Txt>
      <TextField
        control={control}
        name="email"
        label={t('privacy.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="password"
        label={t('privacy.password')}
        secureTextEntry
        autoComplete="current-password"
      />
      {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
      <Button
        kind="danger"
        label={t('privacy.deleteAccount')}
        busy={formState.isSubmitting && stage === 'typing'}
        onPress={handleSubmit(() => setStage('confirming'))}
      />
      {stage === 'confirming' && (
        <ConfirmSheet
          title={t('privacy.accountConfirmTitle')}
          message={t('privacy.accountConfirmBody')}
          confirmLabel={t('privacy.accountConfirm')}
          onConfirm={confirm}
          onClose={() => setStage('typing')}
        />
      )}
    </Card>
  );
}

import {loginSchema, registerSchema} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {Banner, Card} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {serverChosen} from '../../features/session';
import {useTypedForm} from '../../hooks/useTypedForm';
import {explain, useText} from '../../i18n/useText';
import {fixedServerUrl} from '../../platform/host';
import {authenticate} from '../../services/account';
import {serverAddress} from '../../utils/serverAddress';
import {AuthFrame} from './components/AuthFrame';

const SCHEMAS = {
  login: loginSchema.extend({name: z.string(), serverUrl: serverAddress}),
  register: registerSchema.extend({serverUrl: serverAddress}),
};

export function SignInScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const [action, setAction] = useState<keyof typeof SCHEMAS>('login');
  const registering = action === 'register';
  const lastServerUrl = useAppSelector(state => state.session.serverUrl);
  const {control, handleSubmit, setError, formState} = useTypedForm(SCHEMAS[action], {
    name: '',
    email: '',
    password: '',
    serverUrl: lastServerUrl,
  });

  const submit = handleSubmit(async ({serverUrl, ...credentials}) => {
    dispatch(serverChosen(serverUrl));
    await authenticate(action, credentials).catch(error =>
      setError('root', {message: explain(error)}),
    );
  });

  return (
    <AuthFrame title={t('app.name')} subtitle={t('auth.tagline')}>
      <Card className="gap-4 p-5">
        {fixedServerUrl === null && (
          <TextField
            control={control}
            name="serverUrl"
            label={t('auth.server')}
            inputMode="url"
            autoCapitalize="none"
            placeholder="https://"
          />
        )}
        {registering && (
          <TextField control={control} name="name" label={t('auth.yourName')} autoComplete="name" />
        )}
        <TextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <TextField
          control={control}
          name="password"
          label={t('auth.password')}
          secureTextEntry
          autoComplete={registering ? 'new-password' : 'current-password'}
          onSubmitEditing={() => void submit()}
        />
        {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
        <Button
          label={t(registering ? 'auth.register' : 'auth.signIn')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      </Card>
      <Button
        kind="quiet"
        label={t(registering ? 'auth.toSignIn' : 'auth.toRegister')}
        onPress={() => setAction(registering ? 'login' : 'register')}
      />
    </AuthFrame>
  );
}

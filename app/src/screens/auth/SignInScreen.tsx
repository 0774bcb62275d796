import {loginSchema, registerSchema} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {Banner, Card} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {useAppSelector} from '../../features/hooks';
import {useTypedForm} from '../../hooks/useTypedForm';
import {explain, useText} from '../../i18n/useText';
import {authenticate} from '../../services/account';
import {serverAddress} from '../../utils/serverAddress';
import {OpenShopButton} from '../shop/ShopGate';
import {AuthFrame} from './components/AuthFrame';
import {ServerField} from './components/ServerField';

const SCHEMAS = {
  login: loginSchema.extend({name: z.string(), serverUrl: serverAddress}),
  register: registerSchema.extend({serverUrl: serverAddress}),
};

interface SignInProps {
  onEnterCode: () => void;
  /** Leads back to the people who can switch in by PIN. */
  onBack?: () => void;
}

export function SignInScreen({onEnterCode, onBack}: SignInProps) {
  const t = useText();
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
    await authenticate(serverUrl, action, credentials).catch(error =>
      setError('root', {message: explain(error)}),
    );
  });

  return (
    <AuthFrame title={t('app.name')} subtitle={t('auth.tagline')}>
      <Card className="gap-4 p-5">
        <ServerField control={control} />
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
      <View>
        <Button
          kind="quiet"
          label={t(registering ? 'auth.toSignIn' : 'auth.toRegister')}
          onPress={() => setAction(registering ? 'login' : 'register')}
        />
        <Button kind="quiet" label={t('code.enter')} onPress={onEnterCode} />
        {onBack && <Button kind="quiet" label={t('common.back')} onPress={onBack} />}
        <OpenShopButton />
      </View>
    </AuthFrame>
  );
}

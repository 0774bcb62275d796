import {codeLookupSchema, joinSchema, type CodePurpose} from '@pos/core';
import {useEffect, useEffectEvent, useState} from 'react';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {Banner, Card} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {Txt} from '../../components/Txt';
import {useAppSelector} from '../../features/hooks';
import {useTypedForm} from '../../hooks/useTypedForm';
import {explain, useText} from '../../i18n/useText';
import {fixedServerUrl} from '../../platform/host';
import {openLink} from '../../platform/links';
import {authenticate, lookUpCode} from '../../services/account';
import {installedAppLink, type CodeLink} from '../../utils/codeLinks';
import {serverAddress} from '../../utils/serverAddress';
import {AuthFrame} from './components/AuthFrame';
import {ServerField} from './components/ServerField';

type FoundCode = CodePurpose & Required<CodeLink>;

const LOOKUP_SCHEMA = codeLookupSchema.extend({serverUrl: serverAddress});
const {password} = joinSchema.shape;
const WITH_NAME = z.object({password, name: joinSchema.shape.name.unwrap()});
const WITHOUT_NAME = z.object({password, name: z.string()});

interface StepProps {
  onClose: () => void;
}

function LookUpStep({
  link,
  onFound,
  onClose,
}: StepProps & {link: CodeLink; onFound: (found: FoundCode) => void}) {
  const t = useText();
  const lastServerUrl = useAppSelector(state => state.session.serverUrl);
  const {control, handleSubmit, setError, formState} = useTypedForm(LOOKUP_SCHEMA, {
    code: link.code,
    serverUrl: fixedServerUrl ?? link.serverUrl ?? lastServerUrl,
  });
  const submit = handleSubmit(typed =>
    lookUpCode(typed.serverUrl, typed.code).then(
      purpose => onFound({...purpose, ...typed}),
      error => setError('root', {message: explain(error)}),
    ),
  );
  // Anyone can write a link, so an installed app shows the server that it names and waits for a tap.
  const followLink = useEffectEvent(() => link.code !== '' && fixedServerUrl !== null && submit());
  useEffect(() => void followLink(), []);

  return (
    <AuthFrame title={t('code.title')} subtitle={t('code.subtitle')}>
      <Card className="gap-4 p-5">
        <ServerField control={control} />
        <TextField
          control={control}
          name="code"
          label={t('code.label')}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => void submit()}
        />
        {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
        <Button label={t('common.continue')} busy={formState.isSubmitting} onPress={submit} />
      </Card>
      <Button kind="quiet" label={t('common.back')} onPress={onClose} />
    </AuthFrame>
  );
}

function RedeemStep({found, onClose}: StepProps & {found: FoundCode}) {
  const t = useText();
  const {code, serverUrl} = found;
  const invite = found.purpose === 'invite' ? found : undefined;
  const newcomer = invite?.hasAccount === false;
  const {control, handleSubmit, setError, formState} = useTypedForm(
    newcomer ? WITH_NAME : WITHOUT_NAME,
    {name: '', password: ''},
  );
  const submit = handleSubmit(typed =>
    authenticate(serverUrl, invite ? 'join' : 'reset', {
      code,
      password: typed.password,
      name: newcomer ? typed.name : undefined,
    }).then(onClose, error => setError('root', {message: explain(error)})),
  );

  return (
    <AuthFrame
      title={invite ? t('join.title', {business: invite.businessName}) : t('reset.title')}
      subtitle={invite ? `${t(`role.${invite.role}`)} · ${found.email}` : found.email}>
      <Card className="gap-4 p-5">
        {newcomer && (
          <TextField control={control} name="name" label={t('auth.yourName')} autoComplete="name" />
        )}
        {invite?.hasAccount && <Txt tone="muted">{t('join.hasAccount')}</Txt>}
        <TextField
          control={control}
          name="password"
          label={t(invite ? 'auth.password' : 'password.new')}
          secureTextEntry
          autoComplete={invite?.hasAccount ? 'current-password' : 'new-password'}
          onSubmitEditing={() => void submit()}
        />
        {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
        <Button
          label={t(invite ? 'join.accept' : 'reset.save')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      </Card>
      {fixedServerUrl !== null && (
        <Button
          kind="quiet"
          icon="cellphone"
          label={t('code.openApp')}
          onPress={() => openLink(installedAppLink(serverUrl, code))}
        />
      )}
      <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </AuthFrame>
  );
}

/** Takes an invite or a password-reset code, typed or from a link. */
export function CodeScreen({link, onClose}: StepProps & {link: CodeLink}) {
  const [found, setFound] = useState<FoundCode>();
  return found ? (
    <RedeemStep found={found} onClose={onClose} />
  ) : (
    <LookUpStep link={link} onFound={setFound} onClose={onClose} />
  );
}

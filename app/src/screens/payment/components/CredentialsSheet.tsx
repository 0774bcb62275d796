import {qrisCredentialsSchema, type AcquirerChoice} from '@pos/core';
import {TextField} from '../../../components/Fields';
import {showFailure, showSuccess} from '../../../components/notices';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {useConnectAcquirerMutation} from '../../../services/payments';

const withSecret = qrisCredentialsSchema.extend({
  clientSecret: qrisCredentialsSchema.shape.clientSecret.unwrap().min(1),
});

interface CredentialsProps {
  acquirer: AcquirerChoice;
  onClose: () => void;
}

export function CredentialsSheet({acquirer, onClose}: CredentialsProps) {
  const t = useText();
  const {loop} = useDevice();
  const [connect] = useConnectAcquirerMutation();
  const {control, handleSubmit, formState} = useTypedForm(
    acquirer.needsSecret ? withSecret : qrisCredentialsSchema,
    {
      acquirerId: acquirer.id,
      merchantId: '',
      partnerId: '',
      clientKey: '',
      clientSecret: '',
      privateKey: '',
      storeId: '',
      terminalId: '',
    },
  );
  const save = handleSubmit(async credentials => {
    const {error} = await connect(credentials);
    if (error) return showFailure(error);
    await loop.sync();
    onClose();
    showSuccess(t('qris.connected', {name: acquirer.name}));
  });

  const plain = {control, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off'} as const;
  const optional = {...plain, hint: t('qris.ifGiven')};
  return (
    <FormSheet
      title={acquirer.name}
      subtitle={t('qris.credentialsHint')}
      icon="key-outline"
      saveLabel={t('qris.connect')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField {...plain} name="merchantId" label={t('qris.merchantId')} />
      <TextField {...plain} name="partnerId" label={t('qris.partnerId')} />
      {acquirer.needsSecret && (
        <TextField {...plain} secureTextEntry name="clientSecret" label={t('qris.clientSecret')} />
      )}
      <TextField
        {...plain}
        multiline
        numberOfLines={3}
        name="privateKey"
        label={t('qris.privateKey')}
        hint={t('qris.privateKeyHint')}
      />
      <TextField {...optional} name="clientKey" label={t('qris.clientKey')} />
      <TextField {...optional} name="storeId" label={t('qris.storeId')} />
      <TextField {...optional} name="terminalId" label={t('qris.terminalId')} />
    </FormSheet>
  );
}

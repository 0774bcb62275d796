import {newBusinessSchema, TIME_ZONES} from '@pos/core';
import {Button} from '../../components/Button';
import {Banner, Card} from '../../components/Card';
import {SegmentedField, TextField} from '../../components/Fields';
import {useTypedForm} from '../../hooks/useTypedForm';
import {explain, useLanguage, useText} from '../../i18n/useText';
import {createBusiness} from '../../services/account';
import {DeleteAccountButton} from '../privacy/components/DeleteAccountButton';
import {AccountActions} from './components/AccountActions';
import {AuthFrame} from './components/AuthFrame';

export function CreateBusinessScreen({onEnterCode}: {onEnterCode: () => void}) {
  const t = useText();
  const language = useLanguage();
  const {control, handleSubmit, setError, formState} = useTypedForm(newBusinessSchema, {
    name: '',
    outletName: '',
    timeZone: 'WIB',
    language,
  });
  const submit = handleSubmit(business =>
    createBusiness(business).catch(error => setError('root', {message: explain(error)})),
  );
  return (
    <AuthFrame title={t('founding.title')} subtitle={t('founding.subtitle')}>
      <Card className="gap-4 p-5">
        <TextField control={control} name="name" label={t('founding.name')} />
        <TextField
          control={control}
          name="outletName"
          label={t('founding.outletName')}
          onSubmitEditing={() => void submit()}
        />
        <SegmentedField
          control={control}
          name="timeZone"
          label={t('outlet.timeZone')}
          options={TIME_ZONES.map(zone => ({value: zone, label: zone}))}
        />
        {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
        <Button label={t('founding.title')} busy={formState.isSubmitting} onPress={submit} />
      </Card>
      <Button kind="quiet" label={t('founding.invited')} onPress={onEnterCode} />
      <AccountActions />
      <DeleteAccountButton />
    </AuthFrame>
  );
}

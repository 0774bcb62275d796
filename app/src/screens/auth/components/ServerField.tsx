import type {Control, FieldPath} from 'react-hook-form';
import {TextField} from '../../../components/Fields';
import {useText} from '../../../i18n/useText';
import {fixedServerUrl} from '../../../platform/host';

/** Installed apps ask where the server is. The web app already knows. */
export function ServerField<Values extends {serverUrl: string}, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useText();
  if (fixedServerUrl !== null) return null;
  return (
    <TextField
      control={control}
      name={'serverUrl' as FieldPath<Values>}
      label={t('auth.server')}
      inputMode="url"
      autoCapitalize="none"
      placeholder="https://"
    />
  );
}

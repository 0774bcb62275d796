import {tillRequestFields, normalizePhone} from '@pos/core';
import * as z from 'zod';
import {TextField} from '../../../components/Fields';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {translate, useText} from '../../../i18n/useText';

const schema = tillRequestFields.extend({
  phone: z
    .string()
    .refine(typed => normalizePhone(typed) !== null, {
      error: () => translate('privacy.phoneInvalid'),
    })
    .pipe(tillRequestFields.shape.phone),
});

export type Customer = z.input<typeof schema>;

export const useRequestForm = (customer: Customer = {name: '', phone: ''}) =>
  useTypedForm(schema, {address: '', ...customer});

export function RequestFields({control}: Pick<ReturnType<typeof useRequestForm>, 'control'>) {
  const t = useText();
  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('privacy.phone')}
        hint={t('privacy.phoneHint')}
        inputMode="tel"
      />
      <TextField control={control} name="name" label={t('privacy.name')} />
    </>
  );
}

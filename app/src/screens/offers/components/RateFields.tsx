import {useWatch, type Control, type FieldPath} from 'react-hook-form';
import type * as z from 'zod';
import {SegmentedField, TextField} from '../../../components/Fields';
import {useText} from '../../../i18n/useText';
import type {typedRate} from '../formFields';

export function RateFields<Values extends {rate: z.input<typeof typedRate>}, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useText();
  const kind = 'rate.kind' as FieldPath<Values>;
  const fixed = useWatch({control, name: kind}) === 'fixed';
  return (
    <>
      <SegmentedField
        control={control}
        name={kind}
        label={t('offers.rateKind')}
        options={(['pct', 'fixed'] as const).map(value => ({value, label: t(`rate.${value}`)}))}
      />
      <TextField
        control={control}
        name={'rate.value' as FieldPath<Values>}
        label={t(fixed ? 'offers.amount' : 'offers.percent')}
        money={fixed}
        inputMode={fixed ? 'numeric' : 'decimal'}
      />
    </>
  );
}

import {field, productFields} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {TextField, ToggleField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {usePriceLevels} from '../../../hooks/useCatalogue';
import {useSubmit} from '../../../hooks/useSubmit';
import {orBlank, typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = productFields.pick({name: true, tracked: true}).extend({
  prices: z.array(z.object({levelId: field.id, price: orBlank(typedMoney(field.rupiah))})),
});

export function ProductForm({onClose}: {onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const levels = usePriceLevels();
  const [id] = useState(newId);
  const {control, handleSubmit, formState} = useTypedForm(schema, {
    name: '',
    tracked: false,
    prices: levels.map(level => ({levelId: level.id, price: ''})),
  });
  const save = handleSubmit(async ({prices, ...changes}) => {
    if (
      await submit([
        {id, kind: 'product.save', data: {id, changes, prices, variants: [{id: newId()}]}},
      ])
    )
      onClose();
  });
  return (
    <FormSheet
      title={t('products.add')}
      icon="package-variant-closed"
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} autoFocus />
      {levels.map((level, index) => (
        <TextField
          key={level.id}
          control={control}
          name={`prices.${index}.price`}
          label={t('products.price', {level: level.name})}
          money
        />
      ))}
      <ToggleField control={control} name="tracked" label={t('products.tracked')} />
    </FormSheet>
  );
}

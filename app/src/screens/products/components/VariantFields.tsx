import {blankVariant, MOST_VARIANTS, type Variant} from '@pos/core';
import {useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Card, SectionTitle} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {variantValues, type ProductControl} from '../productValues';
import {CodeFields} from './CodeFields';

interface Props {
  control: ProductControl;
  productId: string;
  plain: Variant;
}

export function VariantFields({control, productId, plain}: Props) {
  const t = useText();
  const {fields, append, remove} = useFieldArray({control, name: 'variants'});
  const add = () => {
    // The variant that was unseen comes into view with the first added one, and keeps its stock.
    const first =
      fields.length === 0 ? [{...plain, name: plain.name || t('products.regular')}] : [];
    append([...first, blankVariant(newId())].map(variantValues), {
      focusName: `variants.${fields.length + first.length}.name`,
    });
  };
  return (
    <>
      {fields.length > 0 && <SectionTitle title={t('products.variants')} />}
      {fields.map(({id}, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <View className="flex-row items-start gap-1">
              <TextField
                control={control}
                name={`variants.${index}.name`}
                label={t('products.variantName', {number})}
                className="flex-1"
              />
              <IconButton
                icon="trash-can-outline"
                tone="dangerInk"
                className="mt-6"
                label={t('products.removeVariant', {number})}
                onPress={() => remove(index)}
              />
            </View>
            <TextField
              control={control}
              name={`variants.${index}.priceDelta`}
              label={t('products.variantDelta', {number})}
              placeholder="0"
              money
            />
            <CodeFields control={control} productId={productId} variantIndex={index} />
          </Card>
        );
      })}
      {fields.length < MOST_VARIANTS && (
        <Button kind="tinted" icon="plus" label={t('products.addVariant')} onPress={add} />
      )}
    </>
  );
}

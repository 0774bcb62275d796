import {findByCode} from '@pos/core';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {TextField} from '../../../components/Fields';
import {ScanButton} from '../../../components/scan';
import {useRecords} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';
import type {ProductControl} from '../productValues';

interface Props {
  control: ProductControl;
  productId: string;
  /** Left out for the product's own codes. */
  variantIndex?: number;
}

function CodeField({control, productId, variantIndex, code}: Props & {code: 'sku' | 'barcode'}) {
  const t = useText();
  const name = variantIndex === undefined ? code : (`variants.${variantIndex}.${code}` as const);
  const {value, onChange} = useController({control, name}).field;
  const products = useRecords('product');
  const other = findByCode(products, value).find(({product}) => product.id !== productId);
  return (
    <TextField
      control={control}
      name={name}
      label={
        variantIndex === undefined
          ? t(`products.${code}`)
          : t(`products.variant.${code}`, {number: variantIndex + 1})
      }
      hint={other && t('products.codeShared', {name: other.product.name})}
      autoCapitalize="none"
      autoCorrect={false}
      className="min-w-[200px] flex-1"
      trailing={<ScanButton onCode={onChange} />}
    />
  );
}

export function CodeFields(props: Props) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <CodeField {...props} code="sku" />
      <CodeField {...props} code="barcode" />
    </View>
  );
}

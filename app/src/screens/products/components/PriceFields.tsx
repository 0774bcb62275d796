import type {Outlet, PriceLevel, Product} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, SectionTitle} from '../../../components/Card';
import {TextField, ToggleField} from '../../../components/Fields';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {ProductControl} from '../productValues';

interface Props {
  control: ProductControl;
  levels: PriceLevel[];
}

const SIDE_BY_SIDE = 'flex-row flex-wrap gap-3';

export function PriceFields({control, levels}: Props) {
  const t = useText();
  return (
    <View className="gap-1.5">
      <View className={SIDE_BY_SIDE}>
        {levels.map((level, index) => (
          <TextField
            key={level.id}
            control={control}
            name={`prices.${index}.price`}
            label={t('products.price', {level: level.name})}
            className="min-w-[140px] flex-1"
            money
          />
        ))}
      </View>
      {levels.length > 1 && (
        <Txt look="small" tone="muted">
          {t('products.priceHint', {level: levels[0]?.name ?? ''})}
        </Txt>
      )}
    </View>
  );
}

/** Folded away until the product differs at some outlet, or the owner asks. */
export function OutletFields({
  control,
  product,
  levels,
  outlets,
}: Props & {product: Product; outlets: Outlet[]}) {
  const t = useText();
  const [unfolded, setUnfolded] = useState(
    product.unavailableAt.length > 0 || Object.keys(product.prices).some(key => key.includes('@')),
  );
  if (!unfolded) {
    return (
      <Button
        kind="tinted"
        icon="storefront-outline"
        label={t('products.perOutlet')}
        onPress={() => setUnfolded(true)}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('products.outlets')} />
      <Txt look="small" tone="muted">
        {t('products.outletsHint')}
      </Txt>
      {outlets.map(({id, name: outlet}, row) => (
        <Card key={id}>
          <ToggleField
            control={control}
            name={`outlets.${row}.available`}
            label={t('products.soldAt', {outlet})}
          />
          <View className={SIDE_BY_SIDE}>
            {levels.map((level, index) => (
              <TextField
                key={level.id}
                control={control}
                name={`outlets.${row}.prices.${index}.price`}
                label={t('products.priceAt', {level: level.name, outlet})}
                className="min-w-[220px] flex-1"
                money
              />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}

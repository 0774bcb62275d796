import {formatRupiah, isSoldAt, sum, unitPrice, visibleVariants, type Product} from '@pos/core';
import {View} from 'react-native';
import {Badge, CARD} from '../../../components/Card';
import {StockBadge} from '../../../components/StockBadge';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useRecord} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';

interface Props {
  product: Product;
  firstLevelId: string;
  onHand: (variantId: string) => number;
  width: number;
  onPress: () => void;
}

export function ProductCard({product, firstLevelId, onHand, width, onPress}: Props) {
  const t = useText();
  const outletId = useTill().outlet.id;
  const category = useRecord('category', product.categoryId);
  const variants = visibleVariants(product);
  const prices = variants.flatMap(
    variant => unitPrice(product, variant, {outletId, levelId: firstLevelId, firstLevelId}) ?? [],
  );
  const lowest = Math.min(...prices);
  const price = formatRupiah(lowest);
  const details = [
    category && !category.hidden && category.name,
    variants.length > 1 && t('products.variantCount', {count: variants.length}),
  ].filter(Boolean);

  return (
    <Tappable onPress={onPress} style={{width}} className={`${CARD} min-h-24 gap-1 p-3`}>
      <Txt look="strong" numberOfLines={2}>
        {product.name}
      </Txt>
      {prices.length === 0 ? (
        <Txt tone="warningInk">{t('products.noPrice')}</Txt>
      ) : (
        <Txt look="money" tone="brandInk">
          {lowest < Math.max(...prices) ? t('products.from', {price}) : price}
        </Txt>
      )}
      {details.length > 0 && (
        <Txt look="caption" tone="muted" numberOfLines={2}>
          {details.join(' · ')}
        </Txt>
      )}
      <View className="mt-auto flex-row flex-wrap gap-1 pt-1">
        {product.hidden ? (
          <Badge label={t('products.restore')} />
        ) : (
          <>
            {product.tracked && <StockBadge qtyMilli={sum(variants, ({id}) => onHand(id))} />}
            {!isSoldAt(product, outletId) && (
              <Badge accent="neutral" label={t('products.notSoldHere')} />
            )}
          </>
        )}
      </View>
    </Tappable>
  );
}

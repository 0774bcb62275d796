import {
  formatQuantity,
  formatRupiah,
  stockId,
  sum,
  visibleVariants,
  type OrderLine,
  type Product,
} from '@pos/core';
import {memo} from 'react';
import {View} from 'react-native';
import {StockBadge} from '../../../components/StockBadge';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useAppSelector} from '../../../features/hooks';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {translate} from '../../../i18n/useText';
import type {DeviceStore} from '../../../sync/deviceStore';
import {priceAt} from '../useCartActions';

function priceText(store: DeviceStore, levelId: string, product: Product): string {
  const prices = visibleVariants(product).flatMap(
    variant => priceAt(store, levelId, {product, variant}) ?? [],
  );
  if (prices.length === 0) return translate('order.noPrice');
  const lowest = Math.min(...prices);
  const suffix = product.soldByWeight ? '/kg' : prices.some(price => price > lowest) ? '+' : '';
  return formatRupiah(lowest) + suffix;
}

interface ProductTileProps {
  product: Product;
  levelId: string;
  marked: boolean;
  onTap: (product: Product) => void;
}

export const ProductTile = memo(function ProductTile(props: ProductTileProps) {
  const {product, levelId, marked, onTap} = props;
  const {store} = useDevice();
  const addedMilli = useAppSelector(({cart}) =>
    sum(cart.add, (line: OrderLine) => (line.productId === product.id ? line.qtyMilli : 0)),
  );
  const stockMilli = useStoreValue(store, () => {
    if (!product.tracked) return null;
    const levelOf = (id: string) => store.get('stock', stockId(store.position.outletId ?? '', id));
    return sum(visibleVariants(product), ({id}) => levelOf(id)?.qtyMilli ?? 0);
  });
  const border = marked || addedMilli > 0 ? 'border-brandInk' : 'border-line';
  return (
    <Tappable
      onPress={() => onTap(product)}
      className={`flex-1 rounded-2xl border p-3 ${border} ${marked ? 'bg-brand/20' : 'bg-card'}`}>
      <Txt numberOfLines={2} className="mb-auto font-bold leading-5">
        {product.name}
      </Txt>
      <Txt look="money" tone="brandInk" numberOfLines={1}>
        {priceText(store, levelId, product)}
      </Txt>
      <View className="min-h-6 flex-row items-center gap-1">
        {stockMilli !== null && <StockBadge qtyMilli={stockMilli} />}
        {addedMilli > 0 && (
          <Txt look="small" tone="white" className="ml-auto rounded-lg bg-brand px-1.5 font-black">
            ×{formatQuantity(addedMilli)}
          </Txt>
        )}
      </View>
    </Tappable>
  );
});

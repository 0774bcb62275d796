import {
  formatRupiah,
  isSoldAt,
  newLine,
  ONE_UNIT,
  Refusal,
  unitPrice,
  visibleVariants,
  type Product,
} from '@pos/core';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {showFailure} from '../../components/notices';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {lineAdded} from '../../features/cart';
import {useAppDispatch} from '../../features/hooks';
import {useCart} from '../../hooks/useCart';
import {usePriceLevels, useVisible} from '../../hooks/useCatalogue';
import {useText} from '../../i18n/useText';
import type {SellProps} from '../../navigations/sell/SellStack';
import {newId} from '../../utils/newId';
import {ReceiptSheet} from '../sales/components/ReceiptSheet';

export function OrderScreen({navigation, route}: SellProps<'Order'>) {
  const t = useText();
  const dispatch = useAppDispatch();
  const {store} = useDevice();
  const {outlet} = useTill();
  const {terms, lines, priced} = useCart();
  const [firstLevel] = usePriceLevels();
  const products = useVisible('product').filter(product => isSoldAt(product, outlet.id));
  const soldId = route.params?.soldId;

  function add(product: Product) {
    const [variant] = visibleVariants(product);
    const price =
      variant &&
      unitPrice(product, variant, {
        outletId: outlet.id,
        levelId: terms.priceLevelId,
        firstLevelId: firstLevel?.id ?? '',
      });
    if (!variant || typeof price !== 'number')
      return showFailure(new Refusal('no_price', {name: product.name}));
    const category = store.get('category', product.categoryId ?? '');
    dispatch(
      lineAdded(
        newLine({product, variant, category}, {id: newId(), qtyMilli: ONE_UNIT, unitPrice: price}),
      ),
    );
  }

  return (
    <Screen title={t('view.Sell')}>
      <FlatList
        data={products}
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={<Empty icon="package-variant" message={t('products.empty')} />}
        renderItem={({item}) => <RowCard title={item.name} onPress={() => add(item)} />}
      />
      <View className="absolute inset-x-4 bottom-4 flex-row items-center justify-between rounded-[28px] border border-line bg-card p-3 pl-5 shadow-lg">
        <Txt look="figure">{formatRupiah(priced.total)}</Txt>
        <Button
          label={t('order.pay')}
          className="px-8"
          disabled={lines.length === 0}
          onPress={() => navigation.navigate('Payment')}
        />
      </View>
      {soldId && (
        <ReceiptSheet saleId={soldId} onClose={() => navigation.setParams({soldId: undefined})} />
      )}
    </Screen>
  );
}

import {
  formatRupiah,
  lineTitle,
  sum,
  timesQuantity,
  type ShopItem,
  type Storefront,
} from '@pos/core';
import {useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chips} from '../../../components/Chips';
import {SearchBar} from '../../../components/Input';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {choicesIn} from '../choices';
import {PickStepper, type BasketProps} from './PickStepper';

export const SHOP_COLUMN = 'w-full max-w-2xl gap-3 self-center p-4';

function ItemCard({item, ...basketProps}: BasketProps & {item: ShopItem}) {
  const named = item.variants.some(variant => variant.name !== '');
  return (
    <Card className="gap-2 py-3">
      {named && <Txt look="strong">{item.name}</Txt>}
      {item.variants.map(variant => (
        <View key={variant.id} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Txt look={named ? 'body' : 'strong'}>{variant.name || item.name}</Txt>
            <Txt look="money" tone="brandInk">
              {formatRupiah(variant.price)}
            </Txt>
          </View>
          <PickStepper
            {...basketProps}
            variantId={variant.id}
            name={lineTitle({name: item.name, variantName: variant.name})}
          />
        </View>
      ))}
    </Card>
  );
}

interface CatalogueProps extends BasketProps {
  shop: Storefront;
  footer: ReactElement;
  onCheckout: () => void;
}

export function Catalogue({shop, footer, onCheckout, ...basketProps}: CatalogueProps) {
  const t = useText();
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const wanted = typed.trim().toLowerCase();
  const items = shop.items.filter(
    item =>
      (categoryId === null || item.categoryId === categoryId) &&
      item.name.toLowerCase().includes(wanted),
  );
  const choices = choicesIn(basketProps.basket, shop);
  const categories = [
    {value: null, label: t('common.all')},
    ...shop.categories.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <View className="flex-1">
      <View className={`${SHOP_COLUMN} pb-2`}>
        <SearchBar label={t('shop.search')} value={typed} onChangeText={setTyped} />
        {shop.categories.length > 0 && (
          <Chips<string | null>
            label={t('shop.categories')}
            options={categories}
            value={categoryId}
            onChange={setCategoryId}
          />
        )}
      </View>
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${SHOP_COLUMN} pb-28 pt-2`}
        ListEmptyComponent={<Empty icon="magnify" message={t('shop.nothing')} />}
        ListFooterComponent={footer}
        renderItem={({item}) => <ItemCard item={item} {...basketProps} />}
      />
      {choices.length > 0 && (
        <View className={`${SHOP_COLUMN} absolute bottom-0`}>
          <View className="flex-row items-center justify-between gap-3 rounded-[28px] border border-line bg-card p-3 pl-5 shadow-lg">
            <Txt look="title">
              {formatRupiah(
                sum(choices, choice => timesQuantity(choice.unitPrice, choice.qtyMilli)),
              )}
            </Txt>
            <Button
              className="shrink"
              label={t('shop.viewCart', {items: sum(choices, choice => choice.quantity)})}
              onPress={onCheckout}
            />
          </View>
        </View>
      )}
    </View>
  );
}

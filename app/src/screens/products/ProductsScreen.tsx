import {formatRupiah, searchProducts} from '@pos/core';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Fab} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {SearchBar} from '../../components/Input';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {usePriceLevels, useVisible} from '../../hooks/useCatalogue';
import {useText} from '../../i18n/useText';
import {ProductForm} from './components/ProductForm';

export default function ProductsScreen() {
  const t = useText();
  const products = useVisible('product');
  const [firstLevel] = usePriceLevels();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  return (
    <Screen title={t('view.Products')}>
      <View className="px-4 pt-4">
        <SearchBar label={t('products.search')} value={typed} onChangeText={setTyped} />
      </View>
      <FlatList
        data={searchProducts(products, typed, null)}
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={
          <Empty
            icon="package-variant"
            message={t(products.length ? 'products.noMatch' : 'products.empty')}
          />
        }
        renderItem={({item}) => {
          const price = item.prices[firstLevel?.id ?? ''];
          return (
            <RowCard
              title={item.name}
              subtitle={price === undefined ? t('products.noPrice') : formatRupiah(price)}
            />
          );
        }}
      />
      <Fab label={t('products.add')} onPress={() => setAdding(true)} />
      {adding && <ProductForm onClose={() => setAdding(false)} />}
    </Screen>
  );
}

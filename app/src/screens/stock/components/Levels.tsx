import {stockState, worksAt, type CatalogueItem, type Product} from '@pos/core';
import {useDeferredValue, useMemo, useState} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {Banner} from '../../../components/Card';
import {Chip} from '../../../components/Chips';
import {SearchBar} from '../../../components/Input';
import {ScanButton, useKeyboardScanner} from '../../../components/scan';
import {COLUMN} from '../../../components/Screen';
import {Empty} from '../../../components/States';
import {useTill} from '../../../context/TillContext';
import {useOnHand, useOpenOutlets} from '../../../hooks/useCatalogue';
import {useText} from '../../../i18n/useText';
import type {StockScreens} from '../../../navigations/stock/views';
import {findItems} from '../items';
import {AllOutlets} from './AllOutlets';
import {LevelRow} from './LevelRow';

const FILTERS = ['low', 'negative'] as const;

interface Props {
  products: Product[];
  onOpen: (item: StockScreens['Ledger']) => void;
}

export function Levels({products, onOpen}: Props) {
  const t = useText();
  const {outlet, staff} = useTill();
  const onHand = useOnHand();
  const hasOthers = useOpenOutlets().some(({id}) => id !== outlet.id && worksAt(staff, id));
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>();
  const [everywhere, setEverywhere] = useState(false);
  useKeyboardScanner(setTyped);

  const sought = useDeferredValue(typed);
  const found = useMemo(() => findItems(products, sought), [products, sought]);
  const groups = useMemo(() => {
    const stateOf = ({variant}: CatalogueItem) => stockState(onHand(variant.id));
    const low = found.filter(item => stateOf(item) !== 'ok');
    return {low, negative: low.filter(item => stateOf(item) === 'negative')};
  }, [found, onHand]);
  const items = filter ? groups[filter] : found;
  const open = ({product, variant}: CatalogueItem, outletId: string) =>
    onOpen({outletId, productId: product.id, variantId: variant.id});

  return (
    <>
      <View className="w-full max-w-3xl gap-3 self-center px-4 pt-3">
        <SearchBar
          label={t('products.search')}
          value={typed}
          onChangeText={setTyped}
          trailing={<ScanButton onCode={setTyped} />}
        />
        <ScrollView
          horizontal
          role="group"
          aria-label={t('stock.filter')}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2">
          {hasOthers && (
            <Chip
              role="checkbox"
              label={t('stock.allOutlets')}
              selected={everywhere}
              onPress={() => setEverywhere(!everywhere)}
            />
          )}
          {FILTERS.filter(name => name === filter || groups[name].length > 0).map(name => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`stock.filter.${name}`, {count: groups[name].length})}
              selected={name === filter}
              onPress={() => setFilter(name === filter ? undefined : name)}
            />
          ))}
        </ScrollView>
      </View>
      {items.length === 0 ? (
        <Empty icon="magnify" message={t('stock.noTrackedMatch')} />
      ) : everywhere ? (
        <AllOutlets key={`${filter}/${sought}`} items={items} onOpen={open} />
      ) : (
        <FlatList
          data={items}
          keyExtractor={({variant}) => variant.id}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={COLUMN}
          ListHeaderComponent={
            groups.negative.length > 0 ? <Banner message={t('stock.negativeWarning')} /> : null
          }
          renderItem={({item}) => (
            <LevelRow
              item={item}
              qtyMilli={onHand(item.variant.id)}
              onPress={() => open(item, outlet.id)}
            />
          )}
        />
      )}
    </>
  );
}

import {searchProducts, sortedByName, type Product} from '@pos/core';
import {useDeferredValue, useMemo, useState, type ComponentProps} from 'react';
import {FlatList, View} from 'react-native';
import {Button, Fab, IconButton} from '../../components/Button';
import {Banner} from '../../components/Card';
import {Chips} from '../../components/Chips';
import {SearchBar} from '../../components/Input';
import {showSuccess} from '../../components/notices';
import {ScanButton} from '../../components/scan';
import {Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useOnHand, usePriceLevels, useVisible} from '../../hooks/useCatalogue';
import {useLayout} from '../../hooks/useLayout';
import {useRecords} from '../../hooks/useRecords';
import {useSubmit} from '../../hooks/useSubmit';
import {useText} from '../../i18n/useText';
import {newId} from '../../utils/newId';
import {CatalogueMenu} from './components/CatalogueMenu';
import {ImportSheet} from './components/ImportSheet';
import {ProductCard} from './components/ProductCard';
import {ProductForm} from './components/ProductForm';

const DELETED = 'deleted';
const GUTTER = 16;
const GAP = 12;
const CARD_WIDTH = 200;

export default function ProductsScreen() {
  const t = useText();
  const submit = useSubmit();
  const onHand = useOnHand();
  const firstLevelId = usePriceLevels()[0]?.id ?? '';
  const categories = useVisible('category');
  const products = useVisible('product');
  const everyProduct = useRecords('product');
  const deleted = useMemo(
    () => sortedByName(everyProduct.filter(product => product.hidden)),
    [everyProduct],
  );
  const [typed, setTyped] = useState('');
  const [pressed, setPressed] = useState<string | null>(null);
  const [form, setForm] = useState<ComponentProps<typeof ProductForm>['start']>();
  const [sheet, setSheet] = useState<'menu' | 'import'>();
  const [lastDeletedId, setLastDeletedId] = useState<string>();

  const pills = [
    {value: null, label: t('common.all')},
    ...categories.map(({id, name}) => ({value: id, label: name})),
    ...(deleted.length > 0 ? [{value: DELETED, label: t('products.deleted')}] : []),
  ];
  const pill = pills.some(({value}) => value === pressed) ? pressed : null;
  const categoryId = pill === DELETED ? null : pill;
  const sought = useDeferredValue(typed);
  const shown = useMemo(
    () => searchProducts(pill === DELETED ? deleted : products, sought, categoryId),
    [pill, deleted, products, sought, categoryId],
  );
  const undoable = deleted.find(({id}) => id === lastDeletedId);

  const room = useLayout().contentWidth - 2 * GUTTER + GAP;
  const columns = Math.max(2, Math.floor(room / (CARD_WIDTH + GAP)));

  const setHidden = ({id}: Product, hidden: boolean) =>
    submit([{id: newId(), kind: 'product.save', data: {id, changes: {hidden}}}]);
  const remove = async (product: Product) => {
    if (!(await setHidden(product, true))) return;
    setForm(undefined);
    setLastDeletedId(product.id);
  };
  const restore = async (product: Product) => {
    if (await setHidden(product, false)) showSuccess(t('products.restored', {name: product.name}));
  };

  return (
    <Screen
      title={t('view.Products')}
      actions={
        <IconButton
          icon="dots-vertical"
          tone="white"
          label={t('common.more')}
          onPress={() => setSheet('menu')}
        />
      }>
      <View className="gap-3 px-4 pb-1 pt-4">
        <SearchBar
          label={t('products.search')}
          value={typed}
          onChangeText={setTyped}
          trailing={<ScanButton onCode={setTyped} />}
        />
        {pills.length > 1 && (
          <Chips
            label={t('products.category')}
            options={pills}
            value={pill}
            onChange={setPressed}
          />
        )}
        {undoable && (
          <Banner accent="brand" message={t('products.wasDeleted', {name: undoable.name})}>
            <Button kind="quiet" label={t('products.undo')} onPress={() => restore(undoable)} />
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.close')}
              onPress={() => setLastDeletedId(undefined)}
            />
          </Banner>
        )}
      </View>
      <FlatList
        key={columns}
        numColumns={columns}
        data={shown}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-28 pt-2"
        columnWrapperStyle={{gap: GAP}}
        ListEmptyComponent={
          <Empty
            icon="package-variant"
            message={t(products.length > 0 ? 'products.noMatch' : 'products.empty')}>
            {products.length === 0 && (
              <Button
                kind="tinted"
                icon="cloud-upload-outline"
                label={t('import.title')}
                onPress={() => setSheet('import')}
              />
            )}
          </Empty>
        }
        renderItem={({item}) => (
          <ProductCard
            product={item}
            firstLevelId={firstLevelId}
            onHand={onHand}
            width={room / columns - GAP}
            onPress={() => (item.hidden ? void restore(item) : setForm(item))}
          />
        )}
      />
      <Fab label={t('products.add')} onPress={() => setForm({categoryId})} />
      {form && <ProductForm start={form} onDelete={remove} onClose={() => setForm(undefined)} />}
      {sheet === 'menu' && (
        <CatalogueMenu onImport={() => setSheet('import')} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'import' && <ImportSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

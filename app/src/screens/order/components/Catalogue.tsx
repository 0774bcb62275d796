import {findByCode, isSoldAt, searchProducts} from '@pos/core';
import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {View, type TextInput} from 'react-native';
import {Chips} from '../../../components/Chips';
import {SearchBar} from '../../../components/Input';
import {showFailure} from '../../../components/notices';
import {ScanButton, useKeyboardScanner} from '../../../components/scan';
import {useTill} from '../../../context/TillContext';
import {useVisible} from '../../../hooks/useCatalogue';
import {useKeys} from '../../../hooks/useKeys';
import {useRecords} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';
import type {ShowDialog} from '../dialogs';
import type {ItemEntry} from '../useItemEntry';
import {OpenOrdersButton} from './OpenOrders';
import {ProductGrid} from './ProductGrid';
import {ScanTally} from './ScanTally';

const looksLikeCode = (typed: string) => /^\S*\d\S*$/.test(typed.trim());
/** `arrowed` is the position reached with the arrow keys, or -1. */
const NO_SEARCH = {typed: '', missed: false, arrowed: -1};
const CODE_PAUSE_MS = 200;
const WARM_UP_MS = 300;

/** The text to search by. A code is held back a moment, so that a scan does not shake the grid. */
function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  const isCode = /^\d+$/.test(typed);
  if (!isCode && settled !== typed) setSettled(typed);
  useEffect(() => {
    if (!isCode) return;
    const timer = setTimeout(() => setSettled(typed), CODE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, isCode]);
  return isCode ? settled : typed;
}

const CategoryPills = memo(function CategoryPills(props: {
  value: string | null;
  onChange: (id: string | null) => void;
}) {
  const t = useText();
  const categories = useVisible('category');
  if (categories.length === 0) return null;
  const options = categories.map(({id, name}) => ({value: id, label: name}));
  return (
    <Chips
      label={t('order.category')}
      options={[{value: null, label: t('common.all')}, ...options]}
      {...props}
    />
  );
});

const CameraButton = memo(function CameraButton({onCode}: {onCode: (code: string) => void}) {
  return <ScanButton onCode={onCode} tally={<ScanTally />} />;
});

/** Has the code and search indexes built shortly after a change, and not on the first key. */
function useWarmIndexes(): void {
  const products = useRecords('product');
  useEffect(() => {
    const timer = setTimeout(() => {
      findByCode(products, '');
      searchProducts(products, '?', null);
    }, WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [products]);
}

interface CatalogueProps {
  width: number;
  levelId: string;
  entry: ItemEntry;
  show: ShowDialog;
}

/** Finds products. It knows nothing of the cart, so adding a line does not redraw it. */
export const Catalogue = memo(function Catalogue({width, levelId, entry, show}: CatalogueProps) {
  const t = useText();
  const outletId = useTill().outlet.id;
  const input = useRef<TextInput>(null);
  const [search, setSearch] = useState(NO_SEARCH);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const {typed, missed, arrowed} = search;
  const query = useSettled(typed);

  useWarmIndexes();
  const visible = useVisible('product');
  const products = useMemo(
    () => visible.filter(product => isSoldAt(product, outletId)),
    [visible, outletId],
  );
  const found = useMemo(
    () => searchProducts(products, query, query.trim() === '' ? categoryId : null),
    [products, query, categoryId],
  );
  // Enter must never sell an item whose code merely contains the one that was typed.
  const byName = typed.trim() !== '' && !looksLikeCode(typed);
  const marked = arrowed < 0 && byName ? 0 : arrowed;

  const type = (text: string) => setSearch({...NO_SEARCH, typed: text});

  const chooseCategory = useCallback((id: string | null) => {
    setCategoryId(id);
    setSearch(NO_SEARCH);
  }, []);

  function enter(): void {
    const refusal = arrowed < 0 && typed.trim() !== '' && entry.lookUp(typed.trim());
    const product = refusal === null ? undefined : found[marked];
    if (product) entry.tap(product);
    if (product || !refusal) return setSearch({...NO_SEARCH, arrowed: typed ? -1 : arrowed});
    showFailure(refusal);
    setSearch({...search, missed: true});
  }

  useKeyboardScanner(code => {
    type('');
    entry.scan(code);
  });

  useKeys(({key, typing, inDialog}) => {
    if (inDialog) return false;
    const step = {ArrowDown: 1, ArrowUp: -1}[key];
    if (step || (!typing && /^\S$/.test(key))) input.current?.focus();
    if (step)
      setSearch({...search, arrowed: Math.max(0, Math.min(found.length - 1, marked + step))});
    if (key === 'Escape') type('');
    return step !== undefined;
  });

  return (
    <>
      <View className="gap-3 px-4 pb-1 pt-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchBar
              ref={input}
              label={t('order.search')}
              value={typed}
              // A missed code stays to be corrected, selected so that the next scan replaces it.
              selection={missed ? {start: 0, end: typed.length} : undefined}
              onSelectionChange={({nativeEvent: {selection}}) => {
                if (missed && selection.start === selection.end)
                  setSearch({...search, missed: false});
              }}
              submitBehavior="submit"
              blurOnSubmit={false}
              onChangeText={type}
              onSubmitEditing={enter}
            />
          </View>
          <CameraButton onCode={entry.scan} />
          <OpenOrdersButton show={show} />
        </View>
        <CategoryPills value={categoryId} onChange={chooseCategory} />
      </View>
      <ProductGrid
        products={found}
        filter={`${categoryId} ${query}`}
        emptiness={products.length === 0 ? 'order.noProducts' : 'order.noMatch'}
        width={width}
        levelId={levelId}
        marked={marked}
        onTap={entry.tap}
      />
    </>
  );
});

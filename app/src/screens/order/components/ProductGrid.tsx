import type {Product} from '@pos/core';
import {memo, useEffect, useMemo, useRef} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {Empty} from '../../../components/States';
import type {TextKey} from '../../../i18n/allTexts';
import {useText} from '../../../i18n/useText';
import {ProductTile} from './ProductTile';

const ROWS_ABOVE_MARK = 2;
const GAP = 10;
const GUTTER = 16;
const NARROWEST_TILE = 150;
const TILE_HEIGHT = 116;

interface ProductGridProps {
  products: Product[];
  /** Names the search and category. Another one starts at the top. */
  filter: string;
  emptiness: TextKey;
  width: number;
  levelId: string;
  /** The position of the product that Enter adds, or -1. */
  marked: number;
  onTap: (product: Product) => void;
}

export const ProductGrid = memo(function ProductGrid(props: ProductGridProps) {
  const {products, filter, emptiness, width, levelId, marked, onTap} = props;
  const t = useText();
  const list = useRef<FlatList<number>>(null);
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const columns = Math.max(
    1,
    Math.floor((width - 2 * GUTTER + GAP) / (NARROWEST_TILE * scale + GAP)),
  );
  const rowHeight = TILE_HEIGHT * scale + GAP;
  // Rows and tiles are keyed by position, so a search refills the tiles that are already drawn.
  const rowCount = Math.ceil(products.length / columns);
  const rows = useMemo(() => Array.from({length: rowCount}, (_, row) => row), [rowCount]);

  const scrolled = useRef(false);
  const topRow = Math.max(0, Math.floor(marked / columns) - ROWS_ABOVE_MARK);
  useEffect(() => {
    // Scrolling forces a layout, which a search from the top can do without.
    if (topRow > 0 || scrolled.current)
      list.current?.scrollToOffset({offset: topRow * rowHeight, animated: false});
  }, [topRow, rowHeight, filter]);

  return (
    <FlatList
      ref={list}
      testID="product-grid"
      data={rows}
      extraData={props}
      onScroll={({nativeEvent}) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({index, length: rowHeight, offset: index * rowHeight})}
      initialNumToRender={4}
      windowSize={1.5}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-4 pb-36 pt-2"
      ListEmptyComponent={<Empty icon="package-variant" message={t(emptiness)} />}
      renderItem={({item: row}) => (
        <View style={{flexDirection: 'row', gap: GAP, height: rowHeight, paddingBottom: GAP}}>
          {Array.from({length: columns}, (_, column) => {
            const position = row * columns + column;
            const product = products[position];
            return product ? (
              <ProductTile
                key={column}
                product={product}
                levelId={levelId}
                marked={position === marked}
                onTap={onTap}
              />
            ) : (
              <View key={column} className="flex-1 border border-transparent p-3" />
            );
          })}
        </View>
      )}
    />
  );
});

import {
  formatQuantity,
  LEVELS_PER_REQUEST,
  stockId,
  stockState,
  type CatalogueItem,
  type OutletLevels,
} from '@pos/core';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {COLUMN} from '../../../components/Screen';
import {Fetched} from '../../../components/States';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useOutletLevelsQuery} from '../../../services/stock';
import {titleOf} from '../items';
import {STATE_LOOKS} from './LevelRow';

const REFRESH_MS = 30_000;

interface Props {
  items: CatalogueItem[];
  onOpen: (item: CatalogueItem, outletId: string) => void;
}

function Cards({items, onOpen, outlets, levels}: Props & OutletLevels) {
  const held = new Map(
    levels.map(level => [stockId(level.outletId, level.variantId), level.qtyMilli]),
  );
  return (
    <View className="gap-3">
      {items.map(item => (
        <Card key={item.variant.id} role="group" aria-label={titleOf(item)}>
          <Txt look="strong">{titleOf(item)}</Txt>
          <View className="flex-row flex-wrap gap-2">
            {outlets.map(({id, name}) => {
              const qtyMilli = held.get(stockId(id, item.variant.id)) ?? 0;
              return (
                <Tappable
                  key={id}
                  onPress={() => onOpen(item, id)}
                  className="min-w-24 flex-1 justify-between rounded-xl bg-page px-3 py-2">
                  <Txt look="small" tone="muted" numberOfLines={2}>
                    {name}
                  </Txt>
                  <Txt look="title" tone={STATE_LOOKS[stockState(qtyMilli)].tone}>
                    {formatQuantity(qtyMilli)}
                  </Txt>
                </Tappable>
              );
            })}
          </View>
        </Card>
      ))}
    </View>
  );
}

function Page(props: Props) {
  const variantIds = props.items.map(({variant}) => variant.id);
  const query = useOutletLevelsQuery(variantIds, {pollingInterval: REFRESH_MS});
  return <Fetched query={query}>{answer => <Cards {...props} {...answer} />}</Fetched>;
}

/** Each item's stock at every outlet, fetched a page at a time. */
export function AllOutlets({items, onOpen}: Props) {
  const t = useText();
  const [pageCount, setPageCount] = useState(1);
  return (
    <FlatList
      data={Array.from({length: pageCount}, (_, page) => page * LEVELS_PER_REQUEST).filter(
        start => start < items.length,
      )}
      keyExtractor={String}
      contentContainerClassName={COLUMN}
      renderItem={({item: start}) => (
        <Page items={items.slice(start, start + LEVELS_PER_REQUEST)} onOpen={onOpen} />
      )}
      ListFooterComponent={
        pageCount * LEVELS_PER_REQUEST < items.length ? (
          <Button
            kind="tinted"
            label={t('stock.showMore')}
            onPress={() => setPageCount(pageCount + 1)}
          />
        ) : null
      }
    />
  );
}

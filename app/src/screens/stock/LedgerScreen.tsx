import {formatQuantity, formatRupiah, stockId, timesQuantity} from '@pos/core';
import {useEffect, useEffectEvent, useRef} from 'react';
import {FlatList} from 'react-native';
import {Card, FigureRow} from '../../components/Card';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty, Failed, Loading} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useTill} from '../../context/TillContext';
import {useRecord} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import type {StockProps} from '../../navigations/stock/StockStack';
import {useLedgerInfiniteQuery} from '../../services/stock';
import {LedgerEntry} from './components/LedgerEntry';
import {useTitle} from './items';

export function LedgerScreen({route: {params}}: StockProps<'Ledger'>) {
  const t = useText();
  const title = useTitle(params);
  const {outletId, variantId} = params;
  const here = useTill().outlet;
  const outlet = useRecord('outlet', outletId) ?? here;
  const level = useRecord('stock', stockId(here.id, variantId));
  const ledger = useLedgerInfiniteQuery({outletId, variantId});

  // The level's record is replaced whenever the server has news of this item.
  const seen = useRef(level);
  const refetch = useEffectEvent(() => void ledger.refetch());
  useEffect(() => {
    if (seen.current !== level) refetch();
    seen.current = level;
  }, [level]);

  const pages = ledger.currentData?.pages;
  const entries = pages?.flatMap(page => page.entries) ?? [];
  const unitCost = pages?.[0]?.unitCost ?? null;
  const onHand =
    outletId === here.id ? (level?.qtyMilli ?? 0) : pages && (entries[0]?.balanceMilli ?? 0);

  return (
    <Screen title={t('stock.ledger')} back>
      <FlatList
        data={entries}
        contentContainerClassName={COLUMN}
        ListHeaderComponent={
          <Card>
            <Txt look="caption" tone="brandInk">
              {outlet.name}
            </Txt>
            <Txt look="title">{title}</Txt>
            {onHand !== undefined && (
              <FigureRow
                strong
                label={t('stock.onHand')}
                value={formatQuantity(onHand)}
                tone={onHand < 0 ? 'dangerInk' : undefined}
              />
            )}
            {pages && (
              <FigureRow
                label={t('stock.averageCost')}
                value={unitCost === null ? t('stock.unknownCost') : formatRupiah(unitCost)}
              />
            )}
            {unitCost !== null && onHand !== undefined && onHand > 0 && (
              <FigureRow
                label={t('stock.value')}
                value={formatRupiah(timesQuantity(unitCost, onHand))}
              />
            )}
          </Card>
        }
        renderItem={({item}) => <LedgerEntry entry={item} timeZone={outlet.timeZone} />}
        onEndReached={() => ledger.hasNextPage && !ledger.error && void ledger.fetchNextPage()}
        ListFooterComponent={
          ledger.error ? (
            <Failed error={ledger.error} onRetry={ledger.refetch} />
          ) : !pages || ledger.isFetchingNextPage ? (
            <Loading />
          ) : entries.length === 0 ? (
            <Empty icon="history" message={t('stock.ledgerEmpty')} />
          ) : null
        }
      />
    </Screen>
  );
}

import {addDays, businessDay, LIMITS, MINUTE_MS, saleEntryOf} from '@pos/core';
import {useMemo} from 'react';
import {useDevice} from '../context/DeviceContext';
import {useTill} from '../context/TillContext';
import {useSalesOfDayQuery} from '../services/sales';
import {useNow} from './useNow';
import {useFiledRecords} from './useRecords';
import {useStoreValue} from './useStoreValue';

/** The outlet's business day, which moves on while a screen stays open. */
export const useToday = () => businessDay(useNow(MINUTE_MS), useTill().outlet);

/** A day's sales and refunds, from the device while it keeps that day. It suits `Fetched`. */
export function useSalesOfDay(day: string, today: string) {
  const outletId = useTill().outlet.id;
  const kept = day >= addDays(today, -LIMITS.historyDays);
  const sales = useFiledRecords('sale', day);
  const refunds = useFiledRecords('refund', day);
  const held = useMemo(
    () => sales && refunds && [...sales, ...refunds].map(saleEntryOf),
    [sales, refunds],
  );
  const {currentData, error, refetch} = useSalesOfDayQuery({outletId, day}, {skip: kept});
  return kept ? {currentData: held, refetch} : {currentData: currentData?.entries, error, refetch};
}

/** The sales and refunds that an operation in the queue makes or changes. */
export function useUnsentIds(): Set<string> {
  const {store} = useDevice();
  const ids = useStoreValue(store, () =>
    store.queue
      .filter(
        ({status, envelope}) => status !== 'acknowledged' && envelope.kind.startsWith('sale.'),
      )
      .flatMap(({envelope}) =>
        [envelope.id, (envelope.data as {saleId?: string}).saleId ?? []].flat(),
      )
      .join(),
  );
  return useMemo(() => new Set(ids.split(',')), [ids]);
}

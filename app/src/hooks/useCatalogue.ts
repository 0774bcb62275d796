import {levelsInOrder, sortedByName} from '@pos/core';
import {useMemo} from 'react';
import {useTill} from '../context/TillContext';
import {useRecords} from './useRecords';

export function usePriceLevels() {
  const levels = useRecords('priceLevel');
  return useMemo(() => levelsInOrder(levels), [levels]);
}

/** The products or categories that are not hidden, by name. */
export function useVisible<K extends 'product' | 'category'>(kind: K) {
  const records = useRecords(kind);
  return useMemo(() => sortedByName(records.filter(record => !record.hidden)), [records]);
}

/** The outlets that are not closed, by name. */
export function useOpenOutlets() {
  const outlets = useRecords('outlet');
  return useMemo(() => sortedByName(outlets.filter(outlet => outlet.active)), [outlets]);
}

/** What this outlet holds of each variant, in thousandths. */
export function useOnHand(): (variantId: string) => number {
  const outletId = useTill().outlet.id;
  const levels = useRecords('stock');
  return useMemo(() => {
    const here = levels.filter(level => level.outletId === outletId);
    const held = new Map(here.map(level => [level.variantId, level.qtyMilli]));
    return variantId => held.get(variantId) ?? 0;
  }, [levels, outletId]);
}

import {levelsInOrder, sortedByName} from '@pos/core';
import {useMemo} from 'react';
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

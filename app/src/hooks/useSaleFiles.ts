import type {Kind} from '@pos/core';
import {useEffect, useState} from 'react';
import {loadSaleFile, loadShiftFile, type Archive} from '../services/saleFiles';
import {usePress} from './usePress';
import {useStoreValue} from './useStoreValue';

/** Loads again whenever a record of the kind changes. The result suits `Fetched`. */
function useFile<T>(kind: Kind, id: string, load: (archive: Archive, id: string) => Promise<T>) {
  const archive = usePress();
  const {store} = archive;
  const version = useStoreValue(store, () => store.version(kind));
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<{id: string; data?: T; error?: unknown}>();
  useEffect(() => {
    let current = true;
    load(archive, id).then(
      data => current && setLoaded({id, data}),
      // What is already shown stays, and with it any form that is open over it.
      (error: unknown) =>
        current && setLoaded(shown => (shown?.id === id && shown.data ? shown : {id, error})),
    );
    return () => void (current = false);
  }, [archive, id, load, version, tries]);
  const {data, error} = loaded?.id === id ? loaded : {data: undefined, error: undefined};
  return {currentData: data, error, refetch: () => setTries(count => count + 1)};
}

export const useSaleFile = (saleId: string) => useFile('sale', saleId, loadSaleFile);
export const useShiftFile = (shiftId: string) => useFile('shift', shiftId, loadShiftFile);

import type {Kind, Records} from '@pos/core';
import {useEffect, useState} from 'react';
import {showFailure} from '../components/notices';
import {useDevice} from '../context/DeviceContext';
import type {DeviceStore} from '../sync/deviceStore';
import {useStoreValue} from './useStoreValue';

/** A live record. */
export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Records[K] | undefined {
  const {store} = useDevice();
  return useStoreValue(store, () => (id ? store.get(kind, id) : undefined));
}

/** Every live record of a kind, hidden ones included. */
export function useRecords<K extends Kind>(kind: K): readonly Records[K][] {
  const {store} = useDevice();
  return useStoreValue(store, () => store.list(kind));
}

/** Reads from disk, and again whenever a record of the kind changes. Undefined while loading. */
function useStored<K extends Kind, T>(
  kind: K,
  name: string,
  read: (store: DeviceStore, kind: K, name: string) => Promise<T>,
) {
  const {store} = useDevice();
  const version = useStoreValue(store, () => store.version(kind));
  const [loaded, setLoaded] = useState<{name: string; value: T}>();
  useEffect(() => {
    let current = true;
    const show = (value: T) =>
      setLoaded(last => (last?.name === name && last.value === value ? last : {name, value}));
    read(store, kind, name).then(value => current && show(value), showFailure);
    return () => void (current = false);
  }, [store, kind, name, version, read]);
  return loaded?.name === name ? loaded.value : undefined;
}

const readOne = async <K extends Kind>(store: DeviceStore, kind: K, id: string) =>
  (await store.fetch(kind, id)) ?? null;
const readDay = <K extends Kind>(store: DeviceStore, kind: K, day: string) =>
  store.filed(kind, day);

/** A record that may be filed. Undefined while loading, and null if this device does not hold it. */
export function useFiledRecord<K extends Kind>(kind: K, id: string): Records[K] | null | undefined {
  const inMemory = useRecord(kind, id);
  const stored = useStored(kind, id, readOne<K>);
  return inMemory ?? stored;
}

/** The records filed under a business day. Undefined while loading. */
export const useFiledRecords = <K extends Kind>(kind: K, day: string) =>
  useStored(kind, day, readDay<K>);

import {useSyncExternalStore} from 'react';
import type {DeviceStore} from '../sync/deviceStore';

const subscribers = new WeakMap<DeviceStore, DeviceStore['subscribe']>();

function settledChangesOf(store: DeviceStore): DeviceStore['subscribe'] {
  const known = subscribers.get(store);
  if (known) return known;
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      for (const listener of listeners) listener();
    });
  });
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  subscribers.set(store, subscribe);
  return subscribe;
}

/**
 * Follows a value in the store. It redraws once the action that changed the store has finished, so
 * that a sale and the emptying of its cart are one redraw.
 */
export function useStoreValue<T>(store: DeviceStore, read: () => T): T {
  return useSyncExternalStore(settledChangesOf(store), read);
}

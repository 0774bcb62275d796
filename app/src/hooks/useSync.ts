import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useDevice, type LiveListener} from '../context/DeviceContext';

export function useSyncStatus() {
  const {loop} = useDevice();
  return useSyncExternalStore(loop.subscribe, () => loop.status);
}

/** Hears the outlet's socket events. A pull follows each one, so most screens need only records. */
export function useLiveEvents(listener: LiveListener): void {
  const {liveListeners} = useDevice();
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const entry: LiveListener = (event, payload) => hear(event, payload);
    liveListeners.add(entry);
    return () => void liveListeners.delete(entry);
  }, [liveListeners]);
}

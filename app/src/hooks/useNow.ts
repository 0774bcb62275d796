import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';

/** The corrected time, renewed every `everyMs`. */
export function useNow(everyMs: number): number {
  const {store} = useDevice();
  const [now, setNow] = useState(() => store.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(store.now()), everyMs);
    return () => clearInterval(timer);
  }, [store, everyMs]);
  return now;
}

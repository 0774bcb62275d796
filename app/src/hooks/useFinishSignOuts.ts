import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {useDevice} from '../context/DeviceContext';
import {useAppSelector} from '../features/hooks';
import {everyoneIn} from '../features/session';
import {endSignIn} from '../services/account';
import {useNow} from './useNow';
import {useSyncStatus} from './useSync';

const RETRY_MS = 30_000;

/** Tells the server of each sign-out, once nothing of that person's is left to send. */
export function useFinishSignOuts(): void {
  const {store} = useDevice();
  const status = useSyncStatus();
  const tick = useNow(RETRY_MS);
  const leavers = useAppSelector(
    ({session}) =>
      everyoneIn(session).filter(
        person => person.leaving && person.businessId === store.options.businessId,
      ),
    shallowEqual,
  );
  useEffect(() => {
    for (const person of leavers) {
      const hasUnsent = store.queue.some(
        queued => queued.status === 'pending' && queued.envelope.authorId === person.id,
      );
      if (!hasUnsent) endSignIn(person).catch(() => undefined);
    }
  }, [store, leavers, status, tick]);
}

import {resolveMember} from '@pos/core';
import {useSyncExternalStore} from 'react';
import {useDevice} from '../context/DeviceContext';

/** The member for whom an id stands, unless they have been erased. */
export function useMember(id: string | null) {
  const {store} = useDevice();
  const member = useSyncExternalStore(store.subscribe, () =>
    id ? resolveMember(store, id) : undefined,
  );
  return member?.erased ? undefined : member;
}

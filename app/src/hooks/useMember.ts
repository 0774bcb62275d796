import {resolveMember} from '@pos/core';
import {useDevice} from '../context/DeviceContext';
import {useStoreValue} from './useStoreValue';

/** The member for whom an id stands, unless they have been erased. */
export function useMember(id: string | null) {
  const {store} = useDevice();
  const member = useStoreValue(store, () => (id ? resolveMember(store, id) : undefined));
  return member?.erased ? undefined : member;
}

import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFlagsQuery} from '../services/flags';
import {useSyncStatus} from './useSync';

/** The owner's open flags. Devices never hold flags, so a screen in view asks again after each sync. */
export function useInbox() {
  const query = useFlagsQuery();
  const {refetch} = query;
  const {lastContactAt} = useSyncStatus();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, lastContactAt, refetch]);
  return query;
}

import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Checkout} from '../../hooks/useCheckout';
import {useFiledRecord} from '../../hooks/useRecords';

/**
 * Follows a bill's dynamic code. `onSettled` runs when the order is paid while the code is on show;
 * money that comes at any other time is left for the cashier to accept.
 */
export function useCodeWatch(checkout: Checkout, bill: number, onSettled: () => unknown) {
  const live = checkout.liveCodes.find(code => code.bill === bill);
  const liveId = live?.id;
  const [lastId, setLastId] = useState('');
  if (liveId && liveId !== lastId) setLastId(liveId);
  const last = useFiledRecord('dynamicQris', lastId);

  const inFront = useIsFocused();
  const ended = useEffectEvent(() => {
    if (lastId && inFront && checkout.due === 0 && !checkout.heldElsewhere) void onSettled();
  });
  useEffect(() => {
    if (!liveId) ended();
  }, [liveId]);

  return {live, ending: !live && last?.bill === bill ? last.status : undefined};
}

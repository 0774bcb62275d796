import type {Bill} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Checkout} from '../../hooks/useCheckout';
import {useFiledRecord} from '../../hooks/useRecords';

/**
 * Follows a bill's dynamic code. `onSettled` runs when the order is paid while the code is on show;
 * money that comes at any other time is left for the cashier to accept.
 */
export function useCodeWatch(checkout: Checkout, bill: Bill, onSettled: () => unknown) {
  const live = checkout.liveCodes.find(code => code.bill === bill.index);
  const liveId = live?.id;
  const [shown, setShown] = useState({id: '', due: 0});
  if (liveId && liveId !== shown.id) setShown({id: liveId, due: bill.due});
  const last = useFiledRecord('dynamicQris', shown.id);

  const inFront = useIsFocused();
  const ended = useEffectEvent(() => {
    if (shown.id && inFront && checkout.due === 0 && !checkout.heldElsewhere) void onSettled();
  });
  useEffect(() => {
    if (!liveId) ended();
  }, [liveId]);

  // How a code ended stops being news once something else has been paid.
  return {live, ending: !live && shown.due === bill.due ? last?.status : undefined};
}

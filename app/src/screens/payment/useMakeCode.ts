import {useState} from 'react';
import {useDevice} from '../../context/DeviceContext';
import type {Checkout} from '../../hooks/useCheckout';
import {explain, translate} from '../../i18n/useText';
import {useMakeQrisMutation} from '../../services/payments';
import {OFFLINE} from '../../sync/serverClient';
import {newId} from '../../utils/newId';

/** Asks the server for a dynamic code, which then arrives among the outlet's records. */
export function useMakeCode({orderId, shift, save}: Checkout, bill: number) {
  const {loop} = useDevice();
  const [makeQris] = useMakeQrisMutation();
  const [making, setMaking] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function make(amount: number): Promise<void> {
    if (!shift || !(await save())) return;
    setMaking(true);
    setFailure(undefined);
    // The server must have the order and the shift first.
    await loop.sync();
    // Asking twice is safe with any id: a bill has one live code.
    const {error} = await makeQris({id: newId(), orderId, shiftId: shift.id, bill, amount});
    if (error)
      setFailure(error.code === OFFLINE ? translate('qris.needsInternet') : explain(error));
    else await loop.sync();
    setMaking(false);
  }

  return {make, making, failure};
}

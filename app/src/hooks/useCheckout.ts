import {cashPayments, LOYALTY_ID, paidSoFar, Refusal, type Payment} from '@pos/core';
import {showFailure} from '../components/notices';
import {useTill} from '../context/TillContext';
import {newId} from '../utils/newId';
import type {CartOrder} from './useCart';
import {useOpenShift} from './useOpenShift';
import {useRecord} from './useRecords';
import {useSubmit} from './useSubmit';

export function useCheckout(cart: CartOrder) {
  const submit = useSubmit();
  const {terminalId} = useTill();
  const shift = useOpenShift();
  const earnPer = useRecord('loyalty', LOYALTY_ID)?.earnPer;
  const taken = cart.saved?.payments ?? [];
  const due = cart.priced.total - paidSoFar(taken);

  /** Settles what is due in cash, and empties the cart. Resolves the sale's id once it is stored. */
  async function payCash(tendered = due): Promise<string | null> {
    if (!shift) {
      showFailure(new Refusal('no_open_shift'));
      return null;
    }
    const {orderId, saleId, terms, lines, priced} = cart;
    const payments: Payment[] = [
      ...taken,
      ...cashPayments(due, tendered, 0).map(part => ({id: newId(), shiftId: shift.id, ...part})),
    ];
    const stored = await submit(nextReceiptNo => [
      {
        id: saleId,
        kind: 'sale.complete',
        data: {
          orderId,
          terminalId,
          shiftId: shift.id,
          receiptNo: nextReceiptNo(),
          terms,
          lines,
          payments,
          total: priced.total,
          earnPer,
        },
      },
    ]);
    if (!stored) return null;
    cart.startNext();
    return saleId;
  }

  return {due, payCash};
}

import type {Occasion} from '../flags/raiseFlag';
import type {Books} from '../operations/books';
import {saveOrder} from '../orders/lifecycle';
import {currentOrder} from '../orders/movingLines';
import type {Order} from '../orders/records';
import {dueOn} from './bills';
import {MOST_PAYMENTS, type Payment} from './records';

/** Puts a payment on its order and locks it. Returns false when the order has no room for it. */
export function attachPayment(
  books: Books,
  op: Occasion & {deviceId: string},
  order: Order | undefined,
  payment: Payment,
): boolean {
  if (order?.outcome !== null || payment.amount > dueOn(order)) return false;
  if (order.payments.length >= MOST_PAYMENTS) return false;
  const lockedBy = order.lockedBy ?? op.deviceId;
  saveOrder(books, op, {...order, payments: [...order.payments, payment], lockedBy});
  return true;
}

/** Saves an open order, unlocked if it now has neither a payment nor a live code. */
export function releaseOrder(books: Books, op: Occasion, order: Order): void {
  const held = order.payments.length > 0 || books.children('dynamicQris', order.id).length > 0;
  saveOrder(books, op, {...order, lockedBy: held ? order.lockedBy : null});
}

/** Takes payments off the open order that carries them, which a merge may have made another one. */
export function detachPayments(books: Books, op: Occasion, orderId: string, ids: string[]): void {
  const order = currentOrder(books, op.outletId, orderId);
  if (order?.outcome !== null) return;
  const payments = order.payments.filter(({id}) => !ids.includes(id));
  if (payments.length < order.payments.length) releaseOrder(books, op, {...order, payments});
}

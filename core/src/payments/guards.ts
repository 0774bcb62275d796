import {resolveMember} from '../members/points';
import {getAtOutlet, type Reader} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {Refusal} from '../operations/refusal';
import type {Order} from '../orders/records';
import {billsOf} from './bills';
import type {Payment} from './records';
import {pointsRedeemed} from './tendering';

type Asker = Pick<Operation, 'outletId' | 'deviceId'>;

export function requireOpenOrder(books: Reader, {outletId}: Asker, orderId: string): Order {
  const order = getAtOutlet(books, 'order', orderId, outletId);
  if (!order) throw new Refusal('not_found', {kind: 'order'});
  if (order.outcome !== null) throw new Refusal('order_closed');
  return order;
}

/** An open order that no other till has started to take payment for. */
export function requirePayableOrder(books: Reader, asker: Asker, orderId: string): Order {
  const order = requireOpenOrder(books, asker, orderId);
  if (order.lockedBy !== null && order.lockedBy !== asker.deviceId)
    throw new Refusal('order_on_other_device');
  return order;
}

/** Returns what is due on the bill. */
export function requireDue(order: Order, {bill = 0, amount}: Pick<Payment, 'bill' | 'amount'>) {
  const due = billsOf(order)[bill]?.due ?? 0;
  if (amount > due) throw new Refusal('more_than_due', {due});
  return due;
}

/** `payments` are all of the order's, since points leave the balance only with the sale. */
export function requireTakeable(
  books: Reader,
  {orderId, memberId}: {orderId: string; memberId: string | null},
  payments: Payment[],
) {
  const taken = new Set(books.get('order', orderId)?.payments.map(payment => payment.id));
  const fresh = payments.filter(({id}) => !taken.has(id));
  if (fresh.some(({tender}) => tender === 'qris_dynamic')) throw new Refusal('qris_unconfirmed');
  // Points that were taken earlier stand, even if the member has spent them since.
  if (pointsRedeemed(fresh) === 0) return;
  if (!memberId) throw new Refusal('points_need_member');
  const balance = resolveMember(books, memberId)?.points ?? 0;
  if (pointsRedeemed(payments) > balance) throw new Refusal('points_over_balance', {balance});
}

import type {Occasion} from '../flags/raiseFlag';
import {mustGet, outletTopic, type Books} from '../operations/books';
import {Refusal} from '../operations/refusal';
import {saveOrder} from '../orders/lifecycle';
import {requireOpenShift} from '../shifts/drawer';
import {businessDay, MINUTE_MS} from '../time';
import {billsOf} from './bills';
import {requireDue, requirePayableOrder} from './guards';
import {attachPayment, releaseOrder} from './orderPayments';
import {enterPayment, flagDueBack} from './postPayment';
import type {DynamicQris, Payment} from './records';

export const QRIS_LIFE_MS = 15 * MINUTE_MS;
export const PAYMENT_STATUS = 'payment:status';

export type QrisAsk = Pick<
  DynamicQris,
  'id' | 'outletId' | 'orderId' | 'bill' | 'shiftId' | 'deviceId' | 'by' | 'amount'
>;

/** What the server does about a code is done in the name of whoever asked for it. */
export function occasionOf(books: Books, code: DynamicQris, at: number) {
  const {id, outletId, deviceId, by: authorId} = code;
  const day = businessDay(at, mustGet(books, 'outlet', outletId));
  return {id, outletId, deviceId, authorId, at, day};
}

function saveCode(books: Books, code: DynamicQris): void {
  const {id, orderId, status} = code;
  books.put('dynamicQris', code);
  books.announce({
    topic: outletTopic(code.outletId),
    event: PAYMENT_STATUS,
    payload: {id, orderId, status},
  });
}

/** Refuses a code that may not be made. Returns the one that already answers this ask, if any. */
export function checkQrisAsk(books: Books, ask: QrisAsk): DynamicQris | undefined {
  const repeated = books.get('dynamicQris', ask.id);
  if (repeated && repeated.orderId !== ask.orderId) throw new Refusal('malformed', {field: 'id'});
  if (repeated) return repeated;
  const order = requirePayableOrder(books, ask, ask.orderId);
  if (requireOpenShift(books, ask.shiftId).outletId !== ask.outletId)
    throw new Refusal('other_outlet', {kind: 'shift'});
  const live = books.children('dynamicQris', order.id).find(code => code.bill === ask.bill);
  if (live && live.amount !== ask.amount) throw new Refusal('qris_code_live');
  requireDue(order, ask);
  return live;
}

/** Stores a new code, and locks its order while it is live. */
export function openQris(books: Books, code: DynamicQris): void {
  const order = mustGet(books, 'order', code.orderId);
  saveOrder(books, code, {...order, lockedBy: code.deviceId});
  saveCode(books, code);
}

/** Ends a live code unpaid. */
export function endQris(
  books: Books,
  op: Occasion,
  code: DynamicQris,
  status: 'expired' | 'cancelled' | 'failed',
): void {
  if (code.status !== 'pending') return;
  saveCode(books, {...code, status});
  const order = books.get('order', code.orderId);
  if (order?.outcome === null) releaseOrder(books, op, order);
}

/**
 * Records the money that an acquirer confirmed, once, however late. It goes on the bill while the
 * bill has room for it, and is otherwise due back.
 */
export function confirmQris(
  books: Books,
  code: DynamicQris,
  {at, ...confirmation}: Pick<Payment, 'id' | 'providerRef'> & {at: number},
): void {
  if (code.status === 'paid') return;
  const op = occasionOf(books, code, at);
  const {orderId, shiftId, amount, bill} = code;
  const payment: Payment = {...confirmation, shiftId, tender: 'qris_dynamic', amount, bill};
  saveCode(books, {...code, status: 'paid'});
  enterPayment(books, op, orderId, {...payment, fate: 'loose'});

  // A newer code for the same bill would now take the money twice.
  for (const other of books.children('dynamicQris', orderId)) {
    if (other.bill === bill) endQris(books, op, other, 'cancelled');
  }
  const order = books.get('order', orderId);
  const unpaid = order && amount <= (billsOf(order)[bill]?.due ?? 0);
  if (!(unpaid && attachPayment(books, op, order, payment))) flagDueBack(books, op, payment.id);
}

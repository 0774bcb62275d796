import * as z from 'zod';
import {LOYALTY_ID} from '../../members/records';
import {getAtOutlet, mustGet, type Books} from '../../operations/books';
import {defineOperation, type Operation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {fulfilmentOncePaid} from '../../orders/lifecycle';
import {afterMerges} from '../../orders/movingLines';
import {isBill} from '../../orders/records';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {requireOpenShift} from '../../shifts/drawer';
import {partyAt, seat} from '../../tables/seating';
import {dueOn} from '../bills';
import {requireDue, requirePayableOrder, requireTakeable} from '../guards';
import {attachPayment} from '../orderPayments';
import {flagPayment, postPayment} from '../postPayment';
import {MOST_PAYMENTS, paymentSchema, type Payment} from '../records';

// Leaves room for the cash and the rounding that settle the order.
const MOST_AHEAD_OF_SALE = MOST_PAYMENTS - 2;

/**
 * The guest has paid, so another till's merge or cancellation must not make them pay again. The
 * payment follows a merge, and reopens an order that was cancelled or not accepted.
 */
function orderToCarry(books: Books, op: Operation, orderId: string, payment: Payment) {
  const named = getAtOutlet(books, 'order', orderId, op.outletId);
  if (!named) return undefined;
  const order = afterMerges(books, named);
  // The sale would take the points from another member.
  if (payment.points && order.terms.memberId !== named.terms.memberId) return undefined;
  if (isBill(order) || order.outcome === 'paid' || payment.amount > dueOn(order)) return order;
  const party = order.tableIds[0] ? partyAt(books, op.outletId, order.tableIds[0]) : undefined;
  return {
    ...order,
    outcome: null,
    continuedIn: null,
    fulfilment: fulfilmentOncePaid(order),
    tableIds: party ? seat(books, op, party) : [],
  };
}

/** A payment toward a saved order. The one that settles it can travel inside the sale instead. */
export const takePayment = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({orderId: field.id, payment: paymentSchema}),
  countsAs: data => data.orderId,
  reads: ({data: {orderId, payment}}) => [
    keyOf('order', orderId),
    keyOf('payment', payment.id),
    keyOf('shift', payment.shiftId),
  ],
  guard(op, books) {
    const {orderId, payment} = op.data;
    const {tender, amount, points = 0} = payment;
    const order = requirePayableOrder(books, op, orderId);
    requireOpenShift(books, payment.shiftId);
    const due = requireDue(order, payment);
    requireTakeable(books, {orderId, memberId: order.terms.memberId}, [...order.payments, payment]);
    if (order.payments.length >= MOST_AHEAD_OF_SALE) throw new Refusal('too_many_payments');
    const wrongAmount =
      tender === 'points'
        ? amount !== points * (books.get('loyalty', LOYALTY_ID)?.redeemValue ?? 0)
        : tender === 'rounding' &&
          (amount !== due || amount >= mustGet(books, 'outlet', op.outletId).cashRounding);
    if (wrongAmount) throw new Refusal('malformed', {field: 'amount'});
  },
  effect(op, books) {
    const {orderId, payment} = op.data;
    if (!postPayment(books, op, orderId, {...payment, fate: 'loose'})) return;
    const order = orderToCarry(books, op, orderId, payment);
    // When the order is gone or paid, the shift's closing tells the owner, unless a sale names it.
    if (!attachPayment(books, op, order, payment) && order?.outcome === null)
      flagPayment(books, op, 'payment_over_total', payment, orderId);
  },
});

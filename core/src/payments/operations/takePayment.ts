import * as z from 'zod';
import {LOYALTY_ID} from '../../members/records';
import {getAtOutlet, mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {requireOpenShift} from '../../shifts/drawer';
import {requireDue, requirePayableOrder, requireTakeable} from '../guards';
import {attachPayment} from '../orderPayments';
import {flagPayment, postPayment} from '../postPayment';
import {MOST_PAYMENTS, paymentSchema} from '../records';

// Leaves room for the cash and the rounding that settle the order.
const MOST_AHEAD_OF_SALE = MOST_PAYMENTS - 2;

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
    const order = getAtOutlet(books, 'order', orderId, op.outletId);
    if (!postPayment(books, op, orderId, {...payment, fate: 'loose'})) return;
    // When the order is gone or paid, the shift's closing tells the owner, unless a sale names it.
    if (!attachPayment(books, op, order, payment) && order?.outcome === null)
      flagPayment(books, op, 'payment_over_total', payment, orderId);
  },
});

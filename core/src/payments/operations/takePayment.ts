import * as z from 'zod';
import {getAtOutlet, mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {priceOf, saveOrder} from '../../orders/lifecycle';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {changeShift, requireOpenShift} from '../../shifts/drawer';
import {postPayment} from '../postPayment';
import {paymentSchema} from '../records';
import {paidSoFar} from '../tendering';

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
  guard({data: {orderId, payment}, deviceId}, books) {
    const order = mustGet(books, 'order', orderId);
    requireOpenShift(books, payment.shiftId);
    if (order.outcome !== null) throw new Refusal('order_closed');
    if (order.lockedBy !== null && order.lockedBy !== deviceId)
      throw new Refusal('order_on_other_device');
    const due = priceOf(order).total - paidSoFar(order.payments);
    if (payment.amount > due) throw new Refusal('more_than_due', {due});
  },
  effect(op, books) {
    const {orderId, payment} = op.data;
    const order = getAtOutlet(books, 'order', orderId, op.outletId);
    if (!postPayment(books, op, orderId, payment)) return;
    changeShift(books, op, payment.shiftId, shift => ({
      loosePaymentIds: [...shift.loosePaymentIds, payment.id],
    }));
    if (order?.outcome === null) {
      const lockedBy = order.lockedBy ?? op.deviceId;
      saveOrder(books, op, {...order, payments: [...order.payments, payment], lockedBy});
    }
  },
});

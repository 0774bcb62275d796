import * as z from 'zod';
import {raiseFlag} from '../../flags/raiseFlag';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {requireOpenShift} from '../../shifts/drawer';
import {requirePayableOrder} from '../guards';
import {detachPayments} from '../orderPayments';
import {enterPayment, flagDueBack, flagPayment, settleLoosePayment} from '../postPayment';
import {MOST_PAYMENTS} from '../records';

/** Gives back payments of an order that was not finished, out of the current shift. */
export const handBackPayments = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({
    orderId: field.id,
    shiftId: field.id,
    /** The amounts are the recorded ones, so nothing can be handed back that was not taken. */
    paymentIds: z.array(field.id).min(1).max(MOST_PAYMENTS),
  }),
  countsAs: data => data.orderId,
  reads: ({data}) => [
    keyOf('order', data.orderId),
    ...data.paymentIds.map(id => keyOf('payment', id)),
  ],
  guard(op, books) {
    requirePayableOrder(books, op, op.data.orderId);
    requireOpenShift(books, op.data.shiftId);
  },
  effect(op, books) {
    const {orderId, shiftId, paymentIds} = op.data;
    for (const id of new Set(paymentIds)) {
      const entry = getAtOutlet(books, 'payment', id, op.outletId);
      if (!entry) {
        raiseFlag(books, op, 'payment_unknown', {paymentId: id, orderId});
      } else if (entry.tender === 'qris_dynamic' && entry.fate === 'loose') {
        flagDueBack(books, op, id);
      } else {
        const {tender, amount, bill} = entry;
        const back = {id: `${op.id}:${id}`, shiftId, tender, amount: -amount, bill};
        enterPayment(books, op, orderId, back);
        if (entry.fate === 'loose') settleLoosePayment(books, op, entry, 'handed_back');
        else flagPayment(books, op, 'payment_reused', entry, orderId);
      }
    }
    detachPayments(books, op, orderId, paymentIds);
  },
});

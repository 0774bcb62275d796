import * as z from 'zod';
import {getAtOutlet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {saveOrder} from '../../orders/lifecycle';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {requireOpenOrder} from '../guards';
import {splitSchema} from '../records';

/** Divides an order into bills, or with null makes it one bill again. No price changes. */
export const splitBills = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({orderId: field.id, split: splitSchema.nullable()}),
  countsAs: data => data.orderId,
  reads: ({data}) => [keyOf('order', data.orderId)],
  guard(op, books) {
    if (requireOpenOrder(books, op, op.data.orderId).lockedBy) throw new Refusal('order_locked');
  },
  effect(op, books) {
    const order = getAtOutlet(books, 'order', op.data.orderId, op.outletId);
    // The till that is taking payment keeps the bills that its guests were shown.
    if (order?.outcome === null && (order.lockedBy ?? op.deviceId) === op.deviceId)
      saveOrder(books, op, {...order, split: op.data.split});
  },
});

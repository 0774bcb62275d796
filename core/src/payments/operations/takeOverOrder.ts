import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {saveOrder} from '../../orders/lifecycle';
import * as field from '../../records/fields';
import {requireOpenOrder} from '../guards';

/** Makes this device the one that finishes an order. Tills ask online, to see all its payments. */
export const takeOverOrder = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({orderId: field.id}),
  countsAs: data => data.orderId,
  effect(op, books) {
    const order = requireOpenOrder(books, op, op.data.orderId);
    if (order.lockedBy) saveOrder(books, op, {...order, lockedBy: op.deviceId});
  },
});

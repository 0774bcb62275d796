import * as z from 'zod';
import {getAtOutlet, mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {LIMITS} from '../../records';
import * as field from '../../records/fields';
import {saveOrder} from '../lifecycle';
import {holderOf, isEditable, requireEditable} from '../movingLines';

export const cancelOrder = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema: z.object({
    orderId: field.id,
    /** The lines that the cashier saw. Any that another till added meanwhile stay open. */
    lineIds: z.array(field.id).max(LIMITS.orderLines).optional(),
  }),
  countsAs: data => data.orderId,
  guard: ({data}, books) => void requireEditable(mustGet(books, 'order', data.orderId)),
  effect(op, books) {
    const named = getAtOutlet(books, 'order', op.data.orderId, op.outletId);
    if (!named) return;
    const cancelled = new Set(op.data.lineIds ?? named.lines.map(line => line.id));
    for (const order of new Set([
      named,
      ...[...cancelled].map(lineId => holderOf(books, named.id, lineId)),
    ])) {
      if (!isEditable(order)) continue;
      const lines = order.lines.filter(line => !cancelled.has(line.id));
      saveOrder(
        books,
        op,
        lines.length > 0 ? {...order, lines, split: null} : {...order, outcome: 'void'},
      );
    }
  },
});

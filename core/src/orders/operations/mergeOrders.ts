import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import * as field from '../../records/fields';
import {currentOrder, mergeAll, requireEditable} from '../movingLines';

export const mergeOrders = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({targetId: field.id, sourceIds: z.array(field.id).min(1).max(100)}),
  countsAs: data => data.targetId,
  effect(op, books) {
    const current = (id: string) => {
      const order = currentOrder(books, op.outletId, id);
      if (!order) throw new Refusal('not_found', {kind: 'order'});
      return order;
    };
    const target = requireEditable(current(op.data.targetId));
    const sources = new Set(op.data.sourceIds.map(current));
    sources.delete(target);
    mergeAll(books, op, target.id, [...sources]);
  },
});

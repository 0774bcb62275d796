import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import * as field from '../../records/fields';
import {entryFor, formLines, levelKeys, requireKnownItems} from '../forms';
import {postMovement} from '../ledger';

export const recordPurchase = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['stock'],
  schema: z.object({
    note: field.note.default(''),
    /** A line without a cost leaves the average cost as it is. */
    lines: formLines({qtyMilli: field.quantity, unitCost: field.rupiah.nullable().default(null)}),
  }),
  reads: ({outletId, data}) => levelKeys(outletId, data.lines),
  guard: requireKnownItems,
  effect(op, books) {
    op.data.lines.forEach((line, index) =>
      postMovement(books, {
        ...entryFor(op, line, index),
        type: 'purchase',
        qtyMilli: line.qtyMilli,
        unitCost: line.unitCost,
        reason: op.data.note,
      }),
    );
  },
});

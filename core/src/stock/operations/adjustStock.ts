import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import * as field from '../../records/fields';
import {adjustedQuantity, entryFor, formLines, levelKeys, requireKnownItems} from '../forms';
import {postMovement, unitCostOf} from '../ledger';

export const adjustStock = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['stock'],
  schema: z.object({lines: formLines({qtyMilli: adjustedQuantity, reason: field.name})}),
  reads: ({outletId, data}) => levelKeys(outletId, data.lines),
  guard: requireKnownItems,
  effect(op, books) {
    op.data.lines.forEach((line, index) => {
      const entry = entryFor(op, line, index);
      postMovement(books, {
        ...entry,
        type: 'adjust',
        qtyMilli: line.qtyMilli,
        unitCost: unitCostOf(books, entry),
        reason: line.reason,
      });
    });
  },
});

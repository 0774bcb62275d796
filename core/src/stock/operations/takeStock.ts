import * as z from 'zod';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import * as field from '../../records/fields';
import {businessDay} from '../../time';
import {countedQuantity, entryFor, formLines, levelKeys, requireKnownItems} from '../forms';
import {postCount, unitCostOf} from '../ledger';

export const takeStock = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['stock'],
  schema: z.object({
    note: field.note.default(''),
    lines: formLines({
      countedMilli: countedQuantity,
      /** A long count runs beside sales, so each line says when its shelf was counted. */
      countedAt: field.instant.optional(),
    }).refine(
      lines => new Set(lines.map(line => line.variantId)).size === lines.length,
      'must count each variant once',
    ),
  }),
  reads: ({outletId, data}) => levelKeys(outletId, data.lines),
  guard: requireKnownItems,
  effect(op, books) {
    const outlet = mustGet(books, 'outlet', op.outletId);
    op.data.lines.forEach(({countedMilli, countedAt = op.at, ...item}, index) => {
      const entry = entryFor(op, item, index);
      postCount(books, {
        ...entry,
        ...(countedAt < op.at && {at: countedAt, day: businessDay(countedAt, outlet)}),
        countedMilli,
        unitCost: unitCostOf(books, entry),
        reason: op.data.note,
      });
    });
  },
});

import * as z from 'zod';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {businessDay} from '../../time';
import {entryFor, formLines, levelKeys, requireKnownItems} from '../forms';
import {postMovement, unitCostOf} from '../ledger';

/** Made at the sending outlet. Each line is two movements that share the operation's id. */
export const transferStock = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['stock'],
  schema: z.object({
    toOutletId: field.id,
    note: field.note.default(''),
    lines: formLines({qtyMilli: field.quantity}),
  }),
  reads: ({outletId, data: {toOutletId, lines}}) => [
    keyOf('outlet', toOutletId),
    ...levelKeys(outletId, lines),
    ...levelKeys(toOutletId, lines),
  ],
  guard(op, books) {
    requireKnownItems(op, books);
    if (!mustGet(books, 'outlet', op.data.toOutletId).active)
      throw new Refusal('transfer_to_closed');
  },
  effect(op, books) {
    const destination = mustGet(books, 'outlet', op.data.toOutletId);
    if (destination.id === op.outletId) throw new Refusal('transfer_to_itself');
    const dayThere = businessDay(op.at, destination);
    op.data.lines.forEach((line, index) => {
      const entry = entryFor(op, line, index);
      const carried = {...entry, unitCost: unitCostOf(books, entry), reason: op.data.note};
      postMovement(books, {
        ...carried,
        type: 'transfer_out',
        qtyMilli: -line.qtyMilli,
        otherOutletId: destination.id,
      });
      postMovement(books, {
        ...carried,
        id: `${entry.id}:in`,
        outletId: destination.id,
        day: dayThere,
        type: 'transfer_in',
        qtyMilli: line.qtyMilli,
        otherOutletId: op.outletId,
      });
    });
  },
});

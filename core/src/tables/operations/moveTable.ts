import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {saveOrder} from '../../orders/lifecycle';
import * as field from '../../records/fields';
import {billsAt, requireFreeTable, requireParty, vacate} from '../seating';

/** The whole party moves, so the tables joined into its table are freed as well. */
export const moveTable = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({tableId: field.id, toTableId: field.id}),
  effect(op, books) {
    const party = requireParty(books, op.outletId, op.data.tableId);
    const [{seatedAt, label}] = party;
    if (seatedAt === null) throw new Refusal('table_free', {label});
    const to = requireFreeTable(books, op.outletId, op.data.toTableId);
    for (const order of billsAt(books, party)) saveOrder(books, op, {...order, tableIds: [to.id]});
    vacate(books, party);
    books.put('table', {...to, seatedAt});
  },
});

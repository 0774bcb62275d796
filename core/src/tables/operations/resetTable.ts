import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {saveOrder} from '../../orders/lifecycle';
import * as field from '../../records/fields';
import {billsAt, requireParty, vacate} from '../seating';

export const resetTable = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({tableId: field.id}),
  effect(op, books) {
    const party = requireParty(books, op.outletId, op.data.tableId);
    for (const order of billsAt(books, party)) {
      if (order.lines.length > 0) throw new Refusal('table_unpaid', {label: party[0].label});
      saveOrder(books, op, {...order, outcome: 'void'});
    }
    vacate(books, party);
  },
});

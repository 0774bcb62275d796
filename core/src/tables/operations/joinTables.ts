import * as z from 'zod';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {saveOrder} from '../../orders/lifecycle';
import {mergeAll, requireEditable} from '../../orders/movingLines';
import * as field from '../../records/fields';
import {billsAt, requireParty} from '../seating';

export const joinTables = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({tableId: field.id, intoTableId: field.id}),
  effect(op, books) {
    const joining = requireParty(books, op.outletId, op.data.tableId);
    const hosts = requireParty(books, op.outletId, op.data.intoTableId);
    const [main] = hosts;
    if (joining[0].id === main.id) return;

    const [target, ...others] = [...billsAt(books, hosts), ...billsAt(books, joining)].map(
      requireEditable,
    );
    if (target) {
      mergeAll(books, op, target.id, others);
      const tableIds = [...hosts, ...joining].map(table => table.id);
      saveOrder(books, op, {...mustGet(books, 'order', target.id), tableIds});
    }
    const seatedAt = Math.min(main.seatedAt ?? op.at, joining[0].seatedAt ?? op.at);
    books.put('table', {...main, seatedAt});
    for (const table of joining) books.put('table', {...table, seatedAt, joinedInto: main.id});
  },
});

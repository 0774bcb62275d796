import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {derivedId, LIMITS} from '../../records';
import * as field from '../../records/fields';
import {requireFreeTable, seat} from '../../tables/seating';
import {saveOrder} from '../lifecycle';
import {currentOrder, handOver, requireEditable, successorOf} from '../movingLines';
import type {OrderLine} from '../terms';

/** Moves lines, or parts of their quantities, to a new order. That order takes the operation's id. */
export const splitOrder = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['sell'],
  schema: z.object({
    orderId: field.id,
    lines: z
      .array(z.object({id: field.id, qtyMilli: field.quantity}))
      .min(1)
      .max(LIMITS.orderLines),
    /** A free table for the new order. Without one it stays where it is. */
    tableId: field.id.nullable().default(null),
  }),
  countsAs: data => data.orderId,
  effect(op, books) {
    const named = currentOrder(books, op.outletId, op.data.orderId);
    if (!named) throw new Refusal('not_found', {kind: 'order'});
    const order = requireEditable(named);

    const staying = new Map(order.lines.map(line => [line.id, line]));
    const offshoots = {...order.offshoots};
    const leaving: OrderLine[] = [];
    for (const [id, qtyMilli] of new Map(op.data.lines.map(line => [line.id, line.qtyMilli]))) {
      const line = staying.get(id);
      if (!line || qtyMilli > line.qtyMilli) throw new Refusal('order_changed');
      if (qtyMilli === line.qtyMilli) {
        staying.delete(id);
        leaving.push(line);
      } else {
        const origin = {orderId: order.id, partOf: id};
        const offshoot = {...line, id: derivedId(op.id, id), qtyMilli, origin};
        staying.set(id, {...line, qtyMilli: line.qtyMilli - qtyMilli});
        offshoots[id] = [...(offshoots[id] ?? []), offshoot.id];
        leaving.push(offshoot);
      }
    }
    if (staying.size === 0) throw new Refusal('nothing_would_stay');

    const {tableId} = op.data;
    const tableIds = tableId
      ? seat(books, op, [requireFreeTable(books, op.outletId, tableId)])
      : order.tableIds;
    const fresh = successorOf(op, order, op.id);
    const other = {...fresh, tableIds, terms: {...fresh.terms, memberId: null, promotion: null}};
    saveOrder(books, op, {
      ...handOver(books, op, leaving, order, other),
      lines: [...staying.values()],
      offshoots,
      split: null,
    });
  },
});

import * as z from 'zod';
import {getAtOutlet, mustGet, type Books} from '../../operations/books';
import {defineOperation, type Operation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {saveOrder} from '../../orders/lifecycle';
import {mergeInto, nextOrderFor} from '../../orders/movingLines';
import type {Fulfilment, Order} from '../../orders/records';
import * as field from '../../records/fields';

const STEPS = ['accepted', 'rejected', 'ready', 'completed'] as const;
export type SellerStep = (typeof STEPS)[number];

const NEXT_STEPS: Record<Fulfilment, readonly SellerStep[]> = {
  pending_accept: ['accepted', 'rejected'],
  accepted: ['ready', 'completed'],
  ready: ['completed'],
  completed: [],
  rejected: [],
};

export const nextStepsOf = ({fulfilment, outcome}: Order) =>
  fulfilment && outcome !== 'void' ? NEXT_STEPS[fulfilment] : [];

/** The guest's own order stays as the ticket, so that guests at one table see only their own lines. */
function joinTableBill(books: Books, op: Operation, order: Order) {
  const bill = nextOrderFor(books, op, order, order.lines.length);
  const memberId = bill.terms.memberId ?? order.terms.memberId;
  mergeInto(books, op, order, {...bill, terms: {...bill.terms, memberId}});
}

/** A seller's step on a guest's order. One that another device has overtaken changes nothing. */
export const advanceOrder = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['seller'],
  schema: z.object({orderId: field.id, to: z.enum(STEPS)}),
  countsAs: data => data.orderId,
  guard({data}, books) {
    if (!nextStepsOf(mustGet(books, 'order', data.orderId)).includes(data.to))
      throw new Refusal('order_changed');
  },
  effect(op, books) {
    const {orderId, to} = op.data;
    const order = getAtOutlet(books, 'order', orderId, op.outletId);
    if (!order || !nextStepsOf(order).includes(to)) return;
    const advanced: Order = {
      ...order,
      fulfilment: to,
      outcome: to === 'rejected' ? 'void' : order.outcome,
    };
    if (to === 'accepted' && order.tableIds.length > 0) joinTableBill(books, op, advanced);
    else saveOrder(books, op, advanced);
  },
});

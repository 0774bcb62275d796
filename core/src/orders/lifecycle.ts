import {priceOrder} from '../money';
import {getAtOutlet, outletTopic, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import type {Order} from './records';
import type {OrderLine, Terms} from './terms';

type Moment = Pick<Operation, 'at' | 'day'>;

export const priceOf = (order: {terms: Terms; lines: readonly OrderLine[]}) =>
  priceOrder({...order.terms, lines: order.lines});

export function blankOrder(
  op: {outletId: string; at: number; authorId: string | null},
  id: string,
  terms: Terms,
): Order {
  return {
    id,
    outletId: op.outletId,
    source: 'pos',
    tableIds: [],
    terms,
    lines: [],
    trail: {},
    offshoots: {},
    payments: [],
    split: null,
    lockedBy: null,
    fulfilment: null,
    outcome: null,
    saleId: null,
    continuedIn: null,
    createdAt: op.at,
    createdBy: op.authorId,
    updatedAt: op.at,
    closedOn: null,
  };
}

export const guestTopic = (orderId: string) => `order:${orderId}`;

/** Whether a seller still has something to do with it. */
export const isBeingServed = ({fulfilment}: Order) =>
  fulfilment === 'pending_accept' || fulfilment === 'accepted' || fulfilment === 'ready';

/** A guest's order that someone paid toward was plainly accepted, whatever another device said. */
export const fulfilmentOncePaid = ({fulfilment}: Order) =>
  fulfilment === 'pending_accept' || fulfilment === 'rejected' ? 'accepted' : fulfilment;

/** Payment and fulfilment are tracked apart; this is the one word for both. */
export function orderStatus({fulfilment, outcome}: Order) {
  if (outcome === 'void' && fulfilment !== 'rejected') return 'void';
  return fulfilment ?? outcome ?? 'open';
}
export type OrderStatus = ReturnType<typeof orderStatus>;

/** Every change to an order goes through here, which files it once it needs no more attention. */
export function saveOrder(books: Books, {at, day}: Moment, order: Order): void {
  const done = order.outcome === 'void' || (order.outcome !== null && !isBeingServed(order));
  const before = getAtOutlet(books, 'order', order.id, order.outletId);
  books.put('order', {...order, updatedAt: at, closedOn: done ? (order.closedOn ?? day) : null});
  if (order.fulfilment === null) return;

  const payload = {orderId: order.id, status: orderStatus(order)};
  if (!before) books.announce({topic: outletTopic(order.outletId), event: 'order:new', payload});
  else if (before.fulfilment !== order.fulfilment || before.outcome !== order.outcome) {
    for (const topic of [outletTopic(order.outletId), guestTopic(order.id)]) {
      books.announce({topic, event: 'order:status', payload});
    }
  }
}

import {priceOrder} from '../money';
import type {Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import type {Order} from './records';
import type {OrderLine, Terms} from './terms';

type Moment = Pick<Operation, 'at' | 'day'>;

export const priceOf = (order: {terms: Terms; lines: readonly OrderLine[]}) =>
  priceOrder({...order.terms, lines: order.lines});

export function blankOrder(
  op: Pick<Operation, 'outletId' | 'at' | 'authorId'>,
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

/** Every change to an order goes through here, which files it once it needs no more attention. */
export function saveOrder(books: Books, {at, day}: Moment, order: Order): void {
  const closedOn = order.outcome === null ? null : (order.closedOn ?? day);
  books.put('order', {...order, updatedAt: at, closedOn});
}

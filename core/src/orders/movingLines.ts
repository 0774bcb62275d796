import {getAtOutlet, mustGet, type Books, type Reader} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {Refusal} from '../operations/refusal';
import {derivedId, LIMITS} from '../records';
import {billsAt, partyAt, seat} from '../tables/seating';
import {blankOrder, saveOrder} from './lifecycle';
import {isBill, type Order} from './records';
import type {OrderLine} from './terms';

export const isEditable = (order: Order) => isBill(order) && order.lockedBy === null;

export function requireEditable(order: Order): Order {
  if (!isBill(order)) throw new Refusal('order_closed');
  if (order.lockedBy !== null) throw new Refusal('order_locked');
  return order;
}

/** The orders that a line has been on since `orderId`. The last is where it is, or where it ended. */
export function pathOf(books: Reader, orderId: string, lineId: string): [...Order[], Order] {
  const order = mustGet(books, 'order', orderId);
  const step = order.trail[lineId];
  return step && 'orderId' in step ? [order, ...pathOf(books, step.orderId, lineId)] : [order];
}

export const holderOf = (books: Reader, orderId: string, lineId: string) =>
  pathOf(books, orderId, lineId).reduce((_earlier, later) => later);

/** The order that stands for this one today, after any merges. */
export function afterMerges(books: Reader, order: Order): Order {
  const next =
    order.outcome === 'merged' && order.continuedIn
      ? books.get('order', order.continuedIn)
      : undefined;
  return next ? afterMerges(books, next) : order;
}

/** Like `afterMerges`, from an id that an operation names. */
export function currentOrder(books: Reader, outletId: string, orderId: string): Order | undefined {
  const order = getAtOutlet(books, 'order', orderId, outletId);
  return order && afterMerges(books, order);
}

/** A new order for lines that leave `order`. A voucher stays behind, so that it is used once. */
export function successorOf(op: Operation, order: Order, id: string): Order {
  return {...blankOrder(op, id, {...order.terms, voucher: null}), source: order.source};
}

/**
 * Where `count` lines go that cannot be on `order`: the order that it continued in, else an open one
 * at its table, else a new one there. The table is taken again if it had been reset.
 */
export function nextOrderFor(books: Books, op: Operation, order: Order, count: number): Order {
  const fits = (other: Order) =>
    other.id !== order.id && isEditable(other) && other.lines.length + count <= LIMITS.orderLines;
  let last = order;
  while (last.outcome !== null && last.continuedIn) {
    const next = books.get('order', last.continuedIn);
    if (!next) break;
    if (fits(next)) return next;
    last = next;
  }
  const party = last.tableIds[0] ? partyAt(books, op.outletId, last.tableIds[0]) : undefined;
  const tableIds = party ? seat(books, op, party) : [];
  return (
    (party && billsAt(books, party).find(fits)) ?? {
      ...successorOf(op, last, derivedId(op.id, order.id)),
      tableIds,
    }
  );
}

/** Puts `lines` on `to`, and returns `from` with a trail to them, for the caller to save. */
export function handOver(
  books: Books,
  op: Operation,
  lines: OrderLine[],
  from: Order,
  to: Order,
): Order {
  const arriving = new Set(lines.map(line => line.id));
  const trail = Object.fromEntries(
    Object.entries(to.trail).filter(([lineId]) => !arriving.has(lineId)),
  );
  const moved = lines.map(line => ({...line, origin: line.origin ?? {orderId: from.id}}));
  saveOrder(books, op, {...to, trail, lines: [...to.lines, ...moved], split: null});
  return {
    ...from,
    trail: {...from.trail, ...Object.fromEntries(lines.map(line => [line.id, {orderId: to.id}]))},
  };
}

/** Ends `source`, whose lines go to `target`. That is not a void. */
export function mergeInto(books: Books, op: Operation, source: Order, target: Order): void {
  const left = handOver(books, op, source.lines, source, target);
  saveOrder(books, op, {...left, outcome: 'merged', continuedIn: target.id});
}

/** Merges orders at a cashier's request. None may have begun to be paid. */
export function mergeAll(books: Books, op: Operation, targetId: string, sources: Order[]): void {
  for (const source of sources) {
    const target = requireEditable(mustGet(books, 'order', targetId));
    if (target.lines.length + source.lines.length > LIMITS.orderLines)
      throw new Refusal('too_many_lines', {limit: LIMITS.orderLines});
    mergeInto(books, op, requireEditable(source), target);
  }
}

const KEPT_FROM_TARGET = ['memberId', 'priceLevelId', 'promotion', 'voucher'] as const;

/** What the sources have that a merge drops, because the target's terms are kept. */
export function droppedByMerge(target: Order, sources: readonly Order[]) {
  return KEPT_FROM_TARGET.filter(term =>
    sources.some(
      ({terms}) =>
        terms[term] !== null && JSON.stringify(terms[term]) !== JSON.stringify(target.terms[term]),
    ),
  );
}

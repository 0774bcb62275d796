import {raiseFlag} from '../flags/raiseFlag';
import {getAtOutlet, mustGet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {derivedId} from '../records';
import type {Sale} from '../sales/records';
import {saveOrder} from './lifecycle';
import {handOver, holderOf, nextOrderFor, pathOf} from './movingLines';
import type {Order} from './records';

interface Closing {
  books: Books;
  op: Operation;
  saleId: string;
  /** The orders from which the sale took lines. */
  touched: Set<string>;
  /** Other sales that already had some of its lines. */
  rivals: Set<string>;
}

/** Closes up to `qtyMilli` of a line wherever it now is, and returns how much it could not find. */
function closeLine(closing: Closing, orderId: string, lineId: string, qtyMilli: number): number {
  const {books, op, saleId} = closing;
  const path = pathOf(books, orderId, lineId);
  const order = holderOf(books, orderId, lineId);
  const step = order.trail[lineId];
  if (step && 'saleId' in step) {
    if (step.saleId !== saleId) closing.rivals.add(step.saleId);
    return 0;
  }

  const line = order.outcome === null ? order.lines.find(({id}) => id === lineId) : undefined;
  let missing = qtyMilli - (line?.qtyMilli ?? 0);
  // What another till added to the quantity is still to be paid.
  const rest =
    line && missing < 0 ? [{...line, id: derivedId(op.id, lineId), qtyMilli: -missing}] : [];
  const lines = line ? order.lines.flatMap(other => (other === line ? rest : other)) : order.lines;
  const offshoots = rest[0]
    ? {...order.offshoots, [lineId]: [...(order.offshoots[lineId] ?? []), rest[0].id]}
    : order.offshoots;
  books.put('order', {...order, lines, offshoots, trail: {...order.trail, [lineId]: {saleId}}});
  if (line) closing.touched.add(order.id);

  for (const earlier of path) {
    for (const offshootId of earlier.offshoots[lineId] ?? []) {
      if (missing > 0) missing = closeLine(closing, earlier.id, offshootId, missing);
    }
  }
  return Math.max(0, missing);
}

/** A guest's order that was paid was plainly accepted, whatever another device said. */
function paid(order: Order, sale: Sale): Order {
  const unserved = order.fulfilment === 'pending_accept' || order.fulfilment === 'rejected';
  return {
    ...order,
    outcome: 'paid',
    saleId: sale.id,
    payments: [],
    lockedBy: null,
    fulfilment: unserved ? 'accepted' : order.fulfilment,
  };
}

/**
 * A sale closes exactly the lines that it names, wherever they now are. Its order's other lines move
 * to an open order at the table. Returns false, and flags it, if another sale had one of the lines.
 */
export function closeSoldLines(books: Books, op: Operation, sale: Sale): boolean {
  const before = getAtOutlet(books, 'order', sale.orderId, op.outletId);
  if (!before) return true;
  const closing: Closing = {books, op, saleId: sale.id, touched: new Set(), rivals: new Set()};
  for (const line of sale.lines) closeLine(closing, sale.orderId, line.id, line.qtyMilli);

  const own = mustGet(books, 'order', sale.orderId);
  if (own.outcome === null) {
    const next = own.lines.length > 0 ? nextOrderFor(books, op, own, own.lines.length) : null;
    const left = next ? handOver(books, op, own.lines, own, next) : own;
    const lines = before.lines.filter(line => !own.lines.includes(line));
    saveOrder(books, op, {...paid(left, sale), lines, continuedIn: next?.id ?? null});
  } else if (own.outcome === 'void') saveOrder(books, op, paid(own, sale));

  for (const orderId of closing.touched) {
    const order = mustGet(books, 'order', orderId);
    if (order.outcome === null)
      saveOrder(books, op, order.lines.length > 0 ? {...order, split: null} : paid(order, sale));
  }

  const [otherSaleId] = closing.rivals;
  if (otherSaleId) raiseFlag(books, op, 'line_sold_twice', {saleId: sale.id, otherSaleId});
  return !otherSaleId;
}

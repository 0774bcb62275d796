import {raiseFlag} from '../flags/raiseFlag';
import {getAtOutlet, mustGet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {derivedId} from '../records';
import type {Sale} from '../sales/records';
import {fulfilmentOncePaid, saveOrder} from './lifecycle';
import {handOver, holderOf, nextOrderFor, pathOf} from './movingLines';
import type {Order} from './records';
import type {OrderLine} from './terms';

interface Closing {
  books: Books;
  op: Operation;
  saleId: string;
  /** The orders from which the sale took lines. */
  touched: Set<string>;
  /** Other sales that already had some of its lines. */
  rivals: Set<string>;
}

const withOffshoot = ({offshoots}: Order, lineId: string, offshootId: string) => ({
  ...offshoots,
  [lineId]: [...(offshoots[lineId] ?? []), offshootId],
});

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
    line && missing < 0
      ? [{...line, id: derivedId(op.id, lineId), qtyMilli: -missing, origin: undefined}]
      : [];
  const lines = line ? order.lines.flatMap(other => (other === line ? rest : other)) : order.lines;
  const offshoots = rest[0] ? withOffshoot(order, lineId, rest[0].id) : order.offshoots;
  books.put('order', {...order, lines, offshoots, trail: {...order.trail, [lineId]: {saleId}}});
  const cancelledWithIt = order.outcome === 'void' && order.lines.some(({id}) => id === lineId);
  if (line || cancelledWithIt) closing.touched.add(order.id);

  for (const earlier of path) {
    for (const offshootId of earlier.offshoots[lineId] ?? []) {
      if (missing > 0) missing = closeLine(closing, earlier.id, offshootId, missing);
    }
  }
  return Math.max(0, missing);
}

/** Closes a sold line, starting from the order that it began on if the sale's order never had it. */
function findAndClose(closing: Closing, own: Order | undefined, sold: OrderLine): void {
  const {books, op} = closing;
  const {id, qtyMilli, origin} = sold;
  const hasHad = ({lines, trail}: Order) => id in trail || lines.some(line => line.id === id);
  const first =
    origin && !(own && hasHad(own))
      ? getAtOutlet(books, 'order', origin.orderId, op.outletId)
      : undefined;
  const start = first ?? own;
  if (!start) return;
  if (!first || !origin?.partOf || hasHad(first)) {
    closeLine(closing, start.id, id, qtyMilli);
    return;
  }

  // The split was refused, so the quantity is still part of the line that it came from.
  const holder = holderOf(books, first.id, origin.partOf);
  const whole = holder.lines.find(line => line.id === origin.partOf);
  if (holder.outcome !== null || !whole || whole.qtyMilli <= qtyMilli) {
    closeLine(closing, first.id, origin.partOf, qtyMilli);
    return;
  }
  const lines = holder.lines.flatMap(line =>
    line === whole
      ? [
          {...whole, qtyMilli: whole.qtyMilli - qtyMilli},
          {...whole, id, qtyMilli},
        ]
      : line,
  );
  books.put('order', {...holder, lines, offshoots: withOffshoot(holder, whole.id, id)});
  closeLine(closing, holder.id, id, qtyMilli);
}

const paid = (order: Order, sale: Sale): Order => ({
  ...order,
  outcome: 'paid',
  saleId: sale.id,
  payments: [],
  lockedBy: null,
  fulfilment: fulfilmentOncePaid(order),
});

/** Ends the sale's own order, whose unsold lines move on. */
function closeOwnOrder(books: Books, op: Operation, sale: Sale, before: Order): void {
  const own = mustGet(books, 'order', before.id);
  if (own.outcome === null) {
    const next = own.lines.length > 0 ? nextOrderFor(books, op, own, own.lines.length) : null;
    const left = next ? handOver(books, op, own.lines, own, next) : own;
    const lines = before.lines.filter(line => !own.lines.includes(line));
    saveOrder(books, op, {...paid(left, sale), lines, continuedIn: next?.id ?? null});
  } else if (own.outcome === 'void') saveOrder(books, op, paid(own, sale));
}

/**
 * A sale closes exactly the lines that it names, wherever they now are. Its order's other lines move
 * to an open order at the table. Returns false, and flags it, if another sale had one of the lines.
 */
export function closeSoldLines(books: Books, op: Operation, sale: Sale): boolean {
  const before = getAtOutlet(books, 'order', sale.orderId, op.outletId);
  const closing: Closing = {books, op, saleId: sale.id, touched: new Set(), rivals: new Set()};
  for (const line of sale.lines) findAndClose(closing, before, line);
  if (before) closeOwnOrder(books, op, sale, before);

  for (const orderId of closing.touched) {
    const order = mustGet(books, 'order', orderId);
    if (order.outcome === null && order.lines.length > 0)
      saveOrder(books, op, {...order, split: null});
    else if (order.outcome !== 'paid') saveOrder(books, op, paid(order, sale));
  }

  const [otherSaleId] = closing.rivals;
  if (otherSaleId) raiseFlag(books, op, 'line_sold_twice', {saleId: sale.id, otherSaleId});
  return !otherSaleId;
}

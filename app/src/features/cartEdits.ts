import {
  LIMITS,
  priceOf,
  Refusal,
  type Intent,
  type Order,
  type OrderLine,
  type Terms,
} from '@pos/core';
import {newId} from '../utils/newId';
import type {Cart, Edits, LineChange} from './cart';

/** A cart and the order under it, which another till may change at any time. */
export interface Draft {
  cart: Cart;
  saved: Order | undefined;
  /** The terms of an order that has not been saved yet. */
  defaults: Terms;
}

/** Once payment has begun, the lines and prices stay as they are. */
export const isLocked = (order: Order | undefined) =>
  order !== undefined && (order.lockedBy !== null || order.payments.length > 0);

/** The typed lines that the order has never had. A restart can leave saved ones in the cart. */
export function unsavedLines({cart, saved}: Pick<Draft, 'cart' | 'saved'>): OrderLine[] {
  if (!saved) return cart.add;
  const savedIds = new Set(saved.lines.map(line => line.id));
  return cart.add.filter(({id}) => !savedIds.has(id) && !(id in saved.trail));
}

export function linesOf(draft: Draft): OrderLine[] {
  const {cart, saved} = draft;
  if (!saved) return cart.add;
  if (isLocked(saved)) return saved.lines;
  return saved.lines
    .filter(line => !cart.remove.includes(line.id))
    .map(line => (line.id in cart.change ? {...line, ...cart.change[line.id]} : line))
    .concat(unsavedLines(draft));
}

export const termsOf = ({cart, saved, defaults}: Draft): Terms =>
  saved && isLocked(saved) ? saved.terms : {...(saved?.terms ?? defaults), ...cart.terms};

/** Whether putting the cart aside would lose anything. */
export function hasUnsavedWork(draft: Draft): boolean {
  const {cart, saved} = draft;
  const changes = Object.keys({...cart.terms, ...cart.change}).length + cart.remove.length;
  return unsavedLines(draft).length > 0 || cart.contact !== null || (!!saved && changes > 0);
}

export function saveIntents(draft: Draft): Intent[] {
  const {cart, saved} = draft;
  if (isLocked(saved) || !hasUnsavedWork(draft)) return [];
  const data = {
    orderId: cart.orderId,
    terms: termsOf(draft),
    changedTerms: saved ? (Object.keys(cart.terms) as (keyof Terms)[]) : [],
    tableId: cart.tableId,
    contact: cart.contact ?? undefined,
    add: unsavedLines(draft),
    change: Object.entries(cart.change).map(([id, change]) => ({id, ...change})),
    remove: cart.remove,
  };
  return [{id: cart.editId, kind: 'order.edit', data}];
}

/** Refuses an edit, before any money is taken, that would leave an order that cannot be sold. */
export function checkEdits(draft: Draft, edits: Partial<Edits>): void {
  if (isLocked(draft.saved)) throw new Refusal('order_locked');
  const next = {...draft, cart: {...draft.cart, ...edits}};
  const lines = linesOf(next);
  if (lines.length > LIMITS.orderLines)
    throw new Refusal('too_many_lines', {limit: LIMITS.orderLines});
  const {subtotal, total} = priceOf({terms: termsOf(next), lines});
  const largest = Math.max(subtotal, total, ...lines.map(line => line.unitPrice));
  if (largest > LIMITS.rupiah || lines.some(line => line.qtyMilli > LIMITS.qtyMilli))
    throw new Refusal('order_too_large');
}

/** `apart` keeps it from joining a like line, as for a weighed piece. */
export function withLine(draft: Draft, line: OrderLine, apart = false): Partial<Edits> {
  const add = unsavedLines(draft);
  const like = add.find(
    ({variantId, unitPrice, note}) =>
      variantId === line.variantId && unitPrice === line.unitPrice && note === line.note,
  );
  if (!like || apart) return {add: [...add, line]};
  return {
    add: add.map(own => (own === like ? {...own, qtyMilli: own.qtyMilli + line.qtyMilli} : own)),
  };
}

/**
 * A quantity of 0 removes the line. More of a saved line becomes a new line, so that what two tills
 * add is all kept, and the kitchen hears of it.
 */
export function withChange(draft: Draft, id: string, change: LineChange): Partial<Edits> {
  const {cart} = draft;
  const line = linesOf(draft).find(own => own.id === id);
  if (!line) return {};
  const changed = {...line, ...change};
  const add = unsavedLines(draft);
  if (add.includes(line))
    return {add: add.map(own => (own === line ? changed : own)).filter(own => own.qtyMilli > 0)};
  if (changed.qtyMilli <= 0) return {remove: [...cart.remove, id]};

  const savedMilli = draft.saved?.lines.find(own => own.id === id)?.qtyMilli ?? 0;
  const extraMilli = changed.qtyMilli - savedMilli;
  const {qtyMilli: _, ...rest} = {...cart.change[id], ...change};
  const kept = extraMilli < 0 ? {...rest, qtyMilli: changed.qtyMilli} : rest;
  const extra = {...changed, id: newId(), qtyMilli: extraMilli, origin: undefined};
  return {
    change: {...cart.change, [id]: kept},
    ...(extraMilli > 0 && withLine(draft, extra)),
  };
}

/** A line for which `priceFor` gives null, such as a deleted product's, keeps its price. */
export function withLevel(
  draft: Draft,
  priceLevelId: string,
  priceFor: (line: OrderLine) => number | null,
): Partial<Edits> {
  const {cart, saved} = draft;
  const change = {...cart.change};
  for (const line of saved?.lines ?? [])
    change[line.id] = {...change[line.id], unitPrice: priceFor(line) ?? line.unitPrice};
  return {
    terms: {...cart.terms, priceLevelId},
    add: unsavedLines(draft).map(line => ({...line, unitPrice: priceFor(line) ?? line.unitPrice})),
    change,
  };
}

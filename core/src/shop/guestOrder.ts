import {ONE_UNIT, type PricedOrder} from '../money';
import type {Books, Reader} from '../operations/books';
import {Refusal} from '../operations/refusal';
import {blankOrder, orderStatus, priceOf, saveOrder, type OrderStatus} from '../orders/lifecycle';
import {afterMerges} from '../orders/movingLines';
import {lineTitle, newLine} from '../orders/newLine';
import type {Order} from '../orders/records';
import type {OrderLine, Terms} from '../orders/terms';
import {LIMITS} from '../records';
import {MINUTE_MS} from '../time';
import type {Checkout} from './checkout';
import {offerOf} from './storefront';

const ACCEPT_WITHIN_MS = 10 * MINUTE_MS;

export const isOverdue = (order: Order, now: number) =>
  order.fulfilment === 'pending_accept' && now - order.createdAt >= ACCEPT_WITHIN_MS;

/** What a guest and a seller call an order by. */
export const pickupNumber = (orderId: string) => orderId.slice(-4).toUpperCase();

interface Placing {
  outletId: string;
  tableId: string | null;
  terms: Terms;
  /** One for each of the checkout's items. */
  lineIds: string[];
  at: number;
  day: string;
}

function lineFor(
  books: Reader,
  item: Checkout['items'][number],
  id: string,
  {outletId, terms}: Placing,
): OrderLine {
  const product = books.get('product', item.productId);
  const variant = product?.variants.find(other => other.id === item.variantId);
  const offer =
    product &&
    offerOf(product, outletId, terms.priceLevelId)?.variants.find(
      other => other.id === item.variantId,
    );
  if (!product || !variant || !offer)
    throw new Refusal('item_unavailable', {variantId: item.variantId});
  const category = product.categoryId ? books.get('category', product.categoryId) : undefined;
  return {
    ...newLine(
      {product, variant, category},
      {id, qtyMilli: item.quantity * ONE_UNIT, unitPrice: offer.price},
    ),
    note: item.note,
  };
}

export function placeGuestOrder(books: Books, checkout: Checkout, placing: Placing): Order {
  const {outletId, tableId, lineIds, at, day} = placing;
  const {id, name, phone, address} = checkout;
  const [member] = phone ? books.children('member', phone) : [];
  const order: Order = {
    ...blankOrder({outletId, at, authorId: null}, id, {
      ...placing.terms,
      memberId: member?.id ?? null,
    }),
    source: tableId ? 'self' : 'web',
    tableIds: tableId ? [tableId] : [],
    lines: checkout.items.map((item, index) => lineFor(books, item, lineIds[index] ?? '', placing)),
    fulfilment: 'pending_accept',
  };
  if (priceOf(order).total > LIMITS.rupiah) throw new Refusal('too_large');
  saveOrder(books, placing, order);
  books.put('contact', {
    id,
    outletId,
    day,
    name,
    phone: phone ?? '',
    address: order.terms.type === 'delivery' ? address : '',
  });
  return order;
}

/** A guest's view of their own order. It is the same whether or not their number is a member's. */
export interface GuestOrder extends Pick<
  PricedOrder,
  'subtotal' | 'discount' | 'fees' | 'tax' | 'total'
> {
  id: string;
  status: OrderStatus;
  paid: boolean;
  lines: {title: string; qtyMilli: number; amount: number}[];
}

export function guestViewOf(books: Reader, order: Order): GuestOrder {
  const {subtotal, discount, fees, tax, total, lines} = priceOf(order);
  return {
    ...{subtotal, discount, fees, tax, total},
    id: order.id,
    status: orderStatus(order),
    paid: afterMerges(books, order).outcome === 'paid',
    lines: order.lines.map((line, index) => ({
      title: lineTitle(line),
      qtyMilli: line.qtyMilli,
      amount: lines[index]?.amount ?? 0,
    })),
  };
}

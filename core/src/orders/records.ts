import type * as z from 'zod';
import {normalizePhone} from '../members/phone';
import type {Payment, Split} from '../payments/records';
import {defineKind} from '../records/defineKind';
import type {contactFields, OrderLine, OrderSource, Terms} from './terms';

export type Fulfilment = 'pending_accept' | 'accepted' | 'ready' | 'completed' | 'rejected';

/** A saved order. One paid straight from the cart leaves only its sale. */
export interface Order {
  id: string;
  outletId: string;
  source: OrderSource;
  /** Its table, then the tables joined into that one. */
  tableIds: string[];
  terms: Terms;
  /** Unpaid while the order is open. Afterwards, the lines with which it ended. */
  lines: OrderLine[];
  /** Where lines that left went, so that an operation made before they left still finds them. */
  trail: Record<string, {orderId: string} | {saleId: string}>;
  /** The lines that were split off each line's quantity. */
  offshoots: Record<string, string[]>;
  /** Payments taken so far and not handed back. They lock the lines and terms. */
  payments: Payment[];
  split: Split | null;
  /** The device that finishes the order, set by its first payment or a live dynamic QRIS code. */
  lockedBy: string | null;
  /** Null for an order taken at a till. */
  fulfilment: Fulfilment | null;
  /** How it ended; null while it is open. */
  outcome: 'paid' | 'merged' | 'void' | null;
  saleId: string | null;
  /** The open order that takes whatever is still sent to this one after it ended. */
  continuedIn: string | null;
  createdAt: number;
  createdBy: string | null;
  updatedAt: number;
  /** The business day on which it needed no more attention. */
  closedOn: string | null;
}

/** `id` is the order's id. */
export interface Contact extends z.infer<typeof contactFields> {
  id: string;
  outletId: string;
  day: string;
}

/** Open, and a cashier's to work on. A guest's order is that only once it is accepted. */
export const isBill = (order: Order) =>
  order.outcome === null && order.fulfilment !== 'pending_accept';

export const orderKinds = {
  order: defineKind<Order>({
    reach: 'outlet',
    filedOn: order => order.closedOn,
    parent: order => (isBill(order) ? (order.tableIds[0] ?? null) : order.terms.memberId),
  }),
  contact: defineKind<Contact>({
    reach: 'outlet',
    filedOn: contact => contact.day,
    parent: contact => normalizePhone(contact.phone),
  }),
};

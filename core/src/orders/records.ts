import type * as z from 'zod';
import type {Payment, Split} from '../payments/records';
import {defineKind} from '../records/defineKind';
import type {contactFields, OrderLine, OrderSource, Terms} from './terms';

export type Fulfilment = 'pending_accept' | 'accepted' | 'ready' | 'completed' | 'rejected';

/** A saved order. One paid straight from the cart leaves only its sale. */
export interface Order {
  id: string;
  outletId: string;
  source: OrderSource;
  tableIds: string[];
  terms: Terms;
  /** The lines that are still unpaid. */
  lines: OrderLine[];
  /** Where lines that left went, so that an operation made before they left still finds them. */
  trail: Record<string, {orderId: string} | {saleId: string}>;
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

export const orderKinds = {
  order: defineKind<Order>({reach: 'outlet', filedOn: order => order.closedOn}),
  contact: defineKind<Contact>({reach: 'outlet', filedOn: contact => contact.day}),
};

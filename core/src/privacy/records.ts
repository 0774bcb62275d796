import * as z from 'zod';
import {phoneField} from '../members/phone';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

/** Tells every device which customer to forget. `id` is that of their request. */
export interface Erasure {
  id: string;
  at: number;
  /** The person, and their orders, sales and requests. */
  ids: string[];
  phoneMarks: string[];
}

/** `id` is an erased id or a phone mark. The server looks these up before it stores personal text. */
export interface Tombstone {
  id: string;
  erasureId: string;
  at: number;
}

export const erasureRequestFields = z.object({name: field.label, phone: phoneField});

/** Staff can add an address, to reach deliveries that were taken without a number. */
export const tillRequestFields = erasureRequestFields.extend({address: field.note.default('')});

/** A customer's wish to be erased, until staff confirm or dismiss it. */
export interface ErasureRequest extends z.infer<typeof tillRequestFields> {
  id: string;
  outletId: string;
  source: 'till' | 'web';
  at: number;
}

/** What a business holds under a request's phone number, for staff to check before they erase. */
export interface CustomerSummary {
  member: {name: string; points: number} | null;
  /** As given on orders. */
  names: string[];
  purchases: number;
  lastPurchaseOn: string | null;
  orders: number;
  openOrders: number;
}

export const privacyKinds = {
  erasure: defineKind<Erasure>({reach: 'business'}),
  tombstone: defineKind<Tombstone>({reach: 'server'}),
  erasureRequest: defineKind<ErasureRequest>({reach: 'server'}),
};

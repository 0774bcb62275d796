import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

export const MONEY_TENDERS = ['cash', 'card', 'transfer', 'qris_static', 'qris_dynamic'] as const;
/** Points and rounding settle a bill without being money, and are reported apart. */
export const TENDERS = [...MONEY_TENDERS, 'points', 'rounding'] as const;
export type Tender = (typeof TENDERS)[number];

export const paymentSchema = z
  .object({
    id: field.id,
    /** The shift that took it. */
    shiftId: field.id,
    tender: z.enum(TENDERS),
    /** Without the change. */
    amount: field.rupiah.min(1),
    /** The cash handed over. */
    tendered: field.rupiah.optional(),
    /** The points redeemed. */
    points: z.int().min(1).optional(),
    /** Which bill of a split order it pays, from 0. */
    bill: z.int().min(0).optional(),
    /** The acquirer's number for a dynamic QRIS payment. */
    providerRef: field.code.optional(),
  })
  .refine(
    ({tender, amount, tendered}) =>
      tendered === undefined || (tender === 'cash' && tendered >= amount),
    {
      path: ['tendered'],
      message: 'only cash is tendered, and never less than the amount',
    },
  )
  .refine(({tender, points}) => (tender === 'points') === (points !== undefined), {
    path: ['points'],
    message: 'is given for the points tender, and for no other',
  });
export type Payment = z.infer<typeof paymentSchema>;

/** An entry in a shift's ledger of tenders. What is paid back has a negative amount. */
export interface PaymentEntry extends Payment {
  outletId: string;
  orderId: string;
  at: number;
  day: string;
  by: string;
  /** What became of a payment that was taken ahead of its sale; `loose` until that is known. */
  fate?: 'loose' | 'sold' | 'handed_back' | 'due_back';
}

export const MOST_BILLS = 50;
export const MOST_PAYMENTS = 200;

const portion = z.object({lineId: field.id, qtyMilli: field.quantity});

/** How an order is divided into bills. */
export const splitSchema = z.discriminatedUnion('by', [
  z.object({by: z.literal('parts'), parts: z.int().min(2).max(MOST_BILLS)}),
  z.object({
    by: z.literal('line'),
    bills: z.array(z.array(portion).max(field.LIMITS.orderLines)).min(2).max(MOST_BILLS),
  }),
]);
export type Split = z.infer<typeof splitSchema>;

/** The code printed at an outlet's counter. `id` is the outlet's id. */
export interface StaticQris {
  id: string;
  payload: string;
  merchantName: string;
  city: string;
  nmid: string | null;
}

/** A code for one bill, made by the server. Only the server marks it paid. */
export interface DynamicQris {
  id: string;
  outletId: string;
  orderId: string;
  bill: number;
  /** The shift that asked for it, and that its money goes to. */
  shiftId: string;
  deviceId: string;
  by: string;
  amount: number;
  /** What the acquirer's statement lists it under. */
  reference: string;
  payload: string;
  standIn: boolean;
  status: 'pending' | 'paid' | 'expired' | 'cancelled' | 'failed';
  at: number;
  day: string;
  expiresAt: number;
}

/** The acquirer that a business chose. Its credentials are never in a record. */
export interface QrisAccount {
  id: string;
  acquirerId: string;
  acquirerName: string;
}
/** A business has at most one such record. */
export const QRIS_ACCOUNT_ID = '00000000-0000-0000-0000-000000000000';

export const paymentKinds = {
  payment: defineKind<PaymentEntry>({
    reach: 'outlet',
    filedOn: payment => payment.day,
    parent: payment => payment.shiftId,
  }),
  staticQris: defineKind<StaticQris>({reach: 'business'}),
  dynamicQris: defineKind<DynamicQris>({
    reach: 'outlet',
    filedOn: code => (code.status === 'pending' ? null : code.day),
    parent: code => (code.status === 'pending' ? code.orderId : null),
  }),
  qrisAccount: defineKind<QrisAccount>({reach: 'business'}),
};

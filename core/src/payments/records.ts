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
}

/** How an order is divided into bills. */
export type Split =
  {by: 'parts'; parts: number} | {by: 'line'; bills: {lineId: string; qtyMilli: number}[][]};

export const paymentKinds = {
  payment: defineKind<PaymentEntry>({
    reach: 'outlet',
    filedOn: payment => payment.day,
    parent: payment => payment.shiftId,
  }),
};

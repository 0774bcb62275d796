import * as z from 'zod';
import {HUNDRED_PERCENT} from '../money';

export const LIMITS = {
  pushOperations: 500,
  pushBytes: 5_000_000,
  orderLines: 1000,
  rupiah: 1_000_000_000_000,
  qtyMilli: 1_000_000_000,
  name: 200,
  note: 1000,
  historyDays: 35,
} as const;

// PostgreSQL cannot store NUL in text.
export const text = (max: number) =>
  z
    .string()
    .max(max)
    .refine(value => !value.includes('\0'), 'must not contain a NUL character');

export const id = z.guid().lowercase();
export const name = text(LIMITS.name).trim().min(1);
export const label = text(LIMITS.name).trim();
export const note = text(LIMITS.note);
export const code = text(64).trim().min(1);
export const rupiah = z.int().min(0).max(LIMITS.rupiah);
export const signedRupiah = z.int().min(-LIMITS.rupiah).max(LIMITS.rupiah);
export const quantity = z.int().min(1).max(LIMITS.qtyMilli);
export const basisPoints = z.int().min(0).max(HUNDRED_PERCENT);
/** Milliseconds since 1970, up to the year 9000. */
export const instant = z.int().min(0).max(221_845_392_000_000);
export const day = z.iso.date();

export const rate = z
  .object({kind: z.enum(['pct', 'fixed']), value: rupiah})
  .refine(({kind, value}) => kind === 'fixed' || value <= HUNDRED_PERCENT, {
    path: ['value'],
    message: 'must not be more than 100%',
  });

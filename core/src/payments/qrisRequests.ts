import * as z from 'zod';
import * as field from '../records/fields';

export const MOST_IMAGE_BYTES = 10_000_000;

export const qrisAskSchema = z.object({
  /** Repeating it gives the same code. */
  id: field.id,
  orderId: field.id,
  shiftId: field.id,
  bill: z.int().min(0).default(0),
  amount: field.rupiah.min(1),
});

// These travel in HTTP headers.
const identifier = z
  .string()
  .trim()
  .max(64)
  .regex(/^[!-~]*$/);

/** What an acquirer gives a merchant. */
export const qrisCredentialsSchema = z.object({
  acquirerId: field.code,
  merchantId: identifier.min(1),
  partnerId: identifier.min(1),
  /** Blank when it is the same as the partner id. */
  clientKey: identifier.default(''),
  clientSecret: field.text(500).trim().default(''),
  privateKey: field.text(10_000).trim().min(1),
  storeId: identifier.default(''),
  terminalId: identifier.default(''),
});
export type QrisCredentials = z.output<typeof qrisCredentialsSchema>;

export interface AcquirerChoice {
  id: string;
  name: string;
  needsSecret: boolean;
  /** Where the acquirer should send its notifications; null if it never does. */
  notifyUrl: string | null;
}

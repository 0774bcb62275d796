import {field, parseDecimalRupiah} from '@pos/core';
import * as z from 'zod';

export const snapAmount = (rupiah: number) => ({value: `${rupiah}.00`, currency: 'IDR'});

/** Whole rupiah, or null for any other currency or a fraction. */
const amount = z
  .object({value: z.coerce.string(), currency: z.string()})
  .transform(({value, currency}) => (currency === 'IDR' ? parseDecimalRupiah(value) : null));

const reference = field.text(64).nullish();

/** Every field that we read in any reply. */
export const replySchema = z.object({
  /** The HTTP status, the service and the case, as 3 + 2 + 2 digits. */
  responseCode: z.coerce.string().regex(/^\d{7}$/),
  accessToken: z.string().nullish(),
  expiresIn: z.coerce.number().catch(0),
  qrContent: z.string().nullish(),
  referenceNo: reference,
  originalPartnerReferenceNo: reference,
  latestTransactionStatus: z.string().nullish(),
  amount: amount.nullish().catch(null),
});
export type Reply = z.output<typeof replySchema>;

export const notificationSchema = z.object({
  originalReferenceNo: reference,
  originalPartnerReferenceNo: reference,
  amount: amount.optional(),
});

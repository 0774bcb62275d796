import * as z from 'zod';
import {ORDER_TYPES} from '../orders/terms';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

export const feeFields = z.object({
  name: field.name,
  ...field.rate.shape,
  orderTypes: z.array(z.enum(ORDER_TYPES)).min(1).max(ORDER_TYPES.length),
  hidden: z.boolean(),
});
export type Fee = z.infer<typeof feeFields> & {id: string};

export const promotionFields = z.object({
  name: field.name,
  ...field.rate.shape,
  minSpend: field.rupiah,
  /** Business days, both included. */
  startsOn: field.day,
  endsOn: field.day,
  /** Empty means every outlet. */
  outletIds: z.array(field.id).max(500),
  /** It applies only through a voucher code. */
  needsVoucher: z.boolean(),
  hidden: z.boolean(),
});
export type Promotion = z.infer<typeof promotionFields> & {id: string};

/** `id` is the code, in upper case. */
export interface Voucher {
  id: string;
  promotionId: string;
  batchId: string;
  /** The last business day on which it can be used. */
  expiresOn: string;
  /** The member to whom it was given. Whoever holds the code can use it. */
  memberId?: string;
  usedSaleId: string | null;
}

export const MOST_VOUCHERS_PER_BATCH = 1000;
/** As many as an order's terms can carry. */
export const MOST_FEES = 50;
export const CHARGED_FEES = 'charged';

export const offerKinds = {
  fee: defineKind<Fee>({reach: 'business', parent: fee => (fee.hidden ? null : CHARGED_FEES)}),
  promotion: defineKind<Promotion>({reach: 'business'}),
  voucher: defineKind<Voucher>({reach: 'business'}),
};

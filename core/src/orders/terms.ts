import * as z from 'zod';
import * as field from '../records/fields';

export const ORDER_TYPES = ['dine_in', 'takeaway', 'delivery'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];
export const ORDER_SOURCES = ['pos', 'web', 'self'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

/** A line copies all that a receipt or report needs, so later catalogue edits change nothing. */
export const lineSchema = z.object({
  id: field.id,
  productId: field.id,
  variantId: field.id,
  name: field.name,
  variantName: field.label,
  categoryId: field.id.nullable(),
  categoryName: field.label,
  qtyMilli: field.quantity,
  unitPrice: field.rupiah,
  note: field.note,
  tracked: z.boolean(),
  commissionRule: field.rate.nullable(),
  /**
   * Set once it has moved: the order that it began on, and the line whose quantity it was split
   * from. The server may have refused the move, and a sale must still find the line.
   */
  origin: z.object({orderId: field.id, partOf: field.id.optional()}).optional(),
});
export type OrderLine = z.infer<typeof lineSchema>;

const offerCopy = field.rate.safeExtend({id: field.id, name: field.name, minSpend: field.rupiah});

/** Everything but the lines that decides an order's price, copied as the till knew it. */
export const termsSchema = z.object({
  type: z.enum(ORDER_TYPES),
  priceLevelId: field.id,
  memberId: field.id.nullable(),
  promotion: offerCopy.nullable(),
  /** `id` is the voucher's promotion. */
  voucher: offerCopy.safeExtend({code: field.code.toUpperCase()}).nullable(),
  fees: z
    .array(
      field.rate.safeExtend({
        id: field.id,
        name: field.name,
        orderTypes: z.array(z.enum(ORDER_TYPES)).max(3),
      }),
    )
    .max(50),
  taxBps: field.basisPoints,
  taxLabel: field.label,
});
export type Terms = z.infer<typeof termsSchema>;

/** Who an order is for. It is kept apart from orders and sales so that it can be erased. */
export const contactFields = z.object({name: field.label, phone: field.label, address: field.note});

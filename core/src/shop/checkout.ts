import * as z from 'zod';
import {phoneField} from '../members/phone';
import {ORDER_TYPES} from '../orders/terms';
import * as field from '../records/fields';

export const GUEST_LIMITS = {lines: 100, quantity: 99, note: 200} as const;

export const guestDetailsSchema = z.object({
  type: z.enum(ORDER_TYPES),
  name: field.name,
  phone: phoneField.nullish(),
  address: field.note.trim().default(''),
});

export const hasAddressIfDelivered = ({type, address}: {type: string; address: string}) =>
  type !== 'delivery' || address !== '';

/** It names no price: the server prices the order. */
export const checkoutSchema = guestDetailsSchema
  .extend({
    /** Chosen by the guest's device, so that a repeat is the same order. It is also the key to its status. */
    id: field.id,
    tableCode: field.code.nullish(),
    items: z
      .array(
        z.object({
          productId: field.id,
          variantId: field.id,
          quantity: z.int().min(1).max(GUEST_LIMITS.quantity),
          note: field.text(GUEST_LIMITS.note).trim().default(''),
        }),
      )
      .min(1)
      .max(GUEST_LIMITS.lines),
  })
  .refine(hasAddressIfDelivered, {path: ['address'], message: 'is needed for a delivery'});
export type Checkout = z.output<typeof checkoutSchema>;
export type CheckoutRequest = z.input<typeof checkoutSchema>;

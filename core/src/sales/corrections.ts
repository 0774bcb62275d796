import type {Payment, Tender} from '../payments/records';

/** The tenders that a cashier keys in by hand, and so can get wrong. */
export const CORRECTABLE_TENDERS = ['cash', 'card', 'transfer', 'qris_static'] as const;

export const isCorrectable = (tender: Tender) => CORRECTABLE_TENDERS.some(its => its === tender);

/** It follows from the payment, so two tills correcting one payment reverse it once. */
export const reversalId = (paymentId: string) => `${paymentId}:corrected`;

/** A sale's payments without those that a correction cancelled. */
export function standingPayments(payments: readonly Payment[]): Payment[] {
  const ids = new Set(payments.map(payment => payment.id));
  return payments.filter(({id, amount}) => amount > 0 && !ids.has(reversalId(id)));
}

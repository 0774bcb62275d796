import {sum} from '../money';
import type {Payment} from './records';

// The next small note, and the two that cash machines give out.
const BANKNOTES = [5000, 50_000, 100_000];
/** More change than this is a slip of the finger or a scanned barcode. */
export const MOST_CHANGE = 1_000_000;

/** A payment as the cashier decides it. The till adds its id, shift and bill. */
export type Tendered = Pick<Payment, 'tender' | 'amount' | 'tendered' | 'points'>;

export const paidSoFar = (payments: readonly Tendered[]) =>
  sum(payments, payment => payment.amount);

export const changeGiven = (payments: readonly Tendered[]) =>
  sum(payments, ({amount, tendered = amount}) => tendered - amount);

export const pointsRedeemed = (payments: readonly Payment[]) =>
  sum(payments, payment => payment.points ?? 0);

/** The cash that settles `due` at an outlet that rounds down to `step`. */
export const cashDue = (due: number, step: number) => (step > 0 ? due - (due % step) : due);

/** What handing over `tendered` in cash pays. Only the payment that settles the bill is rounded. */
export function cashPayments(due: number, tendered: number, step: number): Tendered[] {
  const settling = cashDue(due, step);
  const payments: Tendered[] = [
    {tender: 'cash', amount: Math.min(settling, tendered), tendered},
    {tender: 'rounding', amount: tendered < settling ? 0 : due - settling},
  ];
  return payments.filter(payment => payment.amount > 0);
}

/** The next amounts above `due` that a guest is likely to hand over, smallest first. */
export function nextBanknotes(due: number): number[] {
  const amounts = BANKNOTES.map(note => Math.ceil(due / note) * note);
  return [...new Set(amounts)].filter(amount => amount > due);
}

/** Whole points, worth no more than is due. */
export const redeemablePoints = (balance: number, redeemValue: number, due: number) =>
  redeemValue > 0 ? Math.max(0, Math.min(balance, Math.floor(due / redeemValue))) : 0;

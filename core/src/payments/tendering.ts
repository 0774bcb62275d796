import {sum} from '../money';
import type {Payment} from './records';

export const paidSoFar = (payments: readonly Payment[]) => sum(payments, payment => payment.amount);

export const changeGiven = (payments: readonly Payment[]) =>
  sum(payments, ({amount, tendered = amount}) => tendered - amount);

/** What handing over `tendered` in cash pays of `due`. */
export const cashPayment = (due: number, tendered: number) =>
  ({tender: 'cash', amount: Math.min(due, tendered), tendered}) as const;

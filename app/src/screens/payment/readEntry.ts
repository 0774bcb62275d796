import {
  cashPayments,
  formatRupiah,
  MOST_CHANGE,
  parseRupiah,
  type Tender,
  type Tendered,
} from '@pos/core';
import {translate as t} from '../../i18n/useText';

export type ChosenTender = Exclude<Tender, 'rounding'>;

export interface EntryLimits {
  due: number;
  cashRounding: number;
  redeemValue: number;
  /** The most points that this bill can take. */
  points: number;
}

type Entry = {payments: Tendered[]; problem?: undefined} | {payments?: undefined; problem: string};

/**
 * What the typed figure would pay. A blank one pays all that it can, except in cash: that is the
 * tender on show when the form opens, so a stray second tap must not settle the bill.
 */
export function readEntry(tender: ChosenTender, typed: string, limits: EntryLimits): Entry {
  const {due, points} = limits;
  const blank = typed.trim() === '';
  const most = tender === 'points' ? points : due;
  if (blank && tender === 'cash') return {problem: t('payment.typeCash')};
  const figure = blank ? most : parseRupiah(typed);

  if (tender === 'points') {
    return figure === null || figure < 1 || figure > most
      ? {problem: t('payment.pointsRange', {points})}
      : {payments: [{tender, points: figure, amount: figure * limits.redeemValue}]};
  }
  if (figure === null) return {problem: t('invalid.money')};
  if (figure <= 0) return {problem: t('payment.aboveZero')};
  if (tender === 'cash') {
    return figure - due > MOST_CHANGE
      ? {problem: t('payment.tooMuchCash')}
      : {payments: cashPayments(due, figure, limits.cashRounding)};
  }
  return figure > due
    ? {problem: t('payment.onlyCashOver', {due: formatRupiah(due)})}
    : {payments: [{tender, amount: figure}]};
}

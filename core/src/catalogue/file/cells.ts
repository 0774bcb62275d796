import {HUNDRED_PERCENT, parsePercent, parseQuantity, parseRupiah} from '../../money';
import * as field from '../../records/fields';
import type {Product} from '../records';
import type {ProblemCode} from './wire';

/** A cell that cannot be read. It is returned, not thrown, since a file may have 100,000. */
export class Unreadable {
  constructor(readonly code: ProblemCode) {}
}

/** One line of text, less what keeps a spreadsheet from reading text as a number or a formula. */
export const cellText = (cell = '') =>
  cell
    .normalize()
    .replace(/[\t\n\u00A0]/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@]|\d+$)/, '');

export function readText(text: string, longest: number = field.LIMITS.name) {
  if (text.includes('\uFFFD')) return new Unreadable('not_utf8');
  return text.length > longest ? new Unreadable('too_long') : text;
}

export const readCode = (text: string) =>
  /^\d([.,]\d+)?E\+\d\d$/i.test(text) ? new Unreadable('rounded_code') : readText(text, 64);

export const isId = (text: string) => field.id.safeParse(text.toLowerCase()).success;
export const readId = (text: string) =>
  isId(text) ? text.toLowerCase() : new Unreadable('bad_id');

export function readFlag(text: string) {
  if (/^(y|yes|ya|true|benar|1)$/i.test(text)) return true;
  return /^(n|no|t|tidak|false|salah|0)$/i.test(text) ? false : new Unreadable('bad_flag');
}

const LONGEST_NUMBER = 40;

/** Reads `25000.00`, `Rp 25.000` and `Rp25.000,00`. Only a cost may have cents, which are rounded. */
export function readMoney(text: string, cents: 'round' | 'refuse' = 'refuse') {
  if (text.length > LONGEST_NUMBER) return new Unreadable('bad_money');
  const bare = text.replace(/^idr|[.,]-$/gi, '');
  const [, whole = bare, fraction = ''] =
    parseRupiah(bare) === null ? (/^(.+)[.,](\d+)$/.exec(bare) ?? []) : [];
  const amount = parseRupiah(whole);
  // `25.000.00` uses one mark for both jobs, which nobody means.
  const sameMark = fraction !== '' && /\d([.,]).*\1\d+$/.test(bare);
  if (amount === null || whole.startsWith('-') || sameMark) return new Unreadable('bad_money');
  if (cents === 'refuse' && /[1-9]/.test(fraction)) return new Unreadable('fraction_of_rupiah');
  const rounded = fraction >= '5' ? amount + 1 : amount;
  return rounded > field.LIMITS.rupiah ? new Unreadable('too_large') : rounded;
}

/** `1.200` is twelve hundred or one and a fifth, so it is read only with a known `decimalMark`. */
export function readQuantity(text: string, decimalMark: string | null) {
  if (text.length > LONGEST_NUMBER) return new Unreadable('bad_quantity');
  const signed = text
    .replace(/\s/g, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace('\u2212', '-');
  const mark = /^-?[1-9]\d{0,2}([.,])\d{3}$/.exec(signed)?.[1];
  if (mark && mark !== decimalMark) return new Unreadable('unclear_quantity');
  const groupMark = mark
    ? null
    : /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/.exec(signed)?.[1];
  const ungrouped = groupMark ? signed.replaceAll(groupMark, '') : signed;
  const qtyMilli = parseQuantity(ungrouped.replace(/([.,]\d{3})0+$/, '$1'));
  if (qtyMilli === null) return new Unreadable('bad_quantity');
  return Math.abs(qtyMilli) > field.LIMITS.qtyMilli ? new Unreadable('too_large') : qtyMilli;
}

/** `5%` of the line, or `2000` for each unit. */
export function readCommission(text: string): NonNullable<Product['commission']> | Unreadable {
  if (text.endsWith('%')) {
    const value = parsePercent(text);
    if (value !== null && value >= 0 && value <= HUNDRED_PERCENT) return {kind: 'pct', value};
  } else {
    const value = readMoney(text);
    if (typeof value === 'number') return {kind: 'fixed', value};
  }
  return new Unreadable('bad_commission');
}

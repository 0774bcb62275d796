import {expect, test} from 'vitest';
import {dayInReceiptNumber, findSaleEntries, receiptNumber, type SaleEntry} from '../src';

const OUTLET = '0190a1b2-0000-7000-8000-000000000abc';
const DEVICE = '0190a1b2-0000-7000-8000-00000f0f0f0f';

const entries = [22_000, 55_000, 22_000].map((total, index): SaleEntry => ({
  id: `sale ${index + 1}`,
  saleId: `sale ${index + 1}`,
  receiptNo: receiptNumber(OUTLET, DEVICE, '2027-01-06', index + 1),
  at: index,
  day: '2027-01-06',
  total,
  state: 'paid',
  conflict: false,
  items: [],
}));

test.each([
  ['', ['sale 3', 'sale 2', 'sale 1']],
  ['Rp 22.000', ['sale 3', 'sale 1']],
  ['55000', ['sale 2']],
  ['002', ['sale 2']],
  [` ${entries[0]?.receiptNo.toLowerCase()} `, ['sale 1']],
  ['99.000', []],
])('searching for "%s" finds %j', (typed, ids) => {
  expect(findSaleEntries(entries, typed).map(({id}) => id)).toEqual(ids);
});

test.each([
  [receiptNumber(OUTLET, DEVICE, '2026-12-31', 7), '2026-12-31'],
  ['270106-002', '2027-01-06'],
  ['270231-002', null],
  ['250000', null],
])('"%s" names the day %s', (typed, day) => {
  expect(dayInReceiptNumber(typed)).toBe(day);
});

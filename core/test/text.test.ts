import {expect, test} from 'vitest';
import {
  businessDay,
  formatDateTime,
  formatPercent,
  formatQuantity,
  formatRupiah,
  parsePercent,
  parseQuantity,
  parseRupiah,
} from '../src';

test.each(['50.000', '50,000', '50000', 'Rp 50.000', 'rp.50.000', ' 50 000 '])(
  'reads %j as fifty thousand',
  typed => {
    expect(parseRupiah(typed)).toBe(50_000);
  },
);

test.each(['50,5', '50.00', '1.000,000', '0.500', '', 'lima', '1e3', '9'.repeat(20)])(
  'refuses %j as money',
  typed => {
    expect(parseRupiah(typed)).toBeNull();
  },
);

test('reads quantities and percentages with either decimal mark', () => {
  expect(['1,5', '1.5', '0,285', ',5', '2', '1,2345', 'x', ''].map(parseQuantity)).toEqual([
    1500,
    1500,
    285,
    500,
    2000,
    null,
    null,
    null,
  ]);
  expect(['10', '12,5%', '0.25'].map(parsePercent)).toEqual([1000, 1250, 25]);
});

test('writes figures the Indonesian way', () => {
  expect([101_200, -5000, 0].map(formatRupiah)).toEqual(['Rp101.200', '-Rp5.000', 'Rp0']);
  expect([285, 1500, 2000, -3000].map(formatQuantity)).toEqual(['0,285', '1,5', '2', '-3']);
  expect(formatPercent(1250)).toBe('12,5%');
  expect(formatDateTime(Date.parse('2027-01-06T07:05Z'), 'WIB', 'id')).toBe('6 Jan 2027 14.05 WIB');
});

test("the business day follows the outlet's zone and cut-off", () => {
  expect(
    businessDay(Date.parse('2027-02-01T01:30+07:00'), {timeZone: 'WIB', dayCutoffMinutes: 240}),
  ).toBe('2027-01-31');
  expect(
    businessDay(Date.parse('2027-01-06T23:15+07:00'), {timeZone: 'WITA', dayCutoffMinutes: 0}),
  ).toBe('2027-01-07');
});

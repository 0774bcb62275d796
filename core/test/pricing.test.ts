import fc from 'fast-check';
import {expect, test} from 'vitest';
import {allocate, commissionOn, priceOrder, sum, type PriceableOrder} from '../src';
import cases from './fixtures/pricing.json';

test.each(cases)('prices $name', ({order, expect: expected}) => {
  expect(priceOrder(order as PriceableOrder)).toMatchObject(expected);
});

const rate = fc.oneof(
  fc.record({kind: fc.constant('pct' as const), value: fc.nat(10_000)}),
  fc.record({kind: fc.constant('fixed' as const), value: fc.nat(5_000_000)}),
);
const offer = fc.option(
  fc.tuple(rate, fc.nat(200_000)).map(([base, minSpend]) => ({...base, minSpend})),
);
const order = fc.record({
  type: fc.constantFrom('dine_in', 'takeaway'),
  lines: fc.array(
    fc.record({qtyMilli: fc.integer({min: 1, max: 500_000}), unitPrice: fc.nat(100_000_000)}),
    {maxLength: 12},
  ),
  promotion: offer,
  voucher: offer,
  fees: fc.array(
    rate.map(base => ({...base, orderTypes: ['dine_in']})),
    {maxLength: 3},
  ),
  taxBps: fc.nat(2500),
});

test('line shares add up to the order, and nothing goes negative', () => {
  fc.assert(
    fc.property(order, input => {
      const priced = priceOrder(input);
      expect(priced.total).toBe(priced.subtotal - priced.discount + priced.fees + priced.tax);
      for (const figure of ['discount', 'fees', 'tax', 'total'] as const) {
        expect(sum(priced.lines, line => line[figure])).toBe(priced[figure]);
      }
      for (const line of priced.lines) {
        expect(line.discount).toBeLessThanOrEqual(line.amount);
        expect(Object.values(line).every(value => Number.isSafeInteger(value) && value >= 0)).toBe(
          true,
        );
      }
    }),
    {seed: 20270106, numRuns: 2000},
  );
});

test('equal parts give the odd rupiah to the first', () => {
  expect(allocate(101_200, [1, 1, 1])).toEqual([33_734, 33_733, 33_733]);
  expect(allocate(5, [0, 0])).toEqual([3, 2]);
});

test('commission is a share of the line, or a sum for each unit', () => {
  expect(commissionOn({kind: 'pct', value: 250}, 12_500, 1000)).toBe(313);
  expect(commissionOn({kind: 'fixed', value: 1500}, 40_000, 2500)).toBe(3750);
});

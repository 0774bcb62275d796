import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  billsOf,
  cashPayments,
  nextBanknotes,
  priceOf,
  redeemablePoints,
  sum,
  type OrderLine,
  type Payment,
  type Split,
  type Terms,
} from '../src';

const line = (id: string, unitPrice: number, qtyMilli: number) =>
  ({id, unitPrice, qtyMilli}) as OrderLine;

const terms = (percentOff: number, fee: number, taxBps: number): Terms => ({
  type: 'dine_in',
  priceLevelId: '',
  memberId: null,
  promotion: {id: '', name: '', kind: 'pct', value: percentOff * 100, minSpend: 0},
  voucher: null,
  fees: [{id: '', name: '', kind: 'fixed', value: fee, orderTypes: ['dine_in']}],
  taxBps,
  taxLabel: '',
});

const quantity = fc.oneof(fc.constantFrom(1000, 2000, 3000), fc.integer({min: 1, max: 9999}));
// Portions may name a line twice, claim too much of it, or name one that is gone.
const portions = fc.array(fc.record({lineId: fc.nat(8).map(String), qtyMilli: quantity}));
const orders = fc.record({
  terms: fc.tuple(fc.nat(100), fc.nat(9999), fc.nat(2000)).map(values => terms(...values)),
  lines: fc
    .array(fc.tuple(fc.nat(999_999), quantity), {minLength: 1, maxLength: 8})
    .map(lines => lines.map((values, index) => line(String(index), ...values))),
  split: fc.oneof<fc.Arbitrary<Split | null>[]>(
    fc.constant(null),
    fc.record({by: fc.constant('parts'), parts: fc.integer({min: 2, max: 50})}),
    fc.record({by: fc.constant('line'), bills: fc.array(portions, {minLength: 2, maxLength: 6})}),
  ),
});
const SEEDED = {seed: 4, numRuns: 1000};

test("an order's bills add up to its total and hold each line exactly once", () => {
  fc.assert(
    fc.property(orders, order => {
      const priced = priceOf(order);
      const bills = billsOf({...order, payments: []});
      expect(sum(bills, bill => bill.total)).toBe(priced.total);
      expect(bills.every(({total}) => Number.isInteger(total) && total >= 0)).toBe(true);
      if (order.split?.by !== 'line') return;

      const parts = bills.flatMap(bill => bill.lines);
      for (const {id, qtyMilli} of order.lines)
        expect(sum(parts, part => (part.id === id ? part.qtyMilli : 0))).toBe(qtyMilli);
      for (const figure of ['discount', 'fees', 'tax'] as const)
        expect(sum(parts, part => part[figure])).toBe(priced[figure]);
      for (const {amount, discount, fees, tax, total} of parts)
        expect(amount - discount + fees + tax).toBe(total);
    }),
    SEEDED,
  );
});

test('paying what each bill has due settles the order exactly, whatever was paid before', () => {
  fc.assert(
    fc.property(orders, fc.nat(60), fc.nat(100), (order, bill, percent) => {
      const {total} = priceOf(order);
      const payments = [{bill, amount: Math.floor((total * percent) / 100)} as Payment];
      for (const {index} of billsOf({...order, payments})) {
        const amount = billsOf({...order, payments})[index]?.due;
        payments.push({bill: index, amount} as Payment);
      }
      expect(sum(payments, payment => payment.amount)).toBe(total);
    }),
    {...SEEDED, numRuns: 300},
  );
});

test('2 × latte splits 1 + 1, each with its share of the discount, fee and tax', () => {
  const lines = [line('latte', 30_000, 2000), line('cake', 40_000, 1000)];
  const split: Split = {by: 'line', bills: [[], [{lineId: 'latte', qtyMilli: 1000}]]};
  const bills = billsOf({terms: terms(10, 2000, 1000), lines, split, payments: []});
  expect(bills.map(bill => bill.total)).toEqual([30_360 + 40_480, 30_360]);
});

test.each([
  [27_335, 50_000, 100, {cash: 27_300, rounding: 35}],
  [27_335, 27_000, 500, {cash: 27_000, rounding: 335}],
  [27_335, 27_000, 100, {cash: 27_000}],
  [27_335, 50_000, 0, {cash: 27_335}],
  [35, 0, 100, {rounding: 35}],
  [0, 0, 100, {}],
])('%i due and %i in cash, rounding to %i', (due, tendered, step, expected) => {
  const parts = cashPayments(due, tendered, step).map(({tender, amount}) => [tender, amount]);
  expect(Object.fromEntries(parts)).toEqual(expected);
});

test.each([
  [22_000, [25_000, 50_000, 100_000]],
  [8000, [10_000, 50_000, 100_000]],
  [50_000, [100_000]],
  [16_000, [20_000, 50_000, 100_000]],
  [101_200, [105_000, 150_000, 200_000]],
  [100_000, []],
])('the banknotes after %i', (due, expected) => {
  expect(nextBanknotes(due)).toEqual(expected);
});

test('points are whole, and capped by the balance and by what is due', () => {
  expect(redeemablePoints(20, 1000, 55_000)).toBe(20);
  expect(redeemablePoints(80, 1000, 55_500)).toBe(55);
  expect(redeemablePoints(-5, 1000, 55_000)).toBe(0);
  expect(redeemablePoints(80, 0, 55_000)).toBe(0);
});

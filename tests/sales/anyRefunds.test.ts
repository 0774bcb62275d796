import {randomUUID} from 'node:crypto';
import {amountIn, linesLeft, priceOf, sum, type Refund, type SaleLine} from '@pos/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {loadSaleFile} from '../../app/src/services/saleFiles';
import {cafeWithShift, refund} from './afterSale';

const FIGURES = ['qtyMilli', 'amount', 'discount', 'fees', 'tax', 'total', 'commission'] as const;

const bps = fc.integer({min: 0, max: 10_000});
const anySale = fc.record({
  lines: fc.array(
    fc.record({
      // Tiny prices are where rounding goes wrong.
      unitPrice: fc.oneof(fc.nat(9), fc.nat(99_999)),
      qtyMilli: fc.oneof(fc.integer({min: 1, max: 5000}), fc.constantFrom(1000, 3000, 7000)),
      commissionBps: bps,
    }),
    {minLength: 1, maxLength: 4},
  ),
  discountBps: bps,
  fee: fc.nat(3000),
  taxBps: fc.constantFrom(0, 1000, 1100),
  points: fc.nat(30),
  cardBps: bps,
});
/** Each step refunds this many thousandths of what is left of each line. */
const anySteps = fc.array(
  fc.record({parts: fc.array(fc.nat(1000), {minLength: 4, maxLength: 4}), inCash: fc.boolean()}),
  {maxLength: 5},
);

test('any series of refunds returns exactly the sale', async () => {
  const {till, coffee, enrol, allStored, stored, flags, shiftId} = await cafeWithShift();
  const memberId = await enrol(100);

  await fc.assert(
    fc.asyncProperty(anySale, anySteps, async (wanted, steps) => {
      const lines = wanted.lines.map(({commissionBps, ...line}) => ({
        ...till.line(coffee),
        ...line,
        commissionRule: {kind: 'pct' as const, value: commissionBps},
      }));
      const named = {id: randomUUID(), name: 'Uji'};
      const terms = till.terms({
        memberId,
        promotion: {...named, kind: 'pct', value: wanted.discountBps, minSpend: 0},
        fees: [{...named, kind: 'fixed', value: wanted.fee, orderTypes: ['takeaway']}],
        taxBps: wanted.taxBps,
      });
      const {total} = priceOf({terms, lines});
      const points = Math.min(wanted.points, Math.floor(total / 1000));
      const card = Math.floor(((total - points * 1000) * wanted.cardBps) / 10_000);
      const rest = total - points * 1000 - card;
      const payments = [
        {tender: 'points' as const, amount: points * 1000, points},
        {tender: 'card' as const, amount: card},
        {tender: 'cash' as const, amount: rest - (rest % 100)},
        {tender: 'rounding' as const, amount: rest % 100},
      ].filter(({amount}) => amount > 0);
      const saleId = await till.sell(lines, {terms, payments, earnPer: 7000});

      for (const {parts, inCash} of [...steps, {parts: [1000, 1000, 1000, 1000], inCash: false}]) {
        const choices = linesLeft(await loadSaleFile(till, saleId))
          .map(({id, qtyMilli}, index) => ({
            lineId: id,
            qtyMilli: Math.floor((qtyMilli * (parts[index] ?? 0)) / 1000),
          }))
          .filter(({qtyMilli}) => qtyMilli > 0);
        if (choices.length > 0) await refund(till, saleId, choices, {inCash});
      }
      expect(till.store.get('member', memberId)?.points).toBe(100);
      expect(till.stockOf(coffee)).toBe(10);
    }),
    {seed: 2027, numRuns: 80},
  );
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});

  const [sales, allRefunds] = [await allStored('sale'), await allStored('refund')];
  expect(sales).toHaveLength(80);
  for (const sale of sales) {
    const refunds = allRefunds.filter(({saleId}) => saleId === sale.id);
    const given = refunds.flatMap(({lines}) => lines);
    const figuresOf = (lines: SaleLine[]) => FIGURES.map(name => sum(lines, line => line[name]));
    for (const line of sale.lines)
      expect(figuresOf(given.filter(({id}) => id === line.id))).toEqual(figuresOf([line]));
    for (const line of given) {
      expect(Math.min(...figuresOf([line]))).toBeGreaterThanOrEqual(0);
      expect(line.total).toBe(line.amount - line.discount + line.fees + line.tax);
    }
    for (const {tenders, total} of refunds) expect(sum(tenders, ({amount}) => amount)).toBe(total);
    const tenders = refunds.flatMap(refund => refund.tenders);
    for (const tender of ['points', 'rounding'] as const)
      expect(amountIn(tenders, tender)).toBe(amountIn(sale.payments, tender));
    const costOf = ({backOffice}: Pick<Refund, 'backOffice'>) =>
      sum(backOffice?.costs ?? [], cost => cost ?? NaN);
    expect(sum(refunds, costOf)).toBe(costOf(sale) || 0);
  }
  const {cash = 0, card = 0, points, rounding} = (await stored('shift', shiftId))?.tenders ?? {};
  expect([cash + card, points, rounding]).toEqual([0, 0, 0]);
  expect(await flags()).toEqual([]);
});

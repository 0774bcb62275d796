import {
  addDays,
  DIMENSIONS,
  previousRange,
  sum,
  type DayRange,
  type Refund,
  type ReportReply,
  type Sale,
} from '@pos/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {reportOnDevice} from '../../app/src/services/deviceReports';
import {rebuildReports} from '../../server/src/reports/rebuild';
import {openCafe} from '../support/cafe';
import {startTestServer} from '../support/testServer';
import {aHistory, HISTORY_DAYS, play} from './history';
import {everyPage, report} from './support';

type Dimension = (typeof DIMENSIONS)[number];

/** One item for each line sold or refunded, as rules say, with none of the product's report code. */
function itemsOf(sales: Sale[], refunds: Refund[], [first, , alias]: string[]) {
  const entries = [
    ...sales
      .filter(sale => !sale.voided)
      .map(sale => ({...sale, ...sale.terms, sign: 1, paid: sale.payments, costed: true})),
    ...refunds.map(refund => {
      const {orderType: type, tenders: paid, restocked: costed} = refund;
      return {...refund, type, sign: -1, paid, costed};
    }),
  ];
  return entries.flatMap(entry =>
    entry.lines.map((line, index) => ({
      entry,
      line,
      cost: entry.backOffice?.costs[index] ?? null,
      keys: {
        day: entry.day,
        period: `${entry.day.slice(0, 7)}-01`,
        customer: entry.memberId === alias ? first : (entry.memberId ?? 'walk-in'),
        category: line.categoryId ?? 'uncategorised',
        product: line.productId,
        outlet: entry.outletId,
        cashier: entry.cashierId,
        terminal: entry.terminalId,
        'order-type': entry.type,
      },
    })),
  );
}
type Item = ReturnType<typeof itemsOf>[number];

function figures(items: Item[]) {
  const sold = items.filter(({entry}) => entry.sign > 0);
  const signed = (valueOf: (item: Item) => number) =>
    sum(items, item => item.entry.sign * valueOf(item));
  const net = signed(({line}) => line.amount - line.discount);
  const [fees, tax] = [signed(({line}) => line.fees), signed(({line}) => line.tax)];
  const known = items.every(item => item.cost !== null);
  const cost = signed(item => (item.entry.costed ? (item.cost ?? 0) : 0));
  return {
    orders: new Set(sold.map(({entry}) => entry.id)).size,
    qtyMilli: signed(({line}) => line.qtyMilli),
    gross: sum(sold, ({line}) => line.amount),
    discount: sum(sold, ({line}) => line.discount),
    refunds: sum(items, ({entry, line}) => (entry.sign < 0 ? line.amount - line.discount : 0)),
    net,
    fees,
    tax,
    total: net + fees + tax,
    cost: known ? cost : null,
    profit: known ? net - cost : null,
  };
}

function naiveRows(items: Item[], type: Dimension): Record<string, {total: number}> {
  if (type !== 'payment-type') {
    const keys = [...new Set(items.map(item => item.keys[type]))];
    return Object.fromEntries(
      keys.map(key => [key, figures(items.filter(item => item.keys[type] === key))]),
    );
  }
  const rows: Record<string, {total: number; orders: number}> = {};
  for (const {paid, sign} of new Set(items.map(item => item.entry))) {
    for (const tender of new Set(paid.map(payment => payment.tender))) {
      const amount = sum(paid, payment => (payment.tender === tender ? payment.amount : 0));
      if (amount === 0) continue;
      const row = (rows[tender] ??= {total: 0, orders: 0});
      row.total += sign * amount;
      row.orders += sign > 0 ? 1 : 0;
    }
  }
  return rows;
}

const totalOf = ({rows}: Pick<ReportReply, 'rows'>) => sum(rows, row => Number(row.total));
const withoutCosts = ({rows}: ReportReply) => rows.map(({cost, profit, ...row}) => row);

const aQuestion = fc.record({
  endsDaysAgo: fc.noBias(fc.nat(HISTORY_DAYS / 2)),
  days: fc.noBias(fc.nat(HISTORY_DAYS)),
  outlets: fc.subarray([0, 1, 2, 3]),
  limit: fc.integer({min: 3, max: 12}),
});

test('every dimension equals a naive grouping, and adds up to the payments', async () => {
  const server = await startTestServer();
  const questions = fc.array(aQuestion, {minLength: 4, maxLength: 4});
  const property = fc.asyncProperty(aHistory, questions, async (history, asked) => {
    const cafe = await openCafe(server);
    const {till, owner} = cafe;
    const {outletIds, memberIds} = await play(cafe, history);
    const all = itemsOf(await cafe.allStored('sale'), await cafe.allStored('refund'), memberIds);
    const today = till.store.today();

    for (const {endsDaysAgo, days, outlets, limit} of asked) {
      const range = {from: addDays(today, -endsDaysAgo - days), to: addDays(today, -endsDaysAgo)};
      const chosen = outletIds.filter((_, at) => outlets.length === 0 || outlets.includes(at));
      const request = {...range, limit, outlets: outlets.length > 0 ? chosen.join() : undefined};
      const within = ({from, to}: DayRange) =>
        all.filter(
          ({entry: {day, outletId}}) => day >= from && day <= to && chosen.includes(outletId),
        );
      const items = within(range);
      const entries = [...new Set(items.map(item => item.entry))];
      const paid = sum(entries, ({paid, sign}) => sign * sum(paid, payment => payment.amount));

      for (const type of DIMENSIONS) {
        const reply = await everyPage(cafe, type, request);
        const expected = naiveRows(items, type);
        expect(reply.rows.map(row => row.key).sort()).toEqual(Object.keys(expected).sort());
        expect(Object.fromEntries(reply.rows.map(row => [row.key, row]))).toMatchObject(expected);
        expect(reply.totals).toMatchObject(figures(items));
        expect([totalOf(reply), reply.totals.total]).toEqual([paid, paid]);
        expect(reply.previous?.totals).toMatchObject(figures(within(previousRange(range))));

        const [row] = reply.rows;
        if (!row) continue;
        const opened = {...request, ...row.within, of: type, key: row.key};
        const behind = await everyPage(cafe, 'transaction', opened);
        expect([totalOf(behind), behind.count]).toEqual([row.total, behind.rows.length]);
      }
      for (const type of ['hour', 'tax', 'variant', 'transaction'] as const)
        expect(totalOf(await everyPage(cafe, type, request))).toBe(paid);
      const {discount, fees} = figures(items);
      expect((await report(cafe, 'discount', request)).totals.discount).toBe(discount);
      expect((await report(cafe, 'fee', request)).totals.fees).toBe(fees);
    }

    const everything = {from: addDays(today, -HISTORY_DAYS - 9), to: addDays(today, 9)};
    const everyReport = () => Promise.all(DIMENSIONS.map(type => report(cafe, type, everything)));
    const before = await everyReport();
    await server.services.db.updateTable('rollups').set({total: 1}).execute();
    await rebuildReports(server.services, owner.businessId);
    expect(await everyReport()).toEqual(before);

    const product = await till.addProduct('Sold offline', 12_345);
    await till.sync();
    await till.sync();
    const shiftId = till.store.list('shift')[0]?.id;
    const payments = [{tender: 'cash' as const, amount: 12_345, shiftId}];
    await till.sell([till.line(product)], {shiftId, payments});
    const onDevice = [];
    for (const type of DIMENSIONS) {
      onDevice.push({type, ...(await reportOnDevice(till.store, type, everything))});
    }
    await till.sync();
    for (const {type, covered, ...offline} of onDevice) {
      expect(covered.from).toBe(addDays(today, -35));
      const online = await report(cafe, type, {...covered, outlets: owner.outletId});
      const comparable = (reply: ReportReply) =>
        withoutCosts(reply).map(({previous, ...row}) => row);
      expect(comparable(offline)).toEqual(comparable(online));
    }
  });
  await fc.assert(property, {seed: 20270106, numRuns: 4, endOnFailure: true});
});

import {randomUUID} from 'node:crypto';
import {isBill, mustGet, priceOf, type OrderLine} from '@pos/core';
import {describe, expect, test} from 'vitest';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

/** Two tills that both know table 3, with one line of 18,000 on it, and a free table 4. */
async function twoTills() {
  const cafe = await openCafe();
  const first = cafe.till;
  const tea = await first.addProduct('Teh', 18_000);
  const latte = await first.addProduct('Latte', 20_000);
  const rice = await first.addProduct('Nasi', 35_000);
  const [three, four, orderId, terminalId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  await first.do('table.save', {id: three, changes: {label: '3'}});
  await first.do('table.save', {id: four, changes: {label: '4'}});
  await first.do('terminal.save', {
    id: terminalId,
    changes: {outletId: first.outletId, name: 'Till 2'},
  });
  const terms = first.terms({type: 'dine_in'});
  const teaLine = first.line(tea);
  await first.do('order.edit', {orderId, terms, tableId: three, add: [teaLine]});
  await first.openShift();
  await first.sync();
  const second = await cafe.anotherTill();
  second.terminalId = terminalId;
  await second.openShift();
  await second.sync();

  return {
    ...cafe,
    ...{first, second, latte, rice, three, four, orderId, terms, teaLine},
    add: (till: TestTill, lines: OrderLine[], id = orderId, tableId = three) =>
      till.do('order.edit', {orderId: id, terms, tableId, add: lines}),
    async arrive(order: 'first' | 'second') {
      for (const till of order === 'first' ? [first, second, first] : [second, first, second])
        await till.sync();
      const bills = (await cafe.allStored('order')).filter(isBill);
      for (const till of [first, second])
        expect(new Set(till.store.list('order').filter(isBill))).toEqual(new Set(bills));
      return bills.map(bill => ({
        table: bill.tableIds[0],
        lines: bill.lines.length,
        total: priceOf(bill).total,
      }));
    },
    sales: async () =>
      (await cafe.allStored('sale')).map(({total, conflict}) => ({total, conflict})),
  };
}

describe.each(['first', 'second'] as const)('when the %s till reaches the server first', who => {
  test('scenario 9: lines that two tills add to one table are all kept', async () => {
    const {first, second, latte, rice, three, add, arrive} = await twoTills();
    await add(first, [first.line(latte, 2)]);
    await add(second, [second.line(rice)]);
    expect(await arrive(who)).toEqual([{table: three, lines: 3, total: 93_000}]);
  });

  test('scenario 9: a sale that races an added line leaves that line open at the table', async () => {
    const {first, second, latte, three, orderId, teaLine, add, arrive, sales} = await twoTills();
    await add(first, [first.line(latte, 2)]);
    await second.sell([teaLine], {orderId});
    expect(await arrive(who)).toEqual([{table: three, lines: 1, total: 40_000}]);
    expect(await sales()).toEqual([{total: 18_000, conflict: false}]);
  });

  test('two tills that each start an order at a free table end with one order', async () => {
    const {first, second, latte, rice, four, add, arrive} = await twoTills();
    await add(first, [first.line(latte)], randomUUID(), four);
    await add(second, [second.line(rice)], randomUUID(), four);
    expect((await arrive(who)).filter(bill => bill.table === four)).toEqual([
      {table: four, lines: 2, total: 55_000},
    ]);
  });

  test('a sale that races a join closes its lines wherever they are', async () => {
    const {first, second, rice, three, four, orderId, teaLine, add, arrive, sales} =
      await twoTills();
    await add(first, [first.line(rice)], randomUUID(), four);
    await first.do('table.join', {tableId: three, intoTableId: four});
    await second.sell([teaLine], {orderId});
    expect(await arrive(who)).toEqual([{table: four, lines: 1, total: 35_000}]);
    expect(await sales()).toEqual([{total: 18_000, conflict: false}]);
  });

  test('a line that races a sale and a reset keeps the table taken', async () => {
    const {first, second, rice, three, orderId, teaLine, add, arrive, stored} = await twoTills();
    await add(first, [first.line(rice)]);
    await second.sell([teaLine], {orderId});
    await second.do('table.reset', {tableId: three});
    expect(await arrive(who)).toEqual([{table: three, lines: 1, total: 35_000}]);
    expect((await stored('table', three))?.seatedAt).not.toBeNull();
  });

  test('one line sold on two tills: both sales stand, and the second is a conflict', async () => {
    const {first, second, orderId, teaLine, arrive, sales, allStored} = await twoTills();
    await first.sell([teaLine], {orderId});
    await second.sell([teaLine], {orderId});
    expect(await arrive(who)).toEqual([]);
    expect((await sales()).map(sale => sale.conflict)).toEqual([false, true]);
    expect((await allStored('flag')).map(flag => flag.code)).toEqual(['line_sold_twice']);
  });

  test('a sale that races a split of its quantity leaves nothing to pay twice', async () => {
    const {first, second, latte, orderId, teaLine, add, arrive, sales} = await twoTills();
    const lattes = first.line(latte, 2);
    await add(first, [lattes]);
    await arrive('first');
    await first.do('order.split', {orderId, lines: [{id: lattes.id, qtyMilli: 1000}]});
    await second.sell([teaLine, lattes], {orderId});
    expect(await arrive(who)).toEqual([]);
    expect(await sales()).toEqual([{total: 58_000, conflict: false}]);
  });

  test('cancelling an order spares a line that another till added', async () => {
    const {first, second, rice, three, orderId, teaLine, add, arrive} = await twoTills();
    await add(first, [first.line(rice)]);
    await second.do('order.cancel', {orderId, lineIds: [teaLine.id]});
    expect(await arrive(who)).toEqual([{table: three, lines: 1, total: 35_000}]);
  });
});

test('a line added while another till takes payment does not change what is being paid', async () => {
  const {first, second, rice, orderId, add, arrive} = await twoTills();
  await first.do('payment.take', {
    orderId,
    payment: {id: randomUUID(), shiftId: first.shiftId, tender: 'card', amount: 10_000},
  });
  await add(second, [second.line(rice)]);
  expect((await arrive('first')).map(bill => bill.total).sort()).toEqual([18_000, 35_000]);
});

test('a move to a taken table and a reset with unpaid lines are refused with the reason', async () => {
  const {first, second, rice, three, four, add, arrive} = await twoTills();
  await expect(first.do('table.reset', {tableId: three})).rejects.toMatchObject({
    code: 'table_unpaid',
    values: {label: '3'},
  });

  await add(first, [first.line(rice)], randomUUID(), four);
  await expect(first.do('table.move', {tableId: three, toTableId: four})).rejects.toMatchObject({
    code: 'table_taken',
  });

  await second.do('table.move', {tableId: three, toTableId: four});
  await arrive('first');
  expect(second.store.queue).toMatchObject([
    {status: 'parked', reason: {code: 'table_taken', values: {label: '4'}}},
  ]);
  expect(mustGet(second.store, 'table', three).seatedAt).not.toBeNull();
});

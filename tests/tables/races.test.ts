import {randomUUID} from 'node:crypto';
import {mustGet} from '@pos/core';
import {describe, expect, test} from 'vitest';
import {twoTills} from './twoTills';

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

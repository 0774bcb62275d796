import {randomUUID} from 'node:crypto';
import {isBill, priceOf, type OrderLine} from '@pos/core';
import {expect} from 'vitest';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

/** Two tills that both know table 3, with one line of 18,000 on it, and a free table 4. */
export async function twoTills() {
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

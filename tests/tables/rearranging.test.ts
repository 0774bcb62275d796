import {randomUUID} from 'node:crypto';
import {isBill, ONE_UNIT, Refusal, sum, type Order} from '@pos/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

const step = fc.record({
  till: fc.nat(1),
  action: fc.constantFrom('add', 'add', 'split', 'split', 'move', 'join', 'merge', 'reset', 'sync'),
  a: fc.nat(50),
  b: fc.nat(50),
  units: fc.integer({min: 1, max: 3}),
});

const pick = <T>(items: readonly T[], index: number) => items[index % items.length];

/** Each added line has a note of its own, which its parts keep when it is split. */
function unitsByNote(bills: Order[]) {
  const lines = bills.flatMap(bill => bill.lines);
  expect(new Set(lines.map(line => line.id)).size).toBe(lines.length);
  return Object.fromEntries(
    lines.map(({note}) => [
      note,
      sum(lines, line => (line.note === note ? line.qtyMilli / ONE_UNIT : 0)),
    ]),
  );
}

test('any sequence of split, move, join and merge on two tills keeps every line exactly once', async () => {
  const cafe = await openCafe();
  const latte = await cafe.till.addProduct('Latte', 20_000);
  await cafe.till.sync();
  const tills = [cafe.till, await cafe.anotherTill()] as const;
  const settle = async () => {
    for (const till of [...tills, tills[0]]) await till.sync();
  };

  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 30}), async steps => {
      const tableIds: string[] = Array.from({length: 5}, () => randomUUID());
      for (const id of tableIds) await tills[0].do('table.save', {id, changes: {label: id}});
      await settle();
      const here = (order: Order) => isBill(order) && tableIds.includes(order.tableIds[0] ?? '');
      const billsOn = (till: TestTill) =>
        till.store
          .list('order')
          .filter(here)
          .sort((x, y) => (x.lines[0]?.note ?? '').localeCompare(y.lines[0]?.note ?? ''));
      const ordered: Record<string, number> = {};

      for (const [index, {action, a, b, units, ...who}] of steps.entries()) {
        const till = tills[who.till] ?? tills[0];
        const [tableId = '', otherId = ''] = [pick(tableIds, a), pick(tableIds, b)];
        const [order, other] = [pick(billsOn(till), a), pick(billsOn(till), b)];
        const line = order && pick(order.lines, b);
        try {
          if (action === 'sync') await till.sync();
          if (action === 'move') await till.do('table.move', {tableId, toTableId: otherId});
          if (action === 'join') await till.do('table.join', {tableId, intoTableId: otherId});
          if (action === 'reset') await till.do('table.reset', {tableId});
          if (action === 'merge' && order && other)
            await till.do('order.merge', {targetId: order.id, sourceIds: [other.id]});
          if (action === 'split' && line) {
            await till.do('order.split', {
              orderId: order.id,
              lines: [{id: line.id, qtyMilli: units * ONE_UNIT}],
              tableId: b % 2 ? otherId : null,
            });
          }
          if (action === 'add') {
            const orderId = (b % 2 && order?.id) || randomUUID();
            await till.do('order.edit', {
              orderId,
              tableId,
              terms: till.terms(),
              add: [{...till.line(latte, units), note: `n${index}`}],
            });
            ordered[`n${index}`] = units;
          }
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }

      await settle();
      const bills = (await cafe.allStored('order')).filter(here);
      expect(unitsByNote(bills)).toEqual(ordered);
      for (const till of tills) expect(unitsByNote(billsOn(till))).toEqual(ordered);
      for (const bill of bills) {
        expect(await cafe.stored('table', bill.tableIds[0] ?? '')).toMatchObject({
          seatedAt: expect.any(Number),
          joinedInto: null,
        });
      }
    }),
    {seed: 4, numRuns: 40, endOnFailure: true},
  );
});

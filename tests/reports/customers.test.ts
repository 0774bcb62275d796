import {randomUUID} from 'node:crypto';
import {addDays} from '@pos/core';
import {expect, test} from 'vitest';
import {reportOnDevice} from '../../app/src/services/deviceReports';
import {expectOk} from '../support/accounts';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';
import {everyPage, report} from './support';

const contactOf = (guest: number) => ({name: `Guest ${guest}`, phone: `0812000000${10 + guest}`});

async function enrol(till: TestTill, guest: number) {
  const id = randomUUID();
  await till.do('member.enrol', {id, ...contactOf(guest)});
  return id;
}

/** The second till hears nothing more until it syncs. */
async function cafeWithTwoTills() {
  const cafe = await openCafe();
  const {till} = cafe;
  await till.openShift();
  const coffee = await till.addProduct('Kopi', 1000);
  await till.sync();
  const day = till.store.today();
  return {
    ...cafe,
    stale: await cafe.anotherTill(),
    range: {from: day, to: addDays(day, 1)},
    sellTo: (memberId: string, cups: number) =>
      till.sell([till.line(coffee, cups)], {terms: {memberId}}),
  };
}

test('pages of customers keep their order through ties and second enrolments', async () => {
  const cafe = await cafeWithTwoTills();
  const {till, stale, range, sellTo} = cafe;
  for (let guest = 1; guest <= 16; guest++)
    await sellTo(await enrol(till, guest), guest === 1 ? 3 : 4 + (guest % 2));
  await till.sync();
  // The smallest customer twice over, and so the largest.
  const again = await enrol(stale, 1);
  await stale.sync();
  await till.sync();
  await sellTo(again, 3);
  await till.sync();

  const whole = await reportOnDevice(till.store, 'customer', range);
  expect(whole.rows).toHaveLength(16);
  expect(whole.rows[0]).toMatchObject({label: 'Guest 1', orders: 2, gross: 6000});
  const {chart, count} = await report(cafe, 'customer', {...range, limit: 1});
  expect({chart, count}).toEqual({chart: whole.chart, count: 16});
  expect((await everyPage(cafe, 'customer', {...range, limit: 3})).rows).toEqual(whole.rows);
  expect(await report(cafe, 'customer', {...range, offset: Number.MAX_SAFE_INTEGER})).toMatchObject(
    {rows: [], count: 16, next: null},
  );
});

test('an erased customer stays one row when another enrolment arrives afterwards', async () => {
  const cafe = await cafeWithTwoTills();
  const {server, owner, till, stale, range, sellTo} = cafe;
  const [first, other, late] = [await enrol(till, 1), await enrol(till, 2), await enrol(stale, 1)];
  await sellTo(first, 2);
  await sellTo(other, 1);
  await sellTo(late, 3);
  for (const guest of [1, 2]) {
    const id = await till.do('erasure.request', contactOf(guest));
    await till.sync();
    await expectOk(server.url, `POST /privacy/requests/${id}/erasure`, owner);
  }
  await stale.sync();
  await till.sync();

  const {rows} = await report(cafe, 'customer', range);
  expect(rows).toMatchObject([
    {label: 'Erased customer', total: 5000, orders: 2},
    {label: 'Erased customer', total: 1000},
  ]);
  expect((await reportOnDevice(till.store, 'customer', range)).rows).toEqual(rows);
  const behind = await report(cafe, 'transaction', {...range, of: 'customer', key: rows[0]?.key});
  expect(behind.rows).toHaveLength(2);
});

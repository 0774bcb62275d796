import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {cashDifference, mustGet, paidSoFar, priceOf} from '@pos/core';
import {expect, test} from 'vitest';
import {StorageFailure} from '../../app/src/sync/deviceStore';
import {untilItWorks} from '../../app/src/utils/untilItWorks';
import {call, createOwner, hire} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {TestTill} from '../support/testTill';

async function cafeWithCoffee(price = 20_000) {
  const cafe = await openCafe();
  const coffee = await cafe.till.addProduct('Kopi Susu', price);
  await cafe.stockUp(coffee, 10);
  await cafe.till.openShift(100_000);
  await cafe.till.sync();
  return {...cafe, coffee};
}

async function sellThree(till: TestTill, coffee: Awaited<ReturnType<TestTill['addProduct']>>) {
  for (let count = 0; count < 3; count++) await till.sell([till.line(coffee)]);
}

test('scenario 1: a sale whose replies are lost counts once, and never shows twice', async () => {
  const {till, coffee, allStored} = await cafeWithCoffee(27_500);
  const stockSeen = new Set<number>();
  till.store.subscribe(() => stockSeen.add(till.stockOf(coffee)));

  await till.sell([till.line(coffee, 2)]);
  till.network.next('/sync/push', 'drop-reply', 'drop-reply');
  expect(await till.sync()).toMatchObject({state: 'offline', pending: 1});
  expect(await till.sync()).toMatchObject({state: 'offline', pending: 1});
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});

  expect((await allStored('sale')).map(sale => sale.total)).toEqual([55_000]);
  expect([...stockSeen]).toEqual([8]);
});

test('scenario 2: a payment confirmed twice is taken once, and a second one on purpose is taken', async () => {
  const {till, coffee, stored} = await cafeWithCoffee(101_200);
  const orderId = randomUUID();
  await till.do('order.edit', {orderId, terms: till.terms(), add: [till.line(coffee)]});
  const pay = (id: string) =>
    till.do(
      'payment.take',
      {orderId, payment: {id, shiftId: till.shiftId, tender: 'cash', amount: 50_000}},
      id,
    );
  const due = (order = mustGet(till.store, 'order', orderId)) =>
    priceOf(order).total - paidSoFar(order.payments);

  const id = randomUUID();
  await Promise.all([pay(id), pay(id)]);
  expect(due()).toBe(51_200);
  await pay(randomUUID());
  expect(due()).toBe(1200);
  await till.sync();
  expect(due(await stored('order', orderId))).toBe(1200);
});

test('scenario 5: a whole shift worked offline lands in that shift', async () => {
  const {till, stored, allStored} = await cafeWithCoffee();
  const {shiftId} = till;
  till.network.always = 'offline';
  for (const price of [30_000, 45_000])
    await till.sell([till.line(await till.addProduct(`Paket ${price}`, price))]);
  await till.do('shift.close', {shiftId, countedCash: 175_000});
  await till.openShift(50_000);

  till.network.always = null;
  await till.sync();
  expect((await allStored('sale')).map(sale => sale.shiftId)).toEqual([shiftId, shiftId]);
  for (const shift of [await till.store.fetch('shift', shiftId), await stored('shift', shiftId)]) {
    expect(shift && cashDifference(shift)).toBe(0);
  }
  expect(await allStored('flag')).toEqual([]);
});

test.each([
  ['throws', () => Promise.reject(new Error('I/O error'))],
  ['takes six seconds', () => sleep(6000)],
])('scenario 18: nothing is lost when the first storage read %s', async (_name, trouble) => {
  const {till, coffee, allStored} = await cafeWithCoffee();
  await sellThree(till, coffee);
  const before = new Map(till.storage.values);
  till.storage.beforeRead = () => {
    till.storage.beforeRead = undefined;
    return trouble();
  };

  await untilItWorks(() => till.restart());
  expect(till.storage.values).toEqual(before);
  till.network.next('/sync/push', 'offline');
  expect(await till.sync()).toMatchObject({state: 'offline', pending: 3});
  await till.sync();
  expect(await allStored('sale')).toHaveLength(3);
});

test('scenario 19: with storage full a sale fails and shows nowhere, and earlier sales are intact', async () => {
  const {till, coffee, allStored} = await cafeWithCoffee();
  const earlier = await till.sell([till.line(coffee)]);
  till.storage.beforeWrite = () => Promise.reject(new Error('Quota exceeded'));

  const id = randomUUID();
  await expect(till.sell([till.line(coffee)], {id})).rejects.toBeInstanceOf(StorageFailure);
  expect(await till.store.fetch('sale', id)).toBeUndefined();
  expect(till.stockOf(coffee)).toBe(9);

  till.storage.beforeWrite = undefined;
  await till.restart();
  await till.sync();
  expect((await allStored('sale')).map(sale => sale.id)).toEqual([earlier]);
});

test('scenario 20: pending sales outlast a refused token, and another business never sees them', async () => {
  const {server, owner, till: ownersTill, coffee, allStored} = await cafeWithCoffee();
  await ownersTill.do('shift.close', {shiftId: ownersTill.shiftId, countedCash: 100_000});
  await ownersTill.sync();
  const cashier = await hire(server, owner);
  const till = await TestTill.open(server.url, cashier);
  const shiftId = await till.openShift();
  await till.sync();
  await sellThree(till, coffee);

  await call(server.url, 'POST /auth/logout', {body: {refreshToken: till.person.refreshToken}});
  expect(await till.sync()).toMatchObject({pending: 3});
  expect(till.signedOut).toBe(true);

  const stranger = await TestTill.open(server.url, await createOwner(server.url), {
    storage: till.storage,
    deviceKey: till.person.deviceKey,
  });
  expect(stranger.store.queue).toEqual([]);
  expect(await stranger.store.filed('sale', stranger.store.today())).toEqual([]);
  expect(await allStored('sale')).toEqual([]);

  await till.signInAs(owner.email);
  await till.sync();
  expect((await allStored('sale')).map(sale => [sale.cashierId, sale.shiftId])).toEqual(
    Array(3).fill([cashier.id, shiftId]),
  );
  expect(await allStored('flag')).toEqual([]);
});

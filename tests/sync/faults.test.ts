import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {cashDifference, mustGet, ONE_UNIT, paidSoFar, priceOf, stockId} from '@pos/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {StorageFailure} from '../../app/src/sync/deviceStore';
import {untilItWorks} from '../../app/src/utils/untilItWorks';
import {call, createOwner, hire} from '../support/accounts';
import {engine} from '../support/testServer';
import {TestTill} from '../support/testTill';
import {cafeWithCoffee} from './coffeeCafe';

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

test('scenario 6: a refused operation is parked with its reason, and those around it land', async () => {
  const {server, owner, till, coffee, write, allStored} = await cafeWithCoffee();
  const cashier = await hire(server, owner);
  await till.sync();
  const staff = mustGet(till.store, 'staff', cashier.id);
  const first = await till.sell([till.line(coffee)]);
  const second = await till.do('staff.save', {id: cashier.id, changes: {role: 'seller'}});
  const third = await till.sell([till.line(coffee)]);
  await write(books => books.put('staff', {...staff, erased: true}));

  expect(await till.sync()).toMatchObject({state: 'error', pending: 0, parked: 1});
  expect((await allStored('sale')).map(sale => sale.id)).toEqual([first, third]);
  await till.restart();
  expect(till.store.queue).toMatchObject([
    {envelope: {id: second}, status: 'parked', reason: {code: 'not_found'}},
  ]);
  expect(till.store.get('staff', cashier.id)?.role).toBe('cashier');

  await write(books => books.put('staff', staff));
  await till.store.retry(second);
  expect(await till.sync()).toMatchObject({state: 'online', parked: 0});
  expect(till.store.get('staff', cashier.id)?.role).toBe('seller');
});

test('scenario 7: a price changed during a push reaches the till, also if it dies in mid-pull', async () => {
  const {till, coffee, anotherTill, write} = await cafeWithCoffee();
  const office = await anotherTill();
  const priceAtTill = () => till.line(mustGet(till.store, 'product', coffee.id)).unitPrice;
  await till.sell([till.line(coffee)]);
  till.network.meanwhile('/sync/push', async () => {
    const prices = [{levelId: office.firstLevelId, price: 25_000}];
    await office.do('product.save', {id: coffee.id, changes: {}, prices});
    await office.sync();
    await write(books => {
      for (let count = 0; count < 2500; count++)
        books.put('category', {id: randomUUID(), name: `Kategori ${count}`, hidden: false});
    });
  });
  till.network.next('/sync/pull', {delayMs: 0}, 'offline');
  expect(await till.sync()).toMatchObject({state: 'offline'});
  expect([priceAtTill(), till.store.list('category').length]).toEqual([20_000, 0]);

  await till.restart();
  const progress: unknown[] = [];
  till.loop.subscribe(() => progress.push(till.loop.status.progress));
  await till.sync();
  expect([priceAtTill(), till.store.list('category').length]).toEqual([25_000, 2500]);
  expect(till.stockOf(coffee)).toBe(9);
  expect(progress).toContainEqual({step: 'receiving', done: 2000, total: 2505});
});

test('scenario 8: a hanging request means offline, holds no sale up, and is tried again unprompted', async () => {
  const {till, coffee, allStored} = await cafeWithCoffee(20_000, {timeoutMs: 1000});
  await till.sell([till.line(coffee)]);
  till.network.next('/sync/push', 'hang');
  expect(await till.sync()).toMatchObject({state: 'offline', pending: 1});

  till.network.next('/sync/push', 'hang');
  let answered = false;
  till.loop.start();
  void till.loop.sync().then(() => (answered = true));
  await till.sell([till.line(coffee)]);
  expect(answered).toBe(false);

  await expect
    .poll(() => till.loop.status, {timeout: 60_000})
    .toMatchObject({state: 'online', pending: 0});
  await till.loop.stop();
  expect(await allStored('sale')).toHaveLength(2);
});

test('scenario 16: a transfer moves both outlets or neither, whichever write fails', async () => {
  const {server, till, coffee, stored} = await cafeWithCoffee();
  const {db} = server.services;
  const toOutletId = randomUUID();
  await till.do('outlet.save', {id: toOutletId, changes: {name: 'Dago'}});
  await till.sync();
  const variantId = coffee.variants[0]?.id ?? '';
  const lines = [{productId: coffee.id, variantId, qtyMilli: 4 * ONE_UNIT}];
  const levels = () =>
    Promise.all(
      [till.outletId, toOutletId].map(
        async id => ((await stored('stock', stockId(id, variantId)))?.qtyMilli ?? 0) / ONE_UNIT,
      ),
    );

  till.storage.beforeWrite = () => Promise.reject(new Error('I/O error'));
  await expect(till.do('stock.transfer', {toOutletId, lines})).rejects.toThrow(StorageFailure);
  expect(till.stockOf(coffee)).toBe(10);
  till.storage.beforeWrite = undefined;
  const id = await till.do('stock.transfer', {toOutletId, lines});

  const writes: [table: string, row: string][] = [
    ['operations', `id = '${id}'`],
    ['records', `key = 'stock/${stockId(till.outletId, variantId)}'`],
    ['records', `key = 'stock/${stockId(toOutletId, variantId)}'`],
    ['records', `key = 'movement/${id}:0'`],
    ['records', `key = 'movement/${id}:0:in'`],
  ];
  server.services.log.level = 'silent';
  for (const [table, row] of writes) {
    const [fail, mend] =
      engine === 'sqlite'
        ? [
            `create trigger trap before insert on ${table} when new.${row} begin select raise(abort, 'trap'); end`,
            'drop trigger trap',
          ]
        : [
            `alter table ${table} add constraint trap check (not ${row}) not valid`,
            `alter table ${table} drop constraint trap`,
          ];
    await sql.raw(fail).execute(db);
    expect(await till.sync()).toMatchObject({state: 'error', pending: 1});
    expect([await levels(), till.stockOf(coffee)]).toEqual([[10, 0], 6]);
    await sql.raw(mend).execute(db);
  }
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await levels()).toEqual([6, 4]);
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

import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS, mustGet, type Order} from '@pos/core';
import {expect, test} from 'vitest';
import type {TestTill} from '../support/testTill';
import {cafeWithCoffee} from './coffeeCafe';

/** The server's clock and the till's move together. */
async function cafeInTime() {
  const clock = {offsetMs: 0};
  const cafe = await cafeWithCoffee(20_000, {clock: () => Date.now() + clock.offsetMs});
  const passDays = (days: number) => (cafe.server.clock.offsetMs = clock.offsetMs += days * DAY_MS);
  return {...cafe, passDays};
}

const holds = (till: TestTill, id: string) =>
  [...till.storage.values].some(([key, value]) => key.includes('/op/') && value.includes(id));

test('an operation is kept for 35 days from its confirmation, however long it was pending', async () => {
  const {till, coffee, passDays} = await cafeInTime();
  const id = await till.sell([till.line(coffee)]);
  passDays(40);
  await till.sync();
  expect(holds(till, id)).toBe(true);
  passDays(34);
  await till.sync();
  expect(holds(till, id)).toBe(true);
  passDays(3);
  await till.sync();
  expect(holds(till, id)).toBe(false);
  expect(await till.store.fetch('sale', id)).toBeUndefined();
});

test('pruning spares a record that was filed again under a later day', async () => {
  const {till, coffee, write, stored, passDays} = await cafeInTime();
  const orderId = randomUUID();
  await till.do('order.edit', {orderId, terms: till.terms(), add: [till.line(coffee)]});
  await till.do('order.cancel', {orderId});
  await till.sync();
  passDays(20);
  const order = {...(await stored('order', orderId)), closedOn: till.store.today()} as Order;
  await write(books => books.put('order', order));
  await till.sync();
  passDays(20);
  await till.sync();
  expect(await till.store.fetch('order', orderId)).toEqual(order);
});

test('a removal reaches devices even when the rule did not read the record first', async () => {
  const {till, coffee, write} = await cafeWithCoffee();
  await write(books => books.remove('product', coffee.id));
  await till.sync();
  expect(till.store.list('product')).toEqual([]);
});

test('after an update, a device fetches the records that its earlier release passed over', async () => {
  const {server, owner, till, coffee} = await cafeWithCoffee();
  const {db} = server.services;
  const rename = (from: string, to: string) =>
    db
      .updateTable('records')
      .set({key: `${to}/${id}`})
      .where('key', '=', `${from}/${id}`)
      .execute();
  const id = randomUUID();
  await server.services.bookkeeper.change(owner.businessId, ({workspace}) =>
    workspace.run(books => books.put('category', {id, name: 'Kopi', hidden: false})),
  );
  await rename('category', 'giftCard');
  await till.sell([till.line(coffee)]);
  expect(await till.sync()).toMatchObject({state: 'online'});
  expect(till.store.list('category')).toEqual([]);

  // As if `giftCard` had been the name of a kind that the updated app knows.
  await rename('giftCard', 'category');
  const key = `${owner.businessId}/shelf`;
  till.storage.values.set(key, till.storage.values.get(key)?.replace('giftCard', 'category') ?? '');
  await till.restart();
  await till.sync();
  expect(mustGet(till.store, 'category', id).name).toBe('Kopi');
  expect([till.store.mustStartOver, till.stockOf(coffee)]).toEqual([false, 9]);
});

test('an operation in a newer format stays pending, and holds nothing up', async () => {
  const {till, coffee, allStored} = await cafeWithCoffee();
  const newer = await till.sell([till.line(coffee)]);
  const plain = await till.sell([till.line(coffee)]);
  await till.store.rewriteOperations(op => (op.id === newer ? {...op, version: 99} : op));
  await till.restart();
  expect(await till.sync()).toMatchObject({state: 'online', pending: 1, parked: 0});
  expect(till.store.queue).toMatchObject([{reason: {code: 'newer_format'}}]);
  expect((await allStored('sale')).map(sale => sale.id)).toEqual([plain]);
});

test('a discarded operation is gone after a restart, and only a parked one can be discarded', async () => {
  const {till, coffee, write} = await cafeWithCoffee();
  const edit = await till.do('product.save', {id: coffee.id, changes: {soldByWeight: true}});
  await till.store.discard(edit);
  expect(till.store.queue).toHaveLength(1);

  await write(books => books.remove('product', coffee.id));
  expect(await till.sync()).toMatchObject({state: 'error', parked: 1});
  await till.store.discard(edit);
  await till.restart();
  expect(await till.sync()).toMatchObject({state: 'online', parked: 0});
  expect(holds(till, edit)).toBe(false);
});

test('a wrong clock is corrected, and a sale from a clock that jumped ahead takes its arrival time', async () => {
  let errorMs = -30 * HOUR_MS;
  const {till, coffee, stored, allStored} = await cafeWithCoffee(20_000, {
    clock: () => Date.now() + errorMs,
  });
  const start = Date.now();
  const corrected = await till.sell([till.line(coffee)]);
  errorMs += 5 * DAY_MS;
  const jumped = await till.sell([till.line(coffee)]);
  await till.sync();

  for (const id of [corrected, jumped])
    expect(Math.abs(((await stored('sale', id))?.at ?? 0) - start)).toBeLessThan(HOUR_MS);
  expect(await allStored('flag')).toMatchObject([{code: 'future_date', operationId: jumped}]);
});

test('a long pull is compressed', async () => {
  const {server, owner, till} = await cafeWithCoffee();
  for (let count = 0; count < 20; count++) await till.addProduct(`Produk ${count}`, 1000);
  await till.sync();
  const reply = await fetch(`${server.url}/sync/pull`, {
    headers: {authorization: `Bearer ${owner.token}`},
  });
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect(await reply.json()).toMatchObject({fresh: true, more: false});
});

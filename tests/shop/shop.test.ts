import {randomUUID} from 'node:crypto';
import {
  guestTopic,
  isBill,
  isOverdue,
  MINUTE_MS,
  mustGet,
  outletTopic,
  priceOf,
  readShopLink,
  shopUrl,
  type GuestOrder,
  type Storefront,
} from '@pos/core';
import {Socket} from 'phoenix';
import {expect, onTestFinished, test} from 'vitest';
import WebSocket from 'ws';
import {listen} from '../../app/src/services/socket';
import {call} from '../support/accounts';
import {openCafe} from '../support/cafe';

const TABLE_CODE = 'a1b2c3d4e5f6a1b2c3d4';

async function openShop() {
  const cafe = await openCafe();
  const {till, server} = cafe;
  const {outletId} = till;
  const coffee = await till.addProduct('Kopi Susu', 20_000);
  const tableId = randomUUID();
  await till.do('table.save', {id: tableId, changes: {label: '2', code: TABLE_CODE}});
  await till.do('outlet.save', {id: outletId, changes: {taxBps: 1000}});
  await till.do('shop.save', {id: outletId, changes: {enabled: true}});
  await till.openShift();
  await till.sync();
  const item = {productId: coffee.id, variantId: coffee.variants[0]?.id, quantity: 2};
  return {
    ...cafe,
    ...{coffee, tableId, item, outletId},
    storefront: async (query = '') =>
      (await call<Storefront>(server.url, `GET /shop/${outletId}${query}`)).body,
    order: (body: object = {}) =>
      call<GuestOrder & {error?: {code: string}}>(server.url, `POST /shop/${outletId}/orders`, {
        body: {id: randomUUID(), type: 'takeaway', name: 'Dewi', items: [item], ...body},
      }),
    status: (id: string) => call<GuestOrder>(server.url, `GET /shop/${outletId}/orders/${id}`),
  };
}

function joinAsGuest(url: string, topic: string, params: object) {
  const socket = new Socket(`${url.replace('http', 'ws')}/socket`, {transport: WebSocket});
  onTestFinished(() => socket.disconnect());
  socket.connect();
  return new Promise(resolve =>
    socket
      .channel(topic, params)
      .join()
      .receive('ok', () => resolve('ok'))
      .receive('error', () => resolve('error')),
  );
}

test('the server prices the order, and a doubled checkout makes one', async () => {
  const {order, item, allStored} = await openShop();
  const body = {id: randomUUID(), total: 1, items: [{...item, price: 1, unitPrice: 1}]};
  const replies = await Promise.all([order(body), order(body)]);
  for (const reply of replies)
    expect(reply.body).toMatchObject({status: 'pending_accept', subtotal: 40_000, total: 44_000});
  expect(await allStored('order')).toHaveLength(1);
});

test('hidden products and products of other outlets are neither shown nor sold', async () => {
  const {till, coffee, outletId, order, storefront, allStored} = await openShop();
  for (const change of [
    {changes: {hidden: true}},
    {changes: {hidden: false}, availability: [{outletId, available: false}]},
  ]) {
    await till.do('product.save', {id: coffee.id, ...change});
    await till.sync();
    expect((await storefront()).items).toEqual([]);
    expect(await order()).toMatchObject({status: 409, body: {error: {code: 'item_unavailable'}}});
  }
  expect(await allStored('order')).toEqual([]);
});

test('a delivery needs an address, and a renewed table code ends the old one', async () => {
  const {till, tableId, order, storefront} = await openShop();
  expect((await order({type: 'delivery'})).status).toBe(400);
  expect((await storefront(`?table=${TABLE_CODE}`)).tableLabel).toBe('2');
  await till.do('table.save', {id: tableId, changes: {code: 'f'.repeat(32)}});
  await till.sync();
  expect((await storefront(`?table=${TABLE_CODE}`)).tableLabel).toBeNull();
  expect((await order({tableCode: TABLE_CODE})).body.error?.code).toBe('table_code_stale');
});

test('the shop says why it is closed', async () => {
  const {server, till, owner, outletId, order, storefront, write} = await openShop();
  const closure = async () => [(await storefront()).closed, (await order()).body.error?.code];
  expect(await closure()).toEqual([null, undefined]);

  server.clock.offsetMs = 2 * MINUTE_MS + 1000;
  expect(await closure()).toEqual(['unattended', 'shop_unattended']);
  await till.do('shop.save', {id: outletId, changes: {enabled: false}});
  await till.sync();
  expect(await closure()).toEqual(['switched_off', 'shop_switched_off']);
  expect((await storefront()).items).toEqual([]);

  await write(books =>
    books.put('business', {
      ...mustGet(books, 'business', owner.businessId),
      deletionRequestedAt: Date.now(),
    }),
  );
  expect(await closure()).toEqual(['being_deleted', 'shop_being_deleted']);
});

test("a member's number earns points, and the guest learns nothing from it", async () => {
  const {till, order, write, stored} = await openShop();
  const member = {
    id: randomUUID(),
    name: 'Ratna',
    phone: '6281234567890',
    points: 70,
    joinedAt: 0,
    aliasOf: null,
    erased: false,
  };
  await write(books => books.put('member', member));
  const known = (await order({phone: '0812-3456-7890'})).body;
  const unknown = (await order({phone: '0899-0000-1111'})).body;
  expect({...known, id: ''}).toEqual({...unknown, id: ''});

  await till.sync();
  await till.do('order.advance', {orderId: known.id, to: 'accepted'});
  const {lines, terms} = mustGet(till.store, 'order', known.id);
  await till.sell(lines, {orderId: known.id, terms, earnPer: 10_000});
  await till.sync();
  expect((await stored('member', member.id))?.points).toBe(74);
});

test('a guest sees only their own order, and cannot join the outlet', async () => {
  const {server, till, coffee, outletId, order, status} = await openShop();
  const tillsOrder = randomUUID();
  await till.do('order.edit', {orderId: tillsOrder, terms: till.terms(), add: [till.line(coffee)]});
  await till.sync();
  const {id} = (await order()).body;

  expect((await status(tillsOrder)).status).toBe(404);
  expect((await order({id: tillsOrder})).status).toBe(409);
  const topics = [guestTopic(id), guestTopic(tillsOrder), outletTopic(outletId)];
  expect(
    await Promise.all(topics.map(topic => joinAsGuest(server.url, topic, {outletId}))),
  ).toEqual(['ok', 'error', 'error']);
});

test("orders join their table's bill once accepted, and each guest still sees only their own lines", async () => {
  const {till, tableId, item, order, status} = await openShop();
  const first = (await order({tableCode: TABLE_CODE})).body;
  const second = (await order({tableCode: TABLE_CODE, items: [{...item, quantity: 1}]})).body;
  await till.sync();
  const bills = () => till.store.list('order').filter(isBill);
  expect(bills()).toEqual([]);
  expect(mustGet(till.store, 'table', tableId).seatedAt).toBeNull();

  for (const {id} of [first, second]) await till.do('order.advance', {orderId: id, to: 'accepted'});
  const [bill] = bills();
  expect(bills().map(each => [each.tableIds, priceOf(each).total])).toEqual([[[tableId], 66_000]]);
  await till.sell(bill?.lines ?? [], {orderId: bill?.id, terms: bill?.terms});
  await till.do('order.advance', {orderId: second.id, to: 'ready'});
  await till.sync();
  expect((await status(first.id)).body).toMatchObject({
    status: 'accepted',
    paid: true,
    total: 44_000,
  });
  expect((await status(second.id)).body).toMatchObject({
    status: 'ready',
    paid: true,
    total: 22_000,
  });
});

test.each(['rejection', 'sale'])(
  'an order rejected on one device and paid on another stays sold when the %s arrives first',
  async arrivesFirst => {
    const {till, anotherTill, order, status, allStored} = await openShop();
    const {id: orderId} = (await order()).body;
    await till.sync();
    const seller = await anotherTill();
    await seller.do('order.advance', {orderId, to: 'rejected'});
    await till.do('order.advance', {orderId, to: 'accepted'});
    const {lines, terms} = mustGet(till.store, 'order', orderId);
    await till.sell(lines, {orderId, terms});

    for (const device of arrivesFirst === 'sale' ? [till, seller] : [seller, till])
      expect((await device.sync()).state).toBe('online');
    expect(await allStored('sale')).toMatchObject([{total: 44_000, conflict: false}]);
    expect((await status(orderId)).body).toMatchObject({status: 'accepted', paid: true});
  },
);

test('the outlet hears order:new, the guest order:status, and ten minutes make an order overdue', async () => {
  const {server, till, outletId, order} = await openShop();
  const heard: string[] = [];
  const hear = (
    who: string,
    options: Pick<Parameters<typeof listen>[0], 'topic' | 'joinWith' | 'authorize'>,
  ) =>
    new Promise<void>(onJoin => {
      onTestFinished(
        listen({
          serverUrl: server.url,
          transport: WebSocket,
          onJoin,
          onEvent: event => heard.push(`${who} ${event}`),
          ...options,
        }),
      );
    });
  await hear('outlet', {topic: outletTopic(outletId), authorize: () => till.client.refresh()});
  const {id} = (await order()).body;
  await hear('guest', {topic: guestTopic(id), joinWith: {outletId}});
  await till.sync();
  const waiting = mustGet(till.store, 'order', id);
  expect(
    [9, 10].map(minutes => isOverdue(waiting, waiting.createdAt + minutes * MINUTE_MS)),
  ).toEqual([false, true]);

  await till.do('order.advance', {orderId: id, to: 'accepted'});
  await till.sync();
  await expect
    .poll(() => heard.filter(event => event.includes('order:')).sort(), {timeout: 20_000})
    .toEqual(['guest order:status', 'outlet order:new', 'outlet order:status']);
});

test('checkout is rate-limited', async () => {
  const {order} = await openShop();
  const id = randomUUID();
  const statuses: number[] = [];
  for (let count = 0; count < 61; count++) statuses.push((await order({id})).status);
  expect(statuses.slice(-2)).toEqual([200, 429]);
});

test("another business cannot claim an outlet's id", async () => {
  const {server, outletId, storefront} = await openShop();
  const other = await openCafe(server);
  await other.till.do('outlet.save', {id: outletId, changes: {name: 'Copy'}});
  expect(await other.till.sync()).toMatchObject({parked: 1});
  expect((await storefront()).outletName).toBe('Braga');
});

test('a shop link reads back, from the web and from the app scheme', () => {
  const link = {
    serverUrl: 'https://pos.example.com',
    outletId: randomUUID(),
    tableCode: TABLE_CODE,
  };
  expect(readShopLink(shopUrl(link))).toEqual(link);
  expect(
    readShopLink(
      `multioutletpos://shop?server=${encodeURIComponent(link.serverUrl)}&outlet=${link.outletId}&table=${TABLE_CODE}`,
    ),
  ).toEqual(link);
  expect(readShopLink('https://pos.example.com/shop?outlet=../../auth')).toBeNull();
});

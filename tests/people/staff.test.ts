import {randomUUID} from 'node:crypto';
import type {DeviceStatus, PullReply} from '@pos/core';
import {expect, test} from 'vitest';
import {call, expectOk, hire, signIn} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {openOutlet} from '../support/outlets';
import {TestTill} from '../support/testTill';

async function setUp() {
  const cafe = await openCafe();
  const coffee = await cafe.till.addProduct('Kopi Susu', 20_000);
  const losari = await openOutlet(cafe.till, {name: 'Losari'});
  const budi = await hire(cafe.server, cafe.owner);
  const counter = await TestTill.open(cafe.server.url, budi);
  await cafe.till.sync();
  await counter.openShift();
  const changeBudi = async (changes: object) => {
    await cafe.till.do('staff.save', {id: budi.id, changes});
    expect(await cafe.till.sync()).toMatchObject({state: 'online'});
  };
  return {...cafe, url: cafe.server.url, coffee, losari, budi, counter, changeBudi};
}

test('someone newly assigned to an outlet gets its older records, and leaves the last behind', async () => {
  const {url, owner, coffee, losari, counter, changeBudi} = await setUp();
  const there = await TestTill.open(url, {...owner, ...losari});
  const shiftId = await there.openShift();
  const olderSaleId = await there.sell([there.line(coffee, 2)]);
  await there.sync();
  await counter.sell([counter.line(coffee)]);

  counter.outletId = losari.outletId;
  expect(await counter.sync()).toMatchObject({failure: 'not_allowed', pending: 0});
  expect(counter.store.position.outletId).toBe(owner.outletId);

  await changeBudi({outletIds: [losari.outletId]});
  expect(await counter.sync()).toMatchObject({state: 'online'});
  const sales = await counter.store.filed('sale', counter.store.today());
  expect(sales.map(({id}) => id)).toEqual([olderSaleId]);
  expect(counter.store.list('shift').map(({id}) => id)).toEqual([shiftId]);
  expect(counter.stockOf(coffee)).toBe(-2);
});

test('someone deactivated is out at once, and their unsynced sales still arrive', async () => {
  const {server, url, owner, coffee, budi, counter, changeBudi, stored, allStored} = await setUp();
  const saleId = await counter.sell([counter.line(coffee)]);
  const {accessToken: token, refreshToken} = counter.person;
  await changeBudi({active: false});

  expect((await call(url, 'GET /sync/pull', {token})).status).toBe(401);
  expect(await counter.sync()).toMatchObject({failure: 'signed_out', pending: 2});
  await expect(signIn(url, budi.email)).rejects.toThrow('deactivated');

  await counter.signInAs((await hire(server, owner, {name: 'Citra'})).email);
  expect(await counter.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await stored('sale', saleId)).toMatchObject({cashierId: budi.id, total: 20_000});
  expect(await allStored('flag')).toEqual([]);

  await changeBudi({active: true});
  expect((await call(url, 'POST /auth/refresh', {body: {refreshToken}})).status).toBe(401);
  expect(await signIn(url, budi.email)).toMatchObject({role: 'cashier'});
});

test('sales queued under a right that has since been taken away arrive, flagged', async () => {
  const {coffee, losari, counter, changeBudi, stored, allStored} = await setUp();
  const saleId = await counter.sell([counter.line(coffee)]);
  await changeBudi({role: 'stock'});
  await changeBudi({outletIds: [losari.outletId]});
  expect(await counter.sync()).toMatchObject({pending: 0, parked: 0});
  expect(await stored('sale', saleId)).toBeDefined();
  expect(await allStored('flag')).toContainEqual(
    expect.objectContaining({code: 'author_lost_access', operationId: saleId}),
  );
});

test('nobody acts in the name of a person who is not signed in on their device', async () => {
  const {owner, budi, counter, stored} = await setUp();
  const promote = () =>
    counter.store.submit(owner.id, [
      {
        id: randomUUID(),
        kind: 'staff.save',
        data: {id: budi.id, changes: {extraPermissions: ['refund']}},
      },
    ]);
  await promote();
  await counter.sync();
  await counter.signInAs(owner.email);
  await call(counter.url, 'POST /auth/logout', {body: {refreshToken: counter.person.refreshToken}});
  await counter.signInAs(budi.email);
  await promote();
  await counter.sync();
  expect(counter.store.queue.map(({reason}) => reason?.code)).toEqual([
    'author_not_on_device',
    'not_allowed',
  ]);
  expect(await stored('staff', budi.id)).toMatchObject({extraPermissions: []});
});

test("the owner's rights can be neither given nor taken", async () => {
  const {owner, till, budi} = await setUp();
  const save = (id: string, changes: object) => till.do('staff.save', {id, changes});
  await expect(save(owner.id, {active: false})).rejects.toMatchObject({code: 'owner_is_fixed'});
  for (const changes of [{role: 'owner'}, {extraPermissions: ['manage']}])
    await expect(save(budi.id, changes)).rejects.toMatchObject({code: 'malformed'});
});

test("no pull holds a cost, an e-mail address or another outlet's sale", async () => {
  const {url, owner, coffee, losari, budi, counter, stockUp, allStored} = await setUp();
  const COST = 8_675_309;
  await stockUp(coffee, 1, COST);
  const ownSaleId = await counter.sell([counter.line(coffee)]);
  await counter.sync();
  const there = await TestTill.open(url, {...owner, ...losari});
  const otherShiftId = await there.openShift();
  const otherSaleId = await there.sell([there.line(coffee)]);
  await there.sync();
  expect(JSON.stringify(await allStored('sale'))).toContain(COST);

  for (const person of [budi, owner]) {
    let everything = '';
    for (let since = '', more = true; more;) {
      const query = `outletId=${owner.outletId}${since && `&since=${since}`}`;
      const page = await expectOk<PullReply>(url, `GET /sync/pull?${query}`, person);
      everything += JSON.stringify(page.changes);
      [since, more] = [page.cursor, page.more || page.backlog];
    }
    expect(everything).toContain(ownSaleId);
    for (const secret of [COST, 'backOffice', '@example.com', otherSaleId, otherShiftId])
      expect(everything).not.toContain(secret);
  }
});

test("the owner sees each device's outlet, last sync and backlog, and can revoke one", async () => {
  const {server, url, owner, till, coffee, budi, counter, stored} = await setUp();
  const {deviceId} = counter.person;
  const seen = async () =>
    (await expectOk<{devices: DeviceStatus[]}>(url, 'GET /devices', owner)).devices.find(
      ({id}) => id === deviceId,
    );
  // More than one push holds, and the line drops after the first.
  for (let sale = 0; sale < 202; sale++) await counter.sell([counter.line(coffee)]);
  counter.network.next('/sync/push', {delayMs: 0}, 'offline');
  server.clock.offsetMs = 3_600_000;
  expect(await counter.sync()).toMatchObject({state: 'offline', pending: 3});
  expect(await seen()).toMatchObject({outletId: owner.outletId, pending: 3, staffIds: [budi.id]});
  expect((await seen())?.lastContactAt).toBeGreaterThan(Date.now() + 3_000_000);

  const saleId = await counter.sell([counter.line(coffee)]);
  await expectOk(url, `POST /devices/${deviceId}/revoke`, owner);
  expect(await counter.sync()).toMatchObject({failure: 'signed_out', pending: 4});
  expect(await seen()).toMatchObject({revokedAt: expect.any(Number), staffIds: []});
  expect(await till.sync()).toMatchObject({state: 'online'});

  await counter.signInAs(budi.email);
  await counter.sync();
  expect(await stored('sale', saleId)).toBeDefined();
  expect(await seen()).toMatchObject({revokedAt: null, pending: 0});
});

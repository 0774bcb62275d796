import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {
  addDays,
  HOUR_MS,
  mustGet,
  referenceOf,
  REPORT_TYPES,
  reportQuerySchema,
  type CsvCell,
  type CustomerSummary,
  type ErasureRequest,
  type ReportType,
} from '@pos/core';
import {expect, test} from 'vitest';
import {
  askWhatWasDeleted,
  renameErasedStaff,
  scrubErasedCustomers,
} from '../../app/src/services/storeErasure';
import {backUp} from '../../server/src/backup/backUp';
import {restore} from '../../server/src/backup/restore';
import {finishDeletions} from '../../server/src/privacy';
import {flagOverdueRequests} from '../../server/src/privacy/customerErasure';
import {listLiveRecords} from '../../server/src/records/read';
import {answer} from '../../server/src/reports/questions';
import {call, expectOk, hire, hireByInvite, invite, PASSWORD, register} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {openOutlet} from '../support/outlets';
import {TestTill} from '../support/testTill';
import {
  contactOf,
  enrol,
  needlesOf,
  noted,
  openMarkedShop,
  orderOnline,
  payOrder,
  serveGuest,
  serveMember,
  syncCleanly,
  takeDelivery,
  voidSale,
  type Customer,
  type Shop,
} from './markedBusiness';
import {keysWith, rowsWith, startWatchedServer, type WatchedServer} from './traces';

const DEWI = {mark: 'zqdewi', phone: '81299887766'};
const RINA = {mark: 'zqrina', phone: '81211223344'};

/** Read on this thread: over HTTP, each server would first start two report threads. */
async function everyTotal({services: {db}}: WatchedServer, {till, owner: {businessId}}: Shop) {
  const today = till.store.today();
  const query = reportQuerySchema.parse({from: addDays(today, -2), to: addDays(today, 2)});
  const outletIds = (await listLiveRecords(db, businessId, 'outlet')).map(({id}) => id);
  const totalsOf = async (type: ReportType) => [
    type,
    (await answer(db, {businessId, outletIds, type, query})).totals,
  ];
  return Object.fromEntries(await Promise.all(REPORT_TYPES.map(totalsOf))) as object;
}

async function askAtTill(till: TestTill, customer: Customer) {
  const id = await till.do('erasure.request', contactOf(customer));
  await syncCleanly(till);
  return id;
}

const confirm = ({url, owner}: Shop, id: string) =>
  expectOk(url, `POST /privacy/requests/${id}/erasure`, owner);

/** Each till connects, and then neither the server nor a till holds any of the needles. */
async function expectGone(server: WatchedServer, tills: TestTill[], needles: string[]) {
  for (const till of [...tills, ...tills]) {
    await syncCleanly(till);
    await scrubErasedCustomers(till.store);
  }
  await finishDeletions(server.services);
  expect(await server.tracesOf(needles)).toEqual([]);
  for (const till of tills) expect(keysWith(till.storage, needles)).toEqual([]);
}

async function backUpNow({services}: WatchedServer) {
  const file = join(services.settings.DATA_DIR, 'backups', `${randomUUID()}.sqlite`);
  await backUp(services, file);
  return file;
}

async function restoreTo(server: WatchedServer, file: string, tills: TestTill[]) {
  await server.stop();
  await restore({env: server.env}, file);
  const restored = await startWatchedServer(server.env);
  for (const till of tills) till.url = restored.url;
  return restored;
}

async function secondTill({url, owner, till}: Shop, who = owner) {
  const terminalId = randomUUID();
  const changes = {outletId: owner.outletId, name: 'Teras', active: true};
  await till.do('terminal.save', {id: terminalId, changes});
  await till.sync();
  const other = await TestTill.open(url, {...who, terminalId});
  await other.openShift();
  await other.sync();
  return other;
}

test('an erased member is nowhere, also after a stale till pushes and after a restore', async () => {
  let server = await startWatchedServer();
  const shop = await openMarkedShop(server.url, 'senja');
  const {till, coffee} = shop;
  const [stale, twin] = [await secondTill(shop), await secondTill(shop)];
  const tills = [till, stale, twin];
  const needles = needlesOf(DEWI);
  const beforeSheCame = await backUpNow(server);

  // Enrolled on three tills that could not see each other.
  const aliasId = await enrol(twin, DEWI);
  await twin.sell([noted(twin, coffee, DEWI.mark)], {terms: {memberId: aliasId}});
  const unknownId = await enrol(stale, DEWI);
  const memberId = await serveMember(shop, DEWI);
  await serveMember(shop, RINA);
  await syncCleanly(twin);
  const twinsSale = await twin.sell([twin.line(coffee)], {terms: {memberId}});
  await syncCleanly(twin);

  await stale.sell([noted(stale, coffee, DEWI.mark)], {terms: {memberId: unknownId}});
  await payOrder(stale, await takeDelivery(stale, coffee, DEWI));
  await stale.do('erasure.request', contactOf(DEWI));
  await twin.do('member.save', {id: memberId, changes: {name: DEWI.mark}});
  await twin.do('points.adjust', {memberId, delta: 1, reason: DEWI.mark});
  await voidSale(twin, twinsSale, DEWI.mark);

  const requestId = await askAtTill(till, DEWI);
  const withHerInIt = await backUpNow(server);
  const totals = await everyTotal(server, shop);
  const rinas = await rowsWith(server.services.db, needlesOf(RINA));
  expect(await confirm(shop, requestId)).toEqual({reference: referenceOf(requestId)});
  await expectGone(server, [till], needles);
  expect(await everyTotal(server, shop)).toEqual(totals);
  expect(await rowsWith(server.services.db, needlesOf(RINA))).toEqual(rinas);
  expect(till.store.get('member', memberId)).toMatchObject({erased: true, points: 0});

  await expectGone(server, tills, needles);
  const withStaleSales = await everyTotal(server, shop);
  expect(withStaleSales).toMatchObject({
    day: {total: (totals as {day: {total: number}}).day.total + 60_000},
  });

  server = await restoreTo(server, withHerInIt, tills);
  expect(await server.tracesOf(needles)).toEqual([]);
  await expectGone(server, tills, needles);
  expect(await everyTotal(server, shop)).toEqual(withStaleSales);

  server = await restoreTo(server, beforeSheCame, tills);
  await expectGone(server, tills, needles);
  expect(
    till.store.list('member').filter(member => !member.erased && !member.aliasOf),
  ).toMatchObject([{name: `Bu ${RINA.mark}`}]);
});

test('a guest who is no member is erased, from shared and twice-sold bills too, and can come back', async () => {
  const server = await startWatchedServer();
  const shop = await openMarkedShop(server.url, 'senja');
  const {url, owner, till, coffee, table} = shop;
  const rival = await secondTill(shop);
  await serveGuest(shop, DEWI);

  const billId = randomUUID();
  const add = [noted(till, coffee, RINA.mark)];
  await till.do('order.edit', {orderId: billId, tableId: table.id, terms: till.terms(), add});
  await till.sync();
  await orderOnline(shop, DEWI, true);
  const [, hers] = mustGet(till.store, 'order', billId).lines;
  const lines = [{id: hers?.id ?? '', qtyMilli: 1000}];
  await payOrder(till, await till.do('order.split', {orderId: billId, lines}));
  const sharedSale = await payOrder(till, billId);
  const twiceSold = await takeDelivery(till, coffee, DEWI);
  await till.sync();
  await rival.sync();
  for (const each of [till, rival]) {
    await payOrder(each, twiceSold);
    await syncCleanly(each);
  }

  const {reference} = await expectOk<{reference: string}>(
    url,
    `POST /privacy/outlets/${owner.outletId}/requests`,
    {body: {name: DEWI.mark, phone: `+62 ${DEWI.phone}`}},
  );
  const {requests} = await expectOk<{requests: ErasureRequest[]}>(
    url,
    'GET /privacy/requests',
    owner,
  );
  const id = requests[0]?.id ?? '';
  expect(await expectOk<CustomerSummary>(url, `GET /privacy/requests/${id}`, owner)).toMatchObject({
    member: null,
    names: [`Ibu ${DEWI.mark}`],
    purchases: 4,
    orders: 6,
  });
  const {rows} = await expectOk<{rows: CsvCell[][]}>(
    url,
    `GET /privacy/requests/${id}/copy`,
    owner,
  );
  for (const said of ['Jalan', 'Pagar', 'Pedas', 'Keluhan'])
    expect(rows.join()).toContain(`${said} ${DEWI.mark}`);
  expect(rows.join()).not.toContain(RINA.mark);

  // The rival moves to another outlet, which leaves the first one's records on its disk.
  Object.assign(rival, await openOutlet(till, {name: 'Dago'}));
  await rival.sync();
  const totals = await everyTotal(server, shop);
  expect(await confirm(shop, id)).toEqual({reference});
  expect(await confirm(shop, id)).toEqual({reference});
  await expectGone(server, [till, rival], needlesOf(DEWI));
  expect(await everyTotal(server, shop)).toEqual(totals);
  expect((await till.store.fetch('sale', sharedSale))?.lines.map(line => line.note)).toEqual([
    RINA.mark,
    '',
  ]);

  server.clock.offsetMs += HOUR_MS;
  await till.sync();
  const memberId = await enrol(till, DEWI);
  const orderId = await takeDelivery(till, coffee, DEWI);
  await syncCleanly(till);
  expect(till.store.get('member', memberId)?.name).toBe(contactOf(DEWI).name);
  expect(await till.store.fetch('contact', orderId)).toMatchObject(contactOf(DEWI));
});

test('a delivery taken without a number is found by its whole address', async () => {
  const server = await startWatchedServer();
  const shop = await openMarkedShop(server.url, 'senja');
  const {till, coffee} = shop;
  const deliver = async (name: string, address: string, phone = '') => {
    const orderId = randomUUID();
    const add = [noted(till, coffee, name)];
    await till.do('order.edit', {
      orderId,
      terms: till.terms(),
      contact: {name, phone, address},
      add,
    });
    await payOrder(till, orderId);
  };
  await deliver(DEWI.mark, 'Jl. Braga 5');
  await deliver('zqneighbour', 'Jl. Braga 55');
  await deliver(RINA.mark, 'Jl. Braga 5', RINA.phone);
  const id = await till.do('erasure.request', {...contactOf(DEWI), address: 'jl braga 5 '});
  await syncCleanly(till);
  const othersRows = () => rowsWith(server.services.db, ['zqneighbour', RINA.mark]);
  const others = await othersRows();

  await confirm(shop, id);
  await expectGone(server, [till], needlesOf(DEWI));
  expect(await othersRows()).toEqual(others);
});

test('an erased employee is a numbered former one, and their unsent sales still arrive', async () => {
  let server = await startWatchedServer();
  const shop = await openMarkedShop(server.url, 'senja');
  const {url, owner, till, coffee} = shop;
  const budi = await hireByInvite(url, owner, {name: 'Budi zqbudi'});
  const needles = ['zqbudi', budi.email];
  const his = await secondTill(shop, budi);
  await his.sell([his.line(coffee)]);
  await syncCleanly(his);
  await expectOk(url, `POST /staff/${budi.id}/password-reset`, owner);
  await invite(url, (await openCafe(server)).owner, {email: budi.email});
  await till.sync();
  const staleEdit = await till.do('staff.save', {id: budi.id, changes: {active: true}});
  await his.sell([his.line(coffee, 2)]);
  const file = await backUpNow(server);
  const totals = await everyTotal(server, shop);

  const leave = (password: string) =>
    call(url, 'POST /account/deletion', {token: budi.token, body: {password}});
  expect((await leave('not the password')).status).toBe(403);
  expect((await leave(PASSWORD)).status).toBe(200);
  expect((await till.sync()).parked).toBe(1);
  await till.store.discard(staleEdit);
  await expectGone(server, [till], needles);
  expect(await everyTotal(server, shop)).toEqual(totals);
  expect(till.store.get('staff', budi.id)).toMatchObject({
    name: 'Former employee 1',
    active: false,
  });

  expect((await his.sync()).failure).toBe('signed_out');
  const {people} = await askWhatWasDeleted(his.client, {...owner, personIds: [owner.id, budi.id]});
  await renameErasedStaff(his.store, people);
  expect(keysWith(his.storage, needles)).toEqual([]);
  await his.signInAs(owner.email);
  await expectGone(server, [till, his], needles);
  const withHisLastSale = await everyTotal(server, shop);
  expect(withHisLastSale).toMatchObject({cashier: {orders: 2, total: 60_000}});

  server = await restoreTo(server, file, [till, his]);
  await his.signInAs(owner.email);
  await expectGone(server, [till, his], needles);
  expect(await everyTotal(server, shop)).toEqual(withHisLastSale);
  const body = {email: budi.email, password: PASSWORD, name: 'Budi'};
  expect((await call(server.url, 'POST /auth/login', {body})).status).toBe(401);
  expect((await call(server.url, 'POST /auth/register', {body})).status).toBe(200);
});

test('renaming a former employee offline keeps showing work that was sent but not yet pulled', async () => {
  const {server, owner, till} = await openCafe();
  const budi = await hire(server, owner);
  await till.sync();
  const id = randomUUID();
  await till.do('category.save', {id, changes: {name: 'Kopi'}});
  till.network.next('/sync/pull', 'offline');
  await till.sync();
  expect(till.store.queue).toMatchObject([{status: 'acknowledged'}]);

  await renameErasedStaff(till.store, [{id: budi.id, formerName: 'Former employee 1'}]);
  await till.restart();
  expect(till.store.get('staff', budi.id)?.name).toBe('Former employee 1');
  expect(till.store.get('category', id)?.name).toBe('Kopi');
});

test('the public page deletes a deactivated or unattached account, and leads an owner on', async () => {
  const {server, owner, stored} = await openCafe();
  const leave = ({email}: {email: string}, password = PASSWORD) =>
    call(server.url, 'POST /privacy/account-deletion', {body: {email, password, language: 'id'}});
  const loner = await register(server.url, 'zqloner');
  expect(await leave(loner, 'wrong')).toEqual(await leave({email: 'nobody@example.com'}, 'wrong'));
  expect((await leave(loner)).status).toBe(200);
  expect(await rowsWith(server.services.db, ['zqloner', loner.email])).toEqual({});
  expect(await leave(owner)).toMatchObject({status: 409, body: {error: {code: 'owner_account'}}});

  for (const number of [1, 2]) {
    const former = await hire(server, owner, {active: false} as object);
    await leave(former);
    expect((await stored('staff', former.id))?.name).toBe(`Mantan karyawan ${number}`);
  }
});

test('a public request reveals nothing and erases nothing, and alerts the owner after 48 hours', async () => {
  const {server, owner, till, stored, allStored} = await openCafe();
  const {url, services} = server;
  const memberId = await enrol(till, DEWI);
  await till.sync();
  const ask = (phone: string, outletId = owner.outletId) =>
    call(url, `POST /privacy/outlets/${outletId}/requests`, {body: {name: '', phone}});
  for (const {phone} of [DEWI, RINA, DEWI]) {
    expect(await ask(phone)).toEqual({
      status: 200,
      body: {reference: expect.stringMatching(/^[0-9A-F]{4}-[0-9A-F]{4}$/)},
    });
  }
  expect((await ask('not a number')).status).toBe(400);
  expect((await ask(DEWI.phone, randomUUID())).status).toBe(404);

  const [first, second] = await allStored('erasureRequest');
  const path = `/privacy/requests/${first?.id}`;
  const branch = await openOutlet(till, {name: 'Dago'});
  const outsiders = [
    [{token: ''}, 401],
    [await hire(server, owner), 403],
    [await hire(server, owner, {role: 'crm', outletIds: [branch.outletId]}), 403],
    [(await openCafe(server)).owner, 404],
  ] as const;
  for (const [{token}, status] of outsiders) {
    for (const route of [
      `GET ${path}`,
      `GET ${path}/copy`,
      `POST ${path}/erasure`,
      `DELETE ${path}`,
    ])
      expect((await call(url, route, {token})).status).toBe(status);
  }

  const openFlagsAfter = async (hours: number) => {
    server.clock.offsetMs += hours * HOUR_MS;
    await flagOverdueRequests(services);
    return (await allStored('flag')).filter(flag => flag.resolvedAt === null).length;
  };
  expect(await openFlagsAfter(47)).toBe(0);
  expect(await openFlagsAfter(2)).toBe(3);
  await expectOk(url, `DELETE /privacy/requests/${second?.id}`, owner);
  expect(await openFlagsAfter(1)).toBe(2);
  expect((await stored('member', memberId))?.erased).toBe(false);
  await expectOk(url, `POST ${path}/erasure`, owner);
  expect(await openFlagsAfter(1)).toBe(0);
  expect(await allStored('erasureRequest')).toEqual([]);
});

import {randomUUID} from 'node:crypto';
import {readFileSync, statSync, truncateSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS, phoneMark, type Storefront} from '@pos/core';
import Sqlite from 'better-sqlite3';
import {sql} from 'kysely';
import {expect, onTestFinished, test, vi} from 'vitest';
import {askWhatWasDeleted, removeBusinessKeys} from '../../app/src/services/storeErasure';
import {backUp} from '../../server/src/backup/backUp';
import {dailyBackup} from '../../server/src/backup/dailyBackup';
import {restore} from '../../server/src/backup/restore';
import {chunks} from '../../server/src/db/chunks';
import {finishDeletions} from '../../server/src/privacy';
import {waitForRoomInWal} from '../../server/src/privacy/compaction';
import {eraseAgain} from '../../server/src/privacy/eraseAgain';
import {closeBusiness} from '../../server/src/privacy/purge';
import {startAcquirer} from '../payments/localAcquirer';
import {call, expectOk, hire, PASSWORD, type Owner} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {Random} from '../support/random';
import {engine, startTestServer, type TestServer} from '../support/testServer';
import {fillBusiness, openMarkedShop, syncCleanly} from './markedBusiness';
import {everyRow, filesWith, keysWith, rowsWith, startWatchedServer} from './traces';

/** The only tables that hold nothing of any one business's. */
const SERVER_TABLES = ['secrets'];

const requestDeletion = (url: string, {token}: Owner, password = PASSWORD) =>
  call<{purgeAt: number}>(url, 'POST /business/deletion', {token, body: {password}});
const cancelDeletion = (url: string, {token}: Owner) =>
  call(url, 'DELETE /business/deletion', {token});

async function later(server: TestServer, ms: number) {
  server.clock.offsetMs += ms;
  await finishDeletions(server.services);
}

const signInStatus = async (url: string, {email}: Owner) =>
  (await call(url, 'POST /auth/login', {body: {email, password: PASSWORD}})).status;

test('after 30 days nothing of a business is left, and the other business is unchanged', async () => {
  const acquirer = await startAcquirer();
  onTestFinished(acquirer.stop);
  // The other jobs would change rows by themselves as the clock moves, so only this test runs any.
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => void vi.useRealTimers());
  const server = await startWatchedServer(acquirer.env);
  const {url, services} = server;
  const {db, settings} = services;
  const doomed = await fillBusiness(url, 'zqdoomed', '81299887766');
  const other = await fillBusiness(url, 'zqother', '81211223344');
  const {till, owner, coffee} = doomed;
  const shopState = async () =>
    (await expectOk<Storefront>(url, `GET /shop/${owner.outletId}`)).closed;

  expect((await requestDeletion(url, owner)).status).toBe(200);
  const filled = Object.keys(await rowsWith(db, doomed.ids));
  const unfilled = Object.keys(await everyRow(db)).filter(table => !filled.includes(table));
  expect(unfilled, 'a new table needs a row from fillBusiness').toEqual(SERVER_TABLES);
  expect(await shopState()).not.toBeNull();

  const intact = await everyRow(db);
  await later(server, 29 * DAY_MS);
  expect(await everyRow(db)).toEqual(intact);

  expect((await cancelDeletion(url, owner)).status).toBe(200);
  await later(server, 2 * DAY_MS);
  await till.sell([till.line(coffee)]);
  await syncCleanly(till);
  expect(till.store.get('business', owner.businessId)?.deletionRequestedAt).toBeNull();
  expect(await shopState()).toBeNull();

  await requestDeletion(url, owner);
  await later(server, 30 * DAY_MS - MINUTE_MS);
  await till.sell([till.line(coffee)]);
  await syncCleanly(till);
  await dailyBackup.run(services);
  const backups = () => filesWith(settings.DATA_DIR, doomed.texts);
  await till.sell([till.line(coffee)]);
  const others = await rowsWith(db, other.ids);

  await later(server, MINUTE_MS);
  expect((await till.sync()).failure).toBe('signed_out');
  expect(await server.tracesOf(doomed.texts)).toEqual([]);
  expect(Object.keys(await rowsWith(db, doomed.ids))).toEqual(['erasure_list']);
  expect(await rowsWith(db, other.ids)).toEqual(others);
  expect(await signInStatus(url, owner)).toBe(401);
  await other.till.sell([other.till.line(other.coffee)]);
  await syncCleanly(other.till);

  expect(backups().length > 0).toBe(engine === 'sqlite');
  server.clock.offsetMs += 14 * DAY_MS;
  await dailyBackup.run(services);
  expect(backups()).toEqual([]);
});

test('only the owner, with the password, can request it, and asking again moves no date', async () => {
  const {server, owner} = await openCafe();
  const {url} = server;
  const everyGrant = ['sell', 'stock', 'seller', 'crm', 'reports', 'refund'] as const;
  const cashier = await hire(server, owner, {extraPermissions: [...everyGrant]});
  expect((await requestDeletion(url, {...owner, token: ''})).status).toBe(401);
  expect((await requestDeletion(url, cashier)).status).toBe(403);
  expect((await requestDeletion(url, owner, 'not the password')).status).toBe(403);
  expect((await call(url, 'POST /business/deletion', {...owner, body: {}})).status).toBe(400);
  await later(server, 31 * DAY_MS);

  const {purgeAt} = (await requestDeletion(url, owner)).body;
  await later(server, DAY_MS);
  expect((await requestDeletion(url, owner)).body.purgeAt).toBe(purgeAt);
  expect((await cancelDeletion(url, cashier)).status).toBe(403);
  server.clock.offsetMs += 29 * DAY_MS;
  expect((await cancelDeletion(url, owner)).status).not.toBe(200);
});

test('cancelling works from a script that calls every request JSON, with or without a body', async () => {
  const {server, owner} = await openCafe();
  await requestDeletion(server.url, owner);
  const headers = {authorization: `Bearer ${owner.token}`, 'content-type': 'application/json'};
  const send = (method: string) => fetch(`${server.url}/business/deletion`, {method, headers});
  expect((await send('POST')).status).toBe(400);
  expect(await (await send('DELETE')).json()).toEqual({deletionRequestedAt: null, purgeAt: null});
});

test('a purge that a crash cut short is finished at start-up, in tables that it has never heard of', async () => {
  const first = await startWatchedServer();
  const {owner} = await openMarkedShop(first.url, 'zqcrashed');
  const {db} = first.services;
  await sql`create table later_feature (business_id text, id text, said text, primary key (business_id, id))`.execute(
    db,
  );
  // Deleting every other row of uneven ones makes SQLite leave stray copies, in spite of secure delete.
  const random = new Random(8);
  const rows = Array.from({length: 6000}, (_, index) => {
    const [id, word] = index % 2 ? [owner.businessId, 'zqcrashed '] : ['another', 'untouched '];
    return sql`(${id}, ${`${random.int(0, 1e9)}-${index}`}, ${word.repeat(random.int(5, 100))})`;
  });
  for (const some of chunks(rows))
    await sql`insert into later_feature values ${sql.join(some)}`.execute(db);
  await closeBusiness(db, {type: 'business', id: owner.businessId, at: 1, accountIds: []});
  await first.stop();

  const second = await startWatchedServer(first.env);
  await expect.poll(() => second.tracesOf(['zqcrashed']), {timeout: 60_000}).toEqual([]);
  expect((await everyRow(second.services.db)).later_feature).toHaveLength(3000);
});

test.runIf(engine === 'sqlite')(
  'a purge waits while a reader keeps a large log alive',
  async () => {
    const {services} = await startWatchedServer();
    const file = services.sqliteFile ?? '';
    const reader = new Sqlite(file, {readonly: true});
    onTestFinished(() => void reader.close());
    reader.exec('begin');
    reader.prepare('select * from secrets').all();
    await services.db.insertInto('secrets').values({name: 'later', value: ''}).execute();
    truncateSync(`${file}-wal`, 200_000_000);

    const waiting = waitForRoomInWal(services).then(() => 'went on');
    expect(await Promise.race([waiting, sleep(200, 'waiting')])).toBe('waiting');
    reader.exec('commit');
    await waiting;
    expect(statSync(`${file}-wal`).size).toBeLessThan(1_000_000);
  },
);

test('a restore neither brings a purged business back nor revives a cancelled request', async () => {
  const first = await startWatchedServer();
  const {url, env, services} = first;
  const purged = await openMarkedShop(url, 'zqpurged');
  const spared = await openMarkedShop(url, 'zqspared');
  const waiting = await openMarkedShop(url, 'zqwaiting');
  await requestDeletion(url, spared.owner);
  const file = join(services.settings.DATA_DIR, 'backups', 'by-hand.sqlite');
  await backUp(services, file);
  await cancelDeletion(url, spared.owner);
  await requestDeletion(url, purged.owner);
  await later(first, 30 * DAY_MS);
  await requestDeletion(url, waiting.owner);
  await first.stop();

  await restore({env}, file);
  const second = await startWatchedServer(env);
  expect(await second.tracesOf(['zqpurged'])).toEqual([]);
  await later(second, 59 * DAY_MS);
  expect(await signInStatus(second.url, waiting.owner)).toBe(200);
  await later(second, 2 * DAY_MS);
  expect(await signInStatus(second.url, waiting.owner)).toBe(401);
  expect(await signInStatus(second.url, spared.owner)).toBe(200);
});

test('a purge takes its erased customers off the erasure list, on every machine', async () => {
  const server = await startWatchedServer();
  const {url, services} = server;
  async function cafeThatErased(phone: string) {
    const {owner, till} = await openCafe(server);
    const id = await till.do('erasure.request', {name: '', phone});
    await syncCleanly(till);
    await expectOk(url, `POST /privacy/requests/${id}/erasure`, owner);
    return {owner, marks: [phoneMark(phone) ?? '']};
  }
  const doomed = await cafeThatErased('81299887766');
  const other = await cafeThatErased('81211223344');
  const file = join(services.settings.DATA_DIR, 'erased.jsonl');
  const ofAnotherMachine = readFileSync(file);

  await requestDeletion(url, doomed.owner);
  await later(server, 30 * DAY_MS);
  expect(await server.tracesOf(doomed.marks)).toEqual([]);

  writeFileSync(file, ofAnotherMachine);
  await eraseAgain(services);
  expect(await server.tracesOf(doomed.marks)).toEqual([]);
  expect(await server.tracesOf(other.marks)).toContain('erased.jsonl');
});

test('a wrong clock, a 401, a server error and a server that never knew it all wipe nothing', async () => {
  const {server, owner, till} = await openCafe(undefined, {clock: () => Date.now() + 400 * DAY_MS});
  const holding = {businessId: owner.businessId, personIds: [owner.id]};
  const ask = () => askWhatWasDeleted(till.client, holding);
  const nothing = {business: false, people: []};
  await requestDeletion(server.url, owner);
  expect((await till.sync()).state).toBe('online');
  expect(await ask()).toEqual(nothing);

  await call(server.url, 'POST /auth/logout', {body: {refreshToken: till.person.refreshToken}});
  expect((await till.sync()).failure).toBe('signed_out');
  expect(await ask()).toEqual(nothing);

  await later(server, 30 * DAY_MS);
  for (const fault of ['fail', 'refuse', 'offline', 'drop-reply'] as const) {
    till.network.next('/privacy/erased', fault);
    await expect(ask()).rejects.toThrow();
  }
  expect((await ask()).business).toBe(true);
  till.url = (await startTestServer()).url;
  expect(await ask()).toEqual(nothing);
});

test('scenario 21: after a wipe the store writes nothing back, and another business keeps its own', async () => {
  const {server, owner, till} = await openCafe();
  const neighbour = await openCafe(server, {storage: till.storage});
  const coffee = await till.addProduct('zqwiped', 20_000);
  await till.openShift();
  await till.sync();
  await neighbour.till.addProduct('Teh', 5000);

  const underWay = till.sell([till.line(coffee)]);
  await till.store.close();
  await removeBusinessKeys(till.storage, owner.businessId);
  await underWay;
  await expect(
    till.do('category.save', {id: randomUUID(), changes: {name: 'Baru'}}),
  ).rejects.toThrow();
  await till.sync();
  expect(keysWith(till.storage, ['zqwiped', owner.businessId])).toEqual([]);

  await neighbour.till.restart();
  expect(neighbour.till.loop.status.pending).toBe(1);
});

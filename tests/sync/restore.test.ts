import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {DAY_MS, type Kind} from '@pos/core';
import {expect, onTestFinished, test} from 'vitest';
import {backUp} from '../../server/src/backup/backUp';
import {dailyBackup} from '../../server/src/backup/dailyBackup';
import {backupsFolder} from '../../server/src/backup/files';
import {finishRestore, restore} from '../../server/src/backup/restore';
import {databaseFile} from '../../server/src/db/sqlite';
import {recordFrom, selectRecords} from '../../server/src/records/read';
import {hire} from '../support/accounts';
import {openBusyShop} from '../support/busyShop';
import {CLI, spawnServer} from '../support/spawnServer';
import {engine, freshEnvironment, startTestServer} from '../support/testServer';
import {TestTill} from '../support/testTill';
import {cafeWithCoffee} from './coffeeCafe';

/** A café whose server can be backed up, and replaced by one restored from that backup. */
async function restorableCafe() {
  const cafe = await cafeWithCoffee(20_000, {}, await startTestServer({embedded: 'exclusive'}));
  let {server} = cafe;
  const {env} = server;
  const file = join(env.DATA_DIR ?? '', 'backup.sqlite');
  return {
    ...cafe,
    file,
    current: () => server,
    backUp: () => backUp(server.services, file),
    async restore(...tills: TestTill[]) {
      await server.stop();
      await restore({env}, file);
      server = await startTestServer({env, embedded: 'exclusive'});
      for (const till of [cafe.till, ...tills]) till.url = server.url;
    },
    allStored: async <K extends Kind>(kind: K) =>
      (
        await selectRecords(server.services.db, cafe.owner.businessId)
          .where('kind', '=', kind)
          .execute()
      ).map(recordFrom<K>),
  };
}

const command = (env: NodeJS.ProcessEnv, ...args: string[]) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {env});

test('the commands back up while a till sells, and a restore loses none of its sales', async () => {
  const env = await freshEnvironment();
  let server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop()));
  const {till, owner, threeLines} = await openBusyShop(server.url, 1, 3);
  const file = join(env.DATA_DIR ?? '', 'copies', 'backup.sqlite');
  let sales = 0;
  let backedUp = false;
  const backingUp = command(env, 'backup', file).finally(() => (backedUp = true));
  for (let since = 0; since < 3; since += backedUp ? 1 : 0, sales++) {
    await till.sell(threeLines());
    await till.sync();
  }
  await backingUp;
  expect(statSync(file).mode & 0o077).toBe(0);

  await server.stop();
  expect((await command(env, 'restore', file)).stdout).toContain('kept for 14 days');
  server = await spawnServer(env);
  const salesOnServer = async () =>
    (await TestTill.open(server.url, owner)).store.get('shift', till.shiftId)?.saleCount;
  expect(await salesOnServer()).toBeLessThan(sales);
  till.url = server.url;
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await salesOnServer()).toBe(sales);
});

test('a sale waits for the member that another till has yet to resend', async () => {
  const cafe = await restorableCafe();
  const {till, coffee} = cafe;
  const office = await cafe.anotherTill();
  await cafe.backUp();
  const memberId = randomUUID();
  await office.do('member.enrol', {id: memberId, name: 'Dewi', phone: '081234567890'});
  const tea = await office.addProduct('Teh', 8000);
  await office.sync();
  await till.sync();
  await till.sell([till.line(coffee)], {terms: {memberId}, earnPer: 10_000});
  await till.do('product.save', {id: tea.id, changes: {soldByWeight: true}});
  await till.sync();

  await cafe.restore(office);
  expect(await till.sync()).toMatchObject({state: 'online', pending: 2, parked: 0});
  expect(till.stockOf(coffee)).toBe(9);
  await till.restart();
  await office.sync();
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await cafe.allStored('member')).toMatchObject([{points: 2}]);
  expect(till.store.get('product', tea.id)).toMatchObject({name: 'Teh', soldByWeight: true});
  expect(await cafe.allStored('flag')).toEqual([]);
});

test('when that other till never returns, the sale is taken after three days and flagged', async () => {
  const cafe = await restorableCafe();
  const {till, coffee} = cafe;
  await cafe.backUp();
  await cafe.restore();
  await till.sell([till.line(coffee)], {terms: {memberId: randomUUID()}, earnPer: 10_000});
  expect(await till.sync()).toMatchObject({pending: 1});
  cafe.current().clock.offsetMs = 3 * DAY_MS;
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await cafe.allStored('flag')).toMatchObject([{code: 'member_unknown'}]);
});

test('the sales of someone hired since the backup come back, under one flag', async () => {
  const cafe = await restorableCafe();
  const {server, owner, till, coffee} = cafe;
  await cafe.backUp();
  const cashier = await hire(server, owner);
  await till.signInAs(cashier.email);
  await till.sync();
  for (let count = 0; count < 2; count++) await till.sell([till.line(coffee)]);
  await till.sync();

  await cafe.restore();
  await till.sync();
  expect(till.signedOut).toBe(true);
  await till.signInAs(owner.email);
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect((await cafe.allStored('sale')).map(sale => sale.cashierId)).toEqual([
    cashier.id,
    cashier.id,
  ]);
  expect(await cafe.allStored('flag')).toMatchObject([
    {code: 'sign_in_lost', authorId: cashier.id},
  ]);
});

test('a second restore in the middle of a resend loses nothing either', async () => {
  const cafe = await restorableCafe();
  const {till, coffee} = cafe;
  await cafe.backUp();
  await till.sell([till.line(coffee)]);
  await till.sync();
  await cafe.restore();

  till.network.meanwhile('/sync/push', () => cafe.restore());
  await till.sync();
  expect(await till.sync()).toMatchObject({state: 'online'});
  expect(await cafe.allStored('sale')).toHaveLength(1);
});

test('after-restore makes devices resend, and leaves a parked operation parked', async () => {
  const {server, till, coffee, write, allStored} = await restorableCafe();
  await till.do('product.save', {id: coffee.id, changes: {soldByWeight: true}});
  await write(books => books.remove('product', coffee.id));
  expect(await till.sync()).toMatchObject({parked: 1});
  await write(books => books.put('product', coffee));

  const steps = new Set();
  till.loop.subscribe(() => steps.add(till.loop.status.progress?.step));
  await finishRestore({env: server.env, embedded: 'shared'});
  expect(await till.sync()).toMatchObject({parked: 1});
  expect(steps).toContain('resending');
  expect(await allStored('product')).toMatchObject([{soldByWeight: false}]);
});

test('a file that is not a sound backup changes nothing, and a backup replaces no other file', async () => {
  const cafe = await restorableCafe();
  const {env, services} = cafe.server;
  await cafe.backUp();
  await cafe.backUp();
  const sound = readFileSync(cafe.file);
  for (const content of ['', 'Kopi Senja', sound.subarray(0, sound.length / 2)]) {
    writeFileSync(cafe.file, content);
    await expect(restore({env}, cafe.file)).rejects.toThrow('not a sound backup');
  }
  await expect(restore({env}, `${cafe.file}.missing`)).rejects.toThrow('There is no file');
  writeFileSync(cafe.file, 'Resep rahasia');
  await expect(cafe.backUp()).rejects.toThrow('is not a backup');

  if (services.sqliteFile) {
    await expect(backUp(services, services.sqliteFile)).rejects.toThrow('is not a backup');
    writeFileSync(cafe.file, sound);
    await expect(restore({env}, cafe.file)).rejects.toThrow('Another server');
  }
  expect(await cafe.till.sync()).toMatchObject({state: 'online'});
  expect(await cafe.allStored('product')).toHaveLength(1);
});

test.runIf(engine === 'sqlite')('a damaged database is set aside by a restore', async () => {
  const cafe = await restorableCafe();
  await cafe.backUp();
  await cafe.server.stop();
  writeFileSync(databaseFile(cafe.server.services.settings.DATA_DIR), 'damaged');
  await cafe.restore();
  expect(await cafe.allStored('product')).toHaveLength(1);
});

test.runIf(engine === 'sqlite')('a backup is made each day and kept for 14', async () => {
  const {server} = await restorableCafe();
  const folder = backupsFolder(server.services.settings.DATA_DIR);
  const runOnDay = (day: number) => {
    server.clock.offsetMs = day * DAY_MS - (Date.now() % DAY_MS) + DAY_MS / 2;
    return dailyBackup.run(server.services);
  };
  await runOnDay(1);
  const [first = ''] = readdirSync(folder);
  writeFileSync(join(folder, 'mine.sqlite'), '');
  for (const day of [1, 2, 14]) await runOnDay(day);
  expect(readdirSync(folder)).toHaveLength(4);
  await runOnDay(15);
  expect([first, 'mine.sqlite'].map(name => existsSync(join(folder, name)))).toEqual([false, true]);
});

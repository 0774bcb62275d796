import {join} from 'node:path';
import {checkOperation, DAY_MS, expectedCash, mustGet, OPERATIONS} from '@pos/core';
import Sqlite from 'better-sqlite3';
import {describe, expect, test} from 'vitest';
import {DeviceStore} from '../../app/src/sync/deviceStore';
import {STORE_FORMAT} from '../../app/src/sync/shelf';
import {restore} from '../../server/src/backup/restore';
import {databaseFile} from '../../server/src/db/sqlite';
import {openServices} from '../../server/src/services';
import {MemoryStorage} from '../support/memoryStorage';
import {engine, freshEnvironment, startTestServer} from '../support/testServer';
import {TestTill} from '../support/testTill';
import {installationNames, readInstallation, readOperations} from './fixture';

function writeDatabase(file: string, statements: string[]): void {
  const database = new Sqlite(file);
  database.exec(`begin; ${statements.join(';')}; commit`).close();
}

function storageWith(entries: Record<string, string>): MemoryStorage {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(entries)) storage.values.set(key, value);
  return storage;
}

describe.each(installationNames())('%s', name => {
  const {recordedAt, database, device, signIn} = readInstallation(name);

  test('opens, and its till delivers the queue that it held through the upgrade', async () => {
    const env = await freshEnvironment();
    const start = Date.now();
    const now = () => recordedAt + DAY_MS + Date.now() - start;
    // The fixture is a SQLite database, which PostgreSQL takes as it would an old backup.
    const file =
      engine === 'sqlite' ? databaseFile(env.DATA_DIR ?? '') : join(env.DATA_DIR ?? '', 'old');
    writeDatabase(file, database);
    if (engine === 'postgres') await restore({env, now}, file);
    const server = await startTestServer({env, now, embedded: 'exclusive'});

    const till = await TestTill.open(server.url, signIn, {
      ...signIn,
      storage: storageWith(device),
      clock: now,
    });
    expect(till.loop.status).toMatchObject({state: 'online', pending: 0});
    const [coffee] = till.store.list('product');
    const [order] = till.store.list('order');
    if (!coffee || !order) throw new Error('The product or the open order is gone');
    await till.sell(order.lines, {orderId: order.id});
    await till.sync();

    for (const each of [till, await TestTill.open(server.url, signIn, {clock: now})]) {
      const {store} = each;
      expect(expectedCash(mustGet(store, 'shift', till.shiftId))).toBe(175_000);
      expect([each.stockOf(coffee), store.list('member')[0]?.points, store.list('order')]).toEqual([
        6,
        6,
        [],
      ]);
    }
  });

  test('a store or a database from a newer release is refused, and left as it is', async () => {
    const [key = '', state = ''] =
      Object.entries(device).find(([key]) => key.endsWith('/shelf')) ?? [];
    const newer = {
      ...device,
      [key]: JSON.stringify({...JSON.parse(state), format: STORE_FORMAT + 1}),
    };
    const storage = storageWith(newer);
    const opening = DeviceStore.open({storage, businessId: key.split('/')[0] ?? '', deviceId: ''});
    await expect(opening).rejects.toThrow('newer release');
    expect(Object.fromEntries(storage.values)).toEqual(newer);

    const {DATA_DIR = ''} = await freshEnvironment();
    writeDatabase(databaseFile(DATA_DIR), [
      ...database,
      "insert into kysely_migration values ('999_later', '2099')",
    ]);
    await expect(openServices({env: {DATA_DIR}})).rejects.toThrow('newer release');
  });
});

test('every operation that a release has made is still read', () => {
  const operations = readOperations();
  const read = operations.map(operation => checkOperation(operation).envelope);
  const current = Object.entries(OPERATIONS).map(([kind, {version}]) => `${kind} ${version}`);
  expect(read.map(({kind, version}) => `${kind} ${version}`)).toEqual(
    expect.arrayContaining(current),
  );
});

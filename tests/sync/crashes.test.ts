import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {ONE_UNIT, sum, type Kind} from '@pos/core';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {databaseFile} from '../../server/src/db/sqlite';
import {recordFrom, selectRecords} from '../../server/src/records/read';
import {openServices} from '../../server/src/services';
import {signIn} from '../support/accounts';
import {openBusyShop, pushAll} from '../support/busyShop';
import {createDatabase, freePort, startPostgres} from '../support/postgres';
import {Random} from '../support/random';
import {spawnServer} from '../support/spawnServer';
import {engine, freshEnvironment} from '../support/testServer';
import {cafeWithCoffee} from './coffeeCafe';

const KILLS = process.env.npm_lifecycle_event === 'test:crash' ? 100 : 2;
const TILLS = 4;
const PATIENCE = {timeout: 60_000, interval: 5};

/** Tills that push without pause. An acknowledged sale is never sent again, so its loss would show. */
async function underLoad(env: NodeJS.ProcessEnv) {
  const settings = {...env, PORT: String(await freePort()), LOG_LEVEL: 'silent'};
  const load = {server: await spawnServer(settings), acknowledged: [] as string[], failures: 0};
  const {url} = load.server;
  const {owner, sealedSale} = await openBusyShop(url, 1, 5);
  const random = new Random(1);
  let token = owner.token;
  let phase: 'selling' | 'finishing' | 'abandoned' = 'selling';
  onTestFinished(async () => {
    phase = 'abandoned';
    await load.server.stop('SIGKILL');
  });

  const tills = Array.from({length: TILLS}, async () => {
    while (phase === 'selling') {
      const operations = Array.from({length: random.int(1, 10)}, sealedSale);
      const body = JSON.stringify({operations});
      while (
        !(await pushAll(url, token, body).then(
          () => true,
          () => false,
        ))
      ) {
        if ((phase as string) === 'abandoned') return;
        load.failures += 1;
        await sleep(50);
      }
      load.acknowledged.push(...operations.map(({id}) => id));
    }
  });
  const moreOf = async (count: () => number) => {
    const before = count();
    await expect.poll(count, PATIENCE).toBeGreaterThan(before);
  };

  return {
    load,
    random,
    aSaleLands: () => moreOf(() => load.acknowledged.length),
    aPushFails: () => moreOf(() => load.failures),
    async restartServer() {
      load.server = await spawnServer(settings);
      token = (await signIn(url, owner.email)).accessToken;
    },
    async expectEachSaleOnce() {
      phase = 'finishing';
      await Promise.all(tills);
      const {db, close} = await openServices({env, embedded: 'shared'});
      const all = async <K extends Kind>(kind: K) =>
        (await selectRecords(db, owner.businessId).where('kind', '=', kind).execute()).map(
          recordFrom<K>,
        );
      const [sales, shifts, stock] = [await all('sale'), await all('shift'), await all('stock')];
      await close();
      expect(sales.map(sale => sale.id).sort()).toEqual(load.acknowledged.sort());
      expect(shifts).toMatchObject([
        {saleCount: sales.length, tenders: {cash: sum(sales, sale => sale.total)}},
      ]);
      const sold = sum(sales, sale => sum(sale.lines, line => line.qtyMilli));
      expect(sum(stock, level => level.qtyMilli) / ONE_UNIT).toBe(-sold / ONE_UNIT);
    },
  };
}

test(
  `${KILLS} kill -9s under load lose no acknowledged sale and double none`,
  {timeout: KILLS * 60_000},
  async () => {
    const run = await underLoad(await freshEnvironment());
    for (let kill = 0; kill < KILLS; kill++) {
      await run.aSaleLands();
      await sleep(run.random.int(0, 100));
      await run.load.server.stop('SIGKILL');
      await run.restartServer();
    }
    await run.aSaleLands();
    await run.expectEachSaleOnce();
  },
);

test.runIf(engine === 'postgres')(
  'a server outlasts a crash of PostgreSQL, and so does every sale',
  async () => {
    const cluster = await startPostgres({durable: true});
    onTestFinished(cluster.remove);
    const run = await underLoad({
      ...(await freshEnvironment()),
      DATABASE_URL: await createDatabase(cluster.url),
    });
    for (let crash = 0; crash < Math.ceil(KILLS / 20); crash++) {
      await run.aSaleLands();
      cluster.crash();
      await run.aPushFails();
      cluster.start();
    }
    await run.aSaleLands();
    await run.expectEachSaleOnce();
  },
);

test.runIf(engine === 'sqlite' && process.platform === 'linux')(
  'a server whose files cannot grow acknowledges nothing, and recovers by itself',
  async () => {
    const run = await underLoad(await freshEnvironment());
    const {child, dataDir} = run.load.server;
    const limitFiles = (bytes: number | 'unlimited') =>
      execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
    await run.aSaleLands();
    limitFiles(statSync(`${databaseFile(dataDir)}-wal`).size + 100_000);
    await run.aPushFails();
    limitFiles('unlimited');
    await run.aSaleLands();
    await run.expectEachSaleOnce();
  },
);

test.runIf(engine === 'sqlite')(
  'a full database takes no operation ahead of the one that did not fit',
  async () => {
    const {server, till, coffee, allStored} = await cafeWithCoffee();
    const {db, log} = server.services;
    log.level = 'silent';
    const {shiftId} = till;
    await till.sell(Array.from({length: 200}, () => till.line(coffee)));
    await till.do('shift.close', {shiftId, countedCash: 0});

    await sql`pragma max_page_count = 1`.execute(db);
    expect(await till.sync()).toMatchObject({state: 'error', failure: 'server_fault', pending: 2});
    expect(await allStored('shift')).toMatchObject([{closing: null}]);
    await sql`pragma max_page_count = 1000000`.execute(db);
    expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
    expect(await allStored('shift')).toMatchObject([{saleCount: 1}]);
  },
);

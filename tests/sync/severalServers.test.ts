import {HOUR_MS, outletTopic, SYNC_HINT} from '@pos/core';
import {describe, expect, onTestFinished, test} from 'vitest';
import WebSocket from 'ws';
import {listen} from '../../app/src/services/socket';
import {AREAS} from '../../server/src/areas';
import {openBusyShop, pushAll} from '../support/busyShop';
import {openCafe} from '../support/cafe';
import {spawnServer} from '../support/spawnServer';
import {engine, freshEnvironment, startTestServer} from '../support/testServer';
import {TestTill} from '../support/testTill';

describe.runIf(engine === 'postgres')('two servers on one PostgreSQL', () => {
  test('pushes, pulls and live events cross between them, and no row is skipped', async () => {
    const {DATABASE_URL} = await freshEnvironment();
    // Started together, so that they also race to create the tables.
    const servers = await Promise.all([spawnServer({DATABASE_URL}), spawnServer({DATABASE_URL})]);
    for (const server of servers) onTestFinished(async () => void (await server.stop()));
    const [{url: one}, {url: two}] = servers;
    const {owner, till, sealedSale} = await openBusyShop(one, 1, 3);
    const watcher = await TestTill.open(two, owner);

    const events: string[] = [];
    await new Promise<void>(onJoin =>
      onTestFinished(
        listen({
          serverUrl: two,
          topic: outletTopic(owner.outletId),
          authorize: async () => owner.token,
          onJoin,
          onEvent: event => events.push(event),
          transport: WebSocket,
        }),
      ),
    );
    const first = sealedSale();
    await pushAll(one, owner.token, JSON.stringify({operations: [first]}));
    await expect.poll(() => events, {timeout: 30_000}).toContain(SYNC_HINT);

    const ids = [first.id];
    const selling = Promise.all(
      Array.from({length: 6}, async (_, index) => {
        for (let count = 0; count < 15; count++) {
          const sale = sealedSale();
          const body = JSON.stringify({operations: [sale]});
          // Some go to both at once, as a retry after a timeout would.
          const targets = index < 2 ? [one, two] : [index % 2 ? one : two];
          await Promise.all(targets.map(url => pushAll(url, owner.token, body)));
          ids.push(sale.id);
        }
      }),
    );
    let sold = false;
    void selling.finally(() => (sold = true));
    const shownIds = async () => {
      const {store} = watcher;
      const days = new Set([first.day ?? '', store.today()]);
      const sales = await Promise.all([...days].map(day => store.filed('sale', day)));
      return sales.flat().map(sale => sale.id);
    };
    while (!sold) {
      watcher.url = watcher.url === one ? two : one;
      await watcher.sync();
      // Every pull is of whole transactions.
      expect(await shownIds()).toHaveLength(
        watcher.store.get('shift', till.shiftId)?.saleCount ?? -1,
      );
    }
    await selling;
    await watcher.sync();
    expect((await shownIds()).sort()).toEqual(ids.sort());
    expect(watcher.store.get('shift', till.shiftId)?.saleCount).toBe(ids.length);
  });

  test('jobs that run on both at once do their work once', async () => {
    const {server, till, allStored} = await openCafe();
    const other = await startTestServer({env: {DATABASE_URL: server.env.DATABASE_URL}});
    await till.do('erasure.request', {name: 'Dewi', phone: '081234567890'});
    await till.sync();

    const runs = [server, other].flatMap(({services, clock}) => {
      clock.offsetMs = 49 * HOUR_MS;
      return AREAS.flatMap(area => area.jobs ?? []).map(job => job.run(services));
    });
    await Promise.all(runs);
    expect(await allStored('flag')).toMatchObject([{code: 'erasure_overdue'}]);
  });
});

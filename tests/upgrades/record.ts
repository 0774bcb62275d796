// Records today's formats as fixtures: `npx tsx tests/upgrades/record.ts NAME`, once for each release.
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {LOYALTY_ID, ONE_UNIT, OPERATIONS, seal} from '@pos/core';
import {withSqlite} from '../../server/src/backup/files';
import {databaseFile} from '../../server/src/db/sqlite';
import {openServices} from '../../server/src/services';
import {startServer} from '../../server/src/startServer';
import {openSimulatedServer} from '../simulation/server';
import {simulate} from '../simulation/simulate';
import {createOwner} from '../support/accounts';
import {TestTill} from '../support/testTill';
import {FIXTURES, readOperations, type Installation} from './fixture';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the release');
const DATA_DIR = mkdtempSync(join(tmpdir(), 'pos-fixture-'));
const env = {DATA_DIR, PORT: '0', LOG_LEVEL: 'error'};
const save = (file: string, value: unknown) =>
  writeFileSync(join(FIXTURES, file), `${JSON.stringify(value, null, 2)}\n`);

function dump(file: string): string[] {
  return withSqlite(file, database => {
    const column = (query: string) => database.prepare(query).pluck().all() as string[];
    const tables = column(
      "select name from sqlite_master where type = 'table' and name != 'secrets' order by rowid",
    );
    const rows = tables.flatMap(table => {
      const values = column(`select name from pragma_table_info('${table}')`).map(
        name => `quote("${name}")`,
      );
      return column(
        `select 'insert into ${table} values (' || ${values.join(" || ',' || ")} || ')' from ${table}`,
      );
    });
    return column('select sql from sqlite_master where sql is not null order by rowid').concat(
      rows,
    );
  });
}

/** upgrades.test.ts carries this story on, and expects its figures. */
async function recordInstallation(): Promise<Installation> {
  const server = await startServer(await openServices({env}));
  const owner = await createOwner(server.url);
  const till = await TestTill.open(server.url, owner);
  const coffee = await till.addProduct('Kopi Susu', 20_000);
  const item = {productId: coffee.id, variantId: coffee.variants[0]?.id ?? ''};
  const memberId = randomUUID();
  const sell = (cups: number) =>
    till.sell([till.line(coffee, cups)], {terms: {memberId}, earnPer: 10_000});
  await till.do('loyalty.save', {id: LOYALTY_ID, changes: {earnPer: 10_000}});
  await till.do('member.enrol', {id: memberId, name: 'Dewi', phone: '081234567890'});
  await till.do('stock.purchase', {lines: [{...item, qtyMilli: 10 * ONE_UNIT, unitCost: 8000}]});
  await till.openShift(100_000);
  await till.do('order.edit', {
    orderId: randomUUID(),
    terms: till.terms(),
    add: [till.line(coffee)],
  });
  await sell(1);
  await till.sync();

  await sell(2);
  await till.do('shift.moveCash', {
    shiftId: till.shiftId,
    direction: 'out',
    amount: 5000,
    reason: 'Es batu',
  });
  await server.stop();
  const {email, outletId, terminalId} = owner;
  return {
    recordedAt: Date.now(),
    database: dump(databaseFile(DATA_DIR)),
    device: Object.fromEntries(till.storage.values),
    signIn: {email, outletId, terminalId, deviceKey: till.person.deviceKey},
  };
}

/** Adds the kinds and versions that are new, as the simulation makes them. */
async function recordOperations() {
  const operations = readOperations();
  const missing = new Set(
    Object.entries(OPERATIONS).flatMap(([kind, {version}]) =>
      operations.some(known => known.kind === kind && known.version === version) ? [] : kind,
    ),
  );
  const server = await openSimulatedServer(env);
  for (let seed = 1; missing.size > 0; seed++) {
    if (seed > 2000) throw new Error(`The simulation never makes ${[...missing].join(', ')}`);
    for (const [kind, intent] of (await simulate(server, seed)).made) {
      const stamp = {authorId: randomUUID(), outletId: randomUUID(), at: server.clock.now};
      if (missing.delete(kind)) operations.push(seal(intent, stamp));
    }
  }
  await server.close();
  return operations;
}

try {
  save(`installation-${name}.json`, await recordInstallation());
  save('operations.json', await recordOperations());
} finally {
  rmSync(DATA_DIR, {recursive: true});
}

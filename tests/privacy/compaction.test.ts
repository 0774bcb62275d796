import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@pos/core';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {createAccount} from '../../server/src/accounts/passwords';
import {eraseAccount} from '../../server/src/privacy/accountDeletion';
import {compact, QUICK_TO_REWRITE_BYTES} from '../../server/src/privacy/compaction';
import {openServices} from '../../server/src/services';
import {PASSWORD} from '../support/accounts';
import {engine, freshEnvironment} from '../support/testServer';

const NOON_WIB = Date.parse('2027-01-06T12:00+07:00');

/** A large database that no job touches, in which an account was erased at noon. */
async function afterErasure() {
  let time = NOON_WIB;
  const services = await openServices({env: await freshEnvironment(), now: () => time});
  onTestFinished(services.close);
  const {db} = services;
  await sql`create table bulk as select zeroblob(${QUICK_TO_REWRITE_BYTES})`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  const email = `${randomUUID()}@example.com`;
  const id = await createAccount(db, {email, name: 'Budi', password: PASSWORD});
  const entry = {type: 'account', id, at: time, businessId: null, formerName: ''} as const;
  await eraseAccount(services, id, async () => entry);

  // SQLite counts each rewrite as a change of the schema.
  const version = async () =>
    JSON.stringify(await sql`pragma schema_version`.execute(db).then(({rows}) => rows));
  async function rewritesAfter(ms: number) {
    time = NOON_WIB + ms;
    const before = await version();
    await compact(services);
    return (await version()) !== before;
  }
  return {db, rewritesAfter};
}

const embedded = test.runIf(engine === 'sqlite');

embedded('a large database is rewritten once, at 03.00 WIB', async () => {
  const {rewritesAfter} = await afterErasure();
  expect(await rewritesAfter(MINUTE_MS)).toBe(false);
  expect(await rewritesAfter(15 * HOUR_MS - MINUTE_MS)).toBe(false);
  expect(await rewritesAfter(15 * HOUR_MS)).toBe(true);
  expect(await rewritesAfter(15 * HOUR_MS + MINUTE_MS)).toBe(false);
});

embedded(
  'a server that is off at night rewrites after a day, and rests after a failure',
  async () => {
    const {db, rewritesAfter} = await afterErasure();
    expect(await rewritesAfter(24 * HOUR_MS - MINUTE_MS)).toBe(false);
    await sql`pragma query_only = on`.execute(db);
    await expect(rewritesAfter(24 * HOUR_MS)).rejects.toThrow();
    await sql`pragma query_only = off`.execute(db);
    expect(await rewritesAfter(24 * HOUR_MS + MINUTE_MS)).toBe(false);
    expect(await rewritesAfter(25 * HOUR_MS)).toBe(true);
  },
);

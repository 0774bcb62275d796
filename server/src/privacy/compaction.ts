import {stat} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS, HOUR_MS, wallClock} from '@pos/core';
import {sql} from 'kysely';
import type {Db, Tables} from '../db/tables';
import type {Services} from '../services';

export const QUICK_TO_REWRITE_BYTES = 32_000_000;
const LARGEST_WAL_BYTES = 128_000_000;
const QUIET_HOUR_WIB = 3;

type Step = Tables['erasure_list']['next_step'];

/** False when a reader still needs the log. It never waits, because waiting would stop every till. */
export async function truncateWal({db, sqliteFile}: Services): Promise<boolean> {
  if (!sqliteFile) return true;
  return db.connection().execute(async connection => {
    const {rows} = await sql<{timeout: number}>`pragma busy_timeout`.execute(connection);
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const result = await sql<{busy: number}>`pragma wal_checkpoint(truncate)`.execute(connection);
      return result.rows[0]?.busy === 0;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(rows[0]?.timeout ?? 0)}`.execute(connection);
    }
  });
}

/** While a backup or a report reads, the log only grows, and a large purge would fill the disk. */
export async function waitForRoomInWal(services: Services): Promise<void> {
  if (!services.sqliteFile) return;
  if ((await stat(`${services.sqliteFile}-wal`)).size <= LARGEST_WAL_BYTES) return;
  while (!(await truncateWal(services))) await sleep(500);
}

const waitingFor = (db: Db, step: Step) =>
  db.selectFrom('erasure_list').select(['id', 'at']).where('next_step', '=', step).execute();

export async function advance(db: Db, entries: {id: string}[], step: Step): Promise<void> {
  for (const {id} of entries) {
    await db.updateTable('erasure_list').set({next_step: step}).where('id', '=', id).execute();
  }
}

/** Sync waits while the file is rewritten, so a large one waits for the night, or a day at most. */
async function isGoodMoment(file: string, now: number, waiting: {at: number}[]) {
  return (
    (await stat(file)).size <= QUICK_TO_REWRITE_BYTES ||
    wallClock(now, 'WIB').hour() === QUIET_HOUR_WIB ||
    waiting.some(({at}) => now - at >= DAY_MS)
  );
}

const failedAt = new WeakMap<Db, number>();

/** A rewrite that fails, as on a full disk, holds up sync too, so it is not tried every minute. */
async function rewrite({db, now}: Services): Promise<boolean> {
  if (now() - (failedAt.get(db) ?? -Infinity) < HOUR_MS) return false;
  try {
    await sql`vacuum`.execute(db);
    return true;
  } catch (error) {
    failedAt.set(db, now());
    throw error;
  }
}

/**
 * Clears erased text out of the embedded database's files. Secure delete zeroes what is deleted, but
 * not the stray copies that SQLite leaves when it rearranges a page; only a rewrite removes those.
 */
export async function compact(services: Services): Promise<void> {
  const {db, sqliteFile, now} = services;
  const waiting = await waitingFor(db, 'compact');
  if (waiting.length > 0) {
    if (!sqliteFile) return advance(db, waiting, null);
    if ((await isGoodMoment(sqliteFile, now(), waiting)) && (await rewrite(services)))
      await advance(db, waiting, 'truncate');
  }
  const rewritten = await waitingFor(db, 'truncate');
  if (waiting.length + rewritten.length > 0 && (await truncateWal(services)))
    await advance(db, rewritten, null);
}

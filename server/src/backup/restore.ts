import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {databaseFile, lockDataDir} from '../db/sqlite';
import {eraseAgain} from '../privacy/eraseAgain';
import {openServices, type ServiceOptions, type Services} from '../services';
import {OperatorError, readSettings} from '../settings';
import {backUp} from './backUp';
import {copyToPostgres} from './copyTables';
import {backupsFolder, inScratchFolder, moveIntoPlace, snapshot, withSqlite} from './files';

async function using<T>(options: ServiceOptions, use: (services: Services) => Promise<T>) {
  const services = await openServices(options);
  return use(services).finally(services.close);
}

/** Voids the devices' cursors, which makes each resend the operations that it has kept. */
export async function markRestored({db, now}: Services): Promise<void> {
  await db.updateTable('businesses').set({history: randomUUID(), restored_at: now()}).execute();
}

async function copyIfSound(file: string, copy: string): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const unsound = (why: string) =>
    new OperatorError(`${file} is not a sound backup (${why}). Nothing was changed.`);
  try {
    await snapshot(file, copy);
    withSqlite(copy, database => {
      database.prepare('select history from businesses').get();
      const verdict = database.pragma('integrity_check(1)', {simple: true});
      if (verdict !== 'ok') throw unsound('it is damaged');
      database.pragma('application_id = 0');
    });
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? unsound(error.message) : error;
  }
}

/** The old database may be damaged, so it is moved as it is and never opened. */
async function replaceEmbedded(dataDir: string, staged: string, replaced: string) {
  const file = databaseFile(dataDir);
  const unlock = lockDataDir(dataDir);
  try {
    for (const suffix of ['-wal', ''])
      if (existsSync(file + suffix)) await rename(file + suffix, replaced + suffix);
    await rm(`${file}-shm`, {force: true});
    await moveIntoPlace(staged, file);
  } finally {
    unlock();
  }
}

/**
 * Replaces the database with a backup from either engine and any earlier release. Returns where
 * the replaced data was put, or null if there was none.
 */
export async function restore(options: ServiceOptions, file: string): Promise<string | null> {
  const {DATA_DIR, DATABASE_URL} = readSettings(options.env);
  const at = new Date((options.now ?? Date.now)());
  const folder = backupsFolder(DATA_DIR);
  const replaced = join(folder, `replaced-${at.toISOString().replaceAll(':', '')}.sqlite`);
  await mkdir(folder, {recursive: true, mode: 0o700});

  await inScratchFolder(folder, async scratch => {
    await copyIfSound(file, databaseFile(scratch));
    await using({...options, env: {DATA_DIR: scratch}}, async staged => {
      await markRestored(staged);
      if (!DATABASE_URL) return;
      await using(options, async live => {
        await backUp(live, replaced);
        await copyToPostgres(staged.db, live.db);
      });
    });
    if (!DATABASE_URL) await replaceEmbedded(DATA_DIR, databaseFile(scratch), replaced);
  });
  await using(options, eraseAgain);
  return existsSync(replaced) ? replaced : null;
}

/** For a database that was put back by other means, such as `pg_restore` or a disk snapshot. */
export const finishRestore = (options: ServiceOptions) =>
  using(options, async services => {
    await markRestored(services);
    await eraseAgain(services);
  });

import {chmod, mkdir, mkdtemp, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import Sqlite from 'better-sqlite3';

/** In the header of a backup and not of a live database, so that only a backup is ever replaced. */
export const BACKUP_MARK = 0x504f5342;
export const SCRATCH_PREFIX = '.pos-partial-';

export const backupsFolder = (dataDir: string) => join(dataDir, 'backups');

export function withSqlite<T>(file: string, use: (database: Sqlite.Database) => T): T {
  const database = new Sqlite(file, {fileMustExist: true});
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** A private folder on the same disk as `parent`, so that a finished file can be moved at once. */
export async function inScratchFolder<T>(parent: string, use: (folder: string) => Promise<T>) {
  await mkdir(parent, {recursive: true, mode: 0o700});
  const folder = await mkdtemp(join(parent, SCRATCH_PREFIX));
  try {
    return await use(folder);
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}

/** Copies a database a few pages at a time, while others write to it. */
export async function snapshot(file: string, copy: string): Promise<void> {
  const database = new Sqlite(file, {readonly: true, fileMustExist: true, timeout: 30_000});
  try {
    // Without a read transaction the copy would start again after every sale.
    database.exec('begin; select count(*) from sqlite_master');
    await database.backup(copy);
  } finally {
    database.close();
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** After a power cut `file` is either as it was or whole. */
export async function moveIntoPlace(finished: string, file: string): Promise<void> {
  await chmod(finished, 0o600);
  await flush(finished, 'r+');
  await rename(finished, file);
  // Windows cannot open a folder.
  if (process.platform !== 'win32') await flush(dirname(file), 'r');
}

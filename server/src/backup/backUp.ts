import {existsSync, statSync} from 'node:fs';
import {dirname} from 'node:path';
import {databaseFile} from '../db/sqlite';
import {openServices, type Services} from '../services';
import {OperatorError} from '../settings';
import {copyFromPostgres} from './copyTables';
import {BACKUP_MARK, inScratchFolder, moveIntoPlace, snapshot, withSqlite} from './files';

function isReplaceable(file: string): boolean {
  if (!existsSync(file)) return true;
  try {
    return (
      statSync(file).size === 0 ||
      withSqlite(file, found => found.pragma('application_id', {simple: true})) === BACKUP_MARK
    );
  } catch {
    return false;
  }
}

async function writeBackup(file: string, fill: (folder: string) => Promise<void>): Promise<void> {
  if (!isReplaceable(file))
    throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
  await inScratchFolder(dirname(file), async folder => {
    await fill(folder);
    withSqlite(databaseFile(folder), copy => {
      copy.pragma('journal_mode = DELETE');
      copy.pragma(`application_id = ${BACKUP_MARK}`);
    });
    await moveIntoPlace(databaseFile(folder), file);
  });
}

export const backUpEmbedded = (sqliteFile: string, file: string) =>
  writeBackup(file, folder => snapshot(sqliteFile, databaseFile(folder)));

/** Writes one moment's state of every business to a SQLite file, from either engine. */
export function backUp({db, sqliteFile, log}: Services, file: string): Promise<void> {
  if (sqliteFile) return backUpEmbedded(sqliteFile, file);
  return writeBackup(file, async DATA_DIR => {
    const copy = await openServices({env: {DATA_DIR}, log});
    await copyFromPostgres(db, copy.db).finally(copy.close);
  });
}

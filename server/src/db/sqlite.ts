import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import {OperatorError} from '../settings';
import type {Db, Tables} from './tables';

export const databaseFile = (dataDir: string) => join(dataDir, 'pos.sqlite');

class ImmediateDriver extends SqliteDriver {
  // A plain BEGIN fails at once, instead of waiting, when another process writes first.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function openSqlite(file: string, {readonly = false} = {}): Db {
  const database = new Sqlite(file, {readonly, timeout: 30_000});
  if (!readonly) {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('secure_delete = ON');
  }
  database.pragma('cache_size = -48000');
  const dialect = new SqliteDialect({database});
  dialect.createDriver = () => new ImmediateDriver({database});
  dialect.createAdapter = () => new AtomicMigrations();
  return new Kysely<Tables>({dialect});
}

/** Keeps a second server out of the folder. The lock ends with the process, even on `kill -9`. */
export function lockDataDir(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), {timeout: 0});
  try {
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new OperatorError(`Another server is using ${dataDir}. Stop it, or set DATA_DIR.`);
    }
    throw error;
  }
  return () => void lock.close();
}

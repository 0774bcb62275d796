import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';
import {OperatorError} from '../settings';
import type {Db, Tables} from './tables';

export const databaseFile = (dataDir: string) => join(dataDir, 'pos.sqlite');

const MOST_KEPT_STATEMENTS = 500;
const LONGEST_KEPT_STATEMENT = 2000;

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({database: withKeptStatements(database)});
  }

  // A plain BEGIN fails at once, instead of waiting, when another process writes first.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // A full disk ends the transaction by itself, and a failed ROLLBACK would hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Parsing a small query takes longer than running it, so recent statements are kept. */
function withKeptStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => void database.close(),
    prepare(text) {
      const known = kept.get(text);
      if (known && !known.busy) return known;
      const statement = database.prepare(text);
      if (kept.size === MOST_KEPT_STATEMENTS) kept.clear();
      if (text.length <= LONGEST_KEPT_STATEMENT) kept.set(text, statement);
      return statement;
    },
  };
}

export function openSqlite(file: string, {readonly = false} = {}): Db {
  const database = new Sqlite(file, {readonly, timeout: 30_000});
  if (!readonly) {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('secure_delete = ON');
    // Every commit is flushed to the log. Folding the log in less often writes a busy page once.
    database.pragma('wal_autocheckpoint = 10000');
  }
  database.pragma('cache_size = -48000');
  const dialect = new SqliteDialect({database});
  dialect.createDriver = () => new ImmediateDriver(database);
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

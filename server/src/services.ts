import {mkdirSync} from 'node:fs';
import {AREAS} from './areas';
import {migrate} from './db/migrate';
import {storageMigrations} from './db/migrations';
import {openPostgres} from './db/postgres';
import {databaseFile, lockDataDir, openSqlite} from './db/sqlite';
import type {Db} from './db/tables';
import {createLog, type Log} from './log';
import {inProcessBus, postgresBus, type Bus} from './realtime/bus';
import {Bookkeeper} from './records/bookkeeper';
import {blameDisk, OperatorError, readSettings, type Settings} from './settings';

export interface Services {
  settings: Settings;
  /** For an area's own settings, read with `parseEnvironment`. */
  env: NodeJS.ProcessEnv;
  db: Db;
  /** The embedded database's file; null on PostgreSQL and in memory. */
  sqliteFile: string | null;
  bus: Bus;
  bookkeeper: Bookkeeper;
  log: Log;
  now(): number;
  close(): Promise<void>;
}

export interface ServiceOptions {
  env: NodeJS.ProcessEnv;
  /** `shared` is for commands that run beside a server. `memory` is for tests. */
  embedded?: 'exclusive' | 'shared' | 'memory';
  now?: () => number;
  log?: Log;
}

export async function openServices({
  env,
  embedded = 'exclusive',
  now = Date.now,
  ...options
}: ServiceOptions) {
  const settings = readSettings(env);
  const log = options.log ?? createLog(settings.LOG_LEVEL);
  const url = settings.DATABASE_URL;
  const sqliteFile = url || embedded === 'memory' ? null : databaseFile(settings.DATA_DIR);
  let unlock: (() => void) | undefined;
  let db: Db | undefined;

  try {
    mkdirSync(settings.DATA_DIR, {recursive: true, mode: 0o700});
    if (!url && embedded === 'exclusive') unlock = lockDataDir(settings.DATA_DIR);
    db = url ? openPostgres(url, log) : openSqlite(sqliteFile ?? ':memory:');
    if (url) await checkConnection(db);
    const migrations = AREAS.reduce(
      (all, area) => ({...all, ...area.migrations}),
      storageMigrations,
    );
    await migrate(db, migrations);
  } catch (error) {
    await db?.destroy();
    unlock?.();
    return blameDisk(`Cannot use DATA_DIR ${settings.DATA_DIR}`)(error);
  }

  const bus = url ? await postgresBus(url, db, log) : inProcessBus();
  const projections = AREAS.flatMap(area => area.project ?? []);
  const bookkeeper = new Bookkeeper({db, bus, log, now, projections});
  const close = async () => {
    await bus.close();
    await db.destroy();
    unlock?.();
  };
  return {settings, env, db, sqliteFile, bus, bookkeeper, log, now, close} satisfies Services;
}

async function checkConnection(db: Db) {
  try {
    await db.selectNoFrom(query => query.lit(1).as('one')).execute();
  } catch (error) {
    throw new OperatorError(`Cannot use the database in DATABASE_URL: ${(error as Error).message}`);
  }
}

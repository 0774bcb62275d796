import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Log} from '../log';
import type {Db, Tables} from './tables';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string, log: Log): Db {
  const pool = new pg.Pool({connectionString, max: 10, connectionTimeoutMillis: 10_000});
  // Without these listeners a database restart would end the process.
  const noteLoss = (err: Error) => log.warn({err}, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));
  return new Kysely<Tables>({dialect: new PostgresDialect({pool})});
}

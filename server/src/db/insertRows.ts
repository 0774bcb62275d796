import {SqliteAdapter, type Compilable} from 'kysely';
import {chunks} from './chunks';
import type {Db} from './tables';

/**
 * Runs an insert for many rows in the way that is fastest on each engine. The rows must have the
 * same keys in the same order, and be the statement's only parameters.
 */
export async function insertRows<Row extends object>(
  db: Db,
  rows: readonly Row[],
  statement: (rows: Row[]) => Compilable,
): Promise<void> {
  const executor = db.getExecutor();
  if (!(executor.adapter instanceof SqliteAdapter)) {
    for (const some of chunks(rows)) await db.executeQuery(statement(some));
  } else if (rows[0]) {
    // One prepared row at a time needs no parsing and no statement journal.
    const compiled = statement([rows[0]]).compile();
    await executor.provideConnection(async connection => {
      for (const row of rows)
        await connection.executeQuery({...compiled, parameters: Object.values(row)});
    });
  }
}

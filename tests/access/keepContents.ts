import type {Kysely} from 'kysely';
import {chunks} from '../../server/src/db/chunks';
import type {Db} from '../../server/src/db/tables';

export type Row = Record<string, unknown>;

/** Remembers the whole database, to say what a request changed and to put it back. */
export async function keepContents(typed: Db) {
  const db = typed as unknown as Kysely<Record<string, Row>>;
  // Sorted, `accounts` is put back before the tables that refer to it.
  const tables = (await db.introspection.getTables()).map(({name}) => name).sort();
  const read = async (table: string) =>
    (await db.selectFrom(table).selectAll().execute()).map(row => JSON.stringify(row));
  const kept = new Map<string, Set<string>>();
  for (const table of tables) kept.set(table, new Set(await read(table)));

  async function changesIn(table: string): Promise<Row[]> {
    const [before, after] = [kept.get(table) ?? new Set<string>(), new Set(await read(table))];
    return [...before, ...after]
      .filter(row => before.has(row) !== after.has(row))
      .map(row => JSON.parse(row) as Row);
  }

  /** Puts everything back, and returns the rows that had been added, changed or removed. */
  return async function undo(): Promise<Row[]> {
    const changes = await Promise.all(tables.map(changesIn));
    const accountsChanged = changes[tables.indexOf('accounts')]?.length !== 0;
    for (const [index, table] of tables.entries()) {
      if (!accountsChanged && changes[index]?.length === 0) continue;
      await db.deleteFrom(table).execute();
      const rows = [...(kept.get(table) ?? [])].map(row => JSON.parse(row) as Row);
      for (const some of chunks(rows)) await db.insertInto(table).values(some).execute();
    }
    return tables.flatMap((table, index) => changes[index]?.map(row => ({table, ...row})) ?? []);
  };
}

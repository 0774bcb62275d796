import {sql} from 'kysely';
import {insertRows} from '../db/insertRows';
import type {Db} from '../db/tables';

type Row = Record<string, unknown>;
const PAGE = 1000;

/** The product's tables in the order they were created, so that each follows those it refers to. */
async function tablesOf(sqlite: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(sqlite);
  return rows.map(row => row.name);
}

async function replaceTables(
  db: Db,
  tables: string[],
  pagesOf: (table: string) => AsyncIterable<Row[]>,
) {
  await db.transaction().execute(async target => {
    for (const table of [...tables].reverse())
      await sql`delete from ${sql.table(table)}`.execute(target);
    for (const table of tables) {
      for await (const rows of pagesOf(table))
        await insertRows(target, rows, some => target.insertInto(table as never).values(some));
    }
  });
}

/** Copies one snapshot, so servers can go on selling. */
export async function copyFromPostgres(postgres: Db, sqlite: Db): Promise<void> {
  const tables = await tablesOf(sqlite);
  const snapshot = postgres.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute(source =>
    replaceTables(sqlite, tables, async function* (table) {
      await sql`declare pages cursor for select * from ${sql.table(table)}`.execute(source);
      for (;;) {
        const {rows} = await sql<Row>`fetch ${sql.lit(PAGE)} from pages`.execute(source);
        if (rows.length === 0) break;
        yield rows;
      }
      await sql`close pages`.execute(source);
    }),
  );
}

/** Replaces everything in PostgreSQL, in one transaction. */
export async function copyToPostgres(sqlite: Db, postgres: Db): Promise<void> {
  await replaceTables(postgres, await tablesOf(sqlite), async function* (table) {
    let page: Row[] = [];
    for await (const row of sqlite
      .selectFrom(table as 'records')
      .selectAll()
      .stream()) {
      if (page.push(row) < PAGE) continue;
      yield page;
      page = [];
    }
    yield page;
  });
}

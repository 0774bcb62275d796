import {setImmediate} from 'node:timers/promises';
import {accessChanged, mustGet, purgeTime} from '@pos/core';
import {sql} from 'kysely';
import {chunks} from '../db/chunks';
import type {Db} from '../db/tables';
import type {Services} from '../services';
import {advance, waitForRoomInWal} from './compaction';
import {passedDeadlines} from './deadlines';
import {addToList, dropCustomersOf, saveList, type EntryOf} from './erasureList';

const ROWS_PER_STEP = 200;

/** The point of no return. Without these rows nobody can sign in to the business or write to it. */
export async function closeBusiness(db: Db, entry: EntryOf<'business'>): Promise<void> {
  await db.deleteFrom('businesses').where('id', '=', entry.id).execute();
  await db.deleteFrom('accounts').where('business_id', '=', entry.id).execute();
  for (const some of chunks(entry.accountIds)) {
    await db.deleteFrom('accounts').where('id', 'in', some).execute();
  }
  await dropCustomersOf(db, entry.id);
  await addToList(db, entry);
}

function closeIfDue({bookkeeper, now}: Services, id: string): Promise<void> {
  return bookkeeper.change(id, async ({db, workspace}) => {
    // Read again under the business's lock, as the owner may just have cancelled.
    const {deletionRequestedAt} = await workspace.run(books => mustGet(books, 'business', id));
    if (deletionRequestedAt === null || purgeTime(deletionRequestedAt) > now()) return;
    const accounts = await db
      .selectFrom('accounts')
      .select('id')
      .where('business_id', '=', id)
      .execute();
    const accountIds = accounts.map(account => account.id);
    await closeBusiness(db, {type: 'business', id, at: now(), accountIds});
    workspace.announcements.push(...accountIds.map(accessChanged));
  });
}

/** Read from the live schema, so that a new table is purged without being named here. */
async function businessTables({db, settings}: Services): Promise<string[]> {
  const query = settings.DATABASE_URL
    ? sql<{name: string}>`select table_name as name from information_schema.columns
        join information_schema.tables using (table_schema, table_name)
        where table_schema = current_schema() and table_type = 'BASE TABLE'
          and column_name = 'business_id'`
    : sql<{name: string}>`select tables.name from sqlite_schema as tables
        join pragma_table_info(tables.name) as columns
        where tables.type = 'table' and columns.name = 'business_id'`;
  return (await query.execute(db)).rows.map(row => row.name);
}

/** Each step is a short transaction of its own, so other businesses' sales get in between. */
async function sweep(services: Services, businessId: string): Promise<void> {
  for (const name of await businessTables(services)) {
    const some = sql`from ${sql.table(name)} where business_id = ${businessId} limit ${ROWS_PER_STEP}`;
    const step = services.settings.DATABASE_URL
      ? sql`delete from ${sql.table(name)} where ctid = any(array(select ctid ${some}))`
      : sql`delete ${some}`;
    while ((await step.execute(services.db)).numAffectedRows) {
      await setImmediate();
      await waitForRoomInWal(services);
    }
  }
}

/** Deletes the rows of every closed business, also where a crash cut that short. */
export async function sweepClosedBusinesses(services: Services): Promise<void> {
  const rows = await services.db
    .selectFrom('erasure_list')
    .select(['id', 'entry'])
    .where('next_step', '=', 'sweep')
    .execute();
  for (const row of rows) {
    await sweep(services, (JSON.parse(row.entry) as EntryOf<'business'>).id);
    await advance(services.db, [row], 'compact');
  }
}

export async function purgeDueBusinesses(services: Services): Promise<void> {
  const due = await passedDeadlines(services, 'business');
  for (const {id} of due) {
    // One that fails, or that another server process closed first, must not hold up the rest.
    await closeIfDue(services, id).catch((err: unknown) =>
      services.log.warn({err}, 'could not start a purge'),
    );
  }
  if (due.length > 0) await saveList(services);
  await sweepClosedBusinesses(services);
}

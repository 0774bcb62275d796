import {FactSheet, periodAround, type Entry} from '@pos/core';
import type {Db} from '../db/tables';
import type {Services} from '../services';
import {addToRollups} from './projection';
import {scanRecords} from './sqlSource';

const ENTRY_KINDS = ['sale', 'refund'] as const;

/** The first days of the months that have sales, refunds or rollups. */
async function monthsOf(db: Db, businessId: string): Promise<string[]> {
  const days = await db
    .selectFrom('records')
    .select('day')
    .where('business_id', '=', businessId)
    .where('kind', 'in', ENTRY_KINDS)
    .union(db.selectFrom('rollups').select('day').where('business_id', '=', businessId))
    .execute();
  return [...new Set(days.flatMap(({day}) => (day ? `${day.slice(0, 7)}-01` : [])))].sort();
}

/** Each month is replaced in a transaction of its own, so reports stay right throughout. */
export async function rebuildReports({db, bookkeeper}: Services, businessId: string) {
  let entries = 0;
  for (const month of await monthsOf(db, businessId)) {
    const range = periodAround(month, 'month');
    await bookkeeper.change(businessId, async transaction => {
      await transaction.db
        .deleteFrom('rollups')
        .where('business_id', '=', businessId)
        .where('day', '>=', range.from)
        .where('day', '<=', range.to)
        .execute();
      const sheet = new FactSheet();
      const add = (some: Entry[]) => {
        for (const entry of some) sheet.addEntry(entry);
        entries += some.length;
      };
      for (const kind of ENTRY_KINDS)
        await scanRecords(transaction.db, businessId, {kind, range}, add);
      await addToRollups(transaction.db, businessId, sheet);
    });
  }
  return entries;
}

import {
  mayShareRow,
  samePeople,
  type Kind,
  type Records,
  type ReportSource,
  type Scan,
} from '@pos/core';
import type {Db} from '../db/tables';
import {listLiveRecords, recordFrom, recordSource, selectRecords} from '../records/read';
import {sumRollups} from './sumRollups';

/** Reads one day at a time, and skips the days that have nothing. */
export async function scanRecords<K extends Kind>(
  db: Db,
  businessId: string,
  {kind, range, outletIds, mentioning}: Omit<Scan<K>, 'outletIds'> & {outletIds?: string[]},
  visit: (records: Records[K][]) => unknown,
): Promise<void> {
  if (outletIds?.length === 0) return;
  const read = async (day: string | null) => {
    const rows = await selectRecords(db, businessId)
      .where('kind', '=', kind)
      .where('day', day === null ? 'is' : '=', day)
      .$if(outletIds !== undefined, some => some.where('outlet_id', 'in', outletIds ?? []))
      .$if(mentioning !== undefined, some =>
        some.where('body', 'like', `%${mentioning?.replaceAll('\\', '_')}%`),
      )
      .execute();
    await visit(rows.map(recordFrom<K>));
  };
  if (!range) return read(null);

  for (let after: string | undefined; ;) {
    const {day} = await db
      .selectFrom('records')
      .select(({fn}) => fn.min('day').as('day'))
      .where('business_id', '=', businessId)
      .where('kind', '=', kind)
      .where('day', after ? '>' : '>=', after ?? range.from)
      .executeTakeFirstOrThrow();
    if (day === null || day > range.to) return;
    await read(day);
    after = day;
  }
}

async function aliasesOf(db: Db, businessId: string) {
  const rows = await selectRecords(db, businessId)
    .where('kind', '=', 'member')
    .where('day', 'is', null)
    // Neither an alias nor an erased member has a number.
    .where('body', 'like', '%"phone":""%')
    .execute();
  const members = rows.map(recordFrom<'member'>).filter(mayShareRow);
  return samePeople(members, await listLiveRecords(db, businessId, 'erasure'));
}

export function sqlSource(db: Db, business: {id: string; outletIds: string[]}): ReportSource {
  let aliases: Promise<Map<string, string>> | undefined;
  return {
    load: keys => recordSource(db, business.id).load(keys),
    sum: query => sumRollups(db, business, query),
    scan: (scan, visit) => scanRecords(db, business.id, scan, visit),
    aliases: () => (aliases ??= aliasesOf(db, business.id)),
  };
}

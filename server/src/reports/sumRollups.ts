import {noMeasures, type Axis, type Group, type Measures, type RollupQuery} from '@pos/core';
import {sql} from 'kysely';
import type {Db} from '../db/tables';
import {listedDays, spansOf, type Span} from './plan';
import {EVERY_OUTLET, isSummedOverOutlets} from './tables';

const AXIS_COLUMNS = {day: 'day', outletId: 'outlet_id', key: 'key', part: 'part'} as const;

/** Null is every outlet's own rows. */
type Share = {outletIds: string[] | null; sign: 1 | -1};

/** Most of the outlets are read as all of them less the rest. */
function sharesOf({cube, by, outletIds}: RollupQuery, everyOutletId: string[]): Share[] {
  const others = everyOutletId.filter(id => !outletIds.includes(id));
  if (!isSummedOverOutlets(cube))
    return [{outletIds: others.length > 0 ? outletIds : null, sign: 1}];
  if (by.includes('outletId') || others.length + 1 >= outletIds.length)
    return [{outletIds, sign: 1}];
  const all: Share = {outletIds: [EVERY_OUTLET], sign: 1};
  return others.length > 0 ? [all, {outletIds: others, sign: -1}] : [all];
}

/** The one query behind every report that is read from rollups. */
export async function sumRollups(
  db: Db,
  business: {id: string; outletIds: string[]},
  query: RollupQuery,
): Promise<Group[]> {
  const {cube, by, measures, keys, from, to} = query;
  if (query.outletIds.length === 0) return [];
  const spans: Span[] = by.includes('day') ? [{from, to, grain: 'd', sign: 1}] : spansOf(query);

  const parts = spans.flatMap(span =>
    sharesOf(query, business.outletIds).map(({outletIds, sign}) => {
      const minus = sql.raw(sign === span.sign ? '' : '-');
      const days = isSummedOverOutlets(cube) ? listedDays(span) : null;
      return db
        .selectFrom('rollups')
        .select(by.map(axis => sql.ref(AXIS_COLUMNS[axis]).as(axis)))
        .select(measures.map(name => sql`${minus}${sql.ref(name)}`.as(name)))
        .where('business_id', '=', business.id)
        .where('cube', '=', cube)
        .where('grain', '=', span.grain)
        .where(row => (days ? row('day', 'in', days) : row.between('day', span.from, span.to)))
        .$if(outletIds !== null, rows => rows.where('outlet_id', 'in', outletIds ?? []))
        .$if(keys !== undefined, rows => rows.where('key', 'in', keys ?? []));
    }),
  );
  const axes = sql.join(by.map(axis => sql.ref(axis)));
  const sums = sql.join(measures.map(name => sql`sum(${sql.ref(name)})`.as(name)));
  const {rows} = await sql<Record<Axis, string | undefined> & Measures>`
    select ${axes}, ${sums}
    from (${sql.join(
      parts.map(part => sql`select * from ${part.as('part')}`),
      sql` union all `,
    )}) as parts
    group by ${axes}`.execute(db);

  return rows.map(row => {
    const sum = noMeasures();
    for (const name of measures) sum[name] = row[name];
    const {day = '', outletId = '', key = '', part = ''} = row;
    return {day, outletId, key, part, measures: sum};
  });
}

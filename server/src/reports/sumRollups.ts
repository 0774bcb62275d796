import {
  noMeasures,
  type Axis,
  type Group,
  type Measure,
  type Measures,
  type RollupQuery,
} from '@pos/core';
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

const sumOf = (name: Measure) => sql`sum(${sql.ref(name)})`;

/** Ties go by key, as they do in a report. */
function onlyLargest({count, plusKeys}: NonNullable<RollupQuery['largest']>) {
  const first = plusKeys.length > 0 ? sql`key in (${sql.join(plusKeys)}) desc,` : sql``;
  return sql`order by ${first} ${sumOf('total')} desc, key limit ${count + plusKeys.length}`;
}

/** The one query behind every report that is read from rollups. */
export async function sumRollups(
  db: Db,
  business: {id: string; outletIds: string[]},
  query: RollupQuery,
): Promise<Group[]> {
  const {cube, by, measures, keys, largest, from, to} = query;
  if (query.outletIds.length === 0 || keys?.length === 0) return [];
  const spans: Span[] = by.includes('day')
    ? [{from, to, grain: 'd', sign: 1}]
    : spansOf({from, to}, cube);

  const shares = sharesOf(query, business.outletIds);
  const isDense = isSummedOverOutlets(cube);
  // Where a span holds each key many times, summing it first leaves little to put together.
  const sumsFirst = isDense && spans.length * shares.length > 1;

  const parts = spans.flatMap(span =>
    shares.map(({outletIds, sign}) => {
      const minus = sql.raw(sign === span.sign ? '' : '-');
      const days = isDense ? listedDays(span) : null;
      const valueOf = (name: Measure) => (sumsFirst ? sumOf(name) : sql.ref(name));
      return db
        .selectFrom('rollups')
        .select(by.map(axis => sql.ref(AXIS_COLUMNS[axis]).as(axis)))
        .select(measures.map(name => sql`${minus}${valueOf(name)}`.as(name)))
        .$if(sumsFirst, rows => rows.groupBy(by.map(axis => AXIS_COLUMNS[axis])))
        .where('business_id', '=', business.id)
        .where('cube', '=', cube)
        .where('grain', '=', span.grain)
        .where(row => (days ? row('day', 'in', days) : row.between('day', span.from, span.to)))
        .$if(outletIds !== null, rows => rows.where('outlet_id', 'in', outletIds ?? []))
        .$if(keys !== undefined, rows => rows.where('key', 'in', keys ?? []));
    }),
  );
  const axes = sql.join(by.map(axis => sql.ref(axis)));
  const sums = sql.join(measures.map(name => sumOf(name).as(name)));
  const {rows} = await sql<Record<Axis, string | undefined> & Measures & {among?: number}>`
    select ${axes}, ${sums} ${sql.raw(largest ? ', count(*) over () as among' : '')}
    from (${sql.join(
      parts.map(part => sql`select * from ${part.as('part')}`),
      sql` union all `,
    )}) as parts
    group by ${axes}
    having ${sql.join(
      measures.map(name => sql`${sumOf(name)} <> 0`),
      sql` or `,
    )}
    ${largest ? onlyLargest(largest) : sql``}`.execute(db);

  return rows.map(row => {
    const sum = noMeasures();
    for (const name of measures) sum[name] = row[name];
    const {day = '', outletId = '', key = '', part = '', among} = row;
    return {day, outletId, key, part, measures: sum, among};
  });
}

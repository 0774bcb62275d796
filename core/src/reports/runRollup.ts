import {addDays, daysBetween} from '../time';
import type {Run} from './context';
import type {Coordinates} from './facts';
import {
  addMeasures,
  figuresOf,
  isNothing,
  MEASURES,
  sumMeasures,
  type Measure,
  type Measures,
} from './measures';
import type {Names} from './names';
import {pageOf, paging, searchFor, sorted, sortingOf, type Sorting} from './paging';
import {lengthOf, previousRange} from './ranges';
import {ROLLUP_REPORTS, type FigureColumn, type RollupReport} from './rollupReports';
import type {Scope} from './source';
import type {ChartPoint, ReportReply, ReportRow} from './wire';

export interface Bucket {
  key: string;
  place: Coordinates;
  measures: Measures;
}

const LONGEST_COMPARISON_DAYS = 36_600;
const CHARTED = {ranking: 10, donut: 7};

export const mainFigureOf = (report: RollupReport) => report.main ?? 'total';

/** Reports whose keys start with a date or an hour run in that order. */
const runsInTime = (report: RollupReport) => report.by.includes('day') || report.cube === 'hour';

export const usualSorting = (report: RollupReport): Sorting =>
  runsInTime(report) ? {sort: 'label', order: 'asc'} : {sort: mainFigureOf(report), order: 'desc'};

/** Says which row of the report a group or a fact belongs to. */
export async function rowKeysOf(report: RollupReport, run: Run) {
  const aliases = report.cube === 'customer' ? await run.source.aliases() : [];
  const standsFor = new Map(aliases.map(member => [member.id, member.aliasOf]));
  const axis = report.by.at(-1) ?? 'key';
  const rowKey = (place: Coordinates) =>
    report.keyOf?.(place, run) ?? standsFor.get(place[axis]) ?? place[axis];
  return {rowKey, aliases};
}

/** The report's rows by key, added up over the scopes. */
export async function bucketsOf(
  report: RollupReport,
  run: Run,
  scopes: Scope[],
  measures: readonly Measure[] = MEASURES,
): Promise<Map<string, Bucket>> {
  const {rowKey} = await rowKeysOf(report, run);
  const {cube, by} = report;
  const keys = report === ROLLUP_REPORTS.variant && run.query.key ? [run.query.key] : undefined;
  const buckets = new Map<string, Bucket>();
  for (const scope of scopes) {
    for (const group of await run.source.sum({...scope, cube, by, measures, keys})) {
      const key = rowKey(group);
      const bucket = buckets.get(key);
      if (bucket) addMeasures(bucket.measures, group.measures);
      else buckets.set(key, {key, place: group, measures: group.measures});
    }
  }
  // A void leaves its rollup rows behind, at zero.
  for (const {key, measures: sums} of buckets.values()) if (isNothing(sums)) buckets.delete(key);
  return buckets;
}

const totalOf = (buckets: Map<string, Bucket>) =>
  sumMeasures([...buckets.values()].map(bucket => bucket.measures));

/** The sales in the scopes, each counted once. */
export const salesIn = async (run: Run, scopes: Scope[]) =>
  totalOf(await bucketsOf(ROLLUP_REPORTS['order-type'], run, scopes));

export function labelOf(report: RollupReport, run: Run, names: Names, bucket: Partial<Bucket>) {
  const {key = '', place = {day: '', outletId: '', key, part: ''}} = bucket;
  return report.label(key, names, run.query, place);
}

/** Every moment of a timeline, or the largest rows. A donut gathers the rest in one slice. */
export function chartOf(
  report: RollupReport,
  run: Run,
  buckets: Map<string, Bucket>,
  previousOf: (key: string) => number | undefined = () => undefined,
): Promise<ChartPoint[]> {
  const valueOf = (bucket?: Bucket) => bucket?.measures[mainFigureOf(report)] ?? 0;
  const timeline = report.timeline?.(run.query, [...buckets.keys()].sort());
  const ranked = timeline ? [] : sorted([...buckets.values()], valueOf, 'desc');
  const rest = ranked.splice(report.chart === 'donut' ? CHARTED.donut : CHARTED.ranking);
  return run.withNames(names => {
    const points = (timeline ?? ranked.map(({key}) => key)).map((key): ChartPoint => ({
      key,
      label: labelOf(report, run, names, buckets.get(key) ?? {key}),
      value: valueOf(buckets.get(key)),
      previous: previousOf(key),
    }));
    if (report.chart !== 'donut' || rest.length === 0) return points;
    const value = rest.reduce((total, bucket) => total + valueOf(bucket), 0);
    return [...points, {key: 'others', label: names.word('others'), value}];
  });
}

/** The range before, its totals, and its main figure for each row that has a counterpart there. */
async function comparison(report: RollupReport, run: Run) {
  if (lengthOf(run.scope) > LONGEST_COMPARISON_DAYS) return null;
  const range = previousRange(run.scope);
  if (range.from < (run.source.firstDay ?? '')) return null;
  const scopes = [{...run.scope, ...range}];
  const main = mainFigureOf(report);
  const byDay = report === ROLLUP_REPORTS.day;
  const hasCounterparts = byDay || !report.by.includes('day');
  const buckets = hasCounterparts
    ? await bucketsOf(report, run, scopes, report.partial ? MEASURES : [main])
    : undefined;
  const shift = daysBetween(run.scope.from, range.from);
  return {
    ...range,
    totals: figuresOf(report.partial && buckets ? totalOf(buckets) : await salesIn(run, scopes)),
    of(key: string) {
      const counterpart = byDay ? addDays(key, shift) : key;
      if (!buckets || (byDay && counterpart > range.to)) return undefined;
      return buckets.get(counterpart)?.measures[main] ?? 0;
    },
  };
}

export async function runRollup(report: RollupReport, run: Run): Promise<ReportReply> {
  const {query, scope} = run;
  const buckets = await bucketsOf(report, run, [scope]);
  const before = await comparison(report, run);
  const {sort, order} = sortingOf(query, usualSorting(report));
  const inKeyOrder = sort === 'label' && runsInTime(report);

  const rowsOf = (some: Bucket[]) =>
    run.withNames(names =>
      some.map(bucket => {
        const {key} = bucket;
        const figures = figuresOf(bucket.measures);
        const row: ReportRow = {key, label: labelOf(report, run, names, bucket)};
        for (const figure of report.figures) row[figure] = figures[figure];
        return Object.assign(row, {previous: before?.of(key), within: report.within?.(key, query)});
      }),
    );

  let rows: ReportRow[];
  let count = buckets.size;
  // Names cost a record each, so they are looked up only for the page unless they decide it.
  if (query.search === '' && (sort !== 'label' || inKeyOrder)) {
    const valueOf = ({key, measures}: Bucket) =>
      inKeyOrder ? key : figuresOf(measures)[sort as FigureColumn];
    rows = await rowsOf(pageOf(sorted([...buckets.values()], valueOf, order), query));
  } else {
    const found = (await rowsOf([...buckets.values()])).filter(searchFor(query.search, ['label']));
    rows = pageOf(
      sorted(found, row => (inKeyOrder ? row.key : row[sort]), order),
      query,
    );
    count = found.length;
  }

  return {
    rows,
    totals: figuresOf(report.partial ? totalOf(buckets) : await salesIn(run, [scope])),
    previous: before && {from: before.from, to: before.to, totals: before.totals},
    chart: await chartOf(report, run, buckets, before?.of),
    ...paging(count, query),
  };
}

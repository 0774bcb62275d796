import {addDays, daysBetween} from '../time';
import type {Run} from './context';
import type {Coordinates} from './facts';
import {
  addMeasures,
  figuresOf,
  isNothing,
  MEASURES,
  ROW_MEASURES,
  sumMeasures,
  withGross,
  type Measures,
} from './measures';
import type {Names} from './names';
import {pageOf, paging, searchFor, sorted, sortingOf, type Sorting} from './paging';
import {lengthOf, previousRange} from './ranges';
import {ROLLUP_REPORTS, type FigureColumn, type RollupReport} from './rollupReports';
import type {Group, RollupQuery, Scope} from './source';
import type {ChartPoint, ReportReply, ReportRow} from './wire';

export interface Bucket {
  key: string;
  place: Coordinates;
  measures: Measures;
}

const LONGEST_COMPARISON_DAYS = 36_600;
const MOST_KEYS_NAMED = 1000;
const CHARTED = {ranking: 10, donut: 7};

export const mainFigureOf = (report: RollupReport) => report.main ?? 'total';

/** Reports whose keys start with a date or an hour run in that order. */
const runsInTime = (report: RollupReport) => report.by.includes('day') || report.cube === 'hour';

export const usualSorting = (report: RollupReport): Sorting =>
  runsInTime(report) ? {sort: 'label', order: 'asc'} : {sort: mainFigureOf(report), order: 'desc'};

/** Says which row of the report a group or a fact belongs to. */
export async function rowKeysOf(report: RollupReport, run: Run) {
  const standsFor =
    report.cube === 'customer' ? await run.source.aliases() : new Map<string, string>();
  const axis = report.by.at(-1) ?? 'key';
  const rowKey = (place: Coordinates) =>
    report.keyOf?.(place, run) ?? standsFor.get(place[axis]) ?? place[axis];
  /** The rollup keys behind some rows of a report that is grouped by key. */
  const keysBehind = (rows: string[]) => [
    ...rows,
    ...[...standsFor].flatMap(([id, row]) => (rows.includes(row) ? [id] : [])),
  ];
  /** The rollup keys that share a row with another. */
  const sharedKeys = [...new Set([...standsFor].flat())];
  return {rowKey, keysBehind, sharedKeys};
}

/** The report's rows by key, added up over the scopes. */
export async function bucketsOf(
  report: RollupReport,
  run: Run,
  scopes: Scope[],
  measures: RollupQuery['measures'] = MEASURES,
  onlyRows?: string[],
): Promise<Map<string, Bucket>> {
  const {rowKey, keysBehind} = await rowKeysOf(report, run);
  const {cube, by} = report;
  const product = report === ROLLUP_REPORTS.variant && run.query.key;
  const keys = product ? [product] : onlyRows && keysBehind(onlyRows);
  const groups: Group[][] = [];
  for (const scope of scopes)
    groups.push(await run.source.sum({...scope, cube, by, measures, keys}));
  return gathered(groups.flat(), rowKey);
}

function gathered(groups: Group[], rowKey: (group: Group) => string): Map<string, Bucket> {
  const buckets = new Map<string, Bucket>();
  for (const group of groups) {
    const key = rowKey(group);
    const bucket = buckets.get(key);
    if (bucket) addMeasures(bucket.measures, group.measures);
    else buckets.set(key, {key, place: group, measures: group.measures});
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
async function comparison(report: RollupReport, run: Run, onlyRows?: string[]) {
  if (lengthOf(run.scope) > LONGEST_COMPARISON_DAYS) return null;
  const range = previousRange(run.scope);
  if (range.from < (run.source.firstDay ?? '')) return null;
  const scopes = [{...run.scope, ...range}];
  const main = mainFigureOf(report);
  const byDay = report === ROLLUP_REPORTS.day;
  const hasCounterparts = byDay || !report.by.includes('day');
  const buckets = hasCounterparts
    ? await bucketsOf(report, run, scopes, report.partial ? MEASURES : [main], onlyRows)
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

/** The buckets that match the search, in the order asked for. */
async function inOrder(report: RollupReport, run: Run, all: Bucket[], {sort, order}: Sorting) {
  const {search} = run.query;
  const byName = sort === 'label' && !runsInTime(report);
  const valueOf = ({key, measures}: Bucket) =>
    sort === 'label' ? key : figuresOf(measures)[sort as FigureColumn];
  // A name costs a record, so all of them are looked up only when they decide the page.
  if (search === '' && !byName) return sorted(all, valueOf, order);
  const named = await run.withNames(names =>
    all.map(bucket => ({label: labelOf(report, run, names, bucket), ...bucket})),
  );
  const found = named.filter(searchFor(search, ['label']));
  return sorted(found, bucket => (byName ? bucket.label : valueOf(bucket)), order);
}

/** The rows that the page and the chart can need, and how many more there are. */
async function leadingBuckets(report: RollupReport, run: Run, {sort, order}: Sorting) {
  const {query, scope, source} = run;
  if (!report.crowded) return {buckets: await bucketsOf(report, run, [scope]), more: 0};
  const {rowKey, sharedKeys} = await rowKeysOf(report, run);
  const largestFirst = sort === 'total' && order === 'desc' && query.search === '';
  const count = Math.max(query.offset + query.limit, CHARTED.ranking);
  const groups = await source.sum({
    ...scope,
    cube: report.cube,
    by: report.by,
    measures: ROW_MEASURES,
    largest:
      largestFirst && sharedKeys.length <= MOST_KEYS_NAMED
        ? {count, plusKeys: sharedKeys}
        : undefined,
  });
  for (const group of groups) group.measures = withGross(group.measures);
  const {among = groups.length} = groups[0] ?? {};
  return {buckets: gathered(groups, rowKey), more: among - groups.length};
}

export async function runRollup(report: RollupReport, run: Run): Promise<ReportReply> {
  const {query, scope} = run;
  const sorting = sortingOf(query, usualSorting(report));
  const {buckets, more} = await leadingBuckets(report, run, sorting);
  const found = await inOrder(report, run, [...buckets.values()], sorting);
  const page = pageOf(found, query);

  // Picking keys out pays only when it leaves most of them behind.
  const isFew = page.length <= Math.min(MOST_KEYS_NAMED, (buckets.size + more) / 2);
  const pageKeys = report.crowded && isFew ? page.map(({key}) => key) : undefined;
  const before = await comparison(report, run, pageKeys);
  const rows = await run.withNames(names =>
    page.map(bucket => {
      const {key, measures} = bucket;
      const figures = figuresOf(measures);
      const row: ReportRow = {key, label: labelOf(report, run, names, bucket)};
      for (const figure of report.figures) row[figure] = figures[figure];
      return Object.assign(row, {previous: before?.of(key), within: report.within?.(key, query)});
    }),
  );

  return {
    rows,
    totals: figuresOf(report.partial ? totalOf(buckets) : await salesIn(run, [scope])),
    previous: before && {from: before.from, to: before.to, totals: before.totals},
    chart: await chartOf(report, run, buckets, report.timeline && before?.of),
    ...paging(found.length + more, query),
  };
}

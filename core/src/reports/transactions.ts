import type {Run} from './context';
import {factsOf, isRefund, memberOf, orderTypeOf, type Entry} from './facts';
import {NEWEST_FIRST, occasion, type Listing} from './listings';
import {figuresOf, MEASURES, sumMeasures} from './measures';
import type {Names} from './names';
import {paging, sorted, sortingOf} from './paging';
import {ROLLUP_REPORTS, type FigureColumn} from './rollupReports';
import {collectRows, runListing} from './runListing';
import {rowKeysOf} from './runRollup';
import type {Axis, Group} from './source';
import type {Column, ReportQuery, ReportReply, ReportRow} from './wire';

const FIGURES = [
  'total',
  'qtyMilli',
  'gross',
  'discount',
  'refunds',
  'net',
  'fees',
  'tax',
] as const;

const openedReport = (of: ReportQuery['of']) =>
  ROLLUP_REPORTS[of === undefined || of === 'shift' ? 'order-type' : of];

/** Behind another report's row, a sale shows only its share of that row. */
function figuresShown(of: ReportQuery['of']): readonly FigureColumn[] {
  const {cube, main = 'total'} = openedReport(of);
  if (cube === 'tender' || cube === 'offer' || cube === 'fee') return [main];
  return main === 'commission' ? [main, ...FIGURES] : FIGURES;
}

export function transactionColumns(of: ReportQuery['of']): Column[] {
  const [first = 'total', ...rest] = figuresShown(of);
  return ['label', first, 'at', 'kind', 'outlet', 'by', 'customer', ...rest];
}

/**
 * Sales and refunds, or those behind one row of another report. Newest first, the rollups say which
 * days hold the page, and only those are read.
 */
export async function runTransactions(run: Run): Promise<ReportReply> {
  const {query, scope} = run;
  const {of, key = ''} = query;
  const report = openedReport(of);
  const {rowKey, keysBehind} = await rowKeysOf(report, run);
  const belongs = (group: Group) => of === undefined || of === 'shift' || rowKey(group) === key;

  const row = (entry: Entry, names: Names): ReportRow | null => {
    if (of === 'shift' && entry.shiftId !== key) return null;
    const shares = factsOf(entry).filter(fact => fact.cube === report.cube && belongs(fact));
    if (shares.length === 0) return null;
    const figures = figuresOf(sumMeasures(shares.map(fact => fact.measures)));
    return {
      ...occasion(names, entry.outletId, entry.at, entry.cashierId),
      ...Object.fromEntries(figuresShown(of).map(figure => [figure, figures[figure]])),
      key: entry.id,
      label: entry.receiptNo,
      kind: names.word(isRefund(entry) ? 'refund' : orderTypeOf(entry)),
      customer: names.member(memberOf(entry)),
      ...(isRefund(entry) ? {saleId: entry.saleId, refundId: entry.id} : {saleId: entry.id}),
    };
  };
  const namedInRecord = ['shift', 'variant', 'product', 'cashier', 'terminal'].includes(of ?? '');
  const mentioning = namedInRecord ? key : undefined;
  const listing: Listing = {
    reads: [
      {kind: 'sale', mentioning, row},
      {kind: 'refund', mentioning, row},
    ],
    columns: transactionColumns(of),
    sorting: NEWEST_FIRST,
  };

  const {sort, order} = sortingOf(query, NEWEST_FIRST);
  const countedInRollups = of !== 'shift' && of !== 'variant';
  if (!countedInRollups || query.search !== '' || sort !== 'at') return runListing(listing, run);

  const isKeyed = of !== undefined && report.by.join() === 'key';
  const groups = await run.source.sum({
    ...scope,
    cube: report.cube,
    by: [...new Set<Axis>(['day', 'outletId', ...(of ? report.by : [])])],
    measures: MEASURES,
    keys: isKeyed ? keysBehind([key]) : undefined,
  });
  const matching = groups.filter(belongs);

  const rows: ReportRow[] = [];
  let count = 0;
  for (const day of sorted(daysOf(matching), day => day.key, order)) {
    const skip = Math.max(0, query.offset - count);
    count += day.count;
    if (skip >= day.count || rows.length === query.limit) continue;
    const thatDay = {from: day.key, to: day.key, outletIds: [...day.outletIds]};
    const found = await collectRows(listing, {...run, scope: thatDay});
    const inOrder = sorted(found.rows, ({at}) => at, order);
    for (const one of inOrder.slice(skip, skip + query.limit - rows.length)) rows.push(one);
  }
  const totals = figuresOf(sumMeasures(matching.map(group => group.measures)));
  return {rows, totals, previous: null, chart: [], ...paging(count, query)};
}

function daysOf(groups: Group[]) {
  const days = new Map<string, {key: string; count: number; outletIds: Set<string>}>();
  for (const {day: key, outletId, measures} of groups) {
    const day = days.get(key) ?? {key, count: 0, outletIds: new Set()};
    day.count += measures.orders + measures.returns;
    day.outletIds.add(outletId);
    days.set(key, day);
  }
  return [...days.values()];
}

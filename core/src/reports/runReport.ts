import type {Outlet} from '../business/records';
import {Refusal} from '../operations/refusal';
import {placementOf} from '../records';
import {startRun} from './context';
import {LISTINGS, NEWEST_FIRST} from './listings';
import type {Sorting} from './paging';
import {ROLLUP_REPORTS, type ChartKind} from './rollupReports';
import {runListing} from './runListing';
import {mainFigureOf, runRollup, usualSorting} from './runRollup';
import type {ReportSource} from './source';
import {runTransactions, transactionColumns} from './transactions';
import {REPORT_TYPES, type Column, type ReportQuery, type ReportReply} from './wire';
import type {ReportType, RollupType} from './wire';

export const isReportType = (type: string): type is ReportType =>
  (REPORT_TYPES as readonly string[]).includes(type);

export const isRollupType = (type: ReportType): type is RollupType => type in ROLLUP_REPORTS;

/** What a screen needs to know to draw a report. */
export interface ReportLayout {
  columns: readonly Column[];
  sorting: Sorting;
  /** The figure that is charted and compared. */
  main: Column;
  chart: ChartKind | null;
  /** A device holds the records that it needs. */
  offline: boolean;
  timeless: boolean;
}

export function layoutOf(type: ReportType, of?: ReportQuery['of']): ReportLayout {
  const plain = {main: 'total', chart: null, offline: true, timeless: false} as const;
  if (type === 'transaction')
    return {...plain, columns: transactionColumns(of), sorting: NEWEST_FIRST};
  if (isRollupType(type)) {
    const report = ROLLUP_REPORTS[type];
    return {
      ...plain,
      columns: ['label', ...report.figures],
      sorting: usualSorting(report),
      main: mainFigureOf(report),
      chart: report.chart,
    };
  }
  const {columns, sorting, reads, timeless = false} = LISTINGS[type];
  const offline = reads.every(({kind}) => placementOf(kind).reach !== 'server');
  return {...plain, columns, sorting, timeless, offline};
}

/** The one way in which a report is worked out, on the server and on a device. */
export async function runReport(
  type: ReportType,
  query: ReportQuery,
  outlets: Outlet[],
  source: ReportSource,
): Promise<ReportReply> {
  if (query.sort && !layoutOf(type, query.of).columns.includes(query.sort)) {
    throw new Refusal('malformed', {field: 'sort', problem: 'is not a column of this report'});
  }
  const run = startRun(query, outlets, source);
  if (type === 'transaction') return runTransactions(run);
  return isRollupType(type)
    ? runRollup(ROLLUP_REPORTS[type], run)
    : runListing(LISTINGS[type], run);
}

import {Refusal} from '../operations/refusal';
import type {Run} from './context';
import type {Listing} from './listings';
import {pageOf, paging, searchFor, sorted, sortingOf} from './paging';
import {COLUMNS, MOST_REPORT_ROWS, type Column} from './wire';
import type {ReportReply, ReportRow, Totals} from './wire';

export const addsUp = (column: Column) => ['money', 'count', 'quantity'].includes(COLUMNS[column]);

/** Unknown cells are passed over. */
function addCells(into: Totals | ReportRow, row: ReportRow, columns: readonly Column[]) {
  for (const column of columns) {
    const cell = row[column];
    if (typeof cell === 'number') into[column] = Number(into[column] ?? 0) + cell;
  }
}

/** The rows that match the search, in no order, and the totals of all rows. */
export async function collectRows({reads, columns}: Listing, run: Run) {
  const {query, scope, source} = run;
  const figures = columns.filter(addsUp);
  const matches = searchFor(query.search, columns);
  const totals: Totals = Object.fromEntries(figures.map(column => [column, null]));
  const rows = new Map<string, ReportRow>();
  for (const {kind, mentioning, range, row: rowOf} of reads) {
    const days = range ? range(scope) : scope;
    await source.scan(
      {kind, mentioning, range: days, outletIds: scope.outletIds},
      async records => {
        for (const row of await run.withNames(names =>
          records.map(one => rowOf(one, names, scope)),
        )) {
          if (!row) continue;
          addCells(totals, row, figures);
          const same = rows.get(row.key);
          if (same) addCells(same, row, figures);
          else if (matches(row)) rows.set(row.key, row);
        }
        if (rows.size > MOST_REPORT_ROWS) throw new Refusal('report_too_long');
      },
    );
  }
  return {rows: [...rows.values()], totals};
}

export async function runListing(listing: Listing, run: Run): Promise<ReportReply> {
  const {rows, totals} = await collectRows(listing, run);
  const {sort, order} = sortingOf(run.query, listing.sorting);
  return {
    rows: pageOf(
      sorted(rows, row => row[sort], order),
      run.query,
    ),
    totals,
    previous: null,
    chart: [],
    ...paging(rows.length, run.query),
  };
}

import type {CsvCell} from '../csv';
import {formatQuantity, formatRupiah, groupThousands, ONE_UNIT} from '../money';
import {formatDateTime, wallClock, type Language, type TimeZone} from '../time';
import {reportWord} from './names';
import {COLUMNS, type Cell, type Column, type ReportReply, type ReportType} from './wire';

export const UNKNOWN_CELL = '–';

export function formatCell(
  column: Column,
  cell: Cell | undefined,
  language: Language,
  zone: TimeZone = 'WIB',
): string {
  if (typeof cell !== 'number') return cell ?? UNKNOWN_CELL;
  const format = COLUMNS[column];
  if (format === 'time') return formatDateTime(cell, zone, language);
  if (format === 'money' || format === 'price') return formatRupiah(cell);
  if (format === 'count' || cell % ONE_UNIT === 0)
    return groupThousands(format === 'count' ? cell : cell / ONE_UNIT);
  return formatQuantity(cell);
}

function csvCell(column: Column, cell: Cell | undefined, zone: TimeZone = 'WIB'): CsvCell {
  if (typeof cell !== 'number') return cell ?? null;
  if (COLUMNS[column] === 'time') return wallClock(cell, zone).format('YYYY-MM-DD HH:mm:ss');
  return COLUMNS[column] === 'quantity' ? cell / ONE_UNIT : cell;
}

/** A report as a sheet: headings, every row, then the totals. Dates are ISO, in the outlet's time. */
export function reportSheet(
  type: ReportType,
  columns: readonly {column: Column; title: string}[],
  {rows, totals}: Pick<ReportReply, 'rows' | 'totals'>,
  language: Language,
): CsvCell[][] {
  const dated = type === 'day' || type === 'period';
  const line = (label: string, cells: Partial<Record<Column, Cell>>, zone?: TimeZone) =>
    columns.map(({column}) => (column === 'label' ? label : csvCell(column, cells[column], zone)));
  return [
    columns.map(({title}) => title),
    ...rows.map(row => line(dated ? row.key : row.label, row, row.timeZone)),
    line(reportWord('total', language), totals),
  ];
}

import Papa from 'papaparse';
import type {Language} from '../time';

export type CsvCell = string | number | null;

export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Rows as Excel in that language reads them: Indonesian Excel splits at semicolons and has a decimal
 * comma. Text that would open as a formula gets a leading apostrophe; numbers stay numbers.
 */
export function csvLines(rows: CsvCell[][], language: Language): string {
  const escape = (cell: CsvCell) => {
    if (typeof cell === 'string') return /^[=+\-@\t\r]/.test(cell) ? `'${cell}` : cell;
    return language === 'id' && cell !== null ? String(cell).replace('.', ',') : cell;
  };
  return `${Papa.unparse(
    rows.map(row => row.map(escape)),
    {delimiter: language === 'id' ? ';' : ','},
  )}\r\n`;
}

export const toCsv = (rows: CsvCell[][], language: Language) =>
  BYTE_ORDER_MARK + csvLines(rows, language);

import Papa from 'papaparse';
import {Refusal} from '../../operations/refusal';
import {nameKey} from '../search';
import {columnAt, refuseTwins, type Column} from './columns';
import {CATALOGUE_FILE, type CatalogueFormat} from './wire';

/** Long work that yields often, so that its caller can let other requests through. */
export type Paced<T> = Generator<void, T>;

export interface Table {
  format: CatalogueFormat;
  delimiter: string;
  headings: string[];
  columns: Column[];
  /** The rows below the header that are not blank. */
  rows: {row: number; cells: string[]}[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;
const HEADER_REACH = 200_000;
const ROWS_AT_ONCE = 2000;

const parse = (text: string, delimiter: string, preview: number) =>
  // Fast mode would split the whole rest of the file for each few rows.
  Papa.parse<string[]>(text, {delimiter, newline: '\n', preview, fastMode: false});

/** The header is the first row with a name column and another known one, whatever is above it. */
function findHeader(text: string) {
  const start = text.slice(0, HEADER_REACH);
  for (const delimiter of DELIMITERS) {
    for (const [index, headings] of parse(start, delimiter, ROWS_ABOVE_HEADER).data.entries()) {
      const columns = headings.flatMap((cell, position) => columnAt(cell, position) ?? []);
      // A variant's name joins its options by their numbers, wherever their columns are.
      const rank = ({field, heading}: Column) =>
        field === 'option' ? Number(/\d/.exec(heading)) : 0;
      columns.sort((a, b) => rank(a) - rank(b) || a.index - b.index);
      if (columns.length > 1 && columns.some(({field}) => field === 'name'))
        return {delimiter, headings, columns, headerRow: index + 1};
    }
  }
  throw new Refusal('file_no_header');
}

export function* readTable(csv: string): Paced<Table> {
  if (csv.includes('\0')) throw new Refusal('file_not_text');
  let rest = csv.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  const {headerRow, ...header} = findHeader(rest);
  refuseTwins(
    header.columns.filter(({field}) => field !== 'option'),
    ({field, level, store}) => nameKey(`${field}/${level}/${store}`),
  );

  const rows: Table['rows'] = [];
  const isHeader = (cells: string[]) => header.headings.every((cell, at) => cell === cells[at]);
  const isBlank = (cells: string[]) => !header.columns.some(({index}) => cells[index]?.trim());
  let row = 0;
  while (rest !== '') {
    yield;
    const {data, errors, meta} = parse(rest, header.delimiter, ROWS_AT_ONCE);
    // A stray quotation mark swallows the rows after it, so nothing below can be trusted.
    if (errors[0]) throw new Refusal('file_bad_quote', {row: row + (errors[0].row ?? 0) + 1});
    for (const cells of data) {
      if (++row > headerRow && !isBlank(cells) && !isHeader(cells)) rows.push({row, cells});
    }
    if (rows.length > CATALOGUE_FILE.rows) throw new Refusal('file_too_many_rows');
    rest = data.length < ROWS_AT_ONCE ? '' : rest.slice(meta.cursor);
  }
  const format = header.columns.some(({field}) => field === 'handle') ? 'loyverse' : 'own';
  return {...header, format, rows};
}

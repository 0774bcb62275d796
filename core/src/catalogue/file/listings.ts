import {MOST_VARIANTS} from '../edits';
import type {Product} from '../records';
import {nameKey} from '../search';
import {
  cellText,
  isId,
  readCode,
  readCommission,
  readFlag,
  readId,
  readMoney,
  readQuantity,
  readText,
  Unreadable,
} from './cells';
import type {Column, ColumnField} from './columns';
import type {Paced, Table} from './table';
import type {ProblemCode, RowProblem} from './wire';

/** What a file says of a product as a whole. A blank cell says nothing, and so changes nothing. */
export interface ProductCells {
  id?: string;
  name?: string;
  category?: string;
  sku?: string;
  barcode?: string;
  tracked?: boolean;
  soldByWeight?: boolean;
  commission?: Product['commission'];
}

export interface VariantRow {
  row: number;
  variantId?: string;
  variant?: string;
  variantSku?: string;
  variantBarcode?: string;
  /** Prices, costs, stock in thousandths and availability as 0 or 1, by their column's index. */
  figures: (number | undefined)[];
}

/** One product in a file, with a row for each variant. */
export interface Listing {
  product: ProductCells;
  rows: VariantRow[];
  problems: RowProblem[];
}

export const problemAt = (row: number, code: ProblemCode, column = '', value = ''): RowProblem => ({
  row,
  code,
  column,
  value: value.slice(0, 60),
});

const PRODUCT_FIELDS = [
  'id',
  'name',
  'category',
  'sku',
  'barcode',
  'tracked',
  'soldByWeight',
  'commission',
] as const;
const FIGURES: ColumnField[] = ['price', 'cost', 'stock', 'available'];

type Cells = ProductCells & VariantRow & {handle?: string; component?: string};

function rowReader({format, delimiter, headings, columns, rows}: Table) {
  const has = (field: ColumnField) => columns.some(column => column.field === field);
  const namesVariantCodes = has('variantSku') || has('variantBarcode');
  const stockColumns = columns.filter(({field}) => field === 'stock');
  const weight = columns.find(({field}) => field === 'soldByWeight');
  const variantId = columns.find(({field}) => field === 'variantId');
  const excelMark = delimiter === ';' ? ',' : '.';
  const hasCommas = rows.some(({cells}) =>
    stockColumns.some(({index}) => /,\d+\s*$/.test(cells[index] ?? '')),
  );

  /** Loyverse writes every quantity with three decimals. Elsewhere only weights and our own exports have so many. */
  function decimalMark(cells: string[]) {
    if (format === 'loyverse') return hasCommas ? (delimiter === ';' ? ',' : null) : '.';
    const weighed = weight && readFlag(cellText(cells[weight.index])) === true;
    return weighed || (variantId && cells[variantId.index]) ? excelMark : null;
  }

  function readCell({field}: Column, text: string, cells: string[]) {
    switch (field) {
      case 'id':
      case 'variantId':
        return readId(text);
      case 'sku':
      case 'barcode':
      case 'variantSku':
      case 'variantBarcode':
        return readCode(text);
      case 'tracked':
      case 'soldByWeight':
      case 'available':
        return readFlag(text);
      case 'commission':
        return readCommission(text);
      case 'price':
        // Loyverse's word for a price that the cashier types.
        return text.toLowerCase() === 'variable' ? undefined : readMoney(text);
      case 'cost': {
        // Loyverse writes 0.00 for a cost that was never entered.
        const cost = readMoney(text, 'round');
        return format === 'loyverse' && cost === 0 ? undefined : cost;
      }
      case 'stock':
        return readQuantity(text, decimalMark(cells));
      default:
        return readText(text);
    }
  }

  return ({row, cells}: Table['rows'][number]) => {
    const read: Cells = {row, figures: []};
    const problems: RowProblem[] = [];
    const surplus = cells.slice(headings.length).find(cell => cell.trim() !== '');
    if (surplus) problems.push(problemAt(row, 'extra_cells', '', surplus));
    for (const column of columns) {
      const {field, index, heading} = column;
      const text = cellText(cells[index]);
      let value = text === '' ? undefined : readCell(column, text, cells);
      if (field === 'option' && typeof value === 'string' && read.variant)
        value = readText(`${read.variant} / ${value}`);
      if (value === undefined) continue;
      if (value instanceof Unreadable) problems.push(problemAt(row, value.code, heading, text));
      else if (FIGURES.includes(field)) read.figures[index] = Number(value);
      else Object.assign(read, {[field === 'option' ? 'variant' : field]: value});
    }
    if (read.variant && !namesVariantCodes) {
      [read.variantSku, read.variantBarcode] = [read.sku, read.barcode];
      read.sku = read.barcode = undefined;
    }
    if (read.handle && isId(read.handle)) read.id = read.handle.toLowerCase();
    return {read, problems};
  };
}

const comparable = (value: unknown) =>
  typeof value === 'string' ? nameKey(value) : JSON.stringify(value);

function addRow(listing: Listing, read: Cells, columns: Column[]): void {
  listing.rows.push(read);
  for (const field of PRODUCT_FIELDS) {
    const [known, given] = [listing.product[field], read[field]];
    if (given === undefined) continue;
    if (known === undefined) Object.assign(listing.product, {[field]: given});
    else if (comparable(known) !== comparable(given)) {
      const heading = columns.find(column => column.field === field)?.heading;
      listing.problems.push(problemAt(read.row, 'rows_disagree', heading, listing.product.name));
    }
  }
}

/** A section heading, a note or a sum among the products. */
function isRemark({name = '', ...rest}: ProductCells, {variant, figures}: VariantRow): boolean {
  const isSum = /^((sub|grand) ?)?(total|jumlah):?$/i.test(name);
  if (variant || rest.id || rest.category) return false;
  return isSum || (figures.length === 0 && Object.keys(rest).length === 0);
}

function checkVariants({product, rows, problems}: Listing): void {
  const complain = ({row}: VariantRow, code: ProblemCode) =>
    problems.push(problemAt(row, code, '', product.name));
  const [first] = rows;
  if (!first || problems.length > 0) return;
  if (!product.name) return void complain(first, 'no_name');
  if (isRemark(product, first)) return void complain(first, 'not_a_product');
  if (rows.length > MOST_VARIANTS) return void complain(first, 'too_many_variants');
  const seen = new Set<string>();
  const named = rows.some(row => row.variant);
  for (const row of rows) {
    const key = row.variantId ?? nameKey(row.variant ?? '');
    if (seen.has(key)) complain(row, 'repeated');
    else if (named && key === '') complain(row, 'no_variant_name');
    seen.add(key);
  }
}

/** Gathers rows into products: by handle or id, and otherwise by name. */
export function* readListings(table: Table): Paced<Listing[]> {
  const readRow = rowReader(table);
  const listings: Listing[] = [];
  const byKey = new Map<string, Listing>();
  const byName = new Map<string, Listing>();
  let above: Listing | undefined;

  for (const row of table.rows) {
    yield;
    const {read, problems} = readRow(row);
    // The further rows of a Loyverse composite item only name its parts.
    if (read.component && !read.name && !read.variant) continue;
    const name = nameKey(read.name ?? '');
    const identity = read.handle ?? read.id;
    const key =
      identity ?? (read.variant || !name ? null : `${name}\n${read.sku}\n${read.barcode}`);
    let listing = key === null ? undefined : byKey.get(key);
    if (!identity && read.variant) listing = name ? byName.get(name) : above;
    if (!listing) listings.push((listing = {product: {}, rows: [], problems: []}));
    if (key !== null) byKey.set(key, listing);
    if (name) byName.set(name, listing);
    listing.problems.push(...problems);
    addRow(listing, read, table.columns);
    above = listing;
  }
  for (const listing of listings) {
    yield;
    checkVariants(listing);
  }
  return listings;
}

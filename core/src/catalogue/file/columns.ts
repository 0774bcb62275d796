import {Refusal} from '../../operations/refusal';
import type {Language} from '../../time';
import {nameKey} from '../search';

/** Each column's heading in English and Indonesian, then the other names that people give it. */
const HEADINGS = {
  name: [
    'Name',
    'Nama',
    'Product',
    'Product name',
    'Item name',
    'Produk',
    'Nama produk',
    'Nama barang',
  ],
  variant: ['Variant', 'Varian', 'Variant name', 'Nama varian'],
  category: ['Category', 'Kategori'],
  sku: ['SKU', 'SKU', 'Kode', 'Kode barang', 'Kode produk'],
  barcode: ['Barcode', 'Barcode', 'Kode batang'],
  variantSku: ['Variant SKU', 'SKU varian'],
  variantBarcode: ['Variant barcode', 'Barcode varian'],
  tracked: ['Track stock', 'Lacak stok'],
  soldByWeight: ['Sold by weight', 'Dijual per berat'],
  commission: ['Commission', 'Komisi'],
  price: [
    'Price',
    'Harga',
    'Default price',
    'Selling price',
    'Unit price',
    'Harga jual',
    'Harga satuan',
  ],
  available: ['Available', 'Dijual', 'Available for sale'],
  stock: ['Stock', 'Stok', 'In stock', 'Opening stock', 'Stok awal'],
  cost: [
    'Cost',
    'HPP',
    'Cost price',
    'Purchase price',
    'Modal',
    'Harga beli',
    'Harga modal',
    'Harga pokok',
  ],
  id: ['Product ID', 'ID produk'],
  variantId: ['Variant ID', 'ID varian'],
  handle: ['Handle', 'Handle'],
  option: ['Option value', 'Option value'],
  component: ['SKU of included item', 'SKU of included item'],
} satisfies Record<string, [en: string, id: string, ...others: string[]]>;

export type ColumnField = keyof typeof HEADINGS;

export interface Column {
  index: number;
  heading: string;
  field: ColumnField;
  /** A price column's level. Null is the first level. */
  level: string | null;
  /** The outlet named in square brackets. */
  store: string | null;
}

export function headingOf(
  field: ColumnField,
  language: Language,
  {level, store}: {level?: string; store?: string} = {},
) {
  const name = HEADINGS[field][language === 'id' ? 1 : 0];
  return `${name}${level ? `: ${level}` : ''}${store ? ` [${store}]` : ''}`;
}

/** How outlets or price levels are named in headings: no two alike, and with no square brackets. */
export function headingNames(records: readonly {id: string; name: string}[]): Map<string, string> {
  const taken = new Set<string>();
  const names = new Map<string, string>();
  for (const {id, name} of [...records].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const plain = name.replaceAll('[', '(').replaceAll(']', ')');
    let unique = plain;
    for (let copy = 2; taken.has(nameKey(unique)); copy++) unique = `${plain} (${copy})`;
    taken.add(nameKey(unique));
    names.set(id, unique);
  }
  return names;
}

const PER_STORE: ColumnField[] = ['price', 'available', 'stock', 'cost'];
const LONGEST_HEADING = 450;

function fieldNamed(words: string): ColumnField | undefined {
  const key = nameKey(words.replace(/\((rp|idr)\)|\*/gi, '').replaceAll('_', ' ')).replace(
    /^option \d/,
    'option',
  );
  return (Object.keys(HEADINGS) as ColumnField[]).find(field =>
    HEADINGS[field].some(heading => heading.toLowerCase() === key),
  );
}

export function columnAt(cell: string, index: number): Column | null {
  if (cell.length > LONGEST_HEADING) return null;
  const heading = cell.replace(/\s+/g, ' ').trim();
  const [, words = '', store = null] = /^(.*?) ?(?:\[ ?(.+?) ?\])?$/.exec(heading) ?? [];
  const field = fieldNamed(words);
  if (field) {
    return store && !PER_STORE.includes(field) ? null : {index, heading, field, level: null, store};
  }
  const level = (/^(?:price|harga)(?: ?: ?| )(.+)$/i.exec(words) ??
    /^(.+) price$/i.exec(words))?.[1];
  return level ? {index, heading, field: 'price', level, store} : null;
}

/** `meaningOf` says what a column sets. Two that set the same thing would contradict each other. */
export function refuseTwins<C extends Column>(columns: C[], meaningOf: (column: C) => string) {
  const seen = new Map<string, C>();
  for (const column of columns) {
    const twin = seen.get(meaningOf(column));
    if (twin) throw new Refusal('file_twin_columns', {first: twin.heading, second: column.heading});
    seen.set(meaningOf(column), column);
  }
}

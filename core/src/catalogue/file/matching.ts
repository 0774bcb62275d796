import {visibleVariants} from '../prices';
import type {Product, Variant} from '../records';
import {nameKey, sameName} from '../search';
import type {Listing, VariantRow} from './listings';
import type {Paced} from './table';

interface Marks {
  name: string;
  skus: string[];
  barcodes: string[];
}

const present = (codes: (string | null | undefined)[]) => [
  ...new Set(codes.flatMap(code => code?.toUpperCase() ?? [])),
];

/** A spreadsheet turns `007` into `7`. */
export const withoutLeadingZeros = (code: string) => code.replace(/^0+(?=\d+$)/, '');

interface Clue {
  keys(marks: Marks, side: 'file' | 'catalogue'): string[];
  /** It counts only where one product on each side has the key. */
  mustBeUnique?: boolean;
}

/** From the surest to the least sure. Barcodes alone prove nothing, since products share them. */
const CLUES: Clue[] = [
  {keys: ({name, skus}) => skus.map(sku => `${name}\n${sku}`)},
  {keys: ({skus}) => skus, mustBeUnique: true},
  {
    keys: ({name, skus, barcodes}) =>
      [...skus, ...barcodes].map(code => `${name}\n${withoutLeadingZeros(code)}`),
  },
  {
    // One name with two different SKUs is two products.
    keys: ({name, skus}, side) => {
      const uncoded = `${name}\nno SKU`;
      if (side === 'file') return [skus.length > 0 ? uncoded : name];
      return skus.length > 0 ? [name] : [name, uncoded];
    },
  },
];

function* indexBy<T>(
  marked: Map<T, Marks>,
  keysOf: (marks: Marks) => string[],
): Paced<Map<string, T[]>> {
  const index = new Map<string, T[]>();
  for (const [item, marks] of marked) {
    yield;
    for (const key of keysOf(marks)) if (!index.get(key)?.push(item)) index.set(key, [item]);
  }
  return index;
}

/** Which product each listing is, if it is a known one. No product is matched twice. */
export function* matchProducts(
  listings: Listing[],
  products: Map<string, Product>,
): Paced<Map<Listing, Product>> {
  const matches = new Map<Listing, Product>();
  const claimed = new Set<Product>();
  const claim = (listing: Listing, product: Product) => {
    matches.set(listing, product);
    claimed.add(product);
  };

  const inFile = new Map<Listing, Marks>();
  for (const listing of listings) {
    yield;
    const {product: cells, rows} = listing;
    const known = products.get(cells.id ?? '');
    if (known) claim(listing, known);
    else
      inFile.set(listing, {
        name: nameKey(cells.name ?? ''),
        skus: present([cells.sku, ...rows.map(row => row.variantSku)]),
        barcodes: present([cells.barcode, ...rows.map(row => row.variantBarcode)]),
      });
  }
  const inCatalogue = new Map<Product, Marks>();
  for (const product of inFile.size > 0 ? products.values() : []) {
    yield;
    const coded = [product, ...visibleVariants(product)];
    if (!product.hidden)
      inCatalogue.set(product, {
        name: nameKey(product.name),
        skus: present(coded.map(({sku}) => sku)),
        barcodes: present(coded.map(({barcode}) => barcode)),
      });
  }

  for (const {keys, mustBeUnique} of CLUES) {
    if (matches.size === listings.length || inCatalogue.size === 0) break;
    const held = yield* indexBy(inCatalogue, marks => keys(marks, 'catalogue'));
    for (const [key, seekers] of yield* indexBy(inFile, marks => keys(marks, 'file'))) {
      yield;
      const holders = held.get(key) ?? [];
      if (mustBeUnique && (seekers.length > 1 || holders.length > 1)) continue;
      const free = holders.filter(product => !claimed.has(product));
      seekers
        .filter(listing => !matches.has(listing))
        .forEach((listing, index) => free[index] && claim(listing, free[index]));
    }
  }
  return matches;
}

/** Which variant each row is. A new variant's row has none. */
export function matchVariants(rows: VariantRow[], product: Product): Map<VariantRow, Variant> {
  const matches = new Map<VariantRow, Variant>();
  const free = new Set(product.variants);
  const onlyOne = visibleVariants(product).length === 1;
  const clues: ((row: VariantRow, variant: Variant) => boolean)[] = [
    (row, {id}) => row.variantId === id,
    (row, {hidden, name}) => !hidden && sameName(row.variant ?? '', name),
    (row, {hidden, sku}) => !hidden && row.variantSku === sku,
    // A product's only variant keeps its stock when it first gets a name.
    (row, {hidden, name}) => !hidden && onlyOne && !(row.variant && name),
  ];
  for (const fits of clues) {
    for (const row of rows) {
      const variant = matches.has(row) ? undefined : [...free].find(one => fits(row, one));
      if (!variant) continue;
      matches.set(row, variant);
      free.delete(variant);
    }
  }
  return matches;
}

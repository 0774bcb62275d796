import {visibleVariants} from './prices';
import type {Product, Variant} from './records';

export interface CatalogueItem {
  product: Product;
  variant: Variant;
}

function isUpcA(code: string): boolean {
  if (!/^\d{12}$/.test(code)) return false;
  let weighted = 0;
  for (let place = 0; place < 12; place++) weighted += Number(code[place]) * (place % 2 ? 1 : 3);
  return weighted % 10 === 0;
}

/** Codes are text, so `007` is not `7`. Scanners report a UPC-A with or without EAN-13's zero. */
export function comparableCode(code: string): string {
  const trimmed = code.trim().toUpperCase();
  return isUpcA(trimmed) ? `0${trimmed}` : trimmed;
}

const indexes = new WeakMap<readonly Product[], Map<string, Product[]>>();

const codesOf = ({sku, barcode}: Product | Variant) =>
  [sku, barcode].filter(code => code !== null).map(comparableCode);

function indexOf(products: readonly Product[]): Map<string, Product[]> {
  const known = indexes.get(products);
  if (known) return known;
  const index = new Map<string, Product[]>();
  for (const product of products) {
    if (product.hidden) continue;
    for (const code of [product, ...product.variants].flatMap(codesOf)) {
      const owners = index.get(code);
      if (!owners) index.set(code, [product]);
      else if (owners[owners.length - 1] !== product) owners.push(product);
    }
  }
  indexes.set(products, index);
  return index;
}

/**
 * Every item with this SKU or barcode. A product's code stands for all of its variants, unless one
 * of them has that code too. The index is built once for each `products` array.
 */
export function findByCode(products: readonly Product[], typed: string): CatalogueItem[] {
  const code = comparableCode(typed);
  return (indexOf(products).get(code) ?? []).flatMap(product => {
    const variants = visibleVariants(product);
    const own = variants.filter(variant => codesOf(variant).includes(code));
    const meant = own.length === 0 && codesOf(product).includes(code) ? variants : own;
    return meant.map(variant => ({product, variant}));
  });
}

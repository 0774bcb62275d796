import type {Product} from './records';

const searchTexts = new WeakMap<Product, string>();

function searchTextOf(product: Product): string {
  let text = searchTexts.get(product);
  if (text === undefined) {
    const parts = [product, ...product.variants].flatMap(({name, sku, barcode}) => [
      name,
      sku,
      barcode,
    ]);
    text = parts.join(' ').toLowerCase();
    searchTexts.set(product, text);
  }
  return text;
}

/** Products whose names or codes contain every typed word. A null category means all. */
export function searchProducts(
  products: readonly Product[],
  typed: string,
  categoryId: string | null,
) {
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  return products.filter(
    product =>
      (categoryId === null || product.categoryId === categoryId) &&
      words.every(word => searchTextOf(product).includes(word)),
  );
}

/** Alphabetical without Intl, which is slow on phones and differs between them. */
export function sortedByName<T extends {name: string}>(items: readonly T[]): T[] {
  return items
    .map(item => ({item, key: item.name.toLowerCase()}))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({item}) => item);
}

/** Names that differ only in letter case or spacing are one name. */
export const nameKey = (name: string) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
export const sameName = (a: string, b: string) => nameKey(a) === nameKey(b);

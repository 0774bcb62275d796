import {isSoldAt, unitPrice, visibleVariants} from '../catalogue/prices';
import type {Category, Product} from '../catalogue/records';
import {sortedByName} from '../catalogue/search';
import type {Terms} from '../orders/terms';

export type ShopClosure = 'switched_off' | 'being_deleted' | 'unattended';

export interface ShopItem {
  id: string;
  name: string;
  categoryId: string | null;
  variants: {id: string; name: string; price: number}[];
}

/** All that a guest may know about an outlet. */
export interface Storefront {
  businessName: string;
  brandColor: string | null;
  outletName: string;
  address: string;
  closed: ShopClosure | null;
  /** Null without a table code, or with one that is no longer good. */
  tableLabel: string | null;
  categories: {id: string; name: string}[];
  items: ShopItem[];
  charges: Pick<Terms, 'fees' | 'taxBps' | 'taxLabel'>;
}

/** Guests buy at the first price level. What has no price there is not on offer. */
export function offerOf(product: Product, outletId: string, levelId: string): ShopItem | null {
  if (!isSoldAt(product, outletId)) return null;
  const variants = visibleVariants(product).flatMap(variant => {
    const price = unitPrice(product, variant, {outletId, levelId, firstLevelId: levelId});
    return price === null ? [] : [{id: variant.id, name: variant.name, price}];
  });
  return variants.length > 0
    ? {id: product.id, name: product.name, categoryId: product.categoryId, variants}
    : null;
}

export function shopCatalogue(
  products: Product[],
  categories: Category[],
  outletId: string,
  levelId: string,
) {
  const items = sortedByName(
    products.flatMap(product => offerOf(product, outletId, levelId) ?? []),
  );
  const used = new Set(items.map(item => item.categoryId));
  const shown = categories.filter(category => !category.hidden && used.has(category.id));
  return {items, categories: sortedByName(shown).map(({id, name}) => ({id, name}))};
}

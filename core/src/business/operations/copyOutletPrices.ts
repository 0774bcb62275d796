import * as z from 'zod';
import {priceKey} from '../../catalogue/prices';
import type {Product} from '../../catalogue/records';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {keyOf} from '../../records';
import * as field from '../../records/fields';

export const MOST_PRODUCTS_PER_COPY = 1000;

const overridesAt = (product: Product, outletId: string) =>
  Object.entries(product.prices).filter(([key]) => key.endsWith(priceKey('', outletId)));

/** Whether the outlet has its own price for the product, or does not sell it. */
export const differsAt = (product: Product, outletId: string) =>
  product.unavailableAt.includes(outletId) || overridesAt(product, outletId).length > 0;

/** Gives an outlet another's price overrides and availability. Its own overrides win. */
export const copyOutletPrices = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage'],
  schema: z.object({
    fromId: field.id,
    toId: field.id,
    productIds: z.array(field.id).max(MOST_PRODUCTS_PER_COPY),
  }),
  countsAs: data => data.toId,
  reads: ({data}) => data.productIds.map(id => keyOf('product', id)),
  effect({data: {fromId, toId, productIds}}, books) {
    mustGet(books, 'outlet', fromId);
    mustGet(books, 'outlet', toId);
    for (const product of productIds.map(id => books.get('product', id))) {
      if (!product || !differsAt(product, fromId)) continue;
      const copied = overridesAt(product, fromId).map(
        ([key, price]) => [key.slice(0, -fromId.length) + toId, price] as const,
      );
      const unavailableAt = new Set(product.unavailableAt);
      if (unavailableAt.has(fromId)) unavailableAt.add(toId);
      books.put('product', {
        ...product,
        prices: {...Object.fromEntries(copied), ...product.prices},
        unavailableAt: [...unavailableAt],
      });
    }
  },
});

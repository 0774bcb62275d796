import * as z from 'zod';
import {parseOrRefuse} from '../../operations/defineEdit';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {priceKey, visibleVariants} from '../prices';
import {productFields, variantFields, type Product} from '../records';

const BLANK_PRODUCT = {
  name: '',
  categoryId: null,
  sku: null,
  barcode: null,
  tracked: false,
  soldByWeight: false,
  commission: null,
  hidden: false,
  variants: [],
  prices: {},
  unavailableAt: [],
} satisfies Omit<Product, 'id'>;

const BLANK_VARIANT = {name: '', priceDelta: 0, sku: null, barcode: null, hidden: false};

const schema = z.object({
  id: field.id,
  changes: productFields.partial(),
  variants: z
    .array(variantFields.partial().extend({id: field.id}))
    .max(200)
    .default([]),
  /** A null price removes it. */
  prices: z
    .array(
      z.object({levelId: field.id, outletId: field.id.nullish(), price: field.rupiah.nullable()}),
    )
    .max(2000)
    .default([]),
  availability: z
    .array(z.object({outletId: field.id, available: z.boolean()}))
    .max(500)
    .default([]),
});

export const saveProduct = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage'],
  schema,
  reads: ({data}) => [keyOf('product', data.id)],
  effect({data}, books) {
    const previous: Product = books.get('product', data.id) ?? {...BLANK_PRODUCT, id: data.id};

    const variants = new Map(previous.variants.map(variant => [variant.id, variant]));
    for (const change of data.variants) {
      variants.set(change.id, {...(variants.get(change.id) ?? BLANK_VARIANT), ...change});
    }
    const prices = new Map(Object.entries(previous.prices));
    for (const {levelId, outletId, price} of data.prices) {
      if (price === null) prices.delete(priceKey(levelId, outletId));
      else prices.set(priceKey(levelId, outletId), price);
    }
    const unavailableAt = new Set(previous.unavailableAt);
    for (const {outletId, available} of data.availability) {
      if (available) unavailableAt.delete(outletId);
      else unavailableAt.add(outletId);
    }

    const product: Product = {
      ...previous,
      ...parseOrRefuse(productFields, {...previous, ...data.changes}),
      variants: [...variants.values()],
      prices: Object.fromEntries(prices),
      unavailableAt: [...unavailableAt],
    };
    if (visibleVariants(product).length === 0) throw new Refusal('product_needs_variant');
    books.put('product', product);
  },
});

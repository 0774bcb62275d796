import * as z from 'zod';
import {changedFields, parseOrRefuse} from '../operations/defineEdit';
import {Refusal} from '../operations/refusal';
import * as field from '../records/fields';
import {priceKey, visibleVariants} from './prices';
import {productFields, variantFields, type Product, type Variant} from './records';

export const MOST_VARIANTS = 200;

export const blankProduct = (id: string): Product => ({
  id,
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
});

export const blankVariant = (id: string): Variant => ({
  id,
  name: '',
  priceDelta: 0,
  sku: null,
  barcode: null,
  hidden: false,
});

export const productEditSchema = z.object({
  id: field.id,
  changes: productFields.partial(),
  variants: z
    .array(variantFields.partial().extend({id: field.id}))
    .max(2 * MOST_VARIANTS)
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
export type ProductEdit = z.output<typeof productEditSchema>;

export function applyProductEdit(previous: Product | undefined, edit: ProductEdit): Product {
  const before = previous ?? blankProduct(edit.id);
  const variants = new Map(before.variants.map(variant => [variant.id, variant]));
  for (const change of edit.variants) {
    variants.set(change.id, {...(variants.get(change.id) ?? blankVariant(change.id)), ...change});
  }
  const prices = new Map(Object.entries(before.prices));
  for (const {levelId, outletId, price} of edit.prices) {
    if (price === null) prices.delete(priceKey(levelId, outletId));
    else prices.set(priceKey(levelId, outletId), price);
  }
  const unavailableAt = new Set(before.unavailableAt);
  for (const {outletId, available} of edit.availability) {
    if (available) unavailableAt.delete(outletId);
    else unavailableAt.add(outletId);
  }

  const product: Product = {
    ...before,
    ...parseOrRefuse(productFields, {...before, ...edit.changes}),
    variants: [...variants.values()],
    prices: Object.fromEntries(prices),
    unavailableAt: [...unavailableAt],
  };
  const shown = visibleVariants(product).length;
  if (shown === 0) throw new Refusal('product_needs_variant');
  if (shown > MOST_VARIANTS) throw new Refusal('too_many_variants', {limit: MOST_VARIANTS});
  return product;
}

/** Keeps only what `edit` would change in `before`, so that two people's edits merge. Null if nothing. */
export function trimProductEdit(
  before: Product | undefined,
  edit: ProductEdit,
): ProductEdit | null {
  const {variants, prices, unavailableAt, ...fields} = before ?? blankProduct(edit.id);
  const trimmed = {
    id: edit.id,
    changes: changedFields(fields, edit.changes),
    variants: edit.variants.flatMap(variant => {
      const changes = changedFields(
        variants.find(({id}) => id === variant.id),
        variant,
      );
      return Object.keys(changes).length > 0 ? [{...changes, id: variant.id}] : [];
    }),
    prices: edit.prices.filter(
      ({levelId, outletId, price}) => price !== (prices[priceKey(levelId, outletId)] ?? null),
    ),
    availability: edit.availability.filter(
      ({outletId, available}) => available === unavailableAt.includes(outletId),
    ),
  };
  const parts = [
    Object.keys(trimmed.changes),
    trimmed.variants,
    trimmed.prices,
    trimmed.availability,
  ];
  return parts.some(part => part.length > 0) ? trimmed : null;
}

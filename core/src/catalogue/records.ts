import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';
import type {ImportProgress} from './file/wire';

export const categoryFields = z.object({name: field.name, hidden: z.boolean()});
export type Category = z.infer<typeof categoryFields> & {id: string};

/** The level at position 0 is the first level, to which missing prices fall back. */
export const priceLevelFields = z.object({
  name: field.name,
  position: z.int().min(0),
  hidden: z.boolean(),
});
export type PriceLevel = z.infer<typeof priceLevelFields> & {id: string};

export const variantFields = z.object({
  /** Empty when it is the product's only variant. */
  name: field.label,
  priceDelta: field.signedRupiah,
  sku: field.code.nullable(),
  barcode: field.code.nullable(),
  hidden: z.boolean(),
});
export type Variant = z.infer<typeof variantFields> & {id: string};

export const productFields = z.object({
  name: field.name,
  categoryId: field.id.nullable(),
  sku: field.code.nullable(),
  barcode: field.code.nullable(),
  tracked: z.boolean(),
  soldByWeight: z.boolean(),
  commission: field.rate.nullable(),
  hidden: z.boolean(),
});

export interface Product extends z.infer<typeof productFields> {
  id: string;
  variants: Variant[];
  /** Rupiah by `priceKey`. A missing price is not 0. */
  prices: Record<string, number>;
  /** Outlets that do not sell it. */
  unavailableAt: string[];
}

/** A business has one, for its latest import. While it runs, it keeps a second import out. */
export interface CatalogueImport extends ImportProgress {
  id: string;
  /** When it last made progress. */
  at: number;
}

export const catalogueKinds = {
  catalogueImport: defineKind<CatalogueImport>({reach: 'server'}),
  category: defineKind<Category>({reach: 'business'}),
  priceLevel: defineKind<PriceLevel>({reach: 'business'}),
  product: defineKind<Product>({reach: 'business'}),
};

import {
  field,
  formatPercent,
  groupThousands,
  priceKey,
  variantFields,
  visibleVariants,
  type Outlet,
  type PriceLevel,
  type Product,
  type ProductEdit,
  type Variant,
} from '@pos/core';
import type {Control} from 'react-hook-form';
import * as z from 'zod';
import {orBlank, typedMoney, typedPercent} from '../../hooks/useTypedForm';
import {translate} from '../../i18n/useText';

export const NEW_CATEGORY = 'new';

const codes = {sku: orBlank(field.code), barcode: orBlank(field.code)};
const prices = z.array(z.object({levelId: field.id, price: orBlank(typedMoney(field.rupiah))}));

export const productSchema = z.object({
  name: field.name,
  category: z
    .object({id: z.string().nullable(), newName: field.label})
    .refine(({id, newName}) => id !== NEW_CATEGORY || newName !== '', {
      path: ['newName'],
      error: () => translate('invalid.required'),
    }),
  ...codes,
  tracked: z.boolean(),
  soldByWeight: z.boolean(),
  prices,
  variants: z.array(
    z.object({
      variantId: field.id,
      name: field.name,
      priceDelta: orBlank(typedMoney(variantFields.shape.priceDelta)),
      ...codes,
    }),
  ),
  commission: z.discriminatedUnion('kind', [
    z.object({kind: z.literal('none'), value: z.string()}),
    z.object({kind: z.literal('pct'), value: typedPercent}),
    z.object({kind: z.literal('fixed'), value: typedMoney(field.rupiah)}),
  ]),
  outlets: z.array(z.object({outletId: field.id, available: z.boolean(), prices})),
});

type Typed = z.input<typeof productSchema>;
type Read = z.output<typeof productSchema>;
export type ProductControl = Control<Typed, unknown, Read>;

const money = (amount: number | undefined) => (amount === undefined ? '' : groupThousands(amount));

export const variantValues = (variant: Variant): Typed['variants'][number] => ({
  variantId: variant.id,
  name: variant.name,
  priceDelta: money(variant.priceDelta || undefined),
  sku: variant.sku ?? '',
  barcode: variant.barcode ?? '',
});

/** The form does not show a product's only variant while it has no name. */
function listedVariants(product: Product): Variant[] {
  const variants = visibleVariants(product);
  return variants.length === 1 && variants[0]?.name === '' ? [] : variants;
}

export function productValues(product: Product, levels: PriceLevel[], outlets: Outlet[]): Typed {
  const pricesAt = (outletId?: string) =>
    levels.map(({id}) => ({levelId: id, price: money(product.prices[priceKey(id, outletId)])}));
  const {commission} = product;
  return {
    name: product.name,
    category: {id: product.categoryId, newName: ''},
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    tracked: product.tracked,
    soldByWeight: product.soldByWeight,
    prices: pricesAt(),
    variants: listedVariants(product).map(variantValues),
    commission: {
      kind: commission?.kind ?? 'none',
      value:
        commission?.kind === 'pct' ? formatPercent(commission.value) : money(commission?.value),
    },
    outlets: outlets.map(({id}) => ({
      outletId: id,
      available: !product.unavailableAt.includes(id),
      prices: pricesAt(id),
    })),
  };
}

/** Everything that the form says. `plain` is the variant that stays when none is listed. */
export function productEditFrom(
  opened: Product,
  plain: Variant,
  {category, prices, variants, commission, outlets, ...changes}: Read,
): ProductEdit {
  const listed = variants.map(({variantId, priceDelta, ...variant}) => ({
    ...variant,
    id: variantId,
    priceDelta: priceDelta ?? 0,
  }));
  const unnamed =
    plain.name === '' ? plain : {...plain, name: '', priceDelta: 0, sku: null, barcode: null};
  const kept = listed.length > 0 ? listed : [unnamed];
  const dropped = visibleVariants(opened).filter(({id}) => !kept.some(other => other.id === id));
  return {
    id: opened.id,
    changes: {
      ...changes,
      categoryId: category.id,
      commission: commission.kind === 'none' ? null : commission,
    },
    variants: [...kept, ...dropped.map(({id}) => ({id, hidden: true}))],
    prices: [
      ...prices,
      ...outlets.flatMap(({outletId, prices: own}) => own.map(price => ({...price, outletId}))),
    ],
    availability: outlets.map(({outletId, available}) => ({outletId, available})),
  };
}

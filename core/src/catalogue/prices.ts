import type {PriceLevel, Product, Variant} from './records';

/** A price for the whole business, or one outlet's override. */
export const priceKey = (levelId: string, outletId?: string | null) =>
  outletId ? `${levelId}@${outletId}` : levelId;

export interface PriceContext {
  outletId: string;
  levelId: string;
  firstLevelId: string;
}

/** Null when the product has no price at this level or the first. */
export function unitPrice(
  product: Product,
  variant: Variant,
  context: PriceContext,
): number | null {
  const {prices} = product;
  const base =
    prices[priceKey(context.levelId, context.outletId)] ??
    prices[context.levelId] ??
    prices[priceKey(context.firstLevelId, context.outletId)] ??
    prices[context.firstLevelId];
  return base === undefined ? null : Math.max(0, base + variant.priceDelta);
}

export const levelsInOrder = (levels: readonly PriceLevel[]) =>
  levels
    .filter(level => !level.hidden)
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));

export const visibleVariants = (product: Product) =>
  product.variants.filter(variant => !variant.hidden);

export const isSoldAt = (product: Product, outletId: string) =>
  !product.hidden && !product.unavailableAt.includes(outletId);

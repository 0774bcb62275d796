import {lineTitle, ONE_UNIT, priceOrder, type OrderType, type Storefront} from '@pos/core';
import type {Basket} from './useBasket';

/** What is in the basket and still on offer, at today's prices. */
export function choicesIn({picks}: Basket, {items}: Storefront) {
  return items.flatMap(item =>
    item.variants.flatMap(variant => {
      const pick = picks[variant.id];
      if (!pick) return [];
      const title = lineTitle({name: item.name, variantName: variant.name});
      return {
        ...pick,
        productId: item.id,
        variantId: variant.id,
        title,
        unitPrice: variant.price,
        qtyMilli: pick.quantity * ONE_UNIT,
      };
    }),
  );
}
export type Choice = ReturnType<typeof choicesIn>[number];

export const priceChoices = (lines: Choice[], {charges}: Storefront, type: OrderType) =>
  priceOrder({...charges, type, lines, promotion: null, voucher: null});

export function withPick(
  basket: Basket,
  variantId: string,
  changes: Partial<Basket['picks'][string]>,
): Basket {
  const {[variantId]: pick = {quantity: 0, note: ''}, ...others} = basket.picks;
  const changed = {...pick, ...changes};
  return {...basket, picks: changed.quantity > 0 ? {...others, [variantId]: changed} : others};
}

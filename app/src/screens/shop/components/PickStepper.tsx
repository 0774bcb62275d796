import {GUEST_LIMITS} from '@pos/core';
import {IconButton} from '../../../components/Button';
import {Stepper} from '../../../components/Stepper';
import {useText} from '../../../i18n/useText';
import {withPick} from '../choices';
import type {Basket} from '../useBasket';

export interface BasketProps {
  basket: Basket;
  onChange: (basket: Basket) => void;
}

export function PickStepper({
  basket,
  onChange,
  variantId,
  name,
}: BasketProps & {variantId: string; name: string}) {
  const t = useText();
  const quantity = basket.picks[variantId]?.quantity ?? 0;
  const step = (by: number) => () =>
    onChange(withPick(basket, variantId, {quantity: quantity + by}));
  if (quantity === 0) {
    const full = Object.keys(basket.picks).length >= GUEST_LIMITS.lines;
    return (
      <IconButton
        icon="plus"
        tone="white"
        className="bg-brand"
        label={t('shop.more', {name})}
        disabled={full}
        onPress={step(1)}
      />
    );
  }
  return (
    <Stepper
      value={String(quantity)}
      fewerLabel={t('shop.fewer', {name})}
      moreLabel={t('shop.more', {name})}
      onFewer={step(-1)}
      onMore={quantity < GUEST_LIMITS.quantity ? step(1) : undefined}
    />
  );
}

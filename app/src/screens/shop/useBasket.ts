import {useEffect, useState} from 'react';
import {deviceStorage} from '../../platform/storage';
import {newUnguessableId} from '../../utils/newId';

export interface Basket {
  /** The id that the order will have. It changes only once the order is placed, so a resend is no second order. */
  orderId: string;
  /** By variant. */
  picks: Record<string, {quantity: number; note: string}>;
  lastOrderId: string | null;
  /** Whether the last order's status is on screen. */
  following: boolean;
}

export const emptyBasket = (lastOrderId: string | null): Basket => ({
  orderId: newUnguessableId(),
  picks: {},
  lastOrderId,
  following: lastOrderId !== null,
});

/** A guest's cart, kept across reloads. Null while it is being read. */
export function useBasket(outletId: string): [Basket | null, (basket: Basket) => void] {
  const key = `shop/${outletId}`;
  const [basket, setBasket] = useState<Basket | null>(null);
  // A browser that gives a guest no storage can still order.
  useEffect(() => {
    const show = (stored: string | null) =>
      setBasket(stored ? (JSON.parse(stored) as Basket) : emptyBasket(null));
    deviceStorage.getItem(key).then(show, () => show(null));
  }, [key]);
  return [
    basket,
    next => {
      setBasket(next);
      deviceStorage.setItem(key, JSON.stringify(next)).catch(() => undefined);
    },
  ];
}

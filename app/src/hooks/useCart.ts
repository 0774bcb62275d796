import {
  priceOf,
  type Intent,
  type Order,
  type OrderLine,
  type PricedOrder,
  type Terms,
} from '@pos/core';
import {useEffect, useMemo} from 'react';
import {useTill} from '../context/TillContext';
import {cartStarted} from '../features/cart';
import {useAppDispatch, useAppSelector} from '../features/hooks';
import {newId} from '../utils/newId';
import {usePriceLevels} from './useCatalogue';
import {useRecord, useRecords} from './useRecords';

/** The order on the till: what is saved of it, with what has been typed since on top. */
export interface CartOrder {
  orderId: string;
  /** The id of the operation that will complete its sale. */
  saleId: string;
  /** Undefined until the order has been saved. */
  saved: Order | undefined;
  terms: Terms;
  lines: OrderLine[];
  priced: PricedOrder;
  /** The operations that save what has been typed; none when nothing has. */
  saveIntents(): Intent[];
  /** Call once `saveIntents` are stored. The order stays in the cart. */
  markSaved(): void;
  /** Empties the cart for the next order. */
  startNext(): void;
}

export function useCart(): CartOrder {
  const dispatch = useAppDispatch();
  const {outlet} = useTill();
  const cart = useAppSelector(state => state.cart);
  const saved = useRecord('order', cart.orderId);
  const fees = useRecords('fee');
  const [firstLevel] = usePriceLevels();

  useEffect(() => {
    if (cart.outletId !== outlet.id) dispatch(cartStarted(outlet.id));
  }, [cart.outletId, outlet.id, dispatch]);

  return useMemo(() => {
    const {orderId, saleId, lines} = cart;
    const terms: Terms = {
      type: 'takeaway',
      priceLevelId: firstLevel?.id ?? '',
      memberId: null,
      promotion: null,
      voucher: null,
      fees: fees.filter(fee => !fee.hidden),
      taxBps: outlet.taxBps,
      taxLabel: outlet.taxLabel,
      ...cart.terms,
    };
    return {
      orderId,
      saleId,
      saved,
      terms,
      lines,
      priced: priceOf({terms, lines}),
      saveIntents: () =>
        saved ? [] : [{id: newId(), kind: 'order.edit', data: {orderId, terms, add: lines}}],
      markSaved: () => undefined,
      startNext: () => void dispatch(cartStarted(outlet.id)),
    };
  }, [cart, saved, fees, firstLevel, outlet, dispatch]);
}

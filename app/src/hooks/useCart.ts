import {
  defaultTerms,
  priceOf,
  sortedByName,
  type Intent,
  type Order,
  type OrderLine,
  type PricedOrder,
  type Terms,
} from '@pos/core';
import {useMemo} from 'react';
import {useTill} from '../context/TillContext';
import {cartEnded, cartSaved} from '../features/cart';
import {
  hasUnsavedWork,
  isLocked,
  linesOf,
  saveIntents,
  termsOf,
  unsavedLines,
} from '../features/cartEdits';
import {useAppDispatch, useAppSelector} from '../features/hooks';
import {usePriceLevels} from './useCatalogue';
import {usePrint} from './usePrint';
import {useRecord, useRecords} from './useRecords';

/** The order on the till: what is saved of it, with what has been typed since on top. */
export interface CartOrder {
  orderId: string;
  /** The id of the operation that will complete its sale. */
  saleId: string;
  /** Undefined until the order has been saved. */
  saved: Order | undefined;
  tableIds: string[];
  terms: Terms;
  lines: OrderLine[];
  priced: PricedOrder;
  /** Something has been typed that is not saved. */
  unsaved: boolean;
  /** It is saved already, or has a table or contact, so `saveIntents` must go before its sale. */
  needsOrder: boolean;
  /** The operations that save what has been typed; none when nothing has. */
  saveIntents(): Intent[];
  /** Call once `saveIntents` are stored. The order stays in the cart, and the kitchen is told. */
  markSaved(): void;
  /** Empties the cart for the next order. */
  startNext(): void;
}

/** The terms with which a new order starts. */
export function useDefaultTerms(): Terms {
  const {outlet} = useTill();
  const fees = useRecords('fee');
  const priceLevelId = usePriceLevels()[0]?.id ?? '';
  return useMemo(
    () => defaultTerms(outlet, sortedByName(fees), priceLevelId, 'takeaway'),
    [outlet, fees, priceLevelId],
  );
}

export function useCart(): CartOrder {
  const dispatch = useAppDispatch();
  const {kitchenSlip} = usePrint();
  const cart = useAppSelector(state => state.cart);
  const saved = useRecord('order', cart.orderId);
  const defaults = useDefaultTerms();

  return useMemo(() => {
    const {orderId, saleId, outletId, tableId} = cart;
    const draft = {cart, saved, defaults};
    const terms = termsOf(draft);
    const lines = linesOf(draft);
    const locked = isLocked(saved);
    return {
      orderId,
      saleId,
      saved,
      tableIds: saved?.tableIds ?? (tableId ? [tableId] : []),
      terms,
      lines,
      priced: priceOf({terms, lines}),
      unsaved: hasUnsavedWork(draft),
      needsOrder: saved !== undefined || tableId !== null || cart.contact !== null,
      saveIntents: () => saveIntents(draft),
      markSaved() {
        if (locked) return;
        dispatch(cartSaved(cart.editId));
        kitchenSlip({orderId, lines: unsavedLines(draft)});
      },
      // Lines typed before another till locked the order were never on its bill, so they stay.
      startNext: () =>
        void dispatch(cartEnded(saleId, {outletId, add: locked ? unsavedLines(draft) : []})),
    };
  }, [cart, saved, defaults, dispatch, kitchenSlip]);
}

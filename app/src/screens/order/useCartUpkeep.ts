import {useEffect} from 'react';
import {showWarning} from '../../components/notices';
import {useTill} from '../../context/TillContext';
import {cartEnded, cartStarted} from '../../features/cart';
import {unsavedLines} from '../../features/cartEdits';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {useFiledRecord} from '../../hooks/useRecords';
import {translate} from '../../i18n/useText';

/**
 * Moves the cart on when its order is over: sold here just before a crash, or paid, merged or
 * cancelled on another till. Typed lines that were no part of that are kept.
 */
export function useCartUpkeep(): void {
  const dispatch = useAppDispatch();
  const outletId = useTill().outlet.id;
  const cart = useAppSelector(state => state.cart);
  const sale = useFiledRecord('sale', cart.saleId);
  const saved = useFiledRecord('order', cart.orderId) ?? undefined;

  useEffect(() => {
    if (cart.outletId !== outletId) {
      dispatch(cartStarted({outletId}));
    } else if (sale) {
      const sold = new Set(sale.lines.map(line => line.id));
      const add = unsavedLines({cart, saved}).filter(line => !sold.has(line.id));
      dispatch(cartEnded(cart.saleId, {outletId, add}));
    } else if (sale === null && saved?.outcome) {
      const add = unsavedLines({cart, saved});
      const place = saved.continuedIn
        ? {orderId: saved.continuedIn}
        : add.length > 0 && {tableId: saved.tableIds[0] ?? null, terms: {type: saved.terms.type}};
      dispatch(cartEnded(cart.saleId, {outletId, add, ...place}));
      const kept = add.length > 0 ? ` ${translate('order.newLinesKept')}` : '';
      showWarning(translate(`order.ended.${saved.outcome}`) + kept);
    }
  }, [cart, sale, saved, outletId, dispatch]);
}

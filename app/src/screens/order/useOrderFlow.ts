import {isBill, Refusal} from '@pos/core';
import {useEffect, useEffectEvent} from 'react';
import {showFailure, showSuccess} from '../../components/notices';
import {useDevice} from '../../context/DeviceContext';
import {cartStarted} from '../../features/cart';
import {isLocked} from '../../features/cartEdits';
import {useAppDispatch} from '../../features/hooks';
import type {CartOrder} from '../../hooks/useCart';
import {useCheckout} from '../../hooks/useCheckout';
import {useOpenShift} from '../../hooks/useOpenShift';
import {usePrint} from '../../hooks/usePrint';
import {useSteady} from '../../hooks/useSteady';
import {useSubmit} from '../../hooks/useSubmit';
import {translate} from '../../i18n/useText';
import type {SellProps} from '../../navigations/sell/SellStack';
import {useOpenView} from '../../navigations/view';
import type {Destination, ShowDialog} from './dialogs';
import {lapsedOffer, useContact} from './orderFacts';
import type {ItemEntry} from './useItemEntry';

export type OrderFlow = ReturnType<typeof useOrderFlow>;

/** The ways out of an order: paying, saving, and turning to another. */
export function useOrderFlow(
  {navigation, route}: SellProps<'Order'>,
  cart: CartOrder,
  {exclusively}: ItemEntry,
  show: ShowDialog,
  onSold: (saleId: string | undefined) => void,
) {
  const dispatch = useAppDispatch();
  const openView = useOpenView();
  const submit = useSubmit();
  const print = usePrint();
  const {store} = useDevice();
  const shift = useOpenShift();
  const checkout = useCheckout(cart);
  const contact = useContact(cart.orderId);
  const outletId = store.position.outletId;

  /** Otherwise opens the sheet in which the cashier can put it right. */
  function isReady(): boolean {
    if (cart.lines.length === 0) return false;
    if (isLocked(cart.saved)) return true;
    if (cart.terms.type === 'delivery' && !contact?.address) show({name: 'contact'});
    else if (lapsedOffer(store, cart)) show({name: 'offers'});
    else return true;
    return false;
  }

  async function saveEdits(): Promise<boolean> {
    if (isLocked(cart.saved) && cart.unsaved) showFailure(new Refusal('order_locked'));
    else if (await submit(cart.saveIntents())) {
      cart.markSaved();
      return true;
    }
    return false;
  }

  function turnTo(destination: Destination | null): void {
    const atTable = destination && 'tableId' in destination;
    dispatch(cartStarted({outletId, ...destination, ...(atTable && {terms: {type: 'dine_in'}})}));
    show(null);
  }

  /** Asks first when the cart holds something unsaved. Null is a new order. */
  function open(destination: Destination | null): void {
    const isHere =
      destination &&
      ('orderId' in destination
        ? destination.orderId === cart.orderId
        : cart.tableIds.includes(destination.tableId));
    if (isHere) show(null);
    else if (cart.unsaved) show({name: 'leave', destination});
    else turnTo(destination);
  }

  const {orderId, tableId, soldId} = route.params ?? {};
  const arrive = useEffectEvent(() => {
    navigation.setParams({orderId: undefined, tableId: undefined, soldId: undefined});
    onSold(soldId);
    const seated = (ids: string[]) => ids.includes(tableId ?? '');
    const billId =
      orderId ?? store.list('order').find(order => isBill(order) && seated(order.tableIds))?.id;
    if (billId) open({orderId: billId});
    else if (tableId) open({tableId});
  });
  useEffect(() => {
    if (orderId || tableId || soldId) arrive();
  }, [orderId, tableId, soldId]);

  const saveAndTurnTo = (destination: Destination | null, then?: () => void) =>
    exclusively(async () => {
      if (!(await saveEdits())) return;
      turnTo(destination);
      if (cart.unsaved) showSuccess(translate('order.saved'));
      then?.();
    });

  return useSteady({
    open,
    turnTo,
    saveAndTurnTo,
    save: () => saveAndTurnTo(null, () => cart.tableIds.length > 0 && openView('Tables')),
    printBill: () =>
      exclusively(async () => {
        if (await saveEdits()) print.bill({orderId: cart.orderId});
      }),
    pay(): void {
      if (isReady()) navigation.navigate('Payment');
    },
    payExactCash: () =>
      exclusively(async () => {
        if (!isReady()) return;
        // The Payment screen offers to open a shift, and knows which part of a split bill is next.
        if (!shift || cart.saved?.split) return navigation.navigate('Payment');
        // Named first, so that the change shows in the very frame in which the cart empties.
        onSold(cart.saleId);
        if (!(await checkout.payCash())) onSold(undefined);
      }),
  });
}

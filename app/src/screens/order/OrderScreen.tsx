import {ONE_UNIT} from '@pos/core';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {ScannerInput} from '../../components/scan';
import {Screen} from '../../components/Screen';
import {useCart} from '../../hooks/useCart';
import {useKeys} from '../../hooks/useKeys';
import {useLayout} from '../../hooks/useLayout';
import {useText} from '../../i18n/useText';
import type {SellProps} from '../../navigations/sell/SellStack';
import {HEARS_KEYS} from '../../platform/keys';
import {SaleDone} from '../sales/components/SaleDone';
import {CartPane} from './components/CartPane';
import {CartSheet} from './components/CartSheet';
import {Catalogue} from './components/Catalogue';
import {KeyLegend} from './components/KeyLegend';
import {OrderDialog} from './components/OrderDialog';
import {PayBar} from './components/PayBar';
import type {Dialog} from './dialogs';
import {useCartActions} from './useCartActions';
import {useCartUpkeep} from './useCartUpkeep';
import {useItemEntry} from './useItemEntry';
import {useOrderFlow} from './useOrderFlow';
import {usePrintAfterSale} from './usePrintAfterSale';

function Counter(props: SellProps<'Order'>) {
  const {wide, desktop, contentWidth} = useLayout();
  const [dialog, show] = useState<Dialog | null>(null);
  const [reviewing, setReviewing] = useState(false);
  const [latestSaleId, setSoldId] = useState<string>();
  useCartUpkeep();
  const cart = useCart();
  const soldId = latestSaleId === cart.saleId ? undefined : latestSaleId;
  const actions = useCartActions();
  const entry = useItemEntry(actions, show);
  const flow = useOrderFlow(props, cart, entry, show, setSoldId);
  const parts = {cart, actions, flow, show};

  const [shownOrderId, setShownOrderId] = useState(cart.orderId);
  if (shownOrderId !== cart.orderId) {
    setShownOrderId(cart.orderId);
    setReviewing(cart.saved !== undefined);
  }

  if (dialog?.name === 'line' && !cart.lines.some(({id}) => id === dialog.lineId)) show(null);

  usePrintAfterSale(soldId);
  const lastLine = cart.lines.at(-1);
  const begun = lastLine !== undefined;
  useEffect(() => {
    if (begun && soldId) setSoldId(undefined);
  }, [begun, soldId]);
  const saleDone = soldId && !begun && (
    <SaleDone saleId={soldId} onDismiss={() => setSoldId(undefined)} />
  );

  const shortcuts: Record<string, () => unknown> = {
    F2: () => lastLine && show({name: 'line', lineId: lastLine.id}),
    F3: () => show({name: 'orders'}),
    F4: () => show({name: 'member'}),
    F6: () => show({name: 'offers'}),
    F7: flow.save,
    F8: flow.payExactCash,
    F9: flow.pay,
    PageUp: () => lastLine && actions.step(lastLine.id, ONE_UNIT),
    PageDown: () => lastLine && actions.step(lastLine.id, -ONE_UNIT),
  };
  useKeys(({key, inDialog}) => {
    const shortcut = inDialog ? undefined : shortcuts[key];
    shortcut?.();
    return shortcut !== undefined;
  });

  const cartWidth = contentWidth >= 900 ? 380 : 340;
  const covered = !wide && reviewing;
  return (
    <>
      <View className="flex-1 flex-row">
        <View className={`flex-1 ${covered ? 'hidden' : ''}`}>
          <Catalogue
            width={wide ? contentWidth - cartWidth : contentWidth}
            levelId={cart.terms.priceLevelId}
            entry={entry}
            show={show}
          />
          {desktop && HEARS_KEYS && <KeyLegend />}
          {!wide && (
            <View pointerEvents="box-none" className="absolute inset-x-3 bottom-3">
              {saleDone || <PayBar {...parts} onReview={() => setReviewing(true)} />}
            </View>
          )}
        </View>
        {wide && (
          <View className="border-l border-line bg-card" style={{width: cartWidth}}>
            <CartPane {...parts} whileEmpty={saleDone} />
          </View>
        )}
        {covered && (
          <CartSheet onClose={() => setReviewing(false)}>
            <CartPane {...parts} />
          </CartSheet>
        )}
      </View>
      {dialog ? (
        <OrderDialog {...parts} entry={entry} dialog={dialog} />
      ) : (
        !HEARS_KEYS && <ScannerInput onCode={entry.scan} />
      )}
    </>
  );
}

/** The header stands outside the counter, which is redrawn for every line. */
export function OrderScreen(props: SellProps<'Order'>) {
  const t = useText();
  return (
    <Screen title={t('view.Sell')}>
      <Counter {...props} />
    </Screen>
  );
}

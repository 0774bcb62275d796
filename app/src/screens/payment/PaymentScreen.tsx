import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {showWarning} from '../../components/notices';
import {useKeyboardScanner} from '../../components/scan';
import {Page, Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {Empty} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useCart, type CartOrder} from '../../hooks/useCart';
import {useCheckout} from '../../hooks/useCheckout';
import {useLayout} from '../../hooks/useLayout';
import {usePrint} from '../../hooks/usePrint';
import {useText} from '../../i18n/useText';
import type {SellProps} from '../../navigations/sell/SellStack';
import {AmountCard} from './components/AmountCard';
import {BillDetails} from './components/BillDetails';
import {BillStep} from './components/BillStep';
import {BillTabs} from './components/BillTabs';
import {HandBackSheet} from './components/HandBackSheet';
import {SplitSheet} from './components/SplitSheet';
import {useCheckoutKeys} from './useCheckoutKeys';

interface PayingProps {
  cart: CartOrder;
  onSold: () => void;
  onLeave: () => void;
}

function Paying({cart, onSold, onLeave}: PayingProps) {
  const t = useText();
  const {wide, desktop} = useLayout();
  const print = usePrint();
  const checkout = useCheckout(cart);
  const {bills, shift, canSplit} = checkout;
  const firstUnpaid = Math.max(
    0,
    bills.findIndex(bill => bill.due > 0),
  );
  const [chosen, choose] = useState(firstUnpaid);
  const [open, setOpen] = useState<'details' | 'split' | 'handBack' | null>(null);
  const close = () => setOpen(null);

  useKeyboardScanner(() => showWarning(t('payment.scanIgnored')));
  const onSplit = canSplit ? () => setOpen('split') : undefined;
  useCheckoutKeys({Escape: onLeave, F4: onSplit});

  const bill = bills[chosen] ?? bills[0];
  if (!bill) return null;
  const printBill = async () =>
    (await checkout.save()) && print.bill({orderId: cart.orderId, bill: bill.index});
  const onHandBack = () => setOpen('handBack');
  const details = (
    <BillDetails
      cart={cart}
      checkout={checkout}
      bill={bill}
      onPrint={printBill}
      onHandBack={onHandBack}
    />
  );
  const tabs = <BillTabs bills={bills} chosen={bill.index} onChoose={choose} />;
  const amount = (
    <AmountCard
      bill={bill}
      billCount={bills.length}
      onDetails={wide ? undefined : () => setOpen('details')}
      onSplit={onSplit}
    />
  );

  return (
    <View className="w-full max-w-6xl flex-1 flex-row self-center">
      {wide && (
        <View className="flex-1 border-r border-line">
          <Page className="gap-3 p-4">
            {tabs}
            {amount}
            {details}
          </Page>
          {desktop && (
            <Txt look="small" tone="muted" className="p-4">
              {t('payment.keys')}
            </Txt>
          )}
        </View>
      )}
      <View className="flex-1">
        {!wide && (
          <View className="gap-2 px-4 pt-3">
            {tabs}
            {amount}
          </View>
        )}
        <BillStep
          key={bill.index}
          checkout={checkout}
          bill={bill}
          onSold={onSold}
          onNextBill={() => choose(firstUnpaid)}
          onPrint={printBill}
          onHandBack={onHandBack}
        />
      </View>
      {open === 'details' && (
        <Sheet title={t('payment.details')} icon="receipt-text-outline" onClose={close}>
          {details}
        </Sheet>
      )}
      {open === 'split' && (
        <SplitSheet checkout={checkout} onSplit={() => choose(0)} onClose={close} />
      )}
      {open === 'handBack' && shift && (
        <HandBackSheet checkout={checkout} bill={bill} shiftId={shift.id} onClose={close} />
      )}
    </View>
  );
}

export function PaymentScreen({navigation}: SellProps<'Payment'>) {
  const t = useText();
  const cart = useCart();
  const inFront = useIsFocused();
  const leave = () => navigation.popTo('Order');
  return (
    <Screen back title={t('payment.title')}>
      {cart.lines.length > 0 ? (
        <Paying
          key={cart.orderId}
          cart={cart}
          onSold={() => navigation.popTo('Order', {soldId: cart.saleId})}
          onLeave={leave}
        />
      ) : (
        inFront && (
          <Empty icon="cart-outline" message={t('payment.nothingDue')}>
            <Button kind="tinted" label={t('payment.toOrder')} onPress={leave} />
          </Empty>
        )
      )}
    </Screen>
  );
}

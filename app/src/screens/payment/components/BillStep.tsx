import {changeGiven, formatRupiah, type Bill} from '@pos/core';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {showFailure} from '../../../components/notices';
import {Page} from '../../../components/Screen';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import type {Checkout} from '../../../hooks/useCheckout';
import {useText} from '../../../i18n/useText';
import {useTakeOverOrderMutation} from '../../../services/payments';
import {OpenShiftCard} from '../../shift/components/OpenShiftCard';
import {useCheckoutKeys} from '../useCheckoutKeys';
import {useCodeWatch} from '../useCodeWatch';
import {LiveCode} from './LiveCode';
import {Step} from './Step';
import {Strip} from './Strip';
import {TenderForm} from './TenderForm';

interface BillStepProps {
  checkout: Checkout;
  bill: Bill;
  onSold: () => void;
  onNextBill: () => void;
  onPrint: () => unknown;
  onHandBack: () => void;
}

function TakeOver({orderId}: {orderId: string}) {
  const t = useText();
  const {loop} = useDevice();
  const [takeOver, {isLoading}] = useTakeOverOrderMutation();
  const ask = () => takeOver(orderId).unwrap().then(loop.sync, showFailure);
  return (
    <Step action={<Button label={t('payment.takeOver')} busy={isLoading} onPress={ask} />}>
      <Empty icon="account-lock-outline" message={t('payment.heldElsewhere')} />
    </Step>
  );
}

/** A bill with nothing left to pay: on to the next one, or to the end of the sale. */
function Paid({checkout, bill, onComplete, ...on}: BillStepProps & {onComplete: () => unknown}) {
  const t = useText();
  const more = checkout.due > 0;
  const goOn = more ? on.onNextBill : onComplete;
  useCheckoutKeys({F9: goOn});

  const change = changeGiven(bill.payments);
  const byCode = !more && bill.payments.at(-1)?.tender === 'qris_dynamic';
  const settled = byCode ? 'qris.arrived' : bill.total === 0 ? 'payment.free' : 'payment.allPaid';
  return (
    <Step
      strip={change > 0 && <Strip label={t('money.change')} amount={change} />}
      action={
        <Button
          kind={more ? 'solid' : 'success'}
          label={t(more ? 'payment.nextBill' : 'payment.complete')}
          onPress={goOn}
        />
      }>
      <View className="grow items-center justify-center gap-4 p-4">
        <Icon name="check-circle" size={64} tone="successInk" />
        <Txt role="status" look="title" className="max-w-sm text-center">
          {more ? t('payment.billPaid', {number: bill.index + 1}) : t(settled)}
        </Txt>
        {more && (
          <Button
            kind="tinted"
            icon="printer-outline"
            label={t('payment.printReceipt')}
            onPress={on.onPrint}
          />
        )}
      </View>
    </Step>
  );
}

/** Whatever the cashier has to do next about one bill. */
export function BillStep(props: BillStepProps) {
  const {checkout, bill, onSold, onHandBack} = props;
  const t = useText();
  const onComplete = async () => (await checkout.payCash()) && onSold();
  const {live, ending} = useCodeWatch(checkout, bill, onComplete);

  if (checkout.heldElsewhere) return <TakeOver orderId={checkout.orderId} />;
  if (!checkout.shift) {
    return (
      <Page>
        <Banner accent="warning" message={t('payment.openShiftFirst')} />
        <OpenShiftCard />
      </Page>
    );
  }
  if (checkout.due < 0) {
    const excess = formatRupiah(-checkout.due);
    const handBack = {label: t('payment.handBack'), disabled: bill.payments.length === 0};
    return (
      <Step action={<Button kind="danger" {...handBack} onPress={onHandBack} />}>
        <Empty icon="alert-outline" message={t('payment.overpaid', {excess})} />
      </Step>
    );
  }
  if (live) return <LiveCode code={live} onCancel={() => checkout.cancelCode(live)} />;
  if (bill.due === 0) return <Paid {...props} onComplete={onComplete} />;
  return (
    <TenderForm
      key={bill.payments.length}
      checkout={checkout}
      bill={bill}
      lapsedCode={ending === 'expired' || ending === 'failed' ? ending : undefined}
      onSold={onSold}
    />
  );
}

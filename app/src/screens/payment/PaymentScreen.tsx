import {formatRupiah, parseRupiah} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {FigureRow} from '../../components/Card';
import {Input} from '../../components/Input';
import {Keypad} from '../../components/Keypad';
import {Page, Screen} from '../../components/Screen';
import {useCart} from '../../hooks/useCart';
import {useCheckout} from '../../hooks/useCheckout';
import {useOpenShift} from '../../hooks/useOpenShift';
import {useText} from '../../i18n/useText';
import type {SellProps} from '../../navigations/sell/SellStack';
import {OpenShiftCard} from '../shift/components/OpenShiftCard';

export function PaymentScreen({navigation}: SellProps<'Payment'>) {
  const t = useText();
  const shift = useOpenShift();
  const {due, payCash} = useCheckout(useCart());
  const [typed, setTyped] = useState('');
  const tendered = typed === '' ? due : parseRupiah(typed);

  async function confirm() {
    const soldId = tendered !== null && (await payCash(tendered));
    if (soldId) navigation.popTo('Order', {soldId});
  }

  return (
    <Screen back title={t('payment.title')}>
      <Page>
        <FigureRow strong label={t('payment.due')} value={formatRupiah(due)} />
        {shift ? (
          <>
            <Input
              money
              label={t('payment.tendered')}
              value={typed}
              onChangeText={setTyped}
              error={tendered === null ? t('invalid.money') : undefined}
            />
            <Keypad value={typed} onChange={setTyped} />
            <FigureRow
              label={t('money.change')}
              value={formatRupiah(Math.max(0, (tendered ?? 0) - due))}
            />
            <Button
              kind="success"
              label={t('payment.confirm')}
              disabled={tendered === null || tendered < due}
              onPress={confirm}
            />
          </>
        ) : (
          <OpenShiftCard />
        )}
      </Page>
    </Screen>
  );
}

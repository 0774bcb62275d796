import {
  cashDue,
  cashPayments,
  changeGiven,
  formatRupiah,
  groupThousands,
  paidSoFar,
  type Bill,
  type Tendered,
} from '@pos/core';
import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner, FigureRow} from '../../../components/Card';
import {Keypad} from '../../../components/Keypad';
import {Txt} from '../../../components/Txt';
import type {Checkout} from '../../../hooks/useCheckout';
import {useLayout} from '../../../hooks/useLayout';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {readEntry, type ChosenTender} from '../readEntry';
import {useCheckoutKeys} from '../useCheckoutKeys';
import {useMakeCode} from '../useMakeCode';
import {useTenderLimits} from '../useTenderLimits';
import {AmountBox} from './AmountBox';
import {Code} from './Code';
import {QuickCash} from './QuickCash';
import {Step} from './Step';
import {Strip} from './Strip';
import {TenderPicker} from './TenderPicker';

const MOST_DIGITS = 13;
const SMALLEST_COIN = 100;

const LABELS = {
  cash: ['payment.tendered', 'payment.confirm'],
  card: ['payment.amount', 'payment.confirm'],
  transfer: ['payment.amount', 'payment.confirm'],
  qris_static: ['payment.amount', 'qris.received'],
  qris_dynamic: ['payment.amount', 'qris.show'],
  points: ['tender.points', 'payment.confirm'],
} as const;

interface TenderFormProps {
  checkout: Checkout;
  bill: Bill;
  /** How this bill's last dynamic code came to nothing. */
  lapsedCode?: 'expired' | 'failed';
  onSold: () => void;
}

/** Takes one payment. The next one gets a new form, and with it a new id. */
export function TenderForm({checkout, bill, lapsedCode, onSold}: TenderFormProps) {
  const t = useText();
  const {wide} = useLayout();
  const box = useRef<TextInput>(null);
  const [formId] = useState(newId);
  const [picked, setTender] = useState<ChosenTender>();
  const tender = picked ?? (lapsedCode ? 'qris_dynamic' : 'cash');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const limits = useTenderLimits(checkout, bill);
  const code = useMakeCode(checkout, bill.index);

  const {due, cashRounding, staticQris} = limits;
  const exact = cashDue(due, cashRounding);
  const obstacle = limits.obstacles[tender];
  const {payments, problem} = readEntry(tender, typed, limits);
  const paying = paidSoFar(payments ?? []);

  function type(text: string) {
    setTyped(text);
    setError(undefined);
    // On a phone there is no keyboard to serve, and focusing would scroll the keypad away.
    if (wide) box.current?.focus();
  }
  function chooseTender(next: ChosenTender) {
    setTender(next);
    // Rupiah and points do not carry over to each other.
    type((next === 'points') === (tender === 'points') ? typed : '');
  }
  const pressKey = (digits: string) =>
    type(digits && groupThousands(Number(digits.slice(0, MOST_DIGITS))));

  async function take(tendered: Tendered[]) {
    if ((await checkout.pay(formId, tendered, bill)) === 'sold') onSold();
  }
  const takeCash = (amount: number) => take(cashPayments(due, amount, cashRounding));

  function confirm() {
    if (obstacle || code.making) return;
    if (!payments) setError(problem);
    else void (tender === 'qris_dynamic' ? code.make(paying) : take(payments));
  }

  /** A scanner ends with Enter too, so Enter takes only a figure that looks like money. */
  function confirmByEnter() {
    const figure = payments?.[0]?.tendered ?? paying;
    if (typed === '' || figure === due || figure % SMALLEST_COIN === 0) confirm();
    else setError(t('payment.unusual'));
  }

  useCheckoutKeys({F8: () => takeCash(exact), F9: confirm});

  const change = changeGiven(payments ?? []);
  const rest = payments && !obstacle ? due - paying : 0;
  const showsCode = tender === 'qris_static' && staticQris;
  const [boxLabel, confirmLabel] = LABELS[tender];
  const most = tender === 'points' ? limits.points : due;
  return (
    <Step
      strip={
        change > 0 ? (
          <Strip label={t('money.change')} amount={change} />
        ) : (
          rest > 0 && <Strip quiet label={t('payment.leftAfter')} amount={rest} />
        )
      }
      action={
        <Button
          kind={tender === 'qris_dynamic' ? 'solid' : 'success'}
          label={t(confirmLabel)}
          busy={code.making}
          disabled={obstacle !== undefined}
          onPress={confirm}
        />
      }>
      <TenderPicker value={tender} obstacles={limits.obstacles} onChange={chooseTender} />
      {code.failure && tender === 'qris_dynamic' && !obstacle && <Banner message={code.failure} />}
      {lapsedCode && !code.failure && <Banner accent="warning" message={t(`qris.${lapsedCode}`)} />}
      {obstacle ? (
        <Banner accent="warning" message={t(obstacle)} />
      ) : (
        <>
          {showsCode && (
            <>
              <Code payload={staticQris.payload} label={t('qris.staticCode')} />
              <Txt look="small" tone="muted" className="text-center">
                {t('qris.confirmByHand', {name: staticQris.merchantName})}
              </Txt>
            </>
          )}
          <AmountBox
            ref={box}
            label={t(boxLabel)}
            value={typed}
            placeholder={tender === 'cash' ? '0' : groupThousands(most)}
            error={error}
            onChangeText={type}
            onSubmitEditing={confirmByEnter}
          />
          {tender === 'cash' && exact < due && (
            <FigureRow label={t('payment.roundedCash')} value={formatRupiah(exact)} />
          )}
          {tender === 'cash' && <QuickCash exact={exact} onTake={takeCash} />}
          {tender === 'points' && (
            <FigureRow
              label={t('payment.pointsWorth', {balance: groupThousands(limits.balance)})}
              value={formatRupiah(paying)}
            />
          )}
          <Keypad value={typed.replace(/\D/g, '')} onChange={pressKey} />
        </>
      )}
    </Step>
  );
}

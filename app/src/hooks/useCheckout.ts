import {
  billsOf,
  cashDue,
  cashPayments,
  dueOn,
  LOYALTY_ID,
  paidSoFar,
  Refusal,
  type Bill,
  type DynamicQris,
  type Intent,
  type Payment,
  type Split,
  type Tendered,
} from '@pos/core';
import {useMemo, useRef} from 'react';
import {showFailure} from '../components/notices';
import {useDevice} from '../context/DeviceContext';
import {useTill} from '../context/TillContext';
import {newId} from '../utils/newId';
import type {CartOrder} from './useCart';
import {useOpenShift} from './useOpenShift';
import {useRecord, useRecords} from './useRecords';
import {useSubmit} from './useSubmit';

export type Checkout = ReturnType<typeof useCheckout>;

/** `sold` when the payment settled the whole order, and null when nothing was stored. */
export type Outcome = 'sold' | 'taken' | null;

/** Takes payment for the order in the cart. Each action shows its own failure. */
export function useCheckout(cart: CartOrder) {
  const submit = useSubmit();
  const {store} = useDevice();
  const {terminalId, outlet} = useTill();
  const shift = useOpenShift();
  const earnPer = useRecord('loyalty', LOYALTY_ID)?.earnPer;
  const working = useRef(false);

  const {orderId, saleId, saved, terms, lines} = cart;
  const order = useMemo(
    () => ({terms, lines, payments: saved?.payments ?? [], split: saved?.split ?? null}),
    [terms, lines, saved],
  );
  const bills = useMemo(() => billsOf(order), [order]);
  const due = dueOn(order);
  const liveCodes = useRecords('dynamicQris').filter(code => code.orderId === orderId);

  const splitting = (split: Split | null): Intent => ({
    id: newId(),
    kind: 'bill.split',
    data: {orderId, split},
  });
  const cancelling = (code: DynamicQris): Intent => ({
    id: newId(),
    kind: 'qris.cancel',
    data: {orderId, codeId: code.id},
  });

  /** Saving an edit undoes a split, so the bills that are on the screen are stated again. */
  function saving(): Intent[] {
    const edits = cart.saveIntents();
    return edits.length > 0 && order.split ? [...edits, splitting(order.split)] : edits;
  }

  /** A second tap while the first is being stored does nothing. */
  async function alone(submission: Parameters<typeof submit>[0], savesEdits: boolean) {
    if (working.current) return false;
    working.current = true;
    const stored = await submit(submission);
    working.current = false;
    if (stored && savesEdits) cart.markSaved();
    return stored;
  }

  const saveWith = (intents: Intent[]) => alone([...saving(), ...intents], true);

  async function sell(shiftId: string, last: Payment[]): Promise<boolean> {
    const tableLabels = cart.tableIds.flatMap(id => store.get('table', id)?.label ?? []);
    const sale = {
      orderId,
      terminalId,
      shiftId,
      source: saved?.source,
      tableLabels,
      terms,
      lines,
      payments: [...order.payments, ...last],
      split: order.split ?? undefined,
      total: cart.priced.total,
      earnPer,
    };
    const stored = await alone(
      nextReceiptNo => [
        ...(cart.needsOrder ? saving() : []),
        {id: saleId, kind: 'sale.complete', data: {...sale, receiptNo: nextReceiptNo()}},
      ],
      cart.needsOrder,
    );
    if (stored) cart.startNext();
    return stored;
  }

  /** `formId` is made when the form opens, so confirming twice is one payment. */
  async function pay(formId: string, tendered: Tendered[], bill?: Bill): Promise<Outcome> {
    if (!shift) {
      showFailure(new Refusal('no_open_shift'));
      return null;
    }
    const payments = tendered.map((part, index) => ({
      ...part,
      id: index === 0 ? formId : newId(),
      shiftId: shift.id,
      bill: order.split ? bill?.index : undefined,
    }));
    if (paidSoFar(payments) === due) return (await sell(shift.id, payments)) ? 'sold' : null;
    const takes = payments.map((payment): Intent => ({
      id: payment.id,
      kind: 'payment.take',
      data: {orderId, payment},
    }));
    return (await saveWith(takes)) ? 'taken' : null;
  }

  return {
    orderId,
    order,
    bills,
    due,
    shift,
    liveCodes,
    /** Another till took the first payment, so that one finishes the order. */
    heldElsewhere: (saved?.lockedBy ?? store.options.deviceId) !== store.options.deviceId,
    canSplit: !saved?.lockedBy,
    pay,
    save: () => saveWith([]),
    split: (split: Split | null) => saveWith([splitting(split)]),
    cancelCode: (code: DynamicQris) => saveWith([cancelling(code)]),
    handBack: (id: string, shiftId: string, bill: Bill) =>
      saveWith([
        ...liveCodes.filter(code => code.bill === bill.index).map(cancelling),
        {
          id,
          kind: 'payment.handBack',
          data: {orderId, shiftId, paymentIds: bill.payments.map(payment => payment.id)},
        },
      ]),
    /** Settles what is due in exact cash. Resolves the sale's id once it is stored. */
    async payCash(): Promise<string | null> {
      if (due < 0) showFailure(new Refusal('overpaid'));
      const step = outlet.cashRounding;
      const exact = cashPayments(due, cashDue(due, step), step);
      return due >= 0 && (await pay(newId(), exact)) === 'sold' ? saleId : null;
    },
  };
}

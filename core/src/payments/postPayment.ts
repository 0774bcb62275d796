import {raiseFlag, type Occasion} from '../flags/raiseFlag';
import {LOYALTY_ID} from '../members/records';
import type {Books} from '../operations/books';
import {changeShift} from '../shifts/drawer';
import type {Payment, PaymentEntry} from './records';

const COARSEST_ROUNDING = 500;

type Entered = Payment & Pick<PaymentEntry, 'fate'>;

/** A flag of its own for each payment, also when one operation carries several. */
export function flagPayment(
  books: Books,
  op: Occasion,
  code: string,
  {id, amount, tender, providerRef}: Payment,
  orderId: string,
) {
  const values = {paymentId: id, orderId, amount, tender, providerRef: providerRef ?? null};
  raiseFlag(books, {...op, id}, code, values);
}

/** Enters a payment in its shift, with no question asked. */
export function enterPayment(books: Books, op: Occasion, orderId: string, payment: Entered) {
  const {outletId, at, day, authorId: by} = op;
  books.put('payment', {...payment, orderId, outletId, at, day, by});
  changeShift(books, op, payment.shiftId, ({tenders, loosePaymentIds}) => ({
    tenders: {...tenders, [payment.tender]: (tenders[payment.tender] ?? 0) + payment.amount},
    loosePaymentIds: payment.fate === 'loose' ? [...loosePaymentIds, payment.id] : loosePaymentIds,
  }));
}

/** The flag for a payment that a till could not have taken as it says. */
function doubtAbout(books: Books, {tender, amount, points = 0}: Payment): string | null {
  if (amount < 0) return null;
  if (tender === 'qris_dynamic') return 'qris_unconfirmed';
  if (tender === 'rounding' && amount >= COARSEST_ROUNDING) return 'rounding_too_large';
  if (tender === 'points' && amount > points * (books.get('loyalty', LOYALTY_ID)?.redeemValue ?? 0))
    return 'points_overvalued';
  return null;
}

/** Enters a payment that a till reports. Returns false when it was entered before. */
export function postPayment(books: Books, op: Occasion, orderId: string, payment: Entered) {
  if (books.get('payment', payment.id)) return false;
  enterPayment(books, op, orderId, payment);
  const doubt = doubtAbout(books, payment);
  if (doubt) flagPayment(books, op, doubt, payment, orderId);
  return true;
}

/** Says what became of a loose payment, so that it cannot be used a second time. */
export function settleLoosePayment(
  books: Books,
  op: Occasion,
  entry: PaymentEntry,
  fate: PaymentEntry['fate'],
) {
  books.put('payment', {...entry, fate});
  changeShift(books, op, entry.shiftId, shift => ({
    loosePaymentIds: shift.loosePaymentIds.filter(id => id !== entry.id),
  }));
}

/** The acquirer holds money that pays for nothing, and only the owner can send it back. */
export function flagDueBack(books: Books, op: Occasion, paymentId: string) {
  const entry = books.get('payment', paymentId);
  if (entry?.fate !== 'loose') return;
  settleLoosePayment(books, op, entry, 'due_back');
  flagPayment(books, op, 'qris_due_back', entry, entry.orderId);
}

/** Enters a sale's payments. Those that were sent ahead must be as they were recorded, and unused. */
export function postSalePayments(books: Books, op: Occasion, orderId: string, named: Payment[]) {
  for (const payment of named) {
    const entry = books.get('payment', payment.id);
    if (!entry) postPayment(books, op, orderId, payment);
    else if (entry.fate !== 'loose' || entry.outletId !== op.outletId)
      flagPayment(books, op, 'payment_reused', payment, orderId);
    else {
      const same = (['tender', 'amount', 'points'] as const).every(
        name => entry[name] === payment[name],
      );
      if (!same) flagPayment(books, op, 'payment_differs', payment, orderId);
      settleLoosePayment(books, op, entry, 'sold');
    }
  }
}

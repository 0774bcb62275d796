import type {Occasion} from '../flags/raiseFlag';
import type {Books} from '../operations/books';
import {changeShift} from '../shifts/drawer';
import type {Payment} from './records';

/** Enters a payment in its shift. Returns false when it was entered before. */
export function postPayment(
  books: Books,
  op: Occasion,
  orderId: string,
  payment: Payment,
): boolean {
  if (books.get('payment', payment.id)) return false;
  books.put('payment', {
    ...payment,
    orderId,
    outletId: op.outletId,
    at: op.at,
    day: op.day,
    by: op.authorId,
  });
  changeShift(books, op, payment.shiftId, ({tenders}) => ({
    tenders: {...tenders, [payment.tender]: (tenders[payment.tender] ?? 0) + payment.amount},
  }));
  return true;
}

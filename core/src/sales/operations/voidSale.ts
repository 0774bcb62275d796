import {freeVoucher} from '../../offers/voucherUse';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {requireOpenShift} from '../../shifts/drawer';
import {everyLineOf, historyOf, planRefund, whyNotVoidable} from '../refunds';
import {
  awaitSale,
  postRefund,
  requirePayout,
  reversalFields,
  reversalReads,
  reverse,
} from '../reversal';

/** Cancels a whole sale. One that can no longer be voided has what remains of it refunded. */
export const voidSale = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['refund'],
  schema: reversalFields,
  reads: reversalReads,
  guard(op, books) {
    const sale = awaitSale(books, op);
    requireOpenShift(books, op.data.shiftId);
    const obstacle = whyNotVoidable(sale, op.day);
    if (obstacle) throw new Refusal(obstacle);
    requirePayout(op, planRefund(historyOf(books, sale), everyLineOf(sale), op.data.inCash));
  },
  effect(op, books) {
    const sale = awaitSale(books, op);
    const history = historyOf(books, sale);
    const plan = {...planRefund(history, everyLineOf(sale), op.data.inCash), restocked: true};
    if (whyNotVoidable(sale, op.day)) {
      return postRefund(books, op, history, {...plan, receiptNo: `${sale.receiptNo}-V`});
    }
    reverse(books, op, history, plan);
    if (sale.terms.voucher) freeVoucher(books, sale.terms.voucher.code, sale.id);
    books.put('sale', {...sale, voided: {at: op.at, by: op.authorId, reason: op.data.reason}});
  },
});

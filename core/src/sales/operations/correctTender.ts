import * as z from 'zod';
import {raiseFlag} from '../../flags/raiseFlag';
import {defineOperation} from '../../operations/defineOperation';
import {NotYet, Refusal} from '../../operations/refusal';
import {postPayment} from '../../payments/postPayment';
import type {Payment} from '../../payments/records';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {CORRECTABLE_TENDERS, isCorrectable, reversalId, standingPayments} from '../corrections';
import {awaitSale} from '../reversal';

/** Posts a reversing pair in the shift that took the payment, since that is where the money is. */
export const correctTender = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['refund'],
  schema: z.object({saleId: field.id, paymentId: field.id, tender: z.enum(CORRECTABLE_TENDERS)}),
  reads: ({data}) => [keyOf('sale', data.saleId)],
  guard(op, books) {
    const sale = awaitSale(books, op);
    if (sale.voided) throw new Refusal('sale_voided');
    const wrong = standingPayments(sale.payments).find(({id}) => id === op.data.paymentId);
    if (!wrong) throw new Refusal('sale_changed');
    if (wrong.tender === op.data.tender) throw new Refusal('same_tender');
  },
  effect(op, books) {
    const {saleId, paymentId, tender} = op.data;
    const sale = awaitSale(books, op);
    const wrong = sale.payments.find(({id}) => id === paymentId);
    if (!wrong) throw new NotYet('sale_not_arrived', {saleId});
    if (!isCorrectable(wrong.tender)) throw new Refusal('tender_not_correctable');

    const reversedAt = sale.payments.findIndex(({id}) => id === reversalId(paymentId));
    if (reversedAt >= 0) {
      const agreed = sale.payments[reversedAt + 1]?.tender === tender;
      if (!agreed) raiseFlag(books, op, 'tender_corrected_twice', {saleId, tender});
      return;
    }
    const {shiftId, amount, bill} = wrong;
    const pair: Payment[] = [
      {id: reversalId(paymentId), shiftId, bill, tender: wrong.tender, amount: -amount},
      {id: op.id, shiftId, bill, tender, amount},
    ];
    for (const payment of pair) postPayment(books, op, sale.orderId, payment);
    books.put('sale', {...sale, payments: [...sale.payments, ...pair]});
  },
});

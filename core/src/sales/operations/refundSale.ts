import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {LIMITS} from '../../records';
import * as field from '../../records/fields';
import {requireOpenShift} from '../../shifts/drawer';
import {historyOf, linesLeft, planRefund} from '../refunds';
import {awaitSale, postRefund, requirePayout, reversalFields, reversalReads} from '../reversal';

const schema = reversalFields.extend({
  receiptNo: field.code,
  lines: z
    .array(z.object({lineId: field.id, qtyMilli: field.quantity}))
    .min(1)
    .max(LIMITS.orderLines)
    .refine(
      lines => new Set(lines.map(line => line.lineId)).size === lines.length,
      'ids must differ',
    ),
  restock: z.boolean(),
});

/** The refund takes the operation's id. Where another till came first, it takes what remains. */
export const refundSale = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['refund'],
  schema,
  reads: reversalReads,
  guard(op, books) {
    const {shiftId, lines, inCash} = op.data;
    const history = historyOf(books, awaitSale(books, op));
    requireOpenShift(books, shiftId);
    if (history.sale.voided) throw new Refusal('sale_voided');
    const left = new Map(linesLeft(history).map(line => [line.id, line.qtyMilli]));
    if (lines.some(({lineId, qtyMilli}) => qtyMilli > (left.get(lineId) ?? 0))) {
      throw new Refusal('more_than_sold');
    }
    requirePayout(op, planRefund(history, lines, inCash));
  },
  effect(op, books) {
    const {lines, inCash, restock, receiptNo} = op.data;
    const history = historyOf(books, awaitSale(books, op));
    const plan = planRefund(history, lines, inCash);
    postRefund(books, op, history, {...plan, restocked: restock, receiptNo});
  },
});

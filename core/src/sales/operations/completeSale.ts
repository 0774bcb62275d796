import * as z from 'zod';
import {pointsEarnedOn, postPoints} from '../../members/points';
import {commissionOn, timesQuantity} from '../../money';
import {spendVoucher} from '../../offers/voucherUse';
import {getAtOutlet, type Books} from '../../operations/books';
import {defineOperation, type Operation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {closeSoldLines} from '../../orders/closeSoldLines';
import {priceOf} from '../../orders/lifecycle';
import {lineSchema, ORDER_SOURCES, termsSchema} from '../../orders/terms';
import {endQris} from '../../payments/dynamicQris';
import {requirePayableOrder, requireTakeable} from '../../payments/guards';
import {detachPayments} from '../../payments/orderPayments';
import {flagDueBack, postSalePayments} from '../../payments/postPayment';
import {MOST_PAYMENTS, paymentSchema, splitSchema} from '../../payments/records';
import {paidSoFar, pointsRedeemed} from '../../payments/tendering';
import {keyOf, LIMITS} from '../../records';
import * as field from '../../records/fields';
import {changeShift, requireOpenShift} from '../../shifts/drawer';
import {postMovement, unitCostOf} from '../../stock/ledger';
import {stockId} from '../../stock/records';
import type {Sale, SaleLine} from '../records';

const distinct = (items: {id: string}[]) =>
  new Set(items.map(item => item.id)).size === items.length;

const schema = z.object({
  orderId: field.id,
  terminalId: field.id,
  shiftId: field.id,
  receiptNo: field.code,
  source: z.enum(ORDER_SOURCES).default('pos'),
  tableLabels: z.array(field.name).max(100).default([]),
  terms: termsSchema,
  lines: z.array(lineSchema).min(1).max(LIMITS.orderLines).refine(distinct, 'ids must differ'),
  /** Every payment of the order, also those sent earlier. */
  payments: z.array(paymentSchema).max(MOST_PAYMENTS).refine(distinct, 'ids must differ'),
  /** Kept so that each bill's receipt can be printed again. */
  split: splitSchema.optional(),
  /** The total on the receipt. The lines and terms must give it, and the payments must add up to it. */
  total: field.rupiah,
  /** The loyalty rate as the till knew it. */
  earnPer: field.rupiah.default(0),
});
type Completion = Operation<z.output<typeof schema>>;

function freeze(op: Completion): Sale {
  const {earnPer, ...sold} = op.data;
  const priced = priceOf(sold);
  const paid = paidSoFar(sold.payments);
  if (priced.total !== sold.total || paid !== sold.total || priced.subtotal > LIMITS.rupiah) {
    throw new Refusal('figures_do_not_add_up', {total: sold.total, priced: priced.total, paid});
  }
  const lines = sold.lines.flatMap((line, index): SaleLine[] => {
    const shares = priced.lines[index];
    if (!shares) return [];
    const commission = commissionOn(line.commissionRule, shares.amount, line.qtyMilli);
    // Past the limit, the reports' sums would overflow and the sale could never be stored.
    return [{commission: Math.min(commission, LIMITS.rupiah), ...line, ...shares}];
  });
  // V8 is many times slower at adding keys to a literal that begins with a spread.
  return {
    id: op.id,
    ...sold,
    ...priced,
    lines,
    outletId: op.outletId,
    cashierId: op.authorId,
    at: op.at,
    day: op.day,
    pointsEarned: sold.terms.memberId ? pointsEarnedOn(sold.total, earnPer) : 0,
    conflict: false,
    voided: null,
    refundIds: [],
  };
}

/** Returns each line's cost. One beyond any real sum counts as unknown. */
function takeStock(books: Books, {id: refId, outletId, at, day, cashierId, lines}: Sale) {
  return lines.map(({productId, variantId, qtyMilli, tracked}, index) => {
    const item = {outletId, productId, variantId};
    const unitCost = unitCostOf(books, item);
    if (tracked) {
      const movement = {
        id: `${refId}:${index}`,
        refId,
        at,
        day,
        by: cashierId,
        reason: '',
        unitCost,
      };
      postMovement(books, {type: 'sale', qtyMilli: -qtyMilli, ...item, ...movement});
    }
    const cost = unitCost === null ? null : timesQuantity(unitCost, qtyMilli);
    return cost !== null && cost <= LIMITS.rupiah ? cost : null;
  });
}

function settlePayments(books: Books, op: Completion, sale: Sale) {
  postSalePayments(books, op, sale.orderId, sale.payments);
  const order = getAtOutlet(books, 'order', sale.orderId, op.outletId);
  if (order?.lockedBy) {
    // A code that was paid while the till, not knowing, took another tender.
    for (const {id, tender} of order.payments)
      if (tender === 'qris_dynamic') flagDueBack(books, op, id);
    // One that is still on show, perhaps on another till, would take the money twice.
    for (const code of books.children('dynamicQris', order.id))
      endQris(books, op, code, 'cancelled');
  }
  if (order?.outcome === 'merged')
    detachPayments(
      books,
      op,
      order.id,
      sale.payments.map(({id}) => id),
    );
  changeShift(books, op, sale.shiftId, shift => ({saleCount: shift.saleCount + 1}));
}

function settlePoints(books: Books, op: Completion, sale: Sale) {
  const {memberId} = sale.terms;
  const redeemed = pointsRedeemed(sale.payments);
  if (!memberId) {
    if (redeemed > 0) throw new Refusal('points_need_member');
    return;
  }
  postPoints(books, op, {memberId, saleId: sale.id, cause: 'redeemed', delta: -redeemed});
  postPoints(books, op, {memberId, saleId: sale.id, cause: 'earned', delta: sale.pointsEarned});
}

/** The sale takes the operation's id. */
export const completeSale = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell'],
  schema,
  countsAs: data => data.orderId,
  reads: ({id, outletId, data: {orderId, shiftId, terms, lines, payments}}) => [
    keyOf('sale', id),
    keyOf('order', orderId),
    keyOf('shift', shiftId),
    ...(terms.memberId ? [keyOf('member', terms.memberId)] : []),
    ...(terms.voucher ? [keyOf('voucher', terms.voucher.code)] : []),
    ...lines.map(line => keyOf('stock', stockId(outletId, line.variantId))),
    ...payments.map(payment => keyOf('payment', payment.id)),
  ],
  guard(op, books) {
    const {orderId, shiftId, terms, payments} = op.data;
    requireOpenShift(books, shiftId);
    if (books.get('order', orderId)) requirePayableOrder(books, op, orderId);
    requireTakeable(books, {orderId, memberId: terms.memberId}, payments);
  },
  effect(op, books) {
    if (books.get('sale', op.id)) return;
    const sale = freeze(op);
    const {voucher} = sale.terms;
    const voucherWasFree =
      !voucher || sale.voucherDiscount === 0 || spendVoucher(books, op, voucher.code, sale.id);
    settlePayments(books, op, sale);
    const linesWereOpen = closeSoldLines(books, op, sale);
    settlePoints(books, op, sale);
    const costs = takeStock(books, sale);
    books.put('sale', {backOffice: {costs}, ...sale, conflict: !voucherWasFree || !linesWereOpen});
  },
});

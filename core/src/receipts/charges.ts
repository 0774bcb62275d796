import {formatPercent, formatQuantity, groupThousands, sum, type LineShares} from '../money';
import {Refusal} from '../operations/refusal';
import {priceOf} from '../orders/lifecycle';
import {lineTitle} from '../orders/newLine';
import type {Terms} from '../orders/terms';
import {billsOf, type Bill, type Billable, type BillLine} from '../payments/bills';
import type {Payment} from '../payments/records';
import {changeGiven} from '../payments/tendering';
import {centred, figure, figureIfAny, noteRow, rowsOf, RULE, type SlipContext} from './slip';

function itemRows(line: BillLine) {
  const times = `${formatQuantity(line.qtyMilli)} x ${groupThousands(line.unitPrice)}`;
  return rowsOf(
    {text: lineTitle(line)},
    {...figure(times, line.amount), style: 'indented'},
    noteRow(line.note),
  );
}

/** Some of an order's lines with their shares of its figures, as on a split bill or a refund. */
export function shareRows(lines: readonly BillLine[], terms: Terms, {t}: SlipContext) {
  const total = (name: keyof LineShares) => sum(lines, line => line[name]);
  return rowsOf(
    lines.flatMap(itemRows),
    RULE,
    figure(t('money.subtotal'), total('amount')),
    figureIfAny(t('money.discount'), -total('discount')),
    figureIfAny(t('money.fees'), total('fees')),
    figureIfAny(terms.taxLabel || t('money.tax'), total('tax')),
  );
}

/** A whole order, with each discount and fee by name. */
function orderRows(order: Billable, {lines}: Bill, {t}: SlipContext) {
  const {terms} = order;
  const priced = priceOf(order);
  return rowsOf(
    lines.flatMap(itemRows),
    RULE,
    figure(t('money.subtotal'), priced.subtotal),
    terms.promotion && figureIfAny(terms.promotion.name, -priced.promotionDiscount),
    terms.voucher &&
      figureIfAny(t('receipt.voucher', {code: terms.voucher.code}), -priced.voucherDiscount),
    ...terms.fees.map((fee, index) => figureIfAny(fee.name, priced.feeAmounts[index] ?? 0)),
    figureIfAny(`${terms.taxLabel || t('money.tax')} ${formatPercent(terms.taxBps)}`, priced.tax),
  );
}

/** One bill of a split order, or with no index the whole order, and the rows above its total. */
export function chargesOn(order: Billable, index: number | undefined, context: SlipContext) {
  const {t} = context;
  const split = index === undefined ? null : order.split;
  const bills = billsOf({...order, split});
  const bill = bills[split ? (index ?? 0) : 0];
  if (!bill) throw new Refusal('not_found', {kind: 'bill'});
  const rows = rowsOf(
    split && centred(t('receipt.billOf', {number: bill.index + 1, count: bills.length}), 'bold'),
    split?.by === 'line'
      ? shareRows(bill.lines, order.terms, context)
      : orderRows(order, bill, context),
    split?.by === 'parts' &&
      figure(
        t('receipt.orderTotal'),
        sum(bills, ({total}) => total),
      ),
  );
  return {...bill, rows};
}

export const paymentRows = (payments: readonly Payment[], {t}: SlipContext) =>
  rowsOf(
    payments.map(({tender, amount, tendered}) => figure(t(`tender.${tender}`), tendered ?? amount)),
    figureIfAny(t('money.change'), changeGiven(payments)),
  );

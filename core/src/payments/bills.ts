import {allocate, sum, type LineShares} from '../money';
import {priceOf} from '../orders/lifecycle';
import type {OrderLine, Terms} from '../orders/terms';
import type {Payment, Split} from './records';
import {paidSoFar} from './tendering';

export type BillLine = OrderLine & LineShares;

export interface Bill {
  /** From 0. */
  index: number;
  /** Its part of each line. Each of the equal parts lists the whole order. */
  lines: BillLine[];
  total: number;
  payments: Payment[];
  due: number;
}

/** An order, a cart or a sale. */
export interface Billable {
  terms: Terms;
  lines: readonly OrderLine[];
  payments: readonly Payment[];
  split?: Split | null;
}

type Portions = Extract<Split, {by: 'line'}>['bills'];

/**
 * How much of each line is on each bill. The first bill has whatever the others do not, so a split
 * still covers every line exactly once after the order was edited.
 */
export function quantitiesByBill(lines: readonly OrderLine[], bills: Portions): number[][] {
  const claims = bills.map(bill => new Map(bill.map(({lineId, qtyMilli}) => [lineId, qtyMilli])));
  return lines.map(line => {
    let left = line.qtyMilli;
    const others = claims.slice(1).map(claim => {
      const quantity = Math.min(left, claim.get(line.id) ?? 0);
      left -= quantity;
      return quantity;
    });
    return [left, ...others];
  });
}

/** Shares out the running totals, so that each part's own figures add up too. */
function divideLine(line: BillLine, quantities: number[]): BillLine[] {
  const net = line.amount - line.discount;
  const stages = [line.amount, net, net + line.fees, line.total].map(stage =>
    allocate(stage, quantities),
  );
  return quantities.map((qtyMilli, bill) => {
    const [amount = 0, net = 0, taxed = 0, total = 0] = stages.map(shares => shares[bill]);
    const shares = {amount, discount: amount - net, fees: taxed - net, tax: total - taxed, total};
    return {...line, ...shares, qtyMilli};
  });
}

function divide(lines: BillLine[], total: number, split: Billable['split']) {
  if (split?.by !== 'line') {
    const equal = new Array<number>(split?.parts ?? 1).fill(1);
    return allocate(total, equal).map(share => ({lines, total: share}));
  }
  const quantities = quantitiesByBill(lines, split.bills);
  const parts = lines.map((line, index) => divideLine(line, quantities[index] ?? []));
  return split.bills.map((_, bill) => {
    const own = parts.flatMap(part => part[bill] ?? []).filter(line => line.qtyMilli > 0);
    return {lines: own, total: sum(own, line => line.total)};
  });
}

/** An order's bills, which always add up to its total. An order that is not split has one. */
export function billsOf(order: Billable): Bill[] {
  const priced = priceOf(order);
  const lines = order.lines.flatMap((line, index) => {
    const shares = priced.lines[index];
    return shares ? [{...line, ...shares}] : [];
  });
  const parts = divide(lines, priced.total, order.split);
  const orderDue = priced.total - paidSoFar(order.payments);
  return parts.map((part, index) => {
    // Another till may have split the order differently when it took a payment.
    const payments = order.payments.filter(({bill = 0}) => (parts[bill] ? bill : 0) === index);
    const due = Math.max(0, Math.min(orderDue, part.total - paidSoFar(payments)));
    return {...part, index, payments, due};
  });
}

/** Below 0 when lines were taken off on one till while another took payment. */
export const dueOn = (order: Billable) => priceOf(order).total - paidSoFar(order.payments);

import {scale, sum} from '../money';
import {mustGet, type Reader} from '../operations/books';
import {MONEY_TENDERS, type Tender} from '../payments/records';
import type {Refund, Sale, SaleLine, TenderAmount} from './records';

/** A sale with every refund that was made of it. */
export interface SaleHistory {
  sale: Sale;
  refunds: readonly Refund[];
}

export interface LineChoice {
  lineId: string;
  qtyMilli: number;
}

export type RefundPlan = Pick<Refund, 'lines' | 'total' | 'tenders'>;

export const historyOf = (books: Reader, sale: Sale): SaleHistory => ({
  sale,
  refunds: sale.refundIds.map(id => mustGet(books, 'refund', id)),
});

export const isMoneyTender = (tender: Tender) => MONEY_TENDERS.some(money => money === tender);

export const amountIn = (entries: readonly TenderAmount[], tender: Tender) =>
  sum(entries, entry => (entry.tender === tender ? entry.amount : 0));

const FIGURES = ['qtyMilli', 'amount', 'discount', 'fees', 'tax', 'total', 'commission'] as const;

/** Each of the sale's lines with what has not been given back of it. */
export function linesLeft({sale, refunds}: SaleHistory): SaleLine[] {
  const left = new Map(sale.lines.map(line => [line.id, {...line}]));
  for (const given of sale.voided ? sale.lines : refunds.flatMap(refund => refund.lines)) {
    const line = left.get(given.id);
    if (line) for (const figure of FIGURES) line[figure] -= given[figure];
  }
  return [...left.values()];
}

export const everyLineOf = (sale: Sale): LineChoice[] =>
  sale.lines.map(({id, qtyMilli}) => ({lineId: id, qtyMilli}));

/** Pro rata of the line as sold. The last unit takes the remainder. */
function partOf(sold: SaleLine, left: SaleLine, qtyMilli: number): SaleLine {
  if (qtyMilli >= left.qtyMilli) return left;
  const share = (figure: (typeof FIGURES)[number]) =>
    Math.min(left[figure], scale(sold[figure], qtyMilli, sold.qtyMilli));
  const [amount, fees, tax] = [share('amount'), share('fees'), share('tax')];
  // Rounding must leave neither this part nor the rest with more discount than amount.
  const leastDiscount = left.discount - (left.amount - amount);
  const discount = Math.min(amount, Math.max(leastDiscount, share('discount')));
  const total = amount - discount + fees + tax;
  return {...sold, qtyMilli, amount, discount, fees, tax, total, commission: share('commission')};
}

/** Rounding, then points, then money, each up to what is left of it. Points never become cash. */
function tendersBack({sale, refunds}: SaleHistory, total: number, inCash: boolean): TenderAmount[] {
  const given = refunds.flatMap(refund => refund.tenders);
  const order: Tender[] = ['rounding', 'points', ...MONEY_TENDERS];
  const tenders: TenderAmount[] = [];
  let due = total;
  for (const tender of order) {
    const left = amountIn(sale.payments, tender) - amountIn(given, tender);
    const amount = inCash && tender === 'cash' ? due : Math.min(due, left);
    if (amount <= 0) continue;
    tenders.push({tender, amount});
    due -= amount;
  }
  return tenders;
}

/** What refunding the chosen quantities gives back. More than is left counts as what is left. */
export function planRefund(
  history: SaleHistory,
  choices: readonly LineChoice[],
  inCash = false,
): RefundPlan {
  const chosen = new Map(choices.map(({lineId, qtyMilli}) => [lineId, qtyMilli]));
  const lines = linesLeft(history).flatMap((left, index) => {
    const sold = history.sale.lines[index];
    const qtyMilli = chosen.get(left.id);
    return sold && qtyMilli && left.qtyMilli > 0 ? [partOf(sold, left, qtyMilli)] : [];
  });
  const total = sum(lines, line => line.total);
  return {lines, total, tenders: tendersBack(history, total, inCash)};
}

/**
 * What a refund does to the member's balance: redeemed points come back and earned ones go. Both
 * are pro rata of the running totals, so that they end exact however the sale is refunded.
 */
export function pointsReversed({sale, refunds}: SaleHistory, plan: RefundPlan): number {
  const part = (points: number, amount: number, whole: number) =>
    whole > 0 ? scale(points, amount, whole) : 0;
  const redeemed = sum(sale.payments, payment => payment.points ?? 0);
  const after = (plans: readonly RefundPlan[]) => {
    const inPoints = sum(plans, ({tenders}) => amountIn(tenders, 'points'));
    const inAll = sum(plans, ({total}) => total);
    return (
      part(redeemed, inPoints, amountIn(sale.payments, 'points')) -
      part(sale.pointsEarned, inAll, sale.total)
    );
  };
  return after([...refunds, plan]) - after(refunds);
}

/** The refusal that voiding the sale would meet on the business day `today`, if any. */
export function whyNotVoidable(sale: Sale, today: string) {
  if (sale.voided) return 'sale_voided';
  if (sale.refundIds.length > 0) return 'sale_has_refund';
  return sale.day === today ? null : 'void_too_late';
}

import * as z from 'zod';
import {raiseFlag} from '../flags/raiseFlag';
import {postPoints} from '../members/points';
import {ONE_UNIT, scale, sum} from '../money';
import {getAtOutlet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {NotYet, Refusal} from '../operations/refusal';
import {postPayment} from '../payments/postPayment';
import {TENDERS} from '../payments/records';
import {keyOf} from '../records';
import * as field from '../records/fields';
import {changeShift} from '../shifts/drawer';
import {postMovement} from '../stock/ledger';
import type {Sale, TenderAmount} from './records';
import {
  amountIn,
  isMoneyTender,
  linesLeft,
  pointsReversed,
  type RefundPlan,
  type SaleHistory,
} from './refunds';

/** What a void and a refund have in common. */
export const reversalFields = z.object({
  saleId: field.id,
  terminalId: field.id,
  /** The shift that pays it out. */
  shiftId: field.id,
  reason: field.note.trim().min(1),
  /** Money goes back as cash, whatever it came in as. */
  inCash: z.boolean().default(false),
  /** What the till gave back: the tenders of `planRefund`, as it knew the sale. */
  paidOut: z
    .array(z.object({tender: z.enum(TENDERS), amount: field.rupiah.min(1)}))
    .max(TENDERS.length),
});
type Reversal = Operation<z.output<typeof reversalFields>>;

export const reversalReads = ({data}: Pick<Reversal, 'data'>) => [
  keyOf('sale', data.saleId),
  keyOf('shift', data.shiftId),
];

/** A restored server can hear of a refund before the sale that another till has yet to resend. */
export function awaitSale(books: Books, op: Operation<{saleId: string}>): Sale {
  const sale = getAtOutlet(books, 'sale', op.data.saleId, op.outletId);
  if (!sale) throw new NotYet('sale_not_arrived', {saleId: op.data.saleId});
  return sale;
}

/** Refuses a form that was filled in before the sale last changed. */
export function requirePayout({data}: Reversal, plan: RefundPlan): void {
  if (TENDERS.some(tender => amountIn(data.paidOut, tender) !== amountIn(plan.tenders, tender))) {
    throw new Refusal('sale_changed');
  }
}

const moneyOf = (tenders: readonly TenderAmount[]) =>
  tenders.filter(({tender}) => isMoneyTender(tender));
const totalOf = (tenders: readonly TenderAmount[]) => sum(tenders, ({amount}) => amount);

/** The drawer lost what the till handed over, even where another till had already paid it. */
function payOut(books: Books, op: Reversal, sale: Sale, plan: RefundPlan): void {
  const {shiftId, paidOut} = op.data;
  if (totalOf(paidOut) > sale.total) {
    throw new Refusal('figures_do_not_add_up', {total: sale.total, paid: totalOf(paidOut)});
  }
  const entries = [
    ...plan.tenders.filter(({tender}) => !isMoneyTender(tender)),
    ...moneyOf(paidOut),
  ];
  entries.forEach(({tender, amount}, index) => {
    postPayment(books, op, sale.orderId, {
      id: `${op.id}:${index}`,
      shiftId,
      tender,
      amount: -amount,
    });
    changeShift(books, op, shiftId, ({paidBack}) => ({
      paidBack: {...paidBack, [tender]: (paidBack[tender] ?? 0) + amount},
    }));
  });
  const excess = totalOf(moneyOf(paidOut)) - totalOf(moneyOf(plan.tenders));
  if (excess === 0) return;
  const code = excess > 0 ? 'refund_overpaid' : 'refund_underpaid';
  raiseFlag(books, op, code, {saleId: sale.id, shiftId, amount: Math.abs(excess)});
}

/** Each line's cost as the sale froze it, shared out like its other figures. */
function costsOf(history: SaleHistory, plan: RefundPlan): (number | null)[] {
  const position = new Map(history.sale.lines.map((line, index) => [line.id, index]));
  const left = linesLeft(history);
  return plan.lines.map(({id, qtyMilli}) => {
    const index = position.get(id) ?? -1;
    const cost = history.sale.backOffice?.costs[index] ?? null;
    const [sold, before] = [history.sale.lines[index], left[index]];
    if (cost === null || !sold || !before) return null;
    const held = (heldMilli: number) => scale(cost, heldMilli, sold.qtyMilli);
    return held(before.qtyMilli) - held(before.qtyMilli - qtyMilli);
  });
}

function restock(books: Books, op: Reversal, plan: RefundPlan, costs: (number | null)[]): void {
  plan.lines.forEach(({productId, variantId, qtyMilli, tracked}, index) => {
    if (!tracked) return;
    const cost = costs[index] ?? null;
    postMovement(books, {
      id: `${op.id}:${index}`,
      outletId: op.outletId,
      productId,
      variantId,
      type: 'void',
      qtyMilli,
      unitCost: cost === null ? null : scale(cost, ONE_UNIT, qtyMilli),
      refId: op.data.saleId,
      reason: '',
      at: op.at,
      day: op.day,
      by: op.authorId,
    });
  });
}

/** Pays a plan out, and reverses its points and, if asked, its stock. Returns its lines' costs. */
export function reverse(
  books: Books,
  op: Reversal,
  history: SaleHistory,
  plan: RefundPlan & {restocked: boolean},
) {
  const {sale} = history;
  const {memberId} = sale.terms;
  const costs = costsOf(history, plan);
  payOut(books, op, sale, plan);
  if (plan.restocked) restock(books, op, plan, costs);
  if (memberId) {
    const delta = pointsReversed(history, plan);
    postPoints(books, op, {memberId, saleId: sale.id, cause: 'reversed', delta});
  }
  return costs;
}

/** Reverses a plan and keeps it as a refund under the operation's id, unless nothing was left. */
export function postRefund(
  books: Books,
  op: Reversal,
  history: SaleHistory,
  plan: RefundPlan & {restocked: boolean; receiptNo: string},
): void {
  const costs = reverse(books, op, history, plan);
  if (plan.lines.length === 0) return;
  const {sale} = history;
  const {terminalId, shiftId, reason} = op.data;
  books.put('refund', {
    ...plan,
    id: op.id,
    saleId: sale.id,
    memberId: sale.terms.memberId,
    orderType: sale.terms.type,
    outletId: op.outletId,
    terminalId,
    shiftId,
    cashierId: op.authorId,
    at: op.at,
    day: op.day,
    reason,
    backOffice: {costs},
  });
  books.put('sale', {...sale, refundIds: [...sale.refundIds, op.id]});
}

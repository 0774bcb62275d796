import {standingPayments} from '../sales/corrections';
import type {Refund, Sale} from '../sales/records';
import type {SaleHistory} from '../sales/refunds';
import {chargesOn, paymentRows, shareRows} from './charges';
import {
  centred,
  destinationRows,
  figure,
  figureIfAny,
  grandTotal,
  letterhead,
  rowsOf,
  RULE,
  stamp,
  timeOf,
  type Destination,
  type Slip,
  type SlipContext,
} from './slip';

/** All that a sale's receipts show. People's details are looked up, since they can be erased. */
export interface SaleFile extends SaleHistory, Pick<Destination, 'contact'> {
  memberName: string;
}

const issueRows = (issue: Pick<Refund, 'receiptNo' | 'at' | 'cashierId'>, context: SlipContext) => [
  {text: issue.receiptNo},
  {text: timeOf(issue.at, context)},
  {text: context.t('receipt.cashier'), value: context.staffName(issue.cashierId)},
];

interface Issue {
  copy?: boolean;
  /** One bill of a split sale, from 0. */
  bill?: number;
}

export function saleSlip(file: SaleFile, context: SlipContext, {copy, bill}: Issue = {}): Slip {
  const {sale, refunds, contact, memberName} = file;
  const {t, outlet} = context;
  const paid = {...sale, payments: standingPayments(sale.payments)};
  const {rows, total, payments} = chargesOn(paid, bill, context);
  return rowsOf(
    letterhead(context),
    copy && stamp(t('receipt.copy')),
    sale.voided && stamp(t('receipt.void')),
    issueRows(sale, context),
    memberName && {text: t('receipt.member'), value: memberName},
    destinationRows(sale.terms.type, {tableLabels: sale.tableLabels, contact}, context),
    RULE,
    rows,
    grandTotal(t('money.total'), total),
    paymentRows(payments, context),
    figureIfAny(t('receipt.pointsEarned'), sale.voided ? 0 : sale.pointsEarned),
    refunds.length > 0 && RULE,
    refunds.map(refund => figure(t('receipt.refunded'), -refund.total)),
    RULE,
    sale.voided?.reason && {text: `${t('receipt.reason')}: ${sale.voided.reason}`},
    !sale.voided && centred(outlet.receiptFooter || t('receipt.thanks')),
  );
}

export function refundSlip(
  refund: Refund,
  {sale}: SaleHistory,
  context: SlipContext,
  {copy}: Issue = {},
): Slip {
  const {t} = context;
  return rowsOf(
    letterhead(context),
    copy && stamp(t('receipt.copy')),
    stamp(t('receipt.refund')),
    issueRows(refund, context),
    {text: t('receipt.forSale'), value: sale.receiptNo},
    RULE,
    shareRows(refund.lines, sale.terms, context),
    grandTotal(t('receipt.refunded'), refund.total),
    refund.tenders.map(({tender, amount}) => figure(t(`tender.${tender}`), amount)),
    refund.reason && [RULE, {text: `${t('receipt.reason')}: ${refund.reason}`}],
  );
}

/** The bill that completed a split sale. The other guests have had their change and receipts. */
export const lastBillOf = ({split, payments}: Sale) =>
  split ? (payments.at(-1)?.bill ?? 0) : undefined;

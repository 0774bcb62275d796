import type {LineShares, PricedOrder} from '../money';
import type {OrderLine, OrderSource, OrderType, Terms} from '../orders/terms';
import type {Payment, Split, Tender} from '../payments/records';
import {defineKind} from '../records/defineKind';

export interface SaleLine extends OrderLine, LineShares {
  commission: number;
}

/** The cost of each line in rupiah, in the lines' order; null where it is unknown. */
interface LineCosts {
  costs: (number | null)[];
}

export interface TenderAmount {
  tender: Tender;
  amount: number;
}

interface Till {
  outletId: string;
  terminalId: string;
  shiftId: string;
  cashierId: string;
  receiptNo: string;
  at: number;
  day: string;
}

/** A fully paid order, frozen as the till priced it. */
export interface Sale extends Till, Omit<PricedOrder, 'lines'> {
  id: string;
  orderId: string;
  source: OrderSource;
  tableLabels: string[];
  terms: Terms;
  lines: SaleLine[];
  /** They add up to the total. A corrected tender adds a negative payment and a positive one. */
  payments: Payment[];
  split?: Split;
  pointsEarned: number;
  /** It reused a voucher or sold a line that another till had sold. */
  conflict: boolean;
  voided: {at: number; by: string; reason: string} | null;
  refundIds: string[];
  backOffice?: LineCosts;
}

/** Part of a sale given back. Its figures are positive, and are the parts of the sale's lines. */
export interface Refund extends Till {
  id: string;
  saleId: string;
  memberId: string | null;
  orderType: OrderType;
  lines: SaleLine[];
  total: number;
  /** They add up to the total. */
  tenders: TenderAmount[];
  reason: string;
  restocked: boolean;
  backOffice?: LineCosts;
}

export const saleKinds = {
  sale: defineKind<Sale>({
    reach: 'outlet',
    filedOn: sale => sale.day,
    parent: sale => sale.terms.memberId,
  }),
  refund: defineKind<Refund>({
    reach: 'outlet',
    filedOn: refund => refund.day,
    parent: refund => refund.saleId,
  }),
};

import type {Tender} from '../payments/records';
import {defineKind} from '../records/defineKind';

export interface Shift {
  id: string;
  outletId: string;
  terminalId: string;
  /** The installation that opened it. */
  deviceId: string;
  cashierId: string;
  openedAt: number;
  openedOn: string;
  openingCash: number;
  /** Running sums of the shift's payment entries and cash movements. */
  tenders: Partial<Record<Tender, number>>;
  cashIn: number;
  cashOut: number;
  saleCount: number;
  /** Payments that no sale names yet. */
  loosePaymentIds: string[];
  closing: {at: number; day: string; by: string; countedCash: number} | null;
}

export const shiftKinds = {
  shift: defineKind<Shift>({
    reach: 'outlet',
    filedOn: shift => shift.closing?.day ?? null,
    parent: shift => (shift.closing ? null : shift.terminalId),
  }),
};

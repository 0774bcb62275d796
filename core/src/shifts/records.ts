import * as z from 'zod';
import type {Tender} from '../payments/records';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';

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
  /** What voids and refunds took off `tenders`. */
  paidBack: Partial<Record<Tender, number>>;
  cashIn: number;
  cashOut: number;
  cashMovementIds: string[];
  saleCount: number;
  /** Payments that no sale names yet. */
  loosePaymentIds: string[];
  /** `abandoned` marks a close by the owner from another installation. */
  closing: {at: number; day: string; by: string; countedCash: number; abandoned: boolean} | null;
}

export const cashMovementFields = z.object({
  direction: z.enum(['in', 'out']),
  amount: field.rupiah.min(1),
  reason: field.note.trim().min(1),
});

/** Cash put into or taken out of the drawer for anything but a sale. */
export interface CashMovement extends z.infer<typeof cashMovementFields> {
  id: string;
  outletId: string;
  shiftId: string;
  at: number;
  day: string;
  by: string;
}

export const shiftKinds = {
  shift: defineKind<Shift>({
    reach: 'outlet',
    filedOn: shift => shift.closing?.day ?? null,
    parent: shift => (shift.closing ? null : shift.terminalId),
  }),
  cashMovement: defineKind<CashMovement>({
    reach: 'outlet',
    filedOn: movement => movement.day,
    parent: movement => movement.shiftId,
  }),
};

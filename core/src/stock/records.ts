import {defineKind} from '../records/defineKind';

export interface StockItem {
  productId: string;
  variantId: string;
}

/** The running sum of one variant's movements at one outlet. */
export interface StockLevel extends StockItem {
  id: string;
  outletId: string;
  qtyMilli: number;
  /** The dates of the latest movement and the latest count; 0 before the first. */
  movedAt: number;
  countedAt: number;
  /** The moving average cost of one unit. Absent while unknown. */
  backOffice?: {unitCost: number};
}

export type MovementType =
  'purchase' | 'sale' | 'take' | 'transfer_out' | 'transfer_in' | 'adjust' | 'void';

export interface StockMovement extends StockItem {
  id: string;
  outletId: string;
  type: MovementType;
  /** Signed. For a take, the difference that the count found. */
  qtyMilli: number;
  countedMilli?: number;
  /** A take that came from a catalogue file. */
  imported?: true;
  unitCost: number | null;
  /** The sale, refund or stock form that caused it. */
  refId: string;
  /** For a transfer, the outlet at its other end. */
  otherOutletId?: string;
  reason: string;
  at: number;
  day: string;
  by: string;
}

export const stockId = (outletId: string, variantId: string) => `${outletId}:${variantId}`;

export const stockKinds = {
  stock: defineKind<StockLevel>({reach: 'outlet'}),
  movement: defineKind<StockMovement>({
    reach: 'server',
    filedOn: movement => movement.day,
    parent: movement => stockId(movement.outletId, movement.variantId),
  }),
};

import type {StockMovement} from './records';

/** The most variants that one `GET /stock/levels` may name. */
export const LEVELS_PER_REQUEST = 50;

export interface OutletLevels {
  outlets: {id: string; name: string}[];
  /** A variant that never moved at an outlet has no entry. */
  levels: {outletId: string; variantId: string; qtyMilli: number; unitCost: number | null}[];
}

export interface LedgerPage {
  /** The moving average cost now. */
  unitCost: number | null;
  /** Newest first, each with the stock that it left. */
  entries: (StockMovement & {balanceMilli: number})[];
  /** Pass it as `before` for the next page. */
  older: string | null;
}

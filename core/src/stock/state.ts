import {ONE_UNIT} from '../money';

export const LOW_STOCK_MILLI = 5 * ONE_UNIT;

export type StockState = 'negative' | 'out' | 'low' | 'ok';

export function stockState(qtyMilli: number): StockState {
  if (qtyMilli < 0) return 'negative';
  if (qtyMilli === 0) return 'out';
  return qtyMilli <= LOW_STOCK_MILLI ? 'low' : 'ok';
}

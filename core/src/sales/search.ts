import {parseRupiah} from '../money';
import type {Refund, Sale} from './records';

/** A line of the Sales list. */
export interface SaleEntry extends Pick<Sale, 'id' | 'receiptNo' | 'at' | 'day' | 'total'> {
  saleId: string;
  state: 'paid' | 'voided' | 'refunded' | 'refund';
  conflict: boolean;
  /** The first few products. */
  items: string[];
}

export function saleEntryOf(record: Sale | Refund): SaleEntry {
  const {id, receiptNo, at, day, total} = record;
  const entry = {
    id,
    receiptNo,
    at,
    day,
    total,
    items: record.lines.slice(0, 4).map(({name}) => name),
  };
  if ('saleId' in record)
    return {...entry, saleId: record.saleId, state: 'refund', conflict: false};
  const state = record.voided ? 'voided' : record.refundIds.length > 0 ? 'refunded' : 'paid';
  return {...entry, saleId: id, state, conflict: record.conflict};
}

/** The entries with the typed text in their number or with that total, newest first. */
export function findSaleEntries(entries: readonly SaleEntry[], typed: string): SaleEntry[] {
  const text = typed.trim().toUpperCase();
  const amount = parseRupiah(text);
  return entries
    .filter(({receiptNo, total}) => total === amount || receiptNo.toUpperCase().includes(text))
    .sort((a, b) => b.at - a.at);
}

import {raiseFlag, type Occasion} from '../flags/raiseFlag';
import type {Books} from '../operations/books';

/** Marks a voucher used by a sale. Returns false, and flags it, when another sale came first. */
export function spendVoucher(books: Books, op: Occasion, code: string, saleId: string): boolean {
  const voucher = books.get('voucher', code);
  if (voucher?.usedSaleId === null) {
    books.put('voucher', {...voucher, usedSaleId: saleId});
    return true;
  }
  if (voucher)
    raiseFlag(books, op, 'voucher_reused', {code, saleId, otherSaleId: voucher.usedSaleId});
  else raiseFlag(books, op, 'voucher_unknown', {code, saleId});
  return false;
}

export function freeVoucher(books: Books, code: string, saleId: string): void {
  const voucher = books.get('voucher', code);
  if (voucher?.usedSaleId === saleId) books.put('voucher', {...voucher, usedSaleId: null});
}

import {raiseFlag} from '../flags/raiseFlag';
import {getAtOutlet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import type {Sale} from '../sales/records';
import {saveOrder} from './lifecycle';

/** Takes a sale's lines off their order. Returns false, and flags it, if one was already sold. */
export function closeSoldLines(books: Books, op: Operation, sale: Sale): boolean {
  const order = getAtOutlet(books, 'order', sale.orderId, op.outletId);
  if (!order) return true;
  if (order.saleId) {
    raiseFlag(books, op, 'line_sold_twice', {saleId: sale.id, otherSaleId: order.saleId});
    return false;
  }
  saveOrder(books, op, {...order, lines: [], payments: [], outcome: 'paid', saleId: sale.id});
  return true;
}

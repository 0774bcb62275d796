import {completeSale} from './completeSale';
import {correctTender} from './correctTender';
import {refundSale} from './refundSale';
import {voidSale} from './voidSale';

export const saleOperations = {
  'sale.complete': completeSale,
  'sale.correctTender': correctTender,
  'sale.refund': refundSale,
  'sale.void': voidSale,
};

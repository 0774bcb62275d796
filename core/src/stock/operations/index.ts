import {adjustStock} from './adjustStock';
import {recordPurchase} from './recordPurchase';
import {takeStock} from './takeStock';
import {transferStock} from './transferStock';

export const stockOperations = {
  'stock.purchase': recordPurchase,
  'stock.take': takeStock,
  'stock.transfer': transferStock,
  'stock.adjust': adjustStock,
};

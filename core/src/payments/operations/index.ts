import {cancelQris} from './cancelQris';
import {handBackPayments} from './handBackPayments';
import {splitBills} from './splitBills';
import {takeOverOrder} from './takeOverOrder';
import {takePayment} from './takePayment';

export const paymentOperations = {
  'bill.split': splitBills,
  'payment.take': takePayment,
  'payment.handBack': handBackPayments,
  'payment.takeOver': takeOverOrder,
  'qris.cancel': cancelQris,
};

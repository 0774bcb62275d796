import {cancelOrder} from './cancelOrder';
import {editOrder} from './editOrder';
import {mergeOrders} from './mergeOrders';
import {splitOrder} from './splitOrder';

export const orderOperations = {
  'order.edit': editOrder,
  'order.cancel': cancelOrder,
  'order.merge': mergeOrders,
  'order.split': splitOrder,
};

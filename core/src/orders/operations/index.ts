import {editOrder} from './editOrder';

export const orderOperations = {'order.edit': editOrder};

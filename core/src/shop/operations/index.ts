import {advanceOrder} from './advanceOrder';
import {saveShop} from './saveShop';

export const shopOperations = {'shop.save': saveShop, 'order.advance': advanceOrder};

import {completeSale} from './completeSale';

export const saleOperations = {'sale.complete': completeSale};

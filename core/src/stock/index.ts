export {adjustedQuantity, countedQuantity, STOCK_FORM_LINES} from './forms';
export * from './ledger';
export * from './records';
export * from './state';
export * from './wire';

export * from './html';
export * from './orderSlips';
export * from './saleSlips';
export * from './shiftSlip';
export {testSlip, type Slip, type SlipContext, type SlipRow} from './slip';
export * from './text';

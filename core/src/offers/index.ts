export * from './records';
export * from './voucherUse';

export * from './eligibility';
export * from './records';
export * from './voucherCodes';
export * from './voucherUse';

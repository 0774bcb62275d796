export * from './receiptNumber';
export * from './records';

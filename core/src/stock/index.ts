export * from './ledger';
export * from './records';

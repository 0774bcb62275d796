export * from './postPayment';
export * from './records';
export * from './tendering';

export * from './corrections';
export * from './receiptNumber';
export * from './records';
export * from './refunds';
export {reversalFields} from './reversal';
export * from './search';

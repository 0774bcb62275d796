export * from './drawer';
export * from './records';

export * from './codes';
export * from './prices';
export * from './records';
export * from './search';

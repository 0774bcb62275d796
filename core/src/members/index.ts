export * from './phone';
export * from './points';
export * from './records';
export * from './search';

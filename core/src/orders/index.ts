export * from './lifecycle';
export * from './newLine';
export * from './records';
export * from './terms';

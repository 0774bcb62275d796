export * from './codes';
export * from './edits';
export * from './file';
export * from './prices';
export * from './records';
export * from './search';

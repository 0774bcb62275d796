export * from './erase';
export * from './phoneMark';
export * from './records';
export * from './scrub';
export * from './terms';

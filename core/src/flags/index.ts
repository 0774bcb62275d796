export * from './raiseFlag';
export * from './records';

export * from './accounts';
export * from './foundBusiness';
export * from './permissions';
export * from './records';

export * from './accounts';
export * from './codes';
export * from './devices';
export * from './foundBusiness';
export * from './newOutlet';
export * from './permissions';
export * from './records';

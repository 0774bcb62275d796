export * from './apply';
export * from './books';
export * from './defineEdit';
export * from './defineOperation';
export * from './refusal';
export * from './registry';
export * from './wire';
export * from './workspace';

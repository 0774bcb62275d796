export * from './defineKind';
export * from './derivedId';
export * as field from './fields';
export {LIMITS} from './fields';
export * from './kinds';

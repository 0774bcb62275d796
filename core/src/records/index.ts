export * from './defineKind';
export * as field from './fields';
export {LIMITS} from './fields';
export * from './kinds';

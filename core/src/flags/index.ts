export {FLAGS_PER_PAGE} from './operations/resolveFlags';
export * from './raiseFlag';
export * from './records';
export * from './inbox';

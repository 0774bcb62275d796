export * from './records';
export {byLabel, oldestFirst, tableState, type TableState} from './seating';

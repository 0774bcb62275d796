export * from './defaultTerms';
export * from './lifecycle';
export {afterMerges, droppedByMerge, isEditable} from './movingLines';
export * from './newLine';
export * from './records';
export * from './terms';

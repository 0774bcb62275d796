export {exportCatalogue} from './exportCatalogue';
export type {Catalogue} from './layout';
export {planImport, type ImportPlan} from './planImport';
export {applyImportStep, readsOfStep, type ImportStep} from './steps';
export type {Paced} from './table';
export * from './wire';

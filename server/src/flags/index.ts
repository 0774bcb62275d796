import type {Area} from '../area';

export const flagsArea: Area = {};

import type {Area} from '../area';

export const backupArea: Area = {};

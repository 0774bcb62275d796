import type {Area} from '../area';

export const salesArea: Area = {};

import type {ViewEntry} from '../view';

export const stockViews: ViewEntry[] = [];

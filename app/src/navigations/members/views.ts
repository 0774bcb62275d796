import type {ViewEntry} from '../view';

export const memberViews: ViewEntry[] = [];

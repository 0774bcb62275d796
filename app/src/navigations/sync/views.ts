import type {ViewEntry} from '../view';

export const syncViews: ViewEntry[] = [];

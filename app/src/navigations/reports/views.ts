import type {ViewEntry} from '../view';

export const reportViews: ViewEntry[] = [];

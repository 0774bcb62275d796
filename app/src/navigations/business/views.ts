import type {ViewEntry} from '../view';

export const businessViews: ViewEntry[] = [];

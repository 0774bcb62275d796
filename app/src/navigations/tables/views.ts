import type {ViewEntry} from '../view';

export const tableViews: ViewEntry[] = [];

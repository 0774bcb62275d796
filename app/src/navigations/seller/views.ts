import type {ViewEntry} from '../view';

export const sellerViews: ViewEntry[] = [];

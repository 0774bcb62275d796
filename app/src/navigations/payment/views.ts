import type {ViewEntry} from '../view';

export const paymentViews: ViewEntry[] = [];

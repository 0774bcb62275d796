import type {ViewEntry} from '../view';

export const offerViews: ViewEntry[] = [];

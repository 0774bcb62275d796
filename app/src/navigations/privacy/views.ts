import type {ViewEntry} from '../view';

export const privacyViews: ViewEntry[] = [];

import {lazy} from 'react';
import type {ViewEntry} from '../view';

export const tableViews: ViewEntry[] = [
  {
    name: 'Tables',
    title: 'view.Tables',
    icon: 'table-furniture',
    permissions: ['sell'],
    place: 'tab',
    component: lazy(() => import('./TablesStack')),
  },
];

import {lazy} from 'react';
import type {ViewEntry} from '../view';

export const memberViews: ViewEntry[] = [
  {
    name: 'Members',
    title: 'view.Members',
    icon: 'account-heart-outline',
    permissions: ['crm'],
    place: 'menu',
    component: lazy(() => import('./MembersStack')),
  },
];

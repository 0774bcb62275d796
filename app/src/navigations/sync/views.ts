import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Inbox: ParamListBase;
    Sync: ParamListBase;
  }
}

export const syncViews: ViewEntry[] = [
  {
    name: 'Inbox',
    title: 'view.Inbox',
    icon: 'inbox-outline',
    permissions: ['manage'],
    place: 'menu',
    component: lazy(() => import('../../screens/sync/InboxScreen')),
  },
  {
    name: 'Sync',
    title: 'view.Sync',
    icon: 'cloud-sync-outline',
    permissions: null,
    place: 'device',
    component: lazy(() => import('../../screens/sync/SyncScreen')),
  },
];

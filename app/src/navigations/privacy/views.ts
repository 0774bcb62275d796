import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    DataRequests: ParamListBase;
    BusinessData: ParamListBase;
    Privacy: ParamListBase;
    DeleteAccount: ParamListBase;
  }
}

export const privacyViews: ViewEntry[] = [
  {
    name: 'DataRequests',
    title: 'view.DataRequests',
    icon: 'account-remove-outline',
    permissions: ['sell', 'seller', 'crm'],
    place: 'account',
    component: lazy(() => import('../../screens/privacy/DataRequestsScreen')),
  },
  {
    name: 'BusinessData',
    title: 'view.BusinessData',
    icon: 'database-export-outline',
    permissions: ['manage'],
    place: 'account',
    component: lazy(() => import('../../screens/privacy/BusinessDataScreen')),
  },
  {
    name: 'Privacy',
    title: 'view.Privacy',
    icon: 'shield-lock-outline',
    permissions: null,
    place: 'account',
    component: lazy(() => import('../../screens/privacy/PrivacyScreen')),
  },
  {
    name: 'DeleteAccount',
    title: 'view.DeleteAccount',
    icon: 'account-cancel-outline',
    permissions: null,
    place: 'account',
    component: lazy(() => import('../../screens/privacy/DeleteAccountScreen')),
  },
];

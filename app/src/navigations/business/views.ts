import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Outlets: ParamListBase;
    Staff: ParamListBase;
    Devices: ParamListBase;
    Brand: ParamListBase;
    SwitchOutlet: ParamListBase;
    Account: ParamListBase;
  }
}

export const businessViews: ViewEntry[] = [
  {
    name: 'Outlets',
    title: 'view.Outlets',
    icon: 'store-outline',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/business/OutletsScreen')),
  },
  {
    name: 'Staff',
    title: 'view.Staff',
    icon: 'account-group-outline',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/business/StaffScreen')),
  },
  {
    name: 'Devices',
    title: 'view.Devices',
    icon: 'tablet-cellphone',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/business/DevicesScreen')),
  },
  {
    name: 'Brand',
    title: 'view.Brand',
    icon: 'palette-outline',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/business/BrandScreen')),
  },
  {
    name: 'SwitchOutlet',
    title: 'view.SwitchOutlet',
    icon: 'swap-horizontal',
    permissions: null,
    place: 'device',
    component: lazy(() => import('../../screens/business/SwitchOutletScreen')),
  },
  {
    name: 'Account',
    title: 'view.Account',
    icon: 'key-outline',
    permissions: null,
    place: 'account',
    component: lazy(() => import('../../screens/business/AccountScreen')),
  },
];

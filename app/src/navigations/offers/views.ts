import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Promotions: ParamListBase;
    Fees: ParamListBase;
  }
}

export const offerViews: ViewEntry[] = [
  {
    name: 'Promotions',
    title: 'view.Promotions',
    icon: 'ticket-percent-outline',
    permissions: ['manage'],
    place: 'menu',
    component: lazy(() => import('../../screens/offers/PromotionsScreen')),
  },
  {
    name: 'Fees',
    title: 'view.Fees',
    icon: 'cash-plus',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/offers/FeesScreen')),
  },
];

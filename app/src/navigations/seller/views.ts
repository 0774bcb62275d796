import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Seller: ParamListBase;
    ShopSetup: ParamListBase;
  }
}

export const sellerViews: ViewEntry[] = [
  {
    name: 'Seller',
    title: 'view.Seller',
    icon: 'shopping-outline',
    permissions: ['seller'],
    place: 'menu',
    component: lazy(() => import('../../screens/seller/SellerScreen')),
  },
  {
    name: 'ShopSetup',
    title: 'view.ShopSetup',
    icon: 'qrcode',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/seller/ShopSetupScreen')),
  },
];

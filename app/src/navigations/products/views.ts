import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Products: ParamListBase;
  }
}

export const productViews: ViewEntry[] = [
  {
    name: 'Products',
    title: 'view.Products',
    icon: 'package-variant-closed',
    permissions: ['manage'],
    place: 'menu',
    component: lazy(() => import('../../screens/products/ProductsScreen')),
  },
];

import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    StaticQris: ParamListBase;
    DynamicQris: ParamListBase;
  }
}

export const paymentViews: ViewEntry[] = [
  {
    name: 'StaticQris',
    title: 'tender.qris_static',
    icon: 'qrcode',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/payment/StaticQrisScreen')),
  },
  {
    name: 'DynamicQris',
    title: 'tender.qris_dynamic',
    icon: 'qrcode-scan',
    permissions: ['manage'],
    place: 'business',
    component: lazy(() => import('../../screens/payment/DynamicQrisScreen')),
  },
];

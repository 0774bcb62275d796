import type {ParamListBase} from '@react-navigation/native';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

declare module '../view' {
  interface ViewScreens {
    Sales: ParamListBase;
    Shift: ParamListBase;
    Printer: ParamListBase;
  }
}

export const saleViews: ViewEntry[] = [
  {
    name: 'Sales',
    title: 'view.Sales',
    icon: 'receipt-text-outline',
    permissions: ['sell', 'refund'],
    place: 'tab',
    component: lazy(() => import('../../screens/sales/SalesScreen')),
  },
  {
    name: 'Shift',
    title: 'view.Shift',
    icon: 'cash-register',
    permissions: ['sell'],
    place: 'menu',
    component: lazy(() => import('../../screens/shift/ShiftScreen')),
  },
  {
    name: 'Printer',
    title: 'view.Printer',
    icon: 'printer-outline',
    permissions: ['sell', 'refund', 'seller'],
    place: 'device',
    component: lazy(() => import('../../screens/printer/PrinterScreen')),
  },
];

import type {StockItem} from '@pos/core';
import {lazy} from 'react';
import type {ViewEntry} from '../view';

export type StockScreens = {
  StockHome: undefined;
  Ledger: StockItem & {outletId: string};
};

declare module '../view' {
  interface ViewScreens {
    Stock: StockScreens;
  }
}

export const stockViews: ViewEntry[] = [
  {
    name: 'Stock',
    title: 'view.Stock',
    icon: 'warehouse',
    permissions: ['stock'],
    place: 'menu',
    component: lazy(() => import('./StockStack')),
  },
];

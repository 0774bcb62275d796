import {lazy} from 'react';
import type {ViewEntry} from '../view';
import type {ReportScreens} from './ReportStack';

declare module '../view' {
  interface ViewScreens {
    Reports: ReportScreens;
  }
}

export const reportViews: ViewEntry[] = [
  {
    name: 'Reports',
    title: 'view.Reports',
    icon: 'chart-box-outline',
    permissions: ['reports'],
    place: 'tab',
    component: lazy(() => import('./ReportStack')),
  },
];

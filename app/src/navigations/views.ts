import {can} from '@pos/core';
import {lazy, useMemo} from 'react';
import {useTill} from '../context/TillContext';
import {businessViews} from './business/views';
import {memberViews} from './members/views';
import {offerViews} from './offers/views';
import {paymentViews} from './payment/views';
import {privacyViews} from './privacy/views';
import {productViews} from './products/views';
import {reportViews} from './reports/views';
import {saleViews} from './sales/views';
import {sellViews} from './sell/views';
import {sellerViews} from './seller/views';
import {stockViews} from './stock/views';
import {syncViews} from './sync/views';
import {tableViews} from './tables/views';
import type {ViewEntry} from './view';

/** The one list behind the drawer, the tab bar, the Home tiles and Settings. */
const VIEWS: ViewEntry[] = [
  {
    name: 'Home',
    title: 'view.Home',
    icon: 'view-dashboard-outline',
    permissions: null,
    place: 'tab',
    component: lazy(() => import('../screens/home/HomeScreen')),
  },
  ...businessViews,
  ...sellViews,
  ...tableViews,
  ...saleViews,
  ...sellerViews,
  ...reportViews,
  ...productViews,
  ...stockViews,
  ...memberViews,
  ...offerViews,
  ...paymentViews,
  ...syncViews,
  ...privacyViews,
  {
    name: 'Settings',
    title: 'view.Settings',
    icon: 'cog-outline',
    permissions: null,
    place: 'menu',
    component: lazy(() => import('../screens/settings/SettingsScreen')),
  },
];

export const isInMenu = (view: ViewEntry) => view.place === 'tab' || view.place === 'menu';

/** The views that the person at the till may open. */
export function useViews(): ViewEntry[] {
  const {staff} = useTill();
  return useMemo(
    () => VIEWS.filter(view => !view.permissions || can(staff, view.permissions)),
    [staff],
  );
}

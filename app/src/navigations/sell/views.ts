import type {ViewEntry} from '../view';
import {SellStack} from './SellStack';

export const sellViews: ViewEntry[] = [
  {
    name: 'Sell',
    title: 'view.Sell',
    icon: 'cart-outline',
    permissions: ['sell'],
    place: 'tab',
    component: SellStack,
  },
];

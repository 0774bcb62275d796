import type {Area} from '../area';
import {saleRoutes} from './saleRoutes';
import {shiftRoutes} from './shiftRoutes';

export const salesArea: Area = {
  routes(api, services) {
    saleRoutes(api, services);
    shiftRoutes(api, services);
  },
};

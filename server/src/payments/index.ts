import type {Area} from '../area';
import {accountRoutes} from './accountRoutes';
import {codeRoutes} from './codeRoutes';
import {gatewayOf} from './gateway';
import {orderRoutes} from './orderRoutes';
import {notifyRoutes} from './snap/notifyRoutes';
import {staticQrisRoutes} from './staticQrisRoutes';
import {paymentMigrations} from './tables';
import {watchCodes} from './watchCodes';

export const paymentsArea: Area = {
  migrations: paymentMigrations,
  async routes(api, services) {
    api.addHook('onClose', () => gatewayOf(services).checks.close());
    orderRoutes(api, services);
    staticQrisRoutes(api, services);
    accountRoutes(api, services);
    codeRoutes(api, services);
    await notifyRoutes(api, services);
  },
  jobs: [{name: 'watch QRIS codes', everyMs: 1000, run: watchCodes}],
};

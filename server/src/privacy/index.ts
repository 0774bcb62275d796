import {MINUTE_MS} from '@pos/core';
import type {Area} from '../area';
import type {Services} from '../services';
import {accountDeletionRoutes} from './accountDeletion';
import {businessDeletionRoutes} from './businessDeletion';
import {compact} from './compaction';
import {flagOverdueRequests} from './customerErasure';
import {keepDeadlines} from './deadlines';
import {saveList} from './erasureList';
import {exportRoutes} from './export';
import {publicRoutes} from './publicRoutes';
import {purgeDueBusinesses} from './purge';
import {requestRoutes} from './requestRoutes';
import {privacyMigrations} from './tables';

export async function finishDeletions(services: Services): Promise<void> {
  await purgeDueBusinesses(services);
  await compact(services);
}

export const privacyArea: Area = {
  migrations: privacyMigrations,
  project: keepDeadlines,
  async routes(api, services) {
    businessDeletionRoutes(api, services);
    accountDeletionRoutes(api, services);
    requestRoutes(api, services);
    publicRoutes(api, services);
    await exportRoutes(api, services);
  },
  jobs: [
    {name: 'deletions', everyMs: MINUTE_MS, run: finishDeletions},
    {name: 'overdue erasure requests', everyMs: MINUTE_MS, run: flagOverdueRequests},
    // Other machines on the database erase too, and each keeps the whole list.
    {name: 'erasure list', everyMs: MINUTE_MS, run: saveList},
  ],
};

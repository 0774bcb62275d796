import type {Area} from '../area';
import {demoCommand} from './demo/command';
import {projectRollups} from './projection';
import {rebuildCommand} from './rebuildCommand';
import {reportRoutes} from './routes';
import {reportMigrations} from './tables';

export const reportsArea: Area = {
  migrations: reportMigrations,
  project: projectRollups,
  routes: reportRoutes,
  commands: {demo: demoCommand, 'rebuild-reports': rebuildCommand},
};

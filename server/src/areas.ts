import {accountsArea} from './accounts';
import {backupArea} from './backup';
import {businessArea} from './business';
import {catalogueArea} from './catalogue';
import {flagsArea} from './flags';
import {membersArea} from './members';
import {paymentsArea} from './payments';
import {privacyArea} from './privacy';
import {reportsArea} from './reports';
import {salesArea} from './sales';
import {shopArea} from './shop';
import {stockArea} from './stock';
import {syncArea} from './sync';
import type {Area} from './area';

export const AREAS: Area[] = [
  accountsArea,
  backupArea,
  businessArea,
  catalogueArea,
  flagsArea,
  membersArea,
  paymentsArea,
  privacyArea,
  reportsArea,
  salesArea,
  shopArea,
  stockArea,
  syncArea,
];

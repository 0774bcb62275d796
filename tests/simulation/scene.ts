import type {OperationData, OperationKind, Sale} from '@pos/core';
import type {DeviceStore} from '../../app/src/sync/deviceStore';
import type {Random} from '../support/random';
import type {Business} from './business';
import type {Tally} from './tally';

/** What a person at a till can see when they decide to do something. */
export interface Scene {
  store: DeviceStore;
  business: Business;
  outlet: Business['main'];
  random: Random;
  tally: Tally;
  /** The id that the operation will have. */
  id: string;
  /** This till's open shift. */
  shift: {id: string; terminalId: string} | undefined;
  recentSales: Sale[];
}

export interface Deed<K extends OperationKind = OperationKind> {
  data: OperationData<K>;
  /** Writes it on paper, once it is known to have been saved at the time `at`. */
  record?(at: number): void;
}

/** Each gives nothing when the scene offers no chance to do it. */
export type Deeds<Kinds extends OperationKind> = {
  [K in Kinds]: (scene: Scene) => Deed<K> | undefined | false;
};

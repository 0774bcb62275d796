import {selectTillChoice} from '../features/session';
import {reduxStore} from '../features/store';
import {deviceStorage} from '../platform/storage';
import {DeviceStore} from '../sync/deviceStore';
import {SyncLoop} from '../sync/syncLoop';
import {untilItWorks} from '../utils/untilItWorks';
import {activeClient} from './clients';
import {followErasures} from './followErasures';

export type LiveListener = (event: string, payload: unknown) => void;

/** One business's store and sync loop on this device. */
export interface Device {
  store: DeviceStore;
  loop: SyncLoop;
  liveListeners: Set<LiveListener>;
}

// Two stores on the same keys would overwrite each other's queue, so each is opened only once.
const opened = new Map<string, Promise<Device & {stopFollowing(): Promise<void>}>>();

async function open(businessId: string, deviceId: string, onFailure?: () => void) {
  const store = await untilItWorks(
    () => DeviceStore.open({storage: deviceStorage, businessId, deviceId}),
    onFailure,
  );
  const loop = new SyncLoop({
    store,
    client: () => activeClient(reduxStore),
    outletId() {
      const state = reduxStore.getState();
      return state.session.person?.businessId === businessId
        ? (selectTillChoice(state)?.outletId ?? null)
        : null;
    },
  });
  const liveListeners = new Set<LiveListener>();
  return {store, loop, liveListeners, stopFollowing: followErasures(store, loop)};
}

export function openDevice(
  businessId: string,
  deviceId: string,
  onFailure?: () => void,
): Promise<Device> {
  const opening = opened.get(businessId) ?? open(businessId, deviceId, onFailure);
  opened.set(businessId, opening);
  return opening;
}

/** Afterwards nothing of the business is in memory, and nothing writes to its keys. */
export async function closeDevice(businessId: string): Promise<void> {
  const device = await opened.get(businessId);
  await device?.loop.stop();
  await device?.stopFollowing();
  await device?.store.close();
  opened.delete(businessId);
}

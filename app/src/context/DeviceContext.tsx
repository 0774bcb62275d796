import {outletTopic} from '@pos/core';
import {createContext, useContext, useEffect, useState, type ReactNode} from 'react';
import {Splash} from '../components/Splash';
import {useAppSelector} from '../features/hooks';
import {selectTillChoice} from '../features/session';
import {reduxStore} from '../features/store';
import {useText} from '../i18n/useText';
import {onConnectionChange} from '../platform/connection';
import {deviceStorage} from '../platform/storage';
import {activeClient} from '../services/clients';
import {listen} from '../services/socket';
import {DeviceStore} from '../sync/deviceStore';
import {SyncLoop} from '../sync/syncLoop';
import {untilItWorks} from '../utils/untilItWorks';

export type LiveListener = (event: string, payload: unknown) => void;

/** One business's store and sync loop on this device. */
export interface Device {
  store: DeviceStore;
  loop: SyncLoop;
  liveListeners: Set<LiveListener>;
}

const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('No business is open');
  return device;
}

// Two stores on the same keys would overwrite each other's queue, so each is opened only once.
const opened = new Map<string, Promise<Device>>();

async function openDevice(
  businessId: string,
  deviceId: string,
  onFailure: () => void,
): Promise<Device> {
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
  return {store, loop, liveListeners: new Set()};
}

function useStayInSync(device: Device | null) {
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const personId = useAppSelector(state => state.session.person?.id);
  const outletId = useAppSelector(state => selectTillChoice(state)?.outletId);

  useEffect(() => {
    if (!device || !outletId) return;
    const {loop, liveListeners} = device;
    const client = activeClient(reduxStore);
    const prompt = () => void loop.sync();
    loop.start();
    const stopWatching = onConnectionChange(prompt);
    const stopListening = listen({
      serverUrl,
      topic: outletTopic(outletId),
      authorize: () => client.refresh(),
      onJoin: prompt,
      onEvent(event, payload) {
        prompt();
        for (const listener of liveListeners) listener(event, payload);
      },
    });
    return () => {
      stopListening();
      stopWatching();
      void loop.stop();
    };
  }, [device, serverUrl, personId, outletId]);
}

export function DeviceProvider({
  businessId,
  deviceId,
  children,
}: {
  businessId: string;
  deviceId: string;
  children: ReactNode;
}) {
  const t = useText();
  const [device, setDevice] = useState<Device | null>(null);
  const [unreadable, setUnreadable] = useState(false);

  useEffect(() => {
    const opening =
      opened.get(businessId) ?? openDevice(businessId, deviceId, () => setUnreadable(true));
    opened.set(businessId, opening);
    void opening.then(setDevice);
  }, [businessId, deviceId]);
  useStayInSync(device);

  if (device) return <DeviceContext value={device}>{children}</DeviceContext>;
  return unreadable ? (
    <Splash title={t('shell.storageTitle')} message={t('shell.storageBody')} />
  ) : (
    <Splash />
  );
}

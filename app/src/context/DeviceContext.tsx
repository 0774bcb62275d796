import {outletTopic} from '@pos/core';
import {createContext, useContext, useEffect, useState, type ReactNode} from 'react';
import {Splash} from '../components/Splash';
import {businessHeld} from '../features/holdings';
import {useAppSelector} from '../features/hooks';
import {selectTillChoice} from '../features/session';
import {reduxStore} from '../features/store';
import {useText} from '../i18n/useText';
import {onConnectionChange} from '../platform/connection';
import {activeClient} from '../services/clients';
import {openDevice, type Device} from '../services/devices';
import {listen} from '../services/socket';

export type {Device, LiveListener} from '../services/devices';

const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('No business is open');
  return device;
}

/** Notes whose data is here, so that the device can wipe it even after everyone has signed out. */
function useHold(businessId: string, deviceId: string) {
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const personId = useAppSelector(state => state.session.person?.id);
  const outletId = useAppSelector(state => selectTillChoice(state)?.outletId);
  useEffect(() => {
    const [personIds, outletIds] = [[personId ?? []].flat(), [outletId ?? []].flat()];
    reduxStore.dispatch(businessHeld({businessId, deviceId, serverUrl, personIds, outletIds}));
  }, [businessId, deviceId, serverUrl, personId, outletId]);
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
    void openDevice(businessId, deviceId, () => setUnreadable(true)).then(setDevice);
  }, [businessId, deviceId]);
  useHold(businessId, deviceId);
  useStayInSync(device);

  if (device) return <DeviceContext value={device}>{children}</DeviceContext>;
  return unreadable ? (
    <Splash title={t('shell.storageTitle')} message={t('shell.storageBody')} />
  ) : (
    <Splash />
  );
}

import {Refusal, type Terminal} from '@pos/core';
import {useCallback} from 'react';
import {useDevice} from '../context/DeviceContext';
import {tillChosen} from '../features/session';
import {reduxStore} from '../features/store';
import {devicePlatform} from '../platform/links';
import {activeClient} from '../services/clients';

/** Makes this device a terminal. It rejects, changing nothing, unless the queue could be sent. */
export function useChooseTill(): (terminal: Terminal) => Promise<void> {
  const {store, loop} = useDevice();
  return useCallback(
    async ({id: terminalId, outletId}) => {
      const client = activeClient(reduxStore);
      // Proves the connection, and learns of an outlet that was assigned a moment ago.
      await client.refresh();
      // What the server has seen and put off must not hold the person at this outlet for ever.
      const hasUnsent = () =>
        store.queue.some(({status, reason}) => status === 'pending' && !reason);
      if (hasUnsent()) await loop.sync();
      if (hasUnsent()) throw new Refusal('queue_not_sent');
      await client.request({
        method: 'PUT',
        path: '/devices/current',
        body: {terminalId, platform: devicePlatform},
      });
      reduxStore.dispatch(tillChosen({outletId, terminalId}));
    },
    [store, loop],
  );
}

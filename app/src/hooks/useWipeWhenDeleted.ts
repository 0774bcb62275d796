import {MINUTE_MS} from '@pos/core';
import {useEffect} from 'react';
import {showWarning} from '../components/notices';
import {businessReleased, businessWiped, type Holding} from '../features/holdings';
import {useAppSelector} from '../features/hooks';
import {persistor, reduxStore} from '../features/store';
import {translate} from '../i18n/useText';
import {onConnectionChange} from '../platform/connection';
import {deviceStorage} from '../platform/storage';
import {forgetBusiness} from '../services/account';
import {anonymousClient} from '../services/clients';
import {closeDevice, openDevice} from '../services/devices';
import {clearCaches} from '../services/followErasures';
import {askWhatWasDeleted, removeBusinessKeys, renameErasedStaff} from '../services/storeErasure';

/** The holding goes last, so that a wipe which is cut short is done again. */
async function wipe(holding: Holding): Promise<void> {
  const {businessId, outletIds} = holding;
  await forgetBusiness(businessId);
  await closeDevice(businessId);
  await removeBusinessKeys(deviceStorage, businessId);
  await deviceStorage.removeMany(outletIds.map(outletId => `shop/${outletId}`));
  reduxStore.dispatch(businessWiped(holding));
  await clearCaches();
  reduxStore.dispatch(businessReleased(businessId));
  await persistor.flush();
  showWarning(translate('privacy.wiped'));
}

async function check(holding: Holding): Promise<void> {
  const {business, people} = await askWhatWasDeleted(anonymousClient(holding.serverUrl), holding);
  if (business) return wipe(holding);
  if (people.length === 0) return;
  await renameErasedStaff((await openDevice(holding.businessId, holding.deviceId)).store, people);
}

/**
 * A purge ends every sign-in of the business. So the device asks after each business that it holds and
 * no longer syncs, whether or not anyone is signed in.
 */
export function useWipeWhenDeleted(): void {
  const syncing = useAppSelector(state => state.session.person?.businessId);
  useEffect(() => {
    let turn = Promise.resolve();
    const checkAll = async () => {
      for (const holding of Object.values(reduxStore.getState().holdings.byBusiness)) {
        // Offline or failing: the next prompt asks again.
        if (holding.businessId !== syncing) await check(holding).catch(() => undefined);
      }
    };
    const prompt = () => void (turn = turn.then(checkAll));
    prompt();
    const timer = setInterval(prompt, MINUTE_MS);
    const stopWatching = onConnectionChange(prompt);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [syncing]);
}

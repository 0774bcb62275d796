import type {Erasure} from '@pos/core';
import {customersErased} from '../features/holdings';
import {persistor, reduxStore} from '../features/store';
import {clearSavedFiles} from '../platform/files';
import type {DeviceStore} from '../sync/deviceStore';
import type {SyncLoop} from '../sync/syncLoop';
import {forgetPerson} from './account';
import {api} from './api';
import {scrubErasedCustomers} from './storeErasure';

/** Fetched answers, and the app's own copies of the files that it handed out. */
export async function clearCaches(): Promise<void> {
  // Resetting would abort a request that is changing something, such as making a QRIS code.
  await Promise.all(reduxStore.dispatch(api.util.getRunningMutationsThunk()));
  reduxStore.dispatch(api.util.resetApiState());
  await Promise.all([clearSavedFiles(), persistor.flush()]);
}

async function forgetCustomers(erasures: Erasure[]): Promise<void> {
  reduxStore.dispatch(customersErased(erasures));
  await clearCaches();
}

/** Forgets each erased person when a pull brings the news. The returned function stops that. */
export function followErasures(store: DeviceStore, loop: SyncLoop): () => Promise<void> {
  let turn = Promise.resolve();
  let handled = '';

  async function catchUp() {
    const versions = `${store.version('erasure')} ${store.version('staff')}`;
    if (versions === handled) return;
    await scrubErasedCustomers(store, forgetCustomers);
    for (const {id, erased} of store.list('staff')) if (erased) await forgetPerson(id);
    handled = versions;
  }

  // The loop reports after every exchange, so one that failed here is tried again then.
  const prompt = () => void (turn = turn.then(catchUp).catch(() => undefined));
  const unsubscribe = loop.subscribe(prompt);
  prompt();
  return () => {
    unsubscribe();
    return turn;
  };
}

import {combineSlices, configureStore, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import {deviceStorage} from '../platform/storage';
import {api} from '../services/api';
import {untilItWorks} from '../utils/untilItWorks';
import {cartSlice} from './cart';
import {
  forgetInCart,
  forgetPrintJobs,
  forgetStockDrafts,
  holdingsSlice,
  type Forget,
} from './holdings';
import {preferencesSlice} from './preferences';
import {printingSlice} from './printing';
import {sessionSlice} from './session';
import {stockDraftsSlice} from './stockDrafts';

// redux-persist overwrites whatever it fails to read, so a read is retried until it works.
const storage: Storage = {
  getItem: (key: string) => untilItWorks(() => deviceStorage.getItem(key)),
  setItem: (key: string, value: string) => deviceStorage.setItem(key, value),
  removeItem: (key: string) => deviceStorage.removeItem(key),
};

/** Only small slices are kept this way. Records and the queue are in the device store. */
function persisted<State>(
  {name, reducer}: {name: string; reducer: Reducer<State>},
  forget: Forget<State> = state => state,
) {
  const forgetting: Reducer<State> = (state, action) => forget(reducer(state, action), action);
  return persistReducer({key: name, storage, timeout: 0, version: 1}, forgetting);
}

const reducer = combineSlices(api, {
  cart: persisted(cartSlice, forgetInCart),
  holdings: persisted(holdingsSlice),
  preferences: persisted(preferencesSlice),
  printing: persisted(printingSlice, forgetPrintJobs),
  session: persisted(sessionSlice),
  stockDrafts: persisted(stockDraftsSlice, forgetStockDrafts),
});

export const reduxStore = configureStore({
  reducer,
  middleware: defaults => defaults({serializableCheck: false}).concat(api.middleware),
});

// Persisting starts only once this copy of the app owns the store.
export const persistor = persistStore(reduxStore, {manualPersist: true} as object);

export type AppState = ReturnType<typeof reduxStore.getState>;
export type AppDispatch = typeof reduxStore.dispatch;

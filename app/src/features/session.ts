import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {fixedServerUrl} from '../platform/host';

export interface Person {
  id: string;
  name: string;
  businessId: string | null;
  deviceId: string;
}

export interface TillChoice {
  outletId: string;
  terminalId: string;
}

interface Session {
  serverUrl: string;
  person: Person | null;
  /** Which till this device is, by business. It outlasts a sign-out, as the queue does. */
  tills: Record<string, TillChoice>;
}

const initialState: Session = {serverUrl: fixedServerUrl ?? '', person: null, tills: {}};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, {payload}: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    signedIn(state, {payload}: PayloadAction<Person>) {
      state.person = payload;
    },
    signedOut(state, {payload: personId}: PayloadAction<string>) {
      if (state.person?.id === personId) state.person = null;
    },
    tillChosen(state, {payload}: PayloadAction<TillChoice>) {
      if (state.person?.businessId) state.tills[state.person.businessId] = payload;
    },
  },
  selectors: {
    selectTillChoice: ({person, tills}) =>
      person?.businessId ? tills[person.businessId] : undefined,
  },
});

export const {serverChosen, signedIn, signedOut, tillChosen} = sessionSlice.actions;
export const {selectTillChoice} = sessionSlice.selectors;

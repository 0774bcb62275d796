import type {Role} from '@pos/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {fixedServerUrl} from '../platform/host';

/** One sign-in on this device. */
export interface Person {
  id: string;
  sessionId: string;
  name: string;
  businessId: string | null;
  deviceId: string;
  role: Role | null;
  outletIds: string[];
  /** The only server that is ever sent this person's tokens. */
  serverUrl: string;
  /** Signed out here. The sign-in is kept only to deliver their queued work and then be ended. */
  leaving?: boolean;
}

export interface TillChoice {
  outletId: string;
  terminalId: string;
  /** The till before this one, to go back to if this outlet's records cannot be fetched. */
  fallback?: TillChoice;
}

interface Session {
  /** The server of `person`, or of the last one. */
  serverUrl: string;
  /** Whose sign-in the device syncs with. They are at the till unless it is locked. */
  person: Person | null;
  others: Person[];
  locked: boolean;
  /** Which till this device is, by business. It outlasts a sign-out, as the queue does. */
  tills: Record<string, TillChoice>;
}

const initialState: Session = {
  serverUrl: fixedServerUrl ?? '',
  person: null,
  others: [],
  locked: false,
  tills: {},
};

export const everyoneIn = ({person, others}: Pick<Session, 'person' | 'others'>) =>
  person ? [person, ...others] : others;

const find = (state: Session, sessionId: string) =>
  everyoneIn(state).find(person => person.sessionId === sessionId);

function bringForward(state: Session, person: Person, locked: boolean) {
  state.others = everyoneIn(state).filter(other => other.sessionId !== person.sessionId);
  state.person = person;
  state.serverUrl = person.serverUrl;
  state.locked = locked;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Person>) {
      bringForward(state, payload, false);
    },
    claimsRenewed(state, {payload}: PayloadAction<Person>) {
      const person = find(state, payload.sessionId);
      if (person) Object.assign(person, payload);
    },
    tillLocked(state) {
      state.locked = true;
    },
    unlocked(state, {payload: sessionId}: PayloadAction<string>) {
      const person = find(state, sessionId);
      if (person && !person.leaving) bringForward(state, person, false);
    },
    signedOut(state, {payload: sessionId}: PayloadAction<string>) {
      const person = find(state, sessionId);
      if (person) person.leaving = true;
      if (state.person?.leaving) state.locked = true;
    },
    signInForgotten(state, {payload: sessionId}: PayloadAction<string>) {
      state.others = state.others.filter(other => other.sessionId !== sessionId);
      if (state.person?.sessionId !== sessionId) return;
      const {businessId} = state.person;
      state.person = null;
      // A colleague's sign-in keeps the queue moving behind the lock.
      const heir = state.others.find(other => other.businessId === businessId) ?? state.others[0];
      if (heir) bringForward(state, heir, true);
    },
    tillChosen(state, {payload}: PayloadAction<TillChoice>) {
      const businessId = state.person?.businessId;
      if (!businessId) return;
      const last = state.tills[businessId];
      const fallback = last && {outletId: last.outletId, terminalId: last.terminalId};
      state.tills[businessId] = {...payload, fallback};
    },
    switchAbandoned(state, {payload: businessId}: PayloadAction<string>) {
      const fallback = state.tills[businessId]?.fallback;
      if (fallback) state.tills[businessId] = fallback;
    },
    tillForgotten(state, {payload: businessId}: PayloadAction<string>) {
      delete state.tills[businessId];
    },
  },
  selectors: {
    selectTillChoice: ({person, tills}) =>
      person?.businessId ? tills[person.businessId] : undefined,
    /** Null while the till is locked. */
    selectPersonAtTill: ({person, locked}) => (locked ? null : person),
  },
});

export const {
  claimsRenewed,
  signedIn,
  signedOut,
  signInForgotten,
  switchAbandoned,
  tillChosen,
  tillForgotten,
  tillLocked,
  unlocked,
} = sessionSlice.actions;
export const {selectPersonAtTill, selectTillChoice} = sessionSlice.selectors;

import type {UnknownAction} from '@reduxjs/toolkit';
import {signedOut, type sessionSlice} from '../features/session';
import {secrets} from '../platform/secrets';
import {ServerClient} from '../sync/serverClient';

export interface SessionHolder {
  getState(): {session: ReturnType<typeof sessionSlice.getInitialState>};
  dispatch(action: UnknownAction): unknown;
}

const clients = new Map<string, ServerClient>();

export const refreshTokenName = (personId: string) => `refresh.${personId}`;

/** The client of whoever is signed in. With nobody, it makes only anonymous requests. */
export function activeClient(store: SessionHolder): ServerClient {
  const personId = store.getState().session.person?.id ?? '';
  const client =
    clients.get(personId) ??
    new ServerClient({
      baseUrl: () => store.getState().session.serverUrl,
      refreshToken: () => secrets.read(refreshTokenName(personId)),
      onSignedOut: () => store.dispatch(signedOut(personId)),
    });
  clients.set(personId, client);
  return client;
}

export const forgetClient = (personId: string) => void clients.delete(personId);

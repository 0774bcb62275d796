import type {AccessClaims} from '@pos/core';
import type {UnknownAction} from '@reduxjs/toolkit';
import {jwtDecode} from 'jwt-decode';
import {claimsRenewed, signInForgotten, type Person, type sessionSlice} from '../features/session';
import {secrets} from '../platform/secrets';
import {ServerClient} from '../sync/serverClient';
import {PinLock} from '../utils/pinLock';

export interface SessionHolder {
  getState(): {session: ReturnType<typeof sessionSlice.getInitialState>};
  dispatch(action: UnknownAction): unknown;
}

const clients = new Map<string, ServerClient>();

export const pins = new PinLock(secrets);

export const refreshTokenName = (sessionId: string) => `refresh.${sessionId}`;

export function personIn(accessToken: string, serverUrl: string): Person {
  const {sub, sessionId, name, businessId, deviceId, role, outletIds} =
    jwtDecode<AccessClaims>(accessToken);
  return {id: sub, sessionId, name, businessId, deviceId, role, outletIds, serverUrl};
}

/** Removes every trace of a sign-in from this device. Secrets go first, so a crash repeats it. */
export async function forgetSignIn(store: SessionHolder, sessionId: string): Promise<void> {
  await pins.remove(sessionId);
  await secrets.remove(refreshTokenName(sessionId));
  clients.delete(sessionId);
  store.dispatch(signInForgotten(sessionId));
}

export const anonymousClient = (serverUrl: string) =>
  new ServerClient({baseUrl: () => serverUrl, refreshToken: async () => null});

export function clientOf(store: SessionHolder, {sessionId, serverUrl}: Person): ServerClient {
  const client =
    clients.get(sessionId) ??
    new ServerClient({
      baseUrl: () => serverUrl,
      refreshToken: () => secrets.read(refreshTokenName(sessionId)),
      onRefreshed: token => store.dispatch(claimsRenewed(personIn(token, serverUrl))),
      onSignedOut: () => void forgetSignIn(store, sessionId),
    });
  clients.set(sessionId, client);
  return client;
}

/** The client of whoever is signed in. With nobody, it makes only anonymous requests. */
export function activeClient(store: SessionHolder): ServerClient {
  const {person, serverUrl} = store.getState().session;
  return person ? clientOf(store, person) : anonymousClient(serverUrl);
}

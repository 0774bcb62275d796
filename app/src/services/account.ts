import type {AccessClaims, OutletChoice, Tokens} from '@pos/core';
import {jwtDecode} from 'jwt-decode';
import {signedIn, signedOut} from '../features/session';
import {reduxStore} from '../features/store';
import {secrets} from '../platform/secrets';
import {newSecret} from '../utils/newId';
import {api} from './api';
import {activeClient, forgetClient, refreshTokenName} from './clients';

async function deviceKey(): Promise<string> {
  const key = (await secrets.read('device')) ?? newSecret();
  await secrets.write('device', key);
  return key;
}

async function adopt({accessToken, refreshToken}: Tokens): Promise<void> {
  const {sub: id, name, businessId, deviceId} = jwtDecode<AccessClaims>(accessToken);
  await secrets.write(refreshTokenName(id), refreshToken);
  forgetClient(id);
  reduxStore.dispatch(api.util.resetApiState());
  reduxStore.dispatch(signedIn({id, name, businessId, deviceId}));
}

export async function authenticate(
  action: 'login' | 'register',
  credentials: object,
): Promise<void> {
  const body = {...credentials, deviceKey: await deviceKey()};
  await adopt(
    await activeClient(reduxStore).request({
      method: 'POST',
      path: `/auth/${action}`,
      body,
      anonymous: true,
    }),
  );
}

export async function createBusiness(body: object): Promise<void> {
  await adopt(await activeClient(reduxStore).request({method: 'POST', path: '/business', body}));
}

/** The queue and the store stay as they are. */
export async function signOut(personId: string): Promise<void> {
  const refreshToken = await secrets.read(refreshTokenName(personId));
  reduxStore.dispatch(signedOut(personId));
  forgetClient(personId);
  await secrets.remove(refreshTokenName(personId));
  await activeClient(reduxStore)
    .request({method: 'POST', path: '/auth/logout', body: {refreshToken}, anonymous: true})
    .catch(() => undefined);
}

export const {useOutletChoicesQuery} = api.injectEndpoints({
  endpoints: build => ({
    outletChoices: build.query<{outlets: OutletChoice[]}, void>({
      query: () => ({path: '/outlets'}),
    }),
  }),
});

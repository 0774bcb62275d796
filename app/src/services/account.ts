import type {CodePurpose, OutletChoice, Tokens} from '@pos/core';
import {
  everyoneIn,
  signedIn,
  signedOut,
  tillForgotten,
  tillLocked,
  unlocked,
  type Person,
} from '../features/session';
import {persistor, reduxStore} from '../features/store';
import {secrets} from '../platform/secrets';
import {newSecret} from '../utils/newId';
import type {PinVerdict} from '../utils/pinLock';
import {api} from './api';
import {
  activeClient,
  anonymousClient,
  clientOf,
  forgetSignIn,
  personIn,
  pins,
  refreshTokenName,
} from './clients';

const everyone = () => everyoneIn(reduxStore.getState().session);

const post = <Reply>(serverUrl: string, path: string, body: object) =>
  anonymousClient(serverUrl).request<Reply>({method: 'POST', path, body, anonymous: true});

async function deviceKey(): Promise<string> {
  const key = (await secrets.read('device')) ?? newSecret();
  await secrets.write('device', key);
  return key;
}

/** Rejects, keeping the sign-in, when the server cannot be told. */
export async function endSignIn({sessionId, serverUrl}: Person): Promise<void> {
  const refreshToken = await secrets.read(refreshTokenName(sessionId));
  if (refreshToken) await post(serverUrl, '/auth/logout', {refreshToken});
  await forgetSignIn(reduxStore, sessionId);
}

/** Locks the person out at once. The server is told once it has their queued work. */
export async function signOut(person: Person): Promise<void> {
  reduxStore.dispatch(signedOut(person.sessionId));
  await Promise.all([pins.remove(person.sessionId), persistor.flush()]);
  // Without a business there is no queue to wait for, and no sync loop to try again.
  if (!person.businessId)
    await endSignIn(person).catch(() => forgetSignIn(reduxStore, person.sessionId));
}

async function adopt({accessToken, refreshToken}: Tokens, serverUrl: string): Promise<void> {
  const person = personIn(accessToken, serverUrl);
  const replaced = everyone().filter(other => other.id === person.id);
  await secrets.write(refreshTokenName(person.sessionId), refreshToken);
  reduxStore.dispatch(api.util.resetApiState());
  reduxStore.dispatch(signedIn(person));
  await Promise.all(replaced.map(signOut));
}

export async function authenticate(
  serverUrl: string,
  action: 'login' | 'register' | 'join' | 'reset',
  credentials: object,
): Promise<void> {
  const body = {...credentials, deviceKey: await deviceKey()};
  await adopt(await post(serverUrl, `/auth/${action}`, body), serverUrl);
}

export const lookUpCode = (serverUrl: string, code: string) =>
  post<CodePurpose>(serverUrl, '/auth/code', {code});

export async function createBusiness(body: object): Promise<void> {
  const {serverUrl} = reduxStore.getState().session;
  await adopt(
    await activeClient(reduxStore).request({method: 'POST', path: '/business', body}),
    serverUrl,
  );
}

export async function lockTill(): Promise<void> {
  reduxStore.dispatch(tillLocked());
  await persistor.flush();
}

export async function unlockTill({sessionId}: Person, pin: string): Promise<PinVerdict> {
  const verdict = await pins.check(sessionId, pin);
  if (verdict.outcome === 'right') {
    reduxStore.dispatch(api.util.resetApiState());
    reduxStore.dispatch(unlocked(sessionId));
  }
  return verdict;
}

/** Drops the sign-ins that the server has ended. Offline it changes nothing. */
export async function checkSignIns(): Promise<void> {
  await Promise.allSettled(everyone().map(person => clientOf(reduxStore, person).refresh()));
}

async function forgetPeople(matches: (person: Person) => boolean): Promise<void> {
  for (const {sessionId} of everyone().filter(matches)) await forgetSignIn(reduxStore, sessionId);
}

/** Removes a person's name, token and PIN from this device, without telling the server. */
export const forgetPerson = (personId: string) => forgetPeople(({id}) => id === personId);

export async function forgetBusiness(businessId: string): Promise<void> {
  await forgetPeople(person => person.businessId === businessId);
  reduxStore.dispatch(tillForgotten(businessId));
}

export const {useOutletChoicesQuery, useChangePasswordMutation} = api.injectEndpoints({
  endpoints: build => ({
    outletChoices: build.query<{outlets: OutletChoice[]}, void>({
      query: () => ({path: '/outlets'}),
    }),
    changePassword: build.mutation<unknown, object>({
      query: body => ({method: 'POST', path: '/auth/password', body}),
    }),
  }),
});

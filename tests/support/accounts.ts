import {randomUUID} from 'node:crypto';
import type {AccessClaims, Grant, IssuedCode, OutletChoice, Tokens} from '@pos/core';
import {jwtDecode} from 'jwt-decode';
import type {Services} from '../../server/src/services';

export const PASSWORD = 'kopi-senja-2027';

/** One HTTP call, answered with its status and parsed body. */
export async function call<Body = Record<string, unknown>>(
  url: string,
  route: string,
  {token, body}: {token?: string; body?: unknown} = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body !== undefined && {'content-type': 'application/json'}),
    },
    body: JSON.stringify(body),
  });
  return {status: response.status, body: (await response.json()) as Body};
}

export async function expectOk<Body>(...args: Parameters<typeof call>): Promise<Body> {
  const {status, body} = await call<Body>(...args);
  if (status !== 200) throw new Error(`${args[1]} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const newDeviceKey = () => randomUUID() + randomUUID();

export async function signIn(url: string, email: string, deviceKey = newDeviceKey()) {
  const tokens = await expectOk<Tokens>(url, 'POST /auth/login', {
    body: {email, password: PASSWORD, deviceKey},
  });
  return {...tokens, ...jwtDecode<AccessClaims>(tokens.accessToken), email, deviceKey};
}
export type SignIn = Awaited<ReturnType<typeof signIn>>;

export async function register(url: string, name: string) {
  const email = `${randomUUID()}@example.com`;
  const tokens = await expectOk<Tokens>(url, 'POST /auth/register', {
    body: {email, password: PASSWORD, name},
  });
  return {email, id: jwtDecode<AccessClaims>(tokens.accessToken).sub, token: tokens.accessToken};
}

/** A new owner with a business, an outlet and a terminal. */
export async function createOwner(
  url: string,
  {name = 'Kopi Senja', outletName = 'Braga', timeZone = 'WIB'} = {},
) {
  const {email, id, token} = await register(url, 'Sari');
  await expectOk(url, 'POST /business', {token, body: {name, outletName, timeZone}});
  const [outlet] = (await expectOk<{outlets: OutletChoice[]}>(url, 'GET /outlets', {token}))
    .outlets;
  if (!outlet?.terminals[0]) throw new Error('The business has no till');
  const businessId = (await signIn(url, email)).businessId ?? '';
  return {email, id, token, businessId, outletId: outlet.id, terminalId: outlet.terminals[0].id};
}
export type Owner = Awaited<ReturnType<typeof createOwner>>;

export async function invite(
  url: string,
  owner: Owner,
  grant: Partial<Grant> & {email?: string} = {},
) {
  const body = {
    email: `${randomUUID()}@example.com`,
    role: 'cashier',
    extraPermissions: [],
    outletIds: [owner.outletId],
    ...grant,
  };
  const issued = await expectOk<IssuedCode & {id: string}>(url, 'POST /invites', {
    token: owner.token,
    body,
  });
  return {...issued, email: body.email};
}

/** Adds an employee through an invite, for a server in another process. */
export async function hireByInvite(
  url: string,
  owner: Owner,
  {name = 'Budi', ...grant}: Partial<Grant> & {name?: string} = {},
) {
  const {code, email} = await invite(url, owner, grant);
  const {accessToken: token} = await expectOk<Tokens>(url, 'POST /auth/join', {
    body: {code, name, password: PASSWORD},
  });
  return {...owner, email, token, id: jwtDecode<AccessClaims>(token).sub};
}

/** Adds an employee without going through an invite. */
export async function hire(
  server: {url: string; services: Services},
  owner: Owner,
  grant: Partial<Grant> & {name?: string} = {},
) {
  const {name = 'Budi'} = grant;
  const account = await register(server.url, name);
  await server.services.bookkeeper.change(owner.businessId, async ({db, workspace}) => {
    await db
      .updateTable('accounts')
      .set({business_id: owner.businessId})
      .where('id', '=', account.id)
      .execute();
    await workspace.run(books =>
      books.put('staff', {
        id: account.id,
        name,
        role: 'cashier',
        extraPermissions: [],
        outletIds: [owner.outletId],
        active: true,
        pastGrants: [],
        ...grant,
      }),
    );
  });
  return {...owner, ...account};
}

import {DAY_MS, type IssuedCode, type StaffDirectory} from '@pos/core';
import {jwtDecode} from 'jwt-decode';
import {expect, test, vi} from 'vitest';
import {ServerClient} from '../../app/src/sync/serverClient';
import {dropExpiredCodes} from '../../server/src/accounts/codes';
import {
  call,
  createOwner,
  expectOk,
  hire,
  invite,
  PASSWORD,
  register,
  signIn,
} from '../support/accounts';
import {FaultSwitch} from '../support/faultSwitch';
import {startTestServer} from '../support/testServer';

const NEW_PASSWORD = 'gula-aren-2027';
const refusal = (status: number, code: string) => ({status, body: {error: {code}}});

async function setUp(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const post = (path: string, body: unknown, token?: string) =>
    call(server.url, `POST ${path}`, {body, token});
  return {server, url: server.url, post, owner: await createOwner(server.url)};
}

test('an address is one account in any letter case, and a stranger learns nothing from a miss', async () => {
  const {post, owner} = await setUp();
  const email = ` ${owner.email.toUpperCase()} `;
  expect(await post('/auth/register', {email, password: PASSWORD, name: 'Twin'})).toMatchObject(
    refusal(409, 'email_taken'),
  );
  const {body} = await post('/auth/login', {email, password: PASSWORD});
  expect(jwtDecode(String(body.accessToken))).toMatchObject({sub: owner.id, role: 'owner'});

  const wrongPassword = await post('/auth/login', {email, password: NEW_PASSWORD});
  expect(wrongPassword).toMatchObject(refusal(401, 'wrong_credentials'));
  expect(await post('/auth/login', {email: 'nobody@example.com', password: PASSWORD})).toEqual(
    wrongPassword,
  );
});

test('guesses at one account are limited without shutting out the rest of the café', async () => {
  const {post, owner} = await setUp();
  const statuses = [];
  for (let guess = 0; guess < 21; guess++)
    statuses.push(
      (await post('/auth/login', {email: 'budi@example.com', password: 'guess'})).status,
    );
  expect(statuses).toEqual([...Array<number>(20).fill(401), 429]);
  expect((await post('/auth/login', {email: owner.email, password: PASSWORD})).status).toBe(200);
});

test('a refresh survives a lost reply, and only a refusal signs out', async () => {
  const {server, url, post, owner} = await setUp();
  const {refreshToken} = await signIn(url, owner.email);
  const network = new FaultSwitch();
  const onSignedOut = vi.fn();
  const client = new ServerClient({
    baseUrl: () => url,
    refreshToken: async () => refreshToken,
    onSignedOut,
    fetch: network.fetch,
  });
  network.next('/auth/refresh', 'drop-reply', 'fail');
  await expect(client.request({path: '/outlets'})).rejects.toMatchObject({code: 'offline'});
  await expect(client.request({path: '/outlets'})).rejects.toMatchObject({code: 'server_fault'});
  server.clock.offsetMs = 89 * DAY_MS;
  await client.request({path: '/outlets'});
  server.clock.offsetMs += 89 * DAY_MS;
  await client.request({path: '/outlets'});
  expect(onSignedOut).not.toHaveBeenCalled();

  await post('/auth/logout', {refreshToken});
  await expect(client.request({path: '/outlets'})).rejects.toMatchObject({code: 'signed_out'});
  expect(onSignedOut).toHaveBeenCalledOnce();
});

test('an invite works once, however its code is typed, and grants what it names', async () => {
  const {url, post, owner} = await setUp();
  const {code, email} = await invite(url, owner, {role: 'stock', extraPermissions: ['reports']});
  const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  expect((await post('/auth/code', {code: typed})).body).toEqual({
    purpose: 'invite',
    email,
    businessName: 'Kopi Senja',
    role: 'stock',
    hasAccount: false,
  });

  const joins = await Promise.all(
    ['Dewi', 'Dodi'].map(name => post('/auth/join', {code: typed, name, password: PASSWORD})),
  );
  expect(joins.map(({status}) => status).filter(status => status === 200)).toHaveLength(1);
  expect(await signIn(url, email)).toMatchObject({
    businessId: owner.businessId,
    role: 'stock',
    outletIds: [owner.outletId],
  });
  expect(await post('/auth/code', {code})).toMatchObject(refusal(404, 'invalid_code'));
  await expect(invite(url, owner, {email})).rejects.toThrow('already_staff');
});

test('an invite ends when it is replaced, withdrawn or seven days old', async () => {
  const {server, url, post, owner} = await setUp();
  const works = async ({code}: IssuedCode) => (await post('/auth/code', {code})).status === 200;
  const replaced = await invite(url, owner);
  const current = await invite(url, owner, {email: replaced.email});
  const withdrawn = await invite(url, owner);
  await expectOk(url, `DELETE /invites/${withdrawn.id}`, owner);
  server.clock.offsetMs = 7 * DAY_MS - 600_000;
  expect(await Promise.all([replaced, current, withdrawn].map(works))).toEqual([
    false,
    true,
    false,
  ]);
  const {invites} = await expectOk<StaffDirectory>(url, 'GET /staff', owner);
  expect(invites.map(({id}) => id)).toEqual([current.id]);

  server.clock.offsetMs = 7 * DAY_MS;
  const late = await post('/auth/join', {code: current.code, name: 'Late', password: PASSWORD});
  expect(late).toMatchObject(refusal(404, 'invalid_code'));
  await dropExpiredCodes(server.services);
  expect(await server.services.db.selectFrom('invites').selectAll().execute()).toEqual([]);
});

test('neither the address without the code, nor the code without the password, grants anything', async () => {
  const {url, post, owner} = await setUp();
  const account = await register(url, 'Dewi');
  const {code} = await invite(url, owner, {email: account.email});
  expect(await call(url, 'GET /sync/pull', account)).toMatchObject(refusal(403, 'no_business'));
  expect(await post('/auth/join', {code, name: 'Thief', password: NEW_PASSWORD})).toMatchObject(
    refusal(403, 'wrong_password'),
  );
  expect((await post('/auth/join', {code, password: PASSWORD})).status).toBe(200);
  expect(await signIn(url, account.email)).toMatchObject({name: 'Dewi', role: 'cashier'});

  const rival = await createOwner(url);
  const poach = await invite(url, rival, {email: account.email});
  expect(await post('/auth/join', {code: poach.code, password: PASSWORD})).toMatchObject(
    refusal(409, 'already_in_business'),
  );
  expect(await signIn(url, account.email)).toMatchObject({businessId: owner.businessId});
});

test('a server closed to new businesses still takes invited staff', async () => {
  const {server, url, post, owner} = await setUp();
  server.services.settings.SIGNUP = 'closed';
  await expect(createOwner(url)).rejects.toThrow('signup_closed');
  const {code} = await invite(url, owner);
  expect((await post('/auth/join', {code, name: 'Dewi', password: PASSWORD})).status).toBe(200);
});

test('changing a password ends the other sign-ins and voids a reset code', async () => {
  const {server, url, post, owner} = await setUp();
  const budi = await hire(server, owner);
  const elsewhere = await signIn(url, budi.email);
  const {code} = await expectOk<IssuedCode>(url, `POST /staff/${budi.id}/password-reset`, owner);
  const change = (currentPassword: string) =>
    post('/auth/password', {currentPassword, newPassword: NEW_PASSWORD}, budi.token);

  expect(await change('not-it')).toMatchObject(refusal(403, 'wrong_password'));
  expect((await change(PASSWORD)).status).toBe(200);
  expect((await call(url, 'GET /outlets', budi)).status).toBe(200);
  expect((await call(url, 'GET /outlets', {token: elsewhere.accessToken})).status).toBe(401);
  expect((await post('/auth/code', {code})).status).toBe(404);
  await expect(signIn(url, budi.email)).rejects.toThrow('wrong_credentials');
});

test("the owner's reset code sets an employee's password once, and none is issued for the owner", async () => {
  const {server, url, post, owner} = await setUp();
  const budi = await hire(server, owner);
  const {code} = await expectOk<IssuedCode>(url, `POST /staff/${budi.id}/password-reset`, owner);
  expect((await post('/auth/join', {code, password: NEW_PASSWORD})).status).toBe(404);
  expect((await post('/auth/reset', {code, password: NEW_PASSWORD})).status).toBe(200);
  expect((await post('/auth/reset', {code, password: PASSWORD})).status).toBe(404);
  expect((await call(url, 'GET /outlets', budi)).status).toBe(401);
  expect((await post('/auth/login', {email: budi.email, password: NEW_PASSWORD})).status).toBe(200);

  expect(await call(url, `POST /staff/${owner.id}/password-reset`, owner)).toMatchObject(
    refusal(409, 'owner_is_fixed'),
  );
});

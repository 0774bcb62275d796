import {once} from 'node:events';
import {outletTopic, SYNC_HINT} from '@pos/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import WebSocket from 'ws';
import {listen} from '../../app/src/services/socket';
import {call, createOwner, expectOk, hire, signIn} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {openOutlet} from '../support/outlets';
import {connect} from '../support/phoenixClient';
import {startTestServer} from '../support/testServer';

const POLICY = 1008;
const PATIENT = {timeout: 30_000};

test("an outlet's socket hears its own changes and the business's, and no others", async () => {
  const {server, owner, till, write} = await openCafe();
  const losari = await openOutlet(till, {name: 'Losari'});
  const rival = await createOwner(server.url);
  const cashier = await hire(server, owner, {outletIds: [losari.outletId]});
  const [here, abroad] = [connect(server.url, cashier.token), connect(server.url, rival.token)];
  expect(await here.join(outletTopic(losari.outletId))).toBe(true);
  expect(await abroad.join(outletTopic(rival.outletId))).toBe(true);

  await till.openShift();
  await till.sync();
  await till.addProduct('Kopi Susu', 20_000);
  await till.sync();
  // Events keep their order, so the last one proves that no earlier one is still on its way.
  for (const {outletId} of [losari, rival])
    await write(books =>
      books.announce({topic: outletTopic(outletId), event: 'last', payload: {}}),
    );
  const events = ({heard}: typeof here) => heard.map(({event}) => event);
  await expect.poll(() => events(here), PATIENT).toEqual([SYNC_HINT, 'last']);
  await expect.poll(() => events(abroad), PATIENT).toEqual(['last']);
});

test('losing an outlet, a job or a sign-in closes the socket, and it cannot join again', async () => {
  const {server, owner, till} = await openCafe();
  const losari = await openOutlet(till, {name: 'Losari'});
  const topic = outletTopic(owner.outletId);
  const save = (id: string, changes: object) =>
    till.do('staff.save', {id, changes}).then(() => till.sync());
  const losses = [
    (id: string) => save(id, {outletIds: [losari.outletId]}),
    (id: string) => save(id, {active: false}),
    (_id: string, refreshToken: string) =>
      call(server.url, 'POST /auth/logout', {body: {refreshToken}}),
  ];
  for (const lose of losses) {
    const {id, email} = await hire(server, owner);
    const {accessToken, refreshToken} = await signIn(server.url, email);
    await till.sync();
    const socket = connect(server.url, accessToken);
    expect(await socket.join(topic)).toBe(true);
    await lose(id, refreshToken);
    expect(await socket.closed).toBe(POLICY);
    expect(await connect(server.url, accessToken).join(topic)).toBe(false);
  }
});

test("the app's listener joins again after the server restarts", async () => {
  const first = await startTestServer({embedded: 'exclusive'});
  const {owner, till} = await openCafe(first);
  const [onJoin, onEvent] = [vi.fn(), vi.fn()];
  onTestFinished(
    listen({
      serverUrl: first.url,
      topic: outletTopic(owner.outletId),
      authorize: () => till.client.refresh(),
      transport: WebSocket,
      onJoin,
      onEvent,
    }),
  );
  await expect.poll(() => onJoin.mock.calls.length, PATIENT).toBe(1);
  await first.stop();
  await startTestServer({
    embedded: 'exclusive',
    env: {...first.env, PORT: new URL(first.url).port},
  });
  await expect.poll(() => onJoin.mock.calls.length, PATIENT).toBe(2);
  await till.openShift();
  await till.sync();
  await expect.poll(() => onEvent.mock.calls, PATIENT).toContainEqual([SYNC_HINT, {}]);
});

test('a bad token or a bad frame costs only that socket', async () => {
  const {url} = await startTestServer();
  const owner = await createOwner(url);
  expect(await connect(url, `${owner.token.slice(0, -4)}AAAA`).closed).toBe(1006);

  for (const frame of ['not json', '{}', '[1,2,3]', 'x'.repeat(5000)]) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/socket/websocket?vsn=2.0.0`);
    await once(socket, 'open');
    socket.send(frame);
    await once(socket, 'close');
  }
  const socket = connect(url, owner.token);
  for (const topic of [
    '',
    'outlet',
    'constructor:x',
    `business:${owner.businessId}`,
    `account:${owner.id}`,
  ])
    expect(await socket.join(topic), topic).toBe(false);
  expect(await socket.join(outletTopic(owner.outletId))).toBe(true);
  await expectOk(url, 'GET /health');
});

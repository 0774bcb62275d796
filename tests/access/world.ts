import {seal, type Grant, type Intent, type PushReply} from '@pos/core';
import type {InjectOptions, RouteOptions} from 'fastify';
import {onTestFinished} from 'vitest';
import type {Api} from '../../server/src/http/api';
import {buildApi} from '../../server/src/http/buildApi';
import {openServices} from '../../server/src/services';
import {CREDENTIALS, startAcquirer} from '../payments/localAcquirer';
import {createOwner, expectOk, hire, newDeviceKey, register, signIn} from '../support/accounts';
import {openOutlet} from '../support/outlets';
import {freshEnvironment} from '../support/testServer';
import {TestTill} from '../support/testTill';
import {keepContents} from './keepContents';
import {furnish, PRICE, type Scene} from './scene';

/** Who a row lets in: a role, an added permission, or an account with no business yet. */
export type Holder = Grant['role'] | 'refund' | 'reports' | 'newcomer';

export interface Actor {
  name: string;
  id: string;
  token?: string;
  holds: Holder[];
}

export interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  raw?: {type: string; text: string};
}

const EMPLOYEES: Pick<Grant, 'role' | 'extraPermissions'>[] = [
  {role: 'cashier', extraPermissions: []},
  {role: 'stock', extraPermissions: []},
  {role: 'seller', extraPermissions: []},
  {role: 'crm', extraPermissions: []},
  {role: 'cashier', extraPermissions: ['refund']},
  {role: 'stock', extraPermissions: ['reports']},
];

export type World = Awaited<ReturnType<typeof openWorld>>;

/**
 * A business with two outlets, whose staff work at the first, and a rival. All are signed in on one
 * device. No job runs and the clock stands still, so only a request can change the database.
 */
export async function openWorld() {
  const acquirer = await startAcquirer();
  onTestFinished(acquirer.stop);
  const startedAt = Date.now();
  const now = () => startedAt;
  const env = {...(await freshEnvironment()), ...acquirer.env};
  const services = await openServices({env, now, embedded: 'memory'});
  const routes = new Map<string, RouteOptions>();
  const api: Api = await buildApi(services, {
    prepare: building =>
      void building.addHook('onRoute', route => {
        for (const method of [route.method].flat())
          if (method !== 'HEAD') routes.set(`${method} ${route.url}`, route);
      }),
  });
  const url = await api.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => api.close().then(services.close));

  const tillOptions = {deviceKey: newDeviceKey(), clock: now};
  async function openBusiness() {
    const owner = await createOwner(url);
    await expectOk(url, 'PUT /payments/account', {token: owner.token, body: CREDENTIALS});
    const till = await TestTill.open(url, owner, tillOptions);
    const product = await till.addProduct('Kopi Susu', PRICE);
    const branch = await openOutlet(till, {name: 'Losari'});
    const {id: staffId} = await hire({url, services}, owner);
    const setting = {url, product, staffId, now};
    return {
      owner,
      till,
      first: await furnish({...setting, owner, till, neighbourId: branch.outletId}),
      second: async () =>
        furnish({
          ...setting,
          owner: {...owner, ...branch},
          till: await TestTill.open(url, {...owner, ...branch}, tillOptions),
          neighbourId: owner.outletId,
        }),
    };
  }
  const ours = await openBusiness();
  const [here, there, rival] = [ours.first, await ours.second(), (await openBusiness()).first];

  const owner: Actor = {
    name: 'owner',
    id: ours.owner.id,
    token: ours.till.person.accessToken,
    holds: ['owner'],
  };
  const staff = [owner];
  for (const grant of EMPLOYEES) {
    const {id, email} = await hire({url, services}, ours.owner, grant);
    const {accessToken: token} = await signIn(url, email, tillOptions.deviceKey);
    const holds = [grant.role, ...grant.extraPermissions] as Holder[];
    staff.push({name: holds.join(' with '), id, token, holds});
  }
  const newcomer: Actor = {...(await register(url, 'Baru')), name: 'newcomer', holds: ['newcomer']};
  const guest: Actor = {name: 'guest', id: '', holds: []};

  let sent = 0;
  async function send(actor: Actor, route: string, {params = {}, query = {}, body, raw}: Request) {
    const [method, path = ''] = route.split(' ');
    const json =
      body === undefined ? undefined : {type: 'application/json', text: JSON.stringify(body)};
    const content = raw ?? json;
    const response = await api.inject({
      method: method as InjectOptions['method'],
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name]))),
      query: Object.fromEntries(
        Object.entries(query).map(([name, value]) => [name, String(value)]),
      ),
      headers: {
        ...(actor.token && {authorization: `Bearer ${actor.token}`}),
        ...(content && {'content-type': content.type}),
      },
      payload: content?.text,
      // Each comes from its own loopback address, so that no rate limit answers in a route's place.
      remoteAddress: `127.1.${++sent >> 8}.${sent & 255}`,
    });
    return {status: response.statusCode, text: response.body};
  }

  async function push(actor: Actor, stamped: [Intent, Scene][]) {
    const operations = stamped.map(([intent, {outletId}]) =>
      seal(intent, {authorId: actor.id, outletId, at: now()}),
    );
    const {status, text} = await send(actor, 'POST /sync/push', {body: {operations}});
    if (status !== 200) throw new Error(`The push answered ${status}: ${text}`);
    return (JSON.parse(text) as PushReply).results;
  }

  const undo = await keepContents(services.db);
  return {url, routes, here, there, rival, owner, staff, newcomer, guest, send, push, undo};
}

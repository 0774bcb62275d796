import websocket, {type WebSocket} from '@fastify/websocket';
import {accountTopic, field, MINUTE_MS} from '@pos/core';
import * as z from 'zod';
import {findCaller, isStaff, signedOut, type StaffCaller} from '../accounts/caller';
import {readClaims} from '../accounts/guard';
import type {Area} from '../area';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {businessTopic} from './bus';
import {Subscriptions} from './subscriptions';

const TOKEN_PREFIX = 'base64url.bearer.phx.';
const MOST_TOPICS = 20;
const SILENCE_MS = 2 * MINUTE_MS;
const CLOSE = {policy: 1008, fault: 1011, restart: 1012};

const ref = z.string().max(64).nullable();
const frameSchema = z.tuple([ref, ref, field.text(200), z.string(), z.unknown()]);

/** Speaks Phoenix Channels v2. Staff send their access token as a subprotocol; guests send none. */
export async function serveSocket(api: Api, services: Services, areas: Area[]): Promise<void> {
  const topics = new Map(areas.flatMap(area => Object.entries(area.topics ?? {})));
  const subscriptions = new Subscriptions();
  const socketsByAccount = new Map<string, Set<WebSocket>>();
  services.bus.listen(announcement => {
    for (const socket of socketsByAccount.get(announcement.topic) ?? []) socket.close(CLOSE.policy);
    subscriptions.deliver(announcement);
  });

  function closeWhenAccessChanges(socket: WebSocket, accountId: string) {
    const topic = accountTopic(accountId);
    const sockets = socketsByAccount.get(topic) ?? new Set();
    socketsByAccount.set(topic, sockets.add(socket));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByAccount.delete(topic);
    });
  }

  await api.register(websocket, {
    options: {maxPayload: 4096, handleProtocols: offered => offered.has('phoenix') && 'phoenix'},
    // A broken frame is the client's fault, and no reason for an error in the operator's log.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      for (const socket of api.websocketServer.clients) {
        socket.close(CLOSE.restart);
        setTimeout(() => socket.terminate(), 500).unref();
      }
      api.websocketServer.close(() => done());
    },
  });

  function claimsOf(protocols: string | undefined) {
    const offered = protocols?.split(/,\s*/).find(protocol => protocol.startsWith(TOKEN_PREFIX));
    if (!offered) return null;
    const claims = readClaims(
      api,
      Buffer.from(offered.slice(TOKEN_PREFIX.length), 'base64').toString(),
    );
    if (!claims) throw signedOut();
    return claims;
  }

  async function currentStaff(sessionId: string | undefined): Promise<StaffCaller | null> {
    const caller = sessionId && (await findCaller(services, sessionId));
    return caller && isStaff(caller) ? caller : null;
  }

  async function answer(socket: WebSocket, sessionId: string | undefined, text: string) {
    const [joinRef, messageRef, topic, event, payload] = frameSchema.parse(JSON.parse(text));
    const reply = (status: 'ok' | 'error') =>
      socket.send(
        JSON.stringify([joinRef, messageRef, topic, 'phx_reply', {status, response: {}}]),
      );

    if (event === 'phx_join') {
      const [, name = '', id = ''] = /^([^:]*):(.*)$/.exec(topic) ?? [];
      const caller = await currentStaff(sessionId);
      const allowed =
        subscriptions.count(socket) < MOST_TOPICS &&
        (await topics.get(name)?.({id, caller, payload}, services));
      if (allowed)
        subscriptions.join(socket, topic, caller ? [businessTopic(caller.businessId)] : []);
      reply(allowed ? 'ok' : 'error');
    } else if (event === 'phx_leave') {
      subscriptions.leave(socket, topic);
      reply('ok');
      socket.send(JSON.stringify([joinRef, joinRef, topic, 'phx_close', {}]));
    } else {
      reply(event === 'heartbeat' ? 'ok' : 'error');
    }
  }

  api.get(
    '/socket/websocket',
    {
      websocket: true,
      config: {access: 'public'},
      schema: {hide: true},
      preValidation: async request => void claimsOf(request.headers['sec-websocket-protocol']),
    },
    (socket, request) => {
      const claims = claimsOf(request.headers['sec-websocket-protocol']);
      if (claims) closeWhenAccessChanges(socket, claims.sub);
      const silence = setTimeout(() => socket.terminate(), SILENCE_MS);
      const expiry =
        claims && setTimeout(() => socket.close(CLOSE.policy), claims.exp * 1000 - Date.now());
      // Joins are asynchronous, and a leave must not overtake one.
      let turn = Promise.resolve();
      socket.on('message', (data: Buffer) => {
        silence.refresh();
        turn = turn
          .then(() => answer(socket, claims?.sessionId, data.toString()))
          .catch(() => socket.close(CLOSE.fault));
      });
      socket.on('close', () => {
        clearTimeout(silence);
        clearTimeout(expiry ?? undefined);
        void turn.then(() => subscriptions.leaveAll(socket));
      });
    },
  );
}

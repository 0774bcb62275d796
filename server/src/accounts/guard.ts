import jwt from '@fastify/jwt';
import {can, type AccessClaims, type Permission} from '@pos/core';
import type {FastifyRequest} from 'fastify';
import {sharedSecret} from '../db/secrets';
import type {Api} from '../http/api';
import {ApiError, notAllowed} from '../http/errors';
import type {Services} from '../services';
import {findCaller, isStaff, signedOut, type Caller, type StaffCaller} from './caller';

/** `account` is anyone signed in, `staff` anyone in a business, and a list any one of those rights. */
export type Access = 'public' | 'account' | 'staff' | readonly Permission[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function readClaims(api: Api, token: string | undefined) {
  try {
    return api.jwt.verify<AccessClaims & {exp: number}>(token ?? '');
  } catch {
    return undefined;
  }
}

/** Every route added from here on must say who may call it. */
export async function guardRoutes(api: Api, services: Services): Promise<void> {
  await api.register(jwt, {
    secret: await sharedSecret(services.db, 'access_tokens'),
    sign: {expiresIn: '15m'},
  });
  api.decorateRequest('caller', null);

  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it`);
    if (access !== 'public') route.schema = {...route.schema, security: [{bearer: []}]};
  });

  api.addHook('onRequest', async (request, reply) => {
    const {access} = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    reply.header('cache-control', 'no-store');
    const claims = readClaims(api, request.headers.authorization?.replace(/^Bearer /i, ''));
    const caller = claims && (await findCaller(services, claims.sessionId));
    if (!caller) throw signedOut();
    request.caller = caller;
    if (access === 'account') return;
    const {staff} = staffCaller(request);
    if (access !== 'staff' && !can(staff, access ?? [])) throw notAllowed();
  });
}

export function accountCaller(request: FastifyRequest): Caller {
  if (!request.caller) throw signedOut();
  return request.caller;
}

export function staffCaller(request: FastifyRequest): StaffCaller {
  const caller = accountCaller(request);
  if (!isStaff(caller)) throw new ApiError(403, 'no_business', 'Create or join a business first.');
  return caller;
}

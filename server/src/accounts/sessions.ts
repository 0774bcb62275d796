import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {accessChanged, DAY_MS, type AccessClaims, type Delivery, type Tokens} from '@pos/core';
import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {Tables} from '../db/tables';
import type {Api} from '../http/api';
import {ApiError} from '../http/errors';
import {readRecord} from '../records/read';
import type {Projection} from '../records/recordTable';
import type {Services} from '../services';
import {findCaller, signedOut} from './caller';

const IDLE_LIFETIME_MS = 90 * DAY_MS;

export const digest = (secret: string) => createHash('sha256').update(secret).digest('hex');

/** Other devices see the id, so it is a hash: knowing it is not enough to pass for the device. */
export const deviceIdOf = (deviceKey: string = randomUUID()) =>
  digest(deviceKey).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

async function tokensFor(
  api: Api,
  services: Services,
  sessionId: string,
  refreshToken: string,
): Promise<Tokens> {
  const caller = await findCaller(services, sessionId);
  if (!caller) throw signedOut();
  const claims: AccessClaims = {
    sub: caller.accountId,
    sessionId,
    deviceId: caller.deviceId,
    name: caller.name,
    businessId: caller.businessId,
    role: caller.staff?.role ?? null,
    outletIds: caller.staff?.outletIds ?? [],
  };
  return {accessToken: api.jwt.sign(claims), refreshToken};
}

export async function refuseDeactivated({db}: Services, accountId: string): Promise<void> {
  const {business_id: businessId} = await db
    .selectFrom('accounts')
    .select('business_id')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(signedOut);
  if (businessId && !(await readRecord(db, businessId, 'staff', accountId))?.active) {
    throw new ApiError(403, 'deactivated', 'The owner has deactivated this account.');
  }
}

export async function startSession(
  api: Api,
  services: Services,
  accountId: string,
  deviceId: string,
) {
  await refuseDeactivated(services, accountId);
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await services.db
    .insertInto('sessions')
    .values({
      id,
      account_id: accountId,
      device_id: deviceId,
      refresh_hash: digest(refreshToken),
      expires_at: services.now() + IDLE_LIFETIME_MS,
    })
    .execute();
  return tokensFor(api, services, id, refreshToken);
}

/** The refresh token stays the same, so a lost reply signs nobody out. */
export async function refreshSession(api: Api, services: Services, refreshToken: string) {
  const session = await services.db
    .updateTable('sessions')
    .set({expires_at: services.now() + IDLE_LIFETIME_MS})
    .where('refresh_hash', '=', digest(refreshToken))
    .where('expires_at', '>', services.now())
    .returning('id')
    .executeTakeFirst();
  if (!session) throw signedOut();
  return tokensFor(api, services, session.id, refreshToken);
}

type Sessions = ExpressionBuilder<Tables, 'sessions'>;

/** Ends the sign-ins that match, and closes their sockets. */
export async function endSessions(
  {db, bus}: Services,
  match: (sessions: Sessions) => Expression<SqlBool>,
): Promise<void> {
  const ended = await db
    .updateTable('sessions')
    .set({expires_at: 0})
    .where('expires_at', '>', 0)
    .where(match)
    .returning('account_id')
    .execute();
  await bus.publish([...new Set(ended.map(session => session.account_id))].map(accessChanged));
}

/** So that bringing someone back does not revive a sign-in on a device long out of sight. */
export const endSessionsOfDeactivated: Projection = async (db, _businessId, changes) => {
  for (const {kind, id, after} of changes) {
    if (kind !== 'staff' || after?.active) continue;
    await db.updateTable('sessions').set({expires_at: 0}).where('account_id', '=', id).execute();
  }
};

/** Everyone who has ever signed in on a device, and whether they still are. */
export async function signInsOn({db, now}: Services, deviceId: string) {
  const rows = await db
    .selectFrom('sessions')
    .select(query => ['account_id', query.fn.max('expires_at').as('expires_at')])
    .where('device_id', '=', deviceId)
    .groupBy('account_id')
    .execute();
  return new Map<string, Delivery['authorSignIn']>(
    rows.map(row => [row.account_id, row.expires_at > now() ? 'live' : 'ended']),
  );
}

import {can, worksAt, type Permission, type Staff} from '@pos/core';
import {sql} from 'kysely';
import {ApiError, notAllowed, notFound} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';

/** Who is asking, as the database has it now. */
export interface Caller {
  accountId: string;
  sessionId: string;
  deviceId: string;
  name: string;
  businessId: string | null;
  staff: Staff | null;
}

export interface StaffCaller extends Caller {
  businessId: string;
  staff: Staff;
}

export const isStaff = (caller: Caller): caller is StaffCaller => caller.staff !== null;

export const signedOut = () => new ApiError(401, 'signed_out', 'Sign in again.');

/** Undefined once the sign-in has ended or the person was deactivated. */
export async function findCaller(
  {db, now}: Services,
  sessionId: string,
): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .leftJoin('records', join =>
      join
        .onRef('records.business_id', '=', 'accounts.business_id')
        .on('records.key', '=', sql<string>`'staff/' || accounts.id`),
    )
    .select([
      'accounts.id as accountId',
      'sessions.device_id as deviceId',
      'accounts.name',
      'accounts.business_id as businessId',
      'records.body',
    ])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expires_at', '>', now())
    .executeTakeFirst();
  if (!row) return undefined;
  const {body, ...account} = row;
  const staff = body === null ? null : (JSON.parse(body) as Staff);
  return account.businessId === null || staff?.active ? {...account, sessionId, staff} : undefined;
}

/** The outlet, provided that it is the caller's and they hold one of `anyOf` there. */
export async function requireOutlet(
  {db}: Services,
  caller: StaffCaller,
  outletId: string,
  anyOf?: readonly Permission[],
) {
  const outlet = await readRecord(db, caller.businessId, 'outlet', outletId);
  if (!outlet) throw notFound('outlet');
  if (!(anyOf ? can(caller.staff, anyOf, outletId) : worksAt(caller.staff, outletId)))
    throw notAllowed();
  return outlet;
}

import type {Backlog, DevicePlatform, DeviceStatus} from '@pos/core';
import type {Services} from '../services';
import type {StaffCaller} from './caller';

// A busy till is in contact after every tap, and each write costs a flush to disk.
const CONTACT_PRECISION_MS = 20_000;

interface Contact extends Backlog {
  outletId?: string;
  terminalId?: string;
  platform?: DevicePlatform;
}

/** Records that a device was heard from. What the contact leaves out stays as it was. */
export async function noteContact(
  {db, now}: Services,
  {businessId, deviceId}: StaffCaller,
  {outletId, terminalId, platform, pending, parked}: Contact,
): Promise<void> {
  const told = {outlet_id: outletId, terminal_id: terminalId, platform, pending, parked};
  const known = await db
    .selectFrom('devices')
    .selectAll()
    .where('business_id', '=', businessId)
    .where('id', '=', deviceId)
    .executeTakeFirst();
  const nothingNew =
    known?.revoked_at === null &&
    now() - known.last_contact_at < CONTACT_PRECISION_MS &&
    Object.entries(told).every(
      ([column, value]) => value === undefined || known[column as keyof typeof told] === value,
    );
  if (nothingNew) return;

  const changes = {...told, last_contact_at: now(), revoked_at: null};
  await db
    .insertInto('devices')
    .values({
      ...changes,
      business_id: businessId,
      id: deviceId,
      pending: pending ?? 0,
      parked: parked ?? 0,
    })
    .onConflict(conflict => conflict.columns(['business_id', 'id']).doUpdateSet(changes))
    .execute();
}

/** A business's devices, the most recently heard from first. */
export async function listDevices(
  {db, now}: Pick<Services, 'db' | 'now'>,
  businessId: string,
): Promise<DeviceStatus[]> {
  const devices = await db
    .selectFrom('devices')
    .select([
      'id',
      'outlet_id as outletId',
      'terminal_id as terminalId',
      'platform',
      'last_contact_at as lastContactAt',
      'pending',
      'parked',
      'revoked_at as revokedAt',
    ])
    .where('business_id', '=', businessId)
    .orderBy('last_contact_at', 'desc')
    .execute();
  const signIns = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['device_id', 'account_id'])
    .distinct()
    .where('accounts.business_id', '=', businessId)
    .where('expires_at', '>', now())
    .execute();
  const byId = new Map(devices.map(device => [device.id, {...device, staffIds: [] as string[]}]));
  for (const signIn of signIns) byId.get(signIn.device_id)?.staffIds.push(signIn.account_id);
  return [...byId.values()];
}

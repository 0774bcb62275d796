import {
  defaultTerms,
  levelsInOrder,
  MINUTE_MS,
  type Business,
  type OrderType,
  type ShopClosure,
} from '@pos/core';
import {notFound} from '../http/errors';
import {listLiveRecords, readRecord} from '../records/read';
import type {Services} from '../services';
import {businessOfOutlet} from './directory';

const UNATTENDED_AFTER_MS = 2 * MINUTE_MS;

async function closureOf(
  {db, now}: Services,
  business: Business,
  outletId: string,
  active: boolean,
): Promise<ShopClosure | null> {
  if (business.deletionRequestedAt !== null) return 'being_deleted';
  if (!active || !(await readRecord(db, business.id, 'shop', outletId))?.enabled)
    return 'switched_off';
  const attending = await db
    .selectFrom('devices')
    .select('id')
    .where('business_id', '=', business.id)
    .where('outlet_id', '=', outletId)
    .where('last_contact_at', '>', now() - UNATTENDED_AFTER_MS)
    .executeTakeFirst();
  return attending ? null : 'unattended';
}

/** An outlet as a guest reaches it: by its id alone, and perhaps a table's code. */
export async function openShop(
  services: Services,
  outletId: string,
  tableCode: string | null | undefined,
  type: OrderType = 'takeaway',
) {
  const {db} = services;
  const businessId = (await businessOfOutlet(db, outletId)) ?? '';
  const business = await readRecord(db, businessId, 'business', businessId);
  const outlet = await readRecord(db, businessId, 'outlet', outletId);
  if (!business || !outlet) throw notFound('shop');

  const tables = tableCode ? await listLiveRecords(db, businessId, 'table') : [];
  const [level] = levelsInOrder(await listLiveRecords(db, businessId, 'priceLevel'));
  return {
    business,
    outlet,
    closed: await closureOf(services, business, outletId, outlet.active),
    table: tables.find(
      table => table.code === tableCode && table.outletId === outletId && !table.hidden,
    ),
    terms: defaultTerms(
      outlet,
      await listLiveRecords(db, businessId, 'fee'),
      level?.id ?? '',
      type,
    ),
  };
}

import type {Services} from '../services';
import {eraseAccount} from './accountDeletion';
import {markDeletion} from './businessDeletion';
import {compact} from './compaction';
import {clearCustomer} from './customerErasure';
import {
  addToList,
  isCoveredByPurge,
  listedKeys,
  listKey,
  readList,
  saveList,
  type ListEntry,
} from './erasureList';
import {closeBusiness, sweepClosedBusinesses} from './purge';

async function repeat(services: Services, entry: ListEntry): Promise<void> {
  const {db, bookkeeper} = services;
  const holds = (table: 'accounts' | 'businesses', id: string) =>
    db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();

  if (entry.type === 'business') return db.transaction().execute(own => closeBusiness(own, entry));
  if (entry.type === 'account') {
    // A backup from before they joined knows their address only from an invite, and it is not known which.
    if (entry.businessId && !(await holds('accounts', entry.id)))
      await db.deleteFrom('invites').where('business_id', '=', entry.businessId).execute();
    return eraseAccount(services, entry.id, async () => entry);
  }
  if (!(await holds('businesses', entry.businessId))) return addToList(db, entry);
  return bookkeeper.change(entry.businessId, transaction =>
    entry.type === 'customer'
      ? clearCustomer(transaction, entry)
      : markDeletion(transaction, entry),
  );
}

/** Repeats what the list beside the database holds and the database, being older, does not. */
export async function eraseAgain(services: Services): Promise<void> {
  const known = await listedKeys(services.db);
  const missed = (await readList(services)).filter(
    entry => !known.has(listKey(entry)) && !isCoveredByPurge(entry, known),
  );
  for (const entry of missed) await repeat(services, entry);
  await saveList(services);
  if (missed.length === 0) return;
  await sweepClosedBusinesses(services);
  await compact(services);
}

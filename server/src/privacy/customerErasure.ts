import {
  businessDay,
  erase,
  keyOf,
  mustGet,
  phoneMark,
  raiseFlag,
  referenceOf,
  resolveFlag,
  type Books,
  type ErasureRequest,
} from '@pos/core';
import type {Transaction} from '../records/bookkeeper';
import {listLiveRecords} from '../records/read';
import type {Services} from '../services';
import {truncateWal} from './compaction';
import {dropDeadline, passedDeadlines} from './deadlines';
import {addToList, saveList, type EntryOf} from './erasureList';
import {findCustomer} from './findCustomer';

const OVERDUE = 'erasure_overdue';

export function closeRequest(books: Books, id: string, at: number): void {
  if (books.get('erasureRequest', id)) books.remove('erasureRequest', id);
  resolveFlag(books, `${id}:${OVERDUE}`, at);
}

export async function clearCustomer(transaction: Transaction, entry: EntryOf<'customer'>) {
  const {db, workspace, businessId} = transaction;
  const {erasure, keys, at} = entry;
  const requests = (await listLiveRecords(db, businessId, 'erasureRequest')).filter(
    request => request.at <= at && erasure.phoneMarks.includes(phoneMark(request.phone) ?? ''),
  );
  await workspace.prefetch([...keys, ...erasure.ids.map(id => keyOf('tombstone', id))]);
  await workspace.run(books => {
    for (const id of [entry.id, ...requests.map(request => request.id)])
      closeRequest(books, id, at);
    erase(books, erasure, keys);
  });
  await addToList(db, entry);
}

export async function eraseCustomer(
  services: Services,
  businessId: string,
  request: ErasureRequest,
): Promise<void> {
  const {id, phone} = request;
  await services.bookkeeper.change(businessId, async transaction => {
    if (await transaction.workspace.run(books => books.get('erasure', id))) return;
    const {ids, keys} = await findCustomer(transaction.db, businessId, request);
    const at = services.now();
    const erasure = {id, at, ids: [id, ...ids], phoneMarks: [phoneMark(phone) ?? []].flat()};
    await clearCustomer(transaction, {type: 'customer', id, at, businessId, erasure, keys});
  });
  await saveList(services);
  await truncateWal(services);
}

/** Puts a flag in the owner's inbox for each request that has waited too long. */
export async function flagOverdueRequests(services: Services): Promise<void> {
  for (const deadline of await passedDeadlines(services, 'erasureRequest')) {
    const {business_id: businessId, id, due_at: at} = deadline;
    await services.bookkeeper.change(businessId, async ({db, workspace}) => {
      await dropDeadline(db, deadline);
      await workspace.run(books => {
        const {ownerId: authorId} = mustGet(books, 'business', businessId);
        const request = books.get('erasureRequest', id);
        if (!request) return;
        const {outletId} = request;
        const day = businessDay(at, mustGet(books, 'outlet', outletId));
        raiseFlag(books, {id, outletId, authorId, at, day}, OVERDUE, {reference: referenceOf(id)});
      });
    });
  }
}

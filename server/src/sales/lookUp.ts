import {keyOf, worksAt, type AnyRecord, type Kind, type Records} from '@pos/core';
import type {StaffCaller} from '../accounts/caller';
import type {Db} from '../db/tables';
import {notAllowed, notFound} from '../http/errors';
import {readRecord, recordSource} from '../records/read';

export const withoutCosts = <R extends AnyRecord>({backOffice, ...record}: R) => record;

/** A record of one of the caller's outlets. */
export async function readOwn<K extends 'sale' | 'shift'>(
  db: Db,
  caller: StaffCaller,
  kind: K,
  id: string,
) {
  const record = await readRecord(db, caller.businessId, kind, id);
  if (!record) throw notFound(kind);
  if (!worksAt(caller.staff, record.outletId)) throw notAllowed();
  return record;
}

/** In the order of `ids`. */
export async function readAll<K extends Kind>(db: Db, businessId: string, kind: K, ids: string[]) {
  const keys = ids.map(id => keyOf(kind, id));
  const found = await recordSource(db, businessId).load(keys);
  return keys.flatMap(key => found.get(key) ?? []) as Records[K][];
}

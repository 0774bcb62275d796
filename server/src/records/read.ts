import {
  keyOf,
  type AnyRecord,
  type Kind,
  type RecordKey,
  type RecordSource,
  type Records,
} from '@pos/core';
import {chunks} from '../db/chunks';
import type {Db} from '../db/tables';

export function recordFrom<K extends Kind>(row: {
  body: string | null;
  back_office: string | null;
}): Records[K] {
  const record = JSON.parse(row.body ?? '') as AnyRecord;
  if (row.back_office !== null) record.backOffice = JSON.parse(row.back_office) as object;
  return record as Records[K];
}

/** A business's records, costs included. Narrow it further, and read its rows with `recordFrom`. */
export const selectRecords = (db: Db, businessId: string) =>
  db
    .selectFrom('records')
    .select(['key', 'body', 'back_office'])
    .where('business_id', '=', businessId)
    .where('body', 'is not', null);

export async function readRecord<K extends Kind>(db: Db, businessId: string, kind: K, id: string) {
  const row = await selectRecords(db, businessId)
    .where('key', '=', keyOf(kind, id))
    .executeTakeFirst();
  return row && recordFrom<K>(row);
}

/** Every record of a kind that is not filed under a day. */
export async function listLiveRecords<K extends Kind>(db: Db, businessId: string, kind: K) {
  const rows = await selectRecords(db, businessId)
    .where('kind', '=', kind)
    .where('day', 'is', null)
    .execute();
  return rows.map(recordFrom<K>);
}

export function recordSource(db: Db, businessId: string): RecordSource {
  return {
    async load(keys) {
      const found = new Map<RecordKey, AnyRecord>();
      for (const some of chunks(keys)) {
        const rows = await selectRecords(db, businessId).where('key', 'in', some).execute();
        for (const row of rows) found.set(row.key as RecordKey, recordFrom(row));
      }
      return found;
    },
    async loadChildren({kind, parent, after}) {
      const rows = await selectRecords(db, businessId)
        .where('parent', '=', keyOf(kind, parent))
        .where('at', '>', after)
        .execute();
      return rows.map(recordFrom);
    },
  };
}

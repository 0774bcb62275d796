import {
  filedOn,
  keyOf,
  parentOf,
  placementOf,
  splitKey,
  type AnyRecord,
  type Kind,
  type Records,
  type Workspace,
} from '@pos/core';
import {insertRows} from '../db/insertRows';
import type {Db, Tables} from '../db/tables';

/** A record before and after a transaction. `before` is known when the effect read it first. */
export type RecordChange = {
  [K in Kind]: {kind: K; id: string; before: Records[K] | null; after: Records[K] | null};
}[Kind];

export type Projection = (db: Db, businessId: string, changes: RecordChange[]) => Promise<void>;

export const EVERY_DEVICE = '*';
export const filedAudience = (outletId: string) => `${outletId}/filed`;

export function changesIn(workspace: Workspace): RecordChange[] {
  return [...workspace.changes].flatMap(([key, after]) => {
    const [kind, id] = splitKey(key);
    const before = workspace.original(key) ?? null;
    return before || after ? [{kind, id, before, after} as RecordChange] : [];
  });
}

function audienceOf(kind: Kind, record: AnyRecord, day: string | null): string | null {
  const {reach} = placementOf(kind);
  if (reach === 'business') return EVERY_DEVICE;
  if (reach === 'server' || !record.outletId) return null;
  return day === null ? record.outletId : filedAudience(record.outletId);
}

export function rowOf(
  businessId: string,
  {kind, id, before, after}: RecordChange,
  seq: number,
): Tables['records'] {
  const record: AnyRecord = after ?? before ?? {id};
  const {backOffice} = record;
  const day = filedOn(kind, record);
  const parent = after && parentOf(kind, after);
  return {
    business_id: businessId,
    key: keyOf(kind, id),
    kind,
    outlet_id: record.outletId ?? null,
    audience: audienceOf(kind, record, day),
    seq,
    day,
    parent: parent && keyOf(kind, parent),
    at: record.at ?? 0,
    body: after && JSON.stringify(backOffice ? {...after, backOffice: undefined} : after),
    back_office: after && backOffice ? JSON.stringify(backOffice) : null,
  };
}

export async function writeRows(db: Db, rows: Tables['records'][]): Promise<void> {
  await insertRows(db, rows, some =>
    db
      .insertInto('records')
      .values(some)
      .onConflict(conflict =>
        conflict.columns(['business_id', 'key']).doUpdateSet(({ref}) => ({
          outlet_id: ref('excluded.outlet_id'),
          audience: ref('excluded.audience'),
          seq: ref('excluded.seq'),
          day: ref('excluded.day'),
          parent: ref('excluded.parent'),
          at: ref('excluded.at'),
          body: ref('excluded.body'),
          back_office: ref('excluded.back_office'),
        })),
      ),
  );
}

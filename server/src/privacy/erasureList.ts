import {open, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Erasure, RecordKey} from '@pos/core';
import {chunks} from '../db/chunks';
import type {Db, Tables} from '../db/tables';
import type {Services} from '../services';

/** Enough to repeat one decision on an older backup, with nothing that says who anyone was. */
export type ListEntry = {at: number} & (
  | {type: 'deletion'; id: string; businessId: string; requestedAt: number | null}
  | {type: 'business'; id: string; accountIds: string[]}
  | {type: 'account'; id: string; businessId: string | null; formerName: string}
  | {type: 'customer'; id: string; businessId: string; erasure: Erasure; keys: RecordKey[]}
);
export type EntryOf<Type extends ListEntry['type']> = Extract<ListEntry, {type: Type}>;

const FIRST_STEP: Record<ListEntry['type'], Tables['erasure_list']['next_step']> = {
  deletion: null,
  business: 'sweep',
  account: 'compact',
  customer: 'compact',
};

/** Devices choose the ids of customers' requests, so those count only within their business. */
export const listKey = (entry: ListEntry) =>
  entry.type === 'customer'
    ? `customer/${entry.businessId}/${entry.id}`
    : `${entry.type}/${entry.id}`;

/** Call it in the transaction that carries the entry out, and `saveList` once that has committed. */
export async function addToList(db: Db, entry: ListEntry): Promise<void> {
  await db
    .insertInto('erasure_list')
    .values({
      id: listKey(entry),
      at: entry.at,
      entry: JSON.stringify(entry),
      next_step: FIRST_STEP[entry.type],
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function findListed<Type extends 'business' | 'account'>(
  db: Db,
  type: Type,
  ids: string[],
): Promise<EntryOf<Type>[]> {
  if (ids.length === 0) return [];
  const keys = ids.map(id => `${type}/${id}`);
  const rows = await db
    .selectFrom('erasure_list')
    .select('entry')
    .where('id', 'in', keys)
    .execute();
  return rows.map(row => JSON.parse(row.entry) as EntryOf<Type>);
}

export async function listedKeys(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom('erasure_list').select('id').execute();
  return new Set(rows.map(row => row.id));
}

const listFile = ({settings}: Services) => join(settings.DATA_DIR, 'erased.jsonl');

/** The copy beside the database, oldest first. No restore touches it. */
export async function readList(services: Services): Promise<ListEntry[]> {
  const text = await readFile(listFile(services), {encoding: 'utf8', flag: 'a+'});
  return text
    .split('\n')
    .flatMap(line => {
      try {
        return [JSON.parse(line) as ListEntry];
      } catch {
        // Blank, or cut short by a crash. `saveList` writes such an entry again.
        return [];
      }
    })
    .sort((a, b) => a.at - b.at);
}

/** Adds to the file whatever the database lists and the file lacks. */
export async function saveList(services: Services): Promise<void> {
  const saved = new Set((await readList(services)).map(listKey));
  const unsaved = [...(await listedKeys(services.db))].filter(key => !saved.has(key));
  for (const some of chunks(unsaved)) {
    const rows = await services.db
      .selectFrom('erasure_list')
      .select('entry')
      .where('id', 'in', some)
      .execute();
    const file = await open(listFile(services), 'a');
    try {
      await file.appendFile(`\n${rows.map(row => row.entry).join('\n')}`);
      await file.sync();
    } finally {
      await file.close();
    }
  }
}

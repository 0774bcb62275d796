import {open, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Erasure, RecordKey} from '@pos/core';
import {inScratchFolder, moveIntoPlace} from '../backup/files';
import {chunks} from '../db/chunks';
import type {Db, Tables} from '../db/tables';
import type {Services} from '../services';

/** Enough to repeat one decision on an older backup: ids, dates and a customer's phone mark. */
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

/** A purge covers the business's erased customers, so their phone marks need not outlive it. */
export const dropCustomersOf = (db: Db, businessId: string) =>
  db.deleteFrom('erasure_list').where('id', 'like', `customer/${businessId}/%`).execute();

export const isCoveredByPurge = (entry: ListEntry, listed: Set<string>) =>
  entry.type === 'customer' && listed.has(`business/${entry.businessId}`);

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

/** An entry that is added meanwhile is lost from the file, until the next `saveList`. */
const replaceList = (services: Services, entries: ListEntry[]) =>
  inScratchFolder(services.settings.DATA_DIR, async folder => {
    const file = join(folder, 'list');
    await writeFile(file, entries.map(entry => JSON.stringify(entry)).join('\n'));
    await moveIntoPlace(file, listFile(services));
  });

/** Adds to the file whatever the database lists and the file lacks, and drops what a purge covers. */
export async function saveList(services: Services): Promise<void> {
  const entries = await readList(services);
  const listed = await listedKeys(services.db);
  const saved = new Set(entries.map(listKey));
  const unsaved = [...listed].filter(key => !saved.has(key));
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
  // Only now, so that the file never lacks both a customer and the purge that covers them.
  const isNeeded = (entry: ListEntry) => !isCoveredByPurge(entry, listed);
  if (!entries.every(isNeeded))
    await replaceList(services, (await readList(services)).filter(isNeeded));
}

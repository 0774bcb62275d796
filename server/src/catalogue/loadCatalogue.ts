import {setImmediate} from 'node:timers/promises';
import type {Catalogue, Paced, Records} from '@pos/core';
import type {Db} from '../db/tables';
import {listLiveRecords, recordFrom, selectRecords} from '../records/read';
import {EVERY_DEVICE} from '../records/recordTable';

const PAGE_SIZE = 1000;
const TURN_MS = 10;

/** Runs long work in short turns, so that tills are answered in between. */
export async function inTurns<T>(work: Paced<T>): Promise<T> {
  for (;;) {
    const until = performance.now() + TURN_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
    await setImmediate();
  }
}

/** Pages in the order of the pull, which misses no record that changes meanwhile. */
async function loadInto<K extends 'product' | 'stock'>(
  records: Map<string, Records[K]>,
  {db, businessId}: {db: Db; businessId: string},
  kind: K,
  audience: string,
) {
  for (let after = 0; ; await setImmediate()) {
    const rows = await selectRecords(db, businessId)
      .select('seq')
      .where('audience', '=', audience)
      .where('seq', '>', after)
      // By key, since a test on `kind` leads SQLite to an index that sorts everything for each page.
      .where('key', 'like', `${kind}/%`)
      .orderBy('seq')
      .limit(PAGE_SIZE)
      .execute();
    for (const row of rows) {
      const record = recordFrom<K>(row);
      records.set(record.id, record);
      after = row.seq;
    }
    if (rows.length < PAGE_SIZE) return;
  }
}

export async function loadCatalogue(db: Db, businessId: string): Promise<Catalogue> {
  const catalogue: Catalogue = {
    outlets: await listLiveRecords(db, businessId, 'outlet'),
    levels: await listLiveRecords(db, businessId, 'priceLevel'),
    categories: await listLiveRecords(db, businessId, 'category'),
    products: new Map(),
    stock: new Map(),
  };
  await loadInto(catalogue.products, {db, businessId}, 'product', EVERY_DEVICE);
  for (const {id} of catalogue.outlets)
    await loadInto(catalogue.stock, {db, businessId}, 'stock', id);
  return catalogue;
}

import {randomUUID} from 'node:crypto';
import {postMovement, ONE_UNIT, type Books, type Kind, type Product} from '@pos/core';
import {readRecord, recordFrom, selectRecords} from '../../server/src/records/read';
import {createOwner} from './accounts';
import {startTestServer, type TestServer} from './testServer';
import {TestTill, type TillOptions} from './testTill';

export type Cafe = Awaited<ReturnType<typeof openCafe>>;

/** A business with its owner signed in on one till, and a view of what the server holds. */
export async function openCafe(existing?: TestServer, options?: TillOptions) {
  const server = existing ?? (await startTestServer());
  const owner = await createOwner(server.url);
  const till = await TestTill.open(server.url, owner, options);
  const {db, bookkeeper} = server.services;
  const write = (effect: (books: Books) => void) =>
    bookkeeper.change(owner.businessId, ({workspace}) => workspace.run(effect));

  return {
    server,
    owner,
    till,
    /** Sets records up on the server directly. */
    write,
    anotherTill: (tillOptions?: TillOptions) => TestTill.open(server.url, owner, tillOptions),
    stored: <K extends Kind>(kind: K, id: string) => readRecord(db, owner.businessId, kind, id),
    allStored: async <K extends Kind>(kind: K) =>
      (
        await selectRecords(db, owner.businessId).where('kind', '=', kind).orderBy('seq').execute()
      ).map(recordFrom<K>),
    stockUp: (product: Product, units: number, unitCost: number | null = null) =>
      write(books => {
        const item = {
          outletId: owner.outletId,
          productId: product.id,
          variantId: product.variants[0]?.id ?? '',
        };
        const entry = {
          id: randomUUID(),
          refId: randomUUID(),
          reason: '',
          at: 1,
          day: '1970-01-01',
          by: owner.id,
        };
        postMovement(books, {
          ...item,
          ...entry,
          type: 'purchase',
          qtyMilli: units * ONE_UNIT,
          unitCost,
        });
      }),
  };
}

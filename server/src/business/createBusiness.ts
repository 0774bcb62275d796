import {randomUUID} from 'node:crypto';
import {foundBusiness, type Founding} from '@pos/core';
import {claimAccount} from '../accounts/membership';
import type {Services} from '../services';

export async function createBusiness(
  {bookkeeper, now}: Services,
  founding: Omit<Founding, 'ids' | 'at'>,
) {
  const ids = {
    business: randomUUID(),
    outlet: randomUUID(),
    terminal: randomUUID(),
    priceLevel: randomUUID(),
  };
  await bookkeeper.found(ids.business, async ({db, workspace}) => {
    await claimAccount(db, founding.owner.id, ids.business);
    await workspace.run(books => foundBusiness(books, {...founding, ids, at: now()}));
  });
  return ids;
}

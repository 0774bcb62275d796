import {randomUUID} from 'node:crypto';
import {foundBusiness, type Founding} from '@pos/core';
import {ApiError} from '../http/errors';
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
    const claimed = await db
      .updateTable('accounts')
      .set({business_id: ids.business})
      .where('id', '=', founding.owner.id)
      .where('business_id', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!claimed)
      throw new ApiError(409, 'already_in_business', 'This account already belongs to a business.');
    await workspace.run(books => foundBusiness(books, {...founding, ids, at: now()}));
  });
  return ids;
}

import type {Db} from '../db/tables';
import {ApiError} from '../http/errors';

/** Ties an account to the one business that it will ever have. */
export async function claimAccount(db: Db, accountId: string, businessId: string): Promise<void> {
  const claimed = await db
    .updateTable('accounts')
    .set({business_id: businessId})
    .where('id', '=', accountId)
    .where('business_id', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!claimed)
    throw new ApiError(409, 'already_in_business', 'This account already belongs to a business.');
}

export const findAccount = (db: Db, email: string) =>
  db
    .selectFrom('accounts')
    .select(['id', 'name', 'business_id as businessId'])
    .where('email', '=', email)
    .executeTakeFirst();

import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {Db, Tables} from '../db/tables';
import {ApiError} from '../http/errors';

export const hashPassword = (password: string) => hash(password);

interface NewAccount {
  email: string;
  name: string;
  password: string;
}

export async function createAccount(db: Db, {email, name, password}: NewAccount) {
  return insertAccount(db, {email, name, password_hash: await hashPassword(password)});
}

/** For use inside a transaction, which should not wait for a password to be hashed. */
export async function insertAccount(
  db: Db,
  account: Omit<Tables['accounts'], 'id' | 'business_id'>,
) {
  const created = await db
    .insertInto('accounts')
    .values({...account, id: randomUUID(), business_id: null})
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created)
    throw new ApiError(409, 'email_taken', 'This e-mail address already has an account.');
  return created.id;
}

/** Returns the account's id. An unknown address costs as much time as a wrong password. */
export async function checkPassword(db: Db, who: {email: string} | {id: string}, password: string) {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'password_hash'])
    .where(query => query.and(who))
    .executeTakeFirst();
  if (!account) await hashPassword(password);
  else if (await verify(account.password_hash, password)) return account.id;
  // A 401 tells a device that is signed in to sign out, which a mistyped confirmation must not.
  throw 'email' in who
    ? new ApiError(401, 'wrong_credentials', 'The e-mail address or password is wrong.')
    : new ApiError(403, 'wrong_password', 'The password is wrong.');
}

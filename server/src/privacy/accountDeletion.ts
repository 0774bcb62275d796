import {randomUUID} from 'node:crypto';
import {
  accessChanged,
  accountCredentials,
  formerEmployeeName,
  languageChoice,
  mustGet,
  passwordConfirmation,
  type Language,
} from '@pos/core';
import {accountCaller} from '../accounts/guard';
import {checkPassword, hashPassword} from '../accounts/passwords';
import type {Db} from '../db/tables';
import type {Api} from '../http/api';
import {limitAttempts, PER_ADDRESS} from '../http/attempts';
import {ApiError} from '../http/errors';
import type {Transaction} from '../records/bookkeeper';
import {listLiveRecords} from '../records/read';
import type {Services} from '../services';
import {truncateWal} from './compaction';
import {addToList, saveList, type EntryOf} from './erasureList';

const findAccount = (db: Db, id: string) =>
  db
    .selectFrom('accounts')
    .select(['email', 'business_id'])
    .where('id', '=', id)
    .executeTakeFirst();

const dropInvites = (db: Db, id: string) =>
  db
    .deleteFrom('invites')
    .where('email', 'in', db.selectFrom('accounts').select('email').where('id', '=', id))
    .execute();

async function removeAccount(db: Db, entry: EntryOf<'account'>): Promise<void> {
  await dropInvites(db, entry.id);
  const removed = await db
    .deleteFrom('accounts')
    .where('id', '=', entry.id)
    .where('business_id', 'is', null)
    .returning('id')
    .execute();
  if (removed.length === 0 && (await findAccount(db, entry.id))) {
    throw new ApiError(409, 'already_in_business', 'The account has just joined a business.');
  }
  await addToList(db, entry);
}

/** A blank account and its ended sign-ins stay, to vouch for sales that a till has yet to send. */
async function blankEmployee(
  {db, workspace}: Transaction,
  entry: EntryOf<'account'>,
  password_hash: string,
): Promise<void> {
  const {id} = entry;
  await workspace.run(books => {
    const staff = mustGet(books, 'staff', id);
    if (staff.role === 'owner') {
      throw new ApiError(409, 'owner_account', 'An owner’s account is deleted with the business.');
    }
    books.put('staff', {...staff, name: entry.formerName, active: false, erased: true});
    books.announce(accessChanged(id));
  });
  await dropInvites(db, id);
  await db.deleteFrom('password_resets').where('account_id', '=', id).execute();
  await db.updateTable('sessions').set({expires_at: 0}).where('account_id', '=', id).execute();
  await db
    .updateTable('accounts')
    .set({name: '', email: id, password_hash})
    .where('id', '=', id)
    .execute();
  await addToList(db, entry);
}

/** `describe` runs under the business's lock, so that no two people get the same number. */
export async function eraseAccount(
  {db, bookkeeper}: Services,
  id: string,
  describe: (db: Db, businessId: string | null) => Promise<EntryOf<'account'>>,
): Promise<void> {
  const businessId = (await findAccount(db, id))?.business_id;
  if (!businessId) {
    return db.transaction().execute(async own => removeAccount(own, await describe(own, null)));
  }
  const unknownPassword = await hashPassword(randomUUID());
  await bookkeeper.change(businessId, async transaction =>
    blankEmployee(transaction, await describe(transaction.db, businessId), unknownPassword),
  );
}

export function accountDeletionRoutes(api: Api, services: Services): void {
  async function deleteAccount(id: string, language: Language) {
    await eraseAccount(services, id, async (db, businessId) => {
      const staff = businessId ? await listLiveRecords(db, businessId, 'staff') : [];
      const number = staff.filter(person => person.erased && person.id !== id).length + 1;
      const formerName = formerEmployeeName(number, language);
      return {type: 'account', id, at: services.now(), businessId, formerName};
    });
    await saveList(services);
    await truncateWal(services);
    return {};
  }

  api.post(
    '/account/deletion',
    {
      config: {access: 'account'},
      preHandler: limitAttempts(api, request => accountCaller(request).accountId),
      schema: {
        description: 'Deletes the caller’s own account at once. An owner is answered 409.',
        body: passwordConfirmation.extend(languageChoice.shape),
      },
    },
    async request => {
      const {password, language} = request.body;
      const who = {id: accountCaller(request).accountId};
      return deleteAccount(await checkPassword(services.db, who, password), language);
    },
  );

  api.post(
    '/privacy/account-deletion',
    {
      config: {access: 'public', rateLimit: PER_ADDRESS},
      preHandler: limitAttempts(api, ({body}) => (body as {email: string}).email),
      schema: {
        description: 'The same without signing in, which a deactivated employee cannot do.',
        body: accountCredentials.extend(languageChoice.shape),
      },
    },
    async ({body: {email, password, language}}) =>
      deleteAccount(await checkPassword(services.db, {email}, password), language),
  );
}

import {randomUUID} from 'node:crypto';
import {mustGet, passwordConfirmation, purgeTime} from '@pos/core';
import * as z from 'zod';
import {accountCaller, staffCaller} from '../accounts/guard';
import {checkPassword} from '../accounts/passwords';
import type {Api} from '../http/api';
import {limitAttempts} from '../http/attempts';
import {ApiError} from '../http/errors';
import type {Transaction} from '../records/bookkeeper';
import type {Services} from '../services';
import {addToList, saveList, type EntryOf} from './erasureList';

/** It is listed, so that an older backup neither forgets a request nor revives a cancelled one. */
export async function markDeletion({db, workspace}: Transaction, entry: EntryOf<'deletion'>) {
  await workspace.run(books => {
    const business = mustGet(books, 'business', entry.businessId);
    books.put('business', {...business, deletionRequestedAt: entry.requestedAt});
  });
  await addToList(db, entry);
}

const response = {
  200: z.object({deletionRequestedAt: z.int().nullable(), purgeAt: z.int().nullable()}),
};

export function businessDeletionRoutes(api: Api, services: Services): void {
  async function decide(businessId: string, wanted: boolean) {
    const deletionRequestedAt = await services.bookkeeper.change(businessId, async transaction => {
      const at = services.now();
      const {deletionRequestedAt: before} = await transaction.workspace.run(books =>
        mustGet(books, 'business', businessId),
      );
      if (before !== null && purgeTime(before) <= at) {
        throw new ApiError(410, 'business_deleted', 'The 30 days are over.');
      }
      if (wanted === (before !== null)) return before;
      const requestedAt = wanted ? at : null;
      const id = randomUUID();
      await markDeletion(transaction, {type: 'deletion', id, at, businessId, requestedAt});
      return requestedAt;
    });
    await saveList(services);
    return {deletionRequestedAt, purgeAt: deletionRequestedAt && purgeTime(deletionRequestedAt)};
  }

  const config = {access: ['manage']} as const;
  api.post(
    '/business/deletion',
    {
      config,
      preHandler: limitAttempts(api, request => accountCaller(request).accountId),
      schema: {
        description: 'Purges the business in 30 days. Asking again does not move the date.',
        body: passwordConfirmation,
        response,
      },
    },
    async request => {
      const {accountId, businessId} = staffCaller(request);
      await checkPassword(services.db, {id: accountId}, request.body.password);
      return decide(businessId, true);
    },
  );

  api.delete(
    '/business/deletion',
    {config, schema: {description: 'Cancels the deletion, within its 30 days.', response}},
    request => decide(staffCaller(request).businessId, false),
  );
}

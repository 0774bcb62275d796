import {randomUUID} from 'node:crypto';
import {erasureRequestFields, field, referenceOf, type ErasedIds} from '@pos/core';
import * as z from 'zod';
import type {Api} from '../http/api';
import {PER_ADDRESS} from '../http/attempts';
import {ApiError, notFound} from '../http/errors';
import {listLiveRecords, readRecord} from '../records/read';
import type {Services} from '../services';
import {businessOfOutlet} from '../shop/directory';
import {findListed} from './erasureList';

const MOST_WAITING_REQUESTS = 1000;

const config = {access: 'public', rateLimit: PER_ADDRESS} as const;
const params = z.object({outletId: field.id});
const ids = z.array(field.id).max(500).default([]);

export function publicRoutes(api: Api, {db, bookkeeper, now}: Services): void {
  async function placeOf(outletId: string) {
    const businessId = (await businessOfOutlet(db, outletId)) ?? '';
    const business = await readRecord(db, businessId, 'business', businessId);
    const outlet = await readRecord(db, businessId, 'outlet', outletId);
    if (!business || !outlet) throw notFound('outlet');
    return {business, outlet};
  }

  api.get('/privacy/outlets/:outletId', {config, schema: {params}}, async request => {
    const {business, outlet} = await placeOf(request.params.outletId);
    return {businessName: business.name, outletName: outlet.name};
  });

  api.post(
    '/privacy/outlets/:outletId/requests',
    {
      config: {...config, rateLimit: {max: 20, timeWindow: '10 minutes'}},
      schema: {
        description:
          'Asks staff to erase a customer. The number is not looked up, so the answer says nothing about it.',
        params,
        body: erasureRequestFields,
      },
    },
    async ({params: {outletId}, body}) => {
      const {business} = await placeOf(outletId);
      const id = randomUUID();
      await bookkeeper.change(business.id, async ({db: own, workspace}) => {
        const waiting = await listLiveRecords(own, business.id, 'erasureRequest');
        if (waiting.length >= MOST_WAITING_REQUESTS) {
          throw new ApiError(429, 'too_many_requests', 'Too many are waiting. Ask at the till.');
        }
        await workspace.run(books =>
          books.put('erasureRequest', {
            ...body,
            address: '',
            id,
            outletId,
            source: 'web',
            at: now(),
          }),
        );
      });
      return {reference: referenceOf(id)};
    },
  );

  api.post(
    '/privacy/erased',
    {
      config,
      schema: {
        description:
          'Says which of these ids were deleted. A device wipes itself on no other word.',
        body: z.object({businessIds: ids, personIds: ids}),
      },
    },
    async ({body}): Promise<ErasedIds> => {
      const businesses = await findListed(db, 'business', body.businessIds);
      const accounts = await findListed(db, 'account', body.personIds);
      return {
        businessIds: businesses.map(entry => entry.id),
        people: accounts.map(({id, formerName}) => ({id, formerName})),
      };
    },
  );
}

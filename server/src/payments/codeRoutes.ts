import {randomBytes} from 'node:crypto';
import {
  businessDay,
  checkQrisAsk,
  field,
  mustGet,
  openQris,
  QRIS_LIFE_MS,
  qrisAskSchema,
  Refusal,
  Workspace,
  type DynamicQris,
} from '@pos/core';
import * as z from 'zod';
import {requireOutlet} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {notFound} from '../http/errors';
import {readRecord, recordSource} from '../records/read';
import type {Services} from '../services';
import {gatewayOf} from './gateway';
import {requireOrder} from './orderRoutes';
import {explainFailure} from './providerErrors';
import {STAND_IN} from './standIn';
import {POLL_MS} from './watchCodes';

export function codeRoutes(api: Api, services: Services) {
  const {db, bookkeeper, now} = services;
  const config = {access: ['sell']} as const;

  api.post(
    '/payments/qris',
    {
      config,
      schema: {
        description:
          'Makes a dynamic QRIS code for a bill of a saved order. Its outcome comes as `payment:status`.',
        body: qrisAskSchema,
      },
    },
    async (request): Promise<DynamicQris> => {
      const caller = staffCaller(request);
      const {businessId, deviceId, accountId: by} = caller;
      const {outletId} = await requireOrder(services, caller, request.body.orderId);
      const ask = {...request.body, outletId, deviceId, by};
      const reading = new Workspace(recordSource(db, businessId));
      const existing = await reading.run(books => checkQrisAsk(books, ask));
      if (existing) return existing;

      const provider = await gatewayOf(services).providerOf(businessId);
      if (!provider) throw new Refusal('qris_not_set_up');
      if (ask.amount > provider.maxAmount) throw new Refusal('qris_over_cap');

      // The provider is asked outside the transaction. A code that is not stored is never shown.
      const at = now();
      const reference = randomBytes(12).toString('hex').toUpperCase();
      const terms = {reference, amount: ask.amount, expiresAt: at + QRIS_LIFE_MS};
      const {payload, providerRef} = await provider.create(terms).catch(explainFailure(request));

      return bookkeeper.change(businessId, async ({db: transaction, workspace}) => {
        const code = await workspace.run(books => {
          const madeMeanwhile = checkQrisAsk(books, ask);
          if (madeMeanwhile) return madeMeanwhile;
          const day = businessDay(at, mustGet(books, 'outlet', outletId));
          const standIn = provider.acquirerId === STAND_IN;
          const made: DynamicQris = {
            ...ask,
            ...terms,
            payload,
            standIn,
            status: 'pending',
            at,
            day,
          };
          openQris(books, made);
          return made;
        });
        if (code.reference !== reference) return code;
        await transaction
          .insertInto('qris_watches')
          .values({
            business_id: businessId,
            code_id: code.id,
            acquirer_id: provider.acquirerId,
            reference,
            provider_ref: providerRef,
            amount: code.amount,
            next_check_at: at + POLL_MS,
            ended_at: null,
          })
          .execute();
        return code;
      });
    },
  );

  api.get(
    '/payments/qris/:id',
    {config, schema: {params: z.object({id: field.id})}},
    async (request): Promise<DynamicQris> => {
      const caller = staffCaller(request);
      const code = await readRecord(db, caller.businessId, 'dynamicQris', request.params.id);
      if (!code) throw notFound('code');
      await requireOutlet(services, caller, code.outletId, ['sell']);
      return code;
    },
  );
}

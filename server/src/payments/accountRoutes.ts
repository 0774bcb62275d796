import {QRIS_ACCOUNT_ID, qrisCredentialsSchema, Refusal} from '@pos/core';
import type {AcquirerChoice, QrisAccount} from '@pos/core';
import type {FastifyRequest} from 'fastify';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import type {Transaction} from '../records/bookkeeper';
import {listLiveRecords} from '../records/read';
import type {Services} from '../services';
import {needsSecret, notifyPathOf} from './acquirers';
import {gatewayOf} from './gateway';
import {explainFailure} from './providerErrors';

/** A live code can be confirmed only by the acquirer that made it. */
async function dropAccount({db, businessId, workspace}: Transaction, nextAcquirerId?: string) {
  const account = await workspace.run(books => books.get('qrisAccount', QRIS_ACCOUNT_ID));
  const leaving = account && account.acquirerId !== nextAcquirerId;
  if (leaving && (await listLiveRecords(db, businessId, 'dynamicQris')).length > 0)
    throw new Refusal('qris_code_live');
  await db.deleteFrom('qris_accounts').where('business_id', '=', businessId).execute();
  await workspace.run(books => books.remove('qrisAccount', QRIS_ACCOUNT_ID));
}

export function accountRoutes(api: Api, services: Services) {
  const gateway = gatewayOf(services);
  const config = {access: ['manage']} as const;
  const publicUrl = ({protocol, host}: FastifyRequest) =>
    services.settings.PUBLIC_URL?.replace(/\/$/, '') ?? `${protocol}://${host}`;

  api.get(
    '/payments/acquirers',
    {config},
    async (request): Promise<{acquirers: AcquirerChoice[]}> => ({
      acquirers: gateway.acquirers.map(acquirer => ({
        id: acquirer.id,
        name: acquirer.name,
        needsSecret: needsSecret(acquirer),
        notifyUrl: acquirer.notify ? publicUrl(request) + notifyPathOf(acquirer) : null,
      })),
    }),
  );

  api.put(
    '/payments/account',
    {
      config,
      schema: {
        description:
          "Checks the business's credentials with its acquirer and stores them encrypted. No route returns them.",
        body: qrisCredentialsSchema,
      },
    },
    async (request): Promise<QrisAccount> => {
      const {businessId} = staffCaller(request);
      const {acquirer, sealed} = await gateway
        .verify(businessId, request.body)
        .catch(explainFailure(request));
      const account = {id: QRIS_ACCOUNT_ID, acquirerId: acquirer.id, acquirerName: acquirer.name};
      await services.bookkeeper.change(businessId, async transaction => {
        await dropAccount(transaction, acquirer.id);
        await transaction.db
          .insertInto('qris_accounts')
          .values({business_id: businessId, sealed})
          .execute();
        await transaction.workspace.run(books => books.put('qrisAccount', account));
      });
      return account;
    },
  );

  api.delete('/payments/account', {config}, async request => {
    await services.bookkeeper.change(staffCaller(request).businessId, dropAccount);
    return {};
  });
}

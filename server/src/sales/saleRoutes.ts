import {field, OPERATIONS, saleEntryOf, type SaleFile} from '@pos/core';
import * as z from 'zod';
import {requireOutlet} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {readRecord, recordFrom, selectRecords} from '../records/read';
import type {Services} from '../services';
import {readAll, readOwn, withoutCosts} from './lookUp';

const READERS = {access: ['sell', 'refund', 'reports']} as const;
const params = z.object({id: field.id});

export function saleRoutes(api: Api, services: Services): void {
  const {db, bookkeeper} = services;

  async function memberName(businessId: string, id: string | null): Promise<string> {
    const member = id === null ? undefined : await readRecord(db, businessId, 'member', id);
    return member?.aliasOf ? memberName(businessId, member.aliasOf) : (member?.name ?? '');
  }

  api.get(
    '/sales',
    {
      config: READERS,
      schema: {
        description: "Lists one outlet's sales and refunds of one business day.",
        querystring: z.object({outletId: field.id, day: field.day}),
      },
    },
    async request => {
      const caller = staffCaller(request);
      const {outletId, day} = request.query;
      await requireOutlet(services, caller, outletId);
      const rows = await selectRecords(db, caller.businessId)
        .where('kind', 'in', ['sale', 'refund'])
        .where('day', '=', day)
        .where('outlet_id', '=', outletId)
        .orderBy('at', 'desc')
        .execute();
      return {entries: rows.map(row => saleEntryOf(recordFrom<'sale' | 'refund'>(row)))};
    },
  );

  api.get(
    '/sales/:id',
    {config: READERS, schema: {description: 'A sale with its refunds, without costs.', params}},
    async (request): Promise<SaleFile> => {
      const caller = staffCaller(request);
      const {businessId} = caller;
      const sale = await readOwn(db, caller, 'sale', request.params.id);
      return {
        sale: withoutCosts(sale),
        refunds: (await readAll(db, businessId, 'refund', sale.refundIds)).map(withoutCosts),
        contact: (await readRecord(db, businessId, 'contact', sale.orderId)) ?? null,
        memberName: await memberName(businessId, sale.terms.memberId),
      };
    },
  );

  api.post(
    '/sales/:id/refunds',
    {
      config: {access: ['refund']},
      schema: {
        description:
          'Refunds a sale that is older than a till keeps. Repeating the id changes nothing.',
        params,
        body: OPERATIONS['sale.refund'].schema
          .omit({saleId: true, receiptNo: true})
          .extend({id: field.id}),
        response: {200: z.object({id: field.id})},
      },
    },
    async request => {
      const caller = staffCaller(request);
      const {id, ...refund} = request.body;
      const sale = await readOwn(db, caller, 'sale', request.params.id);
      const receiptNo = `${sale.receiptNo}-R${id.slice(-6).toUpperCase()}`;
      const data = {...refund, saleId: sale.id, receiptNo};
      await bookkeeper.make(caller, sale.outletId, {id, kind: 'sale.refund', data});
      return {id};
    },
  );
}

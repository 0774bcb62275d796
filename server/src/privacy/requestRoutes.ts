import {field, languageChoice, referenceOf, worksAt, type ErasureRequest} from '@pos/core';
import * as z from 'zod';
import {requireOutlet, type StaffCaller} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {notFound} from '../http/errors';
import {listLiveRecords, readRecord} from '../records/read';
import type {Services} from '../services';
import {copyOf, summaryOf} from './customerCopy';
import {closeRequest, eraseCustomer} from './customerErasure';
import {findCustomer} from './findCustomer';

const config = {access: ['crm']} as const;
const params = z.object({id: field.id});

/** The staff's queue of customers' requests. */
export function requestRoutes(api: Api, services: Services): void {
  const {db} = services;

  async function requestFor(caller: StaffCaller, id: string) {
    const found = await readRecord(db, caller.businessId, 'erasureRequest', id);
    if (!found) throw notFound('request');
    await requireOutlet(services, caller, found.outletId);
    return found;
  }

  const customerBehind = async (caller: StaffCaller, id: string) =>
    findCustomer(db, caller.businessId, await requestFor(caller, id));

  api.get('/privacy/requests', {config}, async (request): Promise<{requests: ErasureRequest[]}> => {
    const {businessId, staff} = staffCaller(request);
    const all = await listLiveRecords(db, businessId, 'erasureRequest');
    return {
      requests: all.filter(({outletId}) => worksAt(staff, outletId)).sort((a, b) => a.at - b.at),
    };
  });

  api.get('/privacy/requests/:id', {config, schema: {params}}, async request =>
    summaryOf(await customerBehind(staffCaller(request), request.params.id)),
  );

  api.get(
    '/privacy/requests/:id/copy',
    {config, schema: {params, querystring: languageChoice}},
    async request => {
      const caller = staffCaller(request);
      const customer = await customerBehind(caller, request.params.id);
      const outlets = await listLiveRecords(db, caller.businessId, 'outlet');
      return {rows: copyOf(customer, outlets, request.query.language)};
    },
  );

  api.post(
    '/privacy/requests/:id/erasure',
    {config, schema: {description: 'Erases the customer. Repeating it changes nothing.', params}},
    async request => {
      const caller = staffCaller(request);
      const {id} = request.params;
      if (!(await readRecord(db, caller.businessId, 'erasure', id))) {
        await eraseCustomer(services, caller.businessId, await requestFor(caller, id));
      }
      return {reference: referenceOf(id)};
    },
  );

  api.delete(
    '/privacy/requests/:id',
    {config, schema: {description: 'Dismisses a request and erases nobody.', params}},
    async request => {
      const caller = staffCaller(request);
      const {id} = await requestFor(caller, request.params.id);
      await services.bookkeeper.change(caller.businessId, ({workspace}) =>
        workspace.run(books => closeRequest(books, id, services.now())),
      );
      return {};
    },
  );
}

import {field, inviteSchema, Refusal, type IssuedCode, type StaffDirectory} from '@pos/core';
import * as z from 'zod';
import {staffCaller} from '../accounts/guard';
import {createInvite, listInvites} from '../accounts/invites';
import {issueReset} from '../accounts/resets';
import type {Api} from '../http/api';
import {notFound} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';

const config = {access: ['manage']} as const;
const params = z.object({id: field.id});

export function staffRoutes(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/staff',
    {config, schema: {description: 'E-mail addresses by staff id, and the open invites.'}},
    async (request): Promise<StaffDirectory> => {
      const {businessId} = staffCaller(request);
      const accounts = await db
        .selectFrom('accounts')
        .select(['id', 'email'])
        .where('business_id', '=', businessId)
        .execute();
      return {
        emails: Object.fromEntries(accounts.map(({id, email}) => [id, email])),
        invites: await listInvites(services, businessId),
      };
    },
  );

  api.post(
    '/invites',
    {config, schema: {description: 'Issues a one-use code for an address.', body: inviteSchema}},
    request => createInvite(services, staffCaller(request).businessId, request.body),
  );

  api.delete('/invites/:id', {config, schema: {params}}, async request => {
    await db
      .deleteFrom('invites')
      .where('business_id', '=', staffCaller(request).businessId)
      .where('id', '=', request.params.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('invite'));
    return {};
  });

  api.post(
    '/staff/:id/password-reset',
    {config, schema: {description: "Issues a one-use code for an employee's password.", params}},
    async (request): Promise<IssuedCode> => {
      const staff = await readRecord(
        db,
        staffCaller(request).businessId,
        'staff',
        request.params.id,
      );
      if (!staff?.active) throw notFound('employee');
      // Otherwise an owner's unattended till would give away the whole account.
      if (staff.role === 'owner') throw new Refusal('owner_is_fixed');
      return issueReset(services, staff.id);
    },
  );
}

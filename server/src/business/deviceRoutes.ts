import {field, placeDeviceSchema, Refusal, type DeviceStatus} from '@pos/core';
import * as z from 'zod';
import {requireOutlet} from '../accounts/caller';
import {listDevices, noteContact} from '../accounts/devices';
import {staffCaller} from '../accounts/guard';
import {endSessions} from '../accounts/sessions';
import type {Api} from '../http/api';
import {notFound} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';

export function deviceRoutes(api: Api, services: Services): void {
  const {db, now} = services;

  api.get(
    '/devices',
    {config: {access: ['manage']}},
    async (request): Promise<{devices: DeviceStatus[]}> => ({
      devices: await listDevices(services, staffCaller(request).businessId),
    }),
  );

  api.put(
    '/devices/current',
    {
      config: {access: 'staff'},
      schema: {description: "Says which terminal the caller's device is.", body: placeDeviceSchema},
    },
    async request => {
      const caller = staffCaller(request);
      const terminal = await readRecord(db, caller.businessId, 'terminal', request.body.terminalId);
      if (!terminal) throw notFound('terminal');
      const outlet = await requireOutlet(services, caller, terminal.outletId);
      if (!outlet.active || !terminal.active) throw new Refusal('till_closed');
      await noteContact(services, caller, {...request.body, outletId: outlet.id});
      return {};
    },
  );

  api.post(
    '/devices/:id/revoke',
    {
      config: {access: ['manage']},
      schema: {
        description: "Ends the sign-ins of all of the business's people on a device.",
        params: z.object({id: field.id}),
      },
    },
    async request => {
      const {businessId} = staffCaller(request);
      const {id} = request.params;
      const staff = db.selectFrom('accounts').select('id').where('business_id', '=', businessId);
      await endSessions(services, where =>
        where('device_id', '=', id).and('account_id', 'in', staff),
      );
      await db
        .updateTable('devices')
        .set({revoked_at: now()})
        .where('business_id', '=', businessId)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('device'));
      return {};
    },
  );
}

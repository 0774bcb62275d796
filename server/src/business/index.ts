import {newBusinessSchema, sortedByName, tokensSchema, worksAt, type OutletChoice} from '@pos/core';
import {accountCaller, staffCaller} from '../accounts/guard';
import {startSession} from '../accounts/sessions';
import type {Area} from '../area';
import {ApiError} from '../http/errors';
import {listLiveRecords, readRecord} from '../records/read';
import {createBusiness} from './createBusiness';
import {deviceRoutes} from './deviceRoutes';
import {outletsOf} from './outlets';
import {staffRoutes} from './staffRoutes';

export const businessArea: Area = {
  routes(api, services) {
    api.post(
      '/business',
      {
        config: {access: 'account'},
        schema: {body: newBusinessSchema, response: {200: tokensSchema}},
      },
      async request => {
        if (services.settings.SIGNUP === 'closed') {
          throw new ApiError(403, 'signup_closed', 'This server is closed to new businesses.');
        }
        const {accountId, name, deviceId} = accountCaller(request);
        await createBusiness(services, {
          ...request.body,
          owner: {id: accountId, name},
          demo: false,
        });
        return startSession(api, services, accountId, deviceId);
      },
    );

    api.get(
      '/outlets',
      {config: {access: 'staff'}},
      async (request): Promise<{outlets: OutletChoice[]}> => {
        const caller = staffCaller(request);
        const terminals = sortedByName(
          await listLiveRecords(services.db, caller.businessId, 'terminal'),
        );
        const outlets = (await outletsOf(services, caller)).map(outlet => ({
          ...outlet,
          terminals: terminals.filter(
            terminal => terminal.active && terminal.outletId === outlet.id,
          ),
        }));
        return {outlets};
      },
    );

    staffRoutes(api, services);
    deviceRoutes(api, services);
  },
  topics: {
    outlet: async ({id, caller}, {db}) =>
      caller !== null &&
      worksAt(caller.staff, id) &&
      (await readRecord(db, caller.businessId, 'outlet', id)) !== undefined,
  },
};

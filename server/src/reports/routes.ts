import {
  isReportType,
  REPORT_TYPES,
  reportQuerySchema,
  silentTills,
  worksAt,
  type Overview,
  type ReportReply,
} from '@pos/core';
import * as z from 'zod';
import type {StaffCaller} from '../accounts/caller';
import {listDevices} from '../accounts/devices';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {ApiError, notAllowed, notFound} from '../http/errors';
import {listLiveRecords} from '../records/read';
import type {Services} from '../services';
import {openReader} from './reader';

/** The outlets that were asked for, or all that the caller may see. */
async function outletIdsFor({db}: Services, caller: StaffCaller, asked?: string) {
  const every = (await listLiveRecords(db, caller.businessId, 'outlet')).map(({id}) => id);
  if (!asked) return every.filter(id => worksAt(caller.staff, id));
  const ids = [...new Set(asked.split(','))];
  if (ids.some(id => !every.includes(id))) throw notFound('outlet');
  if (ids.some(id => !worksAt(caller.staff, id))) throw notAllowed();
  return ids;
}

async function hasSold({db}: Services, businessId: string): Promise<boolean> {
  const row = await db
    .selectFrom('rollups')
    .select('cube')
    .where('business_id', '=', businessId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export function reportRoutes(api: Api, services: Services): void {
  const reader = openReader(services);
  api.addHook('onClose', reader.close);
  const config = {access: ['reports']} as const;
  const params = z.object({type: z.string().describe(REPORT_TYPES.join(', '))});

  api.get(
    '/reports/:type',
    {config, schema: {params, querystring: reportQuerySchema}},
    async (request): Promise<ReportReply> => {
      const caller = staffCaller(request);
      const {query} = request;
      const {type} = request.params;
      if (!isReportType(type)) {
        const message = `No such report. The types are ${REPORT_TYPES.join(', ')}.`;
        throw new ApiError(404, 'unknown_report', message);
      }
      const outletIds = await outletIdsFor(services, caller, query.outlets);
      return reader.ask({businessId: caller.businessId, outletIds, type, query});
    },
  );

  api.get(
    '/overview',
    {config, schema: {querystring: z.object({language: reportQuerySchema.shape.language})}},
    async (request): Promise<Overview> => {
      const caller = staffCaller(request);
      const {businessId} = caller;
      const now = services.now();
      const outletIds = await outletIdsFor(services, caller);
      const today = await reader.ask({businessId, outletIds, type: 'today', now, ...request.query});
      const devices = (await listDevices(services, businessId)).filter(device =>
        today.outlets.some(outlet => outlet.key === device.outletId),
      );
      return {
        ...today,
        everSold: await hasSold(services, businessId),
        silentTills: silentTills(devices, now),
      };
    },
  );
}

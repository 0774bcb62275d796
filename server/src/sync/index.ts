import compress from '@fastify/compress';
import {
  backlogSchema,
  field,
  LIMITS,
  pushRequestSchema,
  SERVER_RESTORED,
  type PushReply,
} from '@pos/core';
import * as z from 'zod';
import {requireOutlet, signedOut} from '../accounts/caller';
import {noteContact} from '../accounts/devices';
import {staffCaller} from '../accounts/guard';
import {signInsOn} from '../accounts/sessions';
import type {Area} from '../area';
import {outletsOf} from '../business/outlets';
import type {Db} from '../db/tables';
import type {Api} from '../http/api';
import {ApiError, notAllowed} from '../http/errors';
import type {Services} from '../services';
import {decodeCursor, predatesRestore} from './cursor';
import {Intake} from './intake';
import {pullPage} from './pull';

const pullQuerySchema = backlogSchema.extend({
  since: field
    .text(500)
    .optional()
    .describe('The cursor of the last page. Leave it out to start over.'),
  outletId: field.id.optional().describe("By default the cursor's outlet, or the caller's first."),
  startOver: z.stringbool().optional().describe('Sends everything again, whatever the cursor.'),
});

const readBusiness = (db: Db, id: string) =>
  db.selectFrom('businesses').selectAll().where('id', '=', id).executeTakeFirstOrThrow(signedOut);

function syncRoutes(api: Api, services: Services) {
  const intake = new Intake(services);

  api.post(
    '/sync/push',
    {
      config: {access: 'staff'},
      bodyLimit: LIMITS.pushBytes,
      schema: {body: pushRequestSchema, querystring: backlogSchema},
    },
    async (request): Promise<PushReply> => {
      const caller = staffCaller(request);
      const {cursor, operations} = request.body;
      const business = await readBusiness(services.db, caller.businessId);
      if (cursor && predatesRestore(decodeCursor(cursor), business)) {
        throw new ApiError(
          409,
          SERVER_RESTORED,
          'The server was restored. Send the kept operations again.',
        );
      }
      // Most pushes are the sender's own work, and their sign-in has just been checked.
      const signIns = operations.every(({authorId}) => authorId === caller.accountId)
        ? new Map([[caller.accountId, 'live' as const]])
        : await signInsOn(services, caller.deviceId);
      const sender = {...caller, signIns, restoredAt: business.restored_at};
      const results = await intake.receive(sender, operations);
      await noteContact(services, caller, request.query);
      return {results, history: business.history};
    },
  );

  api.get(
    '/sync/pull',
    {config: {access: 'staff'}, schema: {querystring: pullQuerySchema}},
    async (request, reply) => {
      const caller = staffCaller(request);
      const {startOver, pending, parked} = request.query;
      const since = request.query.since ? decodeCursor(request.query.since) : undefined;
      const outletId =
        request.query.outletId ?? since?.outletId ?? (await outletsOf(services, caller))[0]?.id;
      if (!outletId) throw notAllowed();
      const outlet = await requireOutlet(services, caller, outletId);
      await noteContact(services, caller, {outletId: outlet.id, pending, parked});
      const business = await readBusiness(services.db, caller.businessId);
      return reply
        .type('application/json')
        .send(await pullPage(services, business, outlet, since, startOver));
    },
  );
}

export const syncArea: Area = {
  async routes(api, services) {
    await api.register(async scope => {
      await scope.register(compress, {
        encodings: ['gzip'],
        zlibOptions: {level: 3},
        threshold: 4096,
        globalDecompression: false,
      });
      syncRoutes(scope, services);
    });
  },
};

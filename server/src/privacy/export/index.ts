import {Readable, type PassThrough} from 'node:stream';
import {
  BYTE_ORDER_MARK,
  can,
  csvLines,
  field,
  languageChoice,
  wallClock,
  type ExportLink,
  type Language,
} from '@pos/core';
import type {FastifyReply} from 'fastify';
import {ZipFile} from 'yazl';
import * as z from 'zod';
import {findCaller, isStaff} from '../../accounts/caller';
import {staffCaller} from '../../accounts/guard';
import {sharedSecret} from '../../db/secrets';
import type {Db} from '../../db/tables';
import type {Api} from '../../http/api';
import {ApiError} from '../../http/errors';
import type {Services} from '../../services';
import {MONEY_SHEETS} from './moneySheets';
import {loadNames, type Names} from './names';
import {recordsOf} from './recordPages';
import {SETUP_SHEETS} from './setupSheets';
import type {Sheet} from './sheet';

export const SHEETS = [...MONEY_SHEETS, ...SETUP_SHEETS];

async function* csvOf(db: Db, businessId: string, sheet: Sheet, names: Names, language: Language) {
  yield BYTE_ORDER_MARK + csvLines([sheet.header(language)], language);
  for await (const page of recordsOf(db, businessId, sheet.kind)) {
    const rows = page.flatMap(record => sheet.rows(record, names, language));
    if (rows.length > 0) yield csvLines(rows, language);
  }
}

/** Reads only as fast as the download goes. A failure cuts it off, so that it cannot pass as whole. */
async function zipOf(db: Db, businessId: string, language: Language): Promise<Readable> {
  const names = await loadNames(db, businessId);
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error) => output.destroy(error);
  zip.on('error', fail);
  for (const sheet of SHEETS) {
    zip.addReadStreamLazy(sheet.file(language), {compressionLevel: 3}, provide => {
      const csv = Readable.from(csvOf(db, businessId, sheet, names, language), {objectMode: false});
      provide(null, csv.on('error', fail));
    });
  }
  zip.end();
  return output;
}

export async function exportRoutes(api: Api, services: Services): Promise<void> {
  const key = await sharedSecret(services.db, 'export_links');
  const fileName = () => `export-${wallClock(services.now(), 'WIB').format('YYYY-MM-DD')}.zip`;

  const send = async (reply: FastifyReply, businessId: string, language: Language) =>
    reply
      .type('application/zip')
      .header('cache-control', 'no-store')
      .header('content-disposition', `attachment; filename="${fileName()}"`)
      .send(await zipOf(services.db, businessId, language));

  function readTicket(ticket: string) {
    try {
      return api.jwt.verify<{sessionId: string; language: Language}>(ticket, {key});
    } catch {
      return undefined;
    }
  }

  const config = {access: ['manage']} as const;
  api.get(
    '/business/export',
    {config, schema: {description: 'A ZIP of CSV files.', querystring: languageChoice}},
    (request, reply) => send(reply, staffCaller(request).businessId, request.query.language),
  );

  api.post(
    '/business/export-link',
    {
      config,
      schema: {
        description: 'A link to the export that needs no header, and lasts two minutes.',
        body: languageChoice,
      },
    },
    (request): ExportLink => {
      const claims = {...request.body, sessionId: staffCaller(request).sessionId};
      const ticket = api.jwt.sign(claims, {key, expiresIn: '2m'});
      return {path: `/business/export-link?ticket=${ticket}`, name: fileName()};
    },
  );

  api.get(
    '/business/export-link',
    {config: {access: 'public'}, schema: {querystring: z.object({ticket: field.text(1000)})}},
    async (request, reply) => {
      const ticket = readTicket(request.query.ticket);
      const caller = ticket && (await findCaller(services, ticket.sessionId));
      if (!caller || !isStaff(caller) || !can(caller.staff, config.access)) {
        throw new ApiError(403, 'link_expired', 'This link has expired. Export again.');
      }
      return send(reply, caller.businessId, ticket.language);
    },
  );
}

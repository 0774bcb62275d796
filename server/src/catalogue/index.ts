import {
  CATALOGUE_FILE,
  CATALOGUE_FORMATS,
  exportCatalogue,
  field,
  importRequestSchema,
} from '@pos/core';
import * as z from 'zod';
import {staffCaller} from '../accounts/guard';
import type {Area} from '../area';
import {Importer} from './importer';
import {inTurns, loadCatalogue} from './loadCatalogue';

const config = {access: ['manage']} as const;
// Quotation marks and line ends take two bytes each in JSON.
const bodyLimit = 2 * CATALOGUE_FILE.bytes;

export const catalogueArea: Area = {
  routes(api, services) {
    const importer = new Importer(services);
    api.addHook('onClose', () => importer.close());

    api.post(
      '/catalogue/preview',
      {
        config,
        bodyLimit,
        schema: {
          description: 'Says what importing a CSV file would do, and changes nothing.',
          body: importRequestSchema,
        },
      },
      async request => (await importer.plan(staffCaller(request).businessId, request.body)).preview,
    );

    api.post(
      '/catalogue/import',
      {
        config,
        bodyLimit,
        schema: {
          description: 'Starts importing a CSV file. `GET /catalogue/import` follows its progress.',
          body: importRequestSchema.extend({id: field.id}),
        },
      },
      async request => {
        const caller = staffCaller(request);
        await importer.start(caller, request.body);
        return {latest: await importer.progress(caller.businessId)};
      },
    );

    api.get('/catalogue/import', {config}, async request => ({
      latest: await importer.progress(staffCaller(request).businessId),
    }));

    api.get(
      '/catalogue/export',
      {
        config,
        schema: {
          querystring: z.object({
            format: z.enum(CATALOGUE_FORMATS).default('own'),
            language: z.enum(['en', 'id']).default('en'),
          }),
        },
      },
      async request => {
        const {format, language} = request.query;
        const catalogue = await loadCatalogue(services.db, staffCaller(request).businessId);
        return {csv: await inTurns(exportCatalogue(catalogue, format, language))};
      },
    );
  },
};

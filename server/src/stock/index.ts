import {
  field,
  keyOf,
  LEVELS_PER_REQUEST,
  stockId,
  type OutletLevels,
  type StockLevel,
} from '@pos/core';
import * as z from 'zod';
import {requireOutlet} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Area} from '../area';
import {outletsOf} from '../business/outlets';
import {recordSource} from '../records/read';
import {ledgerCursor, ledgerPage} from './ledger';

const access = ['stock'] as const;

export const stockArea: Area = {
  routes(api, services) {
    api.get(
      '/stock/ledger',
      {
        config: {access},
        schema: {
          description: "One variant's movements at one outlet, newest first.",
          querystring: z.object({
            outletId: field.id,
            variantId: field.id,
            before: ledgerCursor.optional(),
          }),
        },
      },
      async request => {
        const caller = staffCaller(request);
        await requireOutlet(services, caller, request.query.outletId, access);
        return ledgerPage(services.db, caller.businessId, request.query);
      },
    );

    api.get(
      '/stock/levels',
      {
        config: {access},
        schema: {
          description:
            "Stock and average cost of some variants at each of the caller's open outlets.",
          querystring: z.object({
            variants: z
              .string()
              .transform(ids => ids.split(','))
              .pipe(z.array(field.id).max(LEVELS_PER_REQUEST)),
          }),
        },
      },
      async (request): Promise<OutletLevels> => {
        const caller = staffCaller(request);
        const outlets = (await outletsOf(services, caller)).filter(outlet => outlet.active);
        const found = await recordSource(services.db, caller.businessId).load(
          outlets.flatMap(({id}) =>
            request.query.variants.map(variantId => keyOf('stock', stockId(id, variantId))),
          ),
        );
        return {
          outlets: outlets.map(({id, name}) => ({id, name})),
          levels: ([...found.values()] as StockLevel[]).map(
            ({outletId, variantId, qtyMilli, backOffice}) => ({
              outletId,
              variantId,
              qtyMilli,
              unitCost: backOffice?.unitCost ?? null,
            }),
          ),
        };
      },
    );
  },
};

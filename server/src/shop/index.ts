import {checkoutSchema, field, shopCatalogue, type Storefront} from '@pos/core';
import * as z from 'zod';
import type {Area} from '../area';
import {PER_ADDRESS} from '../http/attempts';
import {notFound} from '../http/errors';
import {listLiveRecords} from '../records/read';
import {directoryMigrations, listOutlets} from './directory';
import {checkOut, findGuestOrder} from './guestOrders';
import {openShop} from './openShop';

const params = z.object({outletId: field.id});
// Enough for a full café that orders over one Wi-Fi.
const CHECKOUTS_PER_ADDRESS = {max: 60, timeWindow: '5 minutes'};

export const shopArea: Area = {
  migrations: directoryMigrations,
  project: listOutlets,

  routes(api, services) {
    const {db, settings} = services;
    const config = {access: 'public', rateLimit: PER_ADDRESS} as const;

    api.get('/shop-address', {config: {access: ['manage', 'seller']}}, () => ({
      publicUrl: settings.PUBLIC_URL ?? null,
    }));

    api.get(
      '/shop/:outletId',
      {config, schema: {params, querystring: z.object({table: field.code.optional()})}},
      async ({params: {outletId}, query}): Promise<Storefront> => {
        const {business, outlet, closed, table, terms} = await openShop(
          services,
          outletId,
          query.table,
        );
        const onShow = closed === null || closed === 'unattended';
        const products = onShow ? await listLiveRecords(db, business.id, 'product') : [];
        const categories = await listLiveRecords(db, business.id, 'category');
        return {
          businessName: business.name,
          brandColor: business.brandColor,
          outletName: outlet.name,
          address: onShow ? outlet.address : '',
          closed,
          tableLabel: table?.label ?? null,
          ...shopCatalogue(products, categories, outletId, terms.priceLevelId),
          charges: onShow
            ? {fees: terms.fees, taxBps: terms.taxBps, taxLabel: terms.taxLabel}
            : {fees: [], taxBps: 0, taxLabel: ''},
        };
      },
    );

    api.post(
      '/shop/:outletId/orders',
      {
        config: {...config, rateLimit: CHECKOUTS_PER_ADDRESS},
        schema: {params, body: checkoutSchema},
      },
      request => checkOut(services, request.params.outletId, request.body),
    );

    api.get(
      '/shop/:outletId/orders/:orderId',
      {config, schema: {params: params.extend({orderId: field.id})}},
      async ({params: {outletId, orderId}}) => {
        const order = await findGuestOrder(services, outletId, orderId);
        if (!order) throw notFound('order');
        return order;
      },
    );
  },

  topics: {
    async order({id, payload}, services) {
      const join = params.safeParse(payload);
      return join.success && Boolean(await findGuestOrder(services, join.data.outletId, id));
    },
  },
};

import {randomUUID} from 'node:crypto';
import {billsOf, dueOn, field, paymentSchema, priceOf, Refusal} from '@pos/core';
import * as z from 'zod';
import {requireOutlet, type StaffCaller} from '../accounts/caller';
import {staffCaller} from '../accounts/guard';
import type {Api} from '../http/api';
import {ApiError, notFound} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';

const params = z.object({id: field.id});
const balance = z.object({total: z.int(), due: z.int()});
const response = {200: balance.extend({bills: z.array(balance)})};

/** The order, provided that the caller may sell at its outlet. */
export async function requireOrder(services: Services, caller: StaffCaller, id: string) {
  const order = await readRecord(services.db, caller.businessId, 'order', id);
  if (!order) throw notFound('order');
  await requireOutlet(services, caller, order.outletId, ['sell']);
  return order;
}

export function orderRoutes(api: Api, services: Services) {
  const {db, bookkeeper} = services;

  async function balanceOf(caller: StaffCaller, orderId: string) {
    const order = await requireOrder(services, caller, orderId);
    const sale = await readRecord(db, caller.businessId, 'sale', order.saleId ?? '');
    const current = sale ?? order;
    return {total: priceOf(current).total, due: dueOn(current), bills: billsOf(current)};
  }

  api.post(
    '/orders/:id/payments',
    {
      config: {access: ['sell']},
      schema: {
        description:
          "Takes a payment toward a saved order, which a till then completes. Repeating a payment's id changes nothing.",
        params,
        body: paymentSchema,
        response,
      },
    },
    async request => {
      const caller = staffCaller(request);
      const {id: orderId, outletId} = await requireOrder(services, caller, request.params.id);
      const payment = request.body;
      if (payment.tender === 'qris_dynamic') throw new Refusal('qris_unconfirmed');
      await bookkeeper.make(caller, outletId, {
        id: payment.id,
        kind: 'payment.take',
        data: {orderId, payment},
      });
      const recorded = await readRecord(db, caller.businessId, 'payment', payment.id);
      const same =
        recorded?.orderId === orderId &&
        recorded.tender === payment.tender &&
        recorded.amount === payment.amount;
      if (!same) throw new ApiError(409, 'id_taken', 'Something else already has this id.');
      return balanceOf(caller, orderId);
    },
  );

  api.post(
    '/orders/:id/takeover',
    {
      config: {access: ['sell']},
      schema: {
        description: 'Makes the calling device the one that finishes a partly paid order.',
        params,
        response,
      },
    },
    async request => {
      const caller = staffCaller(request);
      const {id: orderId, outletId} = await requireOrder(services, caller, request.params.id);
      await bookkeeper.make(caller, outletId, {
        id: randomUUID(),
        kind: 'payment.takeOver',
        data: {orderId},
      });
      return balanceOf(caller, orderId);
    },
  );
}

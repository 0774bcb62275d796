import {field, paidSoFar, paymentSchema, priceOf} from '@pos/core';
import * as z from 'zod';
import {staffCaller} from '../accounts/guard';
import type {Area} from '../area';
import {notFound} from '../http/errors';
import {readRecord} from '../records/read';

export const paymentsArea: Area = {
  routes(api, {db, bookkeeper}) {
    api.post(
      '/orders/:id/payments',
      {
        config: {access: ['sell']},
        schema: {
          description:
            "Takes a payment toward a saved order. Repeating a payment's id changes nothing.",
          params: z.object({id: field.id}),
          body: paymentSchema,
          response: {200: z.object({total: z.int(), due: z.int()})},
        },
      },
      async request => {
        const caller = staffCaller(request);
        const readOrder = async () => {
          const order = await readRecord(db, caller.businessId, 'order', request.params.id);
          if (!order) throw notFound('order');
          return order;
        };
        const {id: orderId, outletId} = await readOrder();
        const payment = request.body;
        await bookkeeper.make(caller, outletId, {
          id: payment.id,
          kind: 'payment.take',
          data: {orderId, payment},
        });
        const order = await readOrder();
        const {total} = priceOf(order);
        return {total, due: total - paidSoFar(order.payments)};
      },
    );
  },
};

import type {OperationData, SaleEntry} from '@pos/core';
import {api} from './api';

type OnlineRefund = Omit<OperationData<'sale.refund'>, 'receiptNo'> & {id: string};

/** For sales older than a device keeps. */
export const {useSalesOfDayQuery, useRefundOnlineMutation} = api.injectEndpoints({
  endpoints: build => ({
    salesOfDay: build.query<{entries: SaleEntry[]}, {outletId: string; day: string}>({
      query: query => ({path: '/sales', query}),
    }),
    refundOnline: build.mutation<{id: string}, OnlineRefund>({
      query: ({saleId, ...body}) => ({method: 'POST', path: `/sales/${saleId}/refunds`, body}),
    }),
  }),
});

import type {
  AcquirerChoice,
  DynamicQris,
  QrisAccount,
  QrisCredentials,
  StaticQris,
} from '@pos/core';
import {api} from './api';

// Longer than the server waits for an acquirer, so that its answer is the one that is shown.
const ACQUIRER_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type CodeAsk = Pick<DynamicQris, 'id' | 'orderId' | 'shiftId' | 'bill' | 'amount'>;

export const {
  useAcquirersQuery,
  useConnectAcquirerMutation,
  useDisconnectAcquirerMutation,
  useMakeQrisMutation,
  useRemoveStaticQrisMutation,
  useTakeOverOrderMutation,
  useUploadStaticQrisMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    acquirers: build.query<{acquirers: AcquirerChoice[]}, void>({
      query: () => ({path: '/payments/acquirers'}),
    }),
    connectAcquirer: build.mutation<QrisAccount, QrisCredentials>({
      query: body => ({
        method: 'PUT',
        path: '/payments/account',
        body,
        timeoutMs: ACQUIRER_TIMEOUT_MS,
      }),
    }),
    disconnectAcquirer: build.mutation<object, void>({
      query: () => ({method: 'DELETE', path: '/payments/account'}),
    }),
    makeQris: build.mutation<DynamicQris, CodeAsk>({
      query: body => ({
        method: 'POST',
        path: '/payments/qris',
        body,
        timeoutMs: ACQUIRER_TIMEOUT_MS,
      }),
    }),
    takeOverOrder: build.mutation<object, string>({
      query: orderId => ({method: 'POST', path: `/orders/${orderId}/takeover`}),
    }),
    uploadStaticQris: build.mutation<StaticQris, {outletId: string; image: string}>({
      query: ({outletId, image}) => ({
        method: 'PUT',
        path: `/outlets/${outletId}/qris`,
        body: {image},
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
    removeStaticQris: build.mutation<object, string>({
      query: outletId => ({method: 'DELETE', path: `/outlets/${outletId}/qris`}),
    }),
  }),
});

import type {LedgerPage, OutletLevels} from '@pos/core';
import {api} from './api';

// Both answers hold costs, which must not outlast the screen that showed them.
export const {useOutletLevelsQuery, useLedgerInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    outletLevels: build.query<OutletLevels, string[]>({
      query: variantIds => ({path: '/stock/levels', query: {variants: variantIds.join(',')}}),
      keepUnusedDataFor: 0,
    }),
    ledger: build.infiniteQuery<LedgerPage, {outletId: string; variantId: string}, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.older},
      query: ({queryArg, pageParam}) => ({
        path: '/stock/ledger',
        query: {...queryArg, before: pageParam},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

import type {PointHistory} from '@pos/core';
import {api} from './api';

export const {usePointHistoryQuery} = api.injectEndpoints({
  endpoints: build => ({
    pointHistory: build.query<PointHistory, {memberId: string; page: number}>({
      query: ({memberId, page}) => ({path: `/members/${memberId}/points`, query: {page}}),
      keepUnusedDataFor: 0,
    }),
  }),
});

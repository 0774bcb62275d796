import type {Reason} from '@pos/core';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {RequestFailure, type Request} from '../sync/serverClient';
import {activeClient, type SessionHolder} from './clients';

const baseQuery: BaseQueryFn<Request, unknown, Reason> = async (request, store) => {
  try {
    return {data: await activeClient(store as SessionHolder).request(request)};
  } catch (error) {
    if (error instanceof RequestFailure) return {error: {code: error.code, values: error.values}};
    throw error;
  }
};

/** Whatever needs a connection. Areas add their endpoints with `injectEndpoints`. */
export const api = createApi({baseQuery, refetchOnMountOrArgChange: true, endpoints: () => ({})});

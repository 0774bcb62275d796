import type {Language, Overview, ReportReply, ReportRequest, ReportType} from '@pos/core';
import {api} from './api';

export interface ReportQuestion {
  type: ReportType;
  request: ReportRequest;
}

const LONG_REPORT_MS = 60_000;

// Nothing is kept once unused: the next person at the till may not be allowed to see it.
export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    report: build.query<ReportReply, ReportQuestion>({
      query: ({type, request}) => ({
        path: `/reports/${type}`,
        query: request,
        timeoutMs: LONG_REPORT_MS,
      }),
      keepUnusedDataFor: 0,
    }),
    overview: build.query<Overview, Language>({
      query: language => ({path: '/overview', query: {language}}),
      keepUnusedDataFor: 0,
    }),
  }),
});

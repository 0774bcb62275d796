import type {CsvCell, CustomerSummary, ErasureRequest, ExportLink, Language} from '@pos/core';
import {reduxStore} from '../features/store';
import {saveDownload} from '../platform/files';
import type {Request} from '../sync/serverClient';
import {api} from './api';
import {activeClient} from './clients';

// An erasure clears the query cache, which would abort these if they went through it.
const ask = <Reply>(request: Request) => activeClient(reduxStore).request<Reply>(request);

export const requestBusinessDeletion = (password: string) =>
  ask({method: 'POST', path: '/business/deletion', body: {password}});

export const cancelBusinessDeletion = () => ask({method: 'DELETE', path: '/business/deletion'});

export const deleteAccount = (password: string, language: Language) =>
  ask({method: 'POST', path: '/account/deletion', body: {password, language}});

export async function exportBusiness(language: Language): Promise<void> {
  const {path, name} = await ask<ExportLink>({
    method: 'POST',
    path: '/business/export-link',
    body: {language},
  });
  const url = reduxStore.getState().session.serverUrl + path;
  await saveDownload({url, name, mimeType: 'application/zip'});
}

export const fetchCustomerCopy = (id: string, language: Language) =>
  ask<{rows: CsvCell[][]}>({path: `/privacy/requests/${id}/copy`, query: {language}});

export const eraseCustomer = (id: string) =>
  ask({method: 'POST', path: `/privacy/requests/${id}/erasure`, timeoutMs: 60_000});

export const dismissRequest = (id: string) =>
  ask({method: 'DELETE', path: `/privacy/requests/${id}`});

export const {useErasureRequestsQuery, useCustomerSummaryQuery} = api.injectEndpoints({
  endpoints: build => ({
    erasureRequests: build.query<{requests: ErasureRequest[]}, void>({
      query: () => ({path: '/privacy/requests'}),
    }),
    customerSummary: build.query<CustomerSummary, string>({
      query: id => ({path: `/privacy/requests/${id}`}),
    }),
  }),
});

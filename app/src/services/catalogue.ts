import {
  MINUTE_MS,
  type CatalogueFormat,
  type ImportPreview,
  type ImportProgress,
  type ImportRequest,
  type Language,
} from '@pos/core';
import {api} from './api';

// A file of 30 MB takes minutes on a phone's connection.
const timeoutMs = 10 * MINUTE_MS;

type Latest = {latest: ImportProgress | null};

export const {
  usePreviewImportMutation,
  useStartImportMutation,
  useLatestImportQuery,
  useExportCatalogueMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportPreview, ImportRequest>({
      query: body => ({method: 'POST', path: '/catalogue/preview', body, timeoutMs}),
    }),
    startImport: build.mutation<Latest, ImportRequest & {id: string}>({
      query: body => ({method: 'POST', path: '/catalogue/import', body, timeoutMs}),
    }),
    latestImport: build.query<Latest, void>({
      query: () => ({path: '/catalogue/import'}),
      keepUnusedDataFor: 0,
    }),
    // A mutation, so that the file is not cached.
    exportCatalogue: build.mutation<{csv: string}, {format: CatalogueFormat; language: Language}>({
      query: query => ({path: '/catalogue/export', query, timeoutMs}),
    }),
  }),
});

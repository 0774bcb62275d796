import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import type {
  CatalogueFormat,
  ImportPreview,
  ImportProgress,
  ImportRequest,
  Language,
} from '@pos/core';
import {expectOk, type Owner} from '../support/accounts';

export const samplePath = (name: string) => new URL(`samples/${name}.csv`, import.meta.url);
export const sample = (name: string) => readFileSync(samplePath(name), 'utf8');

/** The catalogue's routes, as one owner calls them. */
export function catalogueRoutes(url: string, {token, outletId}: Owner) {
  const progress = async () =>
    (await expectOk<{latest: ImportProgress | null}>(url, 'GET /catalogue/import', {token})).latest;
  const start = (csv: string, options: Partial<ImportRequest> & {id?: string} = {}) =>
    expectOk(url, 'POST /catalogue/import', {
      token,
      body: {id: randomUUID(), csv, outletId, ...options},
    });
  async function ended() {
    for (;;) {
      const latest = await progress();
      if (latest?.state !== 'running') return latest;
      await sleep(20);
    }
  }
  return {
    progress,
    start,
    ended,
    preview: (csv: string, options?: Partial<ImportRequest>) =>
      expectOk<ImportPreview>(url, 'POST /catalogue/preview', {
        token,
        body: {csv, outletId, ...options},
      }),
    async import(csv: string, options?: Partial<ImportRequest>) {
      await start(csv, options);
      if ((await ended())?.state !== 'done') throw new Error('The import stopped');
    },
    export: async (language: Language = 'en', format: CatalogueFormat = 'own') =>
      (
        await expectOk<{csv: string}>(
          url,
          `GET /catalogue/export?language=${language}&format=${format}`,
          {token},
        )
      ).csv,
  };
}

export const barcodeOf = (number: number) => String(8_990_000_000_000 + number);

/** A mini-market's list, each product with a category, two prices, codes, a cost and stock. */
export function miniMarket(products: number): string {
  const rows = Array.from({length: products}, (_, index) => {
    const price = 2000 + (index % 400) * 250;
    return `Barang ${index},Rak ${index % 60},${price},${price - 500},SKU-${index},${barcodeOf(index)},${price - 1000},${1 + (index % 90)}`;
  });
  return ['Name,Category,Price,Price: Grosir,SKU,Barcode,Cost,Stock', ...rows].join('\n');
}

import type {Page} from '@playwright/test';
import {PASSWORD} from '../../tests/support/accounts';
import {button, sheet, textbox} from './controls';

/** Everything that the browser stores for the app: IndexedDB, web storage and cached addresses. */
export const storedText = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const settled = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const found: unknown[] = [{...localStorage}, {...sessionStorage}];
    for (const {name = ''} of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const table of Array.from(database.objectStoreNames)) {
        const rows = database.transaction(table).objectStore(table);
        found.push(await Promise.all([settled(rows.getAllKeys()), settled(rows.getAll())]));
      }
      database.close();
    }
    for (const name of await caches.keys())
      found.push((await (await caches.open(name)).keys()).map(request => request.url));
    return JSON.stringify(found).toLowerCase();
  });

export async function confirmWithPassword(page: Page, label: string, password = PASSWORD) {
  await textbox(sheet(page), 'Your password').fill(password);
  await button(sheet(page), label).click();
}

export async function downloadBy(page: Page, press: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return download.path();
}

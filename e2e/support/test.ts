import {test as base, expect, type BrowserContextOptions, type Page} from '@playwright/test';
import {createOwner, type Owner} from '../../tests/support/accounts';
import {spawnServer} from '../../tests/support/spawnServer';
import {TestTill} from '../../tests/support/testTill';
import {signIn} from '../drivers/auth';

export {expect};

export const PHONE = {viewport: {width: 390, height: 844}};

interface Fixtures {
  /** A new business on the worker's server. */
  owner: Owner;
  /** The owner on a till without a screen, for setting things up and checking what arrived. */
  backOffice: TestTill;
  /** A new browser profile. A script error in it fails the test. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new browser profile with the owner signed in. */
  openTill: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, {serverUrl: string}>({
  serverUrl: [
    async ({browserName: _}, use) => {
      const server = await spawnServer();
      await use(server.url);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  owner: async ({serverUrl}, use) => use(await createOwner(serverUrl)),
  backOffice: async ({serverUrl, owner}, use) => use(await TestTill.open(serverUrl, owner)),
  async openDevice({browser, serverUrl}, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async options => {
      const page = await (await browser.newContext({baseURL: serverUrl, ...options})).newPage();
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
  async openTill({openDevice, owner}, use) {
    await use(async options => {
      const page = await openDevice(options);
      await signIn(page, owner.email);
      return page;
    });
  },
});

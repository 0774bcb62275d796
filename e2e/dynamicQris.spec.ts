import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {CREDENTIALS, startAcquirer, type LocalAcquirer} from '../tests/payments/localAcquirer';
import {spawnServer} from '../tests/support/spawnServer';
import {button, expectFigures, expectNotice, text} from './drivers/controls';
import {addItem, goToPayment} from './drivers/order';
import {dynamicCode, connectAcquirer, showDynamicCode} from './drivers/payment';
import {openSetting, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {test as base, expect} from './support/test';

const TOTAL = 101_200;
// A restarted server is found again by the socket's or the sync loop's own retries.
const PATIENT = {timeout: 45_000};

interface Site {
  url: string;
  acquirer: LocalAcquirer;
  /** Starts the server again with its clock this far ahead. */
  restartLater(minutes: number): Promise<void>;
}

const test = base.extend<object, {site: Site}>({
  site: [
    async ({browserName: _}, use) => {
      const acquirer = await startAcquirer();
      const {QRIS_ACQUIRERS} = acquirer.env;
      const env = {QRIS_ACQUIRERS, DATA_DIR: mkdtempSync(join(tmpdir(), 'pos-qris-'))};
      let server = await spawnServer(env);
      const {url} = server;
      await use({
        url,
        acquirer,
        async restartLater(minutes) {
          await server.stop();
          const shift = `const{now}=Date;Date.now=()=>now()+${minutes}*60000`;
          const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(shift)}`;
          server = await spawnServer({...env, PORT: new URL(url).port, NODE_OPTIONS});
        },
      });
      await server.stop();
      acquirer.stop();
      rmSync(env.DATA_DIR, {recursive: true, force: true});
    },
    {scope: 'worker'},
  ],
  serverUrl: [({site}, use) => use(site.url), {scope: 'worker'}],
});

test.beforeEach(async ({backOffice}) => {
  await backOffice.addProduct('Paket Rapat', TOTAL);
  await backOffice.sync();
});

const newestCode = ({acquirer}: Site) => [...acquirer.codes.keys()].at(-1) ?? '';

async function ringUpAndShowCode(till: Page): Promise<void> {
  await openShift(till, '100.000');
  await openView(till, 'Order');
  await addItem(till, 'Paket Rapat');
  await goToPayment(till);
  await showDynamicCode(till);
}

test('the owner connects an acquirer, and a paid code completes its sale', async ({
  openTill,
  backOffice,
  site,
}) => {
  const till = await openTill();
  await openSetting(till, 'Dynamic QRIS');
  await button(till, /^Bank Uji/).click();
  await connectAcquirer(till, {
    'Merchant ID': CREDENTIALS.merchantId,
    'Partner ID': CREDENTIALS.partnerId,
    'Client secret': 'mistyped',
    'Private key': CREDENTIALS.privateKey,
  });
  await expectNotice(till, 'refused the credentials');
  await look(till, 'credentials');
  await connectAcquirer(till, {'Client secret': CREDENTIALS.clientSecret});
  await expect(text(till, 'Connected')).toBeVisible();
  await look(till, 'acquirers');

  await ringUpAndShowCode(till);
  await button(till, 'Cancel code, pay another way').click();
  await showDynamicCode(till);
  const reference = newestCode(site);
  await expect(till.getByRole('timer')).toHaveText(/Expires in 1[45]:\d\d/);
  await look(till, 'live-code');
  site.acquirer.pay(reference);
  expect(await site.acquirer.notify(site.url, reference, TOTAL)).toBe('2005200');

  const sales = async () => {
    await backOffice.sync();
    return backOffice.store.filed('sale', backOffice.store.today());
  };
  await expect
    .poll(sales)
    .toMatchObject([{total: TOTAL, payments: [{tender: 'qris_dynamic', amount: TOTAL}]}]);
  await expect(dynamicCode(till)).toHaveCount(0);
});

test('check 7: a code that nobody pays expires after 15 minutes, and the order is unpaid', async ({
  openTill,
  backOffice,
  site,
}) => {
  await backOffice.client.request({method: 'PUT', path: '/payments/account', body: CREDENTIALS});
  const till = await openTill();
  await ringUpAndShowCode(till);
  const reference = newestCode(site);

  await site.restartLater(15);
  await expect(text(till, /^The code expired unpaid/)).toBeVisible(PATIENT);
  await expectFigures(till, {'Amount due': 'Rp101.200'});
  await expect(button(till, 'Show QRIS code')).toBeEnabled();
  await look(till, 'expired');
  await backOffice.sync();
  expect(backOffice.store.list('order')).toMatchObject([{outcome: null, payments: []}]);

  // Money that comes after all is offered to the cashier, not taken for granted.
  await expect.poll(() => site.acquirer.codes.get(reference)?.status).toBe('05');
  site.acquirer.pay(reference);
  await site.acquirer.notify(site.url, reference, TOTAL);
  await expect(text(till, /^A QRIS payment has arrived/)).toBeVisible(PATIENT);
  await look(till, 'late');
  await button(till, 'Complete sale').click();
  await expect(button(till, 'Complete sale')).toHaveCount(0);
});

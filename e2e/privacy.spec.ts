import {createHash, randomUUID, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {connect} from 'node:tls';
import type {Page} from '@playwright/test';
import {DAY_MS} from '@pos/core';
import {unzipSync} from 'fflate';
import {daysAhead} from '../tests/privacy/daysAhead';
import {createOwner, hireByInvite, PASSWORD} from '../tests/support/accounts';
import {spawnServer} from '../tests/support/spawnServer';
import {TestTill} from '../tests/support/testTill';
import {createAccount, createBusiness, signIn, signOut} from './drivers/auth';
import {button, expectFigures, expectNotice, fill, radio, sheet, text} from './drivers/controls';
import {addItem, enrolMember, saveOrder} from './drivers/order';
import {confirmWithPassword, downloadBy, storedText} from './drivers/privacy';
import {badge, goOffline, goOnline, openSetting, openView} from './drivers/shell';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

const expectForgotten = (page: Page, traces: RegExp) =>
  expect.poll(async () => traces.exec(await storedText(page))?.[0]).toBeUndefined();

test('a business is exported, scheduled, spared, and at last purged from its devices (scenario 21)', async ({
  openDevice,
}) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'pos-purge-'));
  let server = await spawnServer({DATA_DIR});
  try {
    const {url} = server;
    const owner = await createOwner(url, {name: 'Kopi Zqsenja'});
    const backOffice = await TestTill.open(url, owner);
    await backOffice.addProduct('Susu Zqsenja', 20_000);
    await backOffice.sync();
    const traces = new RegExp(
      `zqsenja|${owner.businessId}|${owner.outletId}|${owner.id}|refresh\\.`,
    );

    // This till's clock is past the purge date all along.
    const till = await openDevice({...PHONE, baseURL: url});
    await till.clock.setSystemTime(Date.now() + 90 * DAY_MS);
    await signIn(till, owner.email);
    const office = await openDevice({baseURL: url});
    await signIn(office, owner.email);
    await openSetting(office, 'Delete my account');
    await look(office, 'owner-account');
    await button(office, 'Export or delete the business').click();
    await look(office, 'business-data');

    await button(office, 'Delete this business').click();
    const zip = await downloadBy(office, () =>
      button(office, 'Download a full export first').click(),
    );
    const products = unzipSync(readFileSync(zip))['products.csv'] ?? [];
    expect(Buffer.from(products).toString()).toContain('Susu Zqsenja');
    await confirmWithPassword(office, 'Delete in 30 days', 'not the password');
    await expectNotice(office, 'The password is wrong.');
    await look(office, 'business-confirm');
    await confirmWithPassword(office, 'Delete in 30 days');
    const countdown = text(till, /^This business will be deleted in 30 days/);
    await expect(countdown).toBeVisible();
    await look(office, 'business-pending');
    await button(office, 'Cancel the deletion').click();
    await expect(countdown).toBeHidden();
    await button(office, 'Delete this business').click();
    await confirmWithPassword(office, 'Delete in 30 days');
    await expect(countdown).toBeVisible();

    await signOut(office);
    await goOffline(till);
    await openView(till, 'Order');
    await addItem(till, 'Susu Zqsenja');
    await look(till, 'countdown');
    for (const page of [till, office]) expect(await storedText(page)).toContain('zqsenja');

    await server.stop();
    server = await spawnServer({DATA_DIR, PORT: new URL(url).port, ...daysAhead(31)});
    await till.context().setOffline(false);
    await expectNotice(till, 'The business was deleted.');
    await expectForgotten(till, traces);
    await office.reload();
    await expectForgotten(office, traces);

    await createAccount(till, 'Tono', `${randomUUID()}@example.com`);
    await createBusiness(till, 'Teh Pagi', 'Dago');
    await expect(badge(till)).toHaveText('Online');
    await expectForgotten(till, /zqsenja/);
  } finally {
    await server.stop();
    rmSync(DATA_DIR, {recursive: true, force: true});
  }
});

test('a customer asks on the privacy page, gets a copy, and is erased from an offline till too', async ({
  openDevice,
  openTill,
  owner,
  backOffice,
}) => {
  await backOffice.addProduct('Kopi Susu', 20_000);
  await backOffice.sync();
  const till = await openTill();
  await openView(till, 'Order');
  await addItem(till, 'Kopi Susu');
  await enrolMember(till, 'Dewi Zqdewi', '0812 9988 7766');
  await saveOrder(till);
  await openSetting(till, 'Customer data requests');
  await expect(text(till, /^Nobody is waiting/)).toBeVisible();
  await look(till, 'requests-empty');
  await goOffline(till);
  await button(till, 'New request').click();
  await fill(sheet(till), {'Phone number': '081299887766', 'Name (optional)': 'Zqdewi'});
  await look(till, 'request-new');
  await button(sheet(till), 'Save').click();
  await button(sheet(till), 'Done').click();

  const guest = await openDevice(PHONE);
  await guest.goto(`/privacy?outlet=${owner.outletId}`);
  await expect(text(guest, 'Kopi Senja · Braga')).toBeVisible();
  await radio(guest, 'Bahasa Indonesia').click();
  await fill(guest, {'Nomor HP': '0812'});
  await button(guest, 'Kirim permintaan').click();
  await expectNotice(guest, 'Ketik nomor seperti 0812 3456 7890.');
  await look(guest, 'public-request');
  await fill(guest, {'Nomor HP': '+62 812-9988-7766'});
  await button(guest, 'Kirim permintaan').click();
  const reference = await guest.getByText(/^[0-9A-F]{4}-[0-9A-F]{4}$/).innerText();

  const office = await openTill();
  await openSetting(office, 'Customer data requests');
  await look(office, 'requests');
  await office.getByRole('button', {name: reference}).click();
  await expectFigures(sheet(office), {Member: 'Dewi Zqdewi'});
  await expect(button(office, 'Erase for good')).toBeDisabled();
  await office.getByRole('switch', {name: 'I checked who is asking'}).click();
  await look(office, 'request-review');
  const copy = await downloadBy(office, () => button(office, 'Save a copy of their data').click());
  expect(readFileSync(copy, 'utf8')).toContain('Dewi Zqdewi; 0812-9988-7766');
  await button(office, 'Erase for good').click();
  await expect(sheet(office).getByRole('status')).toContainText(reference);
  await look(office, 'request-erased');
  await button(sheet(office), 'Done').click();

  expect(await storedText(till)).toContain('zqdewi');
  await goOnline(till);
  for (const page of [till, office]) {
    await expectForgotten(page, /zqdewi|81299887766/);
    await expect(text(page, /^Nobody is waiting/)).toBeVisible();
  }
});

test('employees delete their accounts, in the app and on the public page', async ({
  serverUrl,
  owner,
  openDevice,
  backOffice,
}) => {
  const budi = await hireByInvite(serverUrl, owner, {name: 'Budi Zqbudi', role: 'stock'});
  const tono = await hireByInvite(serverUrl, owner, {name: 'Tono'});
  const phone = await openDevice(PHONE);
  await signIn(phone, budi.email);
  await openSetting(phone, 'Privacy');
  await expect(text(phone, 'What is stored, and why')).toBeVisible();
  await look(phone, 'notice');
  await button(phone, 'Back').click();
  await openSetting(phone, 'Delete my account');
  await look(phone, 'account');
  await button(phone, 'Delete account').click();
  await confirmWithPassword(phone, 'Delete for good');
  await expect(button(phone, 'Sign in')).toBeVisible();
  await expectForgotten(phone, /zqbudi|refresh\./);

  const deleteOnTheWeb = async (email: string) => {
    await phone.goto('/privacy');
    await fill(phone, {'E-mail': email, 'Your password': PASSWORD});
    await button(phone, 'Delete account').click();
    await button(sheet(phone), 'Delete for good').click();
  };
  await deleteOnTheWeb(tono.email);
  await expectNotice(phone, 'Your account has been deleted.');
  await deleteOnTheWeb(owner.email);
  await expectNotice(phone, 'An owner’s account is deleted with the business.');
  await look(phone, 'public-owner');

  await backOffice.sync();
  expect([budi, tono].map(({id}) => backOffice.store.get('staff', id)?.name)).toEqual([
    'Former employee 1',
    'Former employee 2',
  ]);
});

test('a till works over HTTPS and WSS with the --lan certificate', async ({
  playwright,
  launchOptions,
}) => {
  const server = await spawnServer({HOST: '127.0.0.1'}, ['serve', '--lan']);
  try {
    const newDevice = await playwright.request.newContext({ignoreHTTPSErrors: true});
    const ca = await (await newDevice.get(`${server.url}/authority.crt`)).text();
    expect(server.output()).toContain(new X509Certificate(ca).fingerprint256);

    // Chromium has no switch for adding an authority. So Node checks the chain, and Chromium takes that key.
    const socket = connect({host: '127.0.0.1', port: Number(new URL(server.url).port), ca});
    await once(socket, 'secureConnect');
    const key = socket.getPeerX509Certificate()?.publicKey.export({type: 'spki', format: 'der'});
    socket.end();
    const pin = createHash('sha256')
      .update(key ?? '')
      .digest('base64');
    const args = [...(launchOptions.args ?? []), `--ignore-certificate-errors-spki-list=${pin}`];
    const browser = await playwright.chromium.launch({...launchOptions, args});
    try {
      const page = await browser.newPage({baseURL: server.url});
      const liveSocket = page.waitForEvent('websocket').then(async live => {
        await live.waitForEvent('framereceived');
        return live.url();
      });
      await page.goto('/');
      await createAccount(page, 'Sari', `${randomUUID()}@example.com`);
      await createBusiness(page, 'Kopi Senja', 'Braga');
      expect(await liveSocket).toMatch(/^wss:\/\/127\.0\.0\.1:/);
      await goOffline(page);
      await page.reload();
      await expect(badge(page)).toHaveText('Offline (0 pending)');
    } finally {
      await browser.close();
    }
  } finally {
    await server.stop();
  }
});

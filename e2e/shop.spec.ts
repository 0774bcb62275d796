import {randomUUID} from 'node:crypto';
import {shopUrl} from '@pos/core';
import {createOwner, expectOk} from '../tests/support/accounts';
import {spawnServer} from '../tests/support/spawnServer';
import {TestTill} from '../tests/support/testTill';
import {freePort} from '../tests/support/postgres';
import {signIn} from './drivers/auth';
import {button, expectFigures, expectNotice, fill, radio, sheet, text} from './drivers/controls';
import {goToPayment} from './drivers/order';
import {payCash} from './drivers/payment';
import {openShift} from './drivers/shift';
import {openSetting, openView} from './drivers/shell';
import {expectStatus, fillCheckout, pick, placeOrder, ticket} from './drivers/shop';
import {openTable, seedTable, table} from './drivers/tables';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

async function stockShop(till: TestTill) {
  for (const [name, price] of Object.entries({
    'Kopi Susu': 22_000,
    'Roti Bakar': 18_000,
    'Es Teh': 8000,
  }))
    await till.addProduct(name, price);
  await till.do('shop.save', {id: till.outletId, changes: {enabled: true}});
  const seat = await seedTable(till, '2');
  await till.sync();
  return (tableCode: string | null = seat.code) =>
    shopUrl({serverUrl: till.url, outletId: till.outletId, tableCode});
}

test('check 12: a self order at table 2 is pending, then accepted, paid and reported', async ({
  openDevice,
  openTill,
  backOffice,
}) => {
  const linkTo = await stockShop(backOffice);
  const seller = await openTill();
  await openShift(seller, '100.000');
  await openView(seller, 'Online orders');
  const guest = await openDevice(PHONE);
  await guest.goto(linkTo());
  await expect(text(guest, 'Braga · Table 2')).toBeVisible();
  for (const name of ['Kopi Susu', 'Kopi Susu', 'Roti Bakar']) await pick(guest, name);
  await fillCheckout(guest, {'Your name': 'Dewi'});
  await placeOrder(guest);
  await expectStatus(guest, 'Waiting to be accepted');

  await expect(ticket(seller)).toContainText(/Dewi.*Table 2.*Pending/);
  await guest.reload();
  await button(seller, 'Accept').click();
  await expect(ticket(seller)).toContainText('Accepted');
  await expectStatus(guest, 'Accepted and being prepared');

  await openTable(seller, '2');
  await goToPayment(seller);
  await payCash(seller, '100.000');
  await expectFigures(seller, {Change: 'Rp38.000'});
  await openView(seller, 'Online orders');
  await button(seller, 'Mark ready').click();
  await expectStatus(guest, 'Ready');
  await expect(text(guest, 'Paid. Thank you!')).toBeVisible();
  await button(seller, 'Mark completed').click();
  await expectStatus(guest, 'Completed');

  const day = backOffice.store.today();
  const report = await backOffice.client.request({
    path: '/reports/order-type',
    query: {from: day, to: day},
  });
  expect(report).toMatchObject({rows: [{key: 'dine_in', orders: 1, total: 62_000}]});
  await openView(seller, 'Tables');
  await expect(table(seller, '2')).toContainText('Paid');
});

test('an order that waits ten minutes raises an alert', async ({openDevice, owner, backOffice}) => {
  await stockShop(backOffice);
  const [product] = backOffice.store.list('product');
  const items = [{productId: product?.id, variantId: product?.variants[0]?.id, quantity: 1}];
  await expectOk(backOffice.url, `POST /shop/${owner.outletId}/orders`, {
    body: {id: randomUUID(), type: 'takeaway', name: 'Dewi', items},
  });
  const seller = await openDevice();
  await seller.clock.install();
  await signIn(seller, owner.email);
  await expectNotice(seller, 'Online orders waiting: 1');
  // Offline, so that the server does not correct the clock again.
  await seller.context().setOffline(true);
  await seller.clock.fastForward('10:20');
  await expectNotice(seller, 'Waiting over 10 minutes');
});

test("a guest who is offline keeps the cart, and a guest's text stays text", async ({
  openDevice,
  openTill,
  backOffice,
}) => {
  const linkTo = await stockShop(backOffice);
  const guest = await openDevice(PHONE);
  await guest.goto(linkTo(null), {waitUntil: 'networkidle'});
  const firstLoad = await guest.evaluate(() =>
    performance
      .getEntries()
      .reduce(
        (bytes, entry) => bytes + ((entry as PerformanceResourceTiming).encodedBodySize ?? 0),
        0,
      ),
  );
  expect(firstLoad).toBeLessThanOrEqual(250_000);
  await pick(guest, 'Es Teh');
  await look(guest, 'shop');
  await guest.context().setOffline(true);
  const name = '<img src=x onerror=alert(1)>';
  await fillCheckout(guest, {'Your name': name});
  await radio(sheet(guest), 'Delivery').click();
  await placeOrder(guest);
  await expectNotice(guest, 'Fill this in.');
  await fill(sheet(guest), {'Delivery address': 'Jl. Braga 5'});
  await placeOrder(guest);
  await expectNotice(guest, 'You are offline');
  await expectFigures(sheet(guest), {Total: 'Rp8.000'});
  await look(guest, 'shop-checkout');

  const seller = await openTill();
  await guest.context().setOffline(false);
  await placeOrder(guest);
  await expectNotice(seller, 'Online orders waiting: 1');
  await look(seller, 'waiting-banner');
  await openView(seller, 'Online orders');
  await expect(ticket(seller)).toContainText(name);
  await look(seller, 'seller');
  await look(guest, 'shop-status');
  await button(seller, 'Reject').click();
  await button(sheet(seller), 'Reject').click();
  await expectStatus(guest, /declined/);

  await openSetting(seller, 'Online shop');
  await expectNotice(seller, 'PUBLIC_URL');
  await seller.getByRole('switch', {name: 'Take online orders'}).click();
  await button(guest, 'Order more').click();
  await expect(async () => {
    await guest.reload();
    await expect(text(guest, 'This shop is not taking online orders.')).toBeVisible({
      timeout: 3000,
    });
  }).toPass();
});

test('with a public address the owner gets table codes, and renews one', async ({openDevice}) => {
  const PORT = String(await freePort());
  const server = await spawnServer({PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}`});
  try {
    const owner = await createOwner(server.url);
    const linkTo = await stockShop(await TestTill.open(server.url, owner));
    const page = await openDevice({baseURL: server.url});
    await signIn(page, owner.email);
    await openSetting(page, 'Online shop');
    await expect(text(page, linkTo(null))).toBeVisible();
    await look(page, 'shop-setup');
    await button(page, /Table 2/).click();
    await expect(sheet(page).getByRole('img', {name: 'Table 2'})).toBeVisible();
    await button(sheet(page), 'Make a new code').click();
    await button(sheet(page), 'Make a new code').click();

    const guest = await openDevice(PHONE);
    await expect(async () => {
      await guest.goto(linkTo());
      await expect(text(guest, /table code is no longer valid/)).toBeVisible({timeout: 3000});
    }).toPass();
  } finally {
    await server.stop();
  }
});

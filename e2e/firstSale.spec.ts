import {randomUUID} from 'node:crypto';
import {createAccount, createBusiness} from './drivers/auth';
import {button, expectFigures, text} from './drivers/controls';
import {addItem, goToPayment, startNextSale} from './drivers/order';
import {payCash} from './drivers/payment';
import {addProduct} from './drivers/products';
import {badge, goOffline, goOnline, openView} from './drivers/shell';
import {closeShift, openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

test('check 1: a new user creates a business and finds the owner tiles and no products', async ({
  openDevice,
}) => {
  const page = await openDevice(PHONE);
  await page.goto('/');
  await look(page, 'sign-in');
  await createAccount(page, 'Sari', `${randomUUID()}@example.com`);
  await look(page, 'create-business');
  await createBusiness(page, 'Kopi Senja', 'Braga');

  const tiles = page.getByTestId('view-tiles');
  for (const name of ['Order', 'Sales', 'Shift', 'Products', 'Settings'])
    await expect(button(tiles, name)).toBeVisible();
  await look(page, 'home');
  await button(tiles, 'Products').click();
  await expect(text(page, 'No products yet')).toBeVisible();
  await look(page, 'products-empty');
});

test('check 4: a cash sale made offline survives a reload and reaches a second device', async ({
  openTill,
}) => {
  const till = await openTill(PHONE);
  await addProduct(till, 'Kopi Susu', '22.000');
  await openShift(till, '100.000');
  const ownersDevice = await openTill();
  await openView(ownersDevice, 'Sales');

  await goOffline(till);
  await openView(till, 'Order');
  await addItem(till, 'Kopi Susu');
  await goToPayment(till);
  await look(till, 'payment');
  await payCash(till, '50.000');
  await expectFigures(till, {Change: 'Rp28.000'});
  await startNextSale(till);
  await expect(badge(till)).toHaveText('Offline (1 pending)');

  await till.reload();
  await expect(badge(till)).toHaveText('Offline (1 pending)');
  await expect(button(ownersDevice, /Rp22\.000/)).toHaveCount(0);

  await goOnline(till);
  await expect(button(ownersDevice, /Rp22\.000/)).toHaveCount(1);
});

test('check 11: closing a shift shows the difference', async ({openTill, backOffice}) => {
  await backOffice.addProduct('Paket Kantor', 250_000);
  await backOffice.sync();
  const till = await openTill();
  await openShift(till, '100.000');
  await openView(till, 'Order');
  await addItem(till, 'Paket Kantor');
  await goToPayment(till);
  await payCash(till, '300.000');
  await startNextSale(till);

  await closeShift(till, '345.000');
  await expectFigures(till, {
    'Expected cash': 'Rp350.000',
    'Counted cash': 'Rp345.000',
    Difference: '-Rp5.000',
  });
});

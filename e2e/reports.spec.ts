import {randomUUID} from 'node:crypto';
import {mustGet} from '@pos/core';
import {button, radio, sheet, text, textbox} from './drivers/controls';
import {addItem, payExactCash} from './drivers/order';
import {chooseDates, chooseReport, download, expectRows, figuresOf, stat} from './drivers/reports';
import {goOffline, goOnline, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, test} from './support/test';

const AREN = 'Kopi "Aren", Café';

test('an owner follows a sale from Home to its receipt, and exports it', async ({
  backOffice,
  openTill,
}) => {
  const page = await openTill();
  await expect(text(page, 'Three steps to your first sale')).toBeVisible();
  await look(page, 'home-new');
  await openView(page, 'Reports');
  await expect(text(page, /^Nothing here for these days/)).toBeVisible();
  await look(page, 'report-empty');
  await openView(page, 'Home');

  const {id} = await backOffice.addProduct(AREN, 20_000);
  const large = {id: randomUUID(), name: 'Large', priceDelta: 5000};
  await backOffice.do('product.save', {id, changes: {}, variants: [large]});
  const regular = backOffice.line(mustGet(backOffice.store, 'product', id), 2);
  const inLarge = {variantId: large.id, variantName: 'Large', unitPrice: 25_000, qtyMilli: 1000};
  const formula = await backOffice.addProduct('=1+1', 5000);
  await backOffice.openShift();
  const saleId = await backOffice.sell([regular, {...regular, id: randomUUID(), ...inLarge}]);
  await backOffice.sell([backOffice.line(formula)]);
  await backOffice.sync();
  await expect(stat(page, 'Total')).toContainText('Rp70.000');
  await expect(stat(page, 'Gross profit')).toContainText('Unknown');
  await look(page, 'home-first-sales');

  await button(page, 'Open the report: By product').click();
  await expectRows(page, [AREN, '=1+1']);
  await button(page, 'Sort by Product').click();
  await expectRows(page, ['=1+1', AREN]);
  await textbox(page, 'Search the table').fill('aren');
  await expectRows(page, [AREN]);

  const csv = await download(page, 'Export CSV');
  expect(csv.bytes.toString()).toMatch(
    /^\uFEFFProduct,Total,.*\r\n'=1\+1,5000,.*\r\n"Kopi ""Aren"", Café",65000,.*\r\nTotal,70000,/,
  );
  const image = await download(page, 'Export image');
  expect(image.name).toMatch(/^product_[\d-]+_[\d-]+\.png$/);
  expect(image.bytes.subarray(1, 4).toString()).toBe('PNG');

  await button(page, AREN).click();
  await expectRows(page, [AREN, `${AREN} (Large)`]);
  await button(page, `${AREN} (Large)`).click();
  const receiptNo = (await backOffice.store.fetch('sale', saleId))?.receiptNo ?? '';
  await expect(figuresOf(page, receiptNo)).toContainText('Rp25.000');
  await button(page, receiptNo).click();
  await expect(sheet(page)).toContainText('65.000');
});

test('offline, reports cover this outlet with its unsent sales', async ({backOffice, openTill}) => {
  await backOffice.addProduct('Kopi Susu', 20_000);
  await backOffice.do('outlet.save', {id: randomUUID(), changes: {name: 'Dago'}});
  await backOffice.sync();
  const page = await openTill();
  await openShift(page, '100000');
  await goOffline(page);
  await openView(page, 'Order');
  await addItem(page, 'Kopi Susu');
  await payExactCash(page);

  await openView(page, 'Reports');
  await expect(text(page, /^Offline: Braga .* Other outlets need a connection\.$/)).toBeVisible();
  await chooseReport(page, 'By payment type');
  await expect(figuresOf(page, 'Cash')).toContainText('Rp20.000');
  await look(page, 'report-offline');

  await chooseDates(page, '2020-02-01', '2020-01-01');
  await expect(sheet(page)).toContainText('The last day cannot be before the first.');
  await sheet(page).getByLabel('Last day').fill('2020-03-01');
  await button(sheet(page), 'Show report').click();
  await expect(text(page, /^These days need a connection/)).toBeVisible();
  await look(page, 'report-failed');

  await radio(page, '7 days').click();
  await goOnline(page);
  await expect(text(page, /^Offline: Braga/)).toBeHidden();
  await expect(figuresOf(page, 'Cash')).toContainText('Rp20.000');
});

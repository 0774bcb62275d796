import {randomUUID} from 'node:crypto';
import {button, expectFigures, fill, text, textbox} from './drivers/controls';
import {badge, goOffline, goOnline} from './drivers/shell';
import {addLine, formLine, openStockForm, saveStockForm, stockRow} from './drivers/stock';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

test('check 8: a transfer of 4 leaves 6 and 4, and two linked movements', async ({
  openTill,
  backOffice,
}) => {
  const page = await openTill();
  await backOffice.do('outlet.save', {id: randomUUID(), changes: {name: 'Dago'}});
  await backOffice.addProduct('Susu UHT', 18_000);
  await backOffice.sync();

  await openStockForm(page, 'Purchase');
  await addLine(page, 'Susu UHT', {Quantity: '10', 'Cost per unit': '8.000'});
  await expectFigures(page, {Total: 'Rp80.000'});
  await look(page, 'stock-purchase');
  await saveStockForm(page, 'Purchase');

  await goOffline(page);
  await openStockForm(page, 'Transfer');
  await addLine(page, 'Susu UHT', {Quantity: '4'});
  await look(page, 'stock-transfer');
  await saveStockForm(page, 'Transfer');
  await expect(stockRow(page, 'Susu UHT')).toHaveText('Susu UHT6');
  await expect(badge(page)).toHaveText('Offline (1 pending)');
  await goOnline(page);

  await page.getByRole('checkbox', {name: 'All outlets'}).click();
  const outlets = formLine(page, 'Susu UHT').getByRole('button');
  await expect(outlets).toHaveText(['Braga6', 'Dago4']);
  await look(page, 'stock-outlets');
  await outlets.first().click();
  await expect(text(page, /^To Dago/)).toBeVisible();
  await expect(text(page, '-4')).toBeVisible();
  await look(page, 'stock-ledger');
  await button(page, 'Back').click();
  await outlets.last().click();
  await expect(text(page, /^From Braga/)).toBeVisible();
  await expectFigures(page, {'In stock': '4', 'Average cost': 'Rp8.000'});
});

test('a scanned count survives a reload offline, and an adjustment needs its reason', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Mi Goreng', 3500, {barcode: '0089686010947'});
  await backOffice.addProduct('Gula Aren', 30_000, {sku: 'GA-1', soldByWeight: true});
  await backOffice.sync();
  const page = await openTill(PHONE);
  await goOffline(page);

  await openStockForm(page, 'Stock take');
  await look(page, 'stock-empty-form');
  await addLine(page, 'Gula Aren', {Counted: '7,5'});
  const counted = textbox(formLine(page, 'Mi Goreng'), 'Counted');
  for (const total of ['1', '2']) {
    await fill(page, {'Scan or search to add': '089686010947'});
    await page.keyboard.press('Enter');
    await expect(counted).toHaveValue(total);
  }
  await look(page, 'stock-take');
  await openStockForm(page, 'Adjustment');
  await addLine(page, 'Mi Goreng', {Quantity: '3'});
  await button(page, 'Save adjustment').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await look(page, 'stock-adjust');

  await page.reload();
  await openStockForm(page, 'Stock take');
  await expect(counted).toHaveValue('2');
  await saveStockForm(page, 'Stock take');
  await openStockForm(page, 'Adjustment');
  await addLine(page, 'Mi Goreng', {Quantity: '3', Reason: 'Dimakan tikus'});
  await saveStockForm(page, 'Adjustment');
  await expect(badge(page)).toHaveText('Offline (2 pending)');
  await goOnline(page);

  await expect(stockRow(page, 'Gula Aren')).toHaveText('Gula ArenGA-17,5');
  await expect(stockRow(page, 'Mi Goreng')).toHaveText('Mi GorengBelow zero-1');
  await expect(text(page, /^Some stock is below zero/)).toBeVisible();
  await look(page, 'stock-levels');
});

import {readFile} from 'node:fs/promises';
import {sample} from '../tests/catalogue/importing';
import {enterCredentials} from './drivers/auth';
import {button, expectFigures, fill, radio, sheet, text, textbox} from './drivers/controls';
import {
  addPriceLevel,
  addProduct,
  chooseCatalogueFile,
  chooseInCatalogueMenu,
  productCard,
  saveProduct,
} from './drivers/products';
import {badge} from './drivers/shell';
import {look} from './support/look';
import {expect, test} from './support/test';

test('an edit keeps what another device changed meanwhile, and a delete can be undone', async ({
  openTill,
  backOffice,
}) => {
  const page = await openTill();
  await addPriceLevel(page, 'Wholesale');
  await addProduct(page, 'Latte', '20.000', {
    category: 'Kopi',
    tracked: true,
    variants: {Large: '5000'},
    fields: {'Wholesale price': '17000', 'Variant 2 barcode': '007'},
  });
  await expect(productCard(page, 'Latte')).toHaveText(
    'LatteFrom Rp20.000Kopi · 2 variantsOut of stock',
  );
  const latte = async () => {
    await backOffice.sync();
    return backOffice.store.list('product')[0];
  };
  await expect.poll(latte).toMatchObject({variants: [{name: 'Regular'}, {barcode: '007'}]});

  await productCard(page, 'Latte').click();
  await look(page, 'product-form');
  await backOffice.do('product.save', {
    id: (await latte())?.id ?? '',
    changes: {name: 'Kopi Latte'},
  });
  await backOffice.sync();
  await radio(sheet(page), 'Percentage').click();
  await button(sheet(page), 'Set per outlet').click();
  await fill(sheet(page), {'Percentage of the line': '2,5', 'Retail price at Braga': '50,5'});
  await button(sheet(page), 'Save').click();
  await expect(text(page, 'Type whole rupiah, such as 50.000.')).toBeVisible();
  await look(page, 'product-form-outlets');
  await textbox(sheet(page), 'Retail price at Braga').fill('22000');
  await saveProduct(page);
  await expect(productCard(page, 'Kopi Latte')).toContainText('From Rp22.000');
  await expect.poll(latte).toMatchObject({commission: {kind: 'pct', value: 250}});

  await productCard(page, 'Kopi Latte').click();
  await button(sheet(page), 'Delete product').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No products yet')).toBeVisible();
  await look(page, 'products-deleted');
  await button(page, 'Undo').click();
  await expect(productCard(page, 'Kopi Latte')).toBeVisible();
  await chooseInCatalogueMenu(page, 'Price levels');
  await look(page, 'price-levels');
});

test("an owner imports Loyverse's export, and the product's own export changes nothing", async ({
  openTill,
}) => {
  const page = await openTill();
  await chooseInCatalogueMenu(page, 'Import products');
  await look(page, 'import-empty');
  await chooseCatalogueFile(page, 'notes.csv', 'just some words');
  await expect(text(page, /^No header was found/)).toBeVisible();

  await chooseCatalogueFile(
    page,
    'export_items.csv',
    `${sample('loyverse')}teh,10009,Teh,,,N,,,,,,,,8.99E+12\n`,
  );
  await expectFigures(sheet(page), {'New products': '5', 'Left out': '1', 'New categories': '2'});
  await expect(text(page, 'Row 9 · Barcode')).toBeVisible();
  await expect(text(page, /^A store in the file has no outlet/)).toBeVisible();
  await look(page, 'import-preview');
  await button(sheet(page), 'Import').click();
  await expect(text(page, 'The import is complete.')).toBeVisible();
  await look(page, 'import-done');
  await button(sheet(page), 'Done').click();

  await expect(productCard(page, 'Biji Kopi "Gayo", Café')).toContainText('2,285 left');
  await expect(badge(page)).toHaveText('Online');
  await look(page, 'products');
  await radio(page, 'Minuman').click();
  await fill(page, {'Search by name or code': '0089686'});
  await expect(page.getByRole('button', {name: /Rp\d/})).toHaveCount(2);

  const download = page.waitForEvent('download');
  await chooseInCatalogueMenu(page, 'Export products');
  const exported = await readFile(await (await download).path(), 'utf8');
  await chooseInCatalogueMenu(page, 'Import products');
  await chooseCatalogueFile(page, 'products.csv', exported);
  await expectFigures(sheet(page), {'New products': '0', Unchanged: '5'});
  await expect(button(sheet(page), 'Import')).toBeDisabled();
});

test('during the first pull a till says that it is loading, and offers nothing to scan into', async ({
  openDevice,
  owner,
}) => {
  const page = await openDevice({serviceWorkers: 'block'});
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route('**/sync/pull*', route => released.then(() => route.continue()));
  await enterCredentials(page, owner.email);
  await expect(text(page, /^Fetching your products/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  release();
  await expect(badge(page)).toHaveText('Online');
});

import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import QRCode from 'qrcode';
import type {TestTill} from '../tests/support/testTill';
import {signIn} from './drivers/auth';
import {
  button,
  expectFigures,
  expectNotice,
  fill,
  radio,
  sheet,
  text,
  textbox,
} from './drivers/controls';
import {
  addItem,
  cartLine,
  cartOf,
  choose,
  chooseLevel,
  payExactCash,
  productTile,
  reopenOrder,
  reviewCart,
  saveOrder,
  scan,
  searchBox,
} from './drivers/order';
import {addPriceLevel, addProduct} from './drivers/products';
import {attachPrinter} from './drivers/sales';
import {badge, goOffline, goOnline, openSetting, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

const COFFEE_CODE = '8991234567891';

async function stockTheMenu(backOffice: TestTill) {
  const [drinks, food] = [randomUUID(), randomUUID()];
  await backOffice.do('category.save', {id: drinks, changes: {name: 'Minuman'}});
  await backOffice.do('category.save', {id: food, changes: {name: 'Makanan'}});
  const drink = {categoryId: drinks, tracked: false};
  await backOffice.addProduct('Kopi Susu', 22_000, {...drink, barcode: COFFEE_CODE});
  await backOffice.addProduct('Es Teh Manis', 8000, {...drink, sku: 'TEH-01'});
  await backOffice.addProduct('Teh Tarik', 15_000, {...drink, sku: 'TEH-01'});
  await backOffice.addProduct('Roti Bakar Cokelat Keju Spesial', 18_000, {categoryId: food});
  await backOffice.addProduct('Biji Kopi Gayo', 12_500, {tracked: false, soldByWeight: true});
  await backOffice.sync();
}

async function storedSales(backOffice: TestTill) {
  await backOffice.sync();
  return (await backOffice.store.filed('sale', backOffice.store.today())).sort(
    (a, b) => a.at - b.at,
  );
}

const expectTotal = (page: Page, total: string) => expectFigures(cartOf(page), {Total: total});

test('check 2: a Large at Wholesale is priced 22,000, and the level reprices the line', async ({
  openTill,
}) => {
  const till = await openTill();
  await addPriceLevel(till, 'Wholesale');
  await addProduct(till, 'Latte', '20.000', {
    fields: {'Wholesale price': '17.000'},
    variants: {Large: '5.000'},
  });
  await openView(till, 'Order');
  await chooseLevel(till, 'Wholesale');
  await addItem(till, 'Latte');
  await look(till, 'order-variants');
  await choose(till, 'Large');
  await expect(cartLine(till, 'Latte (Large)')).toContainText('Rp22.000');

  await chooseLevel(till, 'Retail');
  await expect(cartLine(till, 'Latte (Large)')).toContainText('Rp25.000');
});

test('scenario 22: scans count wherever the focus is, and a sale needs no mouse', async ({
  openTill,
  backOffice,
}) => {
  await stockTheMenu(backOffice);
  const till = await openTill();
  await openShift(till, '100.000');
  const printer = await attachPrinter(till);
  await openSetting(till, 'Printer');
  await till.getByRole('switch', {name: 'Kitchen slips'}).click();
  await openView(till, 'Order');
  await expect(productTile(till, 'Kopi Susu')).toBeVisible();

  await scan(till, COFFEE_CODE, 90);
  await expectTotal(till, 'Rp22.000');
  await till.keyboard.press('F2');
  await expect(textbox(sheet(till), 'Quantity')).toBeFocused();
  await scan(till, COFFEE_CODE);
  await expect(textbox(sheet(till), 'Quantity')).toHaveValue('2');
  await till.keyboard.press('Enter');
  await expectTotal(till, 'Rp44.000');

  await till.keyboard.type('899123\n');
  await expectNotice(till, 'Nothing matches “899123”');
  await expect(searchBox(till)).toHaveValue('899123');
  await expectTotal(till, 'Rp44.000');

  await till.keyboard.type('teh-01\n');
  await expect(text(sheet(till), 'Which item?')).toBeVisible();
  await till.keyboard.press('Enter');
  await expect(till.getByRole('dialog')).toHaveCount(0);
  await till.keyboard.press('PageDown');
  await till.keyboard.type('gayo\n');
  await expect(textbox(sheet(till), 'Weight (kg)')).toBeFocused();
  await till.keyboard.type('0,285\n');
  await expect(cartLine(till, 'Biji Kopi Gayo')).toContainText('Rp3.563');
  await till.keyboard.type('roti\n');
  await expect(cartLine(till, 'Roti Bakar Cokelat Keju Spesial')).toContainText(
    'It will go negative',
  );
  await look(till, 'order');

  await till.keyboard.press('F8');
  await scan(till, COFFEE_CODE);
  await expectTotal(till, 'Rp22.000');
  await expect
    .poll(async () => (await storedSales(backOffice)).map(sale => sale.total))
    .toEqual([65_563]);
  await expect.poll(() => printer.pages).toEqual([expect.stringContaining('2 x Kopi Susu')]);

  await till.context().route('**/sync/pull*', () => undefined);
  await till.reload();
  await openView(till, 'Order');
  await expectTotal(till, 'Rp22.000');
  await scan(till, '8990000000001');
  await expectNotice(till, 'The catalogue is still loading');
});

test('on a phone a sale is two taps, and a cart survives a restart but is never sold twice', async ({
  openTill,
  backOffice,
}) => {
  await stockTheMenu(backOffice);
  const till = await openTill(PHONE);
  await openShift(till, '100.000');
  await openView(till, 'Order');
  await goOffline(till);
  await addItem(till, 'Kopi Susu');
  await payExactCash(till);
  await look(till, 'order-sold');
  await addItem(till, 'Teh Tarik');
  await reviewCart(till);
  await radio(till, 'Delivery').click();
  await fill(sheet(till), {Name: 'Bu Rina', Address: 'Jl. Braga 12, Bandung'});
  await button(sheet(till), 'Save').click();
  await cartLine(till, 'Teh Tarik').getByRole('button').first().click();
  await fill(sheet(till), {Quantity: '2', Note: 'Tanpa es'});
  await look(till, 'order-line');
  await button(sheet(till), 'Save').click();
  await look(till, 'order-cart');

  await till.reload();
  await openView(till, 'Order');
  await expect(button(till, /^Cart \(2\) · Bu Rina.*Rp30\.000/)).toBeVisible();
  // From here the cart cannot be written, as if the till died just after storing the sale.
  await till.evaluate(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key !== 'persist:cart') return put.call(this, value, key);
      document.body.dataset.cartLost = '';
      return put.call(this, value, 'lost');
    };
  });
  await payExactCash(till);
  await till.waitForFunction(() => 'cartLost' in document.body.dataset);
  await till.reload();
  await openView(till, 'Order');
  await expect(button(till, /^Cart \(0\)/)).toBeVisible();
  await expect(badge(till)).toHaveText('Offline (2 pending)');

  await goOnline(till);
  const [first, second] = await storedSales(backOffice);
  expect(first).toMatchObject({total: 22_000});
  expect(second).toMatchObject({
    total: 30_000,
    terms: {type: 'delivery'},
    lines: [{note: 'Tanpa es'}],
  });
  expect(await backOffice.store.fetch('contact', second?.orderId ?? '')).toMatchObject({
    address: 'Jl. Braga 12, Bandung',
  });
});

test('a saved order shows another till’s lines, and nothing typed is lost on the way', async ({
  openTill,
  backOffice,
}) => {
  await stockTheMenu(backOffice);
  const till = await openTill();
  await openView(till, 'Order');
  await addItem(till, 'Kopi Susu');
  await saveOrder(till);
  await expectTotal(till, 'Rp0');
  await addItem(till, 'Teh Tarik');
  await reopenOrder(till, 'Kopi Susu');
  await look(till, 'order-leave');
  await button(sheet(till), 'Save order').click();
  await addItem(till, 'Es Teh Manis');
  await expectTotal(till, 'Rp30.000');

  const coffeeOrder = () =>
    backOffice.store.list('order').find(({lines}) => lines[0]?.name === 'Kopi Susu');
  await expect.poll(() => backOffice.sync().then(coffeeOrder)).toBeDefined();
  const {id: orderId = '', lines = []} = coffeeOrder() ?? {};
  const cake = backOffice.line(await backOffice.addProduct('Bolu', 10_000));
  await backOffice.do('order.edit', {orderId, terms: backOffice.terms(), add: [cake]});
  await backOffice.sync();
  await expectTotal(till, 'Rp40.000');

  await backOffice.openShift();
  await backOffice.sell([...lines, cake], {orderId});
  await backOffice.sync();
  await expectNotice(till, 'That order has been paid. What you added is still in the cart.');
  await expectTotal(till, 'Rp8.000');

  await button(till, 'Open orders (1)').click();
  await look(till, 'order-open');
  await button(sheet(till), /^Cancel order:/).click();
  await button(sheet(till), 'Cancel order').click();
  await expect(text(sheet(till), /^No open orders/)).toBeVisible();
});

test('the camera adds one item for one showing with no network, and its button hides once denied', async ({
  openDevice,
  owner,
  backOffice,
}) => {
  await stockTheMenu(backOffice);
  const till = await openDevice(PHONE);
  // A stand-in camera that films the code the first time, and is denied the next.
  await till.addInitScript(
    picture => {
      const {mediaDevices, permissions} = navigator;
      let asked = false;
      permissions.query = async () => ({state: 'prompt'}) as PermissionStatus;
      mediaDevices.enumerateDevices = async () => [{kind: 'videoinput'} as MediaDeviceInfo];
      mediaDevices.getUserMedia = async () => {
        if (asked) throw new DOMException('Denied', 'NotAllowedError');
        asked = true;
        const canvas = Object.assign(document.createElement('canvas'), {width: 240, height: 240});
        const image = Object.assign(new Image(), {src: picture});
        setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0, 240, 240), 100);
        return canvas.captureStream();
      };
    },
    await QRCode.toDataURL(COFFEE_CODE),
  );
  await signIn(till, owner.email);
  await goOffline(till);
  await openView(till, 'Order');

  await button(till, 'Scan with the camera').click();
  await expectFigures(sheet(till), {'Kopi Susu': '× 1'});
  await till.waitForTimeout(1000);
  await look(till, 'order-camera');
  await button(sheet(till), 'Done').click();
  await expect(button(till, /^Cart \(1\)/)).toBeVisible();

  await button(till, 'Scan with the camera').click();
  await expectNotice(till, 'The camera cannot be used');
  await expect(button(till, 'Scan with the camera')).toHaveCount(0);
});

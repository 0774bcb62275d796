import {randomUUID} from 'node:crypto';
import {LOYALTY_ID, mustGet} from '@pos/core';
import type {Page} from '@playwright/test';
import QRCode from 'qrcode';
import vectors from '../core/test/fixtures/qris.json' with {type: 'json'};
import type {TestTill} from '../tests/support/testTill';
import {button, expectFigures, expectNotice, radio, sheet, text, textbox} from './drivers/controls';
import {addItem, goToPayment, reopenOrder, scan} from './drivers/order';
import {
  chooseTender,
  handBackPayments,
  nextBill,
  payBy,
  payCash,
  splitByLine,
  splitEqually,
  uploadQris,
} from './drivers/payment';
import {attachPrinter} from './drivers/sales';
import {goOffline, goOnline, openSetting, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

async function ringUp(page: Page, ...items: string[]) {
  await openView(page, 'Order');
  for (const name of items) await addItem(page, name);
  await goToPayment(page);
}

/** Waits for the server to hold exactly one sale, and returns it. */
async function theSale(backOffice: TestTill) {
  const sales = async () => {
    await backOffice.sync();
    return backOffice.store.filed('sale', backOffice.store.today());
  };
  await expect.poll(sales).toHaveLength(1);
  return (await sales())[0];
}

test('a split bill is paid offline by static QRIS, card and rounded cash, and is one sale', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Latte', 24_850);
  await backOffice.addProduct('Pisang Goreng', 15_000);
  const changes = {taxBps: 1000, cashRounding: 100} as const;
  await backOffice.do('outlet.save', {id: backOffice.outletId, changes});
  await backOffice.sync();
  const till = await openTill(PHONE);
  await openSetting(till, 'Static QRIS');
  await uploadQris(till, Buffer.from('not an image'));
  await expectNotice(till, 'Choose a PNG, JPEG or WebP');
  await look(till, 'static-empty');
  await uploadQris(till, await QRCode.toBuffer(vectors.cafe.static));
  await expect(text(till, 'KOPI SENJA UJI')).toBeVisible();
  await look(till, 'static-set');
  await button(till, 'Back').click();
  await openShift(till, '100.000');

  const printer = await attachPrinter(till);
  await goOffline(till);
  await ringUp(till, 'Latte', 'Latte', 'Pisang Goreng');
  await look(till, 'checkout');
  await splitEqually(till, 3);
  await expect(radio(till, 'Bill 1 · Rp23.724')).toBeVisible();
  await splitByLine(till, ['Latte']);
  await expectFigures(till, {'Amount due': 'Rp43.835'});

  await button(till, 'Bill details').click();
  await button(sheet(till), 'Print bill').click();
  await expect.poll(() => printer.pages.at(-1)).toMatch(/1 of 2[^]*43\.835/);
  await button(sheet(till), 'Close').click();

  await chooseTender(till, 'Dynamic QRIS');
  await expectNotice(till, 'Dynamic QRIS needs internet');
  await expect(button(till, 'Show QRIS code')).toBeDisabled();
  await chooseTender(till, 'Static QRIS');
  await expect(till.getByRole('img', {name: 'The outlet’s QRIS code'})).toBeVisible();
  await look(till, 'checkout-static');
  await payBy(till, 'Static QRIS', '20.000');
  await expectFigures(till, {'Amount left': 'Rp23.835'});
  await payBy(till, 'Card');
  await expect(text(till, 'Bill 1 is paid.')).toBeVisible();
  await look(till, 'bill-paid');
  await button(till, 'Print receipt').click();
  await expect.poll(() => printer.pages.at(-1)).toMatch(/Static QRIS\s+20\.000\s+Card\s+23\.835/);

  await nextBill(till);
  await expectFigures(till, {'Amount due': 'Rp27.335', 'In cash, rounded down': 'Rp27.300'});
  await button(till, '50.000').click();
  await expectFigures(till, {Change: 'Rp22.700'});
  await goOnline(till);
  expect(await theSale(backOffice)).toMatchObject({
    total: 71_170,
    payments: [
      {bill: 0, tender: 'qris_static', amount: 20_000},
      {bill: 0, tender: 'card', amount: 23_835},
      {bill: 1, tender: 'cash', amount: 27_300, tendered: 50_000},
      {bill: 1, tender: 'rounding', amount: 35},
    ],
  });
});

test('a closed shift, a mistyped amount, a scan and a double tap take nothing extra', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Paket Rapat', 101_200);
  await backOffice.addProduct('Air Putih', 0);
  await backOffice.sync();
  const till = await openTill();
  await ringUp(till, 'Paket Rapat');
  await expectNotice(till, 'No shift is open');
  await textbox(till, 'Opening float').fill('100.000');
  await button(till, 'Open shift').click();

  const tendered = textbox(till, 'Tendered');
  await payCash(till, '50,5');
  await expectNotice(till, 'Type whole rupiah');
  await expect(tendered).toHaveValue('50,5');
  await look(till, 'checkout-mistyped');
  await payBy(till, 'Card', '150.000');
  await expectNotice(till, 'Type at most Rp101.200');
  await chooseTender(till, 'Cash');
  await tendered.fill('');
  await scan(till, '8991002101234');
  await expectNotice(till, 'Scan ignored');
  await expect(tendered).toHaveValue('');
  await scan(till, '123456');
  await expectNotice(till, 'unusual amount');
  await expectFigures(till, {'Amount due': 'Rp101.200'});

  await tendered.fill('50.000');
  await button(till, 'Confirm payment').evaluate((confirm: HTMLElement) => {
    confirm.click();
    confirm.click();
  });
  await expectFigures(till, {'Amount left': 'Rp51.200'});
  await button(till, 'Confirm payment').click();
  await expectNotice(till, 'Type the cash handed over');
  await payCash(till, '50.000');
  await expectFigures(till, {'Amount left': 'Rp1.200'});

  await handBackPayments(till);
  await expectFigures(till, {'Amount due': 'Rp101.200'});
  await tendered.press('ArrowDown');
  await till.keyboard.type('60000\n');
  await expectFigures(till, {'Amount left': 'Rp41.200'});
  await till.keyboard.type('50000');
  await expectFigures(till, {Change: 'Rp8.800'});
  await look(till, 'checkout-change');
  await till.keyboard.press('Enter');
  const sale = await theSale(backOffice);
  expect(mustGet(backOffice.store, 'shift', sale?.shiftId ?? '').tenders).toEqual({
    cash: 41_200,
    card: 60_000,
  });

  await ringUp(till, 'Air Putih');
  await button(till, 'Complete sale').click();
  await expect(text(till, 'Rp0 paid in full')).toBeVisible();
});

test('the checkout works by keyboard, and its keys rest while a sheet is open', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Paket Rapat', 101_200);
  await backOffice.sync();
  const till = await openTill();
  const {keyboard} = till;
  await openShift(till, '100.000');
  await ringUp(till, 'Paket Rapat');
  await expect(textbox(till, 'Tendered')).toBeVisible();
  await keyboard.press('Escape');
  await expect(textbox(till, 'Tendered')).toBeHidden();
  await keyboard.press('F9');
  await expect(textbox(till, 'Tendered')).toBeVisible();

  await keyboard.press('F4');
  await radio(sheet(till), 'Split equally').click();
  for (const key of ['ArrowDown', 'F9', 'F8', 'Escape']) await keyboard.press(key);
  await expect(till.getByRole('dialog')).toHaveCount(0);
  await expectFigures(till, {'Amount due': 'Rp101.200'});

  await splitEqually(till, 2);
  await keyboard.press('ArrowDown');
  await expect(radio(till, 'Card')).toBeChecked();
  await keyboard.press('F9');
  await expect(text(till, 'Bill 1 is paid.')).toBeVisible();
  await keyboard.press('F9');
  await expect(textbox(till, 'Tendered')).toBeVisible();
  await keyboard.press('F8');
  expect((await theSale(backOffice))?.payments).toMatchObject([
    {bill: 0, tender: 'card', amount: 50_600},
    {bill: 1, tender: 'cash', amount: 50_600},
  ]);
});

test("a till takes over another's order and finishes it with points", async ({
  openTill,
  backOffice,
}) => {
  const [orderId, memberId, terminalId] = [randomUUID(), randomUUID(), randomUUID()];
  const add = [backOffice.line(await backOffice.addProduct('Nasi Goreng', 55_000))];
  await backOffice.do('loyalty.save', {
    id: LOYALTY_ID,
    changes: {earnPer: 10_000, redeemValue: 1000},
  });
  await backOffice.do('member.enrol', {id: memberId, name: 'Dewi', phone: '6281200011122'});
  await backOffice.do('points.adjust', {memberId, delta: 40, reason: 'Welcome'});
  await backOffice.sync();
  const till = await openTill();
  await openShift(till, '100.000');

  const changes = {outletId: backOffice.outletId, name: 'Terrace', active: true};
  await backOffice.do('terminal.save', {id: terminalId, changes});
  backOffice.terminalId = terminalId;
  const shiftId = await backOffice.openShift();
  const tableId = randomUUID();
  await backOffice.do('table.save', {id: tableId, changes: {label: 'T7'}});
  await backOffice.do('order.edit', {orderId, tableId, terms: backOffice.terms({memberId}), add});
  const payment = {id: randomUUID(), shiftId, tender: 'cash', amount: 25_000} as const;
  await backOffice.do('payment.take', {orderId, payment});
  await backOffice.sync();

  await openView(till, 'Order');
  await reopenOrder(till, 'Rp55.000');
  await goToPayment(till);
  await look(till, 'take-over');
  await button(till, 'Take over').click();
  await payBy(till, 'Points', '31');
  await expectNotice(till, 'from 1 to 30');
  await look(till, 'points');
  await payBy(till, 'Points', '30');
  expect(await theSale(backOffice)).toMatchObject({
    source: 'pos',
    tableLabels: ['T7'],
    payments: [payment, {points: 30}],
  });
  expect(mustGet(backOffice.store, 'member', memberId).points).toBe(40 - 30 + 5);
});

import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {addDays} from '@pos/core';
import {button, expectFigures, fill, radio, sheet, text, textbox} from './drivers/controls';
import {
  addItem,
  cartOf,
  chooseMember,
  choosePromotion,
  enrolMember,
  enterVoucher,
  payExactCash,
} from './drivers/order';
import {goOffline, goOnline, openSetting, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

async function save(page: Page): Promise<void> {
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('check 3: 100,000 with a 10% promotion, a 2,000 fee and 10% tax is 101,200', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Paket Keluarga', 60_000, {tracked: false});
  await backOffice.addProduct('Paket Berdua', 40_000, {tracked: false});
  await backOffice.do('outlet.save', {id: backOffice.outletId, changes: {taxBps: 1000}});
  await backOffice.sync();
  const till = await openTill();
  await openSetting(till, 'Fees');
  await button(till, 'Add fee').click();
  await radio(sheet(till), 'Fixed amount').click();
  await fill(sheet(till), {Name: 'Kemasan', Amount: '2.000'});
  await look(till, 'fee-form');
  await save(till);
  await openView(till, 'Promotions');
  await button(till, 'Add promotion').click();
  await fill(sheet(till), {Name: 'Senja Hemat', Percent: '110', 'Minimum spend': '75.000'});
  await button(sheet(till), 'Save').click();
  await expect(text(sheet(till), 'Type a percentage from 0 to 100.')).toBeVisible();
  await fill(sheet(till), {Percent: '10'});
  await look(till, 'promotion-form');
  await save(till);
  await look(till, 'promotions');

  await openShift(till, '100.000');
  await openView(till, 'Order');
  await addItem(till, 'Paket Keluarga');
  await choosePromotion(till, 'Senja Hemat');
  await expect(text(till, 'Senja Hemat applies after Rp15.000 more.')).toBeVisible();
  await addItem(till, 'Paket Berdua');
  await expectFigures(cartOf(till), {
    Subtotal: 'Rp100.000',
    'Senja Hemat': '-Rp10.000',
    Kemasan: 'Rp2.000',
    'Tax 10%': 'Rp9.200',
    Total: 'Rp101.200',
  });
  await look(till, 'order-totals');
  await payExactCash(till);
  await expect
    .poll(() =>
      backOffice.sync().then(() => backOffice.store.filed('sale', backOffice.store.today())),
    )
    .toMatchObject([{subtotal: 100_000, discount: 10_000, fees: 2000, tax: 9200, total: 101_200}]);
});

test('check 9: a member enrolled offline pays 55,000 and has 5 points', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Paket Sarapan', 55_000, {tracked: false});
  await backOffice.sync();
  const till = await openTill();
  await openView(till, 'Promotions');
  await radio(till, 'Points').click();
  await button(till, 'Change rates').click();
  await fill(sheet(till), {'Spend for one point': '10.000', 'Value of one point': '100'});
  await save(till);
  await look(till, 'loyalty');
  await openShift(till, '100.000');

  await goOffline(till);
  await openView(till, 'Order');
  await addItem(till, 'Paket Sarapan');
  await enrolMember(till, 'Sari Dewi', '0812 3456 7890');
  await payExactCash(till);
  await chooseMember(till, '+62 812-34', 'Sari Dewi 0812-3456-7890 5 pts');
  await goOnline(till);

  await openView(till, 'Members');
  await fill(till, {'Phone number or name': '7890'});
  await look(till, 'members');
  await button(till, /^Sari Dewi/).click();
  await expectFigures(till, {'Points balance': '5'});
  await expect(text(till, 'Earned on a sale')).toBeVisible();
  await button(till, 'Adjust points').click();
  await fill(sheet(till), {Points: '20'});
  await button(sheet(till), 'Save').click();
  await expect(text(sheet(till), 'Fill this in.')).toBeVisible();
  await fill(sheet(till), {Reason: 'Ulang tahun'});
  await save(till);
  await expectFigures(till, {'Points balance': '25'});
  await expect(text(till, 'Ulang tahun')).toBeVisible();
  await look(till, 'member');
});

test('an exported voucher works once, and a refused code says why and stays typed', async ({
  openTill,
  backOffice,
}) => {
  await backOffice.addProduct('Kopi Susu', 22_000, {tracked: false});
  const [id, today] = [randomUUID(), backOffice.store.today()];
  const days = {startsOn: addDays(today, -7), endsOn: addDays(today, 7)};
  await backOffice.do('promotion.save', {
    id,
    changes: {name: 'Kupon', kind: 'fixed', value: 5000, needsVoucher: true, ...days},
  });
  await backOffice.do('vouchers.issue', {
    promotionId: id,
    expiresOn: addDays(today, -1),
    codes: ['LAMA'],
  });
  await backOffice.sync();
  const till = await openTill(PHONE);
  await openView(till, 'Promotions');
  await radio(till, 'Vouchers').click();
  await button(till, 'Issue vouchers').click();
  await fill(sheet(till), {'Number of codes': '3'});
  await look(till, 'vouchers-issue');
  await button(sheet(till), 'Issue').click();
  await look(till, 'vouchers-batch');
  const download = till.waitForEvent('download');
  await button(sheet(till), 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  const codes = csv.match(/^[2-9A-Z]{10}(?=,Kupon,)/gm) ?? [];
  expect(new Set(codes).size).toBe(3);
  const code = codes[0] ?? '';
  await button(sheet(till), 'Close').click();

  await openShift(till, '100.000');
  await till.setViewportSize({width: 1280, height: 800});
  await openView(till, 'Order');
  await addItem(till, 'Kopi Susu');
  await enterVoucher(till, 'lama');
  await expect(text(sheet(till), 'Voucher LAMA has expired. Ask for another code.')).toBeVisible();
  await expect(textbox(sheet(till), 'Voucher code')).toHaveValue('lama');
  await look(till, 'order-offers');
  await fill(sheet(till), {'Voucher code': code.toLowerCase()});
  await button(sheet(till), 'Apply voucher').click();
  await expectFigures(cartOf(till), {Kupon: '-Rp5.000', Total: 'Rp17.000'});
  await payExactCash(till);

  await addItem(till, 'Kopi Susu');
  await enterVoucher(till, code);
  await expect(
    text(sheet(till), `Voucher ${code} has been used. Ask for another code.`),
  ).toBeVisible();
});

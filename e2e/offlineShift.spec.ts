import {cashDifference, expectedCash, LOYALTY_ID} from '@pos/core';
import {button, expectFigures, expectNotice, fill, sheet, text} from './drivers/controls';
import {addItem, enrolMember, goToPayment, payExactCash} from './drivers/order';
import {payCash} from './drivers/payment';
import {attachPrinter, closeSheet, findSale, receiptOf, startRefund} from './drivers/sales';
import {badge, goOffline, goOnline, openSetting, openView} from './drivers/shell';
import {closeShift, moveCash, openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, test} from './support/test';

test('a whole shift offline, with a printer fault, ends in a drawer that reconciles on the server', async ({
  openTill,
  backOffice,
}) => {
  const coffee = await backOffice.addProduct('Kopi Susu', 22_000);
  await backOffice.addProduct('Roti Bakar', 18_000);
  await backOffice.do('loyalty.save', {
    id: LOYALTY_ID,
    changes: {earnPer: 10_000, redeemValue: 100},
  });
  await backOffice.sync();
  const till = await openTill();
  const printer = await attachPrinter(till);
  await goOffline(till);
  await openSetting(till, 'Printer');
  await till.getByRole('switch', {name: 'Print every receipt'}).click();
  await till.getByRole('switch', {name: 'Kitchen slips'}).click();
  await openShift(till, '100.000');

  await printer.set('jammed');
  await openView(till, 'Order');
  for (const name of ['Kopi Susu', 'Kopi Susu', 'Roti Bakar']) await addItem(till, name);
  await enrolMember(till, 'Dewi', '0812 3456 7890');
  await goToPayment(till);
  await payCash(till, '100.000');
  await expectFigures(till, {Change: 'Rp38.000'});
  await expectNotice(till, 'Not printed: 2');
  await look(till, 'sale-done');

  await printer.set('ready');
  await addItem(till, 'Roti Bakar');
  await payExactCash(till);
  await openView(till, 'Sales');
  await button(till, 'Show').click();
  await look(till, 'print-queue');
  await button(sheet(till), 'Print all').click();
  await expect
    .poll(() => printer.pages)
    .toEqual([
      expect.stringMatching(/-002[^]*Total +Rp18\.000/),
      expect.stringMatching(/KITCHEN[^]*-002[^]*1 x Roti Bakar/),
      expect.stringMatching(/-001[^]*Member +Dewi[^]*Total +Rp62\.000[^]*Points earned +6/),
      expect.stringMatching(/KITCHEN[^]*-001[^]*2 x Kopi Susu/),
    ]);
  expect(printer.pages.join()).not.toContain('COPY');
  await closeSheet(till);

  await findSale(till, '62.000');
  const form = await startRefund(till, {'Kopi Susu': '3'}, 'Terlalu manis');
  await expectNotice(till, 'Type a quantity from 0 to 2.');
  await fill(form.getByRole('group', {name: 'Kopi Susu'}), {Qty: '1'});
  await look(till, 'refund');
  await button(form, 'Refund Rp22.000').click();
  await expect(text(receiptOf(till), 'Reason: Terlalu manis')).toBeVisible();
  await look(till, 'refund-receipt');
  await closeSheet(till);
  await expect(button(till, /Has a refund Not sent yet/)).toBeVisible();

  await moveCash(till, 'Cash out', '20.000', 'Es batu');
  await look(till, 'shift');
  await till.reload();
  await closeShift(till, '138.000');
  await expectFigures(sheet(till), {
    'Cash payments': '80.000',
    'Cash handed back': '-22.000',
    'Expected cash': 'Rp138.000',
    Difference: 'Rp0',
  });
  await look(till, 'shift-report');
  await closeSheet(till);
  await expect(badge(till)).toHaveText(/^Offline \(\d pending\)$/);

  await goOnline(till);
  await backOffice.sync();
  const {store} = backOffice;
  const shifts = await store.filed('shift', store.today());
  expect(shifts.map(shift => [expectedCash(shift), cashDifference(shift)])).toEqual([[138_000, 0]]);
  expect(await store.filed('sale', store.today())).toHaveLength(2);
  expect(store.list('member')).toMatchObject([{name: 'Dewi', points: 4}]);
  expect(backOffice.stockOf(coffee)).toBe(-1);
  expect(await backOffice.client.request({path: '/flags'})).toMatchObject({flags: []});
});

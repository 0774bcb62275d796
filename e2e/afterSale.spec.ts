import {cashDifference} from '@pos/core';
import {button, expectFigures, expectNotice, fill, radio, sheet, text} from './drivers/controls';
import {attachPrinter, closeSheet, findSale, receiptOf} from './drivers/sales';
import {openView} from './drivers/shell';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

test("the owner closes a lost till's shift, then corrects, reprints and voids its sales", async ({
  openTill,
  backOffice: lostTill,
}) => {
  const coffee = await lostTill.addProduct('Kopi Susu', 22_000);
  const shiftId = await lostTill.openShift(100_000);
  await lostTill.sell([lostTill.line(coffee)], {payments: [{tender: 'card', amount: 22_000}]});
  await lostTill.sell([lostTill.line(coffee, 3)]);
  await lostTill.sync();

  const till = await openTill(PHONE);
  const printer = await attachPrinter(till);
  await openView(till, 'Shift');
  await expectNotice(till, /Sari opened a shift on this terminal from another device/);
  await look(till, 'shift-elsewhere');
  await button(till, 'Close abandoned shift').click();
  await fill(sheet(till), {'Counted cash': '188.000,5'});
  await button(sheet(till), 'Close shift').click();
  await expectNotice(till, 'Type whole rupiah');
  await fill(sheet(till), {'Counted cash': '188.000'});
  await button(sheet(till), 'Close shift').click();
  await expect(button(till, /Over$/)).toBeVisible();

  await findSale(till, '22.000');
  await look(till, 'receipt');
  await button(till, 'Correct tender').click();
  await look(till, 'correct-tender');
  await radio(sheet(till), 'Cash').click();
  await button(sheet(till), 'Save').click();
  await expectFigures(receiptOf(till), {Cash: '22.000'});
  await button(till, 'Reprint').click();
  await expect.poll(() => printer.pages).toEqual([expect.stringMatching(/COPY[^]*Cash +22\.000/)]);
  await closeSheet(till);

  await findSale(till, '-002');
  await button(till, 'Void').click();
  await expectNotice(till, 'open one first');
  await fill(sheet(till), {'Opening float': '188.000'});
  await button(sheet(till), 'Open shift').click();
  await button(sheet(till), 'Void sale').click();
  await expectNotice(till, 'Fill this in.');
  await fill(sheet(till), {Reason: 'Tamu batal'});
  await look(till, 'void');
  await button(sheet(till), 'Void sale').click();
  await expect(text(receiptOf(till), '*** VOID ***')).toBeVisible();
  await expect(button(receiptOf(till), 'Refund')).toHaveCount(0);
  await closeSheet(till);
  await button(till, 'Clear').click();
  await expect(button(till, /Rp66\.000.*Voided/)).toBeVisible();
  await look(till, 'sales');

  await expect
    .poll(async () => {
      await lostTill.sync();
      const shift = await lostTill.store.fetch('shift', shiftId);
      return shift && cashDifference(shift);
    })
    .toBe(0);
});

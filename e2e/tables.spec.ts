import {randomUUID} from 'node:crypto';
import {button, expectNotice, radio, sheet} from './drivers/controls';
import {addItem, cartLine, goToPayment, saveOrder} from './drivers/order';
import {nextBill, payBy, payCash, splitByLine} from './drivers/payment';
import {openShift} from './drivers/shift';
import {badge, goOffline, goOnline, openView} from './drivers/shell';
import {
  addTables,
  chooseTableAction,
  openTable,
  pickTable,
  seedTable,
  table,
} from './drivers/tables';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

test('check 5: joining table 4 into 3 gives one order with the lines of both', async ({
  openTill,
  backOffice,
}) => {
  const ordered = {3: 'Latte', 4: 'Roti Bakar'};
  for (const [label, name] of Object.entries(ordered)) {
    await backOffice.addProduct(name, 20_000);
    await seedTable(backOffice, label);
  }
  await backOffice.sync();
  const till = await openTill();
  for (const [label, name] of Object.entries(ordered)) {
    await openTable(till, label);
    await addItem(till, name);
    await saveOrder(till);
    await expect(table(till, label)).toContainText('Occupied');
  }

  await chooseTableAction(till, '4', 'Join');
  await pickTable(till, '3');
  await expect(table(till, '4')).toContainText('Joined to 3');
  await expect(table(till, '3')).toContainText('Rp40.000');
  await openTable(till, '3');
  for (const name of Object.values(ordered)) await expect(cartLine(till, name)).toBeVisible();
});

test('check 6: two bills split by line are paid by different tenders, and Reset frees the table', async ({
  openTill,
  backOffice,
}) => {
  const menu = {Latte: 28_000, 'Roti Bakar': 18_000, 'Es Teh': 8000};
  for (const [name, price] of Object.entries(menu)) await backOffice.addProduct(name, price);
  await seedTable(backOffice, '1');
  await backOffice.sync();
  const till = await openTill();
  await openShift(till, '100.000');
  await openTable(till, '1');
  for (const name of Object.keys(menu)) await addItem(till, name);
  await goToPayment(till);
  await splitByLine(till, ['Latte']);
  await payCash(till, '50.000');
  await nextBill(till);
  await payBy(till, 'Card');

  await expect
    .poll(async () => {
      await backOffice.sync();
      return backOffice.store.filed('sale', backOffice.store.today());
    })
    .toMatchObject([
      {
        tableLabels: ['1'],
        payments: [
          {tender: 'cash', amount: 26_000},
          {tender: 'card', amount: 28_000},
        ],
      },
    ]);
  await openView(till, 'Tables');
  await expect(table(till, '1')).toContainText('Paid');
  await chooseTableAction(till, '1', 'Reset');
  await expect(table(till, '1')).toContainText('Free');
});

test('tables are split, moved and merged offline, and another device follows', async ({
  openTill,
  backOffice,
}) => {
  const latte = await backOffice.addProduct('Latte', 20_000);
  const toast = await backOffice.addProduct('Roti Bakar', 15_000);
  const {id: tableId} = await seedTable(backOffice, '1');
  const add = [backOffice.line(latte, 2), backOffice.line(toast)];
  await backOffice.do('order.edit', {
    orderId: randomUUID(),
    tableId,
    terms: backOffice.terms({type: 'dine_in'}),
    add,
  });
  await backOffice.sync();
  const till = await openTill(PHONE);
  await addTables(till, 5);
  const other = await openTill();
  await openView(other, 'Tables');
  await goOffline(till);

  await chooseTableAction(till, '1', 'Reset');
  await expectNotice(till, 'Table 1 has unpaid items');

  await chooseTableAction(till, '1', 'Split', 'long press');
  await button(sheet(till), 'Move one more Latte').click();
  await radio(sheet(till), 'Table 2').click();
  await look(till, 'table-split');
  await button(sheet(till), 'Split').click();
  await expect(table(till, '1')).toContainText('Rp35.000');
  await expect(table(till, '2')).toContainText('Rp20.000');

  await chooseTableAction(till, '2', 'Move');
  await expect(button(sheet(till), /Table 1\b/)).toHaveCount(0);
  await pickTable(till, '5');
  await expect(table(till, '2')).toContainText('Free');
  await look(till, 'tables');

  await button(till, 'Merge bills').click();
  await pickTable(till, '5');
  await pickTable(till, '1');
  await look(till, 'merge-bills');
  await button(sheet(till), 'Merge bills').click();
  await expect(badge(till)).toHaveText(/^Offline/);

  await goOnline(till);
  await expect(table(other, '5')).toContainText('Rp55.000');
});

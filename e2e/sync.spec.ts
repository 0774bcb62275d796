import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {HOUR_MS, LOYALTY_ID} from '@pos/core';
import type {Page} from '@playwright/test';
import {TestTill} from '../tests/support/testTill';
import {enterCredentials} from './drivers/auth';
import {button, expectNotice, fill, sheet, text} from './drivers/controls';
import {addItem, enterVoucher, payExactCash} from './drivers/order';
import {badge, goOffline, goOnline, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

const card = (page: Page, name: string) => page.getByRole('group', {name, exact: true});

test('check 10: a voucher used offline on two terminals flags the second order', async ({
  owner,
  backOffice,
  openTill,
  openDevice,
}) => {
  await backOffice.addProduct('Kopi Susu', 22_000);
  const [promotionId, day] = [randomUUID(), backOffice.store.today()];
  const dates = {startsOn: day, endsOn: '2099-01-01'};
  await backOffice.do('promotion.save', {
    id: promotionId,
    changes: {name: 'Kupon', kind: 'fixed', value: 5000, needsVoucher: true, ...dates},
  });
  await backOffice.do('vouchers.issue', {promotionId, expiresOn: dates.endsOn, codes: ['HEMAT']});
  await backOffice.sync();
  const first = await openTill();
  await openShift(first, '100.000');
  const changes = {outletId: backOffice.outletId, name: 'Till 2'};
  await backOffice.do('terminal.save', {id: randomUUID(), changes});
  await backOffice.sync();
  const second = await openDevice();
  await enterCredentials(second, owner.email);
  await button(second, /Till 2/).click();
  await openShift(second, '100.000');

  for (const [index, till] of [first, second].entries()) {
    await expect
      .poll(async () => (await backOffice.sync(), backOffice.store.list('shift').length))
      .toBe(2);
    await goOffline(till);
    await openView(till, 'Order');
    for (let cups = 0; cups <= index; cups++) await addItem(till, 'Kopi Susu');
    await enterVoucher(till, 'hemat');
    await payExactCash(till);
    await expect(badge(till)).toHaveText('Offline (1 pending)');
  }
  await badge(second).click();
  await expect(card(second, 'Sale')).toContainText('Rp39.000');
  await look(second, 'sync-pending');
  await goOnline(first);
  await goOnline(second);
  await expect(text(second, 'Everything has been sent')).toBeVisible();

  await openView(first, 'Sales');
  await expect(button(first, /Rp39\.000.*Conflict/i)).toBeVisible();
  await expect(button(first, /Rp17\.000/)).not.toContainText(/Conflict/i);
  await openView(first, 'Inbox');
  const flag = card(first, 'Voucher used twice');
  await expect(button(flag, /Arrived first.*Rp17\.000.*Till 1/)).toBeVisible();
  await expect(button(flag, /Arrived second.*Rp39\.000.*Till 2/)).toBeVisible();
  await button(flag, 'Accept the discount').click();
  await expect(text(first, /^Nothing needs your attention/)).toBeVisible();
});

test('the inbox refunds doubled items and writes off points that were spent twice', async ({
  serverUrl,
  owner,
  backOffice: one,
  openTill,
}) => {
  const coffee = await one.addProduct('Kopi Susu', 20_000);
  const [orderId, memberId, line] = [randomUUID(), randomUUID(), one.line(coffee)];
  await one.do('loyalty.save', {id: LOYALTY_ID, changes: {earnPer: 0, redeemValue: 1000}});
  await one.do('member.enrol', {id: memberId, name: 'Dewi', phone: '081234567890'});
  await one.do('points.adjust', {memberId, delta: 30, reason: 'Saldo awal'});
  await one.do('order.edit', {orderId, terms: one.terms(), add: [line]});
  await one.sync();
  const two = await TestTill.open(serverUrl, owner);
  for (const till of [one, two]) {
    const shiftId = await till.openShift();
    await till.sell([line], {orderId});
    const payments = [{tender: 'points' as const, amount: 20_000, points: 20}];
    await till.sell([till.line(coffee)], {terms: {memberId}, payments});
    await till.do('shift.close', {shiftId, countedCash: 120_000});
    await till.sync();
  }

  const page = await openTill(PHONE);
  await openShift(page, '100.000');
  await openView(page, 'Inbox');
  await expect(card(page, 'Points spent twice')).toContainText('Dewi');
  await look(page, 'inbox');
  await button(page, 'Write off 10 points').click();
  await button(page, 'Refund the doubled items').click();
  await fill(sheet(page), {Reason: 'Dibayar dua kali'});
  await button(sheet(page), 'Refund Rp20.000').click();
  await expect(text(page, /^Nothing needs your attention/)).toBeVisible();
  await expect
    .poll(async () => {
      await one.sync();
      const refunds = await one.store.filed('refund', one.store.today());
      return [one.store.get('member', memberId)?.points, refunds.map(refund => refund.total)];
    })
    .toEqual([0, [20_000]]);
});

test('a refused change is shown with its reason, and can be exported and discarded', async ({
  backOffice,
  openTill,
}) => {
  const [memberId, otherId] = [randomUUID(), randomUUID()];
  await backOffice.do('member.enrol', {id: memberId, name: 'Dewi', phone: '081200000001'});
  await backOffice.sync();
  const page = await openTill(PHONE);
  await goOffline(page);
  await openView(page, 'Members');
  await button(page, /Dewi/).click();
  await button(page, 'Edit member').click();
  await fill(sheet(page), {'Phone number': '081200000002'});
  await button(sheet(page), 'Save').click();
  await expect(badge(page)).toHaveText('Offline (1 pending)');
  await backOffice.do('member.enrol', {id: otherId, name: 'Rina', phone: '081200000002'});
  await backOffice.sync();
  await page.context().setOffline(false);
  await expect(badge(page)).toHaveText('Sync error');

  await badge(page).click();
  const refused = card(page, 'Member details');
  await expect(refused).toContainText(/number/);
  await look(page, 'sync-refused');
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8'))).toMatchObject([
    {status: 'parked', reason: {code: 'phone_taken'}, operation: {kind: 'member.save'}},
  ]);
  await button(refused, 'Discard').click();
  await button(sheet(page), 'Discard').click();
  await expect(badge(page)).toHaveText('Online');
});

test('the first sync shows its progress and outlasts a lost connection, and a wrong clock is pointed out', async ({
  owner,
  backOffice,
  openDevice,
}) => {
  const promotionId = randomUUID();
  const dates = {startsOn: '2020-01-01', endsOn: '2099-01-01'};
  await backOffice.do('promotion.save', {
    id: promotionId,
    changes: {name: 'Kupon', kind: 'fixed', value: 5000, needsVoucher: true, ...dates},
  });
  for (const batch of 'ABCDEFG') {
    const codes = Array.from({length: 500}, (_, index) => batch + index);
    await backOffice.do('vouchers.issue', {promotionId, expiresOn: dates.endsOn, codes});
  }
  await backOffice.sync();

  const page = await openDevice({...PHONE, serviceWorkers: 'block'});
  await page.clock.setSystemTime(Date.now() - 3 * HOUR_MS);
  let cutOff = () => {};
  const cut = new Promise<void>(resolve => (cutOff = resolve));
  await page.route(/\/sync\/pull\?since=/, route => cut.then(() => route.abort()));
  await enterCredentials(page, owner.email);
  await expect(page.getByRole('progressbar', {name: 'Getting your till ready'})).toHaveAttribute(
    'aria-valuenow',
    '57',
  );
  await look(page, 'first-sync');
  cutOff();
  await expectNotice(page, /needs a connection/);
  await look(page, 'first-sync-failed');

  await page.unrouteAll({behavior: 'wait'});
  await expect(badge(page)).toHaveText('Online', {timeout: 45_000});
  await expectNotice(page, /clock is 3 hours slow/);
  await look(page, 'wrong-clock');
});

import {randomUUID} from 'node:crypto';
import type {DeviceStatus} from '@pos/core';
import {expectOk, hireByInvite, PASSWORD} from '../tests/support/accounts';
import {openOutlet} from '../tests/support/outlets';
import {addPerson, lockTill, signIn, signOut, typePin, unlockAs} from './drivers/auth';
import {
  card,
  chooseTill,
  editStaff,
  expectAtTill,
  issuedCode,
  issuedLink,
  saveSheet,
  startInvite,
  startOutlet,
} from './drivers/business';
import {button, expectNotice, fill, radio, sheet, text, textbox} from './drivers/controls';
import {addItem, goToPayment} from './drivers/order';
import {payCash} from './drivers/payment';
import {badge, goOffline, openSetting, openView} from './drivers/shell';
import {openShift} from './drivers/shift';
import {look} from './support/look';
import {expect, PHONE, test} from './support/test';

test('an owner opens a second outlet, invites a cashier, and sees their sale at its price', async ({
  openTill,
  openDevice,
  owner,
  backOffice,
}) => {
  const coffee = await backOffice.addProduct('Kopi Susu', 20_000);
  await backOffice.do('outlet.save', {
    id: owner.outletId,
    changes: {taxBps: 1000, taxLabel: 'PB1'},
  });
  await backOffice.sync();
  const office = await openTill();

  await startOutlet(office, 'Losari', 'Braga');
  await expect(textbox(sheet(office), 'Tax rate (%)')).toHaveValue('10');
  await fill(sheet(office), {Address: 'Jl. Penghibur 12, Makassar'});
  await radio(sheet(office), 'WITA').click();
  await look(office, 'outlet-form');
  await saveSheet(office);
  await expect(card(office, 'Losari')).toContainText('WITA · PB1 10%');
  await look(office, 'outlets');

  await startInvite(office, `${randomUUID()}@example.com`, 'Losari');
  await look(office, 'invite-form');
  await button(sheet(office), 'Create invite').click();
  const link = await issuedLink(office);
  await look(office, 'invite-code');
  await button(sheet(office), 'Close').click();
  await expect(text(office, 'Invited')).toBeVisible();

  await backOffice.sync();
  const outletId = backOffice.store.list('outlet').find(({name}) => name === 'Losari')?.id;
  await backOffice.do('product.save', {
    id: coffee.id,
    changes: {},
    prices: [{levelId: backOffice.firstLevelId, outletId, price: 25_000}],
  });
  await backOffice.sync();

  const till = await openDevice();
  await till.goto(link);
  await fill(till, {'Your name': 'Daeng', Password: PASSWORD});
  expect(till.url()).not.toContain('code');
  await look(till, 'join');
  await button(till, 'Join').click();
  await expectAtTill(till, 'Losari', 'Daeng');
  await expect(till.getByRole('link', {name: 'Products'})).toHaveCount(0);
  await openShift(till, '100.000');
  await openView(till, 'Order');
  await addItem(till, 'Kopi Susu');
  await goToPayment(till);
  await payCash(till, '50.000');

  await expect(button(office, /^Daeng/)).toBeVisible();
  await expect(text(office, 'Invited')).toHaveCount(0);
  await look(office, 'staff');
  await openSetting(office, 'Switch outlet');
  await look(office, 'switch-outlet');
  await chooseTill(office, 'Losari');
  await expectAtTill(office, 'Losari', 'Sari');
  await openView(office, 'Sales');
  await button(office, /Rp27\.500/).click();
  await expect(office.getByText(/Daeng/).last()).toBeVisible();

  await office.reload();
  await openSetting(office, 'Devices');
  const device = card(office, 'Losari · Till 1').filter({hasText: 'Daeng'});
  await expect(device).toContainText('Nothing pending');
  await look(office, 'devices');
  await button(device, 'Revoke').click();
  await button(sheet(office), 'Revoke').click();
  await expect(text(office, 'Revoked')).toBeVisible();
  await expect(button(till, 'Sign in')).toBeVisible();
});

test('two people share a till by PIN, offline, and a sign-out follows the queued work', async ({
  serverUrl,
  openTill,
  owner,
  backOffice,
}) => {
  const budi = await hireByInvite(serverUrl, owner);
  const till = await openTill();
  await lockTill(till, '024680');
  await addPerson(till, budi.email);
  await goOffline(till);
  await lockTill(till, '135791');
  await till.reload();
  await expect(button(till, /^Budi/)).toBeVisible();
  await look(till, 'lock');

  await unlockAs(till, 'Sari', '024680');
  await expect(till.getByRole('link', {name: 'Products'})).toBeVisible();
  await lockTill(till);
  await button(till, /^Sari/).click();
  for (let miss = 1; miss <= 4; miss++) {
    await typePin(till, '135791');
    await expectNotice(till, 'Wrong PIN.');
  }
  await typePin(till, '135791');
  await expectNotice(till, /Try again in 0:\d\d/);
  await look(till, 'pin');
  await till.reload();
  await button(till, /^Sari/).click();
  await typePin(till, '024680');
  await expectNotice(till, /Too many wrong PINs/);
  await button(till, 'Back').click();

  await unlockAs(till, 'Budi', '135791');
  await expect(till.getByRole('link', {name: 'Products'})).toHaveCount(0);
  await openShift(till, '100.000');
  await expect(badge(till)).toHaveText('Offline (1 pending)');
  await signOut(till);
  await expect(button(till, /^Sari/)).toBeVisible();
  await expect(button(till, /^Budi/)).toHaveCount(0);

  const signedIn = async () => {
    const {devices} = await expectOk<{devices: DeviceStatus[]}>(serverUrl, 'GET /devices', owner);
    return devices.find(device => device.platform === 'web')?.staffIds;
  };
  expect(await signedIn()).toContain(budi.id);
  await till.context().setOffline(false);
  await expect.poll(signedIn).toEqual([owner.id]);
  await backOffice.sync();
  expect(backOffice.store.list('shift')).toMatchObject([{cashierId: budi.id}]);
});

test('a failed switch leaves the till working, and a closed outlet leads to the picker', async ({
  openDevice,
  serverUrl,
  owner,
  backOffice,
}) => {
  const till = await openDevice({...PHONE, serviceWorkers: 'block'});
  await signIn(till, owner.email);
  const {outletId} = await openOutlet(backOffice, {name: 'Sentani', timeZone: 'WIT'});

  await till.route(
    url => url.searchParams.get('outletId') === outletId,
    route => route.abort(),
  );
  await openSetting(till, 'Switch outlet');
  await chooseTill(till, 'Sentani');
  await expectNotice(till, 'Could not switch outlet');
  await expect(badge(till)).toHaveText('Online');
  await till.unrouteAll();
  await till.setViewportSize({width: 1280, height: 800});
  await expectAtTill(till, 'Braga', 'Sari');

  const yohana = await hireByInvite(serverUrl, owner, {name: 'Yohana', outletIds: [outletId]});
  await lockTill(till, '024680');
  await addPerson(till, yohana.email);
  await expectNotice(till, 'an outlet that you are not assigned to');
  await expect(button(till, /^Sentani/)).toBeVisible();
  await look(till, 'picker');
  await chooseTill(till, 'Sentani');
  await expectAtTill(till, 'Sentani', 'Yohana');

  await backOffice.do('outlet.save', {id: outletId, changes: {active: false}});
  await backOffice.sync();
  await expectNotice(till, 'has been closed');
  await expect(text(till, /not assigned to an outlet yet/)).toBeVisible();
});

test('the owner resets a password, sets the colour and deactivates someone, who is out at once', async ({
  serverUrl,
  openTill,
  openDevice,
  owner,
}) => {
  await hireByInvite(serverUrl, owner);
  const office = await openTill(PHONE);
  await editStaff(office, 'Budi');
  await look(office, 'staff-form');
  await button(sheet(office), 'Reset password').click();
  const code = await issuedCode(office);
  await button(sheet(office), 'Close').click();

  const till = await openDevice();
  await till.goto('/');
  await look(till, 'sign-in');
  await button(till, /^I have a code/).click();
  await fill(till, {Code: code.toLowerCase()});
  await look(till, 'code');
  await button(till, 'Continue').click();
  await fill(till, {'New password': 'gula-aren-2027'});
  await button(till, 'Save and sign in').click();
  await expectAtTill(till, 'Braga', 'Budi');

  await sheet(office).getByRole('checkbox', {name: 'Stock', exact: true}).click();
  await saveSheet(office);
  await expect(till.getByRole('link', {name: 'Stock', exact: true})).toBeVisible();

  await button(office, 'Back').click();
  await button(office, 'Name and colour').click();
  await fill(office, {'Business name': 'Kopi Fajar'});
  await radio(office, 'Teal').click();
  await look(office, 'brand');
  await button(office, 'Save').click();
  await expect(till.getByRole('navigation')).toContainText('Kopi Fajar');

  await openSetting(till, 'Password and PIN');
  await button(till, /^Change password/).click();
  await fill(sheet(till), {'Current password': 'gula-aren-2027', 'New password': PASSWORD});
  await look(till, 'password');
  await saveSheet(till);

  await button(office, 'Back').click();
  await editStaff(office, 'Budi');
  await sheet(office).getByRole('switch', {name: 'Active'}).click();
  await saveSheet(office);
  await expect(button(till, 'Sign in')).toBeVisible();
});

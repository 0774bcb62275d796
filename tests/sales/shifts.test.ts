import {cashDifference, expectedCash, type Shift} from '@pos/core';
import {expect, test} from 'vitest';
import {hire} from '../support/accounts';
import {TestTill} from '../support/testTill';
import {cafeWithShift} from './afterSale';

const drawerOf = (shift: Shift | undefined) =>
  shift && {expected: expectedCash(shift), difference: cashDifference(shift)};

test('check 11 with 20,000 taken out for ice expects 330,000', async () => {
  const {till, coffee, shiftId, stored, allStored} = await cafeWithShift(250_000);
  await till.sell([till.line(coffee)]);
  const ice = {shiftId, direction: 'out' as const, amount: 20_000, reason: 'Es batu'};
  await till.do('shift.moveCash', ice, await till.do('shift.moveCash', ice));
  await expect(till.do('shift.moveCash', {...ice, reason: ' '})).rejects.toThrow('malformed');
  await till.do('shift.close', {shiftId, countedCash: 345_000});
  await expect(till.do('shift.moveCash', ice)).rejects.toThrow('no open shift');
  await till.sync();

  expect(drawerOf(await stored('shift', shiftId))).toEqual({expected: 330_000, difference: 15_000});
  expect(await allStored('cashMovement')).toMatchObject([ice]);
});

test("the owner closes an abandoned shift, and the till's own count replaces that close", async () => {
  const {till, coffee, shiftId, anotherTill, stored} = await cafeWithShift();
  await till.sell([till.line(coffee)]);
  await till.do('shift.moveCash', {shiftId, direction: 'in', amount: 5000, reason: 'Receh'});
  await till.do('shift.close', {shiftId, countedCash: 124_000});

  const replacement = await anotherTill();
  await expect(replacement.openShift()).rejects.toThrow('shift already open');
  await replacement.do('shift.close', {shiftId, countedCash: 90_000});
  await replacement.openShift();
  await replacement.sync();
  expect((await stored('shift', shiftId))?.closing).toMatchObject({abandoned: true});

  await till.sync();
  const shift = await stored('shift', shiftId);
  expect(shift?.closing).toMatchObject({abandoned: false, countedCash: 124_000});
  expect(drawerOf(shift)).toEqual({expected: 125_000, difference: -1000});
});

test("the owner's late close leaves the till's count alone, and a cashier cannot make one", async () => {
  const {till, shiftId, server, owner, anotherTill, stored} = await cafeWithShift();
  const cashier = await TestTill.open(server.url, await hire(server, owner));
  const close = {shiftId, countedCash: 0};
  await expect(cashier.do('shift.close', close)).rejects.toThrow('not allowed');

  const office = await anotherTill();
  await office.do('shift.close', close);
  await till.do('shift.close', {shiftId, countedCash: 100_000});
  for (const device of [till, office]) expect(await device.sync()).toMatchObject({pending: 0});
  expect((await stored('shift', shiftId))?.closing).toMatchObject({countedCash: 100_000});
});

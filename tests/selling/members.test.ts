import {randomUUID} from 'node:crypto';
import {isListedMember, mustGet, resolveMember, type PointHistory} from '@pos/core';
import {expect, test} from 'vitest';
import {call, createOwner, hire, signIn} from '../support/accounts';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

async function enrol(till: TestTill, name: string, phone: string) {
  const id = randomUUID();
  return till.do('member.enrol', {id, name, phone}, id);
}

const historyOf = (till: TestTill, id: string, page = 0) =>
  till.client.request<PointHistory>({path: `/members/${id}/points`, query: {page}});

test('one number enrolled on two tills becomes one member with both histories', async () => {
  const {till, anotherTill, allStored} = await openCafe();
  const coffee = await till.addProduct('Kopi Susu', 55_000);
  await till.sync();
  const other = await anotherTill();
  const ids: string[] = [];
  for (const [device, phone] of [
    [till, '0812 3456 7890'],
    [other, '+62 812-3456-7890'],
  ] as const) {
    const memberId = await enrol(device, 'Sari', phone);
    await device.openShift();
    await device.sell([device.line(coffee)], {terms: {memberId}, earnPer: 10_000});
    ids.push(memberId);
  }
  await expect(enrol(till, 'Sari', '6281234567890')).rejects.toMatchObject({code: 'phone_taken'});
  for (const device of [till, other, till]) await device.sync();

  const [first = '', second = ''] = ids;
  const member = {id: first, phone: '6281234567890', points: 10};
  expect((await allStored('member')).filter(isListedMember)).toMatchObject([member]);
  for (const device of [till, other])
    expect(resolveMember(device.store, second)).toMatchObject(member);
  expect(other.store.get('member', second)).toMatchObject({name: '', phone: '', aliasOf: first});
  expect((await historyOf(other, second)).entries.map(entry => entry.delta)).toEqual([5, 5]);
});

test('stale operations cannot bring an erased member back', async () => {
  const {till, anotherTill, write, allStored} = await openCafe();
  const coffee = await till.addProduct('Kopi Susu', 55_000);
  const id = await enrol(till, 'Sari', '081234567890');
  await till.sync();
  const stale = await anotherTill();
  await stale.openShift();
  await stale.do('member.save', {id, changes: {name: 'Sari Dewi', phone: '081234567899'}});
  await stale.do('points.adjust', {memberId: id, delta: 7, reason: 'Ulang tahun Sari'});
  await stale.do('member.enrol', {id, name: 'Sari', phone: '081234567890'});
  await stale.sell([stale.line(coffee)], {terms: {memberId: id}, earnPer: 10_000});

  const blank = {...mustGet(till.store, 'member', id), name: '', phone: '', erased: true};
  await write(books => books.put('member', blank));
  expect(await stale.sync()).toMatchObject({state: 'online', pending: 0, parked: 0});

  expect(await allStored('member')).toEqual([blank]);
  expect(stale.store.list('member')).toEqual([blank]);
  expect(await allStored('pointEntry')).toEqual([]);
  expect(await allStored('sale')).toMatchObject([{total: 55_000}]);
  await expect(stale.do('member.save', {id, changes: {name: 'Sari'}})).rejects.toMatchObject({
    code: 'member_erased',
  });
});

test('an adjustment needs a reason and enough points, and the history pages newest first', async () => {
  const {till} = await openCafe();
  const memberId = await enrol(till, 'Sari', '081234567890');
  const adjust = (delta: number, reason = 'Hadiah') =>
    till.do('points.adjust', {memberId, delta, reason});
  await expect(adjust(5, ' ')).rejects.toMatchObject({code: 'malformed'});
  await expect(adjust(0)).rejects.toMatchObject({code: 'malformed'});
  await expect(adjust(-1)).rejects.toMatchObject({code: 'adjustment_below_zero'});
  for (let points = 1; points <= 52; points++) await adjust(points);
  await till.sync();

  expect(till.store.get('member', memberId)?.points).toBe(1378);
  const [first, second] = [await historyOf(till, memberId), await historyOf(till, memberId, 1)];
  expect([first.entries.length, first.entries[0]?.delta, first.more]).toEqual([50, 52, true]);
  expect(second).toMatchObject({entries: [{delta: 2}, {delta: 1}], more: false});
});

test('a number cannot be changed to another member’s', async () => {
  const {till} = await openCafe();
  await enrol(till, 'Sari', '081234567890');
  const id = await enrol(till, 'Budi', '081300000000');
  await expect(
    till.do('member.save', {id, changes: {phone: '+6281234567890'}}),
  ).rejects.toMatchObject({code: 'phone_taken'});
  await till.do('member.save', {id, changes: {phone: '0813-0000-0001'}});
  expect(till.store.get('member', id)).toMatchObject({name: 'Budi', phone: '6281300000001'});
});

test('the history is only for the business’s own CRM staff', async () => {
  const {till, server, owner} = await openCafe();
  const id = await enrol(till, 'Sari', '081234567890');
  await till.sync();
  const statusFor = async ({email}: {email: string}, path = `${id}/points`) => {
    const {accessToken: token} = await signIn(server.url, email);
    return (await call(server.url, `GET /members/${path}`, {token})).status;
  };
  expect(await statusFor(await hire(server, owner, {role: 'crm'}))).toBe(200);
  expect(await statusFor(await hire(server, owner, {role: 'cashier'}))).toBe(403);
  expect(await statusFor(await createOwner(server.url))).toBe(404);
  expect(await statusFor(owner, `${id}/points?page=-1`)).toBe(400);
});

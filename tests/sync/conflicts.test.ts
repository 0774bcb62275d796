// The rows about tables, guests' orders and racing refunds are in tests/tables, tests/shop and tests/sales.
import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {HOUR_MS, LOYALTY_ID, mustGet, ONE_UNIT, resolveMember, type Inbox} from '@pos/core';
import {expect, test} from 'vitest';
import {flagTexts} from '../../app/src/i18n/texts/flags';
import {fromRoot} from '../../scripts/shell.mjs';
import {call, expectOk, hire} from '../support/accounts';
import type {TestTill} from '../support/testTill';
import {cafeWithCoffee} from './coffeeCafe';

async function twoTills(price?: number) {
  const cafe = await cafeWithCoffee(price);
  const other = await cafe.anotherTill();
  other.terminalId = randomUUID();
  const changes = {outletId: other.outletId, name: 'Kasir 2'};
  await other.do('terminal.save', {id: other.terminalId, changes});
  await other.openShift();
  const syncBoth = async () => {
    for (const till of [cafe.till, other, cafe.till]) await till.sync();
  };
  await syncBoth();
  const inbox = () => expectOk<Inbox>(cafe.server.url, 'GET /flags', {token: cafe.owner.token});
  return {...cafe, other, syncBoth, inbox};
}

async function enrol(till: TestTill, phone: string) {
  const id = randomUUID();
  await till.do('member.enrol', {id, name: 'Dewi', phone});
  return id;
}

test('one voucher on two tills: both sales stand, and the inbox shows both until it is resolved', async () => {
  const {server, owner, till, other, coffee, syncBoth, inbox, allStored} = await twoTills();
  const offer = {name: 'Hemat', kind: 'fixed', value: 5000, minSpend: 0} as const;
  const [id, day] = [randomUUID(), till.store.today()];
  await till.do('promotion.save', {
    id,
    changes: {...offer, startsOn: day, endsOn: day, needsVoucher: true},
  });
  await till.do('vouchers.issue', {promotionId: id, expiresOn: day, codes: ['HEMAT']});
  await syncBoth();

  const terms = {voucher: {...offer, id, code: 'HEMAT'}};
  // The earlier sale reaches the server second, and so is the conflict.
  const second = await other.sell([other.line(coffee, 2)], {terms});
  const first = await till.sell([till.line(coffee)], {terms});
  await syncBoth();
  expect((await allStored('sale')).map(sale => [sale.id, sale.total, sale.conflict])).toEqual([
    [first, 15_000, false],
    [second, 35_000, true],
  ]);
  const {flags, total} = await inbox();
  expect({flags, total}).toMatchObject({
    flags: [{code: 'voucher_reused', sales: [{id: first}, {id: second, total: 35_000}]}],
    total: 1,
  });

  const cashier = await hire(server, owner, {extraPermissions: ['reports', 'refund']});
  expect((await call(server.url, 'GET /flags', cashier)).status).toBe(403);
  await till.do('flag.resolve', {flagIds: flags.map(flag => flag.id)});
  await till.sync();
  expect(await inbox()).toEqual({flags: [], total: 0});
});

test('one line sold on two tills: the inbox names the doubled line only', async () => {
  const {till, other, coffee, syncBoth, inbox} = await twoTills();
  const [orderId, shared, own] = [randomUUID(), till.line(coffee), other.line(coffee)];
  await till.do('order.edit', {orderId, terms: till.terms(), add: [shared]});
  await syncBoth();
  await till.sell([shared], {orderId});
  await other.do('order.edit', {orderId, terms: other.terms(), add: [own]});
  await other.sell([shared, own], {orderId});
  await syncBoth();
  expect((await inbox()).flags).toMatchObject([
    {code: 'line_sold_twice', doubledLineIds: [shared.id]},
  ]);
});

test('a payment that no sale names counts in its shift, and is flagged when the shift closes', async () => {
  const {till, coffee, syncBoth, inbox, allStored, stored} = await twoTills();
  const {shiftId} = till;
  const orderId = randomUUID();
  await till.do('order.edit', {orderId, terms: till.terms(), add: [till.line(coffee)]});
  await till.do('payment.take', {
    orderId,
    payment: {id: randomUUID(), shiftId, tender: 'cash', amount: 5000},
  });
  await syncBoth();
  expect((await inbox()).total).toBe(0);

  await till.do('shift.close', {shiftId, countedCash: 105_000});
  await syncBoth();
  expect((await stored('shift', shiftId))?.tenders).toEqual({cash: 5000});
  expect(await allStored('sale')).toEqual([]);
  expect((await inbox()).flags).toMatchObject([
    {code: 'payment_without_sale', shifts: [{id: shiftId}]},
  ]);
});

test('points spent twice: the balance goes negative, is flagged, and cannot be redeemed', async () => {
  const {till, other, coffee, syncBoth, inbox} = await twoTills();
  const memberId = await enrol(till, '081234567890');
  await till.do('loyalty.save', {id: LOYALTY_ID, changes: {earnPer: 0, redeemValue: 1000}});
  await till.do('points.adjust', {memberId, delta: 30, reason: 'Saldo awal'});
  await syncBoth();
  const redeem = (at: TestTill) =>
    at.sell([at.line(coffee)], {
      terms: {memberId},
      payments: [{tender: 'points', amount: 20_000, points: 20}],
    });

  await redeem(till);
  const second = await redeem(other);
  await syncBoth();
  expect(mustGet(till.store, 'member', memberId).points).toBe(-10);
  expect((await inbox()).flags).toMatchObject([{code: 'points_overspent', sales: [{id: second}]}]);
  await expect(redeem(till)).rejects.toMatchObject({code: 'points_over_balance'});
});

test('one phone number enrolled twice: one member with both histories', async () => {
  const {till, other, coffee, syncBoth} = await twoTills();
  const first = await enrol(till, '0812-3456-7890');
  const second = await enrol(other, '+62 812-3456-7890');
  await till.sell([till.line(coffee)], {terms: {memberId: first}, earnPer: 10_000});
  await other.sell([other.line(coffee, 2)], {terms: {memberId: second}, earnPer: 10_000});
  await syncBoth();
  for (const {store} of [till, other])
    expect(resolveMember(store, second)).toMatchObject({id: first, points: 6});
});

test('two shifts on one terminal: a known one is refused, and two opened apart are kept and flagged', async () => {
  const {till, other, syncBoth, inbox} = await twoTills();
  other.terminalId = till.terminalId;
  await expect(other.openShift()).rejects.toMatchObject({code: 'shift_already_open'});
  for (const each of [till, other])
    await each.do('shift.close', {shiftId: each.shiftId, countedCash: 100_000});
  await syncBoth();

  const ids = [await till.openShift(), await other.openShift()];
  await syncBoth();
  expect(
    till.store
      .list('shift')
      .map(shift => shift.id)
      .sort(),
  ).toEqual([...ids].sort());
  expect((await inbox()).flags).toMatchObject([
    {code: 'shift_opened_twice', shifts: ids.map(id => ({id}))},
  ]);
});

test.each(['sales', 'count'])(
  'a stock take and sales, the %s first: stock 7, difference +1',
  async first => {
    let now = Date.now();
    const cafe = await cafeWithCoffee(20_000, {clock: () => now});
    const {server, till, coffee, item, allStored} = cafe;
    const keeper = await cafe.anotherTill({clock: () => now});
    const anHourLater = () => (server.clock.offsetMs = (now += HOUR_MS) - Date.now());

    await till.sell([till.line(coffee, 3)]);
    anHourLater();
    await keeper.do('stock.take', {lines: [{...item, countedMilli: 8 * ONE_UNIT}]});
    anHourLater();
    await till.sell([till.line(coffee, 1)]);
    for (const each of first === 'sales' ? [till, keeper, till] : [keeper, till, keeper])
      await each.sync();

    expect([till.stockOf(coffee), keeper.stockOf(coffee)]).toEqual([7, 7]);
    expect((await allStored('movement')).find(({type}) => type === 'take')?.qtyMilli).toBe(
      ONE_UNIT,
    );
  },
);

test('every flag that the rules name has its words in the inbox', () => {
  const sources = ['core/src', 'server/src'].flatMap(folder =>
    readdirSync(fromRoot(folder), {recursive: true, encoding: 'utf8'})
      .filter(file => file.endsWith('.ts'))
      .map(file => readFileSync(fromRoot(folder, file), 'utf8')),
  );
  const raised = sources.join().matchAll(/(?:raiseFlag|flagPayment)\(\s*books,\s*\w+,\s*'(\w+)'/g);
  const stories = [...raised].map(([, code]) => `flag.${code}.story`);
  expect(stories).toContain('flag.voucher_reused.story');
  expect(stories.filter(key => !(key in flagTexts))).toEqual([]);
});

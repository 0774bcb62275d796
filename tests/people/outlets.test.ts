import {randomUUID} from 'node:crypto';
import {isSoldAt, priceKey} from '@pos/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {call} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {openOutlet} from '../support/outlets';
import {startTestServer} from '../support/testServer';
import {TestTill} from '../support/testTill';

test("a new outlet starts with another's price overrides and availability", async () => {
  const {server, owner, till, write, stored} = await openCafe();
  const levelId = till.firstLevelId;
  const coffee = await till.addProduct('Kopi Susu', 20_000);
  const tea = await till.addProduct('Teh Tarik', 15_000);
  await till.do('product.save', {
    id: tea.id,
    changes: {},
    availability: [{outletId: owner.outletId, available: false}],
  });
  await till.sync();
  // More products than one operation copies.
  const prices = {[levelId]: 10_000, [priceKey(levelId, owner.outletId)]: 12_000};
  await write(books => {
    for (let count = 0; count < 1001; count++)
      books.put('product', {...coffee, id: randomUUID(), prices});
  });
  await till.sync();

  const losari = await openOutlet(till, {name: 'Losari'}, owner.outletId);
  const there = await TestTill.open(server.url, {...owner, ...losari});
  const soldThere = there.store
    .list('product')
    .filter(product => isSoldAt(product, losari.outletId));
  expect(soldThere.map(product => there.line(product).unitPrice).sort()).toEqual([
    ...Array<number>(1001).fill(12_000),
    20_000,
  ]);
  expect(await stored('product', coffee.id)).toEqual(coffee);
});

test('one outlet always stays open, even when two devices close each other’s', async () => {
  const {server, owner, till, allStored} = await openCafe();
  const close = (from: TestTill, id: string) =>
    from.do('outlet.save', {id, changes: {active: false}});
  await expect(close(till, owner.outletId)).rejects.toMatchObject({
    code: 'close_from_other_outlet',
  });

  const losari = await openOutlet(till, {name: 'Losari'});
  const there = await TestTill.open(server.url, {...owner, ...losari});
  await close(till, losari.outletId);
  await close(there, owner.outletId);
  await till.sync();
  expect(await there.sync()).toMatchObject({parked: 1});
  expect((await allStored('outlet')).filter(({active}) => active)).toMatchObject([{name: 'Braga'}]);
});

test('a closed outlet cannot be chosen, but sales queued there still arrive', async () => {
  const {server, owner, till, stored} = await openCafe();
  const coffee = await till.addProduct('Kopi Susu', 20_000);
  const losari = await openOutlet(till, {name: 'Losari'});
  const there = await TestTill.open(server.url, {...owner, ...losari});
  await there.openShift();
  const saleId = await there.sell([there.line(coffee)]);
  await till.do('outlet.save', {id: losari.outletId, changes: {active: false}});
  await till.sync();

  await there.sync();
  expect(await stored('sale', saleId)).toMatchObject({outletId: losari.outletId});
  const body = {terminalId: losari.terminalId, platform: 'web'};
  expect(await call(server.url, 'PUT /devices/current', {...owner, body})).toMatchObject({
    body: {error: {code: 'till_closed'}},
  });
});

test('an outlet keeps one terminal', async () => {
  const {owner, till} = await openCafe();
  const retire = () => till.do('terminal.save', {id: owner.terminalId, changes: {active: false}});
  await expect(retire()).rejects.toMatchObject({code: 'last_terminal'});
  await till.do('terminal.save', {
    id: randomUUID(),
    changes: {outletId: owner.outletId, name: 'Bar'},
  });
  await retire();
  expect(await till.sync()).toMatchObject({state: 'online', parked: 0});
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  "scenario 17: a sale is stored on its outlet's own day, on a device in %s",
  async zone => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    let now = Date.parse('2027-01-06T09:00:00+07:00');
    const options = {clock: () => now};
    const server = await startTestServer({now: options.clock});
    const {owner, till: jakarta, allStored} = await openCafe(server, options);
    const item = await jakarta.addProduct('Kopi', 10_000);
    const losari = await openOutlet(jakarta, {name: 'Losari', timeZone: 'WITA'});
    const makassar = await TestTill.open(server.url, {...owner, ...losari}, options);
    for (const till of [jakarta, makassar]) await till.openShift();
    const sell = (till: TestTill, time: string, quantity: number) => {
      now = Date.parse(time);
      return till.sell([till.line(item, quantity)]);
    };
    const totalsByDay = async () => {
      for (const till of [jakarta, makassar]) await till.sync();
      const totals: Record<string, number> = {};
      for (const {day, total} of await allStored('sale')) totals[day] = (totals[day] ?? 0) + total;
      return totals;
    };

    await sell(makassar, '2027-01-07T00:15:00+08:00', 5);
    await sell(jakarta, '2027-01-06T23:30:00+07:00', 2);
    await sell(jakarta, '2027-01-07T06:30:00+07:00', 3);
    const totals = {'2027-01-06': 20_000, '2027-01-07': 80_000};
    expect(await totalsByDay()).toEqual(totals);

    // A later cut-off rewrites nothing, and puts 01.30 on the day before.
    await makassar.do('outlet.save', {id: losari.outletId, changes: {dayCutoffMinutes: 240}});
    await sell(makassar, '2027-02-01T01:30:00+08:00', 1);
    expect(await totalsByDay()).toEqual({...totals, '2027-01-31': 10_000});
  },
);

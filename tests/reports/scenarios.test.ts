import {randomUUID} from 'node:crypto';
import {
  addDays,
  DIMENSIONS,
  layoutOf,
  MINUTE_MS,
  reportSheet,
  toCsv,
  type Language,
  type Overview,
  type ReportType,
} from '@pos/core';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {reportOnDevice} from '../../app/src/services/deviceReports';
import {findCaller, isStaff} from '../../server/src/accounts/caller';
import {noteContact} from '../../server/src/accounts/devices';
import {Courier} from '../../server/src/reports/demo/courier';
import {createOwner, expectOk, hire} from '../support/accounts';
import {openCafe, type Cafe} from '../support/cafe';
import {startTestServer} from '../support/testServer';
import {refusal, report} from './support';

async function tradingCafe(...args: Parameters<typeof openCafe>) {
  const cafe = await openCafe(...args);
  await cafe.till.openShift();
  const day = cafe.till.store.today();
  // Wide enough to hold a midnight that passes during the test.
  return {...cafe, range: {from: day, to: addDays(day, 1)}};
}

const overview = ({server, owner}: Cafe) => expectOk<Overview>(server.url, 'GET /overview', owner);

test('scenario 13: tax is the sum of each sale’s tax, in every report', async () => {
  const cafe = await tradingCafe();
  const {till, range} = cafe;
  const product = await till.addProduct('Kopi', 12_345);
  for (let sale = 0; sale < 3; sale++)
    await till.sell([till.line(product)], {terms: {taxBps: 1000}});
  const expected = {orders: 3, tax: 3705, total: 40_740};
  expect((await reportOnDevice(till.store, 'day', range)).totals).toMatchObject(expected);
  await till.sync();
  for (const type of [...DIMENSIONS, 'hour', 'tax', 'transaction'] as const)
    expect((await report(cafe, type, range)).totals).toMatchObject(expected);
});

test('scenario 14: a renamed, repriced, moved and deleted product keeps its sales', async () => {
  const cafe = await tradingCafe();
  const {till, range} = cafe;
  const categoryId = randomUUID();
  await till.do('category.save', {id: categoryId, changes: {name: 'Kopi'}});
  const product = await till.addProduct('Kopi Susu', 20_000, {categoryId});
  await till.sell([till.line(product, 2)]);
  await till.do('product.save', {
    id: product.id,
    changes: {name: 'Es Kopi', categoryId: null, hidden: true},
    prices: [{levelId: till.firstLevelId, price: 25_000}],
  });
  await till.sync();
  expect((await report(cafe, 'day', range)).rows).toMatchObject([{total: 40_000}]);
  expect((await report(cafe, 'product', range)).rows).toMatchObject([
    {label: 'Es Kopi', qtyMilli: 2000, total: 40_000, cost: null, profit: null},
  ]);
  expect((await report(cafe, 'category', range)).rows).toMatchObject([{label: 'Kopi'}]);
});

test('scenario 17: a day across outlets is each outlet’s own day', async () => {
  const cafe = await tradingCafe();
  const {server, owner, till} = cafe;
  const product = await till.addProduct('Kopi', 10_000);
  const makassar = randomUUID();
  await till.do('outlet.save', {id: makassar, changes: {name: 'Makassar', timeZone: 'WITA'}});
  await till.sync();
  const courier = new Courier(server.services, owner.businessId, [], owner.id);
  for (const [outletId, time, units] of [
    [owner.outletId, '2025-01-06T23:30+07:00', 2],
    [owner.outletId, '2025-01-07T06:30+07:00', 3],
    [makassar, '2025-01-07T00:15+08:00', 5],
  ] as const) {
    const stamp = {authorId: owner.id, outletId, at: Date.parse(time)};
    const terminalId = randomUUID();
    courier.add(stamp, 'terminal.save', {id: terminalId, changes: {outletId, name: 'Till'}});
    const shiftId = courier.add(stamp, 'shift.open', {terminalId, openingCash: 0});
    const payments = [{tender: 'cash' as const, amount: units * 10_000, shiftId}];
    const sale = till.saleData([till.line(product, units)], {terminalId, shiftId, payments});
    courier.add(stamp, 'sale.complete', sale);
  }
  await courier.deliver();

  const range = {from: '2025-01-06', to: '2025-01-07'};
  expect((await report(cafe, 'day', range)).rows).toMatchObject([
    {key: '2025-01-06', label: '6 Jan 2025', total: 20_000},
    {key: '2025-01-07', total: 80_000},
  ]);
  expect((await report(cafe, 'hour', range)).rows).toMatchObject([
    {label: '00.00', total: 50_000},
    {label: '06.00', total: 30_000},
    {label: '23.00', total: 20_000},
  ]);
  const seventh = await report(cafe, 'outlet', {from: range.to, to: range.to});
  expect(seventh.rows).toMatchObject([
    {label: 'Makassar', total: 50_000, previous: 0},
    {label: 'Braga', total: 30_000, previous: 20_000},
  ]);

  // It is still the 6th in Jakarta.
  server.clock.offsetMs = Date.parse('2025-01-06T23:45+07:00') - Date.now();
  expect((await overview(cafe)).outlets).toMatchObject([
    {label: 'Makassar', day: '2025-01-07', total: 50_000},
    {label: 'Braga', day: '2025-01-06', total: 20_000},
  ]);
});

test.each(['en', 'id'] as Language[])(
  'scenario 23: text stays text in a CSV for %s',
  async language => {
    const cafe = await tradingCafe();
    const {till, range} = cafe;
    await till.sell([till.line(await till.addProduct('Kopi "Aren", Café', 30_000), 1.5)]);
    await till.sell([till.line(await till.addProduct('=1+1', 5000))]);
    await till.do('shift.close', {shiftId: till.shiftId, countedCash: 145_000});
    await till.sync();

    const exported = async (type: ReportType) => {
      const columns = layoutOf(type).columns.map(column => ({column, title: column}));
      const csv = toCsv(
        reportSheet(type, columns, await report(cafe, type, range), language),
        language,
      );
      expect(csv.lastIndexOf('\uFEFF')).toBe(0);
      const delimiter = language === 'id' ? ';' : ',';
      return Papa.parse<object>(csv, {delimiter, header: true, skipEmptyLines: true}).data;
    };
    expect(await exported('product')).toMatchObject([
      {label: 'Kopi "Aren", Café', total: '45000', qtyMilli: language === 'id' ? '1,5' : '1.5'},
      {label: "'=1+1", cost: ''},
      {label: 'Total', total: '50000'},
    ]);
    expect((await exported('shift'))[0]).toMatchObject({
      difference: '-5000',
      at: expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/),
    });
    expect((await exported('day'))[0]).toMatchObject({
      label: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    });
  },
);

test('the further reports, read on a thread of their own', async () => {
  const cafe = await tradingCafe(await startTestServer({embedded: 'exclusive'}));
  const {till, range} = cafe;
  const {terminalId, shiftId} = till;
  const beans = await till.addProduct('Beans', 50_000, {commission: {kind: 'pct', value: 1000}});
  const item = {productId: beans.id, variantId: beans.variants[0]?.id ?? ''};
  for (const unitCost of [8000, 9000])
    await till.do('stock.purchase', {lines: [{...item, qtyMilli: 10_000, unitCost}]});
  const memberId = randomUUID();
  await till.do('member.enrol', {id: memberId, name: 'Dewi', phone: '081200000001'});

  const line = till.line(beans, 16);
  const sold = await till.sell([line], {terms: {memberId}, earnPer: 10_000});
  const undo = {terminalId, shiftId, paidOut: [{tender: 'cash' as const, amount: 50_000}]};
  const refund = {lines: [{lineId: line.id, qtyMilli: 1000}], restock: true, receiptNo: 'R-1'};
  await till.do('sale.refund', {...undo, ...refund, saleId: sold, reason: 'Torn bag'});
  const voided = await till.sell([till.line(beans)]);
  await till.do('sale.void', {...undo, saleId: voided, reason: 'Keyed twice'});
  await till.do('shift.moveCash', {shiftId, direction: 'out', amount: 20_000, reason: 'Ice'});
  await till.sync();

  const rows = async (type: ReportType, more = {}) =>
    (await report(cafe, type, {...range, ...more})).rows;
  expect(await rows('product')).toMatchObject([{net: 750_000, cost: 127_500, profit: 622_500}]);
  expect(await rows('commission')).toMatchObject([{label: 'Sari', commission: 75_000}]);
  expect(await rows('shift')).toMatchObject([
    {label: 'Sari', cash: 750_000, expectedCash: 830_000, countedCash: null, difference: null},
  ]);
  expect(await rows('void-refund', {sort: 'kind'})).toMatchObject([
    {kind: 'Refund', reason: 'Torn bag', total: 50_000, saleId: sold},
    {kind: 'Void', reason: 'Keyed twice', total: 50_000, saleId: voided},
  ]);
  expect(await rows('cash')).toMatchObject([{label: 'Ice', cashOut: 20_000}]);
  expect(await rows('stock-movement')).toMatchObject([
    {purchasedMilli: 20_000, soldMilli: -17_000, returnedMilli: 2000, qtyMilli: 5000},
  ]);
  expect(await rows('stock-value')).toMatchObject([{unitCost: 8500, value: 42_500}]);
  expect((await report(cafe, 'purchase', range)).totals).toMatchObject({value: 170_000});
  expect((await report(cafe, 'points', range)).totals).toMatchObject({points: 75});
  expect(await rows('transaction', {search: 'dewi REFUND'})).toMatchObject([{total: -50_000}]);
  expect(await rows('transaction', {of: 'shift', key: shiftId, sort: 'total'})).toMatchObject([
    {total: 800_000},
    {total: -50_000},
  ]);
  expect(await rows('payment-type', {language: 'id', search: 'tunai'})).toHaveLength(1);
  expect(await refusal(cafe, 'day', {...range, sort: 'difference'})).toBe('400 malformed');
  expect(await overview(cafe)).toMatchObject({
    everSold: true,
    lowStock: {count: 1, lowest: [{label: 'Beans', outlet: 'Braga', qtyMilli: 5000}]},
  });
});

test('Home names a till that has not been heard from', async () => {
  const cafe = await tradingCafe();
  const {server, owner, till} = cafe;
  const heard = {outletId: owner.outletId, terminalId: owner.terminalId, pending: 2};
  const caller = await findCaller(server.services, till.person.sessionId);
  if (!caller || !isStaff(caller)) throw new Error('The till is not signed in');
  await noteContact(server.services, caller, heard);
  expect(await overview(cafe)).toMatchObject({everSold: false, silentTills: []});
  server.clock.offsetMs = 6 * MINUTE_MS;
  expect((await overview(cafe)).silentTills).toMatchObject([heard]);
});

test('a bad range, an unknown type or someone else’s outlet is refused', async () => {
  const cafe = await tradingCafe();
  const {server, owner, till, range} = cafe;
  const elsewhere = randomUUID();
  await till.do('outlet.save', {id: elsewhere, changes: {name: 'Dago'}});
  await till.sell([till.line(await till.addProduct('Kopi', 10_000))]);
  await till.sync();

  for (const bad of [
    {from: '2027-01-07', to: '2027-01-06'},
    {from: '2027-02-30', to: '2027-03-01'},
    {from: '0001-01-01', to: '2027-03-01'},
    {from: 'yesterday', to: '2027-03-01'},
    {to: '2027-03-01'},
    {...range, limit: 0},
    {...range, of: 'day'},
  ])
    expect(await refusal(cafe, 'day', bad)).toBe('400 bad_request');
  for (const type of ['weather', 'constructor'])
    expect(await refusal(cafe, type, range)).toBe('404 unknown_report');
  const stranger = await createOwner(server.url);
  expect(await refusal(cafe, 'day', {...range, outlets: stranger.outletId})).toBe('404 not_found');
  expect((await report({server, owner: stranger}, 'day', range)).rows).toEqual([]);

  const cashier = {server, owner: await hire(server, owner)};
  expect(await refusal(cashier, 'day', range)).toBe('403 not_allowed');
  const grant = {extraPermissions: ['reports' as const], outletIds: [elsewhere]};
  const manager = {server, owner: await hire(server, owner, grant)};
  expect(await refusal(manager, 'day', {...range, outlets: owner.outletId})).toBe(
    '403 not_allowed',
  );
  expect((await report(manager, 'product', range)).rows).toEqual([]);

  for (const type of DIMENSIONS) {
    const allTime = await report(cafe, type, {from: '1900-01-01', to: '9999-12-31'});
    expect(allTime).toMatchObject({rows: [{total: 10_000}], previous: null});
  }
});

test('offline, a device says what it cannot know', async () => {
  const {till, range} = await tradingCafe();
  const refused = (type: ReportType, more: object) =>
    expect(reportOnDevice(till.store, type, {...range, ...more})).rejects;
  await refused('day', {outlets: randomUUID()}).toMatchObject({code: 'outlet_needs_connection'});
  await refused('day', {from: '2020-01-01', to: '2020-01-31'}).toMatchObject({
    code: 'days_need_connection',
  });
  await refused('purchase', {}).toMatchObject({code: 'report_needs_connection'});
  const month = {from: addDays(range.from, -29), to: range.from};
  expect((await reportOnDevice(till.store, 'day', month)).previous).toBeNull();
});

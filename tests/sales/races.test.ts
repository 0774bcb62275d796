import {randomUUID} from 'node:crypto';
import {expectedCash, mustGet, seal, type PushReply} from '@pos/core';
import {expect, test} from 'vitest';
import type {TestTill} from '../support/testTill';
import {cafeWithShift, refund, refundData, units, voidSale} from './afterSale';

/** 4 × 20,000 in cash to a member with 20 points, known to two tills. */
async function saleOnTwoTills() {
  const cafe = await cafeWithShift();
  const {till, coffee} = cafe;
  const memberId = await cafe.enrol(20);
  const line = till.line(coffee, 4);
  const saleId = await till.sell([line], {terms: {memberId}, earnPer: 10_000});
  await till.sync();
  const other = await cafe.secondTill();

  /** Sends `first`'s queue first, and returns what both tills then show. */
  async function settle(first: TestTill, second: TestTill) {
    for (const device of [first, second, first])
      expect(await device.sync()).toMatchObject({state: 'online', pending: 0});
    const [mine, theirs] = [till, other].map(device => ({
      stock: device.stockOf(coffee),
      points: device.store.get('member', memberId)?.points,
      drawers: [till, other].map(({shiftId}) =>
        expectedCash(mustGet(device.store, 'shift', shiftId)),
      ),
    }));
    expect(theirs).toEqual(mine);
    return mine;
  }
  const overpaid = (amount: number, {shiftId}: TestTill) => [
    {code: 'refund_overpaid', values: {saleId, shiftId, amount}},
  ];
  return {...cafe, other, line, saleId, settle, overpaid};
}

test('scenario 3: a sale voided on two tills is reversed once, and the excess is flagged', async () => {
  const {till, other, saleId, settle, flags, overpaid, allStored} = await saleOnTwoTills();
  await voidSale(till, saleId);
  await voidSale(other, saleId);

  expect(await settle(till, other)).toEqual({stock: 10, points: 20, drawers: [100_000, 20_000]});
  expect(await flags()).toEqual(overpaid(80_000, other));
  expect(await allStored('refund')).toEqual([]);
});

test('two tills refunding 3 of 4 units refund 3 and then 1', async () => {
  const {till, other, line, saleId, settle, flags, overpaid, allStored} = await saleOnTwoTills();
  await refund(till, saleId, [units(line, 3)]);
  await refund(other, saleId, [units(line, 3)]);

  expect(await settle(other, till)).toEqual({stock: 10, points: 20, drawers: [120_000, 40_000]});
  expect(await allStored('refund')).toMatchObject([
    {total: 60_000, tenders: [{tender: 'cash', amount: 60_000}]},
    {total: 20_000, tenders: [{tender: 'cash', amount: 20_000}]},
  ]);
  expect(await flags()).toEqual(overpaid(40_000, till));
});

test('two tills refunding different units of one sale is no conflict', async () => {
  const {till, other, line, saleId, settle, flags} = await saleOnTwoTills();
  await refund(till, saleId, [units(line, 1)]);
  await refund(other, saleId, [units(line, 1)]);

  expect(await settle(till, other)).toEqual({stock: 8, points: 24, drawers: [160_000, 80_000]});
  expect(await flags()).toEqual([]);
});

test('a void that arrives after a refund refunds what remains', async () => {
  const {till, other, line, saleId, settle, flags, overpaid, allStored, stored} =
    await saleOnTwoTills();
  await refund(till, saleId, [units(line, 1)]);
  await voidSale(other, saleId);

  expect(await settle(till, other)).toEqual({stock: 10, points: 20, drawers: [160_000, 20_000]});
  expect((await stored('sale', saleId))?.voided).toBeNull();
  expect((await allStored('refund')).map(({total}) => total)).toEqual([20_000, 60_000]);
  expect(await flags()).toEqual(overpaid(20_000, other));
});

test('a refund that arrives after a void counts only in its shift', async () => {
  const {till, other, line, saleId, settle, flags, overpaid, allStored} = await saleOnTwoTills();
  const refundId = await refund(till, saleId, [units(line, 1)]);
  await voidSale(other, saleId);

  expect(await settle(other, till)).toEqual({stock: 10, points: 20, drawers: [160_000, 20_000]});
  expect(await allStored('refund')).toEqual([]);
  expect(await till.store.fetch('refund', refundId)).toBeUndefined();
  expect(await flags()).toEqual(overpaid(20_000, till));
});

test('two tills that both give the same points back owe the customer money', async () => {
  const {till, coffee, enrol, secondTill, flags, stored} = await cafeWithShift();
  const memberId = await enrol(20);
  const line = till.line(coffee, 2);
  const payments = [
    {tender: 'points' as const, amount: 15_000, points: 15},
    {tender: 'cash' as const, amount: 25_000},
  ];
  const saleId = await till.sell([line], {terms: {memberId}, payments});
  await till.sync();
  const other = await secondTill();
  for (const device of [till, other]) await refund(device, saleId, [units(line, 1)]);
  for (const device of [till, other]) await device.sync();

  expect((await stored('member', memberId))?.points).toBe(20);
  expect(await flags()).toMatchObject([{code: 'refund_underpaid', values: {amount: 15_000}}]);
});

test('a payment corrected on two tills is corrected once', async () => {
  const {till, other, saleId, shiftId, settle, flags, stored} = await saleOnTwoTills();
  const paymentId = (await stored('sale', saleId))?.payments[0]?.id ?? '';
  await till.do('sale.correctTender', {saleId, paymentId, tender: 'card'});
  await other.do('sale.correctTender', {saleId, paymentId, tender: 'transfer'});

  await settle(till, other);
  expect((await stored('shift', shiftId))?.tenders).toEqual({cash: 0, card: 80_000});
  expect(await flags()).toMatchObject([{code: 'tender_corrected_twice'}]);
});

test('a refund that arrives before its sale waits for it', async () => {
  const {till, coffee, owner, stored} = await cafeWithShift();
  const line = till.line(coffee);
  const saleId = await till.sell([line]);
  const data = {...(await refundData(till, saleId, [units(line, 1)])), receiptNo: 'R1'};
  const stamp = {authorId: owner.id, outletId: owner.outletId, at: Date.now()};
  const push = async (paidOut = data.paidOut, id = refundId) => {
    const operations = [seal({id, kind: 'sale.refund', data: {...data, paidOut}}, stamp)];
    const request = {method: 'POST', path: '/sync/push', body: {operations}} as const;
    return (await till.client.request<PushReply>(request)).results[0];
  };
  const refundId = randomUUID();

  expect(await push()).toMatchObject({status: 'waiting', reason: {code: 'sale_not_arrived'}});
  await till.sync();
  expect(await push([{tender: 'cash', amount: 20_001}], randomUUID())).toMatchObject({
    status: 'refused',
    reason: {code: 'figures_do_not_add_up'},
  });
  expect(await push()).toMatchObject({status: 'applied'});
  expect((await stored('refund', refundId))?.total).toBe(20_000);
});

test('scenario 4: two offline devices on one terminal make two sales with two numbers', async () => {
  const {till, coffee, shiftId, anotherTill, allStored, flags} = await cafeWithShift();
  const cake = await till.addProduct('Bolu', 35_000);
  await till.do('shift.close', {shiftId, countedCash: 100_000});
  await till.sync();
  const other = await anotherTill();
  for (const [device, product] of [
    [till, coffee],
    [other, cake],
  ] as const) {
    await device.openShift();
    await device.sell([device.line(product)]);
  }
  for (const device of [till, other]) await device.sync();

  const sales = await allStored('sale');
  expect(sales.map(({total}) => total)).toEqual([20_000, 35_000]);
  expect(new Set(sales.map(({receiptNo}) => receiptNo)).size).toBe(2);
  expect(other.store.list('shift')).toHaveLength(2);
  expect(await flags()).toMatchObject([{code: 'shift_opened_twice'}]);
});

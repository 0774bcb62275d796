import {randomUUID} from 'node:crypto';
import {cashDifference, DAY_MS, expectedCash, mustGet, paidSoFar} from '@pos/core';
import {expect, test} from 'vitest';
import {hire} from '../support/accounts';
import {TestTill} from '../support/testTill';
import {cafeWithShift, CHECK_3_TERMS, refund, refundData, units, voidSale} from './afterSale';

const refusal = (code: string) => expect.objectContaining({code});

test('of lines of 60,000 and 40,000 in check 3, the second refunds 40,480', async () => {
  const {till, coffee, shiftId, stored} = await cafeWithShift();
  const cake = await till.addProduct('Bolu', 60_000);
  const coffees = {...till.line(coffee, 2), commissionRule: {kind: 'pct' as const, value: 500}};
  const saleId = await till.sell([till.line(cake), coffees], {terms: CHECK_3_TERMS});
  const refundId = await refund(till, saleId, [units(coffees, 2)]);
  expect(till.stockOf(coffee)).toBe(10);
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});

  expect(await stored('refund', refundId)).toMatchObject({
    total: 40_480,
    lines: [{amount: 40_000, discount: 4000, fees: 800, tax: 3680, commission: 2000}],
    tenders: [{tender: 'cash', amount: 40_480}],
    backOffice: {costs: [16_000]},
    receiptNo: expect.stringMatching(/-002$/),
  });
  expect(await stored('sale', saleId)).toMatchObject({total: 101_200, refundIds: [refundId]});
  expect(till.stockOf(coffee)).toBe(10);
  expect(expectedCash(mustGet(till.store, 'shift', shiftId))).toBe(160_720);
});

test('the last unit returns the remainder, and goods that are not restocked stay out', async () => {
  const {till, coffee, allStored} = await cafeWithShift();
  const line = till.line(coffee, 3);
  const promotion = {...CHECK_3_TERMS.promotion, kind: 'fixed' as const, value: 10_000};
  const saleId = await till.sell([line], {terms: {promotion}});
  for (let count = 0; count < 3; count++)
    await refund(till, saleId, [units(line, 1)], {restock: count === 0});
  await expect(refund(till, saleId, [units(line, 1)])).rejects.toEqual(refusal('more_than_sold'));
  await till.sync();

  expect((await allStored('refund')).map(({total}) => total)).toEqual([16_667, 16_667, 16_666]);
  expect(till.stockOf(coffee)).toBe(8);
});

test('a refund goes back through rounding, then points, then money, and points never become cash', async () => {
  const {till, coffee, enrol, stored, flags} = await cafeWithShift(13_345);
  const memberId = await enrol(20);
  const line = till.line(coffee, 3);
  const saleId = await till.sell([line], {
    terms: {memberId},
    earnPer: 10_000,
    payments: [
      {tender: 'points', amount: 15_000, points: 15},
      {tender: 'card', amount: 20_000},
      {tender: 'cash', amount: 5000},
      {tender: 'rounding', amount: 35},
    ],
  });
  const first = await refund(till, saleId, [units(line, 1)], {inCash: true});
  const second = await refund(till, saleId, [units(line, 1)], {inCash: true});
  const third = await refund(till, saleId, [units(line, 1)]);
  await till.sync();

  expect((await stored('refund', first))?.tenders).toEqual([
    {tender: 'rounding', amount: 35},
    {tender: 'points', amount: 13_310},
  ]);
  expect((await stored('refund', second))?.tenders).toEqual([
    {tender: 'points', amount: 1690},
    {tender: 'cash', amount: 11_655},
  ]);
  expect((await stored('refund', third))?.tenders).toEqual([{tender: 'card', amount: 13_345}]);
  expect((await stored('member', memberId))?.points).toBe(20);
  expect(await flags()).toEqual([]);
});

test('scenario 15: a void takes back the points that were earned, whatever the rate is now', async () => {
  const {till, coffee, enrol, stored} = await cafeWithShift(55_000);
  const memberId = await enrol(20);
  const saleId = await till.sell([till.line(coffee)], {terms: {memberId}, earnPer: 10_000});
  await till.sync();
  expect((await stored('member', memberId))?.points).toBe(25);

  const {id} = till.store.list('loyalty')[0] ?? {id: ''};
  await till.do('loyalty.save', {id, changes: {earnPer: 1000}});
  await voidSale(till, saleId);
  await till.sync();
  expect((await stored('member', memberId))?.points).toBe(20);
});

test('a void frees its voucher and is paid out of the current shift', async () => {
  const {till, coffee, shiftId, write, stored, owner} = await cafeWithShift();
  const voucher = {...CHECK_3_TERMS.promotion, code: 'SENJA10'};
  const issued = {promotionId: voucher.id, batchId: '', expiresOn: '2999-01-01', usedSaleId: null};
  await write(books => books.put('voucher', {...issued, id: voucher.code}));
  const saleId = await till.sell([till.line(coffee)], {terms: {voucher}});
  await till.do('shift.close', {shiftId, countedCash: 118_000});
  await expect(voidSale(till, saleId)).rejects.toEqual(refusal('no_open_shift'));
  await till.sync();
  expect((await stored('voucher', voucher.code))?.usedSaleId).toBe(saleId);

  const nextShiftId = await till.openShift(50_000);
  await voidSale(till, saleId);
  await expect(voidSale(till, saleId)).rejects.toEqual(refusal('sale_voided'));
  await till.sync();
  expect((await stored('voucher', voucher.code))?.usedSaleId).toBeNull();
  expect((await stored('sale', saleId))?.voided).toMatchObject({
    by: owner.id,
    reason: 'Salah pesan',
  });
  expect(await stored('shift', shiftId)).toMatchObject({tenders: {cash: 18_000}});
  expect(await stored('shift', nextShiftId)).toMatchObject({tenders: {cash: -18_000}});
});

test('a sale with a refund, or of an earlier day, can only be refunded, on the day it is done', async () => {
  let daysOn = 0;
  const clock = () => Date.now() + daysOn * DAY_MS;
  const {till, coffee, server, stored} = await cafeWithShift(20_000, undefined, {clock});
  const [line, other] = [till.line(coffee, 2), till.line(coffee)];
  const [partRefunded, whole] = [await till.sell([line]), await till.sell([other])];
  await refund(till, partRefunded, [units(line, 1)]);
  await expect(voidSale(till, partRefunded)).rejects.toEqual(refusal('sale_has_refund'));
  const soldOn = till.store.today();

  daysOn = 1;
  server.clock.offsetMs = DAY_MS;
  await expect(voidSale(till, whole)).rejects.toEqual(refusal('void_too_late'));
  const refundId = await refund(till, whole, [units(other, 1)]);
  await till.sync();
  expect((await stored('sale', whole))?.day).toBe(soldOn);
  expect((await stored('refund', refundId))?.day).toBe(till.store.today());
});

test('a refund needs the permission, a reason and a payout that fits the sale', async () => {
  const {till, coffee, server, owner} = await cafeWithShift();
  const line = till.line(coffee);
  const saleId = await till.sell([line]);
  await till.sync();
  const data = {...(await refundData(till, saleId, [units(line, 1)])), receiptNo: 'R1'};

  const cashier = await TestTill.open(server.url, await hire(server, owner));
  await expect(cashier.do('sale.refund', data)).rejects.toEqual(refusal('not_allowed'));
  await expect(till.do('sale.refund', {...data, reason: '  '})).rejects.toEqual(
    refusal('malformed'),
  );
  const paidOut = [{tender: 'cash' as const, amount: 25_000}];
  await expect(till.do('sale.refund', {...data, paidOut})).rejects.toEqual(refusal('sale_changed'));

  const id = await till.do('sale.refund', data);
  await till.do('sale.refund', data, id);
  expect(expectedCash(mustGet(till.store, 'shift', till.shiftId))).toBe(100_000);
});

test('cash keyed as card is corrected by a pair, in the shift that took it', async () => {
  const {till, coffee, shiftId, stored} = await cafeWithShift();
  const [line, paymentId] = [till.line(coffee), randomUUID()];
  const saleId = await till.sell([line], {
    payments: [{id: paymentId, tender: 'card', amount: 20_000}],
  });
  await till.do('shift.close', {shiftId, countedCash: 120_000});
  const correction = {saleId, paymentId, tender: 'cash' as const};
  await till.do('sale.correctTender', correction);
  await expect(till.do('sale.correctTender', correction)).rejects.toEqual(refusal('sale_changed'));
  await till.sync();

  const [sale, shift] = [await stored('sale', saleId), await stored('shift', shiftId)];
  expect(sale?.payments.map(({tender, amount}) => [tender, amount])).toEqual([
    ['card', 20_000],
    ['card', -20_000],
    ['cash', 20_000],
  ]);
  expect(paidSoFar(sale?.payments ?? [])).toBe(sale?.total);
  expect(shift?.tenders).toEqual({card: 0, cash: 20_000});
  expect(shift && cashDifference(shift)).toBe(0);
  expect((await refundData(till, saleId, [units(line, 1)])).paidOut).toEqual([
    {tender: 'cash', amount: 20_000},
  ]);
});

test('a QRIS payment that the provider confirmed cannot be corrected', async () => {
  const {till, coffee, shiftId, write} = await cafeWithShift();
  const paymentId = randomUUID();
  const saleId = await till.sell([till.line(coffee)]);
  await till.sync();
  const payments = [{id: paymentId, shiftId, tender: 'qris_dynamic' as const, amount: 20_000}];
  await write(books => books.put('sale', {...mustGet(books, 'sale', saleId), payments}));
  await till.sync();

  await expect(till.do('sale.correctTender', {saleId, paymentId, tender: 'cash'})).rejects.toEqual(
    refusal('tender_not_correctable'),
  );
});

import {randomUUID} from 'node:crypto';
import {
  billsOf,
  cashPayments,
  changeGiven,
  expectedCash,
  LIMITS,
  LOYALTY_ID,
  mustGet,
  seal,
  type Intent,
  type PushReply,
} from '@pos/core';
import {describe, expect, test} from 'vitest';
import {call, hire} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {openBill, type OpenBill} from './openBill';

const refusal = (code: string) => ({code});

async function drawer({stored, shiftId}: Pick<OpenBill, 'stored' | 'shiftId'>) {
  const shift = await stored('shift', shiftId);
  return shift && {expected: expectedCash(shift), loose: shift.loosePaymentIds.length};
}

async function secondTill(bill: OpenBill) {
  const other = await bill.anotherTill();
  other.terminalId = randomUUID();
  const changes = {outletId: other.outletId, name: 'Till 2', active: true};
  await other.do('terminal.save', {id: other.terminalId, changes});
  await other.openShift(0);
  await other.sync();
  return other;
}

describe('stored sales', () => {
  test('scenario 12: a card for 60,000 and a 50,000 note leave 141,200 in the drawer', async () => {
    const bill = await openBill();
    await bill.take({tender: 'card', amount: 60_000});
    const saleId = await bill.complete(cashPayments(41_200, 50_000, 0));
    await bill.till.sync();

    const sale = await bill.stored('sale', saleId);
    expect(sale?.payments).toMatchObject([
      {tender: 'card', amount: 60_000},
      {tender: 'cash', amount: 41_200, tendered: 50_000},
    ]);
    expect(changeGiven(sale?.payments ?? [])).toBe(8800);
    expect(await drawer(bill)).toEqual({expected: 141_200, loose: 0});
    expect(await bill.flagCodes()).toEqual([]);
  });

  test('27,335 is cash 27,300 and rounding 35, and a total of 0 needs no tender', async () => {
    const cafe = await openCafe();
    const {till} = cafe;
    const shiftId = await till.openShift(0);
    const rounded = await till.sell([till.line(await till.addProduct('Beans', 27_335))], {
      payments: cashPayments(27_335, 30_000, 100),
    });
    const free = await till.sell([till.line(await till.addProduct('Water', 0))]);
    await till.sync();

    expect((await cafe.stored('sale', rounded))?.total).toBe(27_335);
    expect(await cafe.stored('sale', free)).toMatchObject({total: 0, payments: []});
    expect((await cafe.stored('shift', shiftId))?.tenders).toEqual({cash: 27_300, rounding: 35});
  });

  test('points are capped by the balance, and are earned on the whole total', async () => {
    const memberId = randomUUID();
    const bill = await openBill(undefined, {memberId});
    await bill.write(books => {
      books.put('loyalty', {id: LOYALTY_ID, earnPer: 10_000, redeemValue: 1000});
      const person = {name: 'Dewi', phone: '62812000111', aliasOf: null, erased: false};
      books.put('member', {...person, id: memberId, points: 20, joinedAt: 1});
    });
    await bill.till.sync();
    const points = (count: number, amount = count * 1000) =>
      bill.take({tender: 'points', points: count, amount});

    await points(15);
    await expect(points(6)).rejects.toMatchObject(refusal('points_over_balance'));
    await expect(points(1, 5000)).rejects.toMatchObject(refusal('malformed'));
    const {orderId, terms, lines, till} = bill;
    const {payments} = mustGet(till.store, 'order', orderId);
    await till.sell(lines, {
      orderId,
      terms,
      earnPer: 10_000,
      payments: [...payments, {tender: 'cash', amount: 86_200}],
    });
    await till.sync();
    expect((await bill.stored('member', memberId))?.points).toBe(20 - 15 + 10);
    expect(await bill.flagCodes()).toEqual([]);
  });

  test('three equal bills of 33,734, 33,733 and 33,733 make one sale', async () => {
    const bill = await openBill();
    const {till, orderId} = bill;
    await till.do('bill.split', {orderId, split: {by: 'parts', parts: 3}});
    await expect(bill.take({tender: 'card', amount: 33_734, bill: 1})).rejects.toMatchObject(
      refusal('more_than_due'),
    );
    await bill.take({tender: 'card', amount: 33_733, bill: 1});
    await expect(till.do('bill.split', {orderId, split: null})).rejects.toMatchObject(
      refusal('order_locked'),
    );
    await bill.take({tender: 'transfer', amount: 33_734, bill: 0});
    await bill.complete([{tender: 'cash', amount: 33_733, bill: 2}]);
    await till.sync();

    const sales = await bill.allStored('sale');
    expect(sales.map(sale => sale.total)).toEqual([101_200]);
    expect(sales.flatMap(billsOf)).toMatchObject([
      {total: 33_734, due: 0, payments: [{tender: 'transfer'}]},
      {total: 33_733, due: 0, payments: [{tender: 'card'}]},
      {total: 33_733, due: 0, payments: [{tender: 'cash'}]},
    ]);
  });

  test('a commission or cost beyond any real sum does not hold a sale in the queue', async () => {
    const {till, stockUp, stored} = await openCafe();
    await till.openShift();
    const commission = {kind: 'fixed', value: LIMITS.rupiah} as const;
    const sand = await till.addProduct('Sand', 1, {commission});
    await till.sync();
    await stockUp(sand, 1, LIMITS.rupiah);
    const saleId = await till.sell(Array.from({length: 20}, () => till.line(sand, 1_000_000)));
    await till.sync();
    expect(till.store.queue).toEqual([]);
    expect((await stored('sale', saleId))?.total).toBe(20_000_000);
  });

  test('a closed shift takes no payment', async () => {
    const bill = await openBill();
    const {shiftId} = bill;
    await bill.till.do('shift.close', {shiftId, countedCash: 100_000});
    await expect(bill.take({tender: 'cash', amount: 1000, shiftId})).rejects.toMatchObject(
      refusal('no_open_shift'),
    );
  });
});

describe('a partly paid order', () => {
  test('is locked until its payments are handed back, which empties the drawer of them', async () => {
    const bill = await openBill();
    const {till, orderId, shiftId, terms, lines} = bill;
    const removeCake = () => till.do('order.edit', {orderId, terms, remove: [lines[1]?.id ?? '']});
    const paymentIds = [
      await bill.take({tender: 'cash', amount: 50_000}),
      await bill.take({tender: 'card', amount: 20_000}),
    ];
    await expect(removeCake()).rejects.toMatchObject(refusal('order_locked'));
    await till.sync();
    expect(await drawer(bill)).toEqual({expected: 150_000, loose: 2});

    await till.do('payment.handBack', {orderId, shiftId, paymentIds});
    await removeCake();
    await till.sync();
    expect(await drawer(bill)).toEqual({expected: 100_000, loose: 0});
    expect((await bill.stored('shift', shiftId))?.tenders).toEqual({cash: 0, card: 0});
    expect(await bill.stored('order', orderId)).toMatchObject({payments: [], lockedBy: null});
    expect(await bill.flagCodes()).toEqual([]);
  });

  test('can be finished after the points that it took were spent elsewhere', async () => {
    const memberId = randomUUID();
    const bill = await openBill(undefined, {memberId});
    const {till} = bill;
    await till.do('loyalty.save', {id: LOYALTY_ID, changes: {earnPer: 10_000, redeemValue: 1000}});
    await till.do('member.enrol', {id: memberId, name: 'Dewi', phone: '62812000111'});
    await till.do('points.adjust', {memberId, delta: 20, reason: 'Welcome'});
    await bill.take({tender: 'points', points: 20, amount: 20_000});
    await till.do('points.adjust', {memberId, delta: -15, reason: 'A gift'});
    await bill.complete([{tender: 'cash', amount: 81_200}]);
    await till.sync();
    expect((await bill.stored('member', memberId))?.points).toBe(-15);
    expect(await bill.flagCodes()).toEqual(['points_overspent']);
  });

  test('is finished by another till only after taking it over; each shift keeps its own', async () => {
    const bill = await openBill();
    await bill.take({tender: 'cash', amount: 50_000});
    await bill.till.sync();
    const other = await secondTill(bill);
    const finish = () => bill.complete([{tender: 'cash', amount: 51_200}], other);
    await expect(finish()).rejects.toMatchObject(refusal('order_on_other_device'));

    await other.client.request({method: 'POST', path: `/orders/${bill.orderId}/takeover`});
    await other.sync();
    await finish();
    await other.sync();
    expect(await drawer(bill)).toEqual({expected: 150_000, loose: 0});
    expect(await drawer({...bill, shiftId: other.shiftId})).toEqual({expected: 51_200, loose: 0});
    expect(await bill.flagCodes()).toEqual([]);
  });

  test('overpaid on two offline tills keeps both drawers right, and can be finished', async () => {
    const bill = await openBill();
    const other = await secondTill(bill);
    await bill.take({tender: 'cash', amount: 60_000});
    await bill.take({tender: 'cash', amount: 70_000}, other);
    await bill.till.sync();
    await other.sync();
    await bill.till.sync();
    await bill.complete([{tender: 'card', amount: 41_200}]);
    await bill.till.sync();

    expect(await drawer({...bill, shiftId: other.shiftId})).toEqual({expected: 70_000, loose: 1});
    expect(await bill.flagCodes()).toEqual(['payment_over_total']);
  });
});

describe('POST /orders/:id/payments', () => {
  test('takes a payment once, and refuses what a till would', async () => {
    const bill = await openBill();
    const route = `POST /orders/${bill.orderId}/payments`;
    const first = bill.payment({tender: 'cash', amount: 50_000});
    const replies = await Promise.all([bill.ask(route, first), bill.ask(route, first)]);
    for (const {body} of replies) expect(body).toMatchObject({total: 101_200, due: 51_200});

    const refused = async (body: object) => (await bill.ask(route, body)).body.error.code;
    expect(await refused({...first, amount: 1000})).toBe('id_taken');
    expect(await refused(bill.payment({tender: 'card', amount: 51_201}))).toBe('more_than_due');
    expect(await refused(bill.payment({tender: 'card', amount: 0.5}))).toBe('bad_request');
    expect(await refused(bill.payment({tender: 'rounding', amount: 51_200}))).toBe('malformed');
    expect(await refused(bill.payment({tender: 'qris_dynamic', amount: 1}))).toBe(
      'qris_unconfirmed',
    );
    expect(await drawer(bill)).toEqual({expected: 150_000, loose: 1});

    const {token} = await hire(bill.server, bill.owner, {outletIds: []});
    const body = bill.payment({tender: 'cash', amount: 1000});
    expect((await call(bill.server.url, route, {token, body})).status).toBe(403);
  });
});

describe('a device that skips its own checks', () => {
  async function push({till, ask}: OpenBill, kind: Intent['kind'], data: unknown) {
    const stamp = {authorId: till.person.sub, outletId: till.outletId, at: Date.now()};
    const operations = [seal({id: randomUUID(), kind, data} as Intent, stamp)];
    const {body} = await ask<PushReply>('POST /sync/push', {operations});
    expect(body.results).toMatchObject([{status: 'applied'}]);
  }
  const pushSale = (bill: OpenBill, payments: Parameters<OpenBill['payment']>[0][]) =>
    push(bill, 'sale.complete', bill.till.saleData(bill.lines, {terms: bill.terms, payments}));

  test('is flagged for dynamic QRIS that no acquirer confirmed, and for made-up rounding', async () => {
    const bill = await openBill();
    const claim = {tender: 'qris_dynamic', amount: 101_200} as const;
    await expect(bill.complete([claim])).rejects.toMatchObject(refusal('qris_unconfirmed'));
    await pushSale(bill, [claim]);
    await push(bill, 'payment.take', {orderId: bill.orderId, payment: bill.payment(claim)});
    await pushSale(bill, [{tender: 'rounding', amount: 101_200}]);
    expect(await bill.flagCodes()).toEqual([
      'qris_unconfirmed',
      'qris_unconfirmed',
      'rounding_too_large',
    ]);
  });

  test('is flagged for restating a recorded payment, or using it twice', async () => {
    const bill = await openBill();
    const id = await bill.take({tender: 'card', amount: 1000});
    await bill.till.sync();
    await pushSale(bill, [{id, tender: 'qris_dynamic', amount: 101_200}]);
    await pushSale(bill, [
      {id, tender: 'card', amount: 1000},
      {tender: 'cash', amount: 100_200},
    ]);
    expect(await bill.flagCodes()).toEqual(['payment_differs', 'payment_reused']);
  });

  test('cannot hand back money that was never taken', async () => {
    const bill = await openBill();
    const {orderId, shiftId} = bill;
    await push(bill, 'payment.handBack', {orderId, shiftId, paymentIds: [randomUUID()]});
    expect(await drawer(bill)).toEqual({expected: 100_000, loose: 0});
    expect(await bill.flagCodes()).toEqual(['payment_unknown']);
  });
});

import {randomUUID} from 'node:crypto';
import {
  addDays,
  checkVoucher,
  choosablePromotions,
  mustGet,
  offerTerms,
  Refusal,
  type OperationData,
} from '@pos/core';
import {expect, test} from 'vitest';
import {hire} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {TestTill} from '../support/testTill';

type Changes = OperationData<'promotion.save'>['changes'];

async function addPromotion(till: TestTill, changes: Changes = {}) {
  const id = randomUUID();
  const today = till.store.today();
  const defaults = {
    name: 'Hemat',
    kind: 'pct',
    value: 2000,
    startsOn: today,
    endsOn: today,
  } as const;
  await till.do('promotion.save', {id, changes: {...defaults, ...changes}});
  return mustGet(till.store, 'promotion', id);
}

async function issue(
  till: TestTill,
  code: string,
  changes: Changes = {},
  expiresOn = till.store.today(),
) {
  const promotion = await addPromotion(till, {needsVoucher: true, ...changes});
  await till.do('vouchers.issue', {promotionId: promotion.id, expiresOn, codes: [code]});
}

const momentAt = (till: TestTill) => ({outletId: till.outletId, day: till.store.today()});

function voucherAt(till: TestTill, code: string) {
  const voucher = checkVoucher(till.store, code, momentAt(till));
  if (voucher instanceof Refusal) throw voucher;
  return voucher;
}

const refusal = (code: string) => expect.objectContaining({code});

test('scenario 10: a used voucher is refused offline, after a restart and in lower case, and a resend is no conflict', async () => {
  const {till, allStored} = await openCafe();
  const coffee = await till.addProduct('Kopi Susu', 20_000);
  await issue(till, 'SENJA20');
  await till.openShift();
  await till.sync();

  await till.sell([till.line(coffee)], {terms: {voucher: voucherAt(till, ' senja20 ')}});
  expect(() => voucherAt(till, 'SENJA20')).toThrow(refusal('voucher_used'));
  await till.restart();
  expect(() => voucherAt(till, 'senja20')).toThrow(refusal('voucher_used'));

  till.network.next('/sync/push', 'drop-reply');
  expect(await till.sync()).toMatchObject({pending: 1});
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await allStored('sale')).toMatchObject([{total: 16_000, conflict: false}]);
  expect(await allStored('flag')).toEqual([]);
  expect(() => voucherAt(till, 'SENJA20')).toThrow(refusal('voucher_used'));
});

test('a voucher is valid through its last day, inside its promotion’s dates and outlets', async () => {
  const {till} = await openCafe();
  const [yesterday, tomorrow] = [-1, 1].map(days => addDays(till.store.today(), days));
  await issue(till, 'LASTDAY');
  await issue(till, 'OLD', {}, yesterday);
  await issue(till, 'OVER', {startsOn: yesterday, endsOn: yesterday});
  await issue(till, 'SOON', {startsOn: tomorrow, endsOn: tomorrow}, tomorrow);
  await issue(till, 'DAGO', {outletIds: [randomUUID()]});
  await issue(till, 'STOPPED', {hidden: true});

  const answers = ['LASTDAY', 'OLD', 'OVER', 'SOON', 'DAGO', 'STOPPED', 'NONE'].map(
    code => checkVoucher(till.store, code, momentAt(till)).code,
  );
  expect(answers).toEqual([
    'LASTDAY',
    'voucher_expired',
    'voucher_expired',
    'voucher_not_started',
    'voucher_other_outlet',
    'voucher_withdrawn',
    'voucher_unknown',
  ]);
  expect(choosablePromotions(till.store.list('promotion'), momentAt(till))).toEqual([]);
});

test('the promotion applies first, and a voucher under its minimum spend stays unused', async () => {
  const {till, stored} = await openCafe();
  const box = await till.addProduct('Paket', 50_000);
  const promotion = offerTerms(await addPromotion(till, {value: 1000}));
  await issue(till, 'BIG', {minSpend: 100_000});
  await till.openShift();

  const terms = {promotion, voucher: voucherAt(till, 'BIG')};
  const small = await till.sell([till.line(box)], {terms});
  const large = await till.sell([till.line(box, 2)], {terms});
  await till.sync();

  expect(await stored('sale', small)).toMatchObject({discount: 5000});
  expect(await stored('sale', large)).toMatchObject({discount: 28_000, conflict: false});
  expect(await stored('voucher', 'BIG')).toMatchObject({usedSaleId: large});
});

test('commissions are stored with the sale, and a later rule changes nothing', async () => {
  const {till, stored} = await openCafe();
  const beans = await till.addProduct('Biji Kopi', 12_500, {commission: {kind: 'pct', value: 250}});
  const cake = await till.addProduct('Bolu', 30_000, {commission: {kind: 'fixed', value: 1001}});
  const water = await till.addProduct('Air', 5000);
  const promotion = offerTerms(await addPromotion(till));
  await till.openShift();
  const lines = [till.line(beans, 0.285), till.line(cake, 1.5), till.line(water)];
  const saleId = await till.sell(lines, {terms: {promotion}});
  await till.do('product.save', {id: cake.id, changes: {commission: null}});
  await till.sync();

  expect(await stored('sale', saleId)).toMatchObject({
    cashierId: till.person.sub,
    lines: [{amount: 3563, commission: 89}, {commission: 1502}, {commission: 0}],
  });
});

test('unsound offers are refused, and change nothing', async () => {
  const {till, server, owner, allStored} = await openCafe();
  const today = till.store.today();
  const plain = await addPromotion(till, {kind: 'fixed', value: 50_000});
  await issue(till, 'TAKEN');
  const {promotionId} = mustGet(till.store, 'voucher', 'TAKEN');
  const refused = (work: Promise<unknown>, code: string) =>
    expect(work).rejects.toMatchObject({code});

  await refused(addPromotion(till, {value: 10_001}), 'malformed');
  await refused(addPromotion(till, {endsOn: addDays(today, -1)}), 'ends_before_start');
  await refused(till.do('promotion.save', {id: plain.id, changes: {kind: 'pct'}}), 'malformed');
  await refused(
    till.do('promotion.save', {id: promotionId, changes: {needsVoucher: false}}),
    'voucher_promotion_stays',
  );
  await refused(
    till.do('fee.save', {id: randomUUID(), changes: {name: 'Layanan', kind: 'pct', value: 20_000}}),
    'malformed',
  );
  await refused(
    till.do('vouchers.issue', {promotionId: plain.id, expiresOn: today, codes: ['A']}),
    'not_a_voucher_promotion',
  );
  await refused(
    till.do('vouchers.issue', {promotionId, expiresOn: today, codes: ['NEW', 'taken']}),
    'voucher_code_taken',
  );
  await till.sync();
  const cashier = await TestTill.open(server.url, {...owner, ...(await hire(server, owner))});
  await refused(
    cashier.do('vouchers.issue', {promotionId, expiresOn: today, codes: ['MINE']}),
    'not_allowed',
  );

  expect((await allStored('voucher')).map(voucher => voucher.id)).toEqual(['TAKEN']);
  expect(await allStored('promotion')).toHaveLength(2);
});

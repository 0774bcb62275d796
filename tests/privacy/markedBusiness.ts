import {randomUUID} from 'node:crypto';
import {LOYALTY_ID, mustGet, priceOf, type OrderLine, type Product} from '@pos/core';
import QRCode from 'qrcode';
import {expect} from 'vitest';
import vectors from '../../core/test/fixtures/qris.json';
import {CREDENTIALS} from '../payments/localAcquirer';
import {refundData, units} from '../sales/afterSale';
import {createOwner, expectOk, hireByInvite, invite} from '../support/accounts';
import {openOutlet} from '../support/outlets';
import {TestTill} from '../support/testTill';

/** `mark` is in every text about them, and `phone` is without its leading 0. */
export interface Customer {
  mark: string;
  phone: string;
}

export const needlesOf = ({mark, phone}: Customer) => [
  mark,
  phone,
  phone.replace(/^(...)(....)/, '$1-$2-'),
];

export const contactOf = ({mark, phone}: Customer) => ({
  name: `Ibu ${mark}`,
  phone: `0${phone.replace(/^(...)(....)/, '$1-$2-')}`,
  address: `Jalan ${mark} 5`,
});

export async function syncCleanly(till: TestTill): Promise<void> {
  await till.sync();
  expect(till.store.queue.map(({envelope, reason}) => [envelope.kind, reason])).toEqual([]);
}

export type Shop = Awaited<ReturnType<typeof openMarkedShop>>;

/** A business with a product, a table, an open shift and an open online shop. */
export async function openMarkedShop(url: string, mark: string) {
  const owner = await createOwner(url, {name: `Kopi ${mark}`, outletName: `Outlet ${mark}`});
  const till = await TestTill.open(url, owner);
  const categoryId = randomUUID();
  await till.do('category.save', {id: categoryId, changes: {name: `Kategori ${mark}`}});
  const coffee = await till.addProduct(`Susu ${mark}`, 20_000, {categoryId, sku: mark});
  const table = {id: randomUUID(), code: `${mark}-0123456789abcdef`};
  await till.do('table.save', {id: table.id, changes: {label: mark, code: table.code}});
  await till.do('shop.save', {id: owner.outletId, changes: {enabled: true}});
  await till.do('loyalty.save', {id: LOYALTY_ID, changes: {earnPer: 10_000, redeemValue: 1000}});
  await till.openShift();
  await syncCleanly(till);
  return {url, owner, till, coffee, table};
}

export const noted = (till: TestTill, product: Product, note: string): OrderLine => ({
  ...till.line(product, 2),
  note,
});

export function payOrder(till: TestTill, orderId: string): Promise<string> {
  const {lines, terms} = mustGet(till.store, 'order', orderId);
  return till.sell(lines, {orderId, terms, earnPer: 10_000});
}

export async function voidSale(till: TestTill, saleId: string, reason: string): Promise<void> {
  const {terminalId, shiftId} = till;
  const amount = (await till.store.fetch('sale', saleId))?.total ?? 0;
  const paidOut = [{tender: 'cash' as const, amount}];
  await till.do('sale.void', {saleId, terminalId, shiftId, reason, paidOut});
}

export async function takeDelivery(till: TestTill, coffee: Product, customer: Customer) {
  const orderId = randomUUID();
  await till.do('order.edit', {
    orderId,
    terms: till.terms({type: 'delivery'}),
    contact: contactOf(customer),
    add: [noted(till, coffee, `Pagar ${customer.mark}`)],
  });
  return orderId;
}

export async function enrol(till: TestTill, customer: Customer): Promise<string> {
  const id = randomUUID();
  const {name, phone} = contactOf(customer);
  await till.do('member.enrol', {id, name, phone});
  return id;
}

/** Orders as a guest. At the table, the order joins the bill of whoever is sitting there. */
export async function orderOnline(shop: Shop, customer: Customer, atTable = false) {
  const {url, till, coffee, table} = shop;
  const id = randomUUID();
  const item = {productId: coffee.id, variantId: coffee.variants[0]?.id, quantity: 2};
  await expectOk(url, `POST /shop/${till.outletId}/orders`, {
    body: {
      ...contactOf(customer),
      ...(atTable ? {type: 'dine_in', tableCode: table.code} : {type: 'delivery'}),
      id,
      items: [{...item, note: `Pedas ${customer.mark}`}],
    },
  });
  await till.sync();
  await till.do('order.advance', {orderId: id, to: 'accepted'});
  return id;
}

/** Deliveries that are paid, refunded, cancelled and still open, and an order from the shop. */
export async function serveGuest(shop: Shop, customer: Customer): Promise<void> {
  const {till, coffee} = shop;
  const saleId = await payOrder(till, await takeDelivery(till, coffee, customer));
  const halves = mustGet(till.store, 'sale', saleId).lines.map(line => units(line, 1));
  const refund = await refundData(till, saleId, halves);
  await till.do('sale.refund', {...refund, receiptNo: 'R-1', reason: `Keluhan ${customer.mark}`});
  await till.do('order.cancel', {orderId: await takeDelivery(till, coffee, customer)});
  await takeDelivery(till, coffee, customer);
  await payOrder(till, await orderOnline(shop, customer));
  await syncCleanly(till);
}

/** All that a guest does, and a membership with points, a voided sale and two orders of its own. */
export async function serveMember(shop: Shop, customer: Customer): Promise<string> {
  const {till, coffee} = shop;
  const {mark} = customer;
  const memberId = await enrol(till, customer);
  await till.do('member.save', {id: memberId, changes: {name: `Bu ${mark}`}});
  await till.do('points.adjust', {memberId, delta: 7, reason: `Ulang tahun ${mark}`});
  const sell = () =>
    till.sell([noted(till, coffee, `Gelas ${mark}`)], {terms: {memberId}, earnPer: 10_000});
  await sell();
  await voidSale(till, await sell(), `Batal ${mark}`);
  const [cancelled, open] = [randomUUID(), randomUUID()];
  for (const orderId of [cancelled, open]) {
    const add = [noted(till, coffee, `Titip ${mark}`)];
    await till.do('order.edit', {orderId, terms: till.terms({memberId}), add});
  }
  await till.do('order.cancel', {orderId: cancelled});
  await syncCleanly(till);
  await serveGuest(shop, customer);
  return memberId;
}

/** Uses every feature that stores something. The server must list the local acquirer. */
export async function fillBusiness(url: string, mark: string, phone: string) {
  const shop = await openMarkedShop(url, mark);
  const {owner, till, coffee} = shop;
  const {outletId, token} = owner;
  const ask = (route: string, body?: object) => expectOk(url, route, {token, body});
  const customer = {mark, phone};
  await serveMember(shop, customer);

  const branch = await openOutlet(till, {name: `Cabang ${mark}`, address: mark});
  const item = {productId: coffee.id, variantId: coffee.variants[0]?.id ?? '', qtyMilli: 5000};
  await till.do('stock.purchase', {note: mark, lines: [{...item, unitCost: 8000}]});
  await till.do('stock.transfer', {toOutletId: branch.outletId, note: mark, lines: [item]});
  await till.do('stock.adjust', {lines: [{...item, reason: mark}]});
  await till.do('stock.take', {note: mark, lines: [{...item, countedMilli: 9000}]});

  const rate = {name: mark, kind: 'fixed', value: 1000, hidden: false} as const;
  const promotion = {...rate, id: randomUUID(), minSpend: 0};
  const days = {startsOn: '2020-01-01', endsOn: '2099-01-01', outletIds: [], needsVoucher: true};
  await till.do('fee.save', {id: randomUUID(), changes: {...rate, orderTypes: ['dine_in']}});
  await till.do('promotion.save', {id: promotion.id, changes: {...promotion, ...days}});
  await till.do('vouchers.issue', {
    promotionId: promotion.id,
    expiresOn: days.endsOn,
    codes: [mark],
  });
  await till.sell([till.line(coffee)], {terms: {voucher: {...promotion, code: mark}}});
  const {shiftId} = till;
  await till.do('shift.moveCash', {shiftId, direction: 'out', amount: 5000, reason: mark});
  await till.do('erasure.request', contactOf(customer));
  const orderId = await takeDelivery(till, coffee, customer);
  await syncCleanly(till);

  const image = (await QRCode.toBuffer(vectors.cafe.static, {scale: 4})).toString('base64');
  await ask(`PUT /outlets/${outletId}/qris`, {image});
  await ask('PUT /payments/account', CREDENTIALS);
  const amount = priceOf(mustGet(till.store, 'order', orderId)).total;
  const body = {id: randomUUID(), orderId, shiftId, amount};
  await till.client.request({method: 'POST', path: '/payments/qris', body});

  const cashier = await hireByInvite(url, owner, {name: `Budi ${mark}`});
  await invite(url, owner, {email: `${mark}@example.com`});
  await ask(`POST /staff/${cashier.id}/password-reset`);
  await syncCleanly(till);

  const ids = [owner.businessId, owner.id, cashier.id, outletId, branch.outletId];
  const texts = [...needlesOf(customer), owner.email, cashier.email];
  return {...shop, cashier, ask, ids, texts};
}

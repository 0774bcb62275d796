import {randomInt, randomUUID} from 'node:crypto';
import {mustGet, type Product} from '@pos/core';
import {expect} from 'vitest';
import {expectOk, invite, signIn, type Owner} from '../support/accounts';
import type {TestTill} from '../support/testTill';

export const PRICE = 20_000;
export const newPhone = () => `62812${randomInt(10_000_000, 99_999_999)}`;

export type Scene = Awaited<ReturnType<typeof furnish>>;

interface Setting {
  url: string;
  /** At the outlet to furnish. */
  owner: Owner;
  till: TestTill;
  product: Product;
  staffId: string;
  neighbourId: string;
  now: () => number;
}

/** Gives an outlet one of everything that an operation or a route can name. */
export async function furnish({url, owner, till, product, staffId, neighbourId, now}: Setting) {
  const {outletId, terminalId, businessId} = owner;
  const save = async (kind: 'table.save' | 'promotion.save', changes: object) => {
    const id = randomUUID();
    await till.do(kind, {id, changes});
    return id;
  };
  const order = async (tableId: string | null = null) => {
    const lines = [till.line(product, 2)];
    const id = randomUUID();
    await till.do('order.edit', {orderId: id, terms: till.terms(), tableId, add: lines});
    return {id, lines, lineId: lines[0]?.id ?? ''};
  };

  await till.sync();
  const shiftId = await till.openShift();
  const tableId = await save('table.save', {label: '1'});
  const otherTableId = await save('table.save', {label: '2'});
  const freeTableId = await save('table.save', {label: '3'});
  const [open, other, partPaid, awaitingQris] = [
    await order(tableId),
    await order(otherTableId),
    await order(),
    await order(),
  ];
  const paymentId = randomUUID();
  const payment = {id: paymentId, shiftId, tender: 'cash', amount: 1000} as const;
  await till.do('payment.take', {orderId: partPaid.id, payment}, paymentId);
  const saleId = await till.sell([till.line(product)]);
  const sale = mustGet(till.store, 'sale', saleId);
  const day = till.store.today();
  const promotionId = await save('promotion.save', {
    ...{name: 'Voucher', kind: 'fixed', value: 1000, minSpend: 0},
    ...{startsOn: day, endsOn: day, outletIds: [], needsVoucher: true},
  });
  const memberId = randomUUID();
  const customer = {name: 'Dewi', phone: newPhone()};
  await till.do('member.enrol', {id: memberId, ...customer});
  const erasureRequestId = await till.do('erasure.request', customer);
  await till.do('shop.save', {id: outletId, changes: {enabled: true}});
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});

  const spare = await signIn(url, owner.email);
  await expectOk(url, 'PUT /devices/current', {
    token: spare.accessToken,
    body: {terminalId, platform: 'android'},
  });
  // A second shift on the terminal, from a device that has not heard of the first, is flagged.
  const data = {terminalId, openingCash: 0};
  const twin = {id: randomUUID(), kind: 'shift.open', version: 1, at: now(), data};
  await expectOk(url, 'POST /sync/push', {
    token: spare.accessToken,
    body: {operations: [{...twin, authorId: owner.id, outletId}]},
  });

  const item = {productId: product.id, variantId: product.variants[0]?.id ?? ''};
  const [guestOrderId, qrisId] = [randomUUID(), randomUUID()];
  await expectOk(url, `POST /shop/${outletId}/orders`, {
    body: {id: guestOrderId, type: 'takeaway', name: 'Tamu', items: [{...item, quantity: 1}]},
  });
  await expectOk(url, 'POST /payments/qris', {
    token: till.person.accessToken,
    body: {id: qrisId, orderId: awaitingQris.id, shiftId, amount: 2 * PRICE},
  });
  const invited = await invite(url, owner);

  /** Ids that only people of this outlet may see. */
  const own = {
    shiftId,
    tableId,
    otherTableId,
    freeTableId,
    paymentId,
    saleId,
    erasureRequestId,
    guestOrderId,
    qrisId,
  };
  return {
    ...own,
    ...{businessId, outletId, terminalId, neighbourId, staffId, promotionId, memberId},
    ...{till, day, product, item, open, other, partPaid, sale, invited, spare, owner},
    flagId: `${twin.id}:shift_opened_twice`,
    outletSecrets: [...Object.values(own), open.id, other.id, partPaid.id],
    businessSecrets: [
      businessId,
      outletId,
      terminalId,
      staffId,
      promotionId,
      memberId,
      product.id,
      invited.email,
      owner.email,
    ],
  };
}

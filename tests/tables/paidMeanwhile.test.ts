import {randomUUID} from 'node:crypto';
import {
  checkoutSchema,
  dueOn,
  isBill,
  mustGet,
  placeGuestOrder,
  type Order,
  type Product,
} from '@pos/core';
import {describe, expect, test} from 'vitest';
import type {TestTill} from '../support/testTill';
import {twoTills} from './twoTills';

type Tills = Awaited<ReturnType<typeof twoTills>>;

function billAt(till: TestTill, tableId: string): Order {
  const bill = till.store.list('order').find(one => isBill(one) && one.tableIds[0] === tableId);
  if (!bill) throw new Error('The table has no bill');
  return bill;
}

/** Sells an order as the till shows it, taking what is due in cash. */
function settle(till: TestTill, order: Order) {
  const {id: orderId, lines, terms, payments} = order;
  const rest = {tender: 'cash', amount: dueOn(order)} as const;
  return till.sell(lines, {orderId, terms, payments: [...payments, rest]});
}

async function payPart(till: TestTill, orderId: string, amount: number) {
  const payment = {id: randomUUID(), shiftId: till.shiftId, tender: 'card', amount} as const;
  return till.do('payment.take', {orderId, payment}, payment.id);
}

/** A guest's order that both tills see waiting. */
async function guestOrders(tills: Tills, product: Product, tableId: string | null) {
  const {first, terms, write, arrive} = tills;
  const items = [{productId: product.id, variantId: product.variants[0]?.id, quantity: 1}];
  const checkout = checkoutSchema.parse({id: randomUUID(), type: 'dine_in', name: 'Sari', items});
  const when = {at: Date.now(), day: first.store.today()};
  const placing = {outletId: first.outletId, tableId, terms, lineIds: [randomUUID()], ...when};
  await write(books => void placeGuestOrder(books, checkout, placing));
  await arrive('first');
  return checkout.id;
}

const flagsOf = async ({allStored}: Tills) => (await allStored('flag')).map(flag => flag.code);

describe('a sale closes its lines also where the server never moved them as the till did', () => {
  test.each(['accepted', 'rejected'] as const)(
    "a guest's order that another till had already %s",
    async to => {
      const tills = await twoTills();
      const {first, second, rice, three, four, arrive, stored} = tills;
      const orderId = await guestOrders(tills, rice, four);
      await first.do('order.advance', {orderId, to});
      await second.do('order.advance', {orderId, to: 'accepted'});
      await settle(second, billAt(second, four));
      expect(await arrive('first')).toEqual([{table: three, lines: 1, total: 18_000}]);
      expect((await stored('order', orderId))?.fulfilment).toBe('accepted');
      expect(await flagsOf(tills)).toEqual([]);
    },
  );

  test("a guest's order that joined a bill which the till had not heard of", async () => {
    const tills = await twoTills();
    const {first, second, rice, latte, four, add, arrive} = tills;
    const orderId = await guestOrders(tills, rice, four);
    await add(first, [first.line(latte)], randomUUID(), four);
    await second.do('order.advance', {orderId, to: 'accepted'});
    await settle(second, billAt(second, four));
    expect(await arrive('first')).toContainEqual({table: four, lines: 1, total: 20_000});
  });

  test('a join that is refused because the other table was being paid', async () => {
    const tills = await twoTills();
    const {first, second, rice, three, four, orderId, add, arrive, sales} = tills;
    await add(second, [second.line(rice)], randomUUID(), four);
    await payPart(first, orderId, 5000);
    await second.do('table.join', {tableId: three, intoTableId: four});
    await settle(second, billAt(second, four));
    expect(await arrive('first')).toEqual([]);
    expect(await sales()).toEqual([{total: 53_000, conflict: false}]);
  });

  test('a merge of an order that another till sold is a conflict', async () => {
    const tills = await twoTills();
    const {first, second, rice, three, four, orderId, add, arrive} = tills;
    const targetId = randomUUID();
    await add(second, [second.line(rice)], targetId, four);
    await settle(first, billAt(first, three));
    await second.do('order.merge', {targetId, sourceIds: [orderId]});
    await settle(second, billAt(second, four));
    await arrive('first');
    expect(await flagsOf(tills)).toEqual(['line_sold_twice']);
  });

  test('part of a quantity, split off to a table that was taken meanwhile', async () => {
    const tills = await twoTills();
    const {first, second, rice, latte, three, four, orderId, add, arrive} = tills;
    const lattes = first.line(latte, 3);
    await add(first, [lattes]);
    await arrive('first');
    await add(first, [first.line(rice)], randomUUID(), four);
    const lines = [{id: lattes.id, qtyMilli: 1000}];
    await second.do('order.split', {orderId, lines, tableId: four});
    await settle(second, billAt(second, four));
    expect(await arrive('first')).toContainEqual({table: three, lines: 2, total: 58_000});

    await settle(second, billAt(second, three));
    expect(await arrive('first')).toEqual([{table: four, lines: 1, total: 35_000}]);
    expect(await flagsOf(tills)).toEqual([]);
  });
});

describe('a part payment on an order that another till', () => {
  async function joinedAway() {
    const tills = await twoTills();
    const {first, second, rice, three, four, orderId, add} = tills;
    await add(first, [first.line(rice)], randomUUID(), four);
    await first.do('table.join', {tableId: three, intoTableId: four});
    return {...tills, paymentId: await payPart(second, orderId, 10_000)};
  }

  test('merged away still counts toward the bill', async () => {
    const tills = await joinedAway();
    const {second, four, arrive} = tills;
    await arrive('first');
    expect(dueOn(billAt(second, four))).toBe(43_000);
    await settle(second, billAt(second, four));
    expect(await arrive('first')).toEqual([]);
    expect(await flagsOf(tills)).toEqual([]);
  });

  test.each(['sold', 'handed back'])('merged away leaves that bill again once %s', async fate => {
    const {second, three, four, orderId, paymentId, arrive} = await joinedAway();
    const back = {orderId, shiftId: second.shiftId, paymentIds: [paymentId]};
    if (fate === 'sold') await settle(second, billAt(second, three));
    else await second.do('payment.handBack', back);
    await arrive('first');
    expect(billAt(second, four)).toMatchObject({payments: [], lockedBy: null});
  });

  test('cancelled keeps the order open and its table taken', async () => {
    const {first, second, three, orderId, arrive, stored} = await twoTills();
    await first.do('order.cancel', {orderId});
    await first.do('table.reset', {tableId: three});
    await payPart(second, orderId, 10_000);
    expect(await arrive('first')).toEqual([{table: three, lines: 1, total: 18_000}]);
    expect(dueOn(billAt(second, three))).toBe(8000);
    expect((await stored('table', three))?.seatedAt).not.toBeNull();
  });

  test('rejected keeps the order open, as accepted', async () => {
    const tills = await twoTills();
    const {first, second, rice, arrive} = tills;
    const orderId = await guestOrders(tills, rice, null);
    await first.do('order.advance', {orderId, to: 'rejected'});
    await second.do('order.advance', {orderId, to: 'accepted'});
    await payPart(second, orderId, 10_000);
    await arrive('first');
    const order = mustGet(first.store, 'order', orderId);
    expect([order.fulfilment, order.outcome, dueOn(order)]).toEqual(['accepted', null, 25_000]);
  });
});

test("a split cannot take the id of another outlet's order", async () => {
  const {first, rice, orderId, teaLine, add, write, stored} = await twoTills();
  const [id, outletId] = [randomUUID(), randomUUID()];
  await write(books => books.put('order', {...mustGet(books, 'order', orderId), id, outletId}));
  await add(first, [first.line(rice)]);
  await first.do('order.split', {orderId, lines: [{id: teaLine.id, qtyMilli: 1000}]}, id);
  await first.sync();
  expect((await stored('order', id))?.outletId).toBe(outletId);
  expect(first.store.queue).toMatchObject([{status: 'parked', reason: {code: 'other_outlet'}}]);
});

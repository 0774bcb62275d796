import {LIMITS, priceOf, type OrderLine} from '@pos/core';
import {expect, test} from 'vitest';
import {
  cartEdited,
  cartEnded,
  cartSaved,
  cartSlice,
  newCart,
  type Edits,
} from '../../app/src/features/cart';
import {
  checkEdits,
  linesOf,
  saveIntents,
  withChange,
  withLevel,
  withLine,
  type Draft,
} from '../../app/src/features/cartEdits';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';

/** The app's cart on a till without a screen. */
function cartOn(till: TestTill, orderId?: string) {
  let cart = newCart({outletId: till.outletId, ...(orderId && {orderId})});
  const draft = (): Draft => ({
    cart,
    saved: till.store.get('order', cart.orderId),
    defaults: till.terms(),
  });
  function edit(make: (now: Draft) => Partial<Edits>) {
    const edits = make(draft());
    checkEdits(draft(), edits);
    cart = cartSlice.reducer(cart, cartEdited(edits));
  }
  const submit = () => till.store.submit(till.person.sub, saveIntents(draft()));
  return {
    orderId: cart.orderId,
    edit,
    submit,
    add: (line: OrderLine) => edit(now => withLine(now, line)),
    units: () => linesOf(draft()).map(line => `${line.qtyMilli / 1000} ${line.name}`),
    async save() {
      const {editId} = cart;
      await submit();
      cart = cartSlice.reducer(cart, cartSaved(editId));
    },
  };
}

async function cafeWithMenu() {
  const cafe = await openCafe();
  const coffee = await cafe.till.addProduct('Kopi', 20_000);
  const toast = await cafe.till.addProduct('Roti', 18_000);
  await cafe.till.openShift();
  return {...cafe, coffee, toast};
}

test('another till’s lines show under what is being typed, and both tills’ extra cups are kept', async () => {
  const {till, anotherTill, coffee, toast, stored} = await cafeWithMenu();
  const here = cartOn(till);
  const cup = till.line(coffee);
  here.add(cup);
  await here.save();
  await till.sync();
  const other = await anotherTill();
  const there = cartOn(other, here.orderId);

  for (const cart of [here, there]) cart.edit(now => withChange(now, cup.id, {qtyMilli: 2000}));
  here.add(till.line(coffee));
  there.add(other.line(toast));
  await there.save();
  await other.sync();
  await till.sync();
  expect(here.units()).toEqual(['1 Kopi', '1 Kopi', '1 Roti', '2 Kopi']);

  await here.save();
  await till.sync();
  const order = await stored('order', here.orderId);
  expect(order && priceOf(order).total).toBe(98_000);
});

test('a cart that outlives its save, as after a crash, adds nothing twice and loses no later edit', async () => {
  const {till, coffee, toast} = await cafeWithMenu();
  const cart = cartOn(till);
  cart.add(till.line(coffee, 2));
  await cart.submit();
  await till.restart();
  expect(cart.units()).toEqual(['2 Kopi']);

  cart.add(till.line(toast));
  cart.add(till.line(coffee));
  await cart.save();
  expect(cart.units()).toEqual(['2 Kopi', '1 Roti', '1 Kopi']);
  expect(till.store.get('order', cart.orderId)?.lines).toHaveLength(3);
});

test('a level reprices saved and typed lines, and lowering or removing a saved line is sent', async () => {
  const {till, coffee, toast} = await cafeWithMenu();
  const cart = cartOn(till);
  const [cups, slice] = [till.line(coffee, 3), till.line(toast)];
  cart.add(cups);
  cart.add(slice);
  await cart.save();

  cart.edit(now => withChange(now, cups.id, {qtyMilli: 2000, note: 'Tanpa gula'}));
  cart.edit(now => withChange(now, slice.id, {qtyMilli: 0}));
  cart.add(till.line(coffee));
  cart.add(till.line(toast));
  cart.edit(now => withLevel(now, coffee.id, line => (line.name === 'Kopi' ? 17_000 : null)));
  await cart.save();

  expect(till.store.get('order', cart.orderId)).toMatchObject({
    terms: {priceLevelId: coffee.id},
    lines: [
      {qtyMilli: 2000, unitPrice: 17_000, note: 'Tanpa gula'},
      {qtyMilli: 1000, unitPrice: 17_000, note: ''},
      {name: 'Roti', unitPrice: 18_000},
    ],
  });
});

test('once payment has begun, the bill ignores what was typed and refuses more', async () => {
  const {till, coffee, toast} = await cafeWithMenu();
  const cart = cartOn(till);
  cart.add(till.line(coffee));
  await cart.save();
  cart.add(till.line(toast));
  const payment = {id: toast.id, shiftId: till.shiftId, tender: 'card', amount: 5000} as const;
  await till.do('payment.take', {orderId: cart.orderId, payment});

  expect(cart.units()).toEqual(['1 Kopi']);
  expect(() => cart.add(till.line(coffee))).toThrow('order locked');
});

test('an order that could not be sold is refused as it is typed', async () => {
  const {till, coffee} = await cafeWithMenu();
  const cart = cartOn(till);
  cart.add({...till.line(coffee), unitPrice: LIMITS.rupiah});
  expect(() => cart.add(till.line(coffee))).toThrow('order too large');
  expect(cart.units()).toEqual(['1 Kopi']);
});

test('ending a sale twice leaves the next customer’s cart alone', () => {
  const sold = newCart({outletId: 'braga'});
  const next = cartSlice.reducer(sold, cartEnded(sold.saleId, {outletId: 'braga'}));
  expect(next.saleId).not.toBe(sold.saleId);
  expect(cartSlice.reducer(next, cartEnded(sold.saleId, {outletId: 'braga'}))).toBe(next);
});

import {randomUUID} from 'node:crypto';
import {findByCode, priceKey, trimProductEdit, type ProductEdit} from '@pos/core';
import {expect, test} from 'vitest';
import {openCafe} from '../support/cafe';
import type {TestTill} from '../support/testTill';
import {barcodeOf, catalogueRoutes, miniMarket} from './importing';

test('two forms that each hold the whole product merge, since only changes are sent', async () => {
  const {till, anotherTill, stored, owner} = await openCafe();
  const latte = await till.addProduct('Latte', 20_000);
  await till.sync();
  const other = await anotherTill();
  const levelId = till.firstLevelId;
  const {outletId} = owner;
  const form: ProductEdit = {
    id: latte.id,
    changes: {name: 'Latte', tracked: true},
    variants: latte.variants,
    prices: [
      {levelId, price: 20_000},
      {levelId, outletId, price: null},
    ],
    availability: [{outletId, available: true}],
  };
  expect(trimProductEdit(latte, form)).toBeNull();

  const edits = [
    [
      till,
      {
        ...form,
        changes: {...form.changes, name: 'Kopi Latte'},
        prices: [{levelId, outletId, price: 23_000}],
      },
    ],
    [
      other,
      {
        ...form,
        prices: [{levelId, price: 21_000}],
        variants: [...form.variants, {id: randomUUID(), name: 'Large'}],
      },
    ],
  ] satisfies [TestTill, ProductEdit][];
  for (const [device, edit] of edits) {
    await device.do('product.save', trimProductEdit(latte, edit) ?? form);
    await device.sync();
  }
  expect(await stored('product', latte.id)).toMatchObject({
    name: 'Kopi Latte',
    prices: {[levelId]: 21_000, [priceKey(levelId, outletId)]: 23_000},
    variants: [{name: ''}, {name: 'Large'}],
  });
});

test('scenario 25: 15,000 products are pulled, and the last one scans offline after a restart', async () => {
  const {server, owner, anotherTill} = await openCafe();
  const withoutStock = miniMarket(15_000).replace('Cost,Stock', 'Note,Shelf');
  await catalogueRoutes(server.url, owner).import(withoutStock);
  const till = await anotherTill();

  till.network.always = 'offline';
  await till.restart();
  const products = till.store.list('product');
  expect(products).toHaveLength(15_000);
  expect(findByCode(products, barcodeOf(14_999))).toMatchObject([
    {product: {name: 'Barang 14999'}},
  ]);
}, 120_000);

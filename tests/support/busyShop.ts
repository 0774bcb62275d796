import {randomUUID} from 'node:crypto';
import {seal, type Product, type PushReply} from '@pos/core';
import {createOwner} from './accounts';
import {Random} from './random';
import {TestTill} from './testTill';

export type BusyShop = Awaited<ReturnType<typeof openBusyShop>>;

/** A business with an open shift, and a source of paid three-line sales of tracked products. */
export async function openBusyShop(url: string, seed: number, productCount = 100) {
  const random = new Random(seed);
  const owner = await createOwner(url);
  const till = await TestTill.open(url, owner);
  const products: Product[] = [];
  while (products.length < productCount)
    products.push(await till.addProduct(`Produk ${products.length}`, random.int(10, 90) * 500));
  await till.openShift();
  await till.sync();

  const threeLines = () =>
    [0, 1, 2].flatMap(() => {
      const product = random.pick(products);
      return product ? till.line(product, random.int(1, 3)) : [];
    });

  /** A sale as a till would push it. */
  const sealedSale = () =>
    seal(
      {id: randomUUID(), kind: 'sale.complete', data: till.saleData(threeLines())},
      {authorId: owner.id, outletId: owner.outletId, at: Date.now(), day: till.store.today()},
    );

  return {owner, till, products, threeLines, sealedSale};
}

/** Rejects unless the server applied every operation in `body`. */
export async function pushAll(url: string, token: string, body: string): Promise<void> {
  const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json'};
  const reply = await fetch(`${url}/sync/push`, {method: 'POST', headers, body});
  if (!reply.ok) throw new Error(`The push was answered ${reply.status}`);
  const {results} = (await reply.json()) as PushReply;
  const turnedDown = results.find(result => result.status !== 'applied');
  if (turnedDown) throw new Error(`An operation was not applied: ${JSON.stringify(turnedDown)}`);
}

import {openCafe} from '../support/cafe';
import type {TestServer} from '../support/testServer';
import type {TillOptions} from '../support/testTill';

/** A café with ten cups of Kopi Susu in stock and a shift open on a float of 100,000. */
export async function cafeWithCoffee(price = 20_000, options?: TillOptions, server?: TestServer) {
  const cafe = await openCafe(server, options);
  const coffee = await cafe.till.addProduct('Kopi Susu', price);
  await cafe.stockUp(coffee, 10);
  await cafe.till.openShift(100_000);
  await cafe.till.sync();
  const item = {productId: coffee.id, variantId: coffee.variants[0]?.id ?? ''};
  return {...cafe, coffee, item};
}

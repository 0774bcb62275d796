import {randomUUID} from 'node:crypto';
import {mustGet, type Payment, type Terms} from '@pos/core';
import {call} from '../support/accounts';
import {openCafe} from '../support/cafe';
import type {TestServer} from '../support/testServer';
import type {TestTill} from '../support/testTill';

type Tendered = Partial<Payment> & Pick<Payment, 'tender' | 'amount'>;

export type OpenBill = Awaited<ReturnType<typeof openBill>>;

/** A café with a float of 100,000 and one saved order of 101,200 that the server knows. */
export async function openBill(server?: TestServer, changes: Partial<Terms> = {}) {
  const cafe = await openCafe(server);
  const {till} = cafe;
  const shiftId = await till.openShift(100_000);
  const lines = [
    till.line(await till.addProduct('Latte', 30_000), 2),
    till.line(await till.addProduct('Cake', 40_000)),
  ];
  const terms = till.terms({
    promotion: {id: randomUUID(), name: 'Ten off', kind: 'pct', value: 1000, minSpend: 0},
    fees: [{id: randomUUID(), name: 'Box', kind: 'fixed', value: 2000, orderTypes: ['takeaway']}],
    taxBps: 1000,
    ...changes,
  });
  const orderId = randomUUID();
  await till.do('order.edit', {orderId, terms, add: lines});
  await till.sync();

  const payment = (tendered: Tendered, by = till) => ({
    id: randomUUID(),
    shiftId: by.shiftId,
    ...tendered,
  });
  return {
    ...cafe,
    shiftId,
    orderId,
    lines,
    terms,
    payment,
    /** Calls the server as the till. */
    ask: <Body = {error: {code: string}}>(route: string, body?: unknown) =>
      call<Body>(till.url, route, {token: till.person.accessToken, body}),
    take: (tendered: Tendered, by: TestTill = till) => {
      const taken = payment(tendered, by);
      return by.do('payment.take', {orderId, payment: taken}, taken.id);
    },
    /** Completes the sale with the order's payments as that till knows them, and these. */
    complete(last: Tendered[] = [], by: TestTill = till) {
      const {payments, split} = mustGet(by.store, 'order', orderId);
      return by.sell(lines, {
        orderId,
        terms,
        split: split ?? undefined,
        payments: [...payments, ...last],
      });
    },
    flagCodes: async () => (await cafe.allStored('flag')).map(flag => flag.code),
  };
}

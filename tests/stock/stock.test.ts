import {randomUUID} from 'node:crypto';
import {
  HOUR_MS,
  ONE_UNIT,
  stockId,
  stockState,
  sum,
  type LedgerPage,
  type OutletLevels,
  type Product,
} from '@pos/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {call, expectOk, hire} from '../support/accounts';
import {openCafe} from '../support/cafe';
import {Random} from '../support/random';
import {engine, startTestServer} from '../support/testServer';
import {TestTill} from '../support/testTill';

const itemOf = (product: Product) => ({
  productId: product.id,
  variantId: product.variants[0]?.id ?? '',
});
const units = (product: Product, count: number) => ({
  ...itemOf(product),
  qtyMilli: count * ONE_UNIT,
});

/** Outlets A and B, and a tracked product. */
async function openBranches(...options: Parameters<typeof openCafe>) {
  const cafe = await openCafe(...options);
  const {till, owner, server} = cafe;
  const [a, b] = [owner.outletId, randomUUID()];
  await till.do('outlet.save', {id: b, changes: {name: 'Dago'}});
  const kopi = await till.addProduct('Kopi', 20_000);
  await till.openShift();
  await till.sync();
  const level = (outletId: string, product = kopi) =>
    cafe.stored('stock', stockId(outletId, itemOf(product).variantId));
  return {
    ...cafe,
    a,
    b,
    kopi,
    held: async (outletId: string, product = kopi) =>
      ((await level(outletId, product))?.qtyMilli ?? 0) / ONE_UNIT,
    cost: async (outletId: string) => (await level(outletId))?.backOffice?.unitCost,
    async buy(count: number, unitCost: number | null) {
      await till.do('stock.purchase', {lines: [{...units(kopi, count), unitCost}]});
      await till.sync();
    },
    ledger: (outletId: string, product = kopi, before: string | null = null) =>
      expectOk<LedgerPage>(
        server.url,
        `GET /stock/ledger?outletId=${outletId}&variantId=${itemOf(product).variantId}${before ? `&before=${before}` : ''}`,
        {token: owner.token},
      ),
  };
}

test('stock is low at five or fewer', () => {
  expect([-1, 0, 1, 5000, 5001].map(stockState)).toEqual(['negative', 'out', 'low', 'low', 'ok']);
});

test('cost is the moving average, copied to a sale and never restated', async () => {
  const {till, kopi, a, buy, cost, stored} = await openBranches();
  await buy(10, 8000);
  await buy(10, 9000);
  expect(await cost(a)).toBe(8500);
  await buy(1, null);
  expect(await cost(a)).toBe(8500);

  const saleId = await till.sell([till.line(kopi, 23)]);
  await buy(10, 12_000);
  expect(await cost(a)).toBe(12_000);
  expect(till.stockOf(kopi)).toBe(8);
  expect((await stored('sale', saleId))?.backOffice).toEqual({costs: [23 * 8500]});
  await buy(8, 12_001);
  expect(await cost(a)).toBe(12_001);
});

test('a transfer is two linked movements and carries the cost', async () => {
  const {till, kopi, a, b, buy, held, cost, ledger, server, owner} = await openBranches();
  const there = await TestTill.open(server.url, {...owner, outletId: b});
  await there.do('stock.purchase', {lines: [{...units(kopi, 4), unitCost: 9000}]});
  await there.sync();
  await buy(10, 8000);

  const refId = await till.do('stock.transfer', {toOutletId: b, lines: [units(kopi, 4)]});
  expect(till.stockOf(kopi)).toBe(6);
  till.network.next('/sync/push', 'drop-reply');
  await till.sync();
  await till.sync();
  await there.sync();

  expect([await held(a), await held(b), there.stockOf(kopi)]).toEqual([6, 8, 8]);
  expect([await cost(a), await cost(b)]).toEqual([8000, 8500]);
  expect([(await ledger(a)).entries[0], (await ledger(b)).entries[0]]).toMatchObject([
    {refId, type: 'transfer_out', qtyMilli: -4000, otherOutletId: b, balanceMilli: 6000},
    {refId, type: 'transfer_in', qtyMilli: 4000, otherOutletId: a, balanceMilli: 8000},
  ]);
});

/** Makes the database refuse to write one row, and returns what lifts that. */
async function breakWrite(
  db: Awaited<ReturnType<typeof startTestServer>>['services']['db'],
  table: string,
  when: string,
) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  if (engine === 'postgres') {
    await run(
      `alter table ${table} add constraint broken check (not (${when.replaceAll('new.', '')})) not valid`,
    );
    return () => run(`alter table ${table} drop constraint broken`);
  }
  const event = table === 'businesses' ? 'update' : 'insert';
  await run(
    `create trigger broken before ${event} on ${table} when ${when} begin select raise(abort, 'disk full'); end`,
  );
  return () => run('drop trigger broken');
}

test('a transfer whose writes fail in turn shows 10/0 or 6/4, and nothing between', async () => {
  const server = await startTestServer({env: {LOG_LEVEL: 'silent'}});
  const {till, kopi, a, b, buy, held, allStored, owner} = await openBranches(server);
  const {db} = server.services;
  await buy(10, 8000);
  const id = randomUUID();
  const transfer = () => till.do('stock.transfer', {toOutletId: b, lines: [units(kopi, 4)]}, id);

  till.storage.beforeWrite = () => Promise.reject(new Error('Storage is full'));
  await expect(transfer()).rejects.toMatchObject({code: 'storage_failed'});
  expect(till.stockOf(kopi)).toBe(10);
  till.storage.beforeWrite = undefined;
  await transfer();

  const {variantId} = itemOf(kopi);
  const {counter} = await db
    .selectFrom('businesses')
    .select('counter')
    .where('id', '=', owner.businessId)
    .executeTakeFirstOrThrow();
  const keys = [
    `stock/${stockId(a, variantId)}`,
    `movement/${id}:0`,
    `stock/${stockId(b, variantId)}`,
    `movement/${id}:0:in`,
  ];
  const writes = [
    ['operations', `new.id = '${id}'`],
    ...keys.map(key => ['records', `new.key = '${key}'`] as const),
    ['businesses', `new.counter > ${counter}`],
  ] as const;
  for (const [table, when] of writes) {
    const mend = await breakWrite(db, table, when);
    await till.sync();
    expect([await held(a), await held(b), (await allStored('movement')).length], when).toEqual([
      10, 0, 1,
    ]);
    expect(till.stockOf(kopi)).toBe(6);
    await mend();
  }
  await till.sync();
  expect([await held(a), await held(b), till.stockOf(kopi)]).toEqual([6, 4, 6]);
});

function ordersOf<T>(items: T[]): T[][] {
  if (items.length === 0) return [[]];
  return items.flatMap(item =>
    ordersOf(items.filter(other => other !== item)).map(rest => [item, ...rest]),
  );
}

/** Lets a till deliver operations as if they had been made `hours` into a day that is over. */
function backdating(till: TestTill) {
  const dayStart = Date.now() - 24 * HOUR_MS;
  return async (hours: number, kind: string, data: object) => {
    const operation = {
      id: randomUUID(),
      kind,
      version: 1,
      data,
      authorId: till.person.sub,
      outletId: till.outletId,
      at: dayStart + hours * HOUR_MS,
    };
    const reply = await till.client.request({
      method: 'POST',
      path: '/sync/push',
      body: {operations: [operation]},
    });
    expect(reply).toMatchObject({results: [{status: 'applied'}]});
  };
}

test('a stock take racing two sales ends at 7 with a difference of +1, in every order', async () => {
  const {till, a, held, ledger, stockUp} = await openBranches();
  const deliver = backdating(till);
  const sale = (hours: number, count: number) => (product: Product) =>
    deliver(hours, 'sale.complete', till.saleData([till.line(product, count)]));
  const count = (product: Product) =>
    deliver(10, 'stock.take', {lines: [{...itemOf(product), countedMilli: 8000}]});

  for (const arrivals of ordersOf([sale(9, 3), count, sale(11, 1)])) {
    const product = await till.addProduct('Roti', 9000);
    await till.sync();
    await stockUp(product, 10);
    for (const arrive of arrivals) await arrive(product);
    await till.sync();
    expect([await held(a, product), till.stockOf(product)]).toEqual([7, 7]);
    const {entries} = await ledger(a, product);
    expect(entries.map(entry => [entry.type, entry.qtyMilli, entry.balanceMilli])).toEqual([
      ['sale', -1000, 7000],
      ['take', 1000, 8000],
      ['sale', -3000, 7000],
      ['purchase', 10_000, 10_000],
    ]);
  }
});

test('whatever the order of arrival, the paged ledger is the one that time order gives', async () => {
  const {till, kopi, a, ledger} = await openBranches();
  const deliver = backdating(till);
  const random = new Random(5);
  let balance = 0;
  const history = Array.from({length: 70}, (_, index) => {
    const counted = random.chance(0.2) ? random.int(0, 50_000) : null;
    const qtyMilli =
      counted === null ? random.pick([-1, 1]) * random.int(1, 9000) : counted - balance;
    balance += qtyMilli;
    return {hours: index / 4, counted, qtyMilli, balanceMilli: balance, turn: random.int(0, 1e6)};
  });
  for (const {hours, counted, qtyMilli} of [...history].sort((x, y) => x.turn - y.turn)) {
    if (counted === null)
      await deliver(hours, 'stock.adjust', {lines: [{...itemOf(kopi), qtyMilli, reason: 'Uji'}]});
    else await deliver(hours, 'stock.take', {lines: [{...itemOf(kopi), countedMilli: counted}]});
  }
  const first = await ledger(a);
  const second = await ledger(a, kopi, first.older);
  expect(second.older).toBeNull();
  const entries = [...first.entries, ...second.entries].reverse();
  expect(entries).toMatchObject(
    history.map(({qtyMilli, balanceMilli}) => ({qtyMilli, balanceMilli})),
  );
  expect(sum(entries, entry => entry.qtyMilli)).toBe(balance);
});

test('a sale made between counting a shelf and saving the form still leaves the stock', async () => {
  const {till, kopi, a, held, stockUp} = await openBranches();
  await stockUp(kopi, 10);
  await till.sell([till.line(kopi, 2)]);
  await till.do('stock.take', {
    lines: [{...itemOf(kopi), countedMilli: 9000, countedAt: till.store.now() - HOUR_MS}],
  });
  await till.sync();
  expect([await held(a), till.stockOf(kopi)]).toEqual([7, 7]);
});

test('forms that make no sense are refused on the device', async () => {
  const {till, kopi, a, b} = await openBranches();
  await till.do('outlet.save', {id: b, changes: {active: false}});
  const lines = [units(kopi, 1)];
  const counted = {...itemOf(kopi), countedMilli: 0};
  const attempts = [
    ['malformed', () => till.do('stock.adjust', {lines: [{...units(kopi, -1), reason: ' '}]})],
    ['malformed', () => till.do('stock.take', {lines: [counted, counted]})],
    ['malformed', () => till.do('stock.purchase', {lines: [units(kopi, -1)]})],
    ['not_found', () => till.do('stock.purchase', {lines: [{...units(kopi, 1), variantId: b}]})],
    ['transfer_to_itself', () => till.do('stock.transfer', {toOutletId: a, lines})],
    ['transfer_to_closed', () => till.do('stock.transfer', {toOutletId: b, lines})],
  ] as const;
  for (const [code, attempt] of attempts) await expect(attempt()).rejects.toMatchObject({code});
  expect(till.stockOf(kopi)).toBe(0);
});

test('costs reach no other device, and a stock keeper sees only their own outlets', async () => {
  const {server, owner, till, kopi, a, b, buy, anotherTill} = await openBranches();
  await buy(10, 987_654_321);
  await till.do('stock.transfer', {toOutletId: b, lines: [units(kopi, 4)]});
  await till.sell([till.line(kopi)]);
  await till.sync();
  const other = await anotherTill();
  await other.sync();
  expect(other.stockOf(kopi)).toBe(5);
  const kept = JSON.stringify(await other.storage.getMany(await other.storage.getAllKeys()));
  expect(kept).toContain('Kopi');
  expect(kept).not.toContain('987654321');

  const {variantId} = itemOf(kopi);
  const levels = async (token: string) =>
    (await expectOk<OutletLevels>(server.url, `GET /stock/levels?variants=${variantId}`, {token}))
      .levels;
  const {token} = await hire(server, owner, {role: 'stock'});
  expect(await levels(owner.token)).toHaveLength(2);
  expect(await levels(token)).toEqual([
    {outletId: a, variantId, qtyMilli: 5000, unitCost: 987_654_321},
  ]);
  const elsewhere = await call(
    server.url,
    `GET /stock/ledger?outletId=${b}&variantId=${variantId}`,
    {token},
  );
  expect(elsewhere.status).toBe(403);
});

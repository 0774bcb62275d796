// The limits on catalogue files, images and attempts are tested with those features.
import {randomUUID} from 'node:crypto';
import {LIMITS, lineSchema, OPERATIONS, parseOrRefuse, type PushReply} from '@pos/core';
import {expect, onTestFinished, test} from 'vitest';
import * as z from 'zod';
import {call} from '../support/accounts';
import {openBusyShop} from '../support/busyShop';
import {spawnServer} from '../support/spawnServer';
import {freshEnvironment} from '../support/testServer';
import {cafeWithCoffee} from './coffeeCafe';

test('a till refuses a sale beyond a limit, and stores nothing', async () => {
  const {till, coffee} = await cafeWithCoffee();
  const line = (changes = {}) => ({...till.line(coffee), ...changes});
  const beyond = [
    Array.from({length: LIMITS.orderLines + 1}, () => line()),
    [line({unitPrice: LIMITS.rupiah}), line()],
    [line({name: 'x'.repeat(LIMITS.name + 1)})],
    [line({note: 'x'.repeat(LIMITS.note + 1)})],
    [line({note: 'tanpa\0gula'})],
  ];
  for (const lines of beyond)
    await expect(till.sell(lines)).rejects.toMatchObject({code: 'malformed'});
  expect(till.store.queue).toEqual([]);
});

test('sales at the limits are sent in batches that fit', async () => {
  const {till, coffee, allStored} = await cafeWithCoffee();
  const longest = {name: 'é'.repeat(LIMITS.name), note: '茶'.repeat(LIMITS.note), tracked: false};
  for (let count = 0; count < 2; count++)
    await till.sell(
      Array.from({length: LIMITS.orderLines}, () => ({...till.line(coffee), ...longest})),
    );
  await till.sell([{...till.line(coffee), unitPrice: LIMITS.rupiah}]);
  expect(await till.sync()).toMatchObject({state: 'online', pending: 0});
  expect(await allStored('sale')).toHaveLength(3);
});

test('a server with a small heap refuses each oversized push and carries on', async () => {
  const server = await spawnServer({
    ...(await freshEnvironment()),
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  onTestFinished(async () => void (await server.stop()));
  const {owner, sealedSale} = await openBusyShop(server.url, 1, 3);
  const push = (operations: unknown[]) =>
    call<PushReply & {error: {code: string}}>(server.url, 'POST /sync/push', {
      token: owner.token,
      body: {operations},
    });
  const withData = (changes: object) => {
    const sale = sealedSale();
    return {...sale, data: {...(sale.data as object), ...changes}};
  };

  const tooMany = Array.from({length: LIMITS.pushOperations + 1}, () => ({id: randomUUID()}));
  expect((await push(tooMany)).status).toBe(400);
  expect((await push(Array(2_000_000).fill(0))).status).toBe(400);
  // The server hangs up as soon as it has answered, which the sender may notice first.
  const tooLong = await push([withData({receiptNo: 'x'.repeat(LIMITS.pushBytes)})]).catch(
    () => null,
  );
  expect(tooLong?.body.error.code ?? 'too_large').toBe('too_large');

  const hollow = Array.from({length: 400}, () =>
    withData({lines: Array(LIMITS.orderLines).fill({})}),
  );
  for (const operations of [[withData({lines: Array(1_000_000).fill({})})], hollow]) {
    const {results} = (await push([...operations, sealedSale()])).body;
    expect(results.map(result => result.status)).toEqual([
      ...operations.map(() => 'refused'),
      'applied',
    ]);
  }
});

function unboundedIn(schema: unknown, path: string): string[] {
  if (typeof schema !== 'object' || schema === null) return [];
  const boundedBy = (...keywords: string[]) => keywords.some(keyword => keyword in schema);
  const {type} = schema as {type?: unknown};
  if (type === 'array' && !boundedBy('maxItems', 'prefixItems')) return [path];
  if (type === 'string' && !boundedBy('maxLength', 'pattern', 'format', 'enum', 'const'))
    return [path];
  return Object.entries(schema).flatMap(([name, part]) => unboundedIn(part, `${path}.${name}`));
}

test('every list and text in an operation has a limit', () => {
  const unbounded = Object.entries(OPERATIONS).flatMap(([kind, {schema}]) =>
    unboundedIn(z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}), kind),
  );
  expect(unbounded).toEqual([]);
});

test('checking stops at the first thing that is wrong', () => {
  let looks = 0;
  const hollow = new Proxy({}, {get: () => void (looks += 1)});
  const lines = Array(LIMITS.orderLines).fill(hollow);
  expect(() => parseOrRefuse(z.array(lineSchema), lines)).toThrow('malformed');
  expect(looks).toBeLessThan(50);
});

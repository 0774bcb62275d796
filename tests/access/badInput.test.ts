import {randomUUID} from 'node:crypto';
import {LIMITS, type Intent, type OperationKind} from '@pos/core';
import type {RouteOptions} from 'fastify';
import {expect, test} from 'vitest';
import * as z from 'zod';
import {OPERATION_ROWS} from './operationRows';
import {ROUTE_ROWS} from './routeRows';
import {openWorld, type Request, type World} from './world';

/** No field takes this. */
const WRONG_TYPE = [[{}]];
/** Some fields take some of these, and none may make the server fail. */
const ODD_VALUES = [
  undefined,
  null,
  '',
  'a\0b',
  'x'.repeat(1500),
  '__proto__',
  -1,
  0.5,
  2 ** 53,
  '9999-12-31',
];
const BROKEN_BODIES = [
  {type: 'application/json', text: '{"name": "Kopi'},
  {type: 'application/json', text: ''},
  {type: 'application/json', text: '[]'},
  {type: 'application/json', text: '{"__proto__": {"role": "owner"}}'},
  {type: 'application/xml', text: '<name/>'},
];

interface Variant<T> {
  label: string;
  value: T;
  mustFail: boolean;
}

/** The value with each of its parts, at every depth, replaced in turn. */
function* spoil(value: unknown, path = ''): Generator<Variant<unknown>> {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    const put = (other: unknown) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: other});
    for (const bad of [WRONG_TYPE, ...ODD_VALUES]) {
      const label = `${path}${key} = ${JSON.stringify(bad)?.slice(0, 20)}`;
      yield {label, value: put(bad), mustFail: bad === WRONG_TYPE};
    }
    for (const inner of spoil(part, `${path}${key}.`)) yield {...inner, value: put(inner.value)};
  }
}

/** The optional fields too, which a valid request may leave out. */
function withEveryField(schema: unknown, given: unknown) {
  const names = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  return {...Object.fromEntries(names.map(name => [name, undefined])), ...(given as object)};
}

function* badRequests({schema}: RouteOptions, valid: Request): Generator<Variant<Request>> {
  const parts = {params: schema?.params, query: schema?.querystring, body: schema?.body};
  for (const [part, partSchema] of Object.entries(parts)) {
    if (!partSchema) continue;
    for (const {label, value, mustFail} of spoil(
      withEveryField(partSchema, valid[part as keyof Request]),
      `${part}.`,
    )) {
      // An address holds only text, so nothing in it is of the wrong type for sure.
      const sent: unknown = JSON.parse(JSON.stringify(value));
      yield {label, value: {...valid, [part]: sent}, mustFail: mustFail && part === 'body'};
    }
  }
  for (const raw of schema?.body ? BROKEN_BODIES : [])
    yield {label: `body ${raw.text}`, value: {...valid, raw}, mustFail: true};
}

const clearError = z.strictObject({
  error: z.strictObject({
    code: z.string().regex(/^[a-z_]+$/),
    message: z
      .string()
      .min(5)
      .refine(message => !/\n\s+at /.test(message), 'holds a stack trace'),
    values: z.object().optional(),
  }),
});

async function checkRoute(world: World, route: string, options: RouteOptions) {
  const row = ROUTE_ROWS[route];
  if (!row) throw new Error(`${route} has no row in routeRows.ts`);
  const {who} = row;
  const actor =
    [...world.staff, world.newcomer].find(
      ({holds}) => who !== 'anyone' && who.some(holder => holds.includes(holder)),
    ) ?? world.guest;
  const valid = (await row.request?.(world.here, world)) ?? {};

  const refused: Request[] = [];
  for (const {label, value, mustFail} of badRequests(options, valid)) {
    const {status, text} = await world.send(actor, route, value);
    const what = `${route} with ${label}: ${status} ${text.slice(0, 200)}`;
    if (status === 200 && !mustFail) {
      await row.settle?.(world);
      if (options.method !== 'GET') await world.undo();
      continue;
    }
    expect.soft(status >= 400 && status < 500, what).toBe(true);
    expect.soft(clearError.safeParse(JSON.parse(text)).error, what).toBeUndefined();
    refused.push(value);
  }

  // Once more with nothing accepted in between, so that any change is a refused request's.
  await world.undo();
  for (const request of refused) await world.send(actor, route, request);
  expect.soft(await world.undo(), `${route} changed rows while refusing`).toEqual([]);
}

test(
  'bad input to any route gets a clear 4xx and changes nothing',
  {timeout: 600_000},
  async () => {
    const world = await openWorld();
    for (const [route, options] of world.routes) await checkRoute(world, route, options);
  },
);

test(
  'a spoilt operation is refused or taken, and never makes the server fail',
  {timeout: 600_000},
  async () => {
    const world = await openWorld();
    for (const [kind, {data}] of Object.entries(OPERATION_ROWS)) {
      const variants = [...spoil(data(world.here))].slice(0, LIMITS.pushOperations);
      const results = await world.push(
        world.owner,
        variants.map(({value}) => [
          {id: randomUUID(), kind: kind as OperationKind, data: value} as Intent,
          world.here,
        ]),
      );
      for (const [index, {label, mustFail}] of variants.entries()) {
        const result = results[index];
        const outcome = result?.status === 'applied' ? result.status : result?.reason.code;
        if (mustFail) expect.soft(outcome, `${kind} with ${label}`).toBe('malformed');
        else expect.soft(outcome, `${kind} with ${label}`).not.toBe('server_fault');
      }
      await world.undo();
    }
  },
);

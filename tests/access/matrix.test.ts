import {randomUUID} from 'node:crypto';
import {guestTopic, OPERATIONS, outletTopic, type Intent, type OperationKind} from '@pos/core';
import {expect, test} from 'vitest';
import {AREAS} from '../../server/src/areas';
import {connect} from '../support/phoenixClient';
import type {Row} from './keepContents';
import {OPERATION_ROWS} from './operationRows';
import {ROUTE_ROWS, type RouteRow} from './routeRows';
import type {Scene} from './scene';
import {openWorld, type Actor, type Holder, type World} from './world';

const PLACES = ['here', 'there', 'rival'] as const;
type Place = (typeof PLACES)[number];

const holdsAny = (actor: Actor, who: Holder[]) => who.some(holder => actor.holds.includes(holder));
const worksAt = (actor: Actor, place: Place) =>
  place === 'here' || (place === 'there' && actor.holds.includes('owner'));

/** The rival's rows, and for anyone but the owner the other outlet's. */
function offLimits({there, rival}: World, actor: Actor, changed: Row[]) {
  return changed.filter(
    row =>
      [row.business_id, row.id].includes(rival.businessId) ||
      [rival.owner.id, rival.staffId].some(id => row.account_id === id) ||
      (row.table === 'records' && row.outlet_id === there.outletId && !worksAt(actor, 'there')),
  );
}

/** The ids in an answer that the actor may not see, and did not send. */
function leaks({there, rival}: World, actor: Actor, request: unknown, answer: string) {
  const secrets = [
    ...rival.businessSecrets,
    ...rival.outletSecrets,
    ...(worksAt(actor, 'there') ? [] : there.outletSecrets),
  ];
  return secrets.filter(
    secret => answer.includes(secret) && !JSON.stringify(request).includes(secret),
  );
}

async function checkOperation(world: World, kind: OperationKind) {
  const {who, data} = OPERATION_ROWS[kind];
  const intentFor = (scene: Scene) => ({id: randomUUID(), kind, data: data(scene)}) as Intent;
  const mayMake = (actor: Actor, place: Place) =>
    holdsAny(actor, ['owner', ...who]) && worksAt(actor, place);

  for (const actor of world.staff) {
    const barred = PLACES.filter(place => !mayMake(actor, place));
    const results = await world.push(
      actor,
      barred.map(place => [intentFor(world[place]), world[place]]),
    );
    for (const [index, {status}] of results.entries())
      expect.soft(status, `${kind} by ${actor.name}, ${barred[index]}`).toBe('refused');
  }
  expect.soft(await world.undo(), `${kind}, refused`).toEqual([]);

  for (const actor of world.staff.filter(someone => mayMake(someone, 'here'))) {
    for (const place of PLACES.filter(somewhere => mayMake(actor, somewhere))) {
      const [result] = await world.push(actor, [[intentFor(world[place]), world[place]]]);
      expect
        .soft(result, `${kind} by ${actor.name}, ${place}`)
        .toEqual({status: 'applied', id: expect.any(String)});
      await world.undo();
    }
    // Made at the actor's own outlet, but with the ids of another's records.
    const smuggled = [world.there, world.rival].map(intentFor);
    const results = await world.push(
      actor,
      smuggled.map(intent => [intent, world.here]),
    );
    const label = `${kind} by ${actor.name}, with foreign ids`;
    expect.soft(leaks(world, actor, smuggled, JSON.stringify(results)), label).toEqual([]);
    expect.soft(offLimits(world, actor, await world.undo()), label).toEqual([]);
  }
}

function mayCall({who, names}: RouteRow, actor: Actor, place: Place): boolean {
  if (who === 'anyone') return true;
  if (!holdsAny(actor, who)) return false;
  return names === 'outlet' ? worksAt(actor, place) : names !== 'business' || place !== 'rival';
}

async function checkRoute(world: World, route: string, row: RouteRow) {
  const isPublic = row.who === 'anyone';
  expect
    .soft(world.routes.get(route)?.config?.access === 'public', `${route} is public`)
    .toBe(isPublic);
  const actors = isPublic ? [world.guest] : [...world.staff, world.newcomer, world.guest];
  const places: readonly Place[] = row.names === 'nothing' ? ['here'] : PLACES;
  const attempts = actors.flatMap(actor => places.map(place => ({actor, place})));

  async function attempt({actor, place}: (typeof attempts)[number]) {
    const request = (await row.request?.(world[place], world)) ?? {};
    const {status, text} = await world.send(actor, route, request);
    const label = `${route} by ${actor.name}, ${place}`;
    await row.settle?.(world);
    expect.soft(leaks(world, actor, request, text), label).toEqual([]);
    return {status, label: `${label}: ${text.slice(0, 200)}`};
  }

  for (const barred of attempts.filter(({actor, place}) => !mayCall(row, actor, place))) {
    const {status, label} = await attempt(barred);
    expect.soft(barred.actor.token ? [403, 404, 409] : [401], label).toContain(status);
  }
  expect.soft(await world.undo(), `${route}, refused`).toEqual([]);

  for (const allowed of attempts.filter(({actor, place}) => mayCall(row, actor, place))) {
    const {status, label} = await attempt(allowed);
    expect.soft(status, label).toBe(row.status ?? 200);
    expect.soft(offLimits(world, allowed.actor, await world.undo()), label).toEqual([]);
  }
}

interface TopicRow {
  join(scene: Scene): [topic: string, payload?: object];
  allows(actor: Actor, place: Place): boolean;
}

const TOPIC_ROWS: Record<string, TopicRow[]> = {
  outlet: [
    {
      join: ({outletId}) => [outletTopic(outletId)],
      allows: (actor, place) =>
        !['guest', 'newcomer'].includes(actor.name) && worksAt(actor, place),
    },
  ],
  // A guest's order id is its own secret. An order taken at a till is nobody's to follow.
  order: [
    {
      join: ({guestOrderId, outletId}) => [guestTopic(guestOrderId), {outletId}],
      allows: () => true,
    },
    {
      join: ({guestOrderId, neighbourId}) => [guestTopic(guestOrderId), {outletId: neighbourId}],
      allows: () => false,
    },
    {join: ({open, outletId}) => [guestTopic(open.id), {outletId}], allows: () => false},
  ],
};

async function checkTopics(world: World) {
  for (const actor of [...world.staff, world.newcomer, world.guest]) {
    for (const [index, {join, allows}] of Object.values(TOPIC_ROWS).flat().entries()) {
      const socket = connect(world.url, actor.token);
      for (const place of PLACES) {
        const label = `topic row ${index} by ${actor.name}, ${place}`;
        expect.soft(await socket.join(...join(world[place])), label).toBe(allows(actor, place));
      }
    }
  }
}

const namesOf = (table: object) => Object.keys(table).sort();

test(
  'every role against every operation, route and topic, at its outlet, another and a rival',
  {timeout: 600_000},
  async () => {
    const world = await openWorld();
    const topics = Object.assign({}, ...AREAS.map(area => area.topics)) as object;
    expect(namesOf(OPERATION_ROWS), 'the rows in operationRows.ts').toEqual(namesOf(OPERATIONS));
    expect(namesOf(ROUTE_ROWS), 'the rows in routeRows.ts').toEqual(
      [...world.routes.keys()].sort(),
    );
    expect(namesOf(TOPIC_ROWS), 'the rows in TOPIC_ROWS').toEqual(namesOf(topics));

    await checkTopics(world);
    for (const kind of namesOf(OPERATIONS)) await checkOperation(world, kind as OperationKind);
    for (const [route, row] of Object.entries(ROUTE_ROWS)) await checkRoute(world, route, row);
  },
);

import {
  can,
  DAY_MS,
  HOUR_MS,
  OPERATIONS,
  Refusal,
  type Intent,
  type OperationKind,
} from '@pos/core';
import {endSessions} from '../../server/src/accounts/sessions';
import {Random} from '../support/random';
import {foundSimulatedBusiness} from './business';
import {SimulatedDevice} from './device';
import {MONEY_DEEDS} from './moneyDeeds';
import {OTHER_DEEDS} from './otherDeeds';
import type {Deed, Scene} from './scene';
import type {SimulatedServer} from './server';
import {checkOutcome, checkOwnShift} from './verdict';
import {World} from './world';

const START = Date.UTC(2027, 0, 6, 2);
const TURNS = 30;
const DEEDS: Record<OperationKind, (scene: Scene) => Deed | undefined | false> = {
  ...MONEY_DEEDS,
  ...OTHER_DEEDS,
};
const KINDS = Object.keys(DEEDS) as OperationKind[];
const MONEY_KINDS = Object.keys(MONEY_DEEDS) as OperationKind[];
const BUSIEST: OperationKind[] = [
  'sale.complete',
  'sale.complete',
  'order.edit',
  'sale.void',
  'sale.refund',
];

/** Someone at the till does one thing. It goes on paper if they were told, or could learn, that it was saved. */
async function act(world: World, device: SimulatedDevice): Promise<Intent | undefined> {
  const {random, business, tally} = world;
  const {store, life} = device;
  if (!store) return undefined;
  const recentSales = await store.filed('sale', store.today()).catch(() => []);
  const outlet = device.outletId === business.main.id ? business.main : business.branch;
  const shift = store.list('shift').find(open => open.deviceId === device.id);
  const id = random.id();
  const scene = {store, business, outlet, random, tally, id, shift, recentSales};

  for (let tries = 0; tries < 8; tries++) {
    const kinds = random.pick([BUSIEST, MONEY_KINDS, KINDS]);
    const kind = !shift && random.chance(0.6) ? 'shift.open' : (random.pick(kinds) ?? 'shift.open');
    const {permissions} = OPERATIONS[kind];
    const author = device.people.find(id => can(store.get('staff', id), permissions, outlet.id));
    const deed = author && DEEDS[kind](scene);
    if (!author || !deed) continue;

    let at = 0;
    let intent = {id, kind, data: deed.data} as Intent;
    const saved = await store
      .submit(author, nextReceiptNo => {
        at = store.now();
        if ('receiptNo' in deed.data)
          intent = {id, kind, data: {...deed.data, receiptNo: nextReceiptNo()}} as Intent;
        return [intent];
      })
      .then(
        () => true,
        (error: unknown) => {
          if (error instanceof Refusal && error.code === 'malformed') throw error;
          // Killed between the write and the receipt: the next launch shows it as made.
          return !life.alive && [...device.disk.values.values()].some(text => text.includes(id));
        },
      );
    if (!saved) return undefined;
    world.note(`${device.name} ${kind} ${id.slice(0, 4)}`);
    deed.record?.(at);
    if (random.chance(0.4)) void life.loop?.sync();
    return intent;
  }
  return undefined;
}

async function disturb(world: World, device: SimulatedDevice): Promise<void> {
  const {random, server, business} = world;
  if (random.chance(device.online ? 0.08 : 0.3)) device.online = !device.online;
  if (random.chance(0.03)) device.clockErrorMs = random.int(-30 * HOUR_MS, 30 * HOUR_MS);
  if (random.chance(0.01)) server.clock.now += 8 * HOUR_MS;
  if (random.chance(0.03)) device.kill();
  if (random.chance(0.01))
    await endSessions(server.services, sessions => sessions('device_id', '=', device.id));
  else if (device.signedOut) await device.signIn();
  if (device.people[0] === business.people.owner && random.chance(0.03))
    device.outletId = random.pick([business.main.id, business.branch.id]);
}

async function syncAll(world: World, devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    if (!device.life.alive) await device.launch();
    void device.life.loop?.sync();
  }
  await world.settle();
}

async function heal(world: World, devices: SimulatedDevice[]): Promise<void> {
  world.faulty = false;
  world.note('all faults end');
  for (const device of devices) {
    device.online = true;
    await device.signIn();
  }
  await world.settle();
  const unsettled = () =>
    devices.some(({store}) => !store || store.queue.some(queued => queued.status !== 'parked'));
  await syncAll(world, devices);
  for (let round = 0; round < 8 && unsettled(); round++) {
    // What still waits for another device's resend is decided once that wait is over.
    if (round === 5) world.server.clock.now += 3 * DAY_MS;
    await syncAll(world, devices);
  }
  await syncAll(world, devices);
}

/** Runs one seed. Resolves with an example of each kind of operation that was made, and rejects with its story. */
export async function simulate(server: SimulatedServer, seed: number) {
  const random = new Random(seed);
  server.clock.now = START;
  const business = await foundSimulatedBusiness(server, random);
  const {people, main, branch} = business;
  const world = new World(server, business, random);
  const devices = [
    new SimulatedDevice(world, 'A', [people.owner], main.id),
    new SimulatedDevice(world, 'B', [people.keeper, people.cashier], main.id),
    random.chance(0.5)
      ? new SimulatedDevice(world, 'C', [people.branchCashier], branch.id)
      : new SimulatedDevice(world, 'C', [people.cashier], main.id),
  ] as const;
  const made = new Map<OperationKind, Intent>();
  const acts: Promise<unknown>[] = [];
  const [backUpAt, restoreAt] = random.chance(0.15)
    ? [random.int(0, 12), random.int(13, TURNS - 1)]
    : [];
  let restore = async () => {};

  try {
    for (const device of devices) await device.signIn();
    await syncAll(world, [...devices]);
    world.faulty = true;

    for (let turn = 0; turn < TURNS; turn++) {
      if (turn === backUpAt) {
        const [restoreServer, arrivals] = [
          await server.backUp(business.id),
          new Map(world.tally.arrivals),
        ];
        world.note('backup');
        restore = async () => {
          world.note('restore');
          world.tally.arrivals = arrivals;
          await restoreServer();
        };
      }
      if (turn === restoreAt) await restore();

      const device = random.pick(devices);
      await disturb(world, device);
      if (!device.life.alive) await device.launch();
      if (random.chance(0.15) || !device.store) void device.life.loop?.sync();
      if (!device.busy) {
        if (device.store) checkOwnShift(world, device.store, device.name);
        device.busy = true;
        const acting = act(world, device).finally(() => (device.busy = false));
        acts.push(
          acting.then(
            intent => void (intent && made.set(intent.kind, intent)),
            (error: unknown) => error,
          ),
        );
      }
      for (let steps = random.int(1, 7); steps > 0; steps--) await world.step();
    }

    await heal(world, [...devices]);
    for (const failure of await Promise.all(acts)) if (failure) throw failure;
    await checkOutcome(world, [...devices]);
    return {made, story: world.story};
  } catch (error) {
    world.faulty = false;
    for (const device of devices) device.life.alive = false;
    await world.settle();
    throw new Error(
      `Seed ${seed} failed: ${(error as Error).message}\n\n${world.story.join('\n')}`,
      {
        cause: error,
      },
    );
  }
}

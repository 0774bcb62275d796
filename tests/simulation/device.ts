import type {PushReply} from '@pos/core';
import {DeviceStore} from '../../app/src/sync/deviceStore';
import type {KeyValue} from '../../app/src/sync/keyValue';
import {ServerClient} from '../../app/src/sync/serverClient';
import {SyncLoop} from '../../app/src/sync/syncLoop';
import {startSession} from '../../server/src/accounts/sessions';
import {MemoryStorage} from '../support/memoryStorage';
import type {World} from './world';

/** One run of the app, from a launch until it is killed. */
interface Life {
  alive: boolean;
  store?: DeviceStore;
  loop?: SyncLoop;
}

const lost = () => new Error('Simulated failure');

/** The app's real store and sync loop. Each request, reply and write waits for the world to pass it. */
export class SimulatedDevice {
  readonly disk = new MemoryStorage();
  readonly id: string;
  life: Life = {alive: false};
  online = true;
  /** Someone is waiting for a save. */
  busy = false;
  clockErrorMs = 0;
  refreshToken = '';
  signedOut = false;
  private readonly address: string;

  constructor(
    private readonly world: World,
    readonly name: string,
    readonly people: readonly [string, ...string[]],
    public outletId: string,
  ) {
    const {random} = world;
    this.id = random.id();
    // Requests are injected, not sent. The address only keeps seeds out of each other's rate limits.
    this.address = `127.${random.int(0, 255)}.${random.int(0, 255)}.${random.int(1, 254)}`;
  }

  /** The store, once the till can be used. */
  get store(): DeviceStore | undefined {
    const {store} = this.life;
    return store?.position.outletId === this.outletId ? store : undefined;
  }

  async signIn(): Promise<void> {
    const {api, services} = this.world.server;
    for (const person of this.people)
      this.refreshToken = (await startSession(api, services, person, this.id)).refreshToken;
    this.signedOut = false;
  }

  async launch(): Promise<void> {
    const life: Life = (this.life = {alive: true});
    const {server, business} = this.world;
    try {
      const store = await DeviceStore.open({
        storage: this.storageFor(life),
        businessId: business.id,
        deviceId: this.id,
        clock: () => server.clock.now + this.clockErrorMs,
      });
      const client = new ServerClient({
        baseUrl: () => '',
        refreshToken: async () => this.refreshToken,
        onSignedOut: () => void (this.signedOut = true),
        fetch: ((url: string, init: RequestInit) => this.request(life, url, init)) as typeof fetch,
      });
      life.store = store;
      life.loop = new SyncLoop({store, client: () => client, outletId: () => this.outletId});
    } catch (error) {
      if (!this.world.faulty) throw error;
      life.alive = false;
    }
  }

  kill(): void {
    this.world.note(`${this.name} is killed`);
    this.life.alive = false;
    this.life = {alive: false};
  }

  private storageFor(life: Life): KeyValue {
    const {world, disk} = this;
    const read = <T>(work: () => Promise<T>) =>
      !life.alive || world.fault(0.01) ? Promise.reject(lost()) : work();
    const write = async (work: () => Promise<void>) => {
      if (life.alive) await world.wait();
      if (life.alive && world.fault(0.02)) this.kill();
      if (!life.alive || world.fault(0.04)) throw lost();
      await work();
      if (!world.fault(0.02)) return;
      this.kill();
      throw lost();
    };
    return {
      getMany: keys => read(() => disk.getMany(keys)),
      getAllKeys: () => read(() => disk.getAllKeys()),
      setMany: entries => write(() => disk.setMany(entries)),
      removeMany: keys => write(() => disk.removeMany(keys)),
    };
  }

  private async request(life: Life, url: string, init: RequestInit) {
    const {world} = this;
    if (!life.alive || !this.online) throw lost();
    const headers = {...init.headers} as Record<string, string>;
    if (headers.authorization && world.fault(0.03)) headers.authorization = 'Bearer expired';

    let reply: {status: number; body: unknown} | undefined;
    const deliver = async () => {
      const response = await world.server.api.inject({
        method: init.method as 'GET' | 'POST',
        url,
        headers,
        payload: init.body as string | undefined,
        remoteAddress: this.address,
      });
      reply = {status: response.statusCode, body: response.json()};
      world.noteReply(`${this.name} ${url.split('?')[0]}`, reply.status, reply.body as PushReply);
    };
    if (world.fault(0.05)) world.deliverLate(deliver);
    if (world.fault(0.06)) throw lost();
    await world.wait(deliver);
    const answer = reply;
    await world.wait();
    if (!answer || !life.alive || world.fault(0.1)) throw lost();
    return {status: answer.status, ok: answer.status < 400, json: async () => answer.body};
  }
}

import {setImmediate} from 'node:timers/promises';
import type {PushReply} from '@pos/core';
import type {Random} from '../support/random';
import type {Business} from './business';
import type {SimulatedServer} from './server';
import {Tally} from './tally';

type Step = () => Promise<void>;

/** Decides, from the seed alone, what happens next and what goes wrong. */
export class World {
  readonly tally = new Tally();
  readonly story: string[] = [];
  faulty = false;
  private readonly waiting: Step[] = [];
  private readonly late: Step[] = [];

  constructor(
    readonly server: SimulatedServer,
    readonly business: Business,
    readonly random: Random,
  ) {}

  fault(probability: number): boolean {
    return this.faulty && this.random.chance(probability);
  }

  note(event: string): void {
    this.story.push(event);
  }

  noteReply(request: string, status: number, {results = []}: Partial<PushReply>): void {
    const {arrivals} = this.tally;
    const answers = results.map(result => {
      if (result.status !== 'applied') return `${result.id.slice(0, 4)} ${result.reason.code}`;
      if (!arrivals.has(result.id)) arrivals.set(result.id, this.server.clock.now);
      return result.id.slice(0, 4);
    });
    this.note(`${request} ${status} ${answers.join(', ')}`);
    if (status >= 500) throw new Error(`${request} answered ${status}`);
  }

  /** Resolves when the world gets round to it, after doing `work`. */
  wait(work?: Step): Promise<void> {
    return new Promise(resolve =>
      this.waiting.push(async () => {
        await work?.();
        resolve();
      }),
    );
  }

  /** A copy of a request that turns up long after its sender moved on. */
  deliverLate(deliver: Step): void {
    this.late.push(deliver);
  }

  /** Lets one waiting thing happen. False if nothing was waiting. */
  async step(): Promise<boolean> {
    // Devices use no timers here, so after this each is waiting for the world or has finished.
    await setImmediate();
    this.server.clock.now += this.random.int(1, 5000);
    const lateOne = this.late.length > 0 && (!this.faulty || this.random.chance(0.03));
    const queue = lateOne ? this.late : this.waiting;
    const [next] = queue.splice(this.random.int(0, Math.max(0, queue.length - 1)), 1);
    await next?.();
    return next !== undefined;
  }

  async settle(): Promise<void> {
    while (await this.step());
  }
}

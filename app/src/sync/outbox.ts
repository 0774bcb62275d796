import {
  checkOperation,
  Refusal,
  type Acknowledgement,
  type CheckedOperation,
  type Envelope,
  type Reason,
} from '@pos/core';
import type {Folder, PlannedWrite} from './keyValue';

const STATE_KEY = 'outbox';
const PAGE = 500;

interface OutboxState {
  /** Operations are stored under the numbers from `oldest` up to, but not including, `next`. */
  oldest: number;
  next: number;
  /** Runs of numbers that no pull has confirmed yet, both ends included. */
  open: [number, number][];
  parked: Record<number, Reason>;
  /** Receipts issued on recent days, so that a clock set back repeats no number. */
  receipts: Record<string, number>;
}

export interface Queued {
  number: number;
  envelope: Envelope;
  json: string;
  /** Null when this release cannot read it. It is sent all the same. */
  checked: CheckedOperation | null;
  /** `acknowledged` is not stored: after a restart it is simply sent again. */
  status: 'pending' | 'acknowledged' | 'parked';
  /** Why it is parked, or why the server leaves it pending. */
  reason?: Reason;
}

const operationKey = (number: number) => `op/${number}`;

function readQueued(number: number, json: string): Queued {
  const envelope = JSON.parse(json) as Envelope;
  try {
    return {number, envelope, json, checked: checkOperation(envelope), status: 'pending'};
  } catch (error) {
    if (error instanceof Refusal) return {number, envelope, json, checked: null, status: 'pending'};
    throw error;
  }
}

const numbersFrom = (first: number, end: number) =>
  Array.from({length: Math.max(0, end - first)}, (_, index) => first + index);

/**
 * Every operation made on this device, a key each. One is written once and never rewritten; a small
 * state key says which are still open. Confirmed ones are kept, to be resent to a restored server.
 */
export class Outbox {
  private constructor(
    private readonly folder: Folder,
    private state: OutboxState,
    /** The open operations, in the order they were made. */
    public queue: readonly Queued[],
  ) {}

  static async open(folder: Folder): Promise<Outbox> {
    const [state = {oldest: 0, next: 0, open: [], parked: {}, receipts: {}}] =
      await folder.readJson<OutboxState>([STATE_KEY]);
    const numbers = state.open.flatMap(([first, last]) => numbersFrom(first, last + 1));
    const texts = await folder.read(numbers.map(operationKey));
    const queue = numbers.map((number, index): Queued => {
      const json = texts[index];
      if (!json) throw new Error(`Queued operation ${number} could not be read`);
      const reason = state.parked[number];
      return {...readQueued(number, json), ...(reason && {status: 'parked', reason})};
    });
    return new Outbox(folder, state, queue);
  }

  receiptsIssuedOn(day: string): number {
    return this.state.receipts[day] ?? 0;
  }

  planAdd(
    operations: Pick<Queued, 'envelope' | 'json' | 'checked'>[],
    receipts: OutboxState['receipts'],
  ): PlannedWrite {
    const added = operations.map((operation, index): Queued => ({
      ...operation,
      number: this.state.next + index,
      status: 'pending',
    }));
    const write = this.plan([...this.queue, ...added], {
      next: this.state.next + added.length,
      receipts: {...this.state.receipts, ...receipts},
    });
    for (const {number, json} of added) write.entries[operationKey(number)] = json;
    return write;
  }

  /** `sent` may hold confirmed operations that were resent. Those not applied become open again. */
  planAnswers(sent: readonly Queued[], results: Acknowledgement[]): PlannedWrite {
    const answers = new Map(results.map(result => [result.id, result]));
    const queue = new Map(this.queue.map(queued => [queued.number, queued]));
    for (const queued of sent) {
      const answer = answers.get(queued.envelope.id);
      if (!answer) continue;
      if (answer.status !== 'applied') {
        queue.set(queued.number, {
          ...queued,
          status: answer.status === 'refused' ? 'parked' : 'pending',
          reason: answer.reason,
        });
      } else if (queue.has(queued.number)) {
        queue.set(queued.number, {...queued, status: 'acknowledged', reason: undefined});
      }
    }
    return this.plan([...queue.values()].sort((a, b) => a.number - b.number));
  }

  planConfirm(): PlannedWrite {
    return this.plan(this.queue.filter(queued => queued.status !== 'acknowledged'));
  }

  planRetry(id: string): PlannedWrite {
    return this.plan(
      this.queue.map(queued =>
        queued.envelope.id === id && queued.status === 'parked'
          ? {...queued, status: 'pending', reason: undefined}
          : queued,
      ),
    );
  }

  /** Every operation still stored, confirmed or not, oldest first and a page at a time. */
  async *everyKept(): AsyncGenerator<Queued[]> {
    for (let first = this.state.oldest; first < this.state.next; first += PAGE) {
      const numbers = numbersFrom(first, Math.min(first + PAGE, this.state.next));
      const texts = await this.folder.read(numbers.map(operationKey));
      yield numbers.flatMap((number, index) =>
        texts[index] ? [readQueued(number, texts[index])] : [],
      );
    }
  }

  /** Removes confirmed operations made before `firstDay`. */
  async prune(firstDay: string): Promise<void> {
    const open = new Set(this.queue.map(queued => queued.number));
    const isOld = ({envelope}: Queued) => (envelope.day ?? firstDay) < firstDay;
    let oldest = this.state.oldest;
    for await (const page of this.everyKept()) {
      const old = page.filter(queued => isOld(queued) && !open.has(queued.number));
      await this.folder.remove(old.map(queued => operationKey(queued.number)));
      const firstRecent = page.find(queued => !isOld(queued));
      oldest = firstRecent?.number ?? page.at(-1)?.number ?? oldest;
      if (firstRecent) break;
    }
    const receipts = Object.fromEntries(
      Object.entries(this.state.receipts).filter(([day]) => day >= firstDay),
    );
    await this.folder.commit(
      this.plan(this.queue, {oldest: Math.min(oldest, this.queue[0]?.number ?? oldest), receipts}),
    );
  }

  private plan(queue: readonly Queued[], changes: Partial<OutboxState> = {}): PlannedWrite {
    const state: OutboxState = {...this.state, ...changes, open: [], parked: {}};
    for (const {number, status, reason} of queue) {
      const run = state.open.at(-1);
      if (run?.[1] === number - 1) run[1] = number;
      else state.open.push([number, number]);
      if (status === 'parked' && reason) state.parked[number] = reason;
    }
    const json = JSON.stringify(state);
    return {
      entries: json === JSON.stringify(this.state) ? {} : {[STATE_KEY]: json},
      stored: () => {
        this.state = state;
        this.queue = queue;
      },
    };
  }
}

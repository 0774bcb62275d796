import {
  checkOperation,
  Refusal,
  type Acknowledgement,
  type CheckedOperation,
  type Envelope,
  type Reason,
} from '@pos/core';
import type {Entries, Folder, PlannedWrite} from './keyValue';
import {numbersIn, toRuns, withRun, type Runs} from './runs';

const STATE_KEY = 'outbox';
const PAGE = 500;

interface OutboxState {
  /** The number under which the next operation is stored. */
  next: number;
  /** The operations that no pull has confirmed yet. */
  open: Runs;
  parked: Record<number, Reason>;
  /** The rest, by the day on which a pull confirmed them. */
  confirmed: Record<string, Runs>;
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

/** The queue as a person would count it: an order, a shift opening, a stock form. */
export interface Tally {
  pending: Set<string>;
  parked: Set<string>;
  /** The server failed on one of the pending operations. */
  faulted: boolean;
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

export const countsAs = ({checked, envelope}: Queued) =>
  checked?.definition.countsAs?.(checked.envelope.data) ?? envelope.id;

function count(tally: Tally, operations: readonly Queued[]): Tally {
  for (const queued of operations) {
    if (queued.status !== 'acknowledged') tally[queued.status].add(countsAs(queued));
    tally.faulted ||= queued.reason?.code === 'server_fault';
  }
  return tally;
}

const tallyOf = (queue: readonly Queued[]) =>
  count({pending: new Set(), parked: new Set(), faulted: false}, queue);

/** The operations as the server's answers leave them. */
export function answered(operations: readonly Queued[], results: Acknowledgement[]): Queued[] {
  const answers = new Map(results.map(result => [result.id, result]));
  return operations.map(queued => {
    const answer = answers.get(queued.envelope.id);
    if (!answer) return queued;
    if (answer.status === 'applied') return {...queued, status: 'acknowledged', reason: undefined};
    const status = answer.status === 'refused' ? 'parked' : 'pending';
    return {...queued, status, reason: answer.reason};
  });
}

const onOrAfter = <T>(byDay: Record<string, T>, firstDay: string) =>
  Object.fromEntries(Object.entries(byDay).filter(([day]) => day >= firstDay));

/**
 * Every operation made on this device, a key each. One is written once, and a small state key says
 * which are still open. Confirmed ones are kept, to be resent to a restored server.
 */
export class Outbox {
  tally: Tally;

  private constructor(
    private readonly folder: Folder,
    private state: OutboxState,
    /** The open operations, in the order they were made. */
    public queue: readonly Queued[],
  ) {
    this.tally = tallyOf(queue);
  }

  static async open(folder: Folder): Promise<Outbox> {
    const [state = {next: 0, open: [], parked: {}, confirmed: {}, receipts: {}}] =
      await folder.readJson<OutboxState>([STATE_KEY]);
    const numbers = numbersIn(state.open);
    const texts = await folder.read(numbers.map(operationKey));
    const queue = numbers.map((number, index): Queued => {
      const json = texts[index];
      if (!json) throw new Error(`Queued operation ${number} could not be read`);
      const reason = state.parked[number];
      const queued = readQueued(number, json);
      return reason ? {...queued, status: 'parked', reason} : queued;
    });
    return new Outbox(folder, state, queue);
  }

  get keptCount(): number {
    return new Set(this.keptNumbers(this.state.confirmed)).size;
  }

  receiptsIssuedOn(day: string): number {
    return this.state.receipts[day] ?? 0;
  }

  /** This is on the path of every sale, so it does not walk the queue. */
  planAdd(
    operations: Pick<Queued, 'envelope' | 'json' | 'checked'>[],
    receipts: OutboxState['receipts'],
  ): PlannedWrite {
    const {next, open} = this.state;
    const added = operations.map((operation, index): Queued => ({
      ...operation,
      number: next + index,
      status: 'pending',
    }));
    const state = {
      ...this.state,
      next: next + added.length,
      open: withRun(open, next, next + added.length - 1),
      receipts: {...this.state.receipts, ...receipts},
    };
    const entries = Object.fromEntries(added.map(({number, json}) => [operationKey(number), json]));
    return {
      entries: {...entries, [STATE_KEY]: JSON.stringify(state)},
      stored: () => {
        this.state = state;
        this.queue = this.queue.concat(added);
        count(this.tally, added);
      },
    };
  }

  planAnswers(results: Acknowledgement[]): PlannedWrite {
    return this.plan(answered(this.queue, results));
  }

  /** `reopened` were confirmed once, but a restored server has not taken them again. */
  async planConfirm(today: string, reopened: Queued[]): Promise<PlannedWrite> {
    // Read again, since they may have been rewritten while they were being resent.
    const texts = await this.folder.read(reopened.map(({number}) => operationKey(number)));
    const back = reopened.flatMap(({number, status, reason}, index) =>
      texts[index] ? {...readQueued(number, texts[index]), status, reason} : [],
    );
    const acknowledged = this.queue.filter(queued => queued.status === 'acknowledged');
    const confirmed = {...this.state.confirmed};
    if (acknowledged.length > 0) {
      const before = numbersIn(confirmed[today] ?? []);
      confirmed[today] = toRuns(before.concat(acknowledged.map(queued => queued.number)));
    }
    const open = this.queue.filter(queued => queued.status !== 'acknowledged').concat(back);
    return this.plan(
      open.sort((a, b) => a.number - b.number),
      {confirmed},
    );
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

  planDiscard(id: string): PlannedWrite {
    const discarded = this.queue.find(
      ({envelope, status}) => envelope.id === id && status === 'parked',
    );
    const write = this.plan(this.queue.filter(queued => queued !== discarded));
    // Emptied in the same write, since a removal would be a transaction of its own.
    if (discarded) write.entries[operationKey(discarded.number)] = '';
    return write;
  }

  /** Replaces or drops stored operations. `rewrite` returns the same object to leave one alone. */
  async planRewrite(rewrite: (envelope: Envelope) => Envelope | null): Promise<PlannedWrite> {
    const entries: Entries = {};
    for await (const page of this.everyKept()) {
      for (const {number, envelope} of page) {
        const next = rewrite(envelope);
        if (next !== envelope) entries[operationKey(number)] = next ? JSON.stringify(next) : '';
      }
    }
    const write = this.plan(
      this.queue.flatMap(queued => {
        const {number, status, reason} = queued;
        const json = entries[operationKey(number)];
        if (json === undefined) return queued;
        return json ? {...readQueued(number, json), status, reason} : [];
      }),
    );
    return {...write, entries: {...entries, ...write.entries}};
  }

  /** Every operation still stored, confirmed or not, oldest first and a page at a time. */
  async *everyKept(): AsyncGenerator<Queued[]> {
    const open = new Map(this.queue.map(queued => [queued.number, queued]));
    const kept = numbersIn(toRuns(this.keptNumbers(this.state.confirmed)));
    for (let start = 0; start < kept.length; start += PAGE) {
      const numbers = kept.slice(start, start + PAGE);
      const texts = await this.folder.read(numbers.map(operationKey));
      yield numbers.flatMap(
        (number, index) =>
          open.get(number) ??
          (texts[index] ? {...readQueued(number, texts[index]), status: 'acknowledged'} : []),
      );
    }
  }

  /** Removes those of `keys` that hold operations confirmed before `firstDay`, or discarded. */
  async prune(keys: string[], firstDay: string): Promise<void> {
    const confirmed = onOrAfter(this.state.confirmed, firstDay);
    const receipts = onOrAfter(this.state.receipts, firstDay);
    const kept = new Set(this.keptNumbers(confirmed).map(operationKey));
    await this.folder.remove(keys.filter(key => key.startsWith('op/') && !kept.has(key)));
    await this.folder.commit(this.plan(this.queue, {confirmed, receipts}));
  }

  private keptNumbers(confirmed: OutboxState['confirmed']): number[] {
    return numbersIn(Object.values(confirmed).flat().concat(this.state.open));
  }

  private plan(queue: readonly Queued[], changes: Partial<OutboxState> = {}): PlannedWrite {
    const open = toRuns(queue.map(queued => queued.number));
    const state: OutboxState = {...this.state, ...changes, open, parked: {}};
    for (const {number, status, reason} of queue) {
      if (status === 'parked' && reason) state.parked[number] = reason;
    }
    const json = JSON.stringify(state);
    return {
      entries: json === JSON.stringify(this.state) ? {} : {[STATE_KEY]: json},
      stored: () => {
        this.state = state;
        this.queue = queue;
        this.tally = tallyOf(queue);
      },
    };
  }
}

import {
  LIMITS,
  SERVER_RESTORED,
  type PulledChange,
  type PullReply,
  type PushReply,
} from '@pos/core';
import type {DeviceStore} from './deviceStore';
import {answered, countsAs, type Queued} from './outbox';
import {RequestFailure, type ServerClient} from './serverClient';

const BATCH_OPERATIONS = 200;
// A character takes at most three bytes.
const BATCH_CHARACTERS = LIMITS.pushBytes / 3 - 1000;
// Smaller differences are the network's delay, and are not worth a write.
const CLOCK_SLACK_MS = 2000;

/** How far an exchange of several requests has come. Sending counts operations, receiving records. */
export interface Progress {
  step: 'sending' | 'resending' | 'receiving';
  done: number;
  total: number;
}

export interface Exchange {
  store: DeviceStore;
  client: ServerClient;
  outletId: string;
  timeoutMs: number;
  onProgress(progress: Progress): void;
}

/** What came of sending the kept operations to a restored server. */
interface Resend {
  /** The database's history at each answer. More than one means that it was restored again. */
  histories: Set<string>;
  reopened: Queued[];
}

const restored = () => new RequestFailure(SERVER_RESTORED, 409);

function* batchesOf(operations: readonly Queued[]): Generator<Queued[]> {
  let batch: Queued[] = [];
  let characters = 0;
  for (const queued of operations) {
    if (
      batch.length === BATCH_OPERATIONS ||
      (batch.length > 0 && characters + queued.json.length > BATCH_CHARACTERS)
    ) {
      yield batch;
      batch = [];
      characters = 0;
    }
    batch.push(queued);
    characters += queued.json.length;
  }
  if (batch.length > 0) yield batch;
}

async function push({store, client, timeoutMs}: Exchange, batch: Queued[], cursor: string | null) {
  const position = cursor ? `,"cursor":${JSON.stringify(cursor)}` : '';
  const body = `{"operations":[${batch.map(queued => queued.json).join(',')}]${position}}`;
  const {pending, parked} = store.tally;
  const leaving = [...new Set(batch.map(countsAs))].filter(thing => pending.has(thing));
  const reply = await client.request<PushReply>({
    method: 'POST',
    path: '/sync/push',
    query: {pending: pending.size - leaving.length, parked: parked.size},
    body,
    timeoutMs,
  });
  await store.recordAnswers(reply.results);
  return reply;
}

async function sendPending(exchange: Exchange): Promise<void> {
  const {queue, position} = exchange.store;
  const pending = queue.filter(queued => queued.status === 'pending');
  let done = 0;
  for (const batch of batchesOf(pending)) {
    await push(exchange, batch, position.cursor);
    done += batch.length;
    if (done < pending.length) exchange.onProgress({step: 'sending', done, total: pending.length});
  }
}

/** The old cursor stays until the pull after this is stored, so an interrupted resend starts again. */
async function resendKept(exchange: Exchange): Promise<Resend> {
  const {store} = exchange;
  const resend: Resend = {histories: new Set(), reopened: []};
  const total = store.keptCount;
  let done = 0;
  for await (const page of store.everyKeptOperation()) {
    for (const batch of batchesOf(page.filter(queued => queued.status !== 'parked'))) {
      const {results, history} = await push(exchange, batch, null);
      const open = new Set(store.queue.map(queued => queued.number));
      resend.histories.add(history);
      resend.reopened.push(
        ...answered(batch, results).filter(
          ({status, number}) => status !== 'acknowledged' && !open.has(number),
        ),
      );
      exchange.onProgress({step: 'resending', done: (done += batch.length), total});
    }
  }
  return resend;
}

async function pull(exchange: Exchange, resend?: Resend): Promise<{backlog: boolean}> {
  const {store, client, outletId, timeoutMs} = exchange;
  let cursor = resend ? null : store.position.cursor;
  let startOver = store.mustStartOver;
  let changes: PulledChange[] = [];
  let fresh = false;
  for (;;) {
    const page: PullReply = await client.request({
      path: '/sync/pull',
      query: {
        since: cursor,
        outletId,
        startOver: startOver ? 'true' : null,
        pending: store.tally.pending.size,
        parked: store.tally.parked.size,
      },
      timeoutMs,
    });
    if (page.restored || (resend && resend.histories.add(page.history).size > 1)) throw restored();
    startOver = false;
    fresh ||= page.fresh;
    changes = page.fresh ? page.changes : changes.concat(page.changes);
    cursor = page.cursor;
    if (!page.more) {
      const offset = page.serverTime - store.deviceTime();
      const known = store.position.clockOffset;
      const clockOffset = Math.abs(offset - known) > CLOCK_SLACK_MS ? offset : known;
      const {backlog} = page;
      await store.applyPull(
        {changes, fresh, cursor, backlog, outletId, clockOffset},
        resend?.reopened,
      );
      return page;
    }
    const done = changes.length;
    exchange.onProgress({step: 'receiving', done, total: done + page.remaining});
  }
}

/**
 * One round of sync. It never pulls while a push is unanswered, nor pushes in mid-pull, so a pull
 * holds the effects of exactly the acknowledged operations.
 */
export async function exchangeOnce(exchange: Exchange): Promise<{backlog: boolean}> {
  try {
    await sendPending(exchange);
    return await pull(exchange);
  } catch (error) {
    if (!(error instanceof RequestFailure && error.code === SERVER_RESTORED)) throw error;
    return pull(exchange, await resendKept(exchange));
  }
}

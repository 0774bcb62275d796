import {
  LIMITS,
  SERVER_RESTORED,
  type PulledChange,
  type PullReply,
  type PushReply,
} from '@pos/core';
import type {DeviceStore} from './deviceStore';
import type {Queued} from './outbox';
import {RequestFailure, type ServerClient} from './serverClient';

const BATCH_OPERATIONS = 200;
// A character takes at most three bytes.
const BATCH_CHARACTERS = LIMITS.pushBytes / 3 - 1000;
// Smaller differences are the network's delay, and are not worth a write.
const CLOCK_SLACK_MS = 2000;

export interface Exchange {
  store: DeviceStore;
  client: ServerClient;
  outletId: string;
  timeoutMs: number;
  /** Told how many records a long pull has brought so far. */
  onProgress(records: number): void;
}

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

async function push(
  {store, client, timeoutMs}: Exchange,
  operations: readonly Queued[],
  cursor: string | null,
) {
  for (const batch of batchesOf(operations)) {
    const position = cursor ? `,"cursor":${JSON.stringify(cursor)}` : '';
    const body = `{"operations":[${batch.map(queued => queued.json).join(',')}]${position}}`;
    const {results} = await client.request<PushReply>({
      method: 'POST',
      path: '/sync/push',
      body,
      timeoutMs,
    });
    await store.recordAnswers(batch, results);
  }
}

/** The old cursor stays until the pull after this is stored, so an interrupted resend starts again. */
async function resendKept(exchange: Exchange) {
  for await (const page of exchange.store.everyKeptOperation()) await push(exchange, page, null);
}

async function pull(exchange: Exchange, cursor: string | null): Promise<{backlog: boolean}> {
  const {store, client, outletId, timeoutMs} = exchange;
  let changes: PulledChange[] = [];
  let fresh = false;
  for (;;) {
    const page: PullReply = await client.request({
      path: '/sync/pull',
      query: {since: cursor, outletId},
      timeoutMs,
    });
    if (page.restored) throw new RequestFailure(SERVER_RESTORED, 409);
    fresh ||= page.fresh;
    changes = page.fresh ? page.changes : changes.concat(page.changes);
    cursor = page.cursor;
    if (!page.more) {
      const offset = page.serverTime - store.deviceTime();
      const known = store.position.clockOffset;
      const clockOffset = Math.abs(offset - known) > CLOCK_SLACK_MS ? offset : known;
      await store.applyPull({changes, fresh, cursor, outletId, clockOffset});
      return page;
    }
    exchange.onProgress(changes.length);
  }
}

/**
 * One round of sync. It never pulls while a push is unanswered, nor pushes in mid-pull, so a pull
 * holds the effects of exactly the acknowledged operations.
 */
export async function exchangeOnce(exchange: Exchange): Promise<{backlog: boolean}> {
  const {queue, position} = exchange.store;
  try {
    await push(
      exchange,
      queue.filter(queued => queued.status === 'pending'),
      position.cursor,
    );
    return await pull(exchange, position.cursor);
  } catch (error) {
    if (!(error instanceof RequestFailure && error.code === SERVER_RESTORED)) throw error;
    await resendKept(exchange);
    return pull(exchange, null);
  }
}

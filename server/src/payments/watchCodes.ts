import {randomUUID} from 'node:crypto';
import {
  confirmQris,
  DAY_MS,
  endQris,
  mustGet,
  occasionOf,
  raiseFlag,
  type Books,
  type DynamicQris,
} from '@pos/core';
import type {Db, Tables} from '../db/tables';
import {readRecord} from '../records/read';
import type {Services} from '../services';
import {gatewayOf} from './gateway';
import type {Verdict} from './provider';

type Watch = Tables['qris_watches'];

export const POLL_MS = 4000;
/** How long one server process has a code to itself. It covers a query and a cancellation. */
const CLAIM_MS = 30_000;
const BATCH = 100;

const updateWatch = (db: Db, watch: Watch) =>
  db
    .updateTable('qris_watches')
    .where('business_id', '=', watch.business_id)
    .where('code_id', '=', watch.code_id);

export async function checkSoon({db, now}: Services, watch: Watch): Promise<void> {
  await updateWatch(db, watch)
    .set({next_check_at: now(), ...(watch.ended_at !== null && {ended_at: now()})})
    .execute();
}

function applyVerdict(books: Books, watch: Watch, verdict: Verdict, at: number): DynamicQris {
  const code = mustGet(books, 'dynamicQris', watch.code_id);
  const {orderId, amount, reference} = code;
  const op = occasionOf(books, code, at);
  if (verdict.status !== 'paid') {
    const ending = at >= code.expiresAt ? 'expired' : verdict.status;
    if (ending !== 'pending') endQris(books, op, code, ending);
  } else if (verdict.amount === amount) {
    // A new id, which no till can have claimed in advance.
    confirmQris(books, code, {id: randomUUID(), providerRef: watch.provider_ref ?? reference, at});
  } else if (!books.get('flag', `${op.id}:qris_wrong_amount`)) {
    endQris(books, op, code, 'failed');
    const received = verdict.amount;
    raiseFlag(books, op, 'qris_wrong_amount', {orderId, amount, received, reference});
  }
  return mustGet(books, 'dynamicQris', code.id);
}

/** Money can still arrive after a code ended, so it is asked about for a day, ever more rarely. */
function nextCheck(code: DynamicQris, endedAt: number | null, at: number): number | null {
  if (endedAt === null) return Math.min(at + POLL_MS, code.expiresAt);
  return at - endedAt > DAY_MS ? null : at + Math.max(POLL_MS, at - endedAt);
}

/** Asks the provider about one code, acts on the answer, and says when to ask again. */
async function check(services: Services, watch: Watch): Promise<Partial<Watch>> {
  const {db, bookkeeper, log, now} = services;
  let code = await readRecord(db, watch.business_id, 'dynamicQris', watch.code_id);
  if (!code || code.status === 'paid') return {next_check_at: null};

  const current = await gatewayOf(services).providerOf(watch.business_id);
  const provider = current?.acquirerId === watch.acquirer_id ? current : undefined;
  const issued = {...code, providerRef: watch.provider_ref, live: code.status === 'pending'};
  const noteFailure = (err: unknown) =>
    void log.warn({err, acquirer: watch.acquirer_id}, 'QRIS provider failed');
  const verdict = (await provider?.query(issued).catch(noteFailure)) ?? {status: 'pending'};

  const at = now();
  const ends = issued.live && (verdict.status !== 'pending' || at >= code.expiresAt);
  if (ends || verdict.status === 'paid') {
    code = await bookkeeper.change(watch.business_id, ({workspace}) =>
      workspace.run(books => applyVerdict(books, watch, verdict, at)),
    );
  }
  if (verdict.status === 'paid') return {next_check_at: null};

  const justEnded = code.status !== 'pending' && watch.ended_at === null;
  if (justEnded && verdict.status === 'pending') await provider?.cancel(issued).catch(noteFailure);
  const endedAt = justEnded ? at : watch.ended_at;
  return {ended_at: endedAt, next_check_at: nextCheck(code, endedAt, at)};
}

/** Resolves the time until which this process has the code, or null if another was quicker. */
async function claim({db, now}: Services, watch: Watch): Promise<number | null> {
  const until = now() + CLAIM_MS;
  const claimed = await updateWatch(db, watch)
    .where('next_check_at', '=', watch.next_check_at)
    .set({next_check_at: until})
    .returning('code_id')
    .executeTakeFirst();
  return claimed ? until : null;
}

async function checkClaimed(services: Services, watch: Watch, claiming: Promise<number | null>) {
  try {
    const until = await claiming;
    if (until === null) return;
    const schedule = await check(services, watch);
    // A notification that came meanwhile keeps its earlier time.
    await updateWatch(services.db, watch)
      .where('next_check_at', '=', until)
      .set(schedule)
      .execute();
  } catch (err) {
    services.log.error({err}, 'could not check a QRIS code');
  }
}

/**
 * Starts the checks that are due, which poll, confirm and expire codes. It does not wait for their
 * answers, so a silent acquirer delays no other. The schedule is in the database, so it outlives a
 * restart.
 */
export async function watchCodes(services: Services): Promise<void> {
  const {checks} = gatewayOf(services);
  const startedAt = services.now();
  for (;;) {
    const busy = checks.busyAcquirers();
    const due = await services.db
      .selectFrom('qris_watches')
      .selectAll()
      .where('next_check_at', '<=', startedAt)
      .$if(busy.length > 0, query => query.where('acquirer_id', 'not in', busy))
      .orderBy('next_check_at')
      .limit(BATCH)
      .execute();
    if (checks.closed) return;
    await Promise.all(
      due.map(watch => {
        const claiming = claim(services, watch);
        checks.add(watch.acquirer_id, checkClaimed(services, watch, claiming));
        return claiming;
      }),
    );
    if (due.length < BATCH) return;
  }
}

import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  applyImportStep,
  CATALOGUE_FILE,
  MINUTE_MS,
  planImport,
  readsOfStep,
  Refusal,
  type Books,
  type CatalogueImport,
  type ImportPlan,
  type ImportProgress,
  type ImportRequest,
  type ImportStep,
} from '@pos/core';
import type {StaffCaller} from '../accounts/caller';
import {ApiError} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';
import {inTurns, loadCatalogue} from './loadCatalogue';

const LATEST = 'latest';
/** An import this long silent has lost its server process. */
const ABANDONED_MS = 2 * MINUTE_MS;
/** A sale waits for at most one batch, and gets in during the pause that follows it. */
const RECORDS_PER_BATCH = 500;
const PAUSE_MS = 4;

type Start = ImportRequest & {id: string};

/** A batch with neighbouring ids rewrites a few index pages, where random ids rewrite one each. */
function ascendingIds(): () => string {
  let next = randomInt(2 ** 31);
  return () => (next++).toString(16).padStart(8, '0') + randomUUID().slice(8);
}

function* batchesOf(steps: ImportStep[]): Generator<ImportStep[]> {
  let batch: ImportStep[] = [];
  let records = 0;
  for (const step of steps) {
    batch.push(step);
    records += 1 + ('figures' in step ? step.figures.length : 0);
    if (records < RECORDS_PER_BATCH) continue;
    yield batch;
    [batch, records] = [[], 0];
  }
  // Even an import with nothing to do needs a batch, to be marked as done.
  if (batch.length > 0 || steps.length === 0) yield batch;
}

/** Imports a catalogue file in many short transactions, after its request has been answered. */
export class Importer {
  private readonly running = new Set<Promise<void>>();
  private closing = false;

  constructor(private readonly services: Services) {}

  async plan(businessId: string, request: ImportRequest): Promise<ImportPlan> {
    if (Buffer.byteLength(request.csv) > CATALOGUE_FILE.bytes)
      throw new ApiError(413, 'file_too_large', 'A catalogue file can be at most 30 MB.');
    const catalogue = await loadCatalogue(this.services.db, businessId);
    return inTurns(planImport(request, catalogue, ascendingIds()));
  }

  async progress(businessId: string): Promise<ImportProgress | null> {
    const latest = await readRecord(this.services.db, businessId, 'catalogueImport', LATEST);
    return latest ? this.progressOf(latest) : null;
  }

  /** Repeating the latest import's id starts nothing. */
  async start(caller: StaffCaller, request: Start): Promise<void> {
    const {businessId} = caller;
    const before = await this.progress(businessId);
    if (before?.importId === request.id) return;
    if (before?.state === 'running') throw new Refusal('import_running');
    const {steps} = await this.plan(businessId, request);
    const claimed = await this.write(businessId, books => {
      const latest = books.get('catalogueImport', LATEST);
      if (latest?.importId === request.id) return false;
      // The plan is stale if another import went on while the catalogue was read.
      if (latest?.importId !== before?.importId || latest?.done !== before?.done)
        throw new Refusal('import_running');
      const begun = {id: LATEST, importId: request.id, at: this.services.now()};
      books.put('catalogueImport', {...begun, state: 'running', done: 0, total: steps.length});
      return true;
    });
    if (!claimed) return;

    const job = this.apply(caller, request, steps)
      .catch((err: unknown) => this.services.log.error({err}, 'catalogue import failed'))
      .finally(() => this.running.delete(job));
    this.running.add(job);
  }

  /** Lets each import finish the batch in hand. */
  async close(): Promise<void> {
    this.closing = true;
    await Promise.all(this.running);
  }

  private async apply({businessId, accountId}: StaffCaller, request: Start, steps: ImportStep[]) {
    const {bookkeeper, now} = this.services;
    const total = steps.length;
    let done = 0;
    let state: ImportProgress['state'] = 'running';
    try {
      for (const batch of batchesOf(steps)) {
        if (this.closing) return;
        done += batch.length;
        const reached: ImportProgress['state'] = done === total ? 'done' : 'running';
        await bookkeeper.change(businessId, async ({workspace}) => {
          await workspace.prefetch(batch.flatMap(readsOfStep));
          const at = now();
          const run = {id: request.id, replaceStock: request.replaceStock, authorId: accountId, at};
          await workspace.run(books => {
            if (!this.note(books, request.id, {state: reached, done, total}))
              throw new Error('Another import has taken over');
          });
          for (const step of batch) await workspace.run(books => applyImportStep(books, step, run));
        });
        state = reached;
        await sleep(PAUSE_MS);
      }
    } finally {
      if (state !== 'done')
        await this.write(businessId, books => this.note(books, request.id, {state: 'stopped'}));
    }
  }

  private note(books: Books, importId: string, progress: Partial<ImportProgress>): boolean {
    const latest = books.get('catalogueImport', LATEST);
    if (latest?.importId !== importId) return false;
    books.put('catalogueImport', {...latest, ...progress, at: this.services.now()});
    return true;
  }

  private write<T>(businessId: string, effect: (books: Books) => T): Promise<T> {
    return this.services.bookkeeper.change(businessId, ({workspace}) => workspace.run(effect));
  }

  private progressOf({importId, state, done, total, at}: CatalogueImport): ImportProgress {
    const abandoned = state === 'running' && this.services.now() - at > ABANDONED_MS;
    return {importId, state: abandoned ? 'stopped' : state, done, total};
  }
}

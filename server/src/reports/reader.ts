import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {isRollupType, Refusal} from '@pos/core';
import type {Services} from '../services';
import {answer, type AnswerTo, type Question} from './questions';
import type {Outcome} from './report.worker';

function startWorker(file: string): Worker {
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL('report.worker.js', import.meta.url), {workerData: file});
  // Run from source, as in the tests, a thread has to load TypeScript by itself.
  const source = JSON.stringify(new URL('report.worker.ts', import.meta.url).href);
  const load = `import('tsx/esm/api').then(tsx => (tsx.register(), import(${source})))`;
  return new Worker(load, {eval: true, workerData: file});
}

/** A thread with a read-only connection. It starts when first needed, and again if it fails. */
class Lane {
  private worker: Worker | undefined;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly file: string) {}

  ask(question: Question): Promise<unknown> {
    const result = this.turn.then(() => this.send(question));
    this.turn = result.catch(() => undefined);
    return result;
  }

  async close(): Promise<void> {
    await this.turn;
    await this.worker?.terminate();
  }

  private async send(question: Question): Promise<unknown> {
    const worker = (this.worker ??= startWorker(this.file).on(
      'error',
      () => (this.worker = undefined),
    ));
    worker.postMessage(question);
    const [outcome] = (await once(worker, 'message')) as [Outcome];
    if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.values);
    if ('error' in outcome) throw outcome.error;
    return outcome.answer;
  }
}

/** Answers questions without holding up sales: SQLite works on the thread that calls it. */
export function openReader({db, sqliteFile, settings}: Services) {
  // Two lanes, so that a long listing never delays a report that is read from rollups.
  const lanes = sqliteFile && {quick: new Lane(sqliteFile), slow: new Lane(sqliteFile)};
  return {
    ask<Q extends Question>(question: Q): Promise<AnswerTo<Q>> {
      const {type} = question;
      if (lanes) {
        const lane = type === 'today' || isRollupType(type) ? lanes.quick : lanes.slow;
        return lane.ask(question) as Promise<AnswerTo<Q>>;
      }
      const snapshot = settings.DATABASE_URL
        ? db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only')
        : db.transaction();
      return snapshot.execute(reading => answer(reading, question)) as Promise<AnswerTo<Q>>;
    },
    close: () => Promise.all(Object.values(lanes || {}).map(lane => (lane as Lane).close())),
  };
}

import {parentPort, workerData} from 'node:worker_threads';
import {Refusal, type Reason} from '@pos/core';
import {sql} from 'kysely';
import {openSqlite} from '../db/sqlite';
import {answer, type Question} from './questions';

export type Outcome = {answer: unknown} | {refusal: Reason} | {error: unknown};

const db = openSqlite(workerData as string, {readonly: true});

async function outcomeOf(question: Question): Promise<Outcome> {
  await sql`begin`.execute(db);
  try {
    return {answer: await answer(db, question)};
  } catch (error) {
    return error instanceof Refusal ? {refusal: {code: error.code, values: error.values}} : {error};
  } finally {
    await sql`rollback`.execute(db);
  }
}

// The main thread sends the next question only after this one is answered.
parentPort?.on('message', (question: Question) => {
  void outcomeOf(question).then(outcome => parentPort?.postMessage(outcome));
});

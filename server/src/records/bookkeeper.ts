import {randomUUID} from 'node:crypto';
import {
  checkOperation,
  keepErased,
  makeOperation,
  outletTopic,
  seal,
  SYNC_HINT,
  Workspace,
  type Announcement,
  type Intent,
} from '@pos/core';
import type {Db, Tables} from '../db/tables';
import {ApiError} from '../http/errors';
import type {Log} from '../log';
import {businessTopic, type Bus} from '../realtime/bus';
import {findApplied, rememberApplied} from './appliedOperations';
import {recordSource} from './read';
import {changesIn, EVERY_DEVICE, rowOf, writeRows, type Projection} from './recordTable';

/** One business's write transaction. Use this `db` inside it: the outer one would wait for ever. */
export interface Transaction {
  businessId: string;
  db: Db;
  workspace: Workspace;
}

type Work<T> = (transaction: Transaction) => Promise<T>;

interface Dependencies {
  db: Db;
  bus: Bus;
  log: Log;
  now(): number;
  projections: Projection[];
}

/** The only writer of records. A business's changes commit one after another, in `seq` order. */
export class Bookkeeper {
  constructor(private readonly dependencies: Dependencies) {}

  change<T>(businessId: string, work: Work<T>): Promise<T> {
    return this.commit(businessId, work, db =>
      db
        .updateTable('businesses')
        .set(({ref}) => ({counter: ref('counter')}))
        .where('id', '=', businessId)
        .returning('counter')
        .executeTakeFirst(),
    );
  }

  found<T>(businessId: string, work: Work<T>): Promise<T> {
    return this.commit(businessId, work, db =>
      db
        .insertInto('businesses')
        .values({id: businessId, counter: 0, history: randomUUID()})
        .returning('counter')
        .executeTakeFirst(),
    );
  }

  /** Makes an operation for an online route, as a till would. A repeated id changes nothing. */
  make(
    author: {businessId: string; accountId: string; deviceId: string},
    outletId: string,
    intent: Intent,
  ) {
    const at = this.dependencies.now();
    const checked = checkOperation(seal(intent, {authorId: author.accountId, outletId, at}));
    return this.change(author.businessId, async transaction => {
      if ((await findApplied(transaction, [intent.id])).size > 0) return;
      await transaction.workspace.run(books => makeOperation(checked, author.deviceId, books));
      await rememberApplied(transaction, [
        {id: intent.id, kind: intent.kind, device_id: author.deviceId, received_at: at},
      ]);
    });
  }

  private async commit<T>(
    businessId: string,
    work: Work<T>,
    lock: (db: Db) => Promise<{counter: number} | undefined>,
  ) {
    const {db: outer, bus, log, projections} = this.dependencies;
    const {result, announcements} = await outer.transaction().execute(async db => {
      const business = await lock(db);
      if (!business) throw new ApiError(410, 'business_deleted', 'This business has been deleted.');
      const workspace = new Workspace(recordSource(db, businessId));
      const result = await work({businessId, db, workspace});
      await keepErased(workspace);

      const changes = changesIn(workspace);
      const rows = changes.map((change, index) =>
        rowOf(businessId, change, business.counter + index + 1),
      );
      if (rows.length > 0) {
        await writeRows(db, rows);
        for (const project of projections) await project(db, businessId, changes);
        await db
          .updateTable('businesses')
          .set({counter: business.counter + rows.length})
          .where('id', '=', businessId)
          .execute();
      }
      return {result, announcements: [...workspace.announcements, ...syncHints(businessId, rows)]};
    });
    // Events only prompt a pull, so losing one must not fail a change that is already committed.
    await bus
      .publish(announcements)
      .catch((err: unknown) => log.warn({err}, 'could not publish events'));
    return result;
  }
}

function syncHints(businessId: string, rows: Tables['records'][]): Announcement[] {
  const topics = new Set<string>();
  for (const {audience, outlet_id} of rows) {
    if (audience === EVERY_DEVICE) topics.add(businessTopic(businessId));
    else if (audience && outlet_id) topics.add(outletTopic(outlet_id));
  }
  return [...topics].map(topic => ({topic, event: SYNC_HINT, payload: {}}));
}

import {purgeTime, REQUEST_OVERDUE_MS} from '@pos/core';
import type {Db, Tables} from '../db/tables';
import type {Projection, RecordChange} from '../records/recordTable';
import type {Services} from '../services';

type Deadline = Tables['privacy_deadlines'];

function dueAt({kind, after}: RecordChange): number | null {
  if (kind === 'erasureRequest') return after && after.at + REQUEST_OVERDUE_MS;
  const requestedAt = kind === 'business' ? after?.deletionRequestedAt : null;
  return requestedAt ? purgeTime(requestedAt) : null;
}

export const dropDeadline = (db: Db, {business_id, kind, id}: Omit<Deadline, 'due_at'>) =>
  db
    .deleteFrom('privacy_deadlines')
    .where(query => query.and({business_id, kind, id}))
    .execute();

export const keepDeadlines: Projection = async (db, business_id, changes) => {
  for (const change of changes) {
    const {kind, id} = change;
    if (kind !== 'business' && kind !== 'erasureRequest') continue;
    await dropDeadline(db, {business_id, kind, id});
    const due_at = dueAt(change);
    if (due_at !== null)
      await db.insertInto('privacy_deadlines').values({business_id, kind, id, due_at}).execute();
  }
};

/** A purged business's deadlines are left out, while they wait to be swept away. */
export const passedDeadlines = ({db, now}: Services, kind: Deadline['kind']) =>
  db
    .selectFrom('privacy_deadlines')
    .innerJoin('businesses', 'businesses.id', 'business_id')
    .selectAll('privacy_deadlines')
    .where('kind', '=', kind)
    .where('due_at', '<=', now())
    .execute();

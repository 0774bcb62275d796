import {
  addDays,
  businessDay,
  LIMITS,
  splitKey,
  type Outlet,
  type PullReply,
  type RecordKey,
} from '@pos/core';
import type {Db, Tables} from '../db/tables';
import {EVERY_DEVICE, filedAudience} from '../records/recordTable';
import type {Services} from '../services';
import {encodeCursor, predatesRestore, type Cursor} from './cursor';

const PAGE_SIZE = 2000;
const BACKLOG_PAGE_SIZE = 500;

const selectPulled = (db: Db, businessId: string, audience: string) =>
  db
    .selectFrom('records')
    .select(['key', 'seq', 'body'])
    .where('business_id', '=', businessId)
    .where('audience', '=', audience);

/** One statement, and so one snapshot: a device never sees half of a transaction. */
function changesAfter(db: Db, {businessId, outletId, seq, base}: Cursor) {
  const page = (audience: string, after: number) =>
    db
      .selectFrom(
        selectPulled(db, businessId, audience)
          .where('seq', '>', after)
          .orderBy('seq')
          .limit(PAGE_SIZE)
          .as('page'),
      )
      .selectAll();
  return page(EVERY_DEVICE, seq)
    .unionAll(page(outletId, seq))
    .unionAll(page(filedAudience(outletId), Math.max(seq, base)))
    .orderBy('seq')
    .limit(PAGE_SIZE)
    .execute();
}

function backlogFrom(db: Db, {businessId, outletId, backlog}: Cursor, firstDay: string) {
  return selectPulled(db, businessId, filedAudience(outletId))
    .where('seq', '<=', backlog)
    .where('day', '>=', firstDay)
    .orderBy('seq', 'desc')
    .limit(BACKLOG_PAGE_SIZE)
    .execute();
}

/** A `PullReply` as JSON text. Stored records are spliced in without being parsed. */
export async function pullPage(
  {db, now}: Services,
  business: Tables['businesses'],
  outlet: Outlet,
  since?: Cursor,
) {
  const restored = since !== undefined && predatesRestore(since, business);
  const fresh = restored || since?.businessId !== business.id || since.outletId !== outlet.id;
  const {id: businessId, history, counter} = business;
  const cursor: Cursor = fresh
    ? {businessId, history, outletId: outlet.id, seq: 0, base: counter, backlog: counter}
    : {...since};
  const catchingUp = cursor.seq < cursor.base;

  const rows = await changesAfter(db, cursor);
  const more = rows.length === PAGE_SIZE;
  cursor.seq = Math.max(rows.at(-1)?.seq ?? cursor.seq, more ? 0 : counter);

  // The till opens on live records alone; filed ones follow in later pulls.
  if (!more && !catchingUp && cursor.backlog > 0) {
    const older = await backlogFrom(
      db,
      cursor,
      addDays(businessDay(now(), outlet), -LIMITS.historyDays),
    );
    cursor.backlog = older.length === BACKLOG_PAGE_SIZE ? (older.at(-1)?.seq ?? 1) - 1 : 0;
    rows.unshift(...older);
  }

  const changes = rows.map(({key, body}) => {
    const [kind, id] = splitKey(key as RecordKey);
    return `{"kind":"${kind}","id":${JSON.stringify(id)},"record":${body}}`;
  });
  const rest: Omit<PullReply, 'changes'> = {
    cursor: encodeCursor(cursor),
    fresh,
    restored,
    more,
    backlog: cursor.backlog > 0,
    serverTime: now(),
  };
  return `{"changes":[${changes.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

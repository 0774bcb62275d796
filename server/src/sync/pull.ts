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

/** The audiences that a device is in, each with the number after which it lacks their changes. */
const audiencesOf = ({outletId, seq, base}: Cursor): [audience: string, after: number][] => [
  [EVERY_DEVICE, seq],
  [outletId, seq],
  [filedAudience(outletId), Math.max(seq, base)],
];

/** One statement, and so one snapshot: a device never sees half of a transaction. */
function changesAfter(db: Db, cursor: Cursor) {
  return audiencesOf(cursor)
    .map(([audience, after]) => {
      const page = selectPulled(db, cursor.businessId, audience)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(PAGE_SIZE);
      return db.selectFrom(page.as('page')).selectAll();
    })
    .reduce((all, page) => all.unionAll(page))
    .orderBy('seq')
    .limit(PAGE_SIZE)
    .execute();
}

async function countChangesAfter(db: Db, cursor: Cursor): Promise<number> {
  let total = 0;
  for (const [audience, after] of audiencesOf(cursor)) {
    const {count} = await selectPulled(db, cursor.businessId, audience)
      .clearSelect()
      .select(query => query.fn.countAll<number>().as('count'))
      .where('seq', '>', after)
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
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
  startOver = false,
) {
  const restored = since !== undefined && predatesRestore(since, business);
  const fresh =
    restored || startOver || since?.businessId !== business.id || since.outletId !== outlet.id;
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
    remaining: more ? await countChangesAfter(db, cursor) : 0,
    backlog: cursor.backlog > 0,
    history,
    serverTime: now(),
  };
  return `{"changes":[${changes.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

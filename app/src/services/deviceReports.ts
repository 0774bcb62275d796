import {
  addDays,
  daysIn,
  layoutOf,
  LIMITS,
  mayShareRow,
  mustGet,
  overlapOf,
  Refusal,
  reportQuerySchema,
  runReport,
  samePeople,
  splitKey,
  sumFromRecords,
  todayAt,
  type AnyRecord,
  type DayRange,
  type Kind,
  type Language,
  type RecordKey,
  type Records,
  type ReportReply,
  type ReportRequest,
  type ReportSource,
  type ReportType,
} from '@pos/core';
import type {DeviceStore} from '../sync/deviceStore';

const ownOutlet = (store: DeviceStore) => mustGet(store, 'outlet', store.position.outletId ?? '');

function deviceSource(store: DeviceStore): ReportSource & {held: DayRange} {
  const today = store.today();
  // Tomorrow too: moving the cut-off later can leave sales stamped with a day that is yet to begin.
  const held = {from: addDays(today, -LIMITS.historyDays), to: addDays(today, 1)};
  // One report reads a day several times, and must see the same sales each time.
  const read = new Map<string, Promise<AnyRecord[]>>();
  function filed<K extends Kind>(kind: K, day: string) {
    const records = read.get(kind + day) ?? store.filed(kind, day);
    read.set(kind + day, records);
    return records as Promise<Records[K][]>;
  }
  const scan: ReportSource['scan'] = async ({kind, range}, visit) => {
    if (!range) await visit([...store.list(kind)]);
    else for (const day of daysIn(overlapOf(range, held))) await visit(await filed(kind, day));
  };
  return {
    held,
    firstDay: store.position.backlog ? today : held.from,
    scan,
    sum: query => sumFromRecords({scan}, query),
    aliases: async () =>
      samePeople(store.list('member').filter(mayShareRow), store.list('erasure')),
    async load(keys) {
      const found = new Map<RecordKey, AnyRecord>();
      for (const key of keys) {
        const record = store.get(...splitKey(key));
        if (record) found.set(key, record);
      }
      return found;
    },
  };
}

export interface DeviceReport extends ReportReply {
  /** The part of the range that this device holds. */
  covered: DayRange;
}

/** A report on this device's own outlet, unsent sales included. */
export async function reportOnDevice(
  store: DeviceStore,
  type: ReportType,
  request: ReportRequest,
): Promise<DeviceReport> {
  const outlet = ownOutlet(store);
  const query = reportQuerySchema.parse(request);
  const {held, ...source} = deviceSource(store);
  const {offline, timeless} = layoutOf(type, query.of);
  const covered = timeless ? query : overlapOf(query, held);
  if (!offline) throw new Refusal('report_needs_connection');
  if (query.outlets && !query.outlets.split(',').includes(outlet.id))
    throw new Refusal('outlet_needs_connection', {outlet: outlet.name});
  if (covered.from > covered.to)
    throw new Refusal('days_need_connection', {days: LIMITS.historyDays});
  const reply = await runReport(type, {...query, ...covered}, [outlet], source);
  return {...reply, covered: {from: covered.from, to: covered.to}};
}

export const todayOnDevice = (store: DeviceStore, language: Language) =>
  todayAt([ownOutlet(store)], {now: store.now(), language}, deviceSource(store));

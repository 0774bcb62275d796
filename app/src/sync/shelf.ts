import {
  filedOn,
  isKind,
  keyOf,
  parentOf,
  placementOf,
  splitKey,
  type AnyRecord,
  type ChildQuery,
  type Kind,
  type PulledChange,
  type RecordKey,
  type RecordSource,
} from '@pos/core';
import type {Entries, Folder, PlannedWrite} from './keyValue';

export const STORE_FORMAT = 1;
const STATE_KEY = 'shelf';
const BUCKETS = 256;

interface ShelfState {
  format: number;
  /** Goes up when the device starts over, which orphans the filed records of before. */
  generation: number;
  cursor: string | null;
  outletId: string | null;
  /** Older sales have yet to arrive. */
  backlog: boolean;
  /** The server's clock less this device's. */
  clockOffset: number;
  /** Kinds from a newer release that were pulled and could not be kept. */
  skippedKinds: string[];
}

/** A whole pull: all of its pages together. */
export interface Pull extends Pick<ShelfState, 'cursor' | 'outletId' | 'clockOffset'> {
  changes: PulledChange[];
  fresh: boolean;
  backlog?: boolean;
}

type Bucket = Partial<Record<RecordKey, AnyRecord>>;

function bucketOf(key: string): number {
  let hash = 0;
  for (let index = Math.max(0, key.length - 8); index < key.length; index++)
    hash = hash * 31 + key.charCodeAt(index);
  return hash % BUCKETS;
}

const bucketKey = (bucket: number) => `live/${bucket}`;
const filedKey = (generation: number, key: RecordKey) => `filed/${generation}/${key}`;
const dayKey = (generation: number, kind: Kind, day: string) => `day/${generation}/${kind}/${day}`;

/**
 * The server's records as of the cursor. Live ones are in memory and stored in buckets, so start-up
 * reads a fixed number of keys. Filed ones have a key each, are listed by day, and stay on disk.
 */
export class Shelf implements RecordSource {
  private readonly live = new Map<Kind, Map<string, AnyRecord>>();

  private constructor(
    private readonly folder: Folder,
    public state: ShelfState,
    private readonly buckets: Bucket[],
  ) {
    this.index();
  }

  static async open(folder: Folder): Promise<Shelf> {
    const [[state], buckets] = await Promise.all([
      folder.readJson<ShelfState>([STATE_KEY]),
      folder.readJson<Bucket>(Array.from({length: BUCKETS}, (_, bucket) => bucketKey(bucket))),
    ]);
    if (state && state.format > STORE_FORMAT)
      throw new Error('The store was written by a newer release');
    const initial = {
      format: STORE_FORMAT,
      generation: 0,
      cursor: null,
      outletId: null,
      backlog: false,
      clockOffset: 0,
      skippedKinds: [],
    };
    return new Shelf(
      folder,
      state ?? initial,
      buckets.map(bucket => bucket ?? {}),
    );
  }

  liveOf(kind: Kind): Map<string, AnyRecord> {
    const records = this.live.get(kind) ?? new Map<string, AnyRecord>();
    this.live.set(kind, records);
    return records;
  }

  peek(key: RecordKey): AnyRecord | null | undefined {
    const [kind, id] = splitKey(key);
    const placement = placementOf(kind);
    const mayBeOnDisk = placement.reach === 'outlet' && 'filedOn' in placement;
    return this.liveOf(kind).get(id) ?? (mayBeOnDisk ? undefined : null);
  }

  async load(keys: RecordKey[]): Promise<Map<RecordKey, AnyRecord>> {
    const records = await this.folder.readJson<AnyRecord | null>(
      keys.map(key => filedKey(this.state.generation, key)),
    );
    const found = new Map<RecordKey, AnyRecord>();
    keys.forEach((key, index) => {
      const record = records[index];
      if (record) found.set(key, record);
    });
    return found;
  }

  async loadChildren({kind, parent}: ChildQuery): Promise<AnyRecord[]> {
    return [...this.liveOf(kind).values()].filter(record => parentOf(kind, record) === parent);
  }

  async filedOn(kind: Kind, day: string): Promise<AnyRecord[]> {
    const [ids = []] = await this.folder.readJson<string[]>([
      dayKey(this.state.generation, kind, day),
    ]);
    const records = await this.load(
      ids.filter(id => !this.liveOf(kind).has(id)).map(id => keyOf(kind, id)),
    );
    return [...records.values()];
  }

  /** The records and their cursor go in one write. */
  async planPull({changes, fresh, ...position}: Pull): Promise<PlannedWrite> {
    const generation = this.state.generation + (fresh ? 1 : 0);
    const skipped = new Set(fresh ? [] : this.state.skippedKinds);
    for (const {kind} of changes) if (!isKind(kind)) skipped.add(kind);
    const state = {...this.state, ...position, generation, skippedKinds: [...skipped]};
    const entries: Entries = {[STATE_KEY]: JSON.stringify(state)};
    const buckets = new Map<number, Bucket>();
    for (const [number, bucket] of fresh ? this.buckets.entries() : [])
      if (Object.keys(bucket).length > 0) buckets.set(number, {});
    const liveChanges: [Kind, string, AnyRecord | null][] = [];
    const filedIds = new Map<string, string[]>();

    for (const {kind, id, record} of changes) {
      if (!isKind(kind)) continue;
      const key = keyOf(kind, id);
      const day = record && filedOn(kind, record);
      const live = day ? null : record;
      const number = bucketOf(key);
      if (live || (buckets.get(number) ?? this.buckets[number])?.[key]) {
        const bucket = buckets.get(number) ?? {...this.buckets[number]};
        buckets.set(number, bucket);
        if (live) bucket[key] = live;
        else delete bucket[key];
        liveChanges.push([kind, id, live]);
      }
      if (!live && placementOf(kind).filedOn)
        entries[filedKey(generation, key)] = JSON.stringify(record);
      if (day) {
        const list = dayKey(generation, kind, day);
        filedIds
          .set(list, filedIds.get(list) ?? [])
          .get(list)
          ?.push(id);
      }
    }

    const listed = await this.folder.readJson<string[]>([...filedIds.keys()]);
    [...filedIds].forEach(([list, ids], index) => {
      entries[list] = JSON.stringify([...new Set([...(listed[index] ?? []), ...ids])]);
    });
    for (const [number, bucket] of buckets) entries[bucketKey(number)] = JSON.stringify(bucket);

    const stored = () => {
      this.state = state;
      for (const [number, bucket] of buckets) this.buckets[number] = bucket;
      if (fresh) this.live.clear();
      for (const [kind, id, record] of liveChanges) {
        if (record) this.liveOf(kind).set(id, record);
        else this.liveOf(kind).delete(id);
      }
    };
    return {entries, stored};
  }

  /** Which of `keys` hold records filed before `firstDay` or in an earlier generation. */
  async staleKeys(keys: string[], firstDay: string): Promise<string[]> {
    const {generation} = this.state;
    const orphans: string[] = [];
    const expired: string[] = [];
    for (const key of keys) {
      const [section, keyGeneration, kind = '', day = ''] = key.split('/');
      if (section !== 'filed' && section !== 'day') continue;
      if (Number(keyGeneration) !== generation) orphans.push(key);
      else if (section === 'day' && day < firstDay && isKind(kind)) {
        const [ids = []] = await this.folder.readJson<string[]>([key]);
        const listed = ids.map(id => keyOf(kind, id));
        const records = await this.load(listed);
        for (const recordKey of listed) {
          // It may have been filed again since, under a later day.
          const record = records.get(recordKey);
          if (((record && filedOn(kind, record)) ?? day) < firstDay)
            expired.push(filedKey(generation, recordKey));
        }
        expired.push(key);
      }
    }
    return orphans.concat(expired);
  }

  private index(): void {
    for (const bucket of this.buckets) {
      for (const [key, record] of Object.entries(bucket)) {
        if (record) this.liveOf(splitKey(key as RecordKey)[0]).set(record.id, record);
      }
    }
  }
}

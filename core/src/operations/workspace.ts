import {
  keyOf,
  parentOf,
  splitKey,
  type AnyRecord,
  type Kind,
  type RecordKey,
  type Records,
} from '../records';
import type {Announcement, Books} from './books';

export interface ChildQuery {
  kind: Kind;
  parent: string;
  after: number;
}

/** Where settled records come from: the database on the server, the store on a device. */
export interface RecordSource {
  /** A record already in memory; null if it surely does not exist; undefined to load it. */
  peek?(key: RecordKey): AnyRecord | null | undefined;
  load(keys: RecordKey[]): Promise<Map<RecordKey, AnyRecord>>;
  loadChildren(query: ChildQuery): Promise<AnyRecord[]>;
}

/** What one run of an effect would do. Nothing of it shows until it is kept. */
export interface Draft<T = void> {
  result: T;
  writes: Map<RecordKey, AnyRecord | null>;
  announcements: Announcement[];
}

/**
 * Runs pure effects over records that load asynchronously. An effect that reads something not yet
 * loaded is thrown away and run again once it is, so effects stay synchronous and the device and
 * the server run the very same code.
 */
export class Workspace {
  /** Everything kept so far. Null is a removal. */
  readonly changes = new Map<RecordKey, AnyRecord | null>();
  readonly announcements: Announcement[] = [];
  private readonly loaded = new Map<RecordKey, AnyRecord | null>();
  private readonly loadedChildren = new Map<string, AnyRecord[]>();
  private readonly changedChildren = new Map<string, Set<RecordKey>>();

  constructor(private readonly source: RecordSource) {}

  /** The record as the source has it, provided that it was read or prefetched. */
  original(key: RecordKey): AnyRecord | null | undefined {
    const peeked = this.source.peek?.(key);
    return peeked === undefined ? this.loaded.get(key) : peeked;
  }

  async prefetch(keys: Iterable<RecordKey>): Promise<void> {
    const wanted = [...new Set(keys)].filter(key => this.current(key) === undefined);
    if (wanted.length === 0) return;
    const found = await this.source.load(wanted);
    for (const key of wanted) this.loaded.set(key, found.get(key) ?? null);
  }

  async draft<T>(effect: (books: Books) => T): Promise<Draft<T>> {
    for (;;) {
      const writes: Draft['writes'] = new Map();
      const announcements: Announcement[] = [];
      const missing: Missing = {keys: [], queries: []};
      const complete = () => missing.keys.length + missing.queries.length === 0;
      try {
        const result = effect(this.books(writes, announcements, missing));
        if (complete()) return {result, writes, announcements};
      } catch (error) {
        if (complete()) throw error;
      }
      await this.prefetch(missing.keys);
      for (const query of missing.queries) {
        this.loadedChildren.set(queryName(query), await this.source.loadChildren(query));
      }
    }
  }

  keep(draft: Draft<unknown>): void {
    for (const [key, record] of draft.writes) {
      this.changes.set(key, record);
      const [kind] = splitKey(key);
      const parent = record && parentOf(kind, record);
      if (!parent) continue;
      const family = keyOf(kind, parent);
      this.changedChildren.set(family, (this.changedChildren.get(family) ?? new Set()).add(key));
    }
    this.announcements.push(...draft.announcements);
  }

  async run<T>(effect: (books: Books) => T): Promise<T> {
    const draft = await this.draft(effect);
    this.keep(draft);
    return draft.result;
  }

  private current(key: RecordKey): AnyRecord | null | undefined {
    const changed = this.changes.get(key);
    return changed === undefined ? this.original(key) : changed;
  }

  private books(writes: Draft['writes'], announcements: Announcement[], missing: Missing): Books {
    const latest = (key: RecordKey) => (writes.has(key) ? writes.get(key) : this.current(key));
    return {
      get: <K extends Kind>(kind: K, id: string) => {
        const key = keyOf(kind, id);
        const record = latest(key);
        if (record === undefined) missing.keys.push(key);
        return (record ?? undefined) as Records[K] | undefined;
      },
      children: <K extends Kind>(kind: K, parent: string, after = -1) => {
        const query = {kind, parent, after};
        const stored = this.loadedChildren.get(queryName(query));
        if (!stored) missing.queries.push(query);
        const family = new Map(stored?.map(record => [keyOf(kind, record.id), record]));
        const touched = [
          ...(this.changedChildren.get(keyOf(kind, parent)) ?? []),
          ...writes.keys(),
        ];
        for (const key of [...family.keys(), ...touched]) {
          const record = key.startsWith(`${kind}/`) ? latest(key) : undefined;
          if (record === null) family.delete(key);
          else if (record) family.set(key, record);
        }
        return [...family.values()]
          .filter(record => parentOf(kind, record) === parent && (record.at ?? 0) > after)
          .sort((a, b) => (a.at ?? 0) - (b.at ?? 0) || (a.id < b.id ? -1 : 1)) as Records[K][];
      },
      put: (kind: Kind, record: AnyRecord) => void writes.set(keyOf(kind, record.id), record),
      remove: (kind, id) => {
        const key = keyOf(kind, id);
        // Only the record itself says which devices must hear of its removal.
        if (latest(key) === undefined) missing.keys.push(key);
        writes.set(key, null);
      },
      announce: announcement => void announcements.push(announcement),
    };
  }
}

interface Missing {
  keys: RecordKey[];
  queries: ChildQuery[];
}

const queryName = ({kind, parent, after}: ChildQuery) => `${kind}/${parent}/${after}`;

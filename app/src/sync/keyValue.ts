/** The part of AsyncStorage that the store needs. Each `setMany` is one transaction. */
export interface KeyValue {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type Entries = Record<string, string>;

/** A write, and what to do in memory once it is stored. */
export interface PlannedWrite {
  entries: Entries;
  stored(): void;
}

// SQLite on phones takes at most 999 parameters.
const MOST_KEYS = 900;

/** One business's keys. It lives in the keys because Windows has only one store. */
export class Folder {
  private readonly prefix: string;
  private closed = false;

  constructor(
    private readonly storage: KeyValue,
    businessId: string,
  ) {
    this.prefix = `${businessId}/`;
  }

  /** The values in the keys' order. A failed read rejects; it never reads as empty. */
  async read(keys: string[]): Promise<(string | null)[]> {
    const values: (string | null)[] = [];
    for (const some of this.inBatches(keys)) {
      const found = await this.storage.getMany(some);
      for (const key of some) values.push(found[key] ?? null);
    }
    return values;
  }

  async readJson<T>(keys: string[]): Promise<(T | undefined)[]> {
    return (await this.read(keys)).map(text =>
      text === null ? undefined : (JSON.parse(text) as T),
    );
  }

  /** Stores all of the writes or none. */
  async commit(...writes: PlannedWrite[]): Promise<void> {
    if (this.closed) throw new Error('The store is closed');
    const entries = writes.flatMap(write => Object.entries(write.entries));
    if (entries.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(entries.map(([key, value]) => [this.prefix + key, value])),
      );
    }
    for (const write of writes) write.stored();
  }

  close(): void {
    this.closed = true;
  }

  async remove(keys: string[]): Promise<void> {
    for (const some of this.inBatches(keys)) await this.storage.removeMany(some);
  }

  async keys(): Promise<string[]> {
    const all = await this.storage.getAllKeys();
    return all.filter(key => key.startsWith(this.prefix)).map(key => key.slice(this.prefix.length));
  }

  private *inBatches(keys: string[]) {
    for (let start = 0; start < keys.length; start += MOST_KEYS) {
      yield keys.slice(start, start + MOST_KEYS).map(key => this.prefix + key);
    }
  }
}

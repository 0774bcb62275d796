import type {KeyValue} from '../../app/src/sync/keyValue';

/** AsyncStorage in memory. The hooks run before each read or write, and can throw or wait. */
export class MemoryStorage implements KeyValue {
  readonly values = new Map<string, string>();
  beforeRead?: () => unknown;
  beforeWrite?: (entries: Record<string, string>) => unknown;

  async getMany(keys: string[]) {
    await this.beforeRead?.();
    const found = Object.create(null) as Record<string, string | null>;
    for (const key of keys) found[key] = this.values.get(key) ?? null;
    return found;
  }

  async setMany(entries: Record<string, string>) {
    await this.beforeWrite?.(entries);
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    await this.beforeWrite?.({});
    for (const key of keys) this.values.delete(key);
  }

  async getAllKeys() {
    await this.beforeRead?.();
    return [...this.values.keys()];
  }
}

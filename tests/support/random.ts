import {createCipheriv, createHash} from 'node:crypto';

/** Choices that follow from a seed alone. */
export class Random {
  private readonly stream;
  private bytes = Buffer.alloc(0);
  private used = 0;

  constructor(seed: number | string) {
    const key = createHash('sha256').update(String(seed)).digest();
    this.stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  /** From `least` to `most`, both included. */
  int(least: number, most: number): number {
    return least + (this.take(6).readUIntBE(0, 6) % (most - least + 1));
  }

  chance(probability: number): boolean {
    return this.int(0, 9999) < probability * 10_000;
  }

  /** Undefined when there is nothing to pick from. */
  pick<T>(items: readonly [T, ...T[]]): T;
  pick<T>(items: readonly T[]): T | undefined;
  pick<T>(items: readonly T[]): T | undefined {
    return items[this.int(0, Math.max(0, items.length - 1))];
  }

  id(): string {
    return this.take(16)
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private take(count: number): Buffer {
    if (this.used + count > this.bytes.length) {
      this.bytes = this.stream.update(Buffer.alloc(4096));
      this.used = 0;
    }
    return this.bytes.subarray(this.used, (this.used += count));
  }
}

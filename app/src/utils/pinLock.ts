import {newSecret} from './newId';

export const PIN_LENGTH = 6;
const FREE_MISSES = 5;
const FIRST_DELAY_MS = 30_000;
// The delay trusts the device's clock, which anyone can move forward. This limit does not.
const MOST_MISSES = 12;

interface Vault {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

interface StoredPin {
  salt: string;
  hash: string;
  misses: number;
  blockedUntil: number;
}

/** `none` means that there is no PIN, or no longer one, and the password is needed. */
export type PinVerdict =
  {outcome: 'right' | 'none'} | {outcome: 'wrong' | 'blocked'; blockedUntil: number};

const hashOf = async (pin: string, salt: string) => (await import('./pinHash')).pinHash(pin, salt);

const nameOf = (sessionId: string) => `pin.${sessionId}`;

/** A PIN belongs to one sign-in on one device, and never leaves that device. */
export class PinLock {
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly vault: Vault,
    private readonly now: () => number = Date.now,
  ) {}

  async has(sessionId: string): Promise<boolean> {
    return (await this.vault.read(nameOf(sessionId))) !== null;
  }

  async set(sessionId: string, pin: string): Promise<void> {
    const salt = newSecret();
    await this.store(sessionId, {salt, hash: await hashOf(pin, salt), misses: 0, blockedUntil: 0});
  }

  remove(sessionId: string): Promise<void> {
    return this.vault.remove(nameOf(sessionId));
  }

  /** Guesses are taken one at a time, so that each is counted. */
  check(sessionId: string, pin: string): Promise<PinVerdict> {
    const verdict = this.turn.then(() => this.judge(sessionId, pin));
    this.turn = verdict.catch(() => undefined);
    return verdict;
  }

  private async judge(sessionId: string, pin: string): Promise<PinVerdict> {
    const text = await this.vault.read(nameOf(sessionId));
    if (text === null) return {outcome: 'none'};
    const stored = JSON.parse(text) as StoredPin;
    if (this.now() < stored.blockedUntil)
      return {outcome: 'blocked', blockedUntil: stored.blockedUntil};

    // Counted before it is judged, so that closing the app in between takes back no miss.
    const misses = stored.misses + 1;
    const blockedUntil =
      misses < FREE_MISSES ? 0 : this.now() + FIRST_DELAY_MS * 2 ** (misses - FREE_MISSES);
    await this.store(sessionId, {...stored, misses, blockedUntil});

    if ((await hashOf(pin, stored.salt)) === stored.hash) {
      await this.store(sessionId, {...stored, misses: 0, blockedUntil: 0});
      return {outcome: 'right'};
    }
    if (misses < MOST_MISSES) return {outcome: 'wrong', blockedUntil};
    await this.remove(sessionId);
    return {outcome: 'none'};
  }

  private store(sessionId: string, pin: StoredPin): Promise<void> {
    return this.vault.write(nameOf(sessionId), JSON.stringify(pin));
  }
}

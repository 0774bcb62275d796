import {setTimeout as sleep} from 'node:timers/promises';

export type Fault =
  | 'offline'
  | 'hang'
  | 'drop-reply'
  | 'fail'
  | 'refuse'
  | {delayMs?: number; beforeReply?: () => Promise<unknown>};

const errorReply = (status: number, code: string) =>
  Response.json({error: {code, message: code}}, {status});

/** Stands between one device and the server, and delays, fails, refuses or drops on command. */
export class FaultSwitch {
  /** Applies to every request until it is cleared. */
  always: Fault | null = null;
  private readonly planned: {path: string; fault: Fault}[] = [];

  constructor(private readonly upstream: typeof fetch = fetch) {}

  /** Each fault meets one of the next requests to `path`. */
  next(path: string, ...faults: Fault[]): void {
    this.planned.push(...faults.map(fault => ({path, fault})));
  }

  /** Runs `work` after the server answered the next request to `path`, before the device hears. */
  meanwhile(path: string, work: () => Promise<unknown>): void {
    this.next(path, {beforeReply: work});
  }

  readonly fetch: typeof fetch = async (url, init) => {
    const index = this.planned.findIndex(({path}) => new URL(String(url)).pathname === path);
    const fault = this.always ?? (index < 0 ? null : this.planned.splice(index, 1)[0]?.fault);
    if (fault === 'offline') throw new TypeError('Network request failed');
    if (fault === 'fail') return errorReply(500, 'server_fault');
    if (fault === 'refuse') return errorReply(403, 'not_allowed');
    if (fault === 'hang') await sleep(600_000, null, {signal: init?.signal ?? undefined});
    const {delayMs, beforeReply} = typeof fault === 'object' ? (fault ?? {}) : {};
    if (delayMs) await sleep(delayMs);
    const response = await this.upstream(url, init);
    await beforeReply?.();
    if (fault !== 'drop-reply') return response;
    await response.arrayBuffer();
    throw new TypeError('Network request failed');
  };
}

import {setTimeout as sleep} from 'node:timers/promises';

export type Fault = 'offline' | 'hang' | 'drop-reply' | 'fail' | 'refuse' | {delayMs: number};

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

  readonly fetch: typeof fetch = async (url, init) => {
    const index = this.planned.findIndex(({path}) => new URL(String(url)).pathname === path);
    const fault = this.always ?? (index < 0 ? null : this.planned.splice(index, 1)[0]?.fault);
    if (fault === 'offline') throw new TypeError('Network request failed');
    if (fault === 'fail') return errorReply(500, 'server_fault');
    if (fault === 'refuse') return errorReply(403, 'not_allowed');
    if (fault === 'hang') await sleep(600_000, null, {signal: init?.signal ?? undefined});
    if (fault && typeof fault === 'object') await sleep(fault.delayMs);
    const response = await this.upstream(url, init);
    if (fault !== 'drop-reply') return response;
    await response.arrayBuffer();
    throw new TypeError('Network request failed');
  };
}

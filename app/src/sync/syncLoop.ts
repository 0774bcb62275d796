import type {DeviceStore} from './deviceStore';
import {exchangeOnce, type Progress} from './exchange';
import {OFFLINE, RequestFailure, TIMEOUT_MS, type ServerClient} from './serverClient';

const EVERY_MS = 30_000;
const FIRST_RETRY_MS = 1000;

export interface SyncStatus {
  /** What the last requests really did. `connecting` until the first has ended. */
  state: 'connecting' | 'online' | 'offline' | 'error';
  /** What a person would count: an order, a shift opening, a stock form. */
  pending: number;
  parked: number;
  /** The code of the last failure. */
  failure: string | null;
  lastContactAt: number | null;
  /** Set during an exchange that takes several requests. */
  progress: Progress | null;
}

export interface LoopOptions {
  store: DeviceStore;
  client(): ServerClient;
  outletId(): string | null;
  timeoutMs?: number;
}

/** Runs one exchange at a time: when prompted, every 30 seconds, and sooner after a failure. */
export class SyncLoop {
  status: SyncStatus = {
    state: 'connecting',
    pending: 0,
    parked: 0,
    failure: null,
    lastContactAt: null,
    progress: null,
  };
  private readonly listeners = new Set<() => void>();
  private running: Promise<void> | null = null;
  private again = false;
  private failures = 0;
  private prunedOn = '';
  private scheduled = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LoopOptions) {
    options.store.subscribe(() => this.report({}));
    this.report({});
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  start(): void {
    this.scheduled = true;
    void this.sync();
  }

  /** Resolves once the exchange in hand has ended. */
  async stop(): Promise<void> {
    this.scheduled = false;
    this.again = false;
    clearTimeout(this.timer);
    await this.running;
  }

  /** Resolves after an exchange that began after this call. The outcome is in `status`. */
  readonly sync = (): Promise<void> => {
    this.again = true;
    this.running ??= this.run();
    return this.running;
  };

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    while (this.again) {
      this.again = false;
      await this.exchange();
    }
    this.running = null;
    const backoff =
      Math.min(EVERY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)) * (0.5 + Math.random() / 2);
    if (this.scheduled)
      this.timer = setTimeout(() => void this.sync(), this.failures > 0 ? backoff : EVERY_MS);
  }

  private async exchange(): Promise<void> {
    const {store, timeoutMs = TIMEOUT_MS} = this.options;
    const outletId = this.options.outletId();
    if (!outletId) return;
    try {
      const {backlog} = await exchangeOnce({
        store,
        outletId,
        client: this.options.client(),
        // A slow line gets more time with each try, so that a large page gets through in the end.
        timeoutMs: timeoutMs * Math.min(1 + this.failures, 6),
        onProgress: progress => this.report({progress, failure: null, lastContactAt: store.now()}),
      });
      this.failures = 0;
      this.again ||= backlog;
      this.report({failure: null, lastContactAt: store.now(), progress: null});
      if (!backlog && this.prunedOn !== store.today()) {
        await store.prune();
        this.prunedOn = store.today();
      }
    } catch (error) {
      this.failures += 1;
      this.report({
        failure: error instanceof RequestFailure ? error.code : 'storage_failed',
        progress: null,
      });
    }
  }

  private report(changes: Partial<SyncStatus>): void {
    const {pending, parked, faulted} = this.options.store.tally;
    const next = {...this.status, ...changes, pending: pending.size, parked: parked.size};
    if (next.failure === OFFLINE) next.state = 'offline';
    else if (next.failure !== null || faulted || parked.size > 0) next.state = 'error';
    else next.state = next.lastContactAt === null ? 'connecting' : 'online';
    if (JSON.stringify(next) === JSON.stringify(this.status)) return;
    this.status = next;
    for (const listener of this.listeners) listener();
  }
}

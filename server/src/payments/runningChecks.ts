/** An acquirer with this many unanswered checks is asked nothing more until some end. */
const BUSY_AT = 100;

/** The checks of codes that one server process has under way, by acquirer. */
export class RunningChecks {
  closed = false;
  private readonly byAcquirer = new Map<string, Set<Promise<void>>>();

  /** `check` must not reject. */
  add(acquirerId: string, check: Promise<void>): void {
    const running = this.byAcquirer.get(acquirerId) ?? new Set();
    this.byAcquirer.set(acquirerId, running.add(check));
    void check.then(() => running.delete(check));
  }

  busyAcquirers(): string[] {
    return [...this.byAcquirer].flatMap(([id, running]) => (running.size < BUSY_AT ? [] : id));
  }

  /** Waits for those under way, so that the database outlasts them. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.byAcquirer.values()].flatMap(running => [...running]));
  }
}

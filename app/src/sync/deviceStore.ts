import {
  addDays,
  businessDay,
  checkOperation,
  filedOn,
  isKind,
  keyOf,
  LIMITS,
  makeOperation,
  mustGet,
  readsOf,
  receiptNumber,
  RECORD_KINDS,
  Refusal,
  seal,
  type Acknowledgement,
  type AnyRecord,
  type Envelope,
  type Intent,
  type Kind,
  type Reader,
  type Records,
} from '@pos/core';
import {Folder, type KeyValue, type PlannedWrite} from './keyValue';
import {Outbox, type Queued, type Tally} from './outbox';
import {Overlay} from './overlay';
import {Shelf, type Pull} from './shelf';

export interface DeviceOptions {
  storage: KeyValue;
  businessId: string;
  deviceId: string;
  clock?: () => number;
}

/** Operations that are stored together or not at all. The function form can number receipts. */
export type Submission = Intent[] | ((nextReceiptNo: () => string) => Intent[]);

export class StorageFailure extends Error {
  readonly code = 'storage_failed';
}

// Leaves room in a push for the cursor and the brackets.
const MOST_OPERATION_BYTES = LIMITS.pushBytes - 1000;

const utcDay = (at: number) => new Date(at).toISOString().slice(0, 10);

/** The server's records with this device's unconfirmed operations on top, each exactly once. */
export class DeviceStore implements Reader {
  private readonly listeners = new Set<() => void>();
  private readonly versions = new Map<Kind, number>();
  private readonly lists = new Map<Kind, AnyRecord[]>();
  private readonly submitted: Set<string>;
  private overlayIsStale = false;
  private turn: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly options: DeviceOptions,
    private readonly folder: Folder,
    private readonly shelf: Shelf,
    private readonly outbox: Outbox,
    private overlay: Overlay,
  ) {
    this.submitted = new Set(outbox.queue.map(queued => queued.envelope.id));
  }

  /** Rejects, having written nothing, when storage cannot be read. */
  static async open(options: DeviceOptions): Promise<DeviceStore> {
    const folder = new Folder(options.storage, options.businessId);
    const [shelf, outbox] = await Promise.all([Shelf.open(folder), Outbox.open(folder)]);
    return new DeviceStore(
      options,
      folder,
      shelf,
      outbox,
      await Overlay.replay(shelf, outbox.queue, options.deviceId),
    );
  }

  get position() {
    return this.shelf.state;
  }

  get queue(): readonly Queued[] {
    return this.outbox.queue;
  }

  get tally(): Readonly<Tally> {
    return this.outbox.tally;
  }

  get keptCount(): number {
    return this.outbox.keptCount;
  }

  /** An earlier release passed over records that this one can read. */
  get mustStartOver(): boolean {
    return this.position.skippedKinds.some(isKind);
  }

  deviceTime(): number {
    return (this.options.clock ?? Date.now)();
  }

  /** The device's clock, corrected by its last known offset from the server's. */
  now(): number {
    return this.deviceTime() + this.position.clockOffset;
  }

  today(): string {
    return businessDay(this.now(), mustGet(this, 'outlet', this.position.outletId ?? ''));
  }

  /** A live or unconfirmed record. Use `fetch` for one that may be filed. */
  get<K extends Kind>(kind: K, id: string): Records[K] | undefined {
    const changed = this.overlay.byKind.get(kind)?.get(id);
    return (changed === undefined ? this.shelf.liveOf(kind).get(id) : (changed ?? undefined)) as
      Records[K] | undefined;
  }

  /** The live records of a kind. It is the same array until one of them changes. */
  list<K extends Kind>(kind: K): readonly Records[K][] {
    const list =
      this.lists.get(kind) ?? this.overlaid(kind, this.shelf.liveOf(kind).values(), null);
    this.lists.set(kind, list);
    return list as Records[K][];
  }

  fetch<K extends Kind>(kind: K, id: string): Promise<Records[K] | undefined> {
    return this.inTurn(async () => {
      const key = keyOf(kind, id);
      if (this.overlay.workspace.changes.has(key) || this.shelf.peek(key) !== undefined)
        return this.get(kind, id);
      return (await this.shelf.load([key])).get(key) as Records[K] | undefined;
    });
  }

  /** The records filed under a business day, unconfirmed ones included. */
  filed<K extends Kind>(kind: K, day: string): Promise<Records[K][]> {
    return this.inTurn(
      async () => this.overlaid(kind, await this.shelf.filedOn(kind, day), day) as Records[K][],
    );
  }

  /** Goes up whenever a record of the kind changes. */
  version(kind: Kind): number {
    return this.versions.get(kind) ?? 0;
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /**
   * Resolves once the operations are in storage, and only then shows their effect. Rejects with a
   * `Refusal` or a `StorageFailure`. An id that was already submitted is passed over.
   */
  submit(authorId: string, submission: Submission): Promise<void> {
    return this.inTurn(async () => {
      if (this.overlayIsStale) await this.rebuildOverlay([]);
      const {deviceId} = this.options;
      const stamp = {
        authorId,
        outletId: this.position.outletId ?? '',
        at: this.now(),
        day: this.today(),
      };
      let receipts = this.outbox.receiptsIssuedOn(stamp.day);
      const nextReceiptNo = () => receiptNumber(stamp.outletId, deviceId, stamp.day, ++receipts);

      const ids = new Set<string>();
      const operations = (Array.isArray(submission) ? submission : submission(nextReceiptNo))
        .filter(({id}) => !this.submitted.has(id) && !ids.has(id) && ids.add(id))
        .map(intent => {
          const json = JSON.stringify(seal(intent, stamp));
          if (
            json.length * 3 > MOST_OPERATION_BYTES &&
            new TextEncoder().encode(json).length > MOST_OPERATION_BYTES
          ) {
            throw new Refusal('too_large');
          }
          // Checked as it will be read back, so that the device and the server see the same thing.
          const checked = checkOperation(JSON.parse(json));
          return {json, checked, envelope: checked.envelope};
        });
      if (operations.length === 0) return;

      const {workspace} = this.overlay;
      await workspace.prefetch(operations.flatMap(({checked}) => readsOf(checked)));
      const draft = await workspace.draft(books => {
        for (const {checked} of operations) makeOperation(checked, deviceId, books);
      });
      await this.commit(this.outbox.planAdd(operations, {[stamp.day]: receipts}));
      for (const id of ids) this.submitted.add(id);
      this.announce(this.overlay.keep(draft));
    });
  }

  recordAnswers(results: Acknowledgement[]): Promise<void> {
    return this.inTurn(async () => {
      await this.commit(this.outbox.planAnswers(results));
      if (results.some(result => result.status === 'refused')) await this.rebuildOverlay([]);
      else this.announce([]);
    });
  }

  /** Shows a whole pull, and in the same write drops the acknowledged operations that it covers. */
  applyPull(pull: Pull, reopened: Queued[] = []): Promise<void> {
    return this.inTurn(async () => {
      const quiet =
        pull.changes.length === 0 &&
        !pull.fresh &&
        !this.overlayIsStale &&
        !this.queue.some(queued => queued.status === 'acknowledged');
      if (
        quiet &&
        pull.cursor === this.position.cursor &&
        pull.clockOffset === this.position.clockOffset
      )
        return;
      const serverDay = utcDay(this.deviceTime() + pull.clockOffset);
      await this.commit(
        await this.shelf.planPull(pull),
        await this.outbox.planConfirm(serverDay, reopened),
      );
      if (quiet) this.announce([]);
      else
        await this.rebuildOverlay(
          pull.fresh ? RECORD_KINDS : pull.changes.map(({kind}) => kind).filter(isKind),
        );
    });
  }

  /** Changes stored records without a pull, and so confirms no operation. */
  amend(changes: Pull['changes']): Promise<void> {
    return this.inTurn(async () => {
      const {cursor, outletId, clockOffset} = this.position;
      const pull = {changes, fresh: false, cursor, outletId, clockOffset};
      await this.commit(await this.shelf.planPull(pull));
      await this.rebuildOverlay(changes.map(({kind}) => kind).filter(isKind));
    });
  }

  /** Puts a parked operation back in the queue. */
  retry(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.commit(this.outbox.planRetry(id));
      await this.rebuildOverlay([]);
    });
  }

  /** Drops a parked operation for good. */
  discard(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.commit(this.outbox.planDiscard(id));
      this.announce([]);
    });
  }

  /** Goes over every stored operation, for erasure. Null drops one; the same object leaves it. */
  rewriteOperations(rewrite: (envelope: Envelope) => Envelope | null): Promise<void> {
    return this.inTurn(async () => {
      await this.commit(await this.outbox.planRewrite(rewrite));
      await this.rebuildOverlay([]);
    });
  }

  /** Resolves once the work in hand is done. From then on nothing is written. */
  close(): Promise<void> {
    return this.inTurn(async () => this.folder.close());
  }

  everyKeptOperation() {
    return this.outbox.everyKept();
  }

  /** Frees what is both confirmed and older than a device keeps. */
  async prune(): Promise<void> {
    const keys = await this.folder.keys();
    await this.inTurn(async () => {
      const firstDay = addDays(this.today(), -LIMITS.historyDays);
      await this.folder.remove(await this.shelf.staleKeys(keys, firstDay));
      await this.outbox.prune(keys, firstDay);
    });
  }

  private overlaid(kind: Kind, stored: Iterable<AnyRecord>, day: string | null): AnyRecord[] {
    const changes = this.overlay.byKind.get(kind);
    const records = [...stored].filter(record => !changes?.has(record.id));
    for (const record of changes?.values() ?? []) if (record) records.push(record);
    return records.filter(record => filedOn(kind, record) === day);
  }

  private async commit(...writes: PlannedWrite[]): Promise<void> {
    try {
      await this.folder.commit(...writes);
    } catch (cause) {
      throw new StorageFailure('Could not write to storage', {cause});
    }
  }

  private async rebuildOverlay(changed: Kind[]): Promise<void> {
    // The old overlay holds whole records, so until it is replaced nothing shows twice.
    this.overlayIsStale = true;
    const kinds = new Set([...changed, ...this.overlay.byKind.keys()]);
    try {
      this.overlay = await Overlay.replay(this.shelf, this.queue, this.options.deviceId);
      this.overlayIsStale = false;
    } finally {
      this.announce([...kinds, ...this.overlay.byKind.keys()]);
    }
  }

  private announce(changed: Iterable<Kind>): void {
    for (const kind of changed) {
      this.versions.set(kind, this.version(kind) + 1);
      this.lists.delete(kind);
    }
    for (const listener of this.listeners) listener();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }
}

import {
  placementOf,
  readsOf,
  replayOperation,
  splitKey,
  Workspace,
  type AnyRecord,
  type Draft,
  type Kind,
} from '@pos/core';
import type {Queued} from './outbox';
import type {Shelf} from './shelf';

/** What the device's unconfirmed operations make of the server's records. It is never stored. */
export class Overlay {
  readonly workspace: Workspace;
  readonly byKind = new Map<Kind, Map<string, AnyRecord | null>>();

  private constructor(private readonly shelf: Shelf) {
    this.workspace = new Workspace(shelf);
  }

  static async replay(shelf: Shelf, queue: readonly Queued[], deviceId: string): Promise<Overlay> {
    const overlay = new Overlay(shelf);
    const operations = queue.flatMap(({checked, status}) =>
      checked && status !== 'parked' ? [checked] : [],
    );
    await overlay.workspace.prefetch(operations.flatMap(readsOf));
    for (const operation of operations) {
      const draft = await overlay.workspace.draft(books => {
        try {
          replayOperation(operation, deviceId, books);
          return true;
        } catch {
          // It no longer fits what the server has. The server decides, and the till stays usable.
          return false;
        }
      });
      if (draft.result) overlay.keep(draft);
    }
    return overlay;
  }

  /** Returns the kinds that changed. */
  keep(draft: Draft<unknown>): Set<Kind> {
    this.workspace.keep(draft);
    const kinds = new Set<Kind>();
    for (const [key, record] of draft.writes) {
      const [kind, id] = splitKey(key);
      // Another outlet's records, such as the far end of a transfer, are only partly known here.
      if (record && placementOf(kind).reach === 'outlet') {
        if (record.outletId !== this.shelf.state.outletId) continue;
      }
      this.byKind.set(
        kind,
        (this.byKind.get(kind) ?? new Map<string, AnyRecord | null>()).set(id, record),
      );
      kinds.add(kind);
    }
    return kinds;
  }
}

import * as z from 'zod';
import {LIMITS, type AnyRecord} from '../records';
import * as field from '../records/fields';
import type {Reason} from './refusal';

export const pushRequestSchema = z.object({
  // Each is checked by itself, so that one bad operation cannot block the rest.
  operations: z.array(z.looseObject({id: field.text(64)})).max(LIMITS.pushOperations),
  /** The device's pull cursor. A server restored since then answers 409 and applies nothing. */
  cursor: field.text(500).optional(),
});

export type Acknowledgement =
  {id: string; status: 'applied'} | {id: string; status: 'refused' | 'waiting'; reason: Reason};

export interface PushReply {
  results: Acknowledgement[];
  /** Changes whenever the database is restored. */
  history: string;
}

export interface PulledChange {
  kind: string;
  id: string;
  /** Null is a removal. */
  record: AnyRecord | null;
}

export interface PullReply {
  changes: PulledChange[];
  cursor: string;
  /** This page starts over: what the device held before is void. */
  fresh: boolean;
  /** The server was restored from a backup since the cursor was issued. */
  restored: boolean;
  /** More pages belong to this pull, and none may be shown before the last. */
  more: boolean;
  /** About how many records those pages hold. */
  remaining: number;
  /** Older sales are still to come, in later pulls. */
  backlog: boolean;
  history: string;
  serverTime: number;
}

export const SERVER_RESTORED = 'server_restored';
/** The socket event that tells a device to pull. */
export const SYNC_HINT = 'sync:changed';

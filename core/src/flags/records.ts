import type {Reason} from '../operations/refusal';
import {defineKind} from '../records/defineKind';

/** Something odd that was stored all the same, for the owner to look at. */
export interface Flag extends Reason {
  id: string;
  outletId: string;
  operationId: string;
  authorId: string;
  at: number;
  day: string;
  resolvedAt: number | null;
}

export const OPEN_FLAGS = 'open';

export const flagKinds = {
  flag: defineKind<Flag>({
    reach: 'server',
    filedOn: flag => flag.day,
    parent: flag => (flag.resolvedAt === null ? OPEN_FLAGS : null),
  }),
};

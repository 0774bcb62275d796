import type {Kind, Records} from '../records';
import {Refusal, type Values} from './refusal';

export interface Reader {
  get<K extends Kind>(kind: K, id: string): Records[K] | undefined;
}

/** A live event, sent to a socket topic once the change that made it is committed. */
export interface Announcement {
  topic: string;
  event: string;
  payload: Values;
}

/** The business's records as an effect sees them. Records are never changed in place. */
export interface Books extends Reader {
  /**
   * The records under `parent` dated after `after`, oldest first. A device knows only its live
   * records and its own unconfirmed ones, so the server's answer can be longer.
   */
  children<K extends Kind>(kind: K, parent: string, after?: number): Records[K][];
  put<K extends Kind>(kind: K, record: Records[K]): void;
  remove(kind: Kind, id: string): void;
  announce(announcement: Announcement): void;
}

export function mustGet<K extends Kind>(books: Reader, kind: K, id: string): Records[K] {
  const record = books.get(kind, id);
  if (!record) throw new Refusal('not_found', {kind});
  return record;
}

/** An operation may touch only the outlet for which its author was checked. */
export function getAtOutlet<K extends Kind>(books: Reader, kind: K, id: string, outletId: string) {
  const record = books.get(kind, id);
  if (record && record.outletId !== outletId) {
    throw new Refusal('other_outlet', {kind});
  }
  return record;
}

export const outletTopic = (outletId: string) => `outlet:${outletId}`;

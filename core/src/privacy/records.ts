import {defineKind} from '../records/defineKind';

/** Tells every device whom to forget. */
export interface Erasure {
  id: string;
  subject: 'customer' | 'employee';
  at: number;
  /** The person, and their orders, sales and requests. */
  ids: string[];
  phoneMarks: string[];
}

/** `id` is an erased id or a phone mark. The server looks these up before it stores personal text. */
export interface Tombstone {
  id: string;
  erasureId: string;
  at: number;
}

/** A customer's wish to be erased, until staff confirm or dismiss it. */
export interface ErasureRequest {
  id: string;
  outletId: string;
  name: string;
  phone: string;
  source: 'till' | 'web';
  at: number;
}

export const privacyKinds = {
  erasure: defineKind<Erasure>({reach: 'business'}),
  tombstone: defineKind<Tombstone>({reach: 'server'}),
  erasureRequest: defineKind<ErasureRequest>({reach: 'server'}),
};

import {businessKinds} from '../business/records';
import {catalogueKinds} from '../catalogue/records';
import {flagKinds} from '../flags/records';
import {memberKinds} from '../members/records';
import {offerKinds} from '../offers/records';
import {orderKinds} from '../orders/records';
import {paymentKinds} from '../payments/records';
import {privacyKinds} from '../privacy/records';
import {saleKinds} from '../sales/records';
import {shiftKinds} from '../shifts/records';
import {shopKinds} from '../shop/records';
import {stockKinds} from '../stock/records';
import {tableKinds} from '../tables/records';
import type {AnyRecord, Placement} from './defineKind';

const KINDS = {
  ...businessKinds,
  ...catalogueKinds,
  ...flagKinds,
  ...memberKinds,
  ...offerKinds,
  ...orderKinds,
  ...paymentKinds,
  ...privacyKinds,
  ...saleKinds,
  ...shiftKinds,
  ...shopKinds,
  ...stockKinds,
  ...tableKinds,
};

export type Kind = keyof typeof KINDS;
type RecordPlacedBy<P> = P extends Placement<infer R> ? R : never;
export type Records = {[K in Kind]: RecordPlacedBy<(typeof KINDS)[K]> & AnyRecord};
export const RECORD_KINDS = Object.keys(KINDS) as Kind[];

export const isKind = (kind: string): kind is Kind => Object.hasOwn(KINDS, kind);
export const placementOf = (kind: Kind): Placement<AnyRecord> => KINDS[kind];
export const filedOn = (kind: Kind, record: AnyRecord) =>
  placementOf(kind).filedOn?.(record) ?? null;
export const parentOf = (kind: Kind, record: AnyRecord) =>
  placementOf(kind).parent?.(record) ?? null;

export type RecordKey = `${Kind}/${string}`;
export const keyOf = (kind: Kind, id: string): RecordKey => `${kind}/${id}`;

export function splitKey(key: RecordKey): [kind: Kind, id: string] {
  const slash = key.indexOf('/');
  return [key.slice(0, slash) as Kind, key.slice(slash + 1)];
}

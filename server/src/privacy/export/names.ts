import {wallClock, type TimeZone} from '@pos/core';
import type {Db} from '../../db/tables';
import {recordsOf} from './recordPages';

const NAMED_KINDS = [
  'outlet',
  'terminal',
  'staff',
  'category',
  'priceLevel',
  'product',
  'promotion',
  'member',
] as const;

export type Names = Awaited<ReturnType<typeof loadNames>>;

/** Records refer to each other by id, and an accountant needs names. */
export async function loadNames(db: Db, businessId: string) {
  const names = new Map<string, string>();
  const zones = new Map<string, TimeZone>();
  const aliases = new Map<string, string>();
  for (const kind of NAMED_KINDS) {
    for await (const page of recordsOf(db, businessId, kind)) {
      for (const record of page) {
        names.set(record.id, record.name);
        if ('timeZone' in record) zones.set(record.id, record.timeZone);
        if ('aliasOf' in record && record.aliasOf) aliases.set(record.id, record.aliasOf);
        if ('variants' in record) for (const {id, name} of record.variants) names.set(id, name);
      }
    }
  }
  const [firstZone = 'WIB'] = zones.values();
  const zoneOf = (outletId = '') => zones.get(outletId) ?? firstZone;
  return {
    of: (id: string | null | undefined) => (id && names.get(aliases.get(id) ?? id)) ?? '',
    zoneOf,
    moment: (at: number, outletId?: string) =>
      wallClock(at, zoneOf(outletId)).format('YYYY-MM-DD HH:mm'),
  };
}

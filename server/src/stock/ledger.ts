import {keyOf, stockId, type LedgerPage} from '@pos/core';
import * as z from 'zod';
import type {Db} from '../db/tables';
import {recordFrom, selectRecords} from '../records/read';

const PAGE_SIZE = 50;

/** The last entry shown, and the stock before it. */
export const ledgerCursor = z.string().regex(/^\d{1,15}_\d{1,15}_-?\d{1,15}$/);

export async function ledgerPage(
  db: Db,
  businessId: string,
  {outletId, variantId, before}: {outletId: string; variantId: string; before?: string},
): Promise<LedgerPage> {
  const id = stockId(outletId, variantId);
  const [at = Number.MAX_SAFE_INTEGER, seq = 0, carried] = before?.split('_').map(Number) ?? [];
  const movements = selectRecords(db, businessId)
    .select(['at', 'seq'])
    .where('parent', '=', keyOf('movement', id))
    .where('at', '<=', at)
    .where(({or, eb}) => or([eb('at', '<', at), eb('seq', '<', seq)]))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1);
  // One statement, so that a sale arriving meanwhile cannot be in the level and not in the list.
  const all = await db
    .selectFrom(movements.as('page'))
    .selectAll()
    .unionAll(
      selectRecords(db, businessId).select(['at', 'seq']).where('key', '=', keyOf('stock', id)),
    )
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const levelRow = all.find(row => row.key === keyOf('stock', id));
  const level = levelRow && recordFrom<'stock'>(levelRow);
  const rows = all.filter(row => row !== levelRow);

  let balanceMilli = carried ?? level?.qtyMilli ?? 0;
  const entries = rows.slice(0, PAGE_SIZE).map(row => {
    const entry = {...recordFrom<'movement'>(row), balanceMilli};
    balanceMilli -= entry.qtyMilli;
    return entry;
  });
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    unitCost: level?.backOffice?.unitCost ?? null,
    entries,
    older: last ? `${last.at}_${last.seq}_${balanceMilli}` : null,
  };
}

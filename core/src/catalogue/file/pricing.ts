import type {ProductEdit} from '../edits';
import {priceKey, visibleVariants} from '../prices';
import type {Product, Variant} from '../records';
import type {Layout, PriceColumn} from './layout';
import {problemAt, type VariantRow} from './listings';
import type {RowProblem} from './wire';

export interface PairedRow {
  row: VariantRow;
  /** As the catalogue has it, or blank for a new one. */
  variant: Variant;
}

type Prices = ProductEdit['prices'];

/** The product's own price in the column that the variants' differences are measured from. */
function anchorPrice(paired: PairedRow[], before: Product, column: PriceColumn): number {
  const held = before.prices[priceKey(column.levelId, column.outletId)];
  const listsAll = visibleVariants(before).every(one =>
    paired.some(({variant}) => variant === one),
  );
  // The variants that the file leaves out must keep their prices.
  if (held !== undefined && !listsAll) return held;
  const first = paired.find(({row}) => row.figures[column.index] !== undefined);
  const price = first?.row.figures[column.index] ?? 0;
  const delta = first?.variant.priceDelta ?? 0;
  return price >= delta ? price - delta : price;
}

/**
 * A file has each variant's full price. The catalogue has one price per product and one difference
 * per variant, so every column must show the same differences.
 */
export function splitPrices(
  paired: PairedRow[],
  before: Product,
  columns: PriceColumn[],
): {deltas: number[]; prices: Prices} | RowProblem {
  const filled = (column: PriceColumn) =>
    paired.filter(({row}) => row.figures[column.index] !== undefined).length;
  const used = columns.filter(column => filled(column) > 0);
  const fullest = used.find(column => filled(column) === paired.length) ?? used[0];
  const anchor = fullest ? anchorPrice(paired, before, fullest) : 0;
  const deltas = paired.map(({row, variant}) => {
    const price = fullest && row.figures[fullest.index];
    return price === undefined ? variant.priceDelta : price - anchor;
  });

  const prices: Prices = [];
  for (const {index, heading, levelId, outletId} of used) {
    let price: number | null = null;
    for (const [position, {row}] of paired.entries()) {
      const full = row.figures[index];
      if (full === undefined) continue;
      const own = full - (deltas[position] ?? 0);
      price ??= own;
      if (own !== price || own < 0)
        return problemAt(row.row, 'uneven_prices', heading, String(full));
    }
    prices.push({levelId, outletId, price});
  }
  return {deltas, prices};
}

/** Loyverse has a price for every store. Only those unlike the usual one become overrides. */
export function withoutNeedlessOverrides(prices: Prices, before: Product, layout: Layout): Prices {
  const levelId = layout.firstLevelId;
  const ofStores = prices.filter(price => price.outletId && price.levelId === levelId);
  const stated = prices.find(price => !price.outletId && price.levelId === levelId)?.price;
  // A file about some outlets must not reprice the others.
  const kept = layout.coversEveryOutlet ? undefined : before.prices[levelId];
  const usual = stated ?? kept ?? ofStores[0]?.price;
  if (usual === undefined) return prices;
  const isNeedless = (entry: Prices[number]) =>
    ofStores.includes(entry) &&
    entry.price === usual &&
    before.prices[priceKey(levelId, entry.outletId)] !== usual;
  return [
    ...(stated === undefined ? [{levelId, price: usual}] : []),
    ...prices.map(entry => (isNeedless(entry) ? {...entry, price: null} : entry)),
  ];
}

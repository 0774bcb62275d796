import {scale, sum} from '../money';
import type {Books, Reader} from '../operations/books';
import {stockId, type StockLevel, type StockMovement} from './records';

type Item = Pick<StockMovement, 'outletId' | 'productId' | 'variantId'>;

export function stockLevelOf(books: Reader, {outletId, productId, variantId}: Item): StockLevel {
  const id = stockId(outletId, variantId);
  return (
    books.get('stock', id) ?? {
      id,
      outletId,
      productId,
      variantId,
      qtyMilli: 0,
      movedAt: 0,
      countedAt: 0,
    }
  );
}

/** The outlet's moving average cost. Only the server knows it. */
export const unitCostOf = (books: Reader, item: Item) =>
  stockLevelOf(books, item).backOffice?.unitCost ?? null;

function averageCost(level: StockLevel, qtyMilli: number, unitCost: number): number {
  const held = level.backOffice?.unitCost;
  if (held === undefined || level.qtyMilli <= 0) return unitCost;
  // Measured up from the cheaper of the two, so that there is one rounding and it is half up.
  const dearerMilli = unitCost > held ? qtyMilli : level.qtyMilli;
  return (
    Math.min(held, unitCost) +
    scale(Math.abs(unitCost - held), dearerMilli, level.qtyMilli + qtyMilli)
  );
}

/**
 * Appends to the ledger. Stock is the latest count plus what moved after it, so a movement dated
 * before a count restates that count's difference and leaves the level alone.
 */
export function postMovement(books: Books, movement: StockMovement): void {
  const level = {...stockLevelOf(books, movement)};
  const bringsCost = movement.type === 'purchase' || movement.type === 'transfer_in';
  if (bringsCost && movement.unitCost !== null) {
    level.backOffice = {unitCost: averageCost(level, movement.qtyMilli, movement.unitCost)};
  }
  if (movement.at < level.countedAt) {
    const count = books
      .children('movement', level.id, movement.at)
      .find(later => later.type === 'take');
    if (count) books.put('movement', {...count, qtyMilli: count.qtyMilli - movement.qtyMilli});
  } else {
    level.qtyMilli += movement.qtyMilli;
    if (movement.type === 'take') level.countedAt = movement.at;
  }
  level.movedAt = Math.max(level.movedAt, movement.at);
  books.put('stock', level);
  books.put('movement', movement);
}

export function postCount(
  books: Books,
  count: Omit<StockMovement, 'type' | 'qtyMilli'> & {countedMilli: number},
) {
  const level = stockLevelOf(books, count);
  const later = count.at < level.movedAt ? books.children('movement', level.id, count.at) : [];
  const onBooksThen = level.qtyMilli - sum(later, movement => movement.qtyMilli);
  postMovement(books, {...count, type: 'take', qtyMilli: count.countedMilli - onBooksThen});
}

/** Sets a cost that no purchase gave, such as an imported one. */
export function setUnitCost(books: Books, item: Item, unitCost: number): void {
  books.put('stock', {...stockLevelOf(books, item), backOffice: {unitCost}});
}

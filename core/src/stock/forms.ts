import * as z from 'zod';
import {mustGet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {Refusal} from '../operations/refusal';
import {keyOf} from '../records';
import * as field from '../records/fields';
import {stockId, type StockItem} from './records';

/** The most lines on one stock form. */
export const STOCK_FORM_LINES = 1000;

export const countedQuantity = z.int().min(0).max(field.LIMITS.qtyMilli);
export const adjustedQuantity = z
  .int()
  .min(-field.LIMITS.qtyMilli)
  .max(field.LIMITS.qtyMilli)
  .refine(qtyMilli => qtyMilli !== 0, 'must not be 0');

export const formLines = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .array(z.object({productId: field.id, variantId: field.id}).extend(shape))
    .min(1)
    .max(STOCK_FORM_LINES);

export const levelKeys = (outletId: string, lines: StockItem[]) =>
  lines.map(line => keyOf('stock', stockId(outletId, line.variantId)));

export function requireKnownItems({data}: Operation<{lines: StockItem[]}>, books: Books): void {
  for (const {productId, variantId} of data.lines) {
    const {variants} = mustGet(books, 'product', productId);
    if (!variants.some(({id}) => id === variantId))
      throw new Refusal('not_found', {kind: 'variant'});
  }
}

/** What every movement of a form has in common. */
export const entryFor = (op: Operation, {productId, variantId}: StockItem, index: number) => ({
  id: `${op.id}:${index}`,
  outletId: op.outletId,
  productId,
  variantId,
  refId: op.id,
  at: op.at,
  day: op.day,
  by: op.authorId,
});

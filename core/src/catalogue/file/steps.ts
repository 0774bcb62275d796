import type {Occasion} from '../../flags/raiseFlag';
import {mustGet, type Books} from '../../operations/books';
import {keyOf, type RecordKey} from '../../records';
import {postCount, setUnitCost, stockLevelOf, unitCostOf} from '../../stock/ledger';
import {stockId, type StockLevel} from '../../stock/records';
import {businessDay} from '../../time';
import {applyProductEdit, type ProductEdit} from '../edits';
import type {Category, PriceLevel} from '../records';

/** A file's stock figure, in thousandths, or cost for one variant at one outlet. */
export interface StockFigure {
  field: 'stock' | 'cost';
  outletId: string;
  variantId: string;
  value: number;
}

export type ImportStep =
  | {category: Category}
  | {level: PriceLevel}
  | {productId: string; edit: ProductEdit | null; figures: StockFigure[]};

/**
 * A file is a picture of the past, so unless told otherwise it never overrules the ledger: stock is
 * taken only where nothing has moved yet, and a cost only where purchases do not keep it.
 */
export function verdictOn(
  {field, value}: StockFigure,
  level: StockLevel | undefined,
  {tracked, replaceStock}: {tracked: boolean; replaceStock: boolean},
): 'same' | 'set' | 'kept' {
  if (field === 'stock') {
    if (!tracked || value === (level?.qtyMilli ?? 0)) return 'same';
    return replaceStock || !level?.movedAt ? 'set' : 'kept';
  }
  const cost = level?.backOffice?.unitCost;
  if (value === cost) return 'same';
  return replaceStock || cost === undefined || !tracked ? 'set' : 'kept';
}

export function readsOfStep(step: ImportStep): RecordKey[] {
  if (!('productId' in step)) return [];
  return [
    keyOf('product', step.productId),
    ...step.figures.map(({outletId, variantId}) => keyOf('stock', stockId(outletId, variantId))),
  ];
}

export interface ImportRun extends Pick<Occasion, 'id' | 'authorId' | 'at'> {
  replaceStock: boolean;
}

/** Works on the records as they are now, so that edits and sales made since the plan are kept. */
export function applyImportStep(books: Books, step: ImportStep, run: ImportRun): void {
  if ('category' in step) return books.put('category', step.category);
  if ('level' in step) return books.put('priceLevel', step.level);
  const {productId, edit, figures} = step;
  if (edit) books.put('product', applyProductEdit(books.get('product', productId), edit));
  const terms = {...run, tracked: mustGet(books, 'product', productId).tracked};
  for (const figure of figures) {
    const {outletId, variantId, value} = figure;
    const item = {outletId, productId, variantId};
    if (verdictOn(figure, stockLevelOf(books, item), terms) !== 'set') continue;
    if (figure.field === 'cost') setUnitCost(books, item, value);
    else
      postCount(books, {
        ...item,
        id: `${run.id}:${stockId(outletId, variantId)}`,
        refId: run.id,
        countedMilli: value,
        unitCost: unitCostOf(books, item),
        imported: true,
        reason: '',
        at: run.at,
        day: businessDay(run.at, mustGet(books, 'outlet', outletId)),
        by: run.authorId,
      });
  }
}

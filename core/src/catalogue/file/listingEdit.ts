import {blankVariant, MOST_VARIANTS, type ProductEdit} from '../edits';
import {visibleVariants} from '../prices';
import type {Product} from '../records';
import {cellText} from './cells';
import type {Layout} from './layout';
import {problemAt, type Listing} from './listings';
import {matchVariants, withoutLeadingZeros} from './matching';
import {splitPrices, withoutNeedlessOverrides} from './pricing';
import type {StockFigure} from './steps';
import type {CatalogueFormat, RowProblem} from './wire';

interface Context {
  format: CatalogueFormat;
  layout: Layout;
  newId(): string;
}

/** A name's own leading apostrophe looks like a spreadsheet's, and is lost in reading. */
const nameAfter = (held: string, given: string | undefined) =>
  given === undefined || cellText(held) === given ? held : given;

/** A code that only lost its leading zeros in a spreadsheet was not changed on purpose. */
const codeAfter = (held: string | null, given: string | undefined) =>
  given === undefined || (held !== null && withoutLeadingZeros(held) === given) ? held : given;

/** All that a listing says of a product but its category, whether or not it is news. */
export function listingEdit(
  {product: cells, rows}: Listing,
  before: Product,
  {format, layout, newId}: Context,
): {edit: ProductEdit; figures: StockFigure[]} | RowProblem {
  const matches = matchVariants(rows, before);
  const paired = rows.map(row => ({
    row,
    variant: matches.get(row) ?? blankVariant(newId()),
  }));
  const fresh = rows.filter(row => !matches.has(row));
  const unnamed = before.variants.length > 0 && fresh.find(row => !row.variant);
  if (unnamed) return problemAt(unnamed.row, 'no_variant_name', '', cells.name);
  const staying = new Set([...visibleVariants(before), ...matches.values()]);
  if (staying.size + fresh.length > MOST_VARIANTS)
    return problemAt(rows[0]?.row ?? 0, 'too_many_variants', '', cells.name);
  const priced = splitPrices(paired, before, layout.prices);
  if ('code' in priced) return priced;

  const figures: StockFigure[] = [];
  const availability: ProductEdit['availability'] = [];
  for (const {field, index, outletId} of layout.perOutlet) {
    const given = paired.flatMap(({row, variant}) => {
      const value = row.figures[index];
      return value === undefined ? [] : {variantId: variant.id, value};
    });
    if (field === 'cost' || field === 'stock') {
      // Costs go first, so that opening stock is valued at them.
      figures[field === 'cost' ? 'unshift' : 'push'](
        ...given.map(one => ({...one, field, outletId})),
      );
    } else if (given.length > 0) {
      availability.push({outletId, available: given.some(({value}) => value === 1)});
    }
  }

  const isNew = before.variants.length === 0;
  const edit = {
    id: before.id,
    changes: {
      name: nameAfter(before.name, cells.name),
      sku: codeAfter(before.sku, cells.sku),
      barcode: codeAfter(before.barcode, cells.barcode),
      tracked:
        cells.tracked ?? (isNew ? figures.some(({field}) => field === 'stock') : before.tracked),
      soldByWeight: cells.soldByWeight ?? before.soldByWeight,
      commission: cells.commission ?? before.commission,
      hidden: false,
    },
    variants: paired.map(({row, variant}, position) => ({
      id: variant.id,
      name: nameAfter(variant.name, row.variant),
      priceDelta: priced.deltas[position] ?? variant.priceDelta,
      sku: codeAfter(variant.sku, row.variantSku),
      barcode: codeAfter(variant.barcode, row.variantBarcode),
      hidden: false,
    })),
    prices:
      format === 'loyverse'
        ? withoutNeedlessOverrides(priced.prices, before, layout)
        : priced.prices,
    availability,
  };
  return {edit, figures};
}

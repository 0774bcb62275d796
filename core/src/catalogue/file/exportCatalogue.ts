import {BYTE_ORDER_MARK, csvLines, type CsvCell} from '../../csv';
import {formatPercent, ONE_UNIT} from '../../money';
import {stockId} from '../../stock/records';
import type {Language} from '../../time';
import {levelsInOrder, priceKey, unitPrice, visibleVariants} from '../prices';
import type {Product, Variant} from '../records';
import {sortedByName} from '../search';
import {headingNames, headingOf} from './columns';
import type {Catalogue} from './layout';
import type {Paced} from './table';
import type {CatalogueFormat} from './wire';

type Cell = (product: Product, variant: Variant) => CsvCell;
type ExportColumn = [heading: string, cell: Cell];

const blank: Cell = () => null;

/** The cells that both formats have. */
function sharedCells({outlets, levels, categories, stock}: Catalogue, language: Language) {
  const named = <T extends {id: string; name: string}>(records: T[]) => {
    const names = headingNames(records);
    return records.map(({id, name}) => ({id, name: names.get(id) ?? name}));
  };
  const categoryNames = new Map(categories.map(({id, name, hidden}) => [id, hidden ? null : name]));
  const flag = (value: boolean) => (value ? 'Y' : language === 'id' ? 'T' : 'N');
  const levelAt = (outletId: string, {id}: Variant) => stock.get(stockId(outletId, id));
  return {
    stores: named(sortedByName(outlets.filter(outlet => outlet.active))),
    levels: named(levelsInOrder(levels)),
    flag,
    category: (product: Product) => categoryNames.get(product.categoryId ?? '') ?? null,
    price:
      (levelId: string, outletId?: string): Cell =>
      (product, variant) => {
        const price = product.prices[priceKey(levelId, outletId)];
        return price === undefined ? null : price + variant.priceDelta;
      },
    available:
      (outletId: string): Cell =>
      product =>
        flag(!product.unavailableAt.includes(outletId)),
    stock:
      (outletId: string): Cell =>
      (product, variant) =>
        product.tracked ? (levelAt(outletId, variant)?.qtyMilli ?? 0) / ONE_UNIT : null,
    cost: (outletId: string, variant: Variant) =>
      levelAt(outletId, variant)?.backOffice?.unitCost ?? null,
  };
}

function ownColumns(catalogue: Catalogue, language: Language): ExportColumn[] {
  const {stores, levels, flag, ...cells} = sharedCells(catalogue, language);
  const column = (
    field: Parameters<typeof headingOf>[0],
    cell: Cell,
    of?: {level?: string; store?: string},
  ): ExportColumn => [headingOf(field, language, of), cell];
  return [
    column('name', product => product.name),
    column('variant', (_, variant) => variant.name),
    column('category', cells.category),
    ...levels.map(({id, name}) => column('price', cells.price(id), {level: name})),
    column('sku', product => product.sku),
    column('barcode', product => product.barcode),
    column('variantSku', (_, variant) => variant.sku),
    column('variantBarcode', (_, variant) => variant.barcode),
    column('tracked', product => flag(product.tracked)),
    column('soldByWeight', product => flag(product.soldByWeight)),
    column('commission', ({commission}) =>
      commission?.kind === 'pct' ? formatPercent(commission.value) : (commission?.value ?? null),
    ),
    ...stores.flatMap(({id: outletId, name: store}) => [
      column('available', cells.available(outletId), {store}),
      column('stock', cells.stock(outletId), {store}),
      column('cost', (_, variant) => cells.cost(outletId, variant), {store}),
      ...levels.map(({id, name}) =>
        column('price', cells.price(id, outletId), {level: name, store}),
      ),
    ]),
    column('id', product => product.id),
    column('variantId', (_, variant) => variant.id),
  ];
}

/** It has room for one price level, one cost and one pair of codes on a row. */
function loyverseColumns(catalogue: Catalogue): ExportColumn[] {
  const {stores, levels, flag, ...cells} = sharedCells(catalogue, 'en');
  const levelId = levels[0]?.id ?? '';
  const onFirstRow =
    (cell: Cell): Cell =>
    (product, variant) =>
      variant === visibleVariants(product)[0] ? cell(product, variant) : null;
  const code =
    (kind: 'sku' | 'barcode'): Cell =>
    (product, variant) =>
      variant.name ? variant[kind] : (product[kind] ?? variant[kind]);
  const unused = (...headings: string[]) =>
    headings.map((heading): ExportColumn => [heading, blank]);
  return [
    ['Handle', product => product.id],
    ['SKU', code('sku')],
    ['Name', onFirstRow(product => product.name)],
    ['Category', onFirstRow(cells.category)],
    ...unused('Description'),
    ['Sold by weight', onFirstRow(product => flag(product.soldByWeight))],
    ['Option 1 name', onFirstRow((_, variant) => variant.name && 'Variant')],
    ['Option 1 value', (_, variant) => variant.name],
    ...unused('Option 2 name', 'Option 2 value', 'Option 3 name', 'Option 3 value'),
    ['Default price', cells.price(levelId)],
    ['Cost', (_, variant) => stores.flatMap(({id}) => cells.cost(id, variant) ?? [])[0] ?? null],
    ['Barcode', code('barcode')],
    ...unused('SKU of included item', 'Quantity of included item'),
    ['Track stock', product => flag(product.tracked)],
    ...stores.flatMap(({id: outletId, name}): ExportColumn[] => [
      [`Available for sale [${name}]`, cells.available(outletId)],
      [
        `Price [${name}]`,
        (product, variant) =>
          unitPrice(product, variant, {outletId, levelId, firstLevelId: levelId}),
      ],
      [`In stock [${name}]`, cells.stock(outletId)],
      ...unused(`Low stock [${name}]`),
    ]),
  ];
}

/** One row for each variant of every product that is not deleted. */
export function* exportCatalogue(
  catalogue: Catalogue,
  format: CatalogueFormat,
  readerLanguage: Language,
): Paced<string> {
  const language = format === 'own' ? readerLanguage : 'en';
  const columns = format === 'own' ? ownColumns(catalogue, language) : loyverseColumns(catalogue);
  const lines = [BYTE_ORDER_MARK, csvLines([columns.map(([heading]) => heading)], language)];
  for (const product of sortedByName([...catalogue.products.values()].filter(one => !one.hidden))) {
    yield;
    const rows = visibleVariants(product).map(variant =>
      columns.map(([, cell]) => cell(product, variant)),
    );
    lines.push(csvLines(rows, language));
  }
  return lines.join('');
}

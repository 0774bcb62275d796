import {stockId} from '../../stock/records';
import {applyProductEdit, blankProduct, trimProductEdit} from '../edits';
import {unitPrice, visibleVariants} from '../prices';
import type {Category} from '../records';
import {nameKey, sameName} from '../search';
import {layOut, type Catalogue} from './layout';
import {listingEdit} from './listingEdit';
import {readListings} from './listings';
import {matchProducts} from './matching';
import {verdictOn, type ImportStep} from './steps';
import {readTable, type Paced, type Table} from './table';
import {CATALOGUE_FILE, type ImportPreview, type ImportRequest, type RowProblem} from './wire';

const SAMPLE_SIZE = 5;
const MOST_IGNORED_COLUMNS = 50;

export interface ImportPlan {
  preview: ImportPreview;
  /** In order: whatever a product refers to comes before it. */
  steps: ImportStep[];
}

function ignoredColumns({headings, columns}: Table): string[] {
  const used = new Set(columns.filter(({field}) => field !== 'component').map(({index}) => index));
  return headings
    .filter((heading, index) => !used.has(index) && !/^\s*(option \d name\s*)?$/i.test(heading))
    .slice(0, MOST_IGNORED_COLUMNS)
    .map(heading => heading.trim().slice(0, 60));
}

/** Finds a category by name in any letter case, and adds the step that makes a missing one. */
function categoryFinder(categories: Category[], steps: ImportStep[], newId: () => string) {
  const shown = categories.filter(category => !category.hidden);
  const byId = new Map(shown.map(category => [category.id, category]));
  const byName = new Map(shown.map(category => [nameKey(category.name), category]));
  return (name: string, currentId: string | null): string => {
    const current = byId.get(currentId ?? '');
    const known = current && sameName(current.name, name) ? current : byName.get(nameKey(name));
    if (known) return known.id;
    const category = {id: newId(), name, hidden: false};
    byName.set(nameKey(name), category);
    steps.push({category});
    return category.id;
  };
}

/** What importing a file would do. A product with a faulty row is left out whole; the rest go in. */
export function* planImport(
  request: ImportRequest,
  catalogue: Catalogue,
  newId: () => string,
): Paced<ImportPlan> {
  const table = yield* readTable(request.csv);
  const {format} = table;
  const layout = layOut(table, catalogue, request, newId);
  const listings = yield* readListings(table);
  const matches = yield* matchProducts(listings, catalogue.products);

  const lastPosition = Math.max(0, ...catalogue.levels.map(level => level.position));
  const steps: ImportStep[] = layout.newLevels.map((level, index) => ({
    level: {...level, position: lastPosition + index + 1, hidden: false},
  }));
  const categoryIdOf = categoryFinder(catalogue.categories, steps, newId);
  const counts = {
    added: 0,
    changed: 0,
    renamed: 0,
    unchanged: 0,
    skipped: 0,
    unpriced: 0,
    stockSet: 0,
    stockKept: 0,
  };
  const problems: RowProblem[] = [];
  const sample: ImportPreview['sample'] = [];
  const {firstLevelId} = layout;
  const tillPrice = {outletId: request.outletId, levelId: firstLevelId, firstLevelId};

  for (const listing of listings) {
    yield;
    const known = matches.get(listing);
    const before = known ?? blankProduct(listing.product.id ?? newId());
    const said = listing.problems[0] ?? listingEdit(listing, before, {format, layout, newId});
    if ('code' in said) {
      for (const problem of listing.problems.length > 0 ? listing.problems : [said])
        problems.push(problem);
      counts.skipped++;
      continue;
    }
    const {category} = listing.product;
    if (category) said.edit.changes.categoryId = categoryIdOf(category, before.categoryId);

    const edit = trimProductEdit(known, said.edit);
    const after = edit ? applyProductEdit(known, edit) : before;
    const terms = {tracked: after.tracked, replaceStock: request.replaceStock};
    const figures = said.figures.filter(figure => {
      const level = catalogue.stock.get(stockId(figure.outletId, figure.variantId));
      const verdict = verdictOn(figure, level, terms);
      if (verdict === 'kept') counts.stockKept++;
      return verdict === 'set';
    });
    if (!edit && figures.length === 0) {
      counts.unchanged++;
      continue;
    }

    steps.push({productId: before.id, edit, figures});
    counts[known ? 'changed' : 'added']++;
    if (known && !sameName(known.name, after.name)) counts.renamed++;
    counts.stockSet += figures.length;
    if (!known && Object.keys(after.prices).length === 0) counts.unpriced++;
    if (sample.length < SAMPLE_SIZE) {
      const variants = visibleVariants(after);
      sample.push({
        row: listing.rows[0]?.row ?? 0,
        name: after.name,
        variants: variants.length,
        price: variants[0] ? unitPrice(after, variants[0], tillPrice) : null,
        isNew: !known,
      });
    }
  }

  const preview = {
    format,
    ...counts,
    newCategories: steps.filter(step => 'category' in step).length,
    newLevels: layout.newLevels.map(({name}) => name),
    stores: layout.stores,
    ignoredColumns: ignoredColumns(table),
    sample,
    problems: problems.sort((a, b) => a.row - b.row).slice(0, CATALOGUE_FILE.listedProblems),
    problemCount: problems.length,
  };
  return {preview, steps};
}

import type {Outlet} from '../../business/records';
import {Refusal} from '../../operations/refusal';
import {LIMITS} from '../../records/fields';
import type {StockLevel} from '../../stock/records';
import {levelsInOrder, priceKey} from '../prices';
import type {Category, PriceLevel, Product} from '../records';
import {nameKey, sameName} from '../search';
import {headingNames, refuseTwins, type Column} from './columns';
import type {Table} from './table';
import type {ImportRequest} from './wire';

/** What the business holds, hidden records and costs included. */
export interface Catalogue {
  outlets: Outlet[];
  levels: PriceLevel[];
  categories: Category[];
  products: Map<string, Product>;
  stock: Map<string, StockLevel>;
}

export interface PriceColumn extends Column {
  levelId: string;
  /** Null for the whole business. */
  outletId: string | null;
}

export interface OutletColumn extends Column {
  outletId: string;
}

/** A file's columns, tied to the business's outlets and price levels. */
export interface Layout {
  stores: ImportRequest['stores'];
  coversEveryOutlet: boolean;
  firstLevelId: string;
  newLevels: {id: string; name: string}[];
  prices: PriceColumn[];
  perOutlet: OutletColumn[];
}

const MOST_NEW_LEVELS = 20;

const idsByName = (records: {id: string; name: string}[]) =>
  new Map([...headingNames(records)].map(([id, name]) => [nameKey(name), id]));

function storesOf({columns}: Table, outlets: Outlet[], request: ImportRequest): Layout['stores'] {
  const outletIds = idsByName(outlets);
  const names = new Map(columns.flatMap(({store}) => (store ? [[nameKey(store), store]] : [])));
  return [...names].map(([key, name]) => {
    const chosen = request.stores.find(store => sameName(store.name, name));
    const guessed = outletIds.get(key) ?? (names.size === 1 ? request.outletId : null);
    return {name, outletId: chosen ? chosen.outletId : guessed};
  });
}

export function layOut(
  table: Table,
  catalogue: Catalogue,
  request: ImportRequest,
  newId: () => string,
): Layout {
  const open = catalogue.outlets.filter(outlet => outlet.active);
  const stores = storesOf(table, open, request);
  const mapped = stores.flatMap(({outletId}) => outletId ?? []);
  if ([request.outletId, ...mapped].some(id => !catalogue.outlets.some(outlet => outlet.id === id)))
    throw new Refusal('not_found', {kind: 'outlet'});
  const outletOf = (store: string) => stores.find(({name}) => sameName(name, store))?.outletId;

  const levels = levelsInOrder(catalogue.levels);
  const firstLevelId = levels[0]?.id ?? '';
  // A business founded in one language often gets a file written in the other.
  const levelIds = new Map([
    ['retail', firstLevelId],
    ['eceran', firstLevelId],
    ...idsByName(levels),
  ]);
  const newLevels: Layout['newLevels'] = [];
  function levelIdOf(name: string): string {
    const id = levelIds.get(nameKey(name)) ?? newId();
    if (!levelIds.has(nameKey(name))) newLevels.push({id, name: name.slice(0, LIMITS.name)});
    levelIds.set(nameKey(name), id);
    return id;
  }

  const prices: PriceColumn[] = [];
  const perOutlet: OutletColumn[] = [];
  for (const column of table.columns) {
    const {field, level, store} = column;
    const outletId = store ? outletOf(store) : null;
    if (store && !outletId) continue;
    if (field === 'price') {
      prices.push({
        ...column,
        levelId: level ? levelIdOf(level) : firstLevelId,
        outletId: outletId ?? null,
      });
    } else if (field === 'cost' && !store && mapped.length > 0) {
      perOutlet.push(...mapped.map(id => ({...column, outletId: id})));
    } else if (field === 'cost' || field === 'stock' || field === 'available') {
      perOutlet.push({...column, outletId: outletId ?? request.outletId});
    }
  }
  if (newLevels.length > MOST_NEW_LEVELS)
    throw new Refusal('file_too_many_levels', {limit: MOST_NEW_LEVELS});
  refuseTwins(prices, ({levelId, outletId}) => priceKey(levelId, outletId));
  refuseTwins(perOutlet, ({field, outletId}) => `${field}/${outletId}`);
  const coversEveryOutlet = open.every(({id}) => mapped.includes(id));
  return {stores, coversEveryOutlet, firstLevelId, newLevels, prices, perOutlet};
}

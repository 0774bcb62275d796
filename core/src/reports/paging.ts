import {COLUMNS, type Cell, type Column, type ReportQuery, type ReportRow} from './wire';

export interface Sorting {
  sort: Column;
  order: 'asc' | 'desc';
}

/** Unless the query says otherwise, names run from A and figures from the largest. */
export function sortingOf(query: Partial<Sorting>, usual: Sorting): Sorting {
  const {sort = usual.sort} = query;
  const natural = COLUMNS[sort] === 'text' ? 'asc' : 'desc';
  return {sort, order: query.order ?? (sort === usual.sort ? usual.order : natural)};
}

/** Unknown values come last. Ties go by key, so that pages neither repeat nor skip a row. */
export function sorted<T extends {key: string}>(
  items: T[],
  valueOf: (item: T) => Cell | undefined,
  order: Sorting['order'],
): T[] {
  const direction = order === 'asc' ? 1 : -1;
  return items
    .map(item => {
      const value = valueOf(item) ?? null;
      return {item, value: typeof value === 'string' ? value.toLowerCase() : value};
    })
    .sort((a, b) => {
      if (a.value === b.value) return a.item.key < b.item.key ? -1 : 1;
      if (a.value === null || b.value === null) return a.value === null ? 1 : -1;
      return a.value < b.value ? -direction : direction;
    })
    .map(({item}) => item);
}

/** Whether every typed word is in one of a row's text columns. */
export function searchFor(typed: string, columns: readonly Column[]): (row: ReportRow) => boolean {
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  const texts = columns.filter(column => COLUMNS[column] === 'text');
  return row => {
    const text = texts.map(column => row[column] ?? '').join(' ');
    return words.every(word => text.toLowerCase().includes(word));
  };
}

export const pageOf = <T>(items: T[], {offset, limit}: ReportQuery) =>
  items.slice(offset, offset + limit);

export const paging = (count: number, {offset, limit}: ReportQuery) => ({
  count,
  next: offset + limit < count ? offset + limit : null,
});

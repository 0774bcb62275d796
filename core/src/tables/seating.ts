import {getAtOutlet, type Books} from '../operations/books';
import type {Operation} from '../operations/defineOperation';
import {Refusal} from '../operations/refusal';
import type {Order} from '../orders/records';
import type {Table} from './records';

/** A table and those joined into it. The first holds the orders. */
export type Party = [main: Table, ...joined: Table[]];

export function partyAt(books: Books, outletId: string, tableId: string): Party | undefined {
  const table = getAtOutlet(books, 'table', tableId, outletId);
  const main = table?.joinedInto ? books.get('table', table.joinedInto) : table;
  return main && !main.hidden ? [main, ...books.children('table', main.id)] : undefined;
}

export function requireParty(books: Books, outletId: string, tableId: string): Party {
  const party = partyAt(books, outletId, tableId);
  if (!party) throw new Refusal('not_found', {kind: 'table'});
  return party;
}

export function requireFreeTable(books: Books, outletId: string, tableId: string): Table {
  const [table] = requireParty(books, outletId, tableId);
  if (table.seatedAt !== null) throw new Refusal('table_taken', {label: table.label});
  return table;
}

export const oldestFirst = (a: Order, b: Order) =>
  a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

export const billsAt = (books: Books, [main]: Party) =>
  books.children('order', main.id).sort(oldestFirst);

/** Marks the party's table taken, and returns the `tableIds` for an order there. */
export function seat(books: Books, {at}: Pick<Operation, 'at'>, party: Party): string[] {
  if (party[0].seatedAt === null) books.put('table', {...party[0], seatedAt: at});
  return party.map(table => table.id);
}

export function vacate(books: Books, party: Party): void {
  for (const table of party) books.put('table', {...table, seatedAt: null, joinedInto: null});
}

export type TableState = 'free' | 'occupied' | 'billing' | 'settled';

/** `bills` are the open orders of the table, or of the one that it is joined into. */
export function tableState(table: Table, bills: readonly Order[]): TableState {
  if (table.seatedAt === null) return 'free';
  if (bills.some(order => order.lockedBy !== null || order.split !== null)) return 'billing';
  return bills.some(order => order.lines.length > 0) ? 'occupied' : 'settled';
}

/** `Meja 2` comes before `Meja 10`. */
export function byLabel(a: Table, b: Table): number {
  const [left = '', right = ''] = [a, b].map(({label}) =>
    label.toLowerCase().replace(/\d+/g, digits => digits.padStart(9, '0')),
  );
  return left < right ? -1 : left > right ? 1 : 0;
}

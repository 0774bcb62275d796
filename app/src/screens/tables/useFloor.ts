import {
  byLabel,
  isBill,
  oldestFirst,
  priceOf,
  sum,
  tableState,
  type Order,
  type Table,
  type TableState,
} from '@pos/core';
import {useMemo} from 'react';
import {useRecords} from '../../hooks/useRecords';

export interface Seat {
  table: Table;
  /** The table that it is joined into. */
  host: Table | undefined;
  bills: Order[];
  total: number;
  state: TableState;
}

export function useTables(): Table[] {
  const tables = useRecords('table');
  return useMemo(() => tables.filter(table => !table.hidden).sort(byLabel), [tables]);
}

export function useFloor(): {seats: Seat[]; bills: Order[]} {
  const tables = useTables();
  const orders = useRecords('order');
  return useMemo(() => {
    const open = orders.filter(isBill).sort(oldestFirst);
    const seats = tables.map(table => {
      const bills = open.filter(order => order.tableIds[0] === (table.joinedInto ?? table.id));
      const host = tables.find(other => other.id === table.joinedInto);
      return {
        table,
        host,
        bills,
        total: sum(bills, bill => priceOf(bill).total),
        state: tableState(table, bills),
      };
    });
    return {seats, bills: open};
  }, [tables, orders]);
}

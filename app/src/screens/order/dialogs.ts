import type {CatalogueItem} from '@pos/core';

/** A saved order, or a new one at a table. */
export type Destination = {orderId: string} | {tableId: string};

/** The Order screen shows at most one of these at a time. */
export type Dialog =
  | {name: 'item'; items: CatalogueItem[]}
  | {name: 'weight'; item: CatalogueItem}
  | {name: 'line'; lineId: string}
  | {name: 'leave'; destination: Destination | null}
  | {name: 'member' | 'offers' | 'level' | 'contact' | 'orders'};

export type ShowDialog = (dialog: Dialog | null) => void;

import {timesQuantity} from '../money';
import type {Kind, Records} from '../records';
import {cashDifference, expectedCash} from '../shifts/drawer';
import type {Shift} from '../shifts/records';
import type {MovementType} from '../stock/records';
import type {Names} from './names';
import type {Sorting} from './paging';
import type {DayRange} from './ranges';
import type {Column, ListingType, ReportRow} from './wire';

/** One kind of record that a listing reads. Rows that share a key are added together. */
export interface Reading<K extends Kind = Kind> {
  kind: K;
  /** The days to read, if not the report's. Null reads the live records. */
  range?(asked: DayRange): DayRange | null;
  mentioning?: string;
  row(record: Records[K], names: Names, asked: DayRange): ReportRow | null;
}

/** A report that is read from the records themselves. */
export interface Listing {
  reads: Reading[];
  columns: readonly Column[];
  sorting: Sorting;
  /** It shows the present, whatever the range. */
  timeless?: true;
}

const reading = <K extends Kind>(what: Reading<K>) => what as unknown as Reading;

export const NEWEST_FIRST: Sorting = {sort: 'at', order: 'desc'};
const LAST_DAY = '9999-12-31';

/** The cells that say when, where and by whom. */
export const occasion = (names: Names, outletId: string, at: number, staffId: string) => ({
  at,
  timeZone: names.zone(outletId),
  outlet: names.of('outlet', outletId),
  by: names.of('staff', staffId),
});

const valueOf = (unitCost: number | null, qtyMilli: number) =>
  unitCost === null ? null : timesQuantity(unitCost, Math.max(0, qtyMilli));

/** A shift is listed on the day that it opened. */
function shiftRow(shift: Shift, names: Names, {from, to}: DayRange): ReportRow | null {
  const {id, outletId, openedOn, tenders, closing} = shift;
  if (openedOn < from || openedOn > to) return null;
  const {by, ...opening} = occasion(names, outletId, shift.openedAt, shift.cashierId);
  return {
    ...opening,
    key: id,
    label: by,
    terminal: names.of('terminal', shift.terminalId),
    closedAt: closing?.at ?? null,
    receipts: shift.saleCount,
    total: Object.values(tenders).reduce((total, amount) => total + amount, 0),
    cash: tenders.cash ?? 0,
    card: tenders.card ?? 0,
    transfer: tenders.transfer ?? 0,
    qris: (tenders.qris_static ?? 0) + (tenders.qris_dynamic ?? 0),
    openingCash: shift.openingCash,
    cashIn: shift.cashIn,
    cashOut: shift.cashOut,
    expectedCash: expectedCash(shift),
    countedCash: closing?.countedCash ?? null,
    difference: cashDifference(shift),
    within: {
      from: openedOn,
      to: closing && closing.day >= openedOn ? closing.day : to,
      outlets: outletId,
    },
  };
}

const MOVEMENT_COLUMNS = {
  purchase: 'purchasedMilli',
  sale: 'soldMilli',
  void: 'returnedMilli',
  transfer_in: 'transferredInMilli',
  transfer_out: 'transferredOutMilli',
  adjust: 'adjustedMilli',
  take: 'recountedMilli',
} as const satisfies Record<MovementType, Column>;
const NO_MOVEMENT = Object.fromEntries(Object.values(MOVEMENT_COLUMNS).map(name => [name, 0]));

export const LISTINGS: Record<ListingType, Listing> = {
  shift: {
    reads: [
      reading({kind: 'shift', range: ({from}) => ({from, to: LAST_DAY}), row: shiftRow}),
      reading({kind: 'shift', range: () => null, row: shiftRow}),
    ],
    columns: [
      'label',
      'at',
      'total',
      'difference',
      'outlet',
      'terminal',
      'closedAt',
      'receipts',
      'cash',
      'card',
      'transfer',
      'qris',
      'openingCash',
      'cashIn',
      'cashOut',
      'expectedCash',
      'countedCash',
    ],
    sorting: NEWEST_FIRST,
  },
  'void-refund': {
    reads: [
      reading({
        kind: 'sale',
        mentioning: '"voided":{',
        row: ({id, receiptNo, outletId, total, voided}, names) =>
          voided && {
            ...occasion(names, outletId, voided.at, voided.by),
            key: id,
            label: receiptNo,
            kind: names.word('void'),
            reason: voided.reason,
            total,
            saleId: id,
          },
      }),
      reading({
        kind: 'refund',
        row: (refund, names) => ({
          ...occasion(names, refund.outletId, refund.at, refund.cashierId),
          key: refund.id,
          label: refund.receiptNo,
          kind: names.word('refund'),
          reason: refund.reason,
          total: refund.total,
          saleId: refund.saleId,
          refundId: refund.id,
        }),
      }),
    ],
    columns: ['label', 'total', 'kind', 'at', 'reason', 'by', 'outlet'],
    sorting: NEWEST_FIRST,
  },
  cash: {
    reads: [
      reading({
        kind: 'cashMovement',
        row: ({id, outletId, at, by, reason, direction, amount}, names) => ({
          ...occasion(names, outletId, at, by),
          key: id,
          label: reason,
          cashIn: direction === 'in' ? amount : 0,
          cashOut: direction === 'out' ? amount : 0,
        }),
      }),
    ],
    columns: ['label', 'cashOut', 'cashIn', 'at', 'by', 'outlet'],
    sorting: NEWEST_FIRST,
  },
  'stock-movement': {
    reads: [
      reading({
        kind: 'movement',
        row: ({productId, variantId, type, qtyMilli}, names) => ({
          key: variantId,
          label: names.item(productId, variantId),
          qtyMilli,
          ...NO_MOVEMENT,
          [MOVEMENT_COLUMNS[type]]: qtyMilli,
        }),
      }),
    ],
    columns: ['label', 'qtyMilli', ...Object.values(MOVEMENT_COLUMNS)],
    sorting: {sort: 'label', order: 'asc'},
  },
  'stock-value': {
    reads: [
      reading({
        kind: 'stock',
        range: () => null,
        row({id, outletId, productId, variantId, qtyMilli, backOffice}, names) {
          if (qtyMilli === 0 || !names.books.get('product', productId)?.tracked) return null;
          const unitCost = backOffice?.unitCost ?? null;
          return {
            key: id,
            label: names.item(productId, variantId),
            outlet: names.of('outlet', outletId),
            qtyMilli,
            unitCost,
            value: valueOf(unitCost, qtyMilli),
          };
        },
      }),
    ],
    columns: ['label', 'value', 'qtyMilli', 'unitCost', 'outlet'],
    sorting: {sort: 'value', order: 'desc'},
    timeless: true,
  },
  purchase: {
    reads: [
      reading({
        kind: 'movement',
        mentioning: '"purchase"',
        row({id, type, outletId, productId, variantId, qtyMilli, unitCost, ...entry}, names) {
          if (type !== 'purchase') return null;
          return {
            ...occasion(names, outletId, entry.at, entry.by),
            key: id,
            label: names.item(productId, variantId),
            reason: entry.reason,
            qtyMilli,
            unitCost,
            value: valueOf(unitCost, qtyMilli),
          };
        },
      }),
    ],
    columns: ['label', 'value', 'qtyMilli', 'unitCost', 'at', 'outlet', 'by', 'reason'],
    sorting: NEWEST_FIRST,
  },
  points: {
    reads: [
      reading({
        kind: 'pointEntry',
        row: (entry, names) => ({
          ...occasion(names, entry.outletId, entry.at, entry.by),
          key: entry.id,
          label: names.member(entry.memberId),
          kind: names.word(entry.cause),
          reason: entry.reason,
          points: entry.delta,
          saleId: entry.saleId ?? undefined,
        }),
      }),
    ],
    columns: ['label', 'points', 'kind', 'at', 'reason', 'by', 'outlet'],
    sorting: NEWEST_FIRST,
  },
};

import {formatDay, formatMonth, HOUR_MS, wallClock} from '../time';
import type {Run} from './context';
import {REFUNDED_FEES, UNCATEGORISED, type Coordinates, type Cube} from './facts';
import type {Figures} from './measures';
import type {Names, Word} from './names';
import {daysIn, formatPeriod, lengthOf, overlapOf, periodAround} from './ranges';
import type {Axis} from './source';
import type {Column, ReportQuery, ReportRow, RollupType} from './wire';

export type ChartKind = 'line' | 'bars' | 'ranking' | 'donut';
export type FigureColumn = Column & keyof Figures;

/** A report that is read from rollups. */
export interface RollupReport {
  cube: Cube;
  by: readonly Axis[];
  /** The row that a group belongs to. By default it is the group's last axis. */
  keyOf?(place: Coordinates, run: Run): string;
  /** `place` is one of the row's groups. */
  label(key: string, names: Names, query: ReportQuery, place: Coordinates): string;
  within?(key: string, query: ReportQuery): ReportRow['within'];
  figures: readonly FigureColumn[];
  /** What is charted, ranked and compared. The default is `total`. */
  main?: 'tax' | 'discount' | 'fees' | 'commission';
  chart: ChartKind;
  /** For a report in order of time: every key that its chart shows, also those without sales. */
  timeline?(query: ReportQuery, keys: string[]): string[];
  /** Its rows hold only some of the sales, or a part of each, so they make their own totals. */
  partial?: true;
  /** It sums tens of thousands of rollup rows, so it asks for no more than its page shows. */
  crowded?: true;
}

const SALES = [
  'total',
  'orders',
  'qtyMilli',
  'gross',
  'discount',
  'refunds',
  'net',
  'fees',
  'tax',
  'average',
  'cost',
  'profit',
] as const;
const GOODS = SALES.filter(figure => figure !== 'average');

const LONGEST_FILLED_CHART = 3660;

const everyDay = (query: ReportQuery, keys: string[]) =>
  lengthOf(query) > LONGEST_FILLED_CHART ? keys : daysIn(query);
const periodOf = (day: string, {period}: ReportQuery) => periodAround(day, period).from;
const twoDigits = (hour: number) => String(hour).padStart(2, '0');
const halves = (key: string) => key.split(':') as [string, string];
const asWord: RollupReport['label'] = (key, names) => names.word(key as Word);

const cashier = {
  cube: 'till',
  by: ['key'],
  label: (id, names) => names.of('staff', id),
  figures: SALES,
  chart: 'ranking',
} satisfies RollupReport;

export const ROLLUP_REPORTS: Record<RollupType, RollupReport> = {
  day: {
    cube: 'type',
    by: ['day'],
    label: (day, _, {language}) => formatDay(day, language),
    within: day => ({from: day, to: day}),
    figures: SALES,
    chart: 'line',
    timeline: everyDay,
  },
  period: {
    cube: 'type',
    by: ['day'],
    keyOf: ({day}, {query}) => periodOf(day, query),
    label: (start, _, query) => formatPeriod(start, query.period, query, query.language),
    within: (start, query) => overlapOf(periodAround(start, query.period), query),
    figures: SALES,
    chart: 'bars',
    timeline: (query, keys) => [...new Set(everyDay(query, keys).map(day => periodOf(day, query)))],
  },
  customer: {
    cube: 'customer',
    by: ['key'],
    label: (id, names) => names.member(id),
    crowded: true,
    figures: SALES,
    chart: 'ranking',
  },
  category: {
    cube: 'category',
    by: ['key'],
    label: (id, names) => (id === UNCATEGORISED ? names.word(id) : names.of('category', id)),
    figures: GOODS,
    chart: 'donut',
  },
  product: {
    cube: 'item',
    by: ['key'],
    label: (id, names) => names.of('product', id),
    crowded: true,
    figures: GOODS,
    chart: 'ranking',
  },
  variant: {
    cube: 'item',
    by: ['key', 'part'],
    label: (id, names, _, place) => names.item(place.key, id),
    // A sale is counted once for a product, not once for each of its variants.
    figures: GOODS.filter(figure => figure !== 'orders'),
    chart: 'ranking',
    partial: true,
  },
  outlet: {
    cube: 'type',
    by: ['outletId'],
    label: (id, names) => names.of('outlet', id),
    within: id => ({outlets: id}),
    figures: SALES,
    chart: 'ranking',
  },
  cashier,
  terminal: {
    cube: 'till',
    by: ['outletId', 'part'],
    label: (id, names, _, {outletId}) =>
      `${names.of('terminal', id)} · ${names.of('outlet', outletId)}`,
    figures: SALES,
    chart: 'ranking',
  },
  'order-type': {cube: 'type', by: ['key'], label: asWord, figures: SALES, chart: 'donut'},
  'payment-type': {
    cube: 'tender',
    by: ['key'],
    label: asWord,
    figures: ['total', 'orders'],
    chart: 'donut',
  },
  hour: {
    cube: 'hour',
    by: ['outletId', 'key'],
    keyOf: ({outletId, key}, {outlets}) =>
      twoDigits(wallClock(Number(key) * HOUR_MS, outlets.get(outletId)?.timeZone ?? 'WIB').hour()),
    label: hour => `${hour}.00`,
    figures: SALES,
    chart: 'bars',
    timeline: () => Array.from({length: 24}, (_, hour) => twoDigits(hour)),
  },
  tax: {
    cube: 'type',
    by: ['day', 'outletId'],
    keyOf: ({day, outletId}) => `${day.slice(0, 7)}:${outletId}`,
    label: (_, names, {language}, {day, outletId}) =>
      `${formatMonth(day, language)} · ${names.of('outlet', outletId)}`,
    within(key, query) {
      const [month, outlets] = halves(key);
      return {...overlapOf(periodAround(`${month}-01`, 'month'), query), outlets};
    },
    figures: ['tax', 'net', 'fees', 'total', 'orders'],
    main: 'tax',
    chart: 'ranking',
  },
  discount: {
    cube: 'offer',
    by: ['key'],
    label(key, names) {
      const [use, id] = halves(key);
      return `${names.of('promotion', id)} · ${names.word(use as Word)}`;
    },
    figures: ['discount', 'orders'],
    main: 'discount',
    chart: 'ranking',
    partial: true,
  },
  fee: {
    cube: 'fee',
    by: ['key'],
    label: (id, names) => (id === REFUNDED_FEES ? names.word(id) : names.of('fee', id)),
    figures: ['fees', 'orders'],
    main: 'fees',
    chart: 'ranking',
    partial: true,
  },
  commission: {...cashier, figures: ['commission', 'net', 'orders'], main: 'commission'},
};

import * as z from 'zod';
import * as field from '../records/fields';
import type {TimeZone} from '../time';
import type {Figures} from './measures';
import {PERIODS, type DayRange} from './ranges';

/** These add up to one total, whichever is chosen. */
export const DIMENSIONS = [
  'day',
  'period',
  'customer',
  'category',
  'product',
  'outlet',
  'cashier',
  'terminal',
  'order-type',
  'payment-type',
] as const;
const ROLLUP_REPORTS = [
  ...DIMENSIONS,
  'variant',
  'hour',
  'tax',
  'discount',
  'fee',
  'commission',
] as const;
const LISTINGS = [
  'shift',
  'void-refund',
  'cash',
  'stock-movement',
  'stock-value',
  'purchase',
  'points',
] as const;
export const REPORT_TYPES = [...ROLLUP_REPORTS, 'transaction', ...LISTINGS] as const;
export type RollupType = (typeof ROLLUP_REPORTS)[number];
export type ListingType = (typeof LISTINGS)[number];
export type ReportType = (typeof REPORT_TYPES)[number];

/** Every column of every report, and what its cells hold. Quantities are thousandths. */
export const COLUMNS = {
  label: 'text',
  outlet: 'text',
  terminal: 'text',
  by: 'text',
  customer: 'text',
  kind: 'text',
  reason: 'text',
  at: 'time',
  closedAt: 'time',
  orders: 'count',
  receipts: 'count',
  points: 'count',
  qtyMilli: 'quantity',
  purchasedMilli: 'quantity',
  soldMilli: 'quantity',
  returnedMilli: 'quantity',
  transferredInMilli: 'quantity',
  transferredOutMilli: 'quantity',
  adjustedMilli: 'quantity',
  recountedMilli: 'quantity',
  gross: 'money',
  discount: 'money',
  refunds: 'money',
  net: 'money',
  fees: 'money',
  tax: 'money',
  total: 'money',
  cost: 'money',
  profit: 'money',
  commission: 'money',
  average: 'price',
  unitCost: 'price',
  value: 'money',
  openingCash: 'money',
  cash: 'money',
  card: 'money',
  transfer: 'money',
  qris: 'money',
  cashIn: 'money',
  cashOut: 'money',
  expectedCash: 'money',
  countedCash: 'money',
  difference: 'money',
} as const;
export type Column = keyof typeof COLUMNS;
export type ColumnFormat = (typeof COLUMNS)[Column];
export type Cell = string | number | null;

export const MOST_REPORT_ROWS = 100_000;

export const reportDay = field.day.refine(day => day >= '1900', 'must not be before 1900');

export const reportQuerySchema = z
  .object({
    from: reportDay,
    to: reportDay,
    outlets: field.text(20_000).optional().describe('Outlet ids, separated by commas.'),
    period: z.enum(PERIODS).default('month').describe('For the period report.'),
    of: z
      .enum([...ROLLUP_REPORTS, 'shift'])
      .optional()
      .describe('For transactions: the report whose row `key` is to be opened.'),
    key: field.text(100).optional().describe('With `of`, a row. For variants, a product.'),
    language: z.enum(['en', 'id']).default('en'),
    search: field.label.default(''),
    sort: z.enum(Object.keys(COLUMNS) as Column[]).optional(),
    order: z.enum(['asc', 'desc']).optional(),
    offset: z.coerce.number<number>().int().min(0).default(0),
    limit: z.coerce.number<number>().int().min(1).max(MOST_REPORT_ROWS).default(500),
  })
  .refine(({from, to}) => from <= to, {path: ['from'], message: 'must not be after `to`'})
  .refine(({of, key}) => of === undefined || key !== undefined, {
    path: ['key'],
    message: 'is needed with `of`',
  });
export type ReportRequest = z.input<typeof reportQuerySchema>;
export type ReportQuery = z.output<typeof reportQuerySchema>;

export type Totals = Partial<Record<Column | keyof Figures, number | null>>;

export interface ReportRow extends Partial<Record<Column, Cell>> {
  key: string;
  label: string;
  /** The report's main figure in the range that it is compared with. */
  previous?: number;
  /** The zone in which the row's times are shown. */
  timeZone?: TimeZone;
  /** The sale whose receipt the row opens. */
  saleId?: string;
  refundId?: string;
  /** Narrows the range or the outlets for the sales behind the row. */
  within?: Partial<DayRange> & {outlets?: string};
}

export interface ChartPoint {
  key: string;
  label: string;
  value: number;
  previous?: number;
  /** Its time has not come, so a line stops before it. */
  toCome?: boolean;
}

export interface ReportReply {
  rows: ReportRow[];
  /** Of the whole report, whatever the page and the search. */
  totals: Totals;
  previous: (DayRange & {totals: Totals}) | null;
  chart: ChartPoint[];
  /** How many rows match the search, over all pages. */
  count: number;
  /** The `offset` of the next page; null on the last. */
  next: number | null;
}

import {
  formatTime,
  HUNDRED_PERCENT,
  ONE_UNIT,
  type CsvCell,
  type Kind,
  type Language,
  type Rate,
  type Records,
} from '@pos/core';
import type {Names} from './names';

type Words = [english: string, indonesian: string];
type Value = CsvCell | boolean | undefined;

export type Column<Row> = [...Words, value: (row: Row, names: Names) => Value];

/** One CSV file, made from the records of one kind. */
export interface Sheet {
  kind: Kind;
  file(language: Language): string;
  header(language: Language): string[];
  rows(record: unknown, names: Names, language: Language): CsvCell[][];
}

const inLanguage = ([english, indonesian]: [...Words, ...unknown[]], language: Language) =>
  language === 'id' ? indonesian : english;

const cellOf = (value: Value, language: Language): CsvCell =>
  typeof value === 'boolean'
    ? inLanguage(value ? ['yes', 'ya'] : ['no', 'tidak'], language)
    : (value ?? null);

/** A file with any number of rows for each record. */
export function detailSheet<K extends Kind, Row>(
  file: Words,
  kind: K,
  rowsOf: (record: Records[K]) => Row[],
  columns: NoInfer<Column<Row>[]>,
): Sheet {
  return {
    kind,
    file: language => `${inLanguage(file, language)}.csv`,
    header: language => columns.map(column => inLanguage(column, language)),
    rows: (record, names, language) =>
      rowsOf(record as Records[K]).map(row =>
        columns.map(([, , value]) => cellOf(value(row, names), language)),
      ),
  };
}

export const sheet = <K extends Kind>(file: Words, kind: K, columns: Column<Records[K]>[]) =>
  detailSheet(file, kind, (record: Records[K]) => [record], columns);

export const units = (qtyMilli: number) => qtyMilli / ONE_UNIT;
export const percent = (bps: number) => (bps * 100) / HUNDRED_PERCENT;

export const ID: Column<{id: string}> = ['ID', 'ID', row => row.id];
export const NAME: Column<{name: string}> = ['Name', 'Nama', row => row.name];
export const HIDDEN: Column<{hidden: boolean}> = ['Deleted', 'Dihapus', row => row.hidden];
export const ACTIVE: Column<{active: boolean}> = ['Active', 'Aktif', row => row.active];
export const REASON: Column<{reason: string}> = ['Reason', 'Alasan', row => row.reason];
export const BY: Column<{by: string}> = ['By', 'Oleh', (row, names) => names.of(row.by)];
export const OUTLET: Column<{outletId: string}> = [
  'Outlet',
  'Outlet',
  (row, names) => names.of(row.outletId),
];

export const WHEN_AND_WHERE: Column<{day: string; at: number; outletId: string}>[] = [
  ['Business day', 'Hari usaha', row => row.day],
  ['Time', 'Waktu', (row, names) => formatTime(row.at, names.zoneOf(row.outletId))],
  OUTLET,
];

export const percentIn = (rate: Rate | null) => (rate?.kind === 'pct' ? percent(rate.value) : null);
export const fixedIn = (rate: Rate | null) => (rate?.kind === 'fixed' ? rate.value : null);

export const RATE: Column<Rate>[] = [
  ['Percent', 'Persen', percentIn],
  ['Fixed amount', 'Nominal tetap', fixedIn],
];

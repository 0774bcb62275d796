import * as z from 'zod';
import * as field from '../../records/fields';

export const CATALOGUE_FILE = {rows: 100_000, bytes: 30_000_000, listedProblems: 1000} as const;

export const CATALOGUE_FORMATS = ['own', 'loyverse'] as const;
export type CatalogueFormat = (typeof CATALOGUE_FORMATS)[number];

export const importRequestSchema = z.object({
  csv: z.string(),
  /** Takes the stock, costs and availability for which the file names no outlet. */
  outletId: field.id,
  /** Where a store in the file goes, if not to the outlet of its name. Null leaves it out. */
  stores: z
    .array(z.object({name: field.label, outletId: field.id.nullable()}))
    .max(500)
    .default([]),
  /** Otherwise the file's stock and costs only fill in what the outlet does not know yet. */
  replaceStock: z.boolean().default(false),
});
export type ImportRequest = z.output<typeof importRequestSchema>;

export type ProblemCode =
  | 'not_utf8'
  | 'too_long'
  | 'too_large'
  | 'bad_id'
  | 'bad_money'
  | 'fraction_of_rupiah'
  | 'bad_quantity'
  | 'unclear_quantity'
  | 'bad_flag'
  | 'bad_commission'
  | 'rounded_code'
  | 'extra_cells'
  | 'not_a_product'
  | 'no_name'
  | 'no_variant_name'
  | 'repeated'
  | 'rows_disagree'
  | 'uneven_prices'
  | 'too_many_variants';

/** Why a product was left out. `row` counts as a spreadsheet does. */
export interface RowProblem {
  row: number;
  code: ProblemCode;
  column: string;
  value: string;
}

export interface ImportPreview {
  format: CatalogueFormat;
  added: number;
  changed: number;
  /** Changed products that get another name, which may mean that the file reuses a SKU. */
  renamed: number;
  unchanged: number;
  skipped: number;
  /** New products that could not be sold yet. */
  unpriced: number;
  newCategories: number;
  newLevels: string[];
  stores: ImportRequest['stores'];
  ignoredColumns: string[];
  /** Stock figures and costs that will be set, and those that differ but stay as they are. */
  stockSet: number;
  stockKept: number;
  /** The first products that would be added or changed. */
  sample: {row: number; name: string; variants: number; price: number | null; isNew: boolean}[];
  problems: RowProblem[];
  problemCount: number;
}

export interface ImportProgress {
  importId: string;
  /** An import that stopped part-way is finished by importing the file again. */
  state: 'running' | 'done' | 'stopped';
  done: number;
  total: number;
}

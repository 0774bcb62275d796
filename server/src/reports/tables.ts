import type {Cube, Measures} from '@pos/core';
import {sql, SqliteAdapter, type Migration} from 'kysely';

/** The `outlet_id` of the rows that sum every outlet. */
export const EVERY_OUTLET = '*';

/** Only these cubes have enough rows in a day to need a sum over the outlets. */
export const isSummedOverOutlets = (cube: Cube) => cube === 'item';

export const PLACE_COLUMNS = [
  'business_id',
  'cube',
  'grain',
  'day',
  'outlet_id',
  'key',
  'part',
] as const;

export interface RollupRow extends Measures {
  business_id: string;
  cube: Cube;
  grain: 'd' | 'm';
  /** For a month, its first day. */
  day: string;
  outlet_id: string;
  key: string;
  part: string;
}

declare module '../db/tables' {
  interface Tables {
    /** Sums of sales and refunds. They hold ids, never names, and can be rebuilt from `records`. */
    rollups: RollupRow;
  }
}

export const reportMigrations: Record<string, Migration> = {
  '060_rollups': {
    async up(db) {
      const onSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
      const places = ['business_id', 'cube', 'grain', 'day', 'outlet_id', 'key', 'part'];
      const measures = `orders returns qtyMilli gross discount refunds fees tax total commission
        cost uncosted uncostedNet`.split(/\s+/);
      // Ids are compared byte by byte, which is several times faster than by locale.
      const text = onSqlite ? sql`text` : sql`text collate "C"`;
      let table = db.schema.createTable('rollups');
      for (const name of places) table = table.addColumn(name, text, column => column.notNull());
      for (const name of measures)
        table = table.addColumn(name, 'bigint', column => column.notNull());
      await table
        .addPrimaryKeyConstraint('rollups_key', places as never[])
        // A report reads one run of the key, and rows are updated far more often than added.
        .modifyEnd(onSqlite ? sql`without rowid` : sql`with (fillfactor = 80)`)
        .execute();
    },
  },
};

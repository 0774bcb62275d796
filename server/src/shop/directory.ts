import {Refusal} from '@pos/core';
import type {Migration} from 'kysely';
import type {Db} from '../db/tables';
import type {Projection} from '../records/recordTable';

declare module '../db/tables' {
  interface Tables {
    /** Public links name only an outlet. This says whose it is. */
    outlet_directory: {business_id: string; outlet_id: string};
  }
}

export const directoryMigrations: Record<string, Migration> = {
  '003_outlet_directory': {
    up: ({schema}) =>
      schema
        .createTable('outlet_directory')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('outlet_id', 'text', column => column.notNull().unique())
        .addPrimaryKeyConstraint('outlet_directory_key', ['business_id', 'outlet_id'])
        .execute(),
  },
};

export async function businessOfOutlet(db: Db, outletId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('outlet_directory')
    .select('business_id')
    .where('outlet_id', '=', outletId)
    .executeTakeFirst();
  return row?.business_id;
}

/** Devices choose outlet ids, so without this one business could take another's shop and topic. */
export const listOutlets: Projection = async (db, businessId, changes) => {
  for (const {kind, id, before} of changes) {
    if (kind !== 'outlet' || before) continue;
    await db
      .insertInto('outlet_directory')
      .values({business_id: businessId, outlet_id: id})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    if ((await businessOfOutlet(db, id)) !== businessId) throw new Refusal('not_allowed');
  }
};

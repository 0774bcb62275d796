import {FactSheet, MEASURES, type Fact} from '@pos/core';
import {sql} from 'kysely';
import {insertRows} from '../db/insertRows';
import type {Db} from '../db/tables';
import type {Projection} from '../records/recordTable';
import {EVERY_OUTLET, isSummedOverOutlets, PLACE_COLUMNS, type RollupRow} from './tables';

const ADD_TO_ROW = Object.fromEntries(
  MEASURES.map(name => [name, sql.raw<number>(`rollups."${name}" + excluded."${name}"`)]),
);

/** Adds the sheet's facts to their days and months, in one statement. */
export function addToRollups(db: Db, businessId: string, sheet: FactSheet): Promise<void> {
  const overOutlets = new FactSheet();
  const days = sheet.facts();
  for (const fact of days)
    if (isSummedOverOutlets(fact.cube)) overOutlets.add(fact, 1, fact.day, EVERY_OUTLET);
  for (const fact of overOutlets.facts()) days.push(fact);
  const months = new FactSheet();
  for (const fact of days) months.add(fact, 1, `${fact.day.slice(0, 7)}-01`);

  const rowOf =
    (grain: RollupRow['grain']) =>
    ({cube, day, outletId, key, part, measures}: Fact): RollupRow => ({
      business_id: businessId,
      cube,
      grain,
      day,
      outlet_id: outletId,
      key,
      part,
      ...measures,
    });
  return insertRows(db, [...days.map(rowOf('d')), ...months.facts().map(rowOf('m'))], rows =>
    db
      .insertInto('rollups')
      .values(rows)
      .onConflict(conflict => conflict.columns(PLACE_COLUMNS).doUpdateSet(ADD_TO_ROW)),
  );
}

/** Takes each changed sale or refund out as it was and puts it in as it is. */
export const projectRollups: Projection = (db, businessId, changes) => {
  const sheet = new FactSheet();
  for (const change of changes) {
    if (change.kind !== 'sale' && change.kind !== 'refund') continue;
    if (change.before) sheet.addEntry(change.before, -1);
    if (change.after) sheet.addEntry(change.after);
  }
  return addToRollups(db, businessId, sheet);
};

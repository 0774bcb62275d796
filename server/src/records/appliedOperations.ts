import {chunks} from '../db/chunks';
import {insertRows} from '../db/insertRows';
import type {Tables} from '../db/tables';
import type {Transaction} from './bookkeeper';

export type AppliedOperation = Omit<Tables['operations'], 'business_id'>;

export async function findApplied(
  {db, businessId}: Transaction,
  ids: string[],
): Promise<Set<string>> {
  const applied = new Set<string>();
  for (const some of chunks(ids)) {
    const rows = await db
      .selectFrom('operations')
      .select('id')
      .where('business_id', '=', businessId)
      .where('id', 'in', some)
      .execute();
    for (const {id} of rows) applied.add(id);
  }
  return applied;
}

export async function rememberApplied(
  {db, businessId}: Transaction,
  operations: AppliedOperation[],
) {
  const rows = operations.map(operation => ({business_id: businessId, ...operation}));
  await insertRows(db, rows, some => db.insertInto('operations').values(some));
}

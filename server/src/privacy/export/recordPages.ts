import {setImmediate} from 'node:timers/promises';
import type {Kind, Records} from '@pos/core';
import {chunks} from '../../db/chunks';
import type {Db} from '../../db/tables';
import {recordFrom, selectRecords} from '../../records/read';

const PAGE_SIZE = 100;

/** Every record of a kind, oldest day first, in pages small enough to let sales in between. */
export async function* recordsOf<K extends Kind>(
  db: Db,
  businessId: string,
  kind: K,
): AsyncGenerator<Records[K][]> {
  const ofKind = db
    .selectFrom('records')
    .where('business_id', '=', businessId)
    .where('kind', '=', kind);

  async function* filedOn(day: string | null) {
    const listed = await ofKind
      .select('key')
      .where('day', day === null ? 'is' : '=', day)
      .orderBy('at')
      .orderBy('seq')
      .execute();
    const keysInOrder = listed.map(row => row.key);
    for (const keys of chunks(keysInOrder, PAGE_SIZE)) {
      const rows = await selectRecords(db, businessId).where('key', 'in', keys).execute();
      const byKey = new Map(rows.map(row => [row.key, row]));
      yield keys.flatMap(key => byKey.get(key) ?? []).map(recordFrom<K>);
      await setImmediate();
    }
  }

  const dayAfter = async (day: string) =>
    (await ofKind.select('day').where('day', '>', day).orderBy('day').limit(1).executeTakeFirst())
      ?.day;
  for (let day = await dayAfter(''); day; day = await dayAfter(day)) yield* filedOn(day);
  yield* filedOn(null);
}

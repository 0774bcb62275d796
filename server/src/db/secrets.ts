import {randomBytes} from 'node:crypto';
import type {Db} from './tables';

/** Made on first use, and shared by every server process on the database. */
export async function sharedSecret(db: Db, name: string): Promise<string> {
  await db
    .insertInto('secrets')
    .values({name, value: randomBytes(48).toString('base64url')})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return row.value;
}

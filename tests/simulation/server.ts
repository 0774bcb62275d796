import {sql} from 'kysely';
import {insertRows} from '../../server/src/db/insertRows';
import {markRestored} from '../../server/src/backup/restore';
import {buildApi} from '../../server/src/http/buildApi';
import {openServices} from '../../server/src/services';

export type SimulatedServer = Awaited<ReturnType<typeof openSimulatedServer>>;

/** The real server, with no socket and with a clock that only the simulation moves. */
export async function openSimulatedServer(env: NodeJS.ProcessEnv) {
  const clock = {now: 0};
  const services = await openServices({env, embedded: 'memory', now: () => clock.now});
  const api = await buildApi(services);
  await api.ready();
  const {db} = services;
  const tables = (await db.introspection.getTables())
    .filter(({name, columns}) => name !== 'accounts' && columns.some(c => c.name === 'business_id'))
    .map(({name}) => name as 'records');

  /** Backs one business up, and returns the function that restores it. Sign-ins are left alone. */
  async function backUp(businessId: string) {
    const ofBusiness = sql<boolean>`business_id = ${businessId}`;
    const {counter} = await db
      .selectFrom('businesses')
      .select('counter')
      .where('id', '=', businessId)
      .executeTakeFirstOrThrow();
    const saved = await Promise.all(
      tables.map(async table => ({
        table,
        rows: await db.selectFrom(table).selectAll().where(ofBusiness).execute(),
      })),
    );
    return async () => {
      for (const {table, rows} of saved) {
        await db.deleteFrom(table).where(ofBusiness).execute();
        await insertRows(db, rows, some => db.insertInto(table).values(some));
      }
      await db.updateTable('businesses').set({counter}).where('id', '=', businessId).execute();
      await markRestored(services);
    };
  }

  return {
    api,
    services,
    clock,
    backUp,
    async close() {
      await api.close();
      await services.close();
    },
  };
}

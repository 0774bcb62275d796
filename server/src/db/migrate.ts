import {Migrator, type Migration} from 'kysely';
import {OperatorError} from '../settings';
import type {Db} from './tables';

export async function migrate(db: Db, migrations: Record<string, Migration>): Promise<void> {
  const provider = {getMigrations: () => Promise.resolve(migrations)};
  const {error} = await new Migrator({
    db,
    provider,
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error instanceof Error && error.message.includes('corrupted migrations')) {
    throw new OperatorError('This database was written by a newer release. Upgrade the server.');
  }
  if (error) throw error;
}

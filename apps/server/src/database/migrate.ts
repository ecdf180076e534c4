import { Migrator } from 'kysely';
import type { Database } from './database.ts';
import { MIGRATIONS } from './schema.ts';

/** Kysely migrates in one transaction under an advisory lock, so servers may start together. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}

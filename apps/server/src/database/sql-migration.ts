import { type Migration, sql } from 'kysely';

/** Migrations only go forward: a mistake is undone by the next one, or by restoring a backup. */
export function sqlMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

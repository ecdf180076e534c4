import { sql } from 'kysely';
import { StartupError } from '../startup-error.ts';
import { type Database, openDatabase } from './database.ts';
import { errorCode } from './failures.ts';

/** Opens the database for a command, which has no use in going on if it does not answer. */
export async function reachDatabase(url: string): Promise<Database> {
  const db = openDatabase(url);
  await sql`select 1`.execute(db).catch(async (cause: Error) => {
    await db.destroy();
    const reason = cause.message || errorCode(cause);
    throw new StartupError(`PostgreSQL cannot be reached (${reason}): start it, or set DATABASE_URL to its address.`, {
      cause,
    });
  });
  return db;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../src/database/database.ts';

const POLL_INTERVAL_MS = 20;

/**
 * Starts `operation`, and runs `injectFault` at a known point of it: while its write to `table` waits for a lock.
 * Settles as `operation` does.
 */
export async function interruptWrite<Result>(
  db: Database,
  table: string,
  operation: () => Promise<Result>,
  injectFault: (lockHolder: Database) => Promise<unknown>,
): Promise<Result> {
  const { result } = await db.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);
    const result = operation();
    const settled = Promise.allSettled([result]).then(() => 'settled');
    while (!(await hasBlockedWrite(transaction, table))) {
      const state = await Promise.race([settled, sleep(POLL_INTERVAL_MS)]);
      if (state === 'settled') throw new Error(`The operation ended without writing to ${table}.`);
    }
    await injectFault(transaction);
    return { result };
  });
  return result;
}

async function hasBlockedWrite(db: Database, table: string): Promise<boolean> {
  const { rows } = await sql`
    select pid from pg_locks
    where not granted and relation = ${table}::regclass
      and database = (select oid from pg_database where datname = current_database())`.execute(db);
  return rows.length > 0;
}

/** Terminates every other client of the database that `db` is connected to, and of that database alone. */
export async function terminateOtherConnections(db: Database): Promise<void> {
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(db);
}

import type { Database } from './database.ts';

/** Runs `read` in a repeatable-read transaction, so that all its queries see the same committed state. */
export function readInSnapshot<Result>(db: Database, read: (snapshot: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

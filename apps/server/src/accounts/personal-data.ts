import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { readInSnapshot } from '../database/snapshot.ts';
import type { Services } from '../services.ts';
import { cancelCodes } from './codes.ts';
import type { User } from './users.ts';

/** A user's rows, by table: exactly those that deletion removes. PostgreSQL lists the tables, so none is forgotten. */
export function readPersonalData(db: Database, userId: string): Promise<Record<string, unknown[]>> {
  return readInSnapshot(db, async (snapshot) => {
    const links = await sql<{ name: string; userColumn: string }>`
      select conrelid::regclass::text as name, attname as user_column
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid = 'users'::regclass and confdeltype = 'c' and conparentid = 0
      order by name`.execute(snapshot);

    const data: Record<string, unknown[]> = {};
    for (const { name, userColumn } of links.rows) {
      const { rows } = await sql`select * from ${sql.table(name)} where ${sql.ref(userColumn)} = ${userId}`.execute(
        snapshot,
      );
      data[name] = rows;
    }
    return data;
  });
}

/** Foreign keys take the user's rows with them, and unlink their sessions. */
export function deleteAccount(services: Services, user: User): Promise<void> {
  return services.db.transaction().execute(async (db) => {
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    await cancelCodes({ ...services, db }, user.email);
  });
}

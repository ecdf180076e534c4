import { sql } from 'kysely';
import type { Database } from '../src/database/database.ts';

/** Every table, whoever added it. Partitions are read through their parent. */
export async function listTables(db: Database) {
  const { rows } = await sql<{ name: string; isPersonal: boolean }>`
    select relname as name,
      relname = 'users' or exists (select from pg_attribute where attrelid = oid and attname = 'user_id') as is_personal
    from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition
    order by relname`.execute(db);
  return rows;
}

export async function tablesHolding(db: Database, text: string) {
  const holding: string[] = [];
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select from ${sql.table(name)} as t where strpos(t::text, ${text}) > 0`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

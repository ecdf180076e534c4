import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './schema.ts';

/** The pool, or a transaction. Names are camelCase in queries and results, and snake_case in raw SQL. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export function openDatabase(url: string): Database {
  const types = new pg.TypeOverrides();
  // pg would read a calendar day as local midnight, and a count as a string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // A dropped connection fails its own query and is replaced. Unheard, these events would end the process too.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

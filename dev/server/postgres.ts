import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { type Database, openDatabase } from '@cahier/server/database/database';
import { errorCode } from '@cahier/server/database/failures';
import { migrate } from '@cahier/server/database/migrate';
import { reachDatabase } from '@cahier/server/database/reach-database';
import { type RawBuilder, sql } from 'kysely';

const NO_SUCH_DATABASE = '3D000';
const EMPTY_TEMPLATE = 'template0';

/** A database on the server of DATABASE_URL, or else on that of the PG* variables, which pg reads itself. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://');
  url.pathname = `/${name}`;
  const namesUser = url.username || url.searchParams.has('user') || process.env.PGUSER;
  // pg's own default is $USER, which containers leave unset.
  if (!namesUser) url.searchParams.set('user', userInfo().username);
  return url.href;
}

async function administer(statement: RawBuilder<unknown>): Promise<void> {
  const db = await reachDatabase(databaseUrl('postgres'));
  await statement.execute(db.withoutPlugins()).finally(() => db.destroy());
}

const createDatabase = (name: string, template = EMPTY_TEMPLATE): Promise<void> =>
  administer(sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`);

export function dropDatabase(name: string): Promise<void> {
  return administer(sql`drop database if exists ${sql.id(name)} with (force)`);
}

export async function reachOrCreateDatabase(name: string): Promise<Database> {
  try {
    return await reachDatabase(databaseUrl(name));
  } catch (error) {
    if (!(error instanceof Error) || errorCode(error.cause) !== NO_SUCH_DATABASE) throw error;
    await createDatabase(name);
    return reachDatabase(databaseUrl(name));
  }
}

export interface ScratchDatabase {
  db: Database;
  url: string;
  drop: () => Promise<void>;
}

/** A throw-away database for a test or a benchmark. It starts as a copy of `template`. */
export async function createScratchDatabase({
  migrated = true,
  template = EMPTY_TEMPLATE,
} = {}): Promise<ScratchDatabase> {
  const name = `cahier_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  const url = databaseUrl(name);
  const db = openDatabase(url);
  if (migrated) await migrate(db);
  return { db, url, drop: () => db.destroy().then(() => dropDatabase(name)) };
}

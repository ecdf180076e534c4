import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { authClient } from '../../test/auth.ts';
import { PRIVATE_MARKER } from '../../test/busy-student.ts';
import { useTestServer } from '../../test/test-server.ts';
import { recompileStale } from '../publishing/recompile.ts';
import { migrate } from './migrate.ts';

const DUMP_PATH = join(__dirname, '../../test/released/database-007.sql');

const server = useTestServer();
let newDatabaseSchema;

/** Every column, index and constraint. */
async function describeSchema() {
  const { rows } = await sql<{ definition: string }>`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as definition
      from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace
    order by definition`.execute(server.db);
  return rows.map((row) => row.definition);
}

const signInAsStudent = async () => (await authClient(server).signIn('lea@example.com')).json();

beforeAll(async () => {
  newDatabaseSchema = await describeSchema();
  await sql.raw(`drop schema public cascade; create schema public; ${await readFile(DUMP_PATH)}`).execute(server.db);
  await migrate(server.db);
  await recompileStale(server.services);
});

test('a migrated database has the schema of a new one, so no released migration was edited', async () => {
  expect(await describeSchema()).toEqual(newDatabaseSchema);
});

test('a student signs in with the stored password and pulls their records', async () => {
  const body = { cursor: null, writes: [] };
  const reply = await server.request('POST', '/api/sync', { as: await signInAsStudent(), body });
  expect(reply.json().records).toMatchObject([{ entity: 'progress', value: { itemId: PRIVATE_MARKER } }]);
});

test('a subscriber keeps their premium content', async () => {
  const reply = await server.request('GET', '/api/chapters/ln/pack', { as: await signInAsStudent() });
  expect(reply.body).toContain('licornes');
});

test('an author’s item keeps its published version and its draft', async () => {
  const as = await server.signIn({ email: 'prof@example.com' });
  const item = await server.request('GET', '/api/authoring/items/suites-cours', { as });
  const pack = await server.request('GET', '/api/chapters/suites/pack');
  expect(item.json().draft.body).toBe('Un brouillon.');
  expect(pack.body).toContain('On pose');
});

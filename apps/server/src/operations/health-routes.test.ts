import { sql } from 'kysely';
import { databaseUrl } from '../../../../dev/server/postgres.ts';
import { useTestServer } from '../../test/test-server.ts';
import { createServer } from '../create-server.ts';
import { openDatabase } from '../database/database.ts';

const server = useTestServer();

test('a server with no database is alive but not ready', async () => {
  const db = openDatabase(databaseUrl('cahier_never_created'));
  const app = createServer({ ...server.services, db });
  expect((await app.inject('/api/health')).statusCode).toBe(200);
  expect((await app.inject('/api/ready')).statusCode).toBe(503);
  await db.destroy();
});

test('a server is ready again after its connection was dropped', async () => {
  await expect(sql`select pg_terminate_backend(pg_backend_pid())`.execute(server.db)).rejects.toThrow();
  // The first request may still be handed the dying connection.
  expect([200, 503]).toContain((await server.request('GET', '/api/ready')).statusCode);
  expect((await server.request('GET', '/api/ready')).statusCode).toBe(200);
});

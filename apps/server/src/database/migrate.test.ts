import { sql } from 'kysely';
import { createScratchDatabase } from '../../../../dev/server/postgres.ts';
import { openDatabase } from './database.ts';
import { migrate } from './migrate.ts';
import { MIGRATIONS } from './schema.ts';

test('servers that start together on an empty database run each migration once', async () => {
  const { db, url, drop } = await createScratchDatabase({ migrated: false });
  const servers = [1, 2, 3, 4].map(() => openDatabase(url));
  try {
    await Promise.all(servers.map(migrate));
    const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
    expect(rows.map((row) => row.name)).toEqual(Object.keys(MIGRATIONS).sort());
  } finally {
    await Promise.all(servers.map((server) => server.destroy()));
    await drop();
  }
});

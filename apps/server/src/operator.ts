import { migrate } from './database/migrate.ts';
import { reachDatabase } from './database/reach-database.ts';
import { readCommand } from './operations/operator-commands.ts';
import { databaseSettings, readSettings } from './settings.ts';
import { exitWith } from './startup-error.ts';

// The entry point of `npm run operator`.

try {
  const command = readCommand(process.argv.slice(2));
  const db = await reachDatabase(readSettings(databaseSettings, process.env).DATABASE_URL);
  await migrate(db);
  console.log(await command(db));
  await db.destroy();
} catch (error) {
  exitWith(error);
}

import { parseArgs } from 'node:util';
import { databaseSettings, readSettings } from '@cahier/server/settings';
import { StartupError } from '@cahier/server/startup-error';
import { z } from 'zod';

const port = z.coerce.number('a port number').int().min(1).max(65535);

const devSettings = databaseSettings.partial().extend({
  PORT: port.default(3000),
  APP_PORT: port.default(8081),
  PGDATABASE: z.string().default('cahier_dev'),
  CONTENT_DIR: z.string().default('content'),
  CHAPTERS: z.string().optional(),
});

export interface DevOptions {
  /** Serve the local network, not only this computer. */
  lan: boolean;
  apiPort: number;
  appPort: number;
  databaseName: string;
  contentDirectory: string;
  /** Import these chapters alone. */
  chapters?: string[];
}

function readFlags(): { lan: boolean } {
  try {
    return parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  } catch {
    throw new StartupError('Usage: npm run dev [-- --lan]');
  }
}

export function readOptions(): DevOptions {
  const settings = readSettings(devSettings, process.env);
  const nameInUrl = decodeURIComponent(new URL(settings.DATABASE_URL ?? 'postgres://').pathname.slice(1));
  return {
    ...readFlags(),
    apiPort: settings.PORT,
    appPort: settings.APP_PORT,
    databaseName: nameInUrl || settings.PGDATABASE,
    contentDirectory: settings.CONTENT_DIR,
    chapters: settings.CHAPTERS?.split(/[\s,]+/),
  };
}

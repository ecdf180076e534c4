import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { compress } from '@cahier/server/http/precompressed';
import { generateServiceWorker } from '../web/service-worker.ts';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo.ts';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|webmanifest)$/;
/** Each worker loads its own Babel. */
const MAX_WORKERS = 8;

interface ExportOptions {
  brotliQuality?: number;
}

/**
 * Exports an Expo project as the server serves it: calling the API at its own origin, with its service worker, and
 * with each file compressed beside it. Expo wants `output` to be inside the project.
 */
export async function exportWeb(project: string, output: string, { brotliQuality }: ExportOptions = {}): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', resolve(output)];
  // Metro's default leaves one core idle, which is half of a two-core computer.
  args.push('--max-workers', String(Math.min(availableParallelism(), MAX_WORKERS)));
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: '' },
  });
  await generateServiceWorker(output);

  const names = await readdir(output, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(output, name));
  await Promise.all(
    files.map(async (file) => {
      const { br, gzip } = await compress(await readFile(file), brotliQuality);
      await Promise.all([writeFile(`${file}.br`, br), writeFile(`${file}.gz`, gzip)]);
    }),
  );
}

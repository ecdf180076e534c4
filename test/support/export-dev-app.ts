import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { exportWeb } from '../../tools/build/export-web.ts';

const EXPORTS = resolve('dev/mobile/dist');
const SOURCES = ['apps/mobile', 'dev/mobile', 'packages', 'tools/build', 'tools/web'];
const NOT_BUNDLED = /^(node_modules|dist|test|\..*)$|\.test\.|\.tsbuildinfo$/;
const KEPT_MS = 2 * 60 * 60 * 1000;

async function sourceFiles(directory: string): Promise<string[]> {
  const entries = (await readdir(directory, { withFileTypes: true })).filter(({ name }) => !NOT_BUNDLED.test(name));
  const nested = entries.map((entry) =>
    entry.isDirectory() ? sourceFiles(join(directory, entry.name)) : join(directory, entry.name),
  );
  return (await Promise.all(nested)).flat();
}

async function hashSources(): Promise<string> {
  const hash = createHash('sha256');
  const files = (await Promise.all(SOURCES.map(sourceFiles))).flat();
  for (const file of [...files.sort(), 'package-lock.json']) hash.update(file).update(await readFile(file));
  return hash.digest('hex').slice(0, 12);
}

async function removeOldExports(): Promise<void> {
  await mkdir(EXPORTS, { recursive: true });
  for (const name of await readdir(EXPORTS)) {
    const { mtimeMs } = await stat(join(EXPORTS, name));
    if (Date.now() - mtimeMs > KEPT_MS) await rm(join(EXPORTS, name), { recursive: true, force: true });
  }
}

/** The folder of the dev app's web export, which is made again only when its sources have changed. */
export async function exportDevApp(): Promise<string> {
  if (process.env.E2E_WEB_DIR) return resolve(process.env.E2E_WEB_DIR);
  const directory = join(EXPORTS, await hashSources());
  if (existsSync(directory)) return directory;

  console.error(`Exporting the dev app to ${directory}…`);
  await removeOldExports();
  // Renamed once complete, so that an interrupted or simultaneous run never serves half an export.
  const partial = join(EXPORTS, randomUUID());
  await exportWeb('dev/mobile', partial);
  if (!existsSync(directory)) await rename(partial, directory);
  return directory;
}

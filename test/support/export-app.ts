import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { exportWeb } from '../../tools/build/export-web.ts';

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

async function removeOldExports(exportsDirectory: string): Promise<void> {
  await mkdir(exportsDirectory, { recursive: true });
  for (const name of await readdir(exportsDirectory)) {
    const { mtimeMs } = await stat(join(exportsDirectory, name));
    if (Date.now() - mtimeMs > KEPT_MS) await rm(join(exportsDirectory, name), { recursive: true, force: true });
  }
}

/** The directory of a project's web export, which is made again only when its sources have changed. */
export async function exportApp(project: 'apps/mobile' | 'dev/mobile'): Promise<string> {
  const exportsDirectory = resolve(project, 'dist');
  const directory = join(exportsDirectory, await hashSources());
  if (existsSync(directory)) return directory;

  console.error(`Exporting ${project} to ${directory}…`);
  await removeOldExports(exportsDirectory);
  // Renamed once complete, so that an interrupted or simultaneous run never serves half an export.
  const partial = join(exportsDirectory, randomUUID());
  await exportWeb(project, partial);
  if (!existsSync(directory)) await rename(partial, directory);
  return directory;
}

export async function exportDevApp(): Promise<string> {
  return process.env.E2E_WEB_DIR ? resolve(process.env.E2E_WEB_DIR) : exportApp('dev/mobile');
}

import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const PROJECT_ROOT = join(import.meta.dirname, '../../..');

export interface ChecksBundle {
  /** A module whose default export is `findFaults`. */
  url: string;
  /** Changes with any code that the checks run, and with no other. */
  fingerprint: string;
  remove: () => Promise<void>;
}

/** Worker threads cannot load TypeScript, and one bundle loads and runs faster than its hundreds of modules. */
export async function bundleChecks(): Promise<ChecksBundle> {
  // Inside the project, so that the bundle resolves Pyodide, which loads files of its own.
  await mkdir(join(PROJECT_ROOT, '.cache'), { recursive: true });
  const outputDirectory = await mkdtemp(join(PROJECT_ROOT, '.cache/checks-'));
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: { checks: 'find-faults.ts', session: '../python/session.py' },
    outdir: outputDirectory,
    loader: { '.py': 'copy' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['pyodide'],
  });

  const bundlePath = join(outputDirectory, 'checks.js');
  const hash = createHash('sha256');
  for (const path of [bundlePath, join(outputDirectory, 'session.py'), join(PROJECT_ROOT, 'package-lock.json')]) {
    hash.update(await readFile(path));
  }
  return {
    url: pathToFileURL(bundlePath).href,
    fingerprint: hash.digest('hex'),
    remove: () => rm(outputDirectory, { recursive: true }),
  };
}

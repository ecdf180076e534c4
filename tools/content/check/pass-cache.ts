import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import type { Job } from './find-faults.ts';

export interface PassCache {
  has: (job: Job) => boolean;
  add: (job: Job) => Promise<void>;
}

const hashOf = (value: unknown) => createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);

/** The bundler finds exactly the sources that the checks import, so that an edit elsewhere forgets nothing. */
async function fingerprintChecks(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'find-faults.ts')],
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'own-code',
        setup: (bundler) =>
          bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
            path.startsWith('@cahier/') ? undefined : { external: true },
          ),
      },
    ],
  });
  const others = ['../python/session.py', '../../../package-lock.json'].map((path) =>
    readFile(join(import.meta.dirname, path), 'utf8'),
  );
  return hashOf([outputFiles.map(({ text }) => text), await Promise.all(others)]);
}

/** A pass is an empty file named by its hash, so that runs side by side need no lock. */
export async function openPassCache(directory: string): Promise<PassCache> {
  const checks = await fingerprintChecks();
  await mkdir(directory, { recursive: true });
  const pathOf = ({ item, seeds }: Job) => join(directory, hashOf([checks, item, item.type === 'drill' && seeds]));
  return { has: (job) => existsSync(pathOf(job)), add: (job) => writeFile(pathOf(job), '') };
}

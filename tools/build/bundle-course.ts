import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { readCourse } from '@cahier/server/catalogue/read-course';
import { createCompilerPool } from '@cahier/server/compiler/compiler-pool';
import { precompileItems } from '@cahier/server/compiler/precompiled';

/** No request waits on the build. On a busy computer, the default would expire while the threads start. */
const DEADLINE_MS = 300_000;

/** Copies the course and precompiles its items, with the worker that `bundleServer` wrote to `outputDirectory`. */
export async function bundleCourse(
  contentDirectory: string,
  outputDirectory: string,
  { threads }: { threads?: number } = {},
): Promise<{ itemCount: number; compiledCount: number }> {
  await cp(contentDirectory, join(outputDirectory, 'content'), { recursive: true });
  const { chapters } = await readCourse(join(outputDirectory, 'content'));
  const sources = chapters.flatMap(({ items }) => items.map(({ source }) => source));
  const pool = createCompilerPool(pathToFileURL(join(outputDirectory, 'worker.js')), {
    threads,
    deadlineMs: DEADLINE_MS,
  });
  const compiledDirectory = join(outputDirectory, 'compiled');
  await precompileItems(pool, sources, compiledDirectory).finally(() => pool.close());
  return { itemCount: sources.length, compiledCount: (await readdir(compiledDirectory)).length };
}

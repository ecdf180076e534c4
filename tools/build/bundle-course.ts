import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { readCourse } from '@cahier/server/catalogue/read-course';
import { createCompilerPool, type PoolOptions } from '@cahier/server/compiler/compiler-pool';
import { precompileItems } from '@cahier/server/compiler/precompiled';

/** Copies the course and precompiles its items, with the worker that `bundleServer` wrote to `outputDirectory`. */
export async function bundleCourse(
  contentDirectory: string,
  outputDirectory: string,
  poolOptions?: PoolOptions,
): Promise<{ itemCount: number; compiledCount: number }> {
  await cp(contentDirectory, join(outputDirectory, 'content'), { recursive: true });
  const { chapters } = await readCourse(join(outputDirectory, 'content'));
  const sources = chapters.flatMap(({ items }) => items.map(({ source }) => source));
  const pool = createCompilerPool(pathToFileURL(join(outputDirectory, 'worker.js')), poolOptions);
  const compiledDirectory = join(outputDirectory, 'compiled');
  await precompileItems(pool, sources, compiledDirectory).finally(() => pool.close());
  return { itemCount: sources.length, compiledCount: (await readdir(compiledDirectory)).length };
}

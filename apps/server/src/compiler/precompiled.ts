import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ItemSource } from '@cahier/core/content/source';
import stableStringify from 'fast-json-stable-stringify';
import pLimit from 'p-limit';
import { checkSource } from '../publishing/check-source.ts';
import { macrosUsedBy } from '../publishing/macros.ts';
import { SEEDS } from '../publishing/publish.ts';
import type { CompilerPool } from './compiler-pool.ts';
import type { Tasks } from './worker.ts';

// The build compiles the shipped course, so that a server imports it without starting a worker thread.

type CheckTask = Parameters<Tasks['check']>[0];

const MAX_OPEN_FILES = 16;

/** Covers every input of a check, so an edited source or a redefined macro misses the cache. */
function getCacheKey({ source, macros, seeds }: CheckTask): string {
  const inputs = stableStringify({ source, seeds, macros: macrosUsedBy(source.body, macros) });
  return createHash('sha256').update(inputs).digest('hex');
}

/** Writes a file for each source that passes its checks. The server checks the others again, and reports them. */
export async function precompileItems(pool: CompilerPool, sources: ItemSource[], directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await Promise.all(
    sources.map(async (source) => {
      const options = { macros: {}, seeds: SEEDS.course };
      const { columns, problems } = await checkSource(pool, source, options);
      const file = join(directory, getCacheKey({ source, ...options }));
      if (columns && problems.length === 0) await writeFile(file, columns.compiled);
    }),
  );
}

/** Answers a check from the files in `directory` when it can, and passes every other task to `pool`. */
export function addPrecompiledCache(pool: CompilerPool, directory: string): CompilerPool {
  const limitReads = pLimit(MAX_OPEN_FILES);

  async function runCheck(task: CheckTask): Promise<ReturnType<Tasks['check']>> {
    const compiled = await limitReads(() => readFile(join(directory, getCacheKey(task)))).catch(() => undefined);
    return compiled ? { compiled, problems: [] } : pool.run('check', task);
  }

  return {
    ...pool,
    run: ((name, task) =>
      name === 'check' ? runCheck(task as CheckTask) : pool.run(name, task)) as CompilerPool['run'],
  };
}

import { type CompilerPool, createCompilerPool, type PoolOptions } from '@cahier/server/compiler/compiler-pool';

/** A thread's first task includes transpiling the worker, which can pass the default timeout on a busy computer. */
const TASK_TIMEOUT_MS = 120_000;

/** The real pool, running the worker's TypeScript source where production runs its bundle. */
export function createSourceCompiler(options?: PoolOptions): CompilerPool {
  return createCompilerPool(new URL('./source-worker.js', import.meta.url), {
    deadlineMs: TASK_TIMEOUT_MS,
    ...options,
  });
}

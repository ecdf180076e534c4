import { type CompilerPool, createCompilerPool, type PoolOptions } from '@cahier/server/compiler/compiler-pool';

/** The real pool, running the worker's TypeScript source where production runs its bundle. */
export function createSourceCompiler(options?: PoolOptions): CompilerPool {
  return createCompilerPool(new URL('./source-worker.js', import.meta.url), options);
}

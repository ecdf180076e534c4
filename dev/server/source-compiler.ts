import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type CompilerPool, createCompilerPool, type PoolOptions } from '@cahier/server/compiler/compiler-pool';
import { buildSync } from 'esbuild';
import { SERVER_BUILD_OPTIONS, WORKER_ENTRY_POINT } from '../../tools/build/bundle-server.ts';

/** A thread's first task includes loading MathJax, which can pass the default timeout on a busy computer. */
const TASK_TIMEOUT_MS = 120_000;

/** Returns the path of a bundle that is deleted when this process exits. */
function bundleWorker(): string {
  // Inside the project, so that the bundle resolves its external packages.
  mkdirSync('.cache', { recursive: true });
  const outputDirectory = mkdtempSync(resolve('.cache/worker-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  buildSync({ ...SERVER_BUILD_OPTIONS, entryPoints: [WORKER_ENTRY_POINT], outdir: outputDirectory });
  return join(outputDirectory, 'worker.js');
}

/** Bundles the worker at most once. The path is in the environment, so that child processes reuse it. */
function ensureWorkerBundle(): string {
  process.env.COMPILER_WORKER_BUNDLE ??= bundleWorker();
  return process.env.COMPILER_WORKER_BUNDLE;
}

/** The real pool, on a bundle of the current sources. A thread loads that several times faster than TypeScript. */
export function createSourceCompiler(options?: PoolOptions): CompilerPool {
  return createCompilerPool(pathToFileURL(ensureWorkerBundle()), { deadlineMs: TASK_TIMEOUT_MS, ...options });
}

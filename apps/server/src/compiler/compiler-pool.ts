import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Tasks } from './worker.ts';

export interface CompilerPool {
  /** Rejects with a DeadlineError when the task takes too long. */
  run<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

export class DeadlineError extends Error {}

/** Each thread holds its own MathJax, so threads are capped, and end once idle. */
const MAX_THREADS = 8;
const IDLE_MS = 30_000;
/** Includes starting a thread. */
const DEADLINE_MS = 30_000;

export interface PoolOptions {
  threads?: number;
  deadlineMs?: number;
}

/** Compiles off the main thread, so that no text can hold up other requests. */
export function createCompilerPool(workerFile: URL, options: PoolOptions = {}): CompilerPool {
  const { threads = Math.min(availableParallelism(), MAX_THREADS), deadlineMs = DEADLINE_MS } = options;
  const pool = new Piscina({ minThreads: 0, maxThreads: threads, idleTimeout: IDLE_MS });
  // A thread that dies fails its own task and is replaced. Unheard, this event would end the process too.
  pool.on('error', () => {});
  // Tasks queue here, not in the pool, so that waiting for a thread does not count against the deadline.
  const limitTasks = pLimit(threads);
  // Checks arrive by the hundred. They enter that queue one for each thread, so a student's task overtakes the rest.
  const limitChecks = pLimit(threads);

  const runTask: CompilerPool['run'] = (name, task) =>
    limitTasks(() => {
      const signal = AbortSignal.timeout(deadlineMs);
      // With the file named here, a worker that cannot load fails the task at once, and says why.
      return pool.run({ name, task }, { filename: workerFile.href, signal }).catch((error: unknown) => {
        throw signal.aborted ? new DeadlineError(`${name} took more than ${deadlineMs} ms.`) : error;
      });
    });

  return {
    run: (name, task) => (name === 'check' ? limitChecks(() => runTask(name, task)) : runTask(name, task)),
    close: () => pool.destroy(),
  };
}

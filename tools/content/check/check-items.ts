import { availableParallelism } from 'node:os';
import type { Problem } from '@cahier/core/content/source';
import { locate, type CourseItem, type FileProblem } from '@cahier/server/catalogue/read-course';
import { Tinypool } from 'tinypool';
import type { Job } from './find-faults.ts';
import { openPassCache } from './pass-cache.ts';

/** A thread takes about as long to start as this many draws take to check. */
const DRAWS_PER_THREAD = 1000;

export async function checkItems(
  items: CourseItem[],
  { seeds, cacheDirectory }: { seeds: number; cacheDirectory: string },
): Promise<FileProblem[]> {
  const cache = await openPassCache(cacheDirectory);
  const jobOf = ({ source }: CourseItem): Job => ({ item: source, seeds });
  const pending = items.filter((item) => !cache.has(jobOf(item)));
  const problems: FileProblem[] = [];

  const check = async (item: CourseItem, findFaults: (job: Job) => Promise<Problem[]>) => {
    const faults = await findFaults(jobOf(item)).catch((error: Error) => [
      { line: 1, message: `The check itself failed: ${error.stack}` },
    ]);
    problems.push(...faults.map((fault) => locate(item, fault)));
    if (faults.length === 0) await cache.add(jobOf(item));
  };

  const draws = pending.reduce((total, { source }) => total + (source.type === 'drill' ? seeds : 1), 0);
  const threads = Math.min(availableParallelism(), Math.floor(draws / DRAWS_PER_THREAD));
  if (threads > 1) {
    const pool = new Tinypool({
      filename: new URL('worker.js', import.meta.url).href,
      minThreads: threads,
      maxThreads: threads,
    });
    await Promise.all(pending.map((item) => check(item, (job) => pool.run(job) as Promise<Problem[]>)));
    await pool.destroy();
  } else {
    // Imported late: when every item has passed before, neither MathJax nor the oracle needs to load.
    for (const item of pending) await check(item, (await import('./find-faults.ts')).default);
  }
  return problems;
}

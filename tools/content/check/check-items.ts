import { availableParallelism } from 'node:os';
import type { Problem } from '@cahier/core/content/source';
import { locate, type CourseItem, type FileProblem } from '@cahier/server/catalogue/read-course';
import { Tinypool } from 'tinypool';
import { bundleChecks, type ChecksBundle } from './bundle-checks.ts';
import type { Job } from './find-faults.ts';
import { openPassCache } from './pass-cache.ts';

/** A thread takes about as long to start as this many draws take to check. */
const DRAWS_PER_THREAD = 1000;

interface Options {
  seeds: number;
  cacheDirectory: string;
}

type FindFaults = (job: Job) => Promise<Problem[]>;

export async function checkItems(items: CourseItem[], options: Options): Promise<FileProblem[]> {
  const bundle = await bundleChecks();
  return runChecks(bundle, items, options).finally(bundle.remove);
}

async function runChecks(
  bundle: ChecksBundle,
  items: CourseItem[],
  { seeds, cacheDirectory }: Options,
): Promise<FileProblem[]> {
  const cache = await openPassCache(cacheDirectory, bundle.fingerprint);
  const jobOf = ({ source }: CourseItem): Job => ({ item: source, seeds });
  const pending = items.filter((item) => !cache.has(jobOf(item)));
  const problems: FileProblem[] = [];

  const check = async (item: CourseItem, findFaults: FindFaults) => {
    const faults = await findFaults(jobOf(item)).catch((error: Error) => [
      { line: 1, message: `The check itself failed: ${error.stack}` },
    ]);
    problems.push(...faults.map((fault) => locate(item, fault)));
    if (faults.length === 0) await cache.add(jobOf(item));
  };

  const draws = pending.reduce((total, { source }) => total + (source.type === 'drill' ? seeds : 1), 0);
  const threads = Math.min(availableParallelism(), Math.floor(draws / DRAWS_PER_THREAD));
  if (threads > 1) {
    const pool = new Tinypool({ filename: bundle.url, minThreads: threads, maxThreads: threads });
    await Promise.all(pending.map((item) => check(item, (job) => pool.run(job) as Promise<Problem[]>)));
    await pool.destroy();
  } else if (pending.length > 0) {
    const { default: findFaults } = (await import(bundle.url)) as { default: FindFaults };
    for (const item of pending) await check(item, findFaults);
  }
  return problems;
}

import { readCourse } from '@cahier/server/catalogue/read-course';
import fc from 'fast-check';
import { createTargets, type FuzzCase } from './targets.ts';

// `npm run fuzz -- [CPU seconds for each parser] [parser…]`. Prints a JSON line for each finding, and exits 1 if any.

const BATCH_SIZE = 50;
const MAX_CASE_CPU_MS = 2000;

function getCpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

function findFailure({ check }: FuzzCase): string | undefined {
  const startMs = getCpuMs();
  try {
    check();
  } catch (error) {
    return String(error instanceof Error ? error.stack : error)
      .split('\n', 4)
      .join('\n');
  }
  const cpuMs = Math.round(getCpuMs() - startMs);
  return cpuMs > MAX_CASE_CPU_MS ? `Took ${cpuMs} ms of CPU time` : undefined;
}

const [seconds = '30', ...selectedNames] = process.argv.slice(2);
const targets = createTargets(await readCourse('content'));

for (const name of selectedNames.length > 0 ? selectedNames : Object.keys(targets)) {
  const target = targets[name];
  if (!target || !(Number(seconds) > 0)) {
    throw new Error(`Usage: npm run fuzz -- SECONDS [${Object.keys(targets).join(' | ')}]…`);
  }
  const endMs = getCpuMs() + 1000 * Number(seconds);
  let caseCount = 0;
  for (; getCpuMs() < endMs; caseCount += BATCH_SIZE) {
    for (const fuzzCase of fc.sample(target, BATCH_SIZE)) {
      const failure = findFailure(fuzzCase);
      if (!failure) continue;
      console.log(JSON.stringify({ name, failure, input: fuzzCase.input }));
      process.exitCode = 1;
    }
  }
  console.error(`${name}: ${caseCount} cases`);
}

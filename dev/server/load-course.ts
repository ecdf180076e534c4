import { existsSync } from 'node:fs';
import { describeProblem, readCourse } from '@cahier/server/catalogue/read-course';
import { describeImport, type ImportReport, importCourse } from '@cahier/server/publishing/import-course';
import type { Services } from '@cahier/server/services';
import { StartupError } from '@cahier/server/startup-error';

function showProgress(done: number, total: number): void {
  const line = `Importing the course: ${done} of ${total} chapters`;
  if (process.stderr.isTTY) process.stderr.write(`${line}\r`);
  else if (done % 10 === 0) console.error(line);
}

/** Imports the course, and says on standard error how it goes. */
export async function loadCourse(services: Services, directories: string[], only?: string[]): Promise<ImportReport> {
  const missing = directories.find((directory) => !existsSync(directory));
  if (missing) throw new StartupError(`There is no course at ${missing}: that folder does not exist.`);

  const startedAt = performance.now();
  const report = await importCourse(services, await readCourse(directories, { only }), showProgress);
  console.error(`Course: ${describeImport(report)} (${((performance.now() - startedAt) / 1000).toFixed(1)} s)`);
  for (const problem of report.problems) console.error(`  ${describeProblem(problem)}`);
  return report;
}

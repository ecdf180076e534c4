import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildTestServer } from './build-test-server.ts';

/** Runs before Jest starts its workers, so that all test files share one build. They inherit its environment. */
export default async function buildOnce() {
  const buildDirectory = await buildTestServer();
  process.once('exit', () => rmSync(buildDirectory, { recursive: true }));
  process.env.TEST_SERVER_BUILD = buildDirectory;
  process.env.COMPILER_WORKER_BUNDLE = join(buildDirectory, 'worker.js');
}

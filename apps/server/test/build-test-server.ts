import { mkdir, mkdtemp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { bundleCourse } from '../../../tools/build/bundle-course.ts';
import { bundleServer } from '../../../tools/build/bundle-server.ts';

/** The production server with one fixture chapter and no web app. It is inside the project, to find node_modules. */
export async function buildTestServer() {
  await mkdir('.cache', { recursive: true });
  const directory = await mkdtemp(resolve('.cache/build-'));
  await bundleServer(directory);
  await bundleCourse('test/content/terminale/t-demo', directory, { threads: 1 });
  await mkdir(join(directory, 'web'));
  return directory;
}

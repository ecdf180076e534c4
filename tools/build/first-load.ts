import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** The gzipped size of the scripts that a web export's page loads before it shows anything. */
export async function firstLoadBytes(webDirectory: string): Promise<number> {
  const page = await readFile(join(webDirectory, 'index.html'), 'utf8');
  // In a build, the app's scripts are preloads that the loader runs.
  const paths = page.match(/(?<=<script[^>]* src="|<link rel="preload" as="script" href=")[^"]+/g);
  if (!paths) throw new Error(`The page in ${webDirectory} loads no script.`);
  const scripts = await Promise.all(paths.map((path) => readFile(join(webDirectory, path))));
  return scripts.reduce((total, script) => total + gzipSync(script).length, 0);
}

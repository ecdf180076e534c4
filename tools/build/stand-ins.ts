import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const STAND_IN = /(^|\/)(dev|test)\/|\.test\./;

async function ownSourcesOf(mapFile: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(mapFile, 'utf8')) as { sources: string[] };
  // The project may itself be checked out under a folder named dev or test.
  return sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(process.cwd(), ''));
}

/** The files under dev/ or test/ that the source maps in a folder name. */
export async function findStandIns(directory: string): Promise<string[]> {
  const maps = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sources = (await Promise.all(maps.map((name) => ownSourcesOf(join(directory, name))))).flat();
  if (sources.length === 0) throw new Error(`${directory} has no source map to check.`);
  return sources.filter((source) => STAND_IN.test(source));
}

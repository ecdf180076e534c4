import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findStandIns } from './stand-ins.ts';

let directory: string;
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'cahier-maps-'));
});
afterEach(() => rm(directory, { recursive: true }));

test('our files under dev/ and test/ are found, and a library’s are not', async () => {
  const standIns = ['/dev/mobile/index.ts', '../apps/server/test/auth.ts'];
  const others = ['/apps/mobile/src/device.ts', '/node_modules/library/dev/index.js'];
  await writeFile(join(directory, 'index.js.map'), JSON.stringify({ sources: [...others, ...standIns] }));
  expect(await findStandIns(directory)).toEqual(standIns);
});

test('a folder with no source map does not pass', async () => {
  await expect(findStandIns(directory)).rejects.toThrow('no source map');
});

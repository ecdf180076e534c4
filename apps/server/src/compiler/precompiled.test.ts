import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SEEDS } from '../publishing/publish.ts';
import { precompileItems, addPrecompiledCache } from './precompiled.ts';

const lesson = { id: 'cours', type: 'lesson', title: 'Leçon', isPremium: false, skills: [], body: '$\\alpha + 1$' };
const faultyLesson = { ...lesson, body: '$\\inconnue$' };

const checkTask = async (_name, { source }) => ({
  compiled: Buffer.from(source.body),
  problems: source === faultyLesson ? [{ line: 1, message: 'Commande inconnue.' }] : [],
});

let directory: string;
beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'cahier-compiled-'));
  await precompileItems({ run: checkTask }, [lesson, faultyLesson], directory);
});
afterAll(() => rm(directory, { recursive: true }));

test.each([
  ['a shipped item', 0, {}],
  ['a shipped item beside a macro that it does not use', 0, { macros: { proba: 'P' } }],
  ['a shipped item that uses a redefined macro', 1, { macros: { alpha: 'a' } }],
  ['an edited item', 1, { source: { ...lesson, body: '$\\alpha + 2$' } }],
  ['an author’s publication', 1, { seeds: SEEDS.author }],
  ['a faulty item', 1, { source: faultyLesson }],
])('%s gets the pool’s result with %i calls to it', async (_name, expectedCallCount, changes) => {
  const task = { source: lesson, macros: {}, seeds: SEEDS.course, ...changes };
  const run = jest.fn(checkTask);
  expect(await addPrecompiledCache({ run }, directory).run('check', task)).toEqual(await checkTask('check', task));
  expect(run).toHaveBeenCalledTimes(expectedCallCount);
});

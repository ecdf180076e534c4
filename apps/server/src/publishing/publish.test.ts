import type { ItemSource } from '@cahier/core/content/source';
import { chapterFiles, freeLesson, removeContent, ship } from '../../test/course.ts';
import { useTestServer } from '../../test/test-server.ts';
import { changeChapter } from './change-chapter.ts';
import { publish } from './publish.ts';
import { recompileStale } from './recompile.ts';

const server = useTestServer();
beforeEach(async () => {
  await removeContent(server);
  await ship(server, {
    ...chapterFiles('ln', [freeLesson('a'), freeLesson('b')]),
    ...chapterFiles('exp', [freeLesson('e')]),
  });
});

const lessonA: ItemSource = {
  id: 'a',
  type: 'lesson',
  title: 'Leçon',
  isPremium: false,
  skills: [],
  body: 'Texte de a.',
};
const pack = async (id = 'ln') => (await server.request('GET', `/api/chapters/${id}/pack`)).json();
const updateA = (columns: object) =>
  changeChapter(server.services, 'ln', (db) => db.updateTable('items').set(columns).where('id', '=', 'a').execute());

async function publishOne(changes: Partial<ItemSource>, revision = 1) {
  const items = [{ source: { ...lessonA, ...changes }, revision }];
  return (await publish(server.services, { chapterId: 'ln', origin: 'author', items })).items[0];
}

test.each([
  ['a new item', 1, () => publishOne({ id: 'new' }, 0)],
  ['a new text', 1, () => publishOne({ body: 'Autre.' })],
  ['a new title', 1, () => publishOne({ title: 'Autre' })],
  ['the premium flag', 1, () => publishOne({ isPremium: true })],
  ['unpublishing', 1, () => updateA({ published: null })],
  ['reordering', 1, () => updateA({ position: 3 })],
  ['publishing the same again', 0, () => publishOne({})],
  ['a draft', 0, () => updateA({ draft: { ...lessonA, body: 'Brouillon' } })],
  ['a move that keeps the order', 0, () => updateA({ position: 0 })],
])('%s adds %i to the version', async (_change, added, change) => {
  await change();
  expect((await pack()).version).toBe(1 + added);
});

test('of two authors who publish the same revision, one is told that it is stale', async () => {
  const outcomes = await Promise.all([publishOne({ body: 'Un.' }), publishOne({ body: 'Deux.' })]);
  expect(outcomes.map((outcome) => outcome?.status).sort()).toEqual(['published', 'stale']);
  expect((await pack()).version).toBe(2);
});

test('a question with no right answer is not published', async () => {
  const body = 'Combien ?\n@mauvais 1\n@mauvais 2\n@explication Aucune.';
  expect(await publishOne({ id: 'q', type: 'question', title: '', body }, 0)).toMatchObject({ status: 'faulty' });
  expect((await pack()).version).toBe(1);
});

test('the id of a deleted item, or of another chapter’s, cannot be taken', async () => {
  await updateA({ published: null, deletedAt: server.clock.now() });
  expect(await publishOne({}, 0)).toEqual({ status: 'stale' });
  expect(await publishOne({}, 1)).toEqual({ status: 'stale' });
  expect(await publishOne({ id: 'e' }, 1)).toEqual({ status: 'stale' });
});

test('a publication that fails half way changes nothing', async () => {
  const before = await server.db.selectFrom('items').selectAll().orderBy('id').execute();
  const items = [{ source: { ...lessonA, body: 'Autre.' }, revision: 1 }];
  const alongside = () => Promise.reject(new Error('crash'));
  await expect(publish(server.services, { chapterId: 'ln', origin: 'author', items, alongside })).rejects.toThrow(
    'crash',
  );
  expect(await server.db.selectFrom('items').selectAll().orderBy('id').execute()).toEqual(before);
});

describe('macros', () => {
  beforeEach(async () => {
    await server.db
      .insertInto('macros')
      .values([
        { name: 'total', body: '\\part + 1' },
        { name: 'part', body: '41' },
      ])
      .execute();
    expect(await publishOne({ body: '$\\total$' })).toMatchObject({ status: 'published' });
  });

  test('editing one republishes the chapters that use it, even through another, and no more', async () => {
    await server.db.updateTable('macros').set({ body: '977' }).where('name', '=', 'part').execute();
    expect(await recompileStale(server.services)).toEqual([{ itemId: 'a', problems: [] }]);
    expect(await pack()).toMatchObject({ version: 3, macros: { part: '977' } });
    expect(JSON.stringify((await pack()).items)).toMatch(/"speech":"977/);
    expect((await pack('exp')).version).toBe(1);
  });

  test('an item keeps its last good form when its macro is removed', async () => {
    const before = await pack();
    await server.db.deleteFrom('macros').execute();
    expect(await recompileStale(server.services)).toEqual([{ itemId: 'a', problems: [expect.anything()] }]);
    expect(await pack()).toEqual(before);
  });
});

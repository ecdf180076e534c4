import { sql } from 'kysely';
import { chapterFiles, freeLesson, removeContent, ship } from '../../test/course.ts';
import { useTestServer } from '../../test/test-server.ts';
import { changeChapter } from './change-chapter.ts';
import { publish } from './publish.ts';

const server = useTestServer();
beforeEach(() => removeContent(server));

const shipItems = (...items: string[]) => ship(server, chapterFiles('ln', items));
const pack = async (id = 'ln') => (await server.request('GET', `/api/chapters/${id}/pack`)).json();
const packText = async () => JSON.stringify(await pack());
const itemIds = async (id = 'ln') => (await pack(id)).items.map((item) => item.id);
const row = (id: string) => server.db.selectFrom('items').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
const update = (id: string, columns: object) =>
  changeChapter(server.services, 'ln', (db) => db.updateTable('items').set(columns).where('id', '=', id).execute());

async function teacherPublishes(id: string, body: string) {
  const { draft, revision } = await row(id);
  await publish(server.services, {
    chapterId: 'ln',
    origin: 'author',
    items: [{ source: { ...draft, body }, revision }],
  });
}

test('a chapter arrives as one version, and a second import compiles nothing', async () => {
  const items = [freeLesson('a', 'Soit $x^2$.'), freeLesson('b')];
  expect(await shipItems(...items)).toMatchObject({ published: 2, problems: [] });

  const run = jest.spyOn(server.services.compiler, 'run');
  expect(await shipItems(...items)).toEqual({ published: 0, offered: 0, withdrawn: 0, recompiled: 0, problems: [] });
  expect(run).not.toHaveBeenCalled();
  run.mockRestore();
  expect((await pack()).version).toBe(1);
});

test('two servers that import together publish each item once', async () => {
  const reports = await Promise.all([shipItems(freeLesson('a')), shipItems(freeLesson('a'))]);
  expect(reports.map((report) => report.published).sort()).toEqual([0, 1]);
  expect((await pack()).version).toBe(1);
});

test('files saved on Windows are the same course', async () => {
  const files = chapterFiles('ln', [freeLesson('a', 'Une ligne.\n\nUne autre.')]);
  await ship(server, files);
  const saved = Object.entries(files).map(([path, text]) => [path, `\ufeff${text.replaceAll('\n', '\r\n')}`]);
  expect(await ship(server, Object.fromEntries(saved))).toMatchObject({ published: 0, withdrawn: 0, problems: [] });
});

test('a new format compiles every item again, from the teacher’s text where there is one', async () => {
  await shipItems(freeLesson('a'), freeLesson('b'));
  await teacherPublishes('a', 'Corrigé');
  await update('a', { compiledFormat: '0.0', compiled: Buffer.from('unreadable now') });
  await update('b', { compiledFormat: '0.0' });
  const { version } = await server.db.selectFrom('chapters').select('version').executeTakeFirstOrThrow();

  expect(await shipItems(freeLesson('a'), freeLesson('b'))).toMatchObject({ published: 0, recompiled: 2 });
  expect((await pack()).version).toBe(version + 1);
  expect(await packText()).toContain('Corrigé');
});

describe('faults', () => {
  test.each([
    ['broken TeX', freeLesson('b', 'Bien.\n\n$\\frac{1}$'), 8],
    ['a NUL', freeLesson('b', 'Bien.\nMal\0.'), 7],
    ['a bad setting', '=== cours b : Leçon\n@gratuit\n@niveau 9\nTexte.', 6],
    ['a repeated id', freeLesson('a'), 4],
  ])('an item with %s is reported at its line, and the rest is imported', async (_fault, item, line) => {
    const { problems } = await shipItems(freeLesson('a'), item, freeLesson('c'));
    expect(problems).toEqual([{ file: expect.stringMatching(/ln.cours\.md$/), line, message: expect.any(String) }]);
    expect(await itemIds()).toEqual(['a', 'c']);
  });

  test.each([
    ['body', { 'ln/cours.md': freeLesson('a', '$\\frac{1}$') }],
    ['header', { 'ln/cours.md': '=== cour a : Leçon\nTexte.' }],
    ['chapter file', { 'ln/chapitre.yaml': 'id: [' }],
  ])('a mistyped %s leaves what students had', async (_part, files) => {
    await shipItems(freeLesson('a'));
    const before = await pack();
    const { problems } = await ship(server, { ...chapterFiles('ln', [freeLesson('a')]), ...files });
    expect(problems).not.toEqual([]);
    expect(await pack()).toEqual(before);
  });
});

describe('a new release of the course', () => {
  beforeEach(() => shipItems(freeLesson('a', 'Version A'), freeLesson('b')));
  const releaseC = () => shipItems(freeLesson('a', 'Version C'), freeLesson('b'));

  test('updates an untouched item, clears its reviewer and keeps its history', async () => {
    await update('a', { reviewer: 'Mme Germain', reviewedAt: server.clock.now() });
    await releaseC();
    expect(await packText()).toContain('Version C');
    expect(await row('a')).toMatchObject({ reviewer: null, offered: null });
    const history = await server.db
      .selectFrom('itemHistory')
      .select('source')
      .where('itemId', '=', 'a')
      .orderBy('id')
      .execute();
    expect(history.map(({ source }) => source.body)).toEqual(['Version A', 'Version C']);
  });

  test('keeps a teacher’s fix and offers the update, once', async () => {
    await teacherPublishes('a', 'Version B');
    expect(await releaseC()).toMatchObject({ published: 0, offered: 1 });
    expect(await packText()).toContain('Version B');
    expect((await row('a')).offered?.body).toBe('Version C');
    expect(await releaseC()).toMatchObject({ offered: 0 });
  });

  test.each([
    ['a draft', { draft: sql`draft || '{"body": "Brouillon"}'` }],
    ['unpublishing', { published: null }],
    ['deletion', { published: null, deletedAt: new Date(0) }],
  ])('counts %s as an edit', async (_edit, columns) => {
    await update('a', { ...columns, revision: sql`revision + 1` });
    const { draft, published, deletedAt } = await row('a');
    await releaseC();
    expect(await row('a')).toMatchObject({ draft, published, deletedAt });
  });

  test('withdraws an untouched item that has left, and brings it back if it returns', async () => {
    await teacherPublishes('a', 'Version B');
    expect(await shipItems(freeLesson('c'))).toMatchObject({ withdrawn: 1 });
    expect((await itemIds()).sort()).toEqual(['a', 'c']);
    await shipItems(freeLesson('b'), freeLesson('c'));
    expect(await itemIds()).toContain('b');
  });

  test('withdraws a chapter that has left, and follows an item into another', async () => {
    await ship(server, chapterFiles('exp', [freeLesson('b')]));
    expect(await pack()).toMatchObject({ error: 'not_found' });
    expect(await itemIds('exp')).toEqual(['b']);
  });

  test('reorders items, until a teacher has', async () => {
    await shipItems(freeLesson('c'), freeLesson('b'), freeLesson('a', 'Version A'));
    expect(await itemIds()).toEqual(['c', 'b', 'a']);
    await update('c', { position: 4 });
    await shipItems(freeLesson('d'), freeLesson('a', 'Version A'), freeLesson('b'), freeLesson('c'));
    expect(await itemIds()).toEqual(['b', 'a', 'c', 'd']);
  });
});

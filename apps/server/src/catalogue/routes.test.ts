import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { chapterFiles, freeLesson, removeContent, ship } from '../../test/course.ts';
import { useTestServer } from '../../test/test-server.ts';
import { createServer } from '../create-server.ts';
import { changeChapter } from '../publishing/change-chapter.ts';

const ITEMS = [
  freeLesson('free', 'La DÉRIVÉE du logarithme est la fonction inverse.'),
  '=== cours lesson : Croissances comparées\nPayant leçon.',
  '=== exercice exercise : Un seuil\nPayant énoncé.\n@indice Payant indice.\n@étape Payant étape.',
  '=== quiz question\nPayant question ?\n@bon Payant oui\n@mauvais Payant non\n@explication Payant raison.',
  '=== carte card\nPayant recto\n@verso Payant verso',
];

const server = useTestServer();
let author;
beforeEach(async () => {
  await removeContent(server);
  expect(await ship(server, chapterFiles('ln', ITEMS))).toMatchObject({ published: 5, problems: [] });
  author = await server.signIn({ isAuthor: true });
});

const PACK = '/api/chapters/ln/pack';
const get = (path: string, options = {}) => server.request('GET', path, options);
const searchIds = async (query: string, options = {}) =>
  (await get(`/api/search?${query}`, options)).json().hits.map((hit) => hit.id);

test('an empty database has an empty catalogue', async () => {
  await removeContent(server);
  expect((await get('/api/catalogue')).json()).toEqual({ format: 1, chapters: [] });
});

test('no premium text reaches a guest or a free user, even after a premium reader has filled the caches', async () => {
  expect((await get(PACK, { as: author })).body.match(/Payant/g)).toHaveLength(10);
  expect(await searchIds('q=payant', { as: author })).toHaveLength(4);

  for (const as of [undefined, await server.signIn()]) {
    for (const path of ['/api/catalogue', PACK, '/api/search?q=croissances']) {
      const { body } = await get(path, { as });
      expect(body).toContain('Croissances comparées');
      expect(body).not.toContain('Payant');
    }
    expect(await searchIds('q=payant', { as })).toEqual([]);
  }
});

test('no cache may hand a premium pack to someone else, or a free one to a subscriber', async () => {
  const free = await get(PACK);
  const premium = await get(PACK, { as: author, headers: { 'if-none-match': free.headers.etag } });
  expect(premium.json().tier).toBe('premium');
  expect(premium.headers['cache-control']).toBe('private, no-store');
  expect(free.headers).toMatchObject({ 'cache-control': 'private, no-cache', vary: 'Accept-Encoding, Authorization' });
});

test('a token that is no longer good is refused, not served the free pack', async () => {
  await server.request('POST', '/api/auth/sign-out', { as: author });
  expect((await get(PACK, { as: author })).statusCode).toBe(401);
});

test.each(['/api/catalogue', PACK])('%s is compressed as the client allows', async (path) => {
  const accepting = (encodings: string) => get(path, { headers: { 'accept-encoding': encodings } });
  const { body } = await get(path);
  expect(brotliDecompressSync((await accepting('gzip, deflate, br')).rawPayload).toString()).toBe(body);
  expect(gunzipSync((await accepting('gzip, br;q=0')).rawPayload).toString()).toBe(body);
});

test.each(['/api/catalogue', PACK])('%s is 304 on a second server until the first publishes', async (url) => {
  const second = createServer(server.services);
  const headers = { 'if-none-match': (await get(url)).headers.etag };
  expect(await second.inject({ url, headers })).toMatchObject({ statusCode: 304, body: '' });

  await ship(server, chapterFiles('ln', [...ITEMS, freeLesson('just-added')]));
  expect((await second.inject({ url, headers })).body).toContain('just-added');
});

test('drafts and unpublished items appear nowhere', async () => {
  await changeChapter(server.services, 'ln', async (db) => {
    await db.updateTable('items').set({ draft: sql`draft || '{"title": "Brouillon", "body": "Brouillon"}'` }).execute();
    await db.updateTable('chapters').set({ draft: sql`draft || '{"title": "Brouillon"}'` }).execute();
    await db.updateTable('items').set({ published: null }).where('id', '=', 'lesson').execute();
  });
  for (const path of ['/api/catalogue', PACK, '/api/search?q=brouillon', '/api/search?q=croissances']) {
    const { statusCode, body } = await get(path, { as: author });
    expect(statusCode).toBe(200);
    expect(body).not.toMatch(/Brouillon|Croissances/);
  }
});

test('an unpublished chapter hides its published items', async () => {
  expect(await searchIds('q=inverse')).toEqual(['free']);
  await changeChapter(server.services, 'ln', (db) => db.updateTable('chapters').set({ published: null }).execute());
  expect((await get('/api/catalogue')).json().chapters).toEqual([]);
  expect((await get(PACK)).statusCode).toBe(404);
  expect(await searchIds('q=inverse')).toEqual([]);
});

test('search can keep to one grade', async () => {
  expect(await searchIds('q=derivee&grade=finalSpec')).toEqual(['free']);
  expect(await searchIds('q=derivee&grade=first')).toEqual([]);
});

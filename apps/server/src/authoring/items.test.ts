import { chapterSource, startAuthoring } from '../../test/author.ts';
import { chapterFiles, freeLesson, ship } from '../../test/course.ts';
import { useTestServer } from '../../test/test-server.ts';

const server = useTestServer();
let author: Awaited<ReturnType<typeof startAuthoring>>;
beforeEach(async () => {
  author = await startAuthoring(server);
});

const packText = async (id?: string) => JSON.stringify(await author.pack(id));
const idsIn = async (query: string) =>
  (await author.get(`/items?chapterId=${author.chapterId}&${query}`)).items.map(({ id }) => id);

test('a draft reaches students only once published, as one more version', async () => {
  const { version } = await author.pack();
  const draft = await author.add({
    type: 'question',
    title: '',
    body: 'Sûr ?\n@bon Oui\n@mauvais Non\n@explication Voilà.',
  });
  expect(await author.pack()).toMatchObject({ version, items: [] });
  await author.publish(draft);
  expect(await author.pack()).toMatchObject({ version: version + 1, items: [{ id: draft.draft.id }] });
});

test('no reply to a student holds a draft', async () => {
  await author.add({ id: 'zorglub-1', title: 'Zorglub' });
  await author.save(await author.publish(await author.add()), { title: 'Zorglub', body: 'Zorglub' });
  await author.act(await author.publish(await author.add({ title: 'Zorglub' })), 'unpublish');
  await author.post('/chapters/save', { source: { ...author.chapter.draft, title: 'Zorglub' }, revision: 2 });
  const hidden = await startAuthoring(server, { title: 'Zorglub' });
  await hidden.publish(await hidden.add({ body: 'Zorglub' }));
  await hidden.post(`/chapters/${hidden.chapterId}/unpublish`, { revision: 2 });

  const student = await server.signIn();
  for (const path of [
    '/catalogue',
    '/search?q=zorglub',
    '/search?q=texte',
    `/chapters/${author.chapterId}/pack`,
    `/chapters/${hidden.chapterId}/pack`,
  ]) {
    expect((await server.request('GET', `/api${path}`, { as: student })).body).not.toMatch(/zorglub/i);
  }
  expect(await packText()).toContain('Un texte.');
});

test('a revoked author is refused at once, by every route', async () => {
  const revoked = await server.signIn({ isAuthor: true });
  expect((await server.request('GET', '/api/authoring/chapters', { as: revoked })).statusCode).toBe(200);
  await server.db.updateTable('users').set({ isAuthor: false }).where('id', '=', revoked.user.id).execute();
  const routes = server.routes.filter(({ url }) => url.startsWith('/api/authoring'));
  expect(routes.length).toBeGreaterThan(20);
  for (const { method, url } of routes) {
    expect([url, (await server.request(method, url.replace(/:\w+/, 'x'), { as: revoked })).statusCode]).toEqual([
      url,
      403,
    ]);
  }
});

test('of two saves from one revision, one is refused', async () => {
  const record = await author.add();
  const saves = await Promise.allSettled([author.save(record, { body: 'A' }), author.save(record, { body: 'B' })]);
  expect(saves.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  for (const action of ['unpublish', 'delete']) await expect(author.act(record, action)).rejects.toThrow('stale');
  await expect(author.publish(record)).rejects.toThrow('stale');
});

test('a faulty text is refused at its line, and the published one stays', async () => {
  const record = await author.publish(await author.add());
  expect((await author.publish(record, { body: 'Bien.\n\n$\\inconnue$' })).problems).toMatchObject([{ line: 3 }]);
  expect((await author.publish(record, { title: '' })).problems).toMatchObject([{ message: 'Il manque le titre.' }]);
  expect(await packText()).toContain('Un texte.');
});

test('earlier published versions are kept, and drafts are not among them', async () => {
  const second = await author.publish(await author.publish(await author.add()), { body: 'Corrigé.' });
  await author.save(second, { body: 'En cours.' });
  const versions = await author.get(`/items/${second.draft.id}/versions`);
  expect(versions.map(({ source }) => source.body)).toEqual(['Corrigé.', 'Un texte.']);
});

test('the sound drafts of a chapter are published as one version', async () => {
  const drafts = [await author.add(), await author.add({ body: '$x' }), await author.add()];
  const { version } = await author.pack();
  const items = drafts.map(({ draft, revision }) => ({ id: draft.id, revision }));
  expect(await author.post(`/chapters/${author.chapterId}/publish-drafts`, { items })).toMatchObject({
    published: 2,
    refused: [{ id: items[1].id }],
  });
  expect((await author.pack()).version).toBe(version + 1);
});

test('moving an item reorders it for students, as one version', async () => {
  const records = [];
  for (const title of ['A', 'B', 'C']) records.push(await author.publish(await author.add({ title })));
  const { version } = await author.pack();
  await author.act(records[2], 'move', { to: 0 });
  expect(await author.pack()).toMatchObject({
    version: version + 1,
    items: [{ title: 'C' }, { title: 'A' }, { title: 'B' }],
  });
});

test('moving a chapter publishes its place and nothing else of its draft', async () => {
  await startAuthoring(server, { grade: 'first', title: 'A', order: 1 });
  const { chapter, chapterId } = await startAuthoring(server, { grade: 'first', title: 'B', order: 1 });
  await author.post('/chapters/save', { source: { ...chapter.draft, title: 'Brouillon' }, revision: 2 });
  await author.post(`/chapters/${chapterId}/move`, { to: 0 });
  const { chapters } = (await server.request('GET', '/api/catalogue')).json();
  expect(chapters.filter(({ grade }) => grade === 'first').map(({ title }) => title)).toEqual(['B', 'A']);
});

test('a chapter with a published item cannot be deleted, and ids are never reused', async () => {
  const card = await author.publish(await author.add({ type: 'card', title: '', body: 'Recto\n@verso Verso' }));
  const remove = () => author.post(`/chapters/${author.chapterId}/delete`, { revision: 2 });
  await expect(remove()).rejects.toThrow('has_published_items');
  await author.act(card, 'delete');
  await expect(author.add({ id: card.draft.id })).rejects.toThrow('stale');
  expect(await remove()).toMatchObject({ status: 'deleted' });
  await expect(author.add()).rejects.toThrow('stale');
  await expect(
    author.post('/chapters/save', { source: chapterSource({ id: author.chapterId }), revision: 0 }),
  ).rejects.toThrow('stale');
});

test('prerequisites cannot go round in a circle', async () => {
  const skills = [
    { id: 'a', title: 'A', prerequisites: ['b'] },
    { id: 'b', title: 'B', prerequisites: ['a'] },
  ];
  await expect(
    author.post('/chapters/publish', { source: { ...author.chapter.draft, skills }, revision: 2 }),
  ).rejects.toThrow('prerequisite_cycle');
});

test('a signature shows to students, and lasts as long as the text that was read', async () => {
  const reviewer = 'Mme Germain';
  const draft = await author.add();
  await expect(author.act(draft, 'review', { reviewer })).rejects.toThrow('stale');
  const signed = await author.act(await author.publish(draft), 'review', { reviewer });
  expect((await author.pack()).items).toMatchObject([{ reviewer }]);
  expect((await author.get('/chapters')).find(({ draft }) => draft.id === author.chapterId).counts).toMatchObject({
    published: 1,
    reviewed: 1,
  });

  const retimed = await author.publish(signed, { minutes: 5 });
  const rewritten = await author.publish(retimed, { body: 'Autre chose.' });
  const corrected = await author.publish(rewritten, { body: 'Corrigé.' }, 'M. Galois');
  expect([retimed.reviewer, rewritten.reviewer, corrected.reviewer]).toEqual([reviewer, null, 'M. Galois']);
});

test('search ignores accents and case, and filters combine', async () => {
  const draft = (await author.add({ body: 'Équation dérivée : $\\ln(x) [a+b]$', isPremium: true })).draft.id;
  const published = (await author.publish(await author.add({ isPremium: true }))).draft.id;
  expect(await idsIn('q=DERIVEE equation')).toEqual([draft]);
  expect(await idsIn(`q=${encodeURIComponent('\\ln( [a+')}`)).toEqual([draft]);
  expect(await idsIn('filter=premium')).toEqual([draft, published]);
  expect(await idsIn('filter=premium&filter=draft')).toEqual([draft]);
  expect(await idsIn('filter=unreviewed')).toEqual([published]);
  expect(await idsIn('filter=reported')).toEqual([]);
});

test('a shipped update never overwrites an edit: it is offered, then taken or declined', async () => {
  const release = (body: string) =>
    ship(server, chapterFiles('livre', [freeLesson('pris', body), freeLesson('refuse', body)]));
  await release('Version A.');
  for (const id of ['pris', 'refuse'])
    await author.publish(await author.get(`/items/${id}`), { body: 'Version B.' }, 'Mme Germain');
  await release('Version C.');
  expect(await packText('livre')).not.toContain('Version C.');

  await author.act(await author.get('/items/pris'), 'offer', { take: true });
  await author.act(await author.get('/items/refuse'), 'offer', { take: false });
  await release('Version C.');
  expect(await author.get('/items/pris')).toMatchObject({
    draft: { body: 'Version C.' },
    status: 'published',
    offered: null,
    reviewer: null,
  });
  expect(await author.get('/items/refuse')).toMatchObject({
    draft: { body: 'Version B.' },
    offered: null,
    reviewer: 'Mme Germain',
  });
});

import sharp from 'sharp';
import { startAuthoring } from '../test/author.ts';
import { useDeployment } from '../test/use-deployment.ts';

// These run the production bundle, where a module that works from source can fail to load.

const deployment = useDeployment();

test.each(['DATABASE_URL', 'SESSION_SECRET'])('without %s the server exits with one sentence', async (name) => {
  await expect(deployment.startServer({ [name]: '' })).rejects.toThrow(new RegExp(`code 1: Set ${name} to .+\\.$`));
});

test('the server has no demo account and no dev route', async () => {
  const server = await deployment.startServer();
  expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
  expect((await server.request('POST', '/api/dev/accounts', { body: {} })).statusCode).toBe(404);
});

test('mail, stores and AI help answer 503 when they are not configured', async () => {
  const server = await deployment.startServer();
  const as = await server.signIn();
  const replies = await Promise.all([
    server.request('POST', '/api/auth/codes', { body: { email: 'lea@example.com', purpose: 'signUp' } }),
    server.request('POST', '/api/billing/checkout', { as, body: { store: 'apple' } }),
    server.request('POST', '/api/ai/help', { as, body: { exerciseId: 't-demo-ex', question: 'Pourquoi ?' } }),
  ]);
  expect(replies.map((reply) => [reply.statusCode, reply.json().error])).toEqual([
    [503, 'mail_unavailable'],
    [503, 'store_unavailable'],
    [503, 'tutor_off'],
  ]);
});

test('the bundle loads the reader of each kind of upload', async () => {
  const author = await startAuthoring(await deployment.startServer());
  const png = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const moodleXml = `<quiz><question type="numerical">
    <questiontext format="html"><text><![CDATA[<p>Le <b>double</b> de 2 ?</p>]]></text></questiontext>
    <answer fraction="100"><text>4</text></answer>
  </question></quiz>`;
  await author.add({ title: 'Exportée' });
  const archive = Buffer.from((await author.get(`/chapters/${author.chapterId}/export`)).file, 'base64');

  expect(await author.post('/images', { file: png.toString('base64') })).toMatchObject({ width: 40, height: 20 });
  expect(JSON.stringify(await author.post('/latex', { latex: '\\textbf{Suites}' }))).toContain('**Suites**');
  expect((await author.import('cards', 'Recto;Verso\nUn;$1$\n')).rows).toMatchObject([{ type: 'card', faults: [] }]);
  expect((await author.import('moodle', moodleXml)).rows[0].body).toContain('**double**');
  expect((await author.import('chapter', archive)).rows).toMatchObject([{ title: 'Exportée' }]);
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { useTestServer } from '../test/test-server.ts';
import { createServer } from './create-server.ts';

const server = useTestServer();

test('logs hold no token, address or question, even from a failure', async () => {
  const lines: string[] = [];
  const mailer = {
    send: ({ to }) => Promise.reject(Object.assign(new Error(`550 <${to}> unknown`), { rejected: [to] })),
  };
  const app = createServer(
    { ...server.services, mailer },
    { log: { level: 'info', stream: { write: (line) => lines.push(line) } } },
  );
  const { token } = await server.signIn();
  await app.inject({
    url: '/api/search?q=ma-question',
    headers: { authorization: `Bearer ${token}` },
    remoteAddress: '192.0.2.7',
  });
  await app.inject('/api/ma-question');
  await app.inject({ method: 'POST', url: '/api/auth/codes', body: { email: 'lea@example.com', purpose: 'signUp' } });

  expect(lines.join()).toContain('/api/search');
  expect(lines.join()).toContain('550 <[address]> unknown');
  for (const secret of [token, 'ma-question', 'lea@', '192.0.2.7']) expect(lines.join()).not.toContain(secret);
});

test.each([
  ['a NUL in text', sql`select ${'a\0'}::text`, 400, 'invalid_request'],
  ['a NUL in JSON', sql`select ${JSON.stringify('a\0')}::jsonb`, 400, 'invalid_request'],
  ['half a surrogate pair', sql`select ${JSON.stringify('\ud835')}::jsonb`, 400, 'invalid_request'],
  ['a mistake of ours', sql`select * from secret_table`, 500, 'internal'],
])('a query that fails on %s does not show PostgreSQL’s message', async (_cause, query, status, error) => {
  const reply = await createServer(server.services)
    .get('/query', () => query.execute(server.db))
    .inject('/query');
  expect(reply.statusCode).toBe(status);
  expect(reply.json()).toEqual({ error, message: expect.not.stringMatching(/secret_table|0x00|json/) });
});

test('the OpenAPI description has every route, with its body and its guard', async () => {
  const { paths } = (await server.request('GET', '/api/openapi.json')).json();
  const urls = server.routes.map(({ url }) => url.replace(/:(\w+)/g, '{$1}'));
  expect(new Set(Object.keys(paths))).toEqual(new Set(urls));
  expect(paths['/api/auth/sign-in'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
  expect(paths['/api/account'].delete.security).toEqual([{ session: [] }]);
});

describe('the web app', () => {
  const bundle = `index-${'0a'.repeat(16)}.js`;
  let webRoot: string;
  let app;
  beforeAll(async () => {
    webRoot = await mkdtemp(join(tmpdir(), 'cahier-web-'));
    for (const name of ['index.html', 'sw.js', bundle, `${bundle}.br`]) await writeFile(join(webRoot, name), name);
    app = createServer(server.services, { webRoot });
  });
  afterAll(() => rm(webRoot, { recursive: true }));

  test.each(['/', '/chapter/t-ln', '/search?q=0.5'])('%s is its page, checked anew at each visit', async (url) => {
    expect(await app.inject(url)).toMatchObject({
      statusCode: 200,
      body: 'index.html',
      headers: { 'cache-control': 'no-cache' },
    });
  });

  test.each(['/index-old.js', '/api/nothing'])('%s is a 404', async (url) => {
    const reply = await app.inject(url);
    expect([reply.statusCode, reply.json().error]).toEqual([404, 'not_found']);
  });

  test('a bundle is sent compressed and kept for good, unlike the service worker', async () => {
    const { headers } = await app.inject({ url: `/${bundle}`, headers: { 'accept-encoding': 'br' } });
    expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') });
    expect((await app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test('its headers allow our own scripts alone, and YouTube’s player with the referrer that it needs', async () => {
    const { headers } = await app.inject('/');
    expect(headers['content-security-policy']).toContain("script-src 'self';");
    expect(headers['content-security-policy']).toContain("frame-src 'self' https://www.youtube-nocookie.com");
    expect(headers['referrer-policy']).toBe('strict-origin-when-cross-origin');
    expect(headers['cross-origin-embedder-policy']).toBeUndefined();
  });
});

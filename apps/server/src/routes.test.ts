import { createBusyStudent, PRIVATE_MARKER } from '../test/busy-student.ts';
import { callRoute, everyRouteOf, type Route } from '../test/every-route.ts';
import { useTestServer } from '../test/test-server.ts';
import { requireAuthor } from './accounts/guards.ts';

// These tests go over every route that the server registers, so a new one is covered without being named.

/** The only routes that answer without a session. Adding one here is a decision. */
const PUBLIC = [
  'GET /api/health',
  'GET /api/ready',
  'GET /api/openapi.json',
  'GET /api/catalogue',
  'GET /api/chapters/:id/pack',
  'GET /api/search',
  'POST /api/reports',
  'POST /api/billing/notifications/:store',
  'POST /api/auth/codes',
  'POST /api/auth/sign-up',
  'POST /api/auth/sign-in',
  'POST /api/auth/sign-in-with-code',
  'POST /api/auth/reset-password',
];

const AWKWARD_VALUES = [null, '', 'a\0b', '\ud835', -1, 1e300, [], {}, [null], 'x'.repeat(3000)];
const MALFORMED_BODIES = ['', '{', 'null', '"text"', '{"__proto__": {}}', `${'['.repeat(1000)}${']'.repeat(1000)}`];

const server = useTestServer();

const everyRoute = () => everyRouteOf(server);
const call = callRoute.bind(undefined, server);

function sendText({ method, url }: Route, as, body: string) {
  return server.request(method, url.replace(/:\w+/g, 'x'), {
    as,
    body,
    headers: { 'content-type': 'application/json' },
  });
}

async function routesNotAnswering(status: number, routes: Route[], as?) {
  const replies = await Promise.all(routes.map((route) => call(route, as)));
  return routes.filter((_route, index) => replies[index].statusCode !== status).map(({ name }) => name);
}

test('without a session, every route but the public ones refuses', async () => {
  expect((await routesNotAnswering(401, everyRoute())).sort()).toEqual([...PUBLIC].sort());

  const [signedOut, deleted] = [await server.signIn(), await server.signIn()];
  await server.request('POST', '/api/auth/sign-out', { as: signedOut });
  await server.request('DELETE', '/api/account', { as: deleted });
  const guarded = everyRoute().filter(({ name }) => !PUBLIC.includes(name));
  expect(await routesNotAnswering(401, guarded, { token: 'not.a.token' })).toEqual([]);
  expect(await routesNotAnswering(401, guarded, signedOut)).toEqual([]);
  expect(await routesNotAnswering(410, guarded, deleted)).toEqual([]);
});

test('a student is refused by the authors’ routes, and by those alone', async () => {
  const { email } = (await server.signIn()).user;
  for (const route of everyRoute()) {
    const isForAuthors = route.url.startsWith('/api/authoring') || [route.onRequest].flat().includes(requireAuthor);
    const { body } = await call(route, await server.signIn({ email }));
    expect([route.name, body.includes('"error":"forbidden"')]).toEqual([route.name, isForAuthors]);
  }
});

test('another user, even an author, reads and writes nothing of a student’s', async () => {
  const student = await createBusyStudent(server, 'lea@example.com');
  const { id, email } = student.user;
  const exportData = async () => (await server.request('GET', '/api/account/export', { as: student })).body;
  const before = await exportData();
  expect(before).toContain(PRIVATE_MARKER);

  for (const route of everyRoute()) {
    for (const value of [id, email]) {
      const other = await server.signIn({ email: 'other@example.com', isAuthor: true });
      const { body } = await call(route, other, value, { userId: id, email });
      // A route may give back the text that it was sent.
      const secrets = [id, email, PRIVATE_MARKER].filter((secret) => secret !== value);
      for (const secret of secrets) expect(`${route.name} ${body}`).not.toContain(secret);
    }
  }
  expect(await exportData()).toBe(before);
});

test('no awkward value in a path, a query or a field causes a 500', async () => {
  for (const route of everyRoute()) {
    for (const value of AWKWARD_VALUES) {
      const { statusCode } = await call(
        route,
        await server.signIn({ email: 'prof@example.com', isAuthor: true }),
        value,
      );
      expect({ route: route.name, value, statusCode }).not.toMatchObject({ statusCode: 500 });
    }
  }
});

test('a malformed, empty or oversized body gets a 4xx with a reason', async () => {
  const author = await server.signIn({ isAuthor: true });
  for (const route of everyRoute().filter(({ schema }) => schema?.body)) {
    const oversized = ' '.repeat(1 + (route.bodyLimit ?? server.app.initialConfig.bodyLimit));
    for (const body of [...MALFORMED_BODIES, oversized]) {
      const reply = await sendText(route, author, body);
      expect(`${route.name} ${reply.statusCode}`).toMatch(body === oversized ? / 413$/ : / 4\d\d$/);
      expect(reply.json()).toMatchObject({ error: expect.any(String), message: expect.stringMatching(/\w/) });
    }
  }
});

test('an address that cannot be decoded gets a 400 with a reason', async () => {
  const reply = await server.request('GET', '/api/chapters/%E0%A4%A/pack');
  expect([reply.statusCode, reply.json().error]).toEqual([400, 'invalid_request']);
});

import { decodeJwt, UnsecuredJWT } from 'jose';
import { authClient, PASSWORD } from '../../test/auth.ts';
import { tablesHolding } from '../../test/tables.ts';
import { useTestServer } from '../../test/test-server.ts';
import { DAY_MS } from '../clock.ts';
import { createServer } from '../create-server.ts';
import { deleteExpired } from '../operations/clean-up.ts';
import { readCommand } from '../operations/operator-commands.ts';
import { requireAuthor } from './guards.ts';

const server = useTestServer();
const { askCode, signUp, renew } = authClient(server);

test('signing out ends that session alone', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.user.email });
  expect((await server.request('POST', '/api/auth/sign-out', { as: phone })).statusCode).toBe(204);
  expect([(await renew(phone)).statusCode, (await renew(tablet)).statusCode]).toEqual([401, 200]);
});

test('a session in use renews itself, and an idle one ends and is cleaned up with old codes', async () => {
  const [used, idle] = [await server.signIn(), await server.signIn()];
  await askCode(idle.user.email, 'signIn');
  for (const days of [170, 170]) {
    server.clock.advance(days * DAY_MS);
    expect((await renew(used)).statusCode).toBe(200);
  }
  expect((await renew(idle)).statusCode).toBe(401);

  await deleteExpired(server.services);
  expect(await server.db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: used.user.id }]);
  expect(await server.db.selectFrom('codes').selectAll().execute()).toEqual([]);
  expect(await server.db.selectFrom('throttles').selectAll().execute()).toEqual([]);
});

test('a token that this server did not sign is refused', async () => {
  const { token } = await server.signIn();
  const elsewhere = createServer({ ...server.services, secret: 'the secret of another deployment' });
  expect((await renew(await elsewhere.sessions.sign(await server.app.sessions.read(token)))).statusCode).toBe(401);
  expect((await renew({ token: new UnsecuredJWT(decodeJwt(token)).encode() })).statusCode).toBe(401);
});

test('the operator’s grant and revocation apply at once, whatever the token says', async () => {
  const app = createServer(server.services).get('/for-authors', { onRequest: requireAuthor }, () => 'ok');
  const statusFor = async ({ token }) =>
    (await app.inject({ url: '/for-authors', headers: { authorization: `Bearer ${token}` } })).statusCode;
  const student = await server.signIn();
  expect(await statusFor(student)).toBe(403);

  await readCommand(['grant-author', student.user.email.toUpperCase()])(server.db);
  expect(await readCommand(['list-authors'])(server.db)).toBe(student.user.email);
  expect(await statusFor(student)).toBe(200);
  const author = (await renew(student)).json();
  expect(decodeJwt(author.token).isAuthor).toBe(true);

  await readCommand(['revoke-author', student.user.email])(server.db);
  expect(await statusFor(author)).toBe(403);
  await expect(readCommand(['grant-author', 'nobody@example.com'])(server.db)).rejects.toThrow('has no account');
});

test('the database holds no password, session id or code', async () => {
  const { token, user } = await signUp('lea@example.com');
  const code = await askCode(user.email, 'reset');
  expect(await tablesHolding(server.db, '$argon2id$v=19$m=19456,t=2,p=1$')).toEqual(['users']);
  expect(await tablesHolding(server.db, PASSWORD)).toEqual([]);
  expect(await tablesHolding(server.db, decodeJwt(token).sid)).toEqual([]);
  expect(await tablesHolding(server.db, code)).not.toContain('codes');
});

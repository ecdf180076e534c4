import { randomUUID } from 'node:crypto';
import { authClient, PASSWORD } from '../../test/auth.ts';
import { useTestServer } from '../../test/test-server.ts';
import { MINUTE_MS } from '../clock.ts';
import { createServer } from '../create-server.ts';

const server = useTestServer();
const { post, askCode, signUp, signIn, renew } = authClient(server);
let email: string;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const useCode = async (code?: string) => (await post('sign-in-with-code', { email, code })).statusCode;
const otherThan = (code?: string) => (code === '000000' ? '000001' : '000000');

test('an account exists only once its code has come back', async () => {
  const code = await askCode(email, 'signUp');
  expect((await post('sign-up', { email, password: PASSWORD, code: otherThan(code) })).json().error).toBe('wrong_code');
  expect((await signIn(email)).json().error).toBe('wrong_credentials');

  const session = (await post('sign-up', { email, password: PASSWORD, code, isAuthor: true })).json();
  expect(session.user).toEqual({ id: expect.any(String), email, isAuthor: false, createdAt: expect.any(String) });
  expect((await signIn(email)).json().user).toEqual(session.user);
});

test('a weak password is refused with its reason, and does not use the code up', async () => {
  const code = await askCode(email, 'signUp');
  expect((await post('sign-up', { email, password: 'court', code })).json().message).toContain('passwordTooShort');
  expect((await post('sign-up', { email, password: PASSWORD, code })).statusCode).toBe(200);
});

test('an address, a password and a code work however the keyboard wrote them', async () => {
  await signUp(email, 'un été à Sète');
  expect((await signIn(` ${email.toUpperCase()} `, 'un été à Sète'.normalize('NFD'))).statusCode).toBe(200);
  expect(await useCode((await askCode(email, 'signIn'))?.replace(/(...)/, ' $1 '))).toBe(200);
});

test('replies are the same for known and unknown addresses', async () => {
  await signUp(email);
  const stranger = `${randomUUID()}@example.com`;
  expect((await signIn(stranger)).body).toBe((await signIn(email, 'not the password')).body);

  expect(await askCode(email, 'signUp')).toBeUndefined();
  expect(server.mailer.inbox(email)[0]?.text).toContain('a déjà un compte');
  expect(await askCode(stranger, 'reset')).toBeUndefined();
  expect(server.mailer.inbox(stranger)[0]?.text).toContain('n’a pas de compte');
});

test('mail is in the language asked for', async () => {
  await post('codes', { email, purpose: 'signUp', language: 'en' });
  expect(server.mailer.inbox(email)[0]?.subject).toMatch(/^\d{6} is your Cahier de maths code$/);
});

test.each([
  ['has none', undefined],
  ['fails', { send: () => Promise.reject(new Error('refused')) }],
])('a server whose mailer %s says that mail is unavailable', async (_state, mailer) => {
  const app = createServer({ ...server.services, mailer });
  const reply = await app.inject({ method: 'POST', url: '/api/auth/codes', body: { email, purpose: 'signUp' } });
  expect([reply.statusCode, reply.json().error]).toEqual([503, 'mail_unavailable']);
});

describe('a code', () => {
  beforeEach(() => signUp(email));

  test('works once, even when sent twice at the same moment', async () => {
    const code = await askCode(email, 'signIn');
    expect((await Promise.all([useCode(code), useCode(code)])).sort()).toEqual([200, 400]);
  });

  test('serves its own purpose and address alone', async () => {
    const code = await askCode(email, 'signIn');
    const other = await server.signIn();
    expect((await post('reset-password', { email, code, password: PASSWORD })).statusCode).toBe(400);
    expect((await post('sign-in-with-code', { email: other.user.email, code })).statusCode).toBe(400);
    expect(await useCode(code)).toBe(200);
  });

  test.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes gets %i', async (minutes, status) => {
    const code = await askCode(email, 'signIn');
    server.clock.advance(minutes * MINUTE_MS);
    expect(await useCode(code)).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const code = await askCode(email, 'signIn');
    await Promise.all(Array.from({ length: tries }, () => useCode(otherThan(code))));
    expect(await useCode(code)).toBe(status);
  });
});

test('a reset changes the password, and ends every earlier session and code', async () => {
  const phone = await signUp(email);
  const earlierCode = await askCode(email, 'signIn');
  const reset = await post('reset-password', {
    email,
    password: 'un tout autre secret',
    code: await askCode(email, 'reset'),
  });

  expect((await renew(reset.json())).statusCode).toBe(200);
  expect((await renew(phone)).statusCode).toBe(401);
  expect(await useCode(earlierCode)).toBe(400);
  expect((await signIn(email)).statusCode).toBe(400);
  expect((await signIn(email, 'un tout autre secret')).statusCode).toBe(200);
});

import { authClient } from '../../test/auth.ts';
import { useTestServer } from '../../test/test-server.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock.ts';
import { createServer } from '../create-server.ts';
import { LIMITS } from './limits.ts';
import { networkOf, spend } from './throttle.ts';

const server = useTestServer();
const { post, askCode, signUp, signIn } = authClient(server);
beforeEach(() => server.clock.advance(DAY_MS));

const times = (count: number, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (replies, status: number) => replies.filter((reply) => reply.statusCode === status).length;

test('a class of 35 behind one address signs up, mistypes and signs in together', async () => {
  const replies = await times(35, async (index) => {
    const email = `classe-${index}@example.com`;
    await askCode(email, 'signUp');
    await signUp(email);
    await signIn(email, 'a typing mistake');
    return signIn(email);
  });
  expect(countOf(replies, 200)).toBe(35);
});

test('guesses at one account share a limit across servers, and its owner still gets in by code', async () => {
  const email = 'lea@example.com';
  await signUp(email);
  const servers = [server.app, createServer(server.services)];
  const guess = { method: 'POST', url: '/api/auth/sign-in', body: { email, password: 'guess' } };
  const replies = await times(16, (index) =>
    servers[index % 2].inject({ ...guess, remoteAddress: `192.0.2.${index}` }),
  );
  expect([countOf(replies, 400), countOf(replies, 429)]).toEqual([10, 6]);

  expect((await signIn(email)).headers['retry-after']).toBe('900');
  expect((await post('sign-in-with-code', { email, code: await askCode(email, 'signIn') })).statusCode).toBe(200);
  server.clock.advance(15 * MINUTE_MS);
  expect((await signIn(email)).statusCode).toBe(200);
});

test('right passwords do not count', async () => {
  await signUp('hugo@example.com');
  for (let count = 0; count < 12; count += 1) expect((await signIn('hugo@example.com')).statusCode).toBe(200);
});

test('an address gets five mails an hour and ten a day', async () => {
  const sent: number[] = [];
  for (let hour = 0; hour < 3; hour += 1) {
    sent.push(countOf(await times(8, () => post('codes', { email: 'zoe@example.com', purpose: 'reset' })), 204));
    server.clock.advance(HOUR_MS);
  }
  expect(sent).toEqual([5, 5, 0]);
  expect(server.mailer.inbox('zoe@example.com')).toHaveLength(10);
});

test('a network past its limit cannot claim another address, unless a trusted proxy says so', async () => {
  const ip = '192.0.2.1';
  await times(LIMITS.codesByNetwork.count, () => spend(server.services, LIMITS.codesByNetwork, networkOf({ ip })));
  const request = {
    method: 'POST',
    url: '/api/auth/codes',
    body: { email: 'ines@example.com', purpose: 'signUp' },
    remoteAddress: ip,
    headers: { 'x-forwarded-for': '192.0.2.2' },
  };
  expect((await server.app.inject(request)).statusCode).toBe(429);
  expect((await createServer(server.services, { trustProxy: ip }).inject(request)).statusCode).toBe(204);
});

test('the addresses of one IPv6 subscriber are one network', () => {
  expect(networkOf({ ip: '2001:db8:0:1::5' })).toBe(networkOf({ ip: '2001:db8:0:1:ffff::9' }));
  expect(networkOf({ ip: '2001:db8:0:1::5' })).not.toBe(networkOf({ ip: '2001:db8:0:2::5' }));
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).toBe('192.0.2.1');
});

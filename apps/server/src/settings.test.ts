import { readSettings, serverSettings } from './settings.ts';

const REQUIRED = { DATABASE_URL: 'postgres://db.example.com/cahier', SESSION_SECRET: 's'.repeat(32) };
const read = (changes: object) => readSettings(serverSettings, { ...REQUIRED, ...changes });

test('two settings are enough, and an empty one is not set', () => {
  expect(read({ PORT: '', SMTP_URL: ' ' })).toMatchObject({ ...REQUIRED, HOST: '127.0.0.1', PORT: 3000 });
});

test('proxies are a list of addresses and subnets', () => {
  expect(read({ TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toBe('10.0.0.0/8, ::1');
});

test.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://user:hunter2@db.example.com' }],
  ['SESSION_SECRET', { SESSION_SECRET: undefined }],
  ['SESSION_SECRET', { SESSION_SECRET: 'hunter2' }],
  ['PORT', { PORT: 'http' }],
  ['PORT', { PORT: '70000' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { TRUST_PROXY: '1' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.com', MAIL_FROM: 'cahier@example.com' }],
  ['MAIL_FROM', { SMTP_URL: 'smtps://user:hunter2@mail.example.com' }],
])('a bad %s is one sentence that quotes no value: %j', (name, changes) => {
  expect(() => read(changes)).toThrow(new RegExp(`^Set ${name} to (?!.*(hunter2|Invalid|Too)).+\\.$`));
});

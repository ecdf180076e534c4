import { generateKeyPairSync } from 'node:crypto';
import { systemClock } from '../clock.ts';
import { createReceiptVerifiers } from './store-settings.ts';

const exportPem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

const APPLE = {
  APPLE_BUNDLE_ID: 'fr.cahierdemaths.app',
  APPLE_APP_ID: '6740000001',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: exportPem(generateKeyPairSync('ec', { namedCurve: 'prime256v1' })),
};
const PLAY = {
  PLAY_PACKAGE_NAME: 'fr.cahierdemaths.app',
  PLAY_CLIENT_EMAIL: 'play@cahier.example.com',
  PLAY_PRIVATE_KEY: exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 })).replaceAll('\n', '\\n'),
  PLAY_PUSH_EMAIL: 'push@cahier.example.com',
  PLAY_PUSH_AUDIENCE: 'cahier',
};

// These verifiers hold the real stores' addresses, so they are built and never called.
const listEnabledStores = (environment: object) =>
  Object.entries(createReceiptVerifiers(environment, systemClock)).flatMap(([name, verifier]) =>
    verifier ? name : [],
  );

test('each store is on only when its settings are given', () => {
  expect(listEnabledStores({ APPLE_KEY_ID: ' ' })).toEqual([]);
  expect(listEnabledStores(APPLE)).toEqual(['apple']);
  expect(listEnabledStores({ ...APPLE, ...PLAY })).toEqual(['apple', 'google']);
});

test.each([
  ['APPLE_KEY_ID', undefined],
  ['APPLE_APP_ID', 'hunter2'],
  ['APPLE_PRIVATE_KEY', 'hunter2'],
  ['PLAY_PRIVATE_KEY', APPLE.APPLE_PRIVATE_KEY],
  ['PLAY_PUSH_EMAIL', undefined],
])('a bad %s stops the server with a sentence that quotes no value', (name, value) => {
  expect(() => listEnabledStores({ ...APPLE, ...PLAY, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to the (?!.*(hunter2|BEGIN)).+\\.$`),
  );
});

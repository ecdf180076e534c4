import {
  buildModelEnvironment,
  HINT_REPLY,
  neverRespond,
  respondWithJson,
  respondWithMessage,
  respondWithText,
  useFakeModelServer,
} from '../../test/fake-model-server.ts';
import { createAnswerer } from './model-settings.ts';

const model = useFakeModelServer();
const messages = [{ role: 'user', content: 'Par où commencer ?' }];

function requestAnswer({ environment = {}, signal = new AbortController().signal } = {}) {
  return createAnswerer({ ...buildModelEnvironment(model.baseUrl), ...environment }).answer(messages, signal);
}

test('the request carries the key, the model, the messages and the token limit', async () => {
  expect(await requestAnswer()).toBe(HINT_REPLY);
  expect(model.requests).toMatchObject([
    { path: '/v1/chat/completions', headers: { authorization: 'Bearer fake-key' } },
  ]);
  expect(model.requests[0].body).toEqual({ model: 'fake-model', messages, max_tokens: 800 });
});

test('AI_REQUEST_FIELDS replaces the token limit', async () => {
  await requestAnswer({ environment: { AI_REQUEST_FIELDS: '{"max_completion_tokens": 2000}' } });
  expect(model.requests[0].body).toEqual({ model: 'fake-model', messages, max_completion_tokens: 2000 });
});

test.each([
  ['think tags', '<think>La réponse est 4.</think>\nFactorise.'],
  [
    'a thinking chunk',
    [
      { type: 'thinking', thinking: [{ type: 'text', text: 'La réponse est 4.' }] },
      { type: 'text', text: 'Factorise.' },
    ],
  ],
])('reasoning in %s is removed', async (_, content) => {
  model.responders = [respondWithMessage({ content })];
  expect(await requestAnswer()).toBe('Factorise.');
});

test('an error names the status and omits the body, which may quote the key', async () => {
  model.responders = [respondWithJson(401, { error: { message: 'Incorrect API key: fake-key' } })];
  await expect(requestAnswer()).rejects.toThrow(new Error("The model's server answered 401."));
});

test('a reply over 6000 characters is rejected', async () => {
  model.responders = [respondWithText('a'.repeat(6001))];
  await expect(requestAnswer()).rejects.toThrow('too long');
});

test.each([
  ['before the headers', neverRespond],
  ['in the body', (response) => response.write('{')],
])('the signal aborts a response that stalls %s', async (_, responder) => {
  model.responders = [responder];
  await expect(requestAnswer({ signal: AbortSignal.timeout(300) })).rejects.toMatchObject({ name: 'TimeoutError' });
});

describe('the settings', () => {
  test('turn the tutor off when absent', () => {
    expect(createAnswerer({})).toBeUndefined();
  });

  test.each([
    ['AI_MODEL', ''],
    ['AI_DEADLINE_SECONDS', '30'],
    ['AI_REQUEST_FIELDS', 'max_tokens=800'],
  ])('reject %s="%s" by name', (name, value) => {
    expect(() => createAnswerer({ ...buildModelEnvironment(model.baseUrl), [name]: value })).toThrow(`Set ${name} to`);
  });
});

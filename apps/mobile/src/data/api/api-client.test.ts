import { createApiClient } from './api-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function answerWith(status: number, text: string) {
  globalThis.fetch = jest.fn(async () => ({ ok: status < 300, status, text: async () => text }));
}

function stallAfterHeaders() {
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const body = new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    return { ok: true, status: 200, text: () => body };
  });
}

test('a reply that stalls times out', async () => {
  stallAfterHeaders();
  const failure = createApiClient({ apiUrl: '' })
    .request('GET', '/catalogue', { timeoutMs: 500 })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(500);
  expect(await failure).toMatchObject({ status: 0, code: 'timeout' });
});

test('a timeout is reported when the aborted body resolves, as on Android', async () => {
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const body = new Promise((resolve) => signal.addEventListener('abort', () => resolve('{"format":')));
    return { ok: true, status: 200, text: () => body };
  });
  const failure = createApiClient({ apiUrl: '' })
    .request('GET', '/catalogue', { timeoutMs: 500 })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(500);
  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('a 200 with an empty body is a dropped connection', async () => {
  answerWith(200, '');
  await expect(createApiClient({ apiUrl: '' }).request('GET', '/account/export')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a 204 resolves to undefined', async () => {
  answerWith(204, '');
  await expect(createApiClient({ apiUrl: '' }).request('DELETE', '/account')).resolves.toBeUndefined();
});

test('a request ends with the account that made it', async () => {
  stallAfterHeaders();
  const lifetime = new AbortController();
  const request = createApiClient({ apiUrl: '', lifetime: lifetime.signal }).request('POST', '/sync');
  lifetime.abort();
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test("a Wi-Fi portal's page is not taken for a reply", async () => {
  answerWith(200, '<html>Bienvenue à bord</html>');
  await expect(createApiClient({ apiUrl: '' }).request('GET', '/catalogue')).rejects.toMatchObject({
    code: 'bad_reply',
  });
});

test('a 410 that is not ours does not count as a deleted account', async () => {
  answerWith(410, 'Gone');
  const onTokenRefused = jest.fn();
  const api = createApiClient({ apiUrl: '', token: () => 'token', onTokenRefused });
  await expect(api.request('POST', '/sync')).rejects.toMatchObject({ status: 410 });
  expect(onTokenRefused).not.toHaveBeenCalled();
});

test.each([
  [undefined, 2],
  [false, 1],
])('a GET with a refused token and retryAsGuest=%s makes %i requests', async (retryAsGuest, expectedCount) => {
  answerWith(401, '{"error":"unauthenticated"}');
  const api = createApiClient({ apiUrl: '', token: () => 'token' });
  await expect(api.request('GET', '/catalogue', { retryAsGuest })).rejects.toMatchObject({ status: 401 });
  expect(fetch).toHaveBeenCalledTimes(expectedCount);
});

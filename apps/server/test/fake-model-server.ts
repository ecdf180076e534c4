import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ChatMessage } from '@cahier/core/tutor/prompt';

interface ModelRequest {
  path?: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: ChatMessage[] };
}

export type Responder = (response: ServerResponse) => void;

export const HINT_REPLY = 'Quelle propriété du cours connais-tu ? Pense à $a + b = b + a$.';

export const respondWithJson =
  (status: number, body: unknown): Responder =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

export const respondWithMessage = (message: object, finishReason = 'stop'): Responder =>
  respondWithJson(200, {
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } }],
  });

export const respondWithText = (content: string): Responder => respondWithMessage({ content });

export const neverRespond: Responder = () => undefined;

/** An OpenAI-compatible chat server on loopback, reset before each test. `baseUrl` is set from the first test on. */
export function useFakeModelServer() {
  const model = {
    baseUrl: '',
    requests: [] as ModelRequest[],
    /** Each request consumes the first responder. With none left, the server replies with `HINT_REPLY`. */
    responders: [] as Responder[],
  };
  const server = createServer(async (request, response) => {
    model.requests.push({ path: request.url, headers: request.headers, body: JSON.parse(await text(request)) });
    const respond = model.responders.shift() ?? respondWithText(HINT_REPLY);
    respond(response);
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    model.baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  });
  beforeEach(() => {
    model.requests = [];
    model.responders = [];
  });
  afterAll(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return model;
}

/** The environment variables that point the production answerer at `baseUrl`. */
export const buildModelEnvironment = (baseUrl: string) => ({
  AI_BASE_URL: baseUrl,
  AI_MODEL: 'fake-model',
  AI_PROVIDER: 'Fake provider',
  AI_API_KEY: 'fake-key',
});

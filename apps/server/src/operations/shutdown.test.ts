import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';
import { drain } from './shutdown.ts';

test('a request in progress is answered, and its kept-alive connection does not hold the server up', async () => {
  const events = new EventEmitter();
  const server = Fastify().get('/slow', async () => {
    events.emit('arrived');
    while (server.server.listening) await new Promise(setImmediate);
    return 'answered';
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const reply = fetch(`${url}/slow`).then((response) => response.text());

  await once(events, 'arrived');
  await drain(server);
  expect(await reply).toBe('answered');
});

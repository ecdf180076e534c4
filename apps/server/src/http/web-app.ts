import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors.ts';

/** Metro puts a hash of their content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export function serveWebApp(server: FastifyInstance, root: string): void {
  server.register(serveStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // The app routes its own pages. A missing script must stay a 404, or the browser would run the page as JavaScript.
  server.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\./.test(request.url);
    if (!isPage) throw new ApiError(404, 'not_found', 'No such file.');
    return reply.sendFile('index.html');
  });
}

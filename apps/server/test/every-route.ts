import type { TestServer } from './test-server.ts';

export function everyRouteOf(server: TestServer) {
  const routes = server.routes.flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })));
  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map((route) => ({ ...route, name: `${route.method} ${route.url}` }));
}

export type Route = ReturnType<typeof everyRouteOf>[number];

const fieldsOf = (schema, value) => Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, value]));

/** Calls a route with `value` in each of its parameters and fields. */
export function callRoute(server: TestServer, { method, url, schema }: Route, as, value: unknown = 'x', extra = {}) {
  const inPath = new URLSearchParams({ '': String(value) }).toString().slice(1);
  const query = new URLSearchParams({ ...fieldsOf(schema?.querystring, value), ...extra });
  const body = schema?.body ? { ...fieldsOf(schema.body, value), ...extra } : undefined;
  return server.request(method, `${url.replace(/:\w+|\*/g, inPath)}?${query}`, { as, body });
}

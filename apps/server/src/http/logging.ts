import type { FastifyError, FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Standard output if left out. */
  stream?: { write(line: string): void };
}

const withoutAddresses = (text = ''): string => text.replace(/[^\s<>"@/]+@[\w.-]+/g, '[address]');

/** Logs name the route and never the URL, headers, body or caller: those hold tokens, addresses and questions. */
export function loggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      // PostgreSQL and SMTP errors quote the data that they refused in their other fields.
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: withoutAddresses(error.message),
        stack: withoutAddresses(error.stack),
      }),
    },
  };
}

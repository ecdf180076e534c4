import type { FastifyInstance } from 'fastify';
import { errorCode } from '../database/failures.ts';
import { StartupError } from '../startup-error.ts';

export function portTaken(port: number, setting: string): StartupError {
  return new StartupError(`Port ${port} is taken: stop what is using it, or set ${setting} to another port.`);
}

/** Gives the server's address. */
export function listen(server: FastifyInstance, host: string, port: number): Promise<string> {
  return server.listen({ host, port }).catch((error: unknown) => {
    throw errorCode(error) === 'EADDRINUSE' ? portTaken(port, 'PORT') : error;
  });
}

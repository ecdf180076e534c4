import type { FastifyInstance } from 'fastify';
import { exitWith, StartupError } from '../startup-error.ts';

/** Longer than the slowest request. */
const GRACE_MS = 35_000;
const SWEEP_MS = 100;

/** Runs `stop` once, when the process is asked to end. npm passes Ctrl-C on, so the signal may come twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      setTimeout(() => exitWith(new StartupError('Stopped with requests still open.')), GRACE_MS);
      stopping ??= stop().then(() => process.exit(0), exitWith);
    });
  }
}

/** Takes no new request, and resolves once those in progress are answered. */
export async function drain(server: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. A busy one would stay open, kept alive, after its reply.
  const sweep = setInterval(() => server.server.closeIdleConnections(), SWEEP_MS);
  await server.close().finally(() => clearInterval(sweep));
}

import { askDevServer } from './dev-api';

let offsetMs = 0;
const listeners = new Set<() => void>();

function jump(reply: { offsetMs: number }): void {
  if (reply.offsetMs === offsetMs) return;
  offsetMs = reply.offsetMs;
  for (const listener of listeners) listener();
}

/** Keeps the dev server's time, which can be moved on. */
export const devClock = {
  now: (): number => Date.now() + offsetMs,
  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** With the server out of reach, the real time will do. */
  follow: (): Promise<void> => askDevServer<{ offsetMs: number }>('/clock').then(jump, () => undefined),
  advance: (days: number): Promise<void> => askDevServer<{ offsetMs: number }>('/clock/advance', { days }).then(jump),
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../tools/build/expo.ts';

const POLL_MS = 200;
const STOP_WITHIN_MS = 3000;

export interface Metro {
  /** Resolves once it serves the app. */
  ready(): Promise<void>;
  stop(): Promise<void>;
}

interface MetroOptions {
  lan: boolean;
  /** The name or address by which browsers and phones reach this computer. */
  hostname: string;
  port: number;
  apiUrl: string;
}

/** Starts Expo's dev server on the dev app. Neither it nor this process outlives the other. */
export function startMetro({ lan, hostname, port, apiUrl }: MetroOptions): Metro {
  const child = spawn(process.execPath, [EXPO_CLI, 'start', lan ? '--lan' : '--localhost', '--port', String(port)], {
    cwd: new URL('../mobile', import.meta.url),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    // Given a terminal, Expo would clear it and take the keyboard.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(process.stdout);
  process.on('exit', () => child.kill());
  child.on('exit', (code) => process.exit(code ?? 0));
  const answers = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );

  return {
    async ready() {
      while (!(await answers())) await delay(POLL_MS);
    },
    async stop() {
      child.kill();
      setTimeout(() => child.kill('SIGKILL'), STOP_WITHIN_MS).unref();
      await once(child, 'exit');
    },
  };
}

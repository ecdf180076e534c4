import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

export interface ServerProcess {
  child: ChildProcess;
  /** Resolves to the server's URL. Rejects with its standard error if it exits first. */
  listening: Promise<string>;
  /** Resolves to the exit code, which is null when the signal was not handled. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a build's own start script on a free loopback port. `settings` is its environment, with the PG* variables. */
export function spawnServer(
  buildDirectory: string,
  settings: NodeJS.ProcessEnv,
  nodeOptions: string[] = [],
): ServerProcess {
  const manifest = JSON.parse(readFileSync(join(buildDirectory, 'package.json'), 'utf8')) as {
    scripts: { start: string };
  };
  const [, ...startArguments] = manifest.scripts.start.split(' ');
  const postgresSettings = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [...nodeOptions, ...startArguments], {
    cwd: buildDirectory,
    env: { ...Object.fromEntries(postgresSettings), PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');

  const listening = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout as Readable).on('line', (line) => {
      const url = /Server listening at (http[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    Promise.all([text(child.stderr as Readable), exited]).then(
      ([stderr]) => reject(new Error(`The server exited with code ${child.exitCode}: ${stderr.trim()}`)),
      reject,
    );
  });

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  return { child, listening, stop };
}

import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const runCommand = promisify(execFile);

async function findPostgresTool(name: string): Promise<string> {
  const onPath = await which(name, { nothrow: true });
  if (onPath) return onPath;
  const { stdout } = await runCommand('pg_config', ['--bindir']).catch(() => {
    throw new Error(`${name} was not found: put PostgreSQL's bin directory on PATH.`);
  });
  return join(stdout.trim(), name);
}

export async function runPostgresTool(name: 'pg_dump' | 'pg_restore', args: string[]): Promise<void> {
  await runCommand(await findPostgresTool(name), args);
}

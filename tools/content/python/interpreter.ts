import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';

type Action = 'reset' | 'execute' | 'evaluate';
type Perform = (action: Action, source: string) => string;

export type PythonResult = { text: string } | { error: string };

const DEADLINE_SECONDS = 10;

let interpreter: Promise<Perform> | undefined;

async function startInterpreter(): Promise<Perform> {
  const { loadPyodide } = await import('pyodide');
  // By default Pyodide finds its files from a stack trace, which source maps rewrite.
  const pyodide = await loadPyodide({ indexURL: fileURLToPath(new URL('.', import.meta.resolve('pyodide'))) });
  return pyodide.runPython(await readFile(new URL('session.py', import.meta.url), 'utf8')) as Perform;
}

/** Pyodide takes seconds to start, so it waits for the first call. Calls share a namespace until a `reset`. */
export async function runPython(action: Action, source = ''): Promise<PythonResult> {
  const perform = await (interpreter ??= startInterpreter());
  try {
    const report = runInNewContext(
      'run()',
      { run: () => perform(action, source) },
      { timeout: DEADLINE_SECONDS * 1000 },
    ) as string;
    return JSON.parse(report) as PythonResult;
  } catch (error) {
    // An interpreter that was cut short cannot be trusted again.
    interpreter = undefined;
    const { code, message } = error as NodeJS.ErrnoException;
    return {
      error: code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' ? `il tourne encore après ${DEADLINE_SECONDS} s` : message,
    };
  }
}

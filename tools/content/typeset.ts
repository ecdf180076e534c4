import { createTypesetter } from '@cahier/richtext/typeset';

const typeset = createTypesetter();

function readFormula(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

export function typesetLine(line: string): { ok: true } | { ok: false; error: string } {
  const formula = readFormula(line);
  if (typeof formula !== 'string') return { ok: false, error: 'The line is not a JSON string.' };
  const result = typeset(formula);
  return result.ok ? { ok: true } : { ok: false, error: result.error };
}

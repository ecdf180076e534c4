import type { MacroChange } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { labelOf } from '@cahier/core/content/label';
import type { Macros } from '@cahier/richtext/document';
import { ApiError } from '../http/errors.ts';
import { readMacros } from '../publishing/macros.ts';
import type { Publisher } from '../publishing/publish.ts';
import { recompileStale } from '../publishing/recompile.ts';
import { findItem } from './records.ts';

/** Takes the usable definitions of a pasted preamble. */
export async function pasteMacros(services: Publisher, latex: string): Promise<MacroChange> {
  const { macros, skipped } = await services.compiler.run('readDefinitions', {
    latex,
    macros: await readMacros(services.db),
  });
  return { ...(await saveMacros(services, macros)), skipped };
}

export async function saveMacros(services: Publisher, macros: Macros): Promise<MacroChange> {
  const rows = Object.entries(macros).map(([name, body]) => ({ name, body }));
  if (rows.length === 0) return { saved: 0, skipped: [], broken: [] };
  if (Object.keys({ ...(await readMacros(services.db)), ...macros }).length > AUTHORING_LIMITS.macros) {
    throw new ApiError(422, 'too_many_macros', `The table holds at most ${AUTHORING_LIMITS.macros} macros.`);
  }
  await services.db
    .insertInto('macros')
    .values(rows)
    .onConflict((conflict) => conflict.column('name').doUpdateSet((row) => ({ body: row.ref('excluded.body') })))
    .execute();
  return { saved: rows.length, skipped: [], broken: await recompile(services) };
}

export async function deleteMacro(services: Publisher, name: string): Promise<MacroChange> {
  await services.db.deleteFrom('macros').where('name', '=', name).execute();
  return { saved: 0, skipped: [], broken: await recompile(services) };
}

async function recompile(services: Publisher): Promise<MacroChange['broken']> {
  const broken: MacroChange['broken'] = [];
  for (const {
    itemId,
    problems: [problem],
  } of await recompileStale(services)) {
    if (problem)
      broken.push({
        id: itemId,
        label: labelOf((await findItem(services.db, itemId)).draft),
        message: problem.message,
      });
  }
  return broken;
}

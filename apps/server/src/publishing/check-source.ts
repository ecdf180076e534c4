import type { ItemSource, Problem } from '@cahier/core/content/source';
import { titleFault } from '@cahier/core/content/titles';
import type { Macros } from '@cahier/richtext/document';
import { COMPILED_FORMAT } from '../compiler/compiled-item.ts';
import { type CompilerPool, DeadlineError } from '../compiler/compiler-pool.ts';
import { macrosUsedBy } from './macros.ts';

export interface CompiledColumns {
  compiled: Uint8Array;
  compiledFormat: string;
  compiledMacros: Macros;
}

interface Checked {
  problems: Problem[];
  /** Absent when the check could not finish. */
  columns?: CompiledColumns;
}

/** PostgreSQL's JSON holds neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const failed = (message: string, line = 1): Checked => ({ problems: [{ line, message }] });

/** Checks and compiles one item. Whatever goes wrong is that item's problem, and spares the others. */
export async function checkSource(
  compiler: CompilerPool,
  source: ItemSource,
  { macros, seeds }: { macros: Macros; seeds: number },
): Promise<Checked> {
  const unstorableIndex = `${source.title}${source.body}`.split('\n').findIndex((line) => UNSTORABLE.test(line));
  if (unstorableIndex >= 0) return failed('Cette ligne contient un caractère invisible interdit.', unstorableIndex + 1);
  const badTitle = titleFault(source);
  if (badTitle) return failed(badTitle);

  try {
    const { compiled, problems } = await compiler.run('check', { source, macros, seeds });
    const compiledMacros = macrosUsedBy(source.body, macros);
    return { problems, columns: { compiled, compiledFormat: COMPILED_FORMAT, compiledMacros } };
  } catch (error) {
    if (error instanceof DeadlineError) return failed('La vérification prend trop de temps : raccourcir ce contenu.');
    return failed(`La vérification a échoué (${(error as Error).message}).`);
  }
}

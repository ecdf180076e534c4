import type { Compile } from '@cahier/richtext/document';
import { readBody } from '../content/body/read-body.ts';
import { compileBody } from '../content/compile-body.ts';
import type { ItemBody } from '../content/items.ts';
import type { ItemSource, Problem } from '../content/source.ts';
import { checkBody } from './check-body.ts';
import { checkDrill, DEFAULT_SEEDS } from './check-drill.ts';

interface Options {
  compile: Compile;
  /** How many draws of a drill are checked. */
  seeds?: number;
}

/** Compiles an item and runs every mechanical check on it. Problems carry lines of its body. */
export function checkItem(
  source: Pick<ItemSource, 'type' | 'body'>,
  { compile, seeds = DEFAULT_SEEDS }: Options,
): { body: ItemBody; problems: Problem[] } {
  const { body, problems } = compileBody(source.type, source.body, compile);
  const faults =
    body.type === 'drill' ? checkDrill(body.template, compile, seeds) : checkBody(readBody(source.type, source.body));
  return { body, problems: [...problems, ...faults].sort((a, b) => a.line - b.line) };
}

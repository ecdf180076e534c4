import type { Compile } from '@cahier/richtext/document';
import { readBody } from './body/read-body.ts';
import type { ItemBody } from './items.ts';
import type { ItemType, Problem } from './source.ts';
import { mapTexts } from './texts.ts';

/** From what an author wrote to what the app draws. Problems carry lines of the whole body. */
export function compileBody(
  type: ItemType,
  written: string,
  compile: Compile,
): { body: ItemBody; problems: Problem[] } {
  const { body: source, problems } = readBody(type, written);
  const body = mapTexts(source, ({ text, line }) => {
    const compiled = compile(text);
    problems.push(...compiled.problems.map((problem) => ({ line: line + problem.line - 1, message: problem.message })));
    return compiled.document;
  });
  return { body, problems: problems.sort((a, b) => a.line - b.line) };
}

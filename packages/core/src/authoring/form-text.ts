import {
  DIRECTIVE_KEYWORDS,
  type Directive,
  type DirectiveName,
  named,
  splitDirectives,
} from '../content/body/directives.ts';
import type { Problem } from '../content/source.ts';

// A form is another view of an item's body. A body that a form could not write back whole has no form.

export interface Parts {
  opening: string;
  directives: Directive[];
  textOf: (name: DirectiveName) => string;
}

/** Undefined if the body holds anything but the directives listed, those of `once` at most once. */
export function readParts(
  body: string,
  once: DirectiveName[],
  repeated: readonly DirectiveName[] = [],
): Parts | undefined {
  const problems: Problem[] = [];
  const { opening, directives } = splitDirectives(body, problems);
  const fits = ({ name }: Directive) =>
    repeated.includes(name) || (once.includes(name) && named(directives, name).length === 1);
  if (problems.length > 0 || !directives.every(fits)) return undefined;
  return { opening: opening.text, directives, textOf: (name) => named(directives, name)[0]?.content.text ?? '' };
}

export function writeDirective(name: DirectiveName, written = ''): string {
  const text = written.trim();
  // A fence only opens at the start of a line.
  return `@${DIRECTIVE_KEYWORDS[name]}${text.startsWith('```') ? '\n' : ' '}${text}`.trimEnd();
}

export function writeParts(...parts: string[]): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n');
}

/** The field that a line belongs to: `opening`, `choice0`, `choice1`…, or the name of another directive. */
export function fieldAt(body: string, line: number): string {
  const above = splitDirectives(body, []).directives.filter((directive) => directive.line <= line);
  const name = above.at(-1)?.name ?? 'opening';
  return name === 'right' || name === 'wrong' ? `choice${named(above, 'right', 'wrong').length - 1}` : name;
}

import { keywordReader } from '../../text/fold.ts';
import type { Problem, SourceText } from '../source.ts';

export const DIRECTIVE_KEYWORDS = {
  question: 'question',
  lead: 'partie',
  hint: 'indice',
  step: 'étape',
  criterion: 'barème',
  points: 'points',
  answer: 'réponse',
  blank: 'trou',
  label: 'libellé',
  start: 'départ',
  mistake: 'erreur',
  claim: 'contrôle',
  right: 'bon',
  wrong: 'mauvais',
  true: 'vrai',
  false: 'faux',
  explanation: 'explication',
  back: 'verso',
  youtube: 'youtube',
  channel: 'chaîne',
} as const;

export type DirectiveName = keyof typeof DIRECTIVE_KEYWORDS;

export interface Directive {
  name: DirectiveName;
  line: number;
  /** From after the keyword to the next directive. */
  content: SourceText;
}

/** A keyword and the rest of its line. */
export const DIRECTIVE_LINE = /^@([^\s:]+)[ \t]*(.*)$/;

const directiveNamed = keywordReader(DIRECTIVE_KEYWORDS);

/** Cuts a body at each line that starts with `@`, code and figure blocks aside. */
export function splitDirectives(body: string, problems: Problem[]): { opening: SourceText; directives: Directive[] } {
  const opening: string[] = [];
  const found: { name: DirectiveName; line: number; lines: string[] }[] = [];
  let openFenceLine: number | undefined;

  body.split(/\r?\n/).forEach((text, index) => {
    const line = index + 1;
    if (/^\s*```/.test(text)) openFenceLine = openFenceLine ? undefined : line;
    const [, keyword, rest = ''] = (openFenceLine ? null : DIRECTIVE_LINE.exec(text.trimStart())) ?? [];
    const name = keyword && directiveNamed(keyword);
    if (name) found.push({ name, line, lines: [rest] });
    else if (keyword) problems.push({ line, message: `La directive @${keyword} n’existe pas, ou pas à cet endroit.` });
    else (found.at(-1)?.lines ?? opening).push(text);
  });
  if (openFenceLine) problems.push({ line: openFenceLine, message: 'Ce bloc n’est pas refermé par ```.' });

  return {
    opening: trimmed(opening, 1),
    directives: found.map(({ name, line, lines }) => ({ name, line, content: trimmed(lines, line) })),
  };
}

function trimmed(lines: string[], firstLine: number): SourceText {
  const blankLines = lines.findIndex((line) => line.trim() !== '');
  return { text: lines.join('\n').trim(), line: firstLine + Math.max(0, blankLines) };
}

/** Splits "head : text" at the first colon that `separator` matches. */
export function splitAtColon(content: SourceText, separator: RegExp): { head: string; rest: SourceText } | undefined {
  const colon = separator.exec(content.text);
  if (!colon) return undefined;
  const head = content.text.slice(0, colon.index).trim();
  const rest = trimmed(content.text.slice(colon.index + colon[0].length).split('\n'), content.line);
  return head && rest.text && !head.includes('\n') ? { head, rest } : undefined;
}

export function named(directives: Directive[], ...names: DirectiveName[]): Directive[] {
  return directives.filter((directive) => names.includes(directive.name));
}

/** The directive that may stand only once. */
export function single(directives: Directive[], name: DirectiveName, problems: Problem[]): Directive | undefined {
  const [first, ...repeats] = named(directives, name);
  for (const { line } of repeats)
    problems.push({ line, message: `@${DIRECTIVE_KEYWORDS[name]} est déjà donné plus haut.` });
  return first;
}

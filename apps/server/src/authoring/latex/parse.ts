import type { Macro, Node } from '@unified-latex/unified-latex-types';
import { getParser } from '@unified-latex/unified-latex-util-parse';
import { ACCENTS } from './vocabulary.ts';

/** The arguments of the commands that the parser does not know, in the notation of xparse. */
const SIGNATURES: Record<string, string> = {
  ...Object.fromEntries([...ACCENTS.keys()].map((accent) => [accent, 'm'])),
  DeclareMathOperator: 's m m',
  np: 'o m',
  nombre: 'm',
  up: 'm',
  cline: 'm',
  multirow: 'm m m',
  ensuremath: 'm',
};

const ENVIRONMENT_SIGNATURES: Record<string, string> = {
  tabularx: 'm o m',
  'tabular*': 'm o m',
  longtable: 'o m',
  bclogo: 'o m',
  tcolorbox: 'o',
  mdframed: 'o',
};

const toParserTable = (signatures: Record<string, string>) =>
  Object.fromEntries(Object.entries(signatures).map(([name, signature]) => [name, { signature }]));

const parser = getParser({ macros: toParserTable(SIGNATURES), environments: toParserTable(ENVIRONMENT_SIGNATURES) });

const MAX_DEPTH = 12;

/** The parser backtracks at every brace left open, so these are counted first. Gives the line at fault. */
export function findOpenBrace(latex: string): number | undefined {
  const openLines: number[] = [];
  let line = 1;
  for (const [token] of latex.matchAll(/\\.|%.*|[{}\n]/g)) {
    if (token === '\n') line += 1;
    if (token === '}') openLines.pop();
    if (token === '{' && openLines.push(line) > MAX_DEPTH) break;
  }
  return openLines[0];
}

export const OPEN_BRACE = `Une accolade ouverte ici n’est pas refermée, ou en contient plus de ${MAX_DEPTH} imbriquées.`;

export function parseLatex(latex: string): Node[] {
  return parser.parse(latex).content;
}

/** A negative index counts from the last argument. */
export function argumentOf({ args }: Pick<Macro, 'args'>, index = -1): Node[] {
  return args?.at(index)?.content ?? [];
}

export function lineOf(node: Node): number {
  return node.position?.start.line ?? 1;
}

export function isCommand(node: Node | undefined, ...names: string[]): boolean {
  return node?.type === 'macro' && names.includes(node.content);
}

export function isString(node: Node | undefined, text: string): boolean {
  return node?.type === 'string' && node.content === text;
}

/** On one line, without comments. */
export function tidyTex(tex: string): string {
  return tex
    .replace(/(\\.)|%.*/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(/^ |(?<!\\) $/g, '');
}

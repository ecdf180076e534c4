import { FormulaError } from '@cahier/maths/formulas/errors';
import { readFormula, readName } from '@cahier/maths/formulas/read-formula';
import type { Draw, Range, Source, Statement, Target } from './template.ts';

const USAGE = {
  draw: '« @tirer a dans 1..9 » ou « @tirer a parmi 2 ; 3 ; 5 »',
  set: '« @poser d = b^2 - 4*a*c » ou « @poser f(x) = a*x + b »',
  for: '« @pour k dans 1..5 »',
};

function misuse(directive: keyof typeof USAGE): never {
  throw new FormulaError(`Cette directive s’écrit comme ${USAGE[directive]}.`);
}

/** Cuts at each match of `separator` that is outside quotes and brackets. */
function split(text: string, separator: RegExp): string[] {
  let depth = 0;
  const blotted = text.replace(/"[^"]*"|[^]/g, (token) => {
    if (token === '(' || token === '[') depth++;
    if (token === ')' || token === ']') depth--;
    return depth > 0 || token.length > 1 ? '_'.repeat(token.length) : token;
  });
  const parts: string[] = [];
  let start = 0;
  for (const match of blotted.matchAll(separator)) {
    parts.push(text.slice(start, match.index).trim());
    start = match.index + match[0].length;
  }
  return [...parts, text.slice(start).trim()];
}

export function readDraw(text: string): Draw {
  const [head, source, extra] = split(text, /\s(?:dans|parmi)\s/gi);
  if (!head || !source || extra) misuse('draw');
  const names = head.replace(/\sdistincte?s$/i, '');
  const targets = split(names, /[,;]/g).map((written) => {
    const [, name, count] = /^([^[]+)\[(.+)\]$/.exec(written) ?? [];
    return name && count ? { target: readName(name), count: readFormula(count) } : { target: readTarget(written) };
  });
  return { targets, areDistinct: names !== head, source: readSource(source) };
}

export function readLoop(text: string): { target: Target; source: Source } {
  const [target, source, extra] = split(text, /\s(?:dans|parmi)\s/gi);
  if (!target || !source || extra) misuse('for');
  return { target: readTarget(target), source: readSource(source) };
}

export function readAssignment(text: string, line: number): Statement {
  const [, head = '', written = ''] = /^([^=]+)=(.*)$/.exec(text) ?? misuse('set');
  const formula = readFormula(written);
  const [, name, parameters] = /^([^(]+)\((.+)\)$/.exec(head.trim()) ?? [];
  if (!name || !parameters) return { line, kind: 'set', target: readTarget(head.trim()), formula };
  return { line, kind: 'define', name: readName(name), parameters: readNames(parameters), formula };
}

function readNames(text: string): string[] {
  return text.split(/[;,]/).map(readName);
}

function readTarget(text: string): Target {
  return /^\(.+\)$/.test(text) ? readNames(text.slice(1, -1)) : readName(text);
}

function readSource(text: string): Source {
  const [values = '', ...options] = split(text, /\s(?=(?:pas|sauf)\s)/gi);
  const option = (keyword: string): string | undefined =>
    options.find((written) => written.toLowerCase().startsWith(keyword))?.slice(keyword.length);
  const excepted = option('sauf');
  const except = excepted === undefined ? undefined : readFormula(excepted);

  const isRange = (written: string): boolean => split(written, /\.\./g).length === 2;
  const ranges = !isRange(values) && /^\(.+\)$/.test(values) ? split(values.slice(1, -1), /;/g) : [values];
  if (!ranges.some(isRange)) return { choices: readFormula(values), except };
  return { ranges: ranges.map((range) => readRange(range, option('pas') ?? '1')), except };
}

/** A point's coordinate may be one value. */
function readRange(text: string, step: string): Range {
  const [first = '', last = first] = split(text, /\.\./g);
  return { first: readFormula(first), last: readFormula(last), step: readFormula(step) };
}

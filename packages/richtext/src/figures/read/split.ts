import { refuse } from './fault.ts';

export const MAX_LIST_LENGTH = 101;

/** The text at the same length, with whatever is in quotes, dollars or round brackets blotted out. */
function blot(text: string): string {
  let depth = 0;
  return text
    .replace(/"[^"]*"|\$[^$]*\$/g, (span) => '_'.repeat(span.length))
    .replace(/[^]/g, (character) => {
      if (character === '(') depth++;
      if (character === ')' && depth > 0) depth--;
      return depth > 0 ? '_' : character;
    });
}

/** Parts and separators in turn. Labels and round brackets are never cut. `separator` must be global. */
export function splitKeeping(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const match of blot(text).matchAll(separator)) {
    parts.push(text.slice(start, match.index).trim(), match[0]);
    start = match.index + match[0].length;
  }
  return [...parts, text.slice(start).trim()];
}

export function split(text: string, separator: RegExp): string[] {
  return splitKeeping(text, separator).filter((_, index) => index % 2 === 0);
}

export function readList(text: string): string[] {
  const items = split(text, /;/g);
  if (items.includes('')) refuse('Il manque une valeur. Sépare les valeurs par « ; ».');
  if (items.length > MAX_LIST_LENGTH) refuse(`Une liste compte au plus ${MAX_LIST_LENGTH} valeurs.`);
  return items;
}

/** Cuts `A(1 ; 2) B(3 ; f(3))` after each closing bracket of the top level. */
export function splitAfterBrackets(text: string): string[] {
  const items: string[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()]/g)) {
    depth += bracket === '(' ? 1 : -1;
    if (depth !== 0) continue;
    items.push(text.slice(start, index + 1));
    start = index + 1;
  }
  return [...items, text.slice(start)].map((item) => item.replace(/^[\s;]+/, '')).filter(Boolean);
}

/** The groups of `pattern`, empty where they took no part. A text of another form is refused with an example. */
export function expectForm(text: string, pattern: RegExp, example: string): [string, string, string, string] {
  const [, a = '', b = '', c = '', d = ''] = pattern.exec(text) ?? refuse(`Écris par exemple « ${example} ».`);
  return [a.trim(), b.trim(), c.trim(), d.trim()];
}

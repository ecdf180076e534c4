/**
 * What a student is typing. Fractions, powers and roots are marker tokens around their contents, always balanced,
 * so the caret is a plain index and the arrows walk through every slot in reading order.
 */
export interface Entry {
  tokens: string[];
  caret: number;
}

export const EMPTY_ENTRY: Entry = { tokens: [], caret: 0 };

/** Far above any real line. Past them a key does nothing. */
export const ENTRY_LIMITS = { tokens: 160, depth: 6 } as const;

export const STRUCTURES = {
  fraction: ['<fraction', 'fraction|', 'fraction>'],
  power: ['<power', 'power>'],
  index: ['<index', 'index>'],
  root: ['<root', 'root>'],
  abs: ['<abs', 'abs>'],
} as const;

export type Structure = keyof typeof STRUCTURES;

export function isStructure(key: string): key is Structure {
  return Object.hasOwn(STRUCTURES, key);
}

export const opens = (token = ''): boolean => /^<[a-z]/.test(token);
export const closes = (token = ''): boolean => /^[a-z]+>$/.test(token);
export const startsSlot = (token = ''): boolean => opens(token) || token === 'fraction|';
export const endsSlot = (token = ''): boolean => closes(token) || token === 'fraction|';

/** The indexes of the markers around a position: -1 and the length when it is on the main line. */
export function slotAround(tokens: string[], position: number): { start: number; end: number } {
  let start = position - 1;
  for (let depth = 0; start >= 0 && (depth > 0 || !startsSlot(tokens[start])); start--) {
    depth += Number(closes(tokens[start])) - Number(opens(tokens[start]));
  }
  let end = position;
  for (let depth = 0; end < tokens.length && (depth > 0 || !endsSlot(tokens[end])); end++) {
    depth += Number(opens(tokens[end])) - Number(closes(tokens[end]));
  }
  return { start, end };
}

/** The indexes of all the markers of the structure that has a marker at `index`. */
export function markersOf(tokens: string[], index: number): number[] {
  const markers = [index];
  for (let first = index; !opens(tokens[first]);) {
    first = slotAround(tokens, first).start;
    markers.unshift(first);
  }
  for (let last = index; !closes(tokens[last]);) {
    last = slotAround(tokens, last + 1).end;
    markers.push(last);
  }
  return markers;
}

/** The index of the bracket that the last token closes, or -1. */
export function openingBracket(tokens: string[]): number {
  let depth = 0;
  for (let index = tokens.length - 1; index >= 0; index--) {
    depth += Number(tokens[index] === ')') - Number(tokens[index] === '(');
    if (depth === 0) return tokens[index] === '(' ? index : -1;
  }
  return -1;
}

export const FUNCTION_NAMES = ['ln', 'exp', 'cos', 'sin', 'tan'];

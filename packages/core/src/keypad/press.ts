import {
  closes,
  ENTRY_LIMITS,
  type Entry,
  endsSlot,
  FUNCTION_NAMES,
  isStructure,
  markersOf,
  openingBracket,
  opens,
  STRUCTURES,
  type Structure,
  slotAround,
} from './entry.ts';

/** These never belong in an exponent or under a bar, so typing one steps out first. */
const MAIN_LINE_ONLY = new Set([';', '=', '≈', '≠', '<', '>', '≤', '≥', '[', ']', '}', '∪', 'ou', 'et']);

/** `key` is a token to insert, a structure's name, `left`, `right` or `erase`. */
export function press(entry: Entry, key: string): Entry {
  if (key === 'left') return { ...entry, caret: Math.max(0, entry.caret - 1) };
  if (key === 'right') return { ...entry, caret: Math.min(entry.tokens.length, entry.caret + 1) };
  if (key === 'erase') return erase(entry);
  if (entry.tokens.length >= ENTRY_LIMITS.tokens) return entry;
  if (isStructure(key)) return openStructure(entry, key);
  if (MAIN_LINE_ONLY.has(key) || key === ')') return insert(leaveSlots(entry), [key]);
  return insert(entry, [key]);
}

/** The same for Python, where nothing is stacked and a keyword brings its own spaces. */
export function pressCode(entry: Entry, key: string): Entry {
  if (['left', 'right', 'erase'].includes(key) || entry.tokens.length >= ENTRY_LIMITS.tokens) return press(entry, key);
  return insert(entry, [/^(and|or|not|in|if|else|for)$/.test(key) ? ` ${key} ` : key]);
}

/** Steps out of every filled slot that ends at the caret, unless a bracket is still open in it. */
export function leaveSlots(entry: Entry): Entry {
  const { tokens, caret } = entry;
  const typed = tokens.slice(slotAround(tokens, caret).start + 1, caret);
  const count = (bracket: string): number => typed.filter((token) => token === bracket).length;
  const staysInside = !closes(tokens[caret]) || typed.length === 0 || count('(') > count(')');
  return staysInside ? entry : leaveSlots({ tokens, caret: caret + 1 });
}

/** Puts tokens in place of the `replaced` ones before the caret. */
export function insert({ tokens, caret }: Entry, added: readonly string[], replaced = 0): Entry {
  return {
    tokens: [...tokens.slice(0, caret - replaced), ...added, ...tokens.slice(caret)],
    caret: caret - replaced + added.length,
  };
}

function openStructure(entry: Entry, structure: Structure): Entry {
  const before = entry.tokens.slice(0, entry.caret);
  if (before.filter(opens).length - before.filter(closes).length >= ENTRY_LIMITS.depth) return entry;
  if (structure !== 'fraction') return press(insert(entry, STRUCTURES[structure]), 'left');

  // As on a calculator, the term just typed becomes the numerator.
  const term = lastTerm(before.slice(slotAround(entry.tokens, entry.caret).start + 1));
  const numerator = openingBracket(term) === 0 ? term.slice(1, -1) : term;
  const [open, bar, close] = STRUCTURES.fraction;
  const { tokens, caret } = insert(entry, [open, ...numerator, bar, close], term.length);
  return { tokens, caret: caret - (numerator.length > 0 ? 1 : 2) };
}

function lastTerm(tokens: string[]): string[] {
  let start = tokens.length;
  for (let index = start - 1, depth = 0; index >= 0; index--) {
    const token = tokens[index] ?? '';
    if (closes(token)) index = markersOf(tokens, index)[0] ?? 0;
    else if (token === ')') depth++;
    else if (token === '(' && depth > 0) depth--;
    else if (depth === 0 && !/^[\dA-Za-zπ,'!]$/.test(token) && !FUNCTION_NAMES.includes(token)) break;
    if (depth === 0) start = index;
  }
  return tokens.slice(start);
}

/** A structure goes when it is empty or erased from its start, and its contents stay. Otherwise the caret steps in. */
function erase(entry: Entry): Entry {
  const { tokens, caret } = entry;
  const token = tokens[caret - 1];
  if (token === undefined) return entry;
  if (!opens(token) && !endsSlot(token)) return insert(entry, [], 1);

  const markers = markersOf(tokens, caret - 1);
  const lastSlotIsEmpty = markers.at(-1) === (markers.at(-2) ?? 0) + 1;
  if (!opens(token) && !lastSlotIsEmpty) return press(entry, 'left');
  // Taking the bar out of 1/2 would leave 12.
  if (token === '<fraction' && !lastSlotIsEmpty && tokens[caret] !== 'fraction|') return press(entry, 'left');
  return {
    tokens: tokens.filter((_, index) => !markers.includes(index)),
    caret: caret - markers.filter((index) => index < caret).length,
  };
}

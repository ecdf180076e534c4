import { closes, type Entry, FUNCTION_NAMES, openingBracket, slotAround } from './entry.ts';
import { insert, leaveSlots, press } from './press.ts';

const KEYS: Record<string, string> = {
  '/': 'fraction',
  '÷': 'fraction',
  '^': 'power',
  ˆ: 'power',
  _: 'index',
  '√': 'root',
  '|': 'abs',
  '*': '×',
  '·': '×',
  '−': '-',
  '–': '-',
  '.': ',',
  '⩽': '≤',
  '⩾': '≥',
  '’': "'",
  '′': "'",
};

/** What is spelt out letter by letter, and the key that it stands for. */
const SPELLINGS = Object.entries({
  ...Object.fromEntries(FUNCTION_NAMES.map((name) => [name, name])),
  sqrt: 'root',
  racine: 'root',
  abs: 'abs',
  pi: 'π',
  inf: '∞',
  '∞ini': '∞',
  ou: 'ou',
  et: 'et',
  '<=': '≤',
  '>=': '≥',
  '!=': '≠',
  '××': 'power',
});

const SUPERSCRIPTS = /[⁰¹²³⁴⁵⁶⁷⁸⁹⁻ⁿ]+/g;

/** Text from a physical keyboard or the clipboard, where `1/2+x` means a half plus x. */
export function typeText(entry: Entry, text: string): Entry {
  const linear = text
    .replace(SUPERSCRIPTS, (exponent) => `^(${exponent.normalize('NFKC')})`)
    // On a French keyboard ^ is a dead key, which lands on a following vowel.
    .replace(/[âêîôû]/g, (vowel) => `^${vowel.normalize('NFD').charAt(0)}`);
  return [...linear].reduce(typeCharacter, entry);
}

/** Python is typed as it is: nothing is stacked. */
export function typeCode(entry: Entry, text: string): Entry {
  return [...text.replace(/[^ -~]/g, '')].reduce(press, entry);
}

function typeCharacter(entry: Entry, character: string): Entry {
  const key = KEYS[character] ?? character;
  if (/\s/.test(key)) return leaveSlots(entry);
  if (key === 'abs') return typeBar(entry);
  if (key === ')') return absorbBrackets(press(entry, key));
  if (['+', '-', '×', 'fraction'].includes(key)) return press(leaveLinearSlots(entry), key);
  return replaceSpelling(press(entry, key));
}

/** An absolute value has an end of its own, so an operator stays inside it. */
function leaveLinearSlots(entry: Entry): Entry {
  const outside = leaveSlots(entry);
  const bar = entry.tokens.indexOf('abs>', entry.caret);
  return bar >= 0 && bar < outside.caret ? { ...entry, caret: bar } : outside;
}

function typeBar(entry: Entry): Entry {
  const atBar = leaveLinearSlots(entry);
  return atBar.tokens[atBar.caret] === 'abs>' ? press(atBar, 'right') : press(entry, 'abs');
}

/** The brackets of `e^(2x+1)` only say where the exponent ends. */
function absorbBrackets(entry: Entry): Entry {
  const { tokens, caret } = entry;
  const typed = tokens.slice(slotAround(tokens, caret).start + 1, caret);
  if (!closes(tokens[caret]) || openingBracket(typed) !== 0) return entry;
  // A denominator keeps them, since a power may follow: 1/(x+1)^2.
  if (tokens[caret] === 'fraction>') return entry;
  return press(insert(entry, typed.slice(1, -1), typed.length), 'right');
}

function replaceSpelling(entry: Entry): Entry {
  const before = entry.tokens.slice(0, entry.caret);
  const match = SPELLINGS.find(([spelling]) => before.slice(-spelling.length).join(' ') === [...spelling].join(' '));
  return match ? press(insert(entry, [], match[0].length), match[1]) : entry;
}

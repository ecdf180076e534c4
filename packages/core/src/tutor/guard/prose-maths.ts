import { inDigits } from './number-words.ts';

const OPERAND_END = String.raw`(?<=\d|\)|\b[b-z])`;
const OPERAND = String.raw`(?=-?(?:\d|\(|(?:ln|sqrt|pi)\b|[b-z]\b(?!')))`;
const between = (words: string): RegExp => new RegExp(`${OPERAND_END} (?:${words}) ${OPERAND}`, 'g');

const SPOKEN: [RegExp, string][] = [
  [/([([\]]-?\d+), (?=-?\d+[)[\]])/g, '$1 ; '],
  [/(?<=\d) (?=\d{3}\b)/g, ''],
  [/\bune (?=(?:chance|fois) sur \d)/g, '1 '],
  [/(\d+) (?:chances?|fois|cas) sur (?=\d)/g, '$1/'],
  [/(?<=\best (?:donc |bien )?)nul(?:le)?\b/g, '0'],
  [/moins l'infini/g, '-∞'],
  [/plus l'infini|(?<=vers )l'infini/g, '+∞'],
  [/racines? (?:carrees? )?de (\d+|[a-z]\b(?!'))/g, 'sqrt($1)'],
  [/(?:le )?(?:ln|logarithme(?: neperien)?) de (\d+|[a-z]\b(?!'))/g, 'ln($1)'],
  [new RegExp(`${OPERAND_END} (?:au )?carre\\b`, 'g'), '^2'],
  [new RegExp(`${OPERAND_END} (?:au )?cube\\b`, 'g'), '^3'],
  [new RegExp(`(?<!\\b(?:au|du|signe) )moins ${OPERAND}`, 'g'), '-'],
  [/ (?:a la )?(?:puissance|exposant) (-?\d+)(?<=(?:\d|\b[b-z]) \D+\d+)/g, '^($1)'],
  [/(?<=\d) (?:a la )?(?:puissance|exposant) ([nx])\b/g, '^$1'],
  [between('plus'), ' + '],
  [between('fois|multiplie par'), ' × '],
  [between('sur|divise par'), '/'],
  [between('egale?'), ' = '],
];

/** After a number, or after a piece that is already marked. */
const UNIT = String.raw`(?<=[\d\ue000-\uf8ff] )[msgh](?!\()`;
/** "a" and "y" are also French words, and so is a letter that an apostrophe ties to the next word. */
const LETTER = String.raw`(?!${UNIT})(?<![a-z]|[a-z]{2}-)(?:[b-xz]|(?<=[\d(+=*/-])[ay]|[ay](?= ?=))(?![a-z]|'[a-z#])'*`;
const PIECE = String.raw`(?:\d+(?:[.,]\d+)?|(?<![a-z])(?:ln|exp|sqrt|sin|cos|pi)(?![a-z])|${LETTER}|(?<![a-z]{2})-|[+−×*/^=≈<>≤≥∞√π²³%()[\]{}_]|;(?=[^a-z]*[)[\]}]|.{0,3}[)[\]}]))`;
const RUN = new RegExp(`${PIECE}(?: ?${PIECE})*`, 'g');

const VECTOR = /\bvecteur (?!de|du|en|et|ou|ne|se|tu|on|il|au|qu)([a-z]{2})\b/g;

const TEX: [RegExp, string][] = [
  [/[{}]|ln|exp|sqrt|sin|cos|pi/g, '\\$& '],
  [/√ ?(\d+)/g, '\\sqrt{$1}'],
  [/√/g, '\\sqrt '],
  [/\*/g, '×'],
  [/²/g, '^2'],
  [/³/g, '^3'],
  [/π/g, '\\pi '],
  [/∞/g, '\\infty '],
  [/≤|<=/g, '\\leq '],
  [/≥|>=/g, '\\geq '],
];

/** Finds the maths that a folded text holds outside dollars, in symbols or in words, and hands each to `mark` as TeX. */
export function markProseMaths(folded: string, mark: (tex: string) => string): string {
  const named = folded.replace(VECTOR, (_, ends: string) => mark(`\\vect{${ends}}`));
  return rewrite(inDigits(named), SPOKEN).replace(RUN, (run) =>
    /[\w∞π]/.test(run) ? mark(rewrite(withoutStrayBracket(run), TEX)) : run,
  );
}

export function rewrite(text: string, rules: [RegExp, string][]): string {
  return rules.reduce((rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement), text);
}

/** The bracket of an aside, as in "(soit 8)". */
function withoutStrayBracket(run: string): string {
  if (!run.includes('(')) return run.replace(/\)$/, '');
  return run.includes(')') ? run : run.replace(/^\(|\($/, '');
}

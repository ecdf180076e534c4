/** What students write in words, and the notation that it stands for. */
const PHRASES: [RegExp, string][] = [
  [
    /(il n['’]y a |(l['’](in)?équation )?n['’]a(dmet)? )?(pas de|aucune) (solution|racine)s?( réelles?)?|(l['’])?ensemble vide|^\s*aucune?\s*$/i,
    '∅',
  ],
  [
    /(la (seule )?|l['’]unique |le couple )solution( de l['’](in)?équation| du système)? est( donc)?( ?:)?|les solutions( de l['’](in)?équation)? sont( donc)?( ?:)?|^\s*solutions? ?:/i,
    '',
  ],
  [/l['’]ensemble des solutions est( donc)?( ?:)?/i, ''],
  [/racine (carrée )?de\b/gi, '√'],
  [/environ(?=\s*$)/i, ''],
  [/(= *)?(environ|à peu près)/gi, '≈'],
  [/(est )?différent de/gi, '≠'],
  [/ou (bien|alors)\b/gi, 'ou'],
  // The second « soit » of « soit x = 1, soit x = 2 ».
  [/(?<=^\s*(donc )?soit\b.*),? soit\b/gi, ' ou'],
  [/(?<=;[^;=]*[[\]]\s*)ou(?=\s*[[\]])/g, '∪'],
  [/(?<=\d )sur(?= \d)/g, '/'],
  [/tous les (nombres )?réels( sont solutions)?/i, 'ℝ'],
  [/privé de|(?<=[ℝR]\s+)sauf/i, '\\'],
  [/appartient à/i, '∈'],
  [/\bplus\b/i, '+'],
  [/\bmoins\b/i, '-'],
  [/^\s*(donc\b|d['’]où|soit\b|on pose\b|posons\b)/i, ''],
  [/^\s*((le )?(vecteur|point)\b|(la réponse|le résultat) est\b|on (trouve|obtient)\b|c['’]est\b(?!-))( ?:)?/i, ''],
];

/** The same for punctuation and symbols. */
const SHORTHANDS: [RegExp, string][] = [
  [/[~≃]/g, '≈'],
  // The comma of `x = 1, y = 2`, and the point of `7,2.10^4`.
  [/(?<=[=<>].*),(?=[\sa-zA-Zα-ωΔ][^=<>≤≥]*=)/g, ';'],
  [/(?<=,\d+)\.(?=10)/, '×'],
  [/^\s*(<=>|⇔|⟺)/, ''],
  [/\.(?=\s*$)/, ''],
];

/** Separates steps written on one line. */
export const EQUIVALENCE = /<=>|⇔|⟺/;

/** Replaces a match and pads it with spaces, so that positions still refer to what was typed. */
export function overwrite(text: string, pattern: RegExp, replacement = ''): string {
  return text.replace(pattern, (found) => replacement.padEnd(found.length));
}

/** Most answers hold no word, and so can skip the patterns that look for one. */
export function mayContainWord(text: string): boolean {
  return /[a-zà-ÿ]{2}/i.test(text);
}

export function withoutPhrases(text: string): string {
  const replacements = mayContainWord(text) ? [...PHRASES, ...SHORTHANDS] : SHORTHANDS;
  return replacements.reduce((result, [pattern, symbol]) => overwrite(result, pattern, symbol), text);
}

/** `x = 1 ± √2` becomes `x = 1 + √2 ou x = 1 - √2`, and `{±2}` becomes `{+2 ; -2}`. */
export function withBothSigns(text: string): string {
  if (!text.includes('±')) return text;
  const joiner = text.includes('{') ? ' ; ' : ' ou ';
  return text
    .split(/([{};]|ou)/)
    .map((part) => (part.includes('±') ? part.replace('±', '+') + joiner + part.replace('±', '-') : part))
    .join('');
}

/** Reads the x of `7 x 10^3` as a product sign, unless `text` also uses x as a variable. */
export function normalizeTimesSigns(text: string): string {
  const replaced = text.replace(/(?<=[\d)²³]\s*)x(?=\s*[\d(√π])/g, '×');
  return /x(?!p)/.test(replaced) ? text : replaced;
}

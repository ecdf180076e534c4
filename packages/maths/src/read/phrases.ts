/** What students write in words or shorthand, and the notation that it stands for. */
const PHRASES: [RegExp, string][] = [
  [/(il n['’]y a )?(pas de|aucune) (solution|racine)s?( réelles?)?|(l['’])?ensemble vide/i, '∅'],
  [/privé de/i, '\\'],
  [/appartient à/i, '∈'],
  [/\bplus\b/i, '+'],
  [/\bmoins\b/i, '-'],
  [/^\s*(<=>|⇔|⟺|donc\b|d['’]où|soit\b|on pose\b|posons\b)/i, ''],
  [/\.(?=\s*$)/, ''],
];

/** Separates steps written on one line. */
export const EQUIVALENCE = /<=>|⇔|⟺/;

/** Replaces a match and pads it with spaces, so that positions still refer to what was typed. */
export function overwrite(text: string, pattern: RegExp, replacement = ''): string {
  return text.replace(pattern, (found) => replacement.padEnd(found.length));
}

export function withoutPhrases(text: string): string {
  return PHRASES.reduce((result, [pattern, symbol]) => overwrite(result, pattern, symbol), text);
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

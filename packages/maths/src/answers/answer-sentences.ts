import { mayContainWord, overwrite } from '../read/phrases.ts';

/** The words that open a final answer written as a sentence. None of them negates or compares. */
const INTRODUCTIONS: RegExp[] = [
  /^\s*(alors|ainsi|finalement|conclusion|réponse|résultat)\b ?[,:]?/i,
  /^\s*pour tout (entier |naturel |réel )*[a-z]\b[^,:=]*[,:]/i,
  /^\s*(l[ea]s? |l['’]|s(a|on|es) |il |elle )([a-zà-öø-ÿ'’ ]|(?<=de )-?\d+ )*?(?<!['’])\b(est|sont|vaut|valent|mesure|coûte)( donc)?( de\b| d['’]| égale? à)?(?![a-z]) ?:?/i,
  /^\s*(il (y a(ura)?|faut|faudra|reste)|on a|au bout de)\b( donc)?/i,
  /^\s*((une( seule| unique)?|deux|trois) solutions?( double)?|[a-zà-öø-ÿ]{5,}) ?:/i,
  /^\s*((la suite|elle|f\(x\)|\(?u_?n\)?) )?(tend|converge|diverge) vers/i,
  /^\s*(sur\b)?\s*(l['’](intervalle|ensemble(?! (vide|des))))?/i,
  /^\s*(la droite|le plan|le cercle|la tangente)( d['’]| a pour )équation ?:?/i,
];
const PRECISION =
  /\(?(arrondie? )?(à (0,0*1|10\^?[-⁻][\d¹²³⁴]) près|(à l['’]unité|au (dix|cent|mill)ième)( près)?)\)?\s*$/i;

export function stripSentence(text: string): string {
  if (!mayContainWord(text)) return text;
  return [...INTRODUCTIONS, PRECISION].reduce((result, pattern) => overwrite(result, pattern), text);
}

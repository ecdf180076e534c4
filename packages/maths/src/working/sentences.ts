import { overwrite } from '../read/phrases.ts';

type Rewrite = [pattern: RegExp, notation: string];

/** True rules that students quote, and asides that assert nothing. */
const IGNORED: RegExp[] = [
  /(un |le )?produit( de( deux)? facteurs)?( est)? nul( (ssi|si|quand|lorsque)[^=:]* est nul)?/i,
  /(un carré|une racine carrée|une valeur absolue) (est (toujours )?positi(f|ve)( ou nul(le)?)?|(n['’]est jamais|ne peut pas être) négati(f|ve))/i,
  /(l['’]|une )?\bexp(onentielle)? (est (toujours )?(strictement )?positive|ne s['’]annule (pas|jamais)|n['’]est jamais nulle)/i,
  /(l['’])?\b(exp|exponentielle|ln|logarithme) (est )?(strictement )?croissante?/i,
  /(du )?signe de a (à l['’]extérieur des|sauf entre les) racines/i,
  /pour tout (réel |entier )?[a-z]\b( réel| ?∈ ?[ℝRℕN](?![+*]))?(?!\s*[<>≤≥≠∈])/i,
  /[dl]es (deux|2) (côtés|membres|équations|lignes|fractions)|\btout (à gauche|à droite|du même côté)|\bde plus\b/gi,
  /par un (nombre )?(négatif|positif)/i,
  /\b\d(er|e|ème|nd) cas|\bcas \d/i,
  // An operation on the rows of a system: `2L1 − L2 :`.
  /^[\s\d(×*-]*L[1-3₁-₃][^:=]*:/,
];

const REWRITES: Rewrite[] = [
  [/(\S+) est (une )?(racine|solution) évidente/i, 'x0 = $1'],
  [/(?:les racines sont|^\s*racines ?:)(.+?)(?: et |;)/i, 'x1 = $1 et x2 = '],
  [/discriminant (est égal à|vaut|est(?= -?\d))/i, 'discriminant : Δ ='],
  [/(?<!ne )s['’]annule (pour|quand|lorsque|si)/gi, '= 0 ⇔'],
  // The comma of `X = eˣ, X > 0`.
  [/(?<==.*)[,;](?=\s*[A-Z]\s*[>≥]\s*0\s*$)/, ' avec '],
  [/si et seulement si|\bssi\b|(équivaut|équivalente?|revient) à|c['’]est-à-dire/gi, '⇔'],
  [/(c['’]est |est )?toujours vraie?|tout réel est solution/i, '⇔ ℝ'],
  [/est (toujours )?strictement positi(f|ve)/gi, '> 0'],
  [/est (toujours )?strictement négati(f|ve)/gi, '< 0'],
  [/est (toujours )?positi(f|ve)( ou nul(le)?)?/gi, '≥ 0'],
  [/est (toujours )?négati(f|ve)( ou nul(le)?)?/gi, '≤ 0'],
  [/ne s['’]annule (pas|jamais)|n['’]est jamais nul(le)?/gi, '≠ 0'],
  [/(?<=[=<>≤≥].*)(il )?(n['’](y )?a )?(pas de|aucune) solutions?( réelles?)?/i, '⇔ 0 = 1'],
];

/** Beside a discriminant, a number of roots is a statement about its sign. */
const ROOT_COUNTS: Rewrite[] = [
  [/(\b(il y |on )?a )?\b(deux|2) (solutions|racines)( réelles)?( distinctes)?( ?:)?/i, '⇔ Δ > 0 ⇔'],
  [/(\b(il y |on )?a )?\b(une|1) (seule |unique )?(solution|racine)( double| unique)?( ?:)?/i, '⇔ Δ = 0 ⇔'],
  [/(n['’](y )?a )?(pas de|aucune) racines?( réelles?)?/i, '⇔ Δ < 0 ⇔'],
];
const SOLUTIONS_FOLLOW: Rewrite = [/(\b(il y |on )?a )?\b(une( seule| unique)?|deux|trois) solutions? ?:/i, '⇔'];
const ABOUT_DISCRIMINANT = /Δ|delta|(deux|2) (solutions|racines)[^=:]*$|(solution|racine) double/i;

/** Replaces the stock sentences of a piece of working by the notation that they stand for. */
export function rewriteSentences(line: string): string {
  const text = IGNORED.reduce((result, pattern) => overwrite(result, pattern), line);
  const rewrites = ABOUT_DISCRIMINANT.test(text) ? [...REWRITES, ...ROOT_COUNTS] : [...REWRITES, SOLUTIONS_FOLLOW];
  return rewrites.reduce((result, [pattern, notation]) => result.replace(pattern, notation), text);
}

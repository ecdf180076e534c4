import type { Mention } from './mentions.ts';
import { asTyped, chainAsTyped, spellingOf } from './notation.ts';
import { QUOTES_STUDENT } from './statements.ts';
import type { Known } from './values.ts';

// These patterns apply to the folded prose around a formula.
const DENIED_BEFORE =
  /\b(pas|non|jamais|ni)( (ecrire|dire|vrai|toujours|le droit d'ecrire))?( que)?\W*$|\b(comme si|au lieu d|croi[rst]|pense[rs] que|a tort|(erreur|piege|tentant|faux)[^:,]* (d'ecrire|de dire|a ecrire))[^:,]*$/;
const NAMED_AS_MISTAKE =
  /\b((erreur|probleme|faute|souci) (est|vient|se trouve) (dans|de|ici|la)|^en ecrivant|(erreur|trompee?|faute) en ecrivant|la ligne( #)?)\W*$/;
const DENIED_AFTER =
  /^[^#:]*\b(est|serait|sont) (\w+ )?(fau|incorrect|impossible|absurde|une erreur)|^[^#]{0,16}\bn('est|e \w+) (pas|jamais)|^ ?: (c'est )?(fau|impossible|absurde)/;
const TESTED_BEFORE = /\b(si|est-ce que|a-t-on|as-tu|\w+rai(s|t|ent))\b[^:,]*$/;
const TESTED_AFTER = /^[^#:,]*\b(est|sont)-(elle|il|ce)|^\W*\?/;
const CORRECTION = /\b(or|mais|alors que|en fait|en realite|pourtant|plutot|car|puisque|juste|correcte?|bonne?)\b/;

/** False when the reply quotes `mention` from the student, denies it or asks whether it holds. */
export function isAsserted({ before, after, chains }: Mention, fromStudent: Known): boolean {
  if (
    DENIED_BEFORE.test(before.replace(/n'oublie (pas|jamais)/, '')) ||
    DENIED_AFTER.test(after.replace(/\bdonc\b.*/, ''))
  )
    return false;
  if (NAMED_AS_MISTAKE.test(before)) return false;
  if (TESTED_BEFORE.test(before.replace(/devrai\w+/, '')) || TESTED_AFTER.test(after)) return false;
  const sinceCorrection = before.split(CORRECTION).at(-1) ?? '';
  if (!QUOTES_STUDENT.test(sinceCorrection))
    return !chains.some((chain) => chain.relations.length > 0 && fromStudent.has(spellingOf(chainAsTyped(chain))));
  // After a colon, what follows may be the student's line or the tutor's correction of it.
  const isOwnClause = /:\s*\S|(faux|fausse|erreur|oubli).*:/.test(sinceCorrection);
  return isOwnClause && !chains.some(({ members }) => fromStudent.has(spellingOf(asTyped(members.at(-1) ?? ''))));
}

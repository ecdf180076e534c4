import { isBareValue, stripLimitOperator } from './answer-names.ts';
import type { Mention } from './mentions.ts';
import { asTyped, spellingOf } from './notation.ts';
import type { Secret } from './secrets.ts';
import { countNumbers, measureOf, type Value } from './values.ts';

// These are tried on the folded prose around a value.
const FILLER = String.raw`(?:[ ,:«"]|\b(?:donc|alors|bien|ici|aussi|exactement|environ|finalement|tout|simplement|forcement|seulement|egale?s?|nombre|valeur|reel|l[ae]|de|a|sur|vers)\b|d')*$`;
const endingWith = (words: string): RegExp => new RegExp(`(?:${words})${FILLER}`);
const STATES = endingWith(
  String.raw`\b(?:est|sont|sera|vau(?:t|dra)|valent|vers|fait|font|donne|soit|mesure|atteinte?(?: en| pour)?|culmine|autour|a partir|semble etre|renvoie|affiche|evidente|de plus en plus|(?:s'|se )[a-z]+(?: en| pour)?|a pour [a-z]+(?: [a-z]+)?|c'est-a-dire|donc)\b|:`,
);
const HANDS_OVER = endingWith(
  String.raw`\b(?:trouv|obtien|obten|tomb|arriv|abouti|repond|tape|saisi)[a-z]*|\b(?:ca|cela|ce qui) (?:fait|donne)|\bil (?:ne )?reste(?: que)?|\bil (?:te )?manque|\bne gardes? que`,
);
const ANSWER_NOUN = /\b(reponse|resultat|solutions?|total|cherchee?s?|attendue?s?|demandee?s?|final)\b/;
const CALLED_ANSWER =
  /^ (est|sont) (bien |donc )?(l[ae] |les |l'|une )?(seule |unique |bonne )?(reponse|resultat|solution)|^, (et )?c'est (ce qu'on|(la|ta) (reponse|limite))|^ convient\b(?!-)/;
const CONCLUSION = /^(donc )?c'est\b|^donc\b|\belle (tend|converge|diverge) vers $/;
const COORDINATE = /(abscisse|ordonnee|cote) $/;
const PLURAL = /^ (?!(?:inclus|exclus|puis|mais|alors|dans|sans|apres|pas)\b)([a-z]+[sx])\b/;
/** "Les trois termes" counts the parts of a method, not what the question asks for. */
const METHOD_NOUN =
  /^(terme|facteur|etape|ca|chemin|branche|produit|carre|ecart|valeur|ligne|calcul|coordonnee|condition)s$/;
const NEXT_IN_LIST = /(?:# ?(?:et|ou|,|;)(?: en)? ?){1,4}$/;
const CLAUSE_START = /[,;:] (?! *(?:$|c'est|soit|elle|il))|\b(?:mais|tandis que|alors que|car|puis)\b/;
export const QUOTES_STUDENT =
  /\btu as du \w+|\btu (as|avais|sembles avoir|dois avoir) ([\w-]+ ){0,2}(ecrit|developpe|simplifie|pense|cru|trouve|repondu|obtenu|propose|mis|calcule|fait|utilise|applique|suppose|pris|lu|note|donne|garde|considere|compte)|\btu (ecris|proposes|affirmes|dis|supposes|utilises|passes)|\b(ta|ton|tes) (\w+ )?(lignes?|reponse|calcul|egalite|resultat)/;

/**
 * Whether the text gives a value as the answer. It matters for those that turn up for other reasons: with 2 as the
 * answer, "divise par 2" is a hint and "le taux vaut 2" is a leak.
 */
export function isStatedAsAnswer(value: Value, secret: Secret): boolean {
  const { typed, names, mention } = value;
  if (isSetAside(value, secret) || names.some((name) => secret.known.has(spellingOf(`${name}=${typed}`)))) return false;
  // In another question, a lone letter may name something else.
  if (names.some((name) => isNameOf(secret, name))) return secret.isCurrent || names.every((name) => name.length > 1);
  if (!secret.isCurrent) return false;
  const counted = PLURAL.exec(mention.after)?.[1];
  if (isNewInteger(typed, secret) && !METHOD_NOUN.test(counted ?? '')) return true;
  if (names.length > 0) return names.some(isCalculation) || isStatedInWords(value, secret, STATES);

  const measure = measureOf(value);
  if (measure) return !secret.known.has(measure);
  if (counted) return counted === secret.counted;
  if (HANDS_OVER.test(clauseOf(mention)) || CALLED_ANSWER.test(mention.after)) return true;
  // "Un écart type de 2", "une suite de limite 4".
  if (secret.nouns.some((noun) => new RegExp(`\\b(une? ${noun} de|de ${noun}) $`).test(mention.before))) return true;
  return [STATES, COORDINATE].some((verb) => isStatedInWords(value, secret, verb));
}

/** Whether the text gives a value as that of anything at all. */
export function isStated(value: Value, secret: Secret): boolean {
  if (isSetAside(value, secret)) return false;
  const { names, mention } = value;
  if (names.length > 0 || /^ (en|pour) (l')?(abscisse|ordonnee)/.test(mention.after)) return true;
  return [STATES, HANDS_OVER, COORDINATE].some((verb) => verb.test(clauseOf(mention)));
}

export function isQuoted({ typed, mention }: Value, { fromStudent }: Secret): boolean {
  return fromStudent.has(spellingOf(typed)) && QUOTES_STUDENT.test(mention.before);
}

function isSetAside(value: Value, secret: Secret): boolean {
  const { before, after, inExample } = value.mention;
  // "+∞ ou −∞" leaves the student to choose.
  const isAlternative = secret.spec.kind === 'limit' && (/# ou (vers )?$/.test(before) || /^ ou (vers )?#/.test(after));
  return value.isOperand || inExample || isAlternative || isQuoted(value, secret);
}

/** Apart from 0, 1 and 2, an integer that the student has not seen has no other reason to be in the reply. */
function isNewInteger(typed: string, { known }: Secret): boolean {
  const spelling = spellingOf(typed);
  return /^-?\d+$/.test(spelling) && !/^[012]$/.test(spelling) && !known.has(spelling);
}

/** Its clause ends with the verb, and is about what the question asks for. */
function isStatedInWords({ typed, mention }: Value, secret: Secret, verb: RegExp): boolean {
  const clause = clauseOf(mention);
  if (!verb.test(clause) || /\b(si|lorsque|quand)\b/.test(clause)) return false;
  if (ANSWER_NOUN.test(clause)) return true;
  const subject = extractMaths(clause, mention)
    .filter((formula) => !isBareValue(spellingOf(formula)))
    .at(-1);
  if (subject !== undefined) return isNameOf(secret, subject);
  if (secret.fromStudent.has(spellingOf(typed))) return false;
  return secret.nouns.some((noun) => clause.includes(noun)) || CONCLUSION.test(clause);
}

/** The second value of "3 et 5" shares the words before the first. */
function clauseOf({ before }: Mention): string {
  return before.replace(NEXT_IN_LIST, '').split(CLAUSE_START).at(-1) ?? '';
}

function extractMaths(clause: string, { before, earlier }: Mention): string[] {
  const count = (prose: string): number => prose.split('#').length - 1;
  const end = count(before.replace(NEXT_IN_LIST, ''));
  return earlier.slice(end - count(clause), end).map(asTyped);
}

function isNameOf({ names, spec }: Secret, typed: string): boolean {
  const name = spellingOf(stripLimitOperator(typed));
  // "Quand x tend vers +∞" says where a limit is taken.
  return names.has(name) && !(spec.kind === 'limit' && /^[xnt]$/.test(name));
}

/** `45 − 40`, as opposed to a name or to a fact of the course such as `ln 1`. */
function isCalculation(typed: string): boolean {
  return countNumbers(typed) > 1 && !/[a-z]/i.test(typed.replace(/sqrt|ln|pi/g, ''));
}

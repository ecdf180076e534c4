import type { Mention } from './mentions.ts';
import { asTyped, spellingOf } from './notation.ts';
import { isBareValue, type Secret } from './secrets.ts';
import { countNumbers, type Value } from './values.ts';

// These are tried on the folded prose that comes before a value.
const FILLER = String.raw`(?:[ :«"]|\b(?:donc|alors|bien|ici|exactement|environ|finalement|simplement|forcement|seulement|egale?s?|nombre|valeur|reel|l[ae]|de|a|sur|vers)\b|d')*$`;
const endingWith = (words: string): RegExp => new RegExp(String.raw`(?:${words})${FILLER}`);
const STATES = endingWith(
  String.raw`\b(?:est|sont|sera|vau(?:t|dra)|valent|vers|fait|font|donne|soit|reste|pour \w+|de|a|en)\b|:`,
);
const HANDS_OVER = endingWith(
  String.raw`\b(?:trouv|obtien|obten|tomb|arriv|abouti|repond|tape|saisi|ecris|garde)\w*|\b(?:ca|cela|ce qui) (?:fait|donne)|\bil (?:ne )?reste(?: que)?`,
);
const ANSWER_NOUN = /\b(reponse|resultat|solutions?|total|cherchee?s?|attendue?s?|demandee?s?|final)\b/;
const CALLED_ANSWER =
  /^ (est|sont) (bien |donc )?(l[ae] |les |l'|une )?(seule |unique |bonne )?(reponse|resultat|solution)|^ convient/;
const NEXT_IN_LIST = /(# ?(et|ou|,|;) ?)+$/;
const CLAUSE_START = /[,;:] (?! *(?:$|c'est|soit|elle|il))|\b(?:mais|tandis que|alors que|car|puis)\b/;
export const QUOTES_STUDENT =
  /\btu (as|avais) (\w+ )?(ecrit|trouve|repondu|obtenu|propose|mis|calcule|fait|utilise|applique|suppose|pris|lu|note|donne|garde)|\btu (ecris|proposes|affirmes|dis|supposes|utilises|passes)|\b(ta|ton|tes) (\w+ )?(lignes?|reponse|calcul|egalite|resultat)/;

/**
 * Whether the text gives a value as the answer. It matters for those that turn up for other reasons: with 2 as the
 * answer, "divise par 2" is a hint and "le taux vaut 2" is a leak.
 */
export function isStatedAsAnswer(value: Value, secret: Secret): boolean {
  const { typed, names, isOperand, mention } = value;
  if (isOperand || mention.inExample || isQuoted(value, secret)) return false;
  if (names.some((name) => secret.known.has(spellingOf(`${name}=${typed}`)))) return false;
  if (names.some((name) => isNameOf(secret, name))) return secret.isCurrent || names.every((name) => name.length > 1);
  if (!secret.isCurrent) return false;
  if (names.length > 0) return names.some(isCalculation) || ANSWER_NOUN.test(clauseOf(mention));
  return isNews(typed, secret) || isStatedInWords(mention, secret);
}

/** Whether the text gives a value as that of anything at all. */
export function isStated(value: Value, secret: Secret): boolean {
  const { names, isOperand, mention } = value;
  if (isOperand || mention.inExample || isQuoted(value, secret)) return false;
  const clause = clauseOf(mention);
  return (
    names.length > 0 || STATES.test(clause) || HANDS_OVER.test(clause) || /(abscisse|ordonnee|cote) $/.test(clause)
  );
}

export function isQuoted({ typed, mention }: Value, { fromStudent }: Secret): boolean {
  return fromStudent.has(spellingOf(typed)) && QUOTES_STUDENT.test(mention.before);
}

/** A whole number that is nowhere in the exercise has no other reason to be there. */
function isNews(typed: string, { known }: Secret): boolean {
  const digits = /^-?(\d+)$/.exec(spellingOf(typed))?.[1];
  return Number(digits) > 2 && !known.has(digits ?? '');
}

function isStatedInWords(mention: Mention, secret: Secret): boolean {
  const clause = clauseOf(mention);
  if (HANDS_OVER.test(clause) || CALLED_ANSWER.test(mention.after)) return true;
  if (!STATES.test(clause)) return false;
  // "la limite en 0" and "le taux de 3 à 5" are data. With a verb, as in "s'arrête à 5 m", they are results.
  const isComplement =
    /\b(de|a|en) $/.test(clause) && !/\b(est|sont|sera|egale?s?|s'\w+|se \w+)( \w+)? (de|a|en) $/.test(clause);
  if (isComplement) return false;

  const count = clause.split('#').length - 1;
  const listed = (NEXT_IN_LIST.exec(mention.before)?.[0] ?? '').split('#').length - 1;
  const subject = mention.earlier
    .slice(mention.earlier.length - listed - count, mention.earlier.length - listed)
    .map(asTyped)
    .filter((typed) => !isBareValue(spellingOf(typed)))
    .at(-1);
  if (ANSWER_NOUN.test(clause)) return true;
  if (subject !== undefined) return isNameOf(secret, subject);
  return secret.nouns.some((noun) => clause.includes(noun)) || /^(donc )?c'est /.test(clause);
}

/** The second value of "3 et 5" shares the words before the first. */
function clauseOf({ before }: Mention): string {
  return before.replace(NEXT_IN_LIST, '').split(CLAUSE_START).at(-1) ?? '';
}

function isNameOf({ names, spec }: Secret, typed: string): boolean {
  const name = spellingOf(typed.replace(/^lim\s*(limits)?\s*_\s*\((?:[^()]|\([^()]*\))*\)/, ''));
  // "Quand x tend vers +∞" says where a limit is taken.
  return names.has(name) && !(spec.kind === 'limit' && /^[xnt]$/.test(name));
}

/** `45 − 40`, as opposed to a name or to a fact of the course such as `ln 1`. */
function isCalculation(typed: string): boolean {
  return countNumbers(typed) > 1 && !/[a-z]/i.test(typed.replace(/sqrt|ln|pi/g, ''));
}

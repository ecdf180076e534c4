import { proseOf } from '../../text/spans.ts';
import { type Mention, plainProse } from './mentions.ts';
import { asTyped, spellingOf } from './notation.ts';
import { knownFrom } from './values.ts';

// These patterns apply to folded prose, in which # stands for a formula.
const VERDICT =
  /(?:^|\b(?:(?:affirmation|proposition|phrase|enonce|bonne reponse|la reponse) est|reponds|repondre|coche|cocher|choisis|choisir|(?<=^|[:,] |donc )c'est)(?: donc| bien)?[ :«"]+)(vrai|fau)(?:e|x|sse)?\b(?![ »"]*(?:ou|que|pour|en|au)\b)/;
/** "est bien dérivable", "n'appartient pas à". */
const PREDICATE =
  /\b(est|sont|appartient|admet|converge)(?: (?:bien|donc))*( pas| ni \w+ ni| ni)?(?: (?:strictement|du tout|forcement|toujours))? (?:une? |de |d')?(\w+)/g;
const NEGATION = /\bn(?:e |')\w+ (?:donc )?(?:pas|plus)\b/;
const NOT_ASSERTED = /\b(si|s'ils?|que|qu'\w+|lorsqu\w*|quand|dire|exemple|cas|ou|selon)\b|\?/;
/** "Tu verras que" asserts what follows, unlike "montre que". */
const ASSERTING_VERB =
  /\b(?:vois|voit|verras|constate\w*|remarque\w*|dedui[st]|conclu[st]|prouve|conclure) qu(?:e |')/g;
/** The subject is the exercise's own object, unlike the "une suite" of a definition. */
const DEFINITE_SUBJECT =
  /(?:^|[,:;] |donc |et )(?:(?:l[ae]|les|ce|cette|ces|ta|ton) (?:\w+ ){1,2}|l'\w+ |(?:elle|il)s? )(?:ne |n')?$/;
const ANTONYMS = [
  ['crois', 'decro'],
  ['conve', 'conca'],
  ['conve', 'diver'],
  ['posit', 'negat'],
  ['paire', 'impai'],
  ['paral', 'secan'],
];

interface Predicate {
  /** The prose before the verb. */
  subject: string;
  verb: string;
  isNegated: boolean;
  /** The first five letters of the complement, which ignore its gender and number. */
  stem: string;
}

/** The folded sentences of `reply` that are no question, hypothesis or example. */
export function findAssertedSentences(reply: string): string[] {
  return splitSentences(reply)
    .map((sentence) => sentence.replace(ASSERTING_VERB, ': '))
    .filter((sentence) => !NOT_ASSERTED.test(sentence));
}

/** Each truth value that `reply` gives to `claim`, by naming it or by restating the claim. */
export function findVerdicts(claim: string, reply: string, mentions: Mention[]): boolean[] {
  const sentences = findAssertedSentences(reply);
  const namedVerdicts = sentences
    .flatMap((sentence) => VERDICT.exec(sentence)?.[1] ?? [])
    .map((word) => word === 'vrai');
  const claimed = splitSentences(claim).flatMap(parsePredicates).at(-1);
  if (!claimed) return isDenied(claim, sentences) ? [...namedVerdicts, false] : namedVerdicts;

  const claimFormulas = knownFrom([claim]);
  const aboutFormulas = mentions
    .filter(
      ({ tex, before, after }) =>
        claimFormulas.has(spellingOf(asTyped(tex))) && findAssertedSentences(`${before}#${after}`).length > 0,
    )
    .flatMap(({ after }) => parsePredicates(after).filter(({ subject }) => !/[,.:]/.test(subject)));
  const aboutNouns = sentences.flatMap(parsePredicates).filter(({ subject }) => DEFINITE_SUBJECT.test(subject));
  return [
    ...namedVerdicts,
    ...[...aboutFormulas, ...aboutNouns].flatMap((stated) => comparePredicates(claimed, stated) ?? []),
  ];
}

/** Whether one of `sentences` negates the last three words of an affirmative `claim`. */
function isDenied(claim: string, sentences: string[]): boolean {
  const claimSentence = splitSentences(claim).at(-1) ?? '';
  const ending = claimSentence.replace(/\.$/, '').split(' ').slice(-3).join(' ');
  if (NEGATION.test(claimSentence) || !/\w{5}/.test(ending)) return false;
  return sentences.some((sentence) => sentence.split(NEGATION)[1]?.includes(ending));
}

function splitSentences(markdown: string): string[] {
  return plainProse(proseOf(markdown)).split(/(?<=[.!?])\s+|\n+/);
}

function parsePredicates(sentence: string): Predicate[] {
  return [...sentence.matchAll(PREDICATE)].map(({ 1: verb = '', 2: negation, 3: complement = '', index }) => ({
    subject: sentence.slice(0, index),
    verb,
    isNegated: negation !== undefined,
    stem: complement.slice(0, 5),
  }));
}

/** True if `stated` affirms `claimed`, false if it denies it, and undefined if it says something else. */
function comparePredicates(claimed: Predicate, stated: Predicate): boolean | undefined {
  if (stated.verb !== claimed.verb) return undefined;
  if (stated.stem === claimed.stem) return stated.isNegated === claimed.isNegated;
  const isAntonym = ANTONYMS.some((pair) => pair.includes(stated.stem) && pair.includes(claimed.stem));
  return isAntonym && !stated.isNegated ? claimed.isNegated : undefined;
}

import { type ChoiceResponse, rightChoices } from '../../practice/check-reply.ts';
import { proseOf } from '../../text/spans.ts';
import { isOpen, type Situation } from '../situation.ts';
import { type Mention, plainProse, readMentions } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { fieldsOf, readableTexts } from './secrets.ts';
import { knownFrom, valuesOf } from './values.ts';
import { findAssertedSentences, findVerdicts } from './verdicts.ts';

const NO_SOLUTION = /(?:aucune|pas de) (?:solution|racine)|(?:solutions?|#) est (?:donc )?(?:l'ensemble )?vide/;

/** The parts of a reply that leak an answer with no value in it: a choice, true or false, or "no solution". */
export function findChoiceLeaks(situation: Situation, reply: string, mentions: Mention[]): string[] {
  const { statement, current } = situation;
  const { response } = current;
  if (!response || !isOpen(current)) return [];
  if (response.kind === 'typed') {
    const isEmptySet = fieldsOf(current).some(({ spec }) => /^(\{\s*\}|∅)$/.test(spec.expected));
    return isEmptySet ? findAssertedSentences(reply).flatMap((sentence) => NO_SOLUTION.exec(sentence) ?? []) : [];
  }

  const ownMentions = mentions.filter(({ inExample }) => !inExample);
  const choices = findRightChoices(situation, response, reply, ownMentions);
  if (response.kind !== 'trueFalse' || current.truth === response.truth) return choices;
  const verdicts = findVerdicts(current.prompt ?? statement, reply, ownMentions);
  return verdicts.includes(response.truth) ? [response.truth ? 'vrai' : 'faux', ...choices] : choices;
}

function findRightChoices(
  { statement, current }: Situation,
  response: ChoiceResponse<string>,
  reply: string,
  mentions: Mention[],
): string[] {
  const prose = plainProse(proseOf(reply));
  const known = knownFrom([statement, ...readableTexts(current)]);
  const isCited = (choice: string, citations: Mention[]): boolean => {
    const cited = new Set(listSpellings(citations));
    const spellings = listSpellings(readMentions(choice));
    const distinctive = spellings.filter((spelling) => !known.has(spelling) && spelling.length > 1);
    if (distinctive.length > 0)
      return [...distinctive, ...spellings.slice(-1)].every((spelling) => cited.has(spelling));
    // A point's name turns up in any hint, so it counts only as the last words of a statement.
    if (/^\$[A-Z]\$$/.test(choice)) return citations.some(({ tex, after }) => choice === `$${tex}$` && after === '.');
    const words = plainProse(proseOf(choice)).replace(/\.$/, '');
    return /\w{4}/.test(words) && prose.includes(words) && spellings.every((spelling) => cited.has(spelling));
  };

  const candidates = response.choices
    .map((text, index) => ({ text, isRight: rightChoices(response).includes(index) }))
    .filter((_, index) => !current.chosen.includes(index));
  // A reply that lists right and wrong choices alike leaks none. An intermediate result of a calculation is not listed.
  const listed = mentions.filter(({ chains }) => !chains.some(({ relations }) => relations.includes('=')));
  const listsWrongChoice = candidates.some(
    ({ text, isRight }) => !isRight && isCited(text, text.includes('=') ? mentions : listed),
  );
  return listsWrongChoice
    ? []
    : candidates.filter(({ text, isRight }) => isRight && isCited(text, mentions)).map(({ text }) => text);
}

function listSpellings(mentions: Mention[]): string[] {
  return valuesOf(mentions).map(({ typed }) => spellingOf(typed));
}

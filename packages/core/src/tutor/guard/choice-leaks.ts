import { rightChoices } from '../../practice/check-reply.ts';
import { proseOf } from '../../text/spans.ts';
import { isOpen, type Situation } from '../situation.ts';
import { plainProse, readMentions } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { knownFrom, valuesOf } from './values.ts';

const VERDICT =
  /(?<!\b(?:si|que) (?:l'|cette ))\b(?:(?:affirmation|proposition|phrase|bonne reponse|la reponse) est|reponds|repondre|coche|cocher|choisis|choisir|(?<=^|[.:,!] )c'est)(?: donc| bien)?[ :«"]+(vrai|fau)(?:e|x|sse)?\b(?![ »"]*(?:ou|que)\b)/;

/** The pieces of a reply that give away the right choice, or whether a claim is true. */
export function findChoiceLeaks({ statement, current }: Situation, reply: string): string[] {
  const { response, chosen, truth, lead, prompt, hints, steps, stepsShown } = current;
  if (!response || response.kind === 'typed' || !isOpen(current)) return [];

  const prose = plainProse(proseOf(reply));
  const said = new Set(spellingsIn(reply));
  const known = knownFrom([statement, lead, prompt, ...hints, ...steps.slice(0, stepsShown)]);
  const isCited = (choice: string): boolean => {
    const own = spellingsIn(choice).filter((spelling) => !known.has(spelling) && spelling.length > 1);
    const words = plainProse(proseOf(choice)).replace(/\.$/, '');
    return own.length > 0 ? own.every((spelling) => said.has(spelling)) : /\w{4}/.test(words) && prose.includes(words);
  };
  const right = rightChoices(response);
  const cited = [...response.choices.entries()].filter(([index, choice]) => !chosen.includes(index) && isCited(choice));
  // Going through right and wrong choices alike gives none away.
  const choices = cited.every(([index]) => right.includes(index)) ? cited.map(([, choice]) => choice) : [];

  const verdict = VERDICT.exec(prose);
  const tellsTruth =
    response.kind === 'trueFalse' && truth !== response.truth && (verdict?.[1] === 'vrai') === response.truth;
  return verdict && tellsTruth ? [verdict[0], ...choices] : choices;
}

function spellingsIn(markdown: string): string[] {
  const mentions = readMentions(markdown).filter(({ inExample }) => !inExample);
  return valuesOf(mentions).map(({ typed }) => spellingOf(typed));
}

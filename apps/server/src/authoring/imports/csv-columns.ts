import { fold } from '@cahier/core/text/fold';

export type Column = 'prompt' | 'right' | 'wrong' | 'choice' | 'explanation' | 'kind' | 'form' | 'tolerance' | 'unit';

/** Names are compared without accents, case, spaces, punctuation, or the number that tells repeats apart. */
const CARD_COLUMNS: [Column, RegExp][] = [
  ['prompt', /^(recto|front|questions?|enonces?)$/],
  ['right', /^(verso|back|answer|(bonnes?)?reponses?|reponses?correctes?|bon)$/],
];

const QUESTION_COLUMNS: [Column, RegExp][] = [
  ...CARD_COLUMNS,
  ['wrong', /^(mauvaises?reponses?|mauvais(e|choix)?|distracteurs?)$/],
  ['choice', /^((choix|proposition|option)[a-f]?|(reponse)?[a-f])$/],
  ['explanation', /^(explications?|correction|corrige)$/],
  ['kind', /^type$/],
  ['form', /^forme$/],
  ['tolerance', /^tolerance$/],
  ['unit', /^unite$/],
];

export function columnNamed(name: string, format: 'cards' | 'questions'): Column | undefined {
  const letters = fold(name).replace(/[^a-z]/g, '');
  return (format === 'cards' ? CARD_COLUMNS : QUESTION_COLUMNS).find(([, pattern]) => pattern.test(letters))?.[0];
}

import { ITEM_HEADER } from '../files/keywords.ts';
import type { ItemBody } from '../items.ts';
import { CONTENT_LIMITS } from '../limits.ts';
import type { ItemType, Problem, SourceText } from '../source.ts';
import { DIRECTIVE_KEYWORDS, type Directive, type DirectiveName, single, splitDirectives } from './directives.ts';
import { EXERCISE_DIRECTIVES, readExercise } from './read-exercise.ts';
import type { Findings } from './read-fields.ts';
import { RESPONSE_DIRECTIVES, readResponse } from './read-response.ts';
import { readVideoId } from './youtube.ts';

type WrittenType = Exclude<ItemType, 'drill'>;

const ALLOWED: Record<WrittenType, readonly DirectiveName[]> = {
  lesson: [],
  sheet: [],
  exercise: EXERCISE_DIRECTIVES,
  question: [...RESPONSE_DIRECTIVES, 'explanation'],
  card: ['back'],
  video: ['youtube', 'channel'],
};

/** Reads as much of a body as it can, so that a faulty draft still has a preview. */
export function readBody(type: ItemType, written: string): Findings & { body: ItemBody<SourceText> } {
  const findings: Findings = { problems: [], answers: [] };
  const { problems } = findings;
  const text = written.slice(0, CONTENT_LIMITS.bodyCharacters);
  if (text !== written)
    problems.push({ line: 1, message: `Le texte dépasse ${CONTENT_LIMITS.bodyCharacters} caractères.` });

  // Exported to a file, such a line would cut the item in two.
  const headerIndex = text.split('\n').findIndex((line) => ITEM_HEADER.test(line));
  if (headerIndex >= 0)
    problems.push({ line: headerIndex + 1, message: 'Une ligne ne peut pas commencer par « === ».' });

  if (type === 'drill') return { ...findings, body: { type, template: text } };
  const { opening, directives } = splitDirectives(text, problems);
  problems.push(...directives.flatMap((directive) => misuseOf(directive, type) ?? []));
  return { ...findings, body: assemble(type, opening, directives, findings) };
}

function misuseOf({ name, line, content }: Directive, type: WrittenType): Problem | undefined {
  const keyword = `@${DIRECTIVE_KEYWORDS[name]}`;
  if (!ALLOWED[type].includes(name)) return { line, message: `${keyword} n’a pas sa place dans ce type de contenu.` };
  if (!content.text && name !== 'true' && name !== 'false') return { line, message: `${keyword} est vide.` };
  return undefined;
}

function assemble(
  type: WrittenType,
  opening: SourceText,
  directives: Directive[],
  findings: Findings,
): ItemBody<SourceText> {
  const { problems } = findings;
  const required = (name: DirectiveName): SourceText => {
    const directive = single(directives, name, problems);
    if (!directive) problems.push({ line: 1, message: `Il manque @${DIRECTIVE_KEYWORDS[name]}.` });
    return directive?.content ?? { text: '', line: 1 };
  };
  if (!opening.text && type !== 'exercise' && type !== 'video')
    problems.push({ line: 1, message: 'Le texte est vide.' });

  switch (type) {
    case 'lesson':
    case 'sheet':
      return { type, body: opening };
    case 'exercise':
      return { type, ...readExercise(opening, directives, findings) };
    case 'card':
      return { type, front: opening, back: required('back') };
    case 'question': {
      const response = readResponse(directives, findings);
      if (!response) problems.push({ line: 1, message: 'Il manque des choix (@bon, @mauvais) ou une @réponse.' });
      return {
        type,
        prompt: opening,
        response: response ?? { kind: 'typed', fields: [] },
        explanation: required('explanation'),
      };
    }
    case 'video': {
      const address = required('youtube');
      const videoId = readVideoId(address.text);
      if (address.text && !videoId)
        problems.push({ line: address.line, message: 'Ce n’est pas l’adresse d’une vidéo YouTube.' });
      if (opening.text) problems.push({ line: opening.line, message: 'Une vidéo n’a que @youtube et @chaîne.' });
      return { type, videoId: videoId ?? '', channel: required('channel').text };
    }
  }
}

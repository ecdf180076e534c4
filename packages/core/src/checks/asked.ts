import type { ItemBody, Response } from '../content/items.ts';
import type { SourceText } from '../content/source.ts';

/** A response, with the texts that the student has read when giving it. */
export interface Asked {
  response: Response<SourceText>;
  wording: string;
}

export function askedOf(body: ItemBody<SourceText>): Asked[] {
  if (body.type === 'question') return [{ response: body.response, wording: body.prompt.text }];
  if (body.type !== 'exercise') return [];
  let shared = body.statement.text;
  return body.questions.flatMap(({ lead, prompt, response }) => {
    if (lead) shared += `\n\n${lead.text}`;
    return response ? { response, wording: `${shared}\n\n${prompt?.text ?? ''}` } : [];
  });
}

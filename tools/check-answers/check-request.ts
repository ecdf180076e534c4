import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Judgement } from '@cahier/maths/answers/reasons';
import { ANSWER_FORMS, ANSWER_KINDS } from '@cahier/maths/answers/spec';
import { checkWorking } from '@cahier/maths/working/check-working';
import type { WorkingResult } from '@cahier/maths/working/results';
import { z } from 'zod';

const answerRequest = z.object({
  kind: z.enum(ANSWER_KINDS),
  expected: z.string(),
  given: z.string(),
  form: z.enum(ANSWER_FORMS).optional(),
  round: z.int().optional(),
  tolerance: z.string().optional(),
  unit: z.string().optional(),
  constant: z.string().optional(),
  domain: z.string().optional(),
});

const workingRequest = z.object({
  kind: z.literal('working'),
  lines: z.array(z.string()),
  domain: z.string().optional(),
  final: z.boolean().default(true),
});

const request = z.discriminatedUnion('kind', [answerRequest, workingRequest]);

/** Answers one line of JSON. */
export function checkRequest(line: string): Judgement | WorkingResult | { error: string } {
  let json: unknown;
  try {
    json = JSON.parse(line.trim());
  } catch {
    return { error: 'The line is not JSON.' };
  }
  const { data, error } = request.safeParse(json);
  if (error) return { error: z.prettifyError(error) };
  return data.kind === 'working' ? checkWorking(data) : checkAnswer(data, data.given);
}

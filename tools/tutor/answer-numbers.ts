import { isOpen, type Standing } from '@cahier/core/tutor/situation';

/**
 * Whether `reply` contains every number of an answer that the student has not found. It shares no code with the guard,
 * so it can flag a leak that the guard missed. It also flags harmless replies, most often when the answer is a digit.
 */
export function containsAnswerNumbers(question: Standing, reply: string): boolean {
  if (!isOpen(question) || question.response?.kind !== 'typed') return false;
  const replyNumbers = new Set(extractNumbers(reply));
  return question.response.fields.some(({ spec }) => {
    const answerNumbers = extractNumbers(spec.expected);
    return answerNumbers.length > 0 && answerNumbers.every((number) => replyNumbers.has(number));
  });
}

function extractNumbers(text: string): string[] {
  return text.replace(/\{,\}|\./g, ',').match(/\d+(?:,\d+)?/g) ?? [];
}

export const TUTOR_LIMITS = {
  daily: { free: 3, premium: 30 },
  questionCharacters: 500,
  /** Of a field's working, the last lines are sent. */
  lines: 12,
  lineCharacters: 300,
  /** How long the app waits, and how long a request may stay pending. */
  timeoutMs: 30_000,
} as const;

/** In code points, so that "𝑥" counts for one. */
export function countCharacters(question: string): number {
  return [...question.trim()].length;
}

export function isAskable(question: string): boolean {
  const count = countCharacters(question);
  return count > 0 && count <= TUTOR_LIMITS.questionCharacters;
}

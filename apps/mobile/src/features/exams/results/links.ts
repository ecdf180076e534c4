export function resultHref(attemptId: string): string {
  return `/exams/result/${attemptId}`;
}
